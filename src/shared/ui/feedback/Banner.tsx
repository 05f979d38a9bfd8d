import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { IconButton } from '../controls/IconButton';
import { WrappingRow } from '../layout/WrappingRow';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { TONE_ICONS } from '../primitives/toneIcons';
import type { IconComponent } from '../primitives/types';

/** The action moves below the text when it would leave less than this width. */
const MIN_TEXT_WIDTH = 180;

type BannerProps = {
  /** An `error` banner is announced when it appears. */
  tone: Tone;
  icon?: IconComponent;
  title?: string;
  text: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  onDismiss?: () => void;
};

export const Banner = ({
  tone,
  icon = TONE_ICONS[tone],
  title,
  text,
  action,
  onDismiss,
}: BannerProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, container } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (title ?? text) : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} color={foreground} />
      <WrappingRow style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && (
            <AppText variant="name" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText color={foreground}>{text}</AppText>
        </View>
        {action && (
          <AppPressable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={[styles.action, { backgroundColor: colors.surfaceContainerLow }]}
          >
            <AppText variant="name" color={foreground} isCentered>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </WrappingRow>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            color={foreground}
            accessibilityLabel={t('labelWithValue', { label: t('dismiss'), value: title ?? text })}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.surface,
  },
  content: { flex: 1, alignSelf: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: {
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  dismiss: { margin: -spacing.md },
});
