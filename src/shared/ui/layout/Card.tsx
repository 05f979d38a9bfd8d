import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../primitives/AppText';

type CardProps = {
  title?: string;
  /** `list` has no horizontal padding and no gap, for rows that bring their own. */
  variant?: 'padded' | 'list';
  style?: ViewProps['style'];
  children: ReactNode;
};

export const Card = ({ title, variant = 'padded', style, children }: CardProps) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, styles[variant], { backgroundColor: colors.surfaceContainerLow }, style]}
    >
      {title !== undefined && (
        <AppText role="heading" variant="title" style={variant === 'list' && styles.listTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { gap: spacing.md, padding: spacing.xl },
  list: { paddingVertical: spacing.xs },
  listTitle: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
