import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

export const MIN_COLUMN_WIDTH = 134;

type FieldPairProps = {
  /** The width that each field needs at the default text size. */
  minWidths?: [number, number];
  children: [ReactNode, ReactNode];
};

/** Puts two fields side by side, and stacks them when the text size leaves no room for that. */
export const FieldPair = ({
  minWidths = [MIN_COLUMN_WIDTH, MIN_COLUMN_WIDTH],
  children,
}: FieldPairProps) => {
  const { fontScale } = useWindowDimensions();
  const getColumnStyle = (minWidth: number) => [styles.column, { flexBasis: minWidth * fontScale }];
  return (
    <View style={styles.row}>
      <View style={getColumnStyle(minWidths[0])}>{children[0]}</View>
      <View style={getColumnStyle(minWidths[1])}>{children[1]}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
