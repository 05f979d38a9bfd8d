import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

const MIN_COLUMN_WIDTH = 134;

type FieldPairProps = {
  children: [ReactNode, ReactNode];
};

/** Puts two fields side by side, and stacks them when the text size leaves no room for that. */
export const FieldPair = ({ children: [firstField, secondField] }: FieldPairProps) => {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{firstField}</View>
      <View style={columnStyle}>{secondField}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
