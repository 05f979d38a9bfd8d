import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../shared/theme/tokens';
import { WrappingRow } from '../../shared/ui/WrappingRow';

type NonShrinkingRowProps = {
  children: ReactNode;
};

/** Keeps its greatest height, so a card whose buttons wrap does not shrink when they are replaced. */
export const NonShrinkingRow = ({ children }: NonShrinkingRowProps) => {
  const [minHeight, setMinHeight] = useState<number>(sizes.touchTarget);
  return (
    <WrappingRow
      onLayout={event => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
      style={[styles.row, { minHeight }]}
    >
      {children}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1 },
});
