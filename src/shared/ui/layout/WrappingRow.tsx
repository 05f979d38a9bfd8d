import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Lays out chips or compact buttons side by side and wraps them when they do not fit. */
export const WrappingRow = ({ style, ...viewProps }: ViewProps) => (
  <View {...viewProps} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
