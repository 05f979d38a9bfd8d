import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '../../services/ServicesContext';
import type { ColorName } from '../../theme/palette';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'destructive' | 'text' | 'onGradient';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'onSurface', background: 'surfaceContainerHighest' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
  onGradient: { foreground: 'onGradient', background: 'gradientOverlay' },
};

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

const SPINNER_DELAY_MS = 1000;

type DelayedSpinnerProps = {
  color: ColorName;
  /** Rendered until the delay elapses, so that a fast operation causes no flicker. */
  placeholder: ReactNode;
};

const DelayedSpinner = ({ color, placeholder }: DelayedSpinnerProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible ? (
    <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={sizes.smallIcon} />
  ) : (
    placeholder
  );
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

/** Not Paper's Button, whose label is fixed to one line and is truncated at large text sizes. */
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
  const { LinearGradient } = useServices().components;
  const { colors, dark: isDark } = useAppTheme();
  // The dark theme's gradient is too dim on a card.
  const hasGradient = variant === 'primary' && !isDark;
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
      {hasGradient && (
        <LinearGradient
          colors={colors.gradient.slice(0, 2)}
          start={LEFT}
          end={RIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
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
