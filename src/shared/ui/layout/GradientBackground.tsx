import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { useAppTheme } from '../../theme/useAppTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type GradientBackgroundProps = {
  /** By default the gradient fills its parent, behind the siblings that follow it. */
  style?: StyleProp<ViewStyle>;
};

export const GradientBackground = ({
  style = StyleSheet.absoluteFill,
}: GradientBackgroundProps) => {
  const { LinearGradient } = useServices().components;
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[...colors.gradient]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    />
  );
};

/** Keeps the light status bar readable once a gradient header has scrolled away. */
export const StatusBarBackground = () => {
  const insets = useSafeAreaInsets();
  return <GradientBackground style={[styles.background, { height: insets.top }]} />;
};

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0 },
});
