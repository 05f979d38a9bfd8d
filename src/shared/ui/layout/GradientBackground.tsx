import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useAppTheme } from '../../theme/useAppTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type GradientBackgroundProps = {
  /** By default the gradient fills its parent, behind the siblings that follow it. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export const GradientBackground = ({
  style = StyleSheet.absoluteFill,
  children,
}: GradientBackgroundProps) => {
  const { LinearGradient } = useServices().components;
  const { colors } = useAppTheme();
  return (
    <LinearGradient colors={[...colors.gradient]} start={TOP_LEFT} end={BOTTOM_RIGHT} style={style}>
      {children}
    </LinearGradient>
  );
};
