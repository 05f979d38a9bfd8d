import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

type InputFrameProps = {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
};

/** The filled pill around an input. The border is its own layer, so its width moves no content. */
export const InputFrame = ({ isFocused = false, hasError = false, children }: InputFrameProps) => {
  const { colors } = useAppTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderStyle = {
    borderColor: hasError ? colors.error : validBorderColor,
    borderWidth: hasError || isFocused ? 2 : 1,
  };
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceContainerHigh }]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.surface,
  },
  border: { borderRadius: radii.surface, pointerEvents: 'none' },
});
