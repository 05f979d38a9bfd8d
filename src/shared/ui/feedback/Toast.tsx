import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fadeIn, fadeOut } from '../../theme/motion';
import { radii, sizes, spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { useIsLargeText } from '../accessibility/useIsLargeText';
import { IconButton } from '../controls/IconButton';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { TONE_ICONS } from '../primitives/toneIcons';
import type { ToastOptions } from './useShowToast';

/** Fits the longest translated word. With less room, Undo wraps below the message. */
const MIN_MESSAGE_WIDTH = 144;

type ToastProps = ToastOptions & {
  onClose: () => void;
};

export const Toast = ({ message, tone = 'success', onUndo, onClose }: ToastProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { foreground, onSolid } = tones[tone];
  useAnnouncement(message);

  const handleUndo = () => {
    onClose();
    onUndo?.();
  };

  return (
    <Animated.View
      entering={fadeIn}
      exiting={fadeOut}
      style={[styles.position, { top: insets.top + spacing.sm }]}
    >
      <View role="status" style={[styles.toast, { backgroundColor: colors[foreground] }]}>
        <Icon icon={TONE_ICONS[tone]} color={onSolid} />
        <View style={isLargeText ? styles.stackedContent : styles.content}>
          <AppText color={onSolid} style={[styles.message, !isLargeText && styles.inlineMessage]}>
            {message}
          </AppText>
          {onUndo && (
            <AppPressable onPress={handleUndo} style={styles.undoButton}>
              <AppText variant="name" color={onSolid} style={styles.undoLabel}>
                {t('undo')}
              </AppText>
            </AppPressable>
          )}
        </View>
        <IconButton icon={X} color={onSolid} accessibilityLabel={t('dismiss')} onPress={onClose} />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stackedContent: { flex: 1 },
  message: { flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  inlineMessage: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH },
  undoButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  undoLabel: { textDecorationLine: 'underline' },
});
