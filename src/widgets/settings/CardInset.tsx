import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

type CardInsetProps = {
  children: ReactNode;
};

/** Pads a banner or buttons between the rows of a list card. */
export const CardInset = ({ children }: CardInsetProps) => (
  <View style={styles.inset}>{children}</View>
);

const styles = StyleSheet.create({
  inset: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
