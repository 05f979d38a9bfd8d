import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { IconButton } from './IconButton';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` report `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Precedes the label. The check mark replaces it while the chip is selected. */
  icon?: IconComponent;
  /** Shows a remove button. */
  onRemove?: () => void;
  accessibilityLabel?: string;
};

/**
 * Not Paper's Chip, which truncates its label to one line at large text sizes, cannot report a
 * checked state to screen readers, and has an 18-high remove button.
 */
export const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  onRemove,
  accessibilityLabel = label,
}: ChipProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  const background = isSelected ? 'primary' : 'surfaceContainerHighest';
  const leadingIcon = isSelected ? Check : icon;

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <AppPressable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={onPress}
        style={[styles.content, onRemove && styles.removableContent]}
      >
        {leadingIcon && <Icon icon={leadingIcon} color={foreground} size={sizes.smallIcon} />}
        <AppText variant="name" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </AppPressable>
      {onRemove && (
        <IconButton
          icon={X}
          color={foreground}
          accessibilityLabel={t('removeItem', { label })}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.full,
  },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  removableContent: { paddingRight: 0 },
  label: { flexShrink: 1 },
});
