import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { DelayedSpinner } from './DelayedSpinner';
import { PrimaryFill } from './PrimaryFill';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'destructive' | 'text' | 'onGradient';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'onSurface', background: 'surfaceContainerHighest' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
  onGradient: { foreground: 'onGradient', background: 'gradientOverlay' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Reduces the padding, for buttons that share a row. The touch target keeps its size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Ignores presses at once and shows a spinner after one second. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const leadingIcon = icon && <Icon icon={icon} color={foreground} size={sizes.smallIcon} />;

  const handlePress = () => {
    if (!isLoading) {
      onPress();
    }
  };

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <PrimaryFill />}
      {isLoading ? <DelayedSpinner color={foreground} placeholder={leadingIcon} /> : leadingIcon}
      <AppText variant="name" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
