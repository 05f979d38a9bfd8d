import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useAppTheme } from '../../shared/theme/useAppTheme';

type GlowProps = {
  size: number;
  /** The start and end offsets from the center of the parent. */
  xRange: [number, number];
  yRange: [number, number];
  loopDurationMs: number;
};

// The offsets keep the bright centers above the app's name, which needs its contrast.
const GLOWS: GlowProps[] = [
  { size: 380, xRange: [-150, -60], yRange: [-50, -110], loopDurationMs: 8000 },
  { size: 320, xRange: [160, 80], yRange: [-20, -70], loopDurationMs: 9000 },
  { size: 280, xRange: [50, -10], yRange: [-160, -70], loopDurationMs: 10_000 },
];

const Glow = ({ size, xRange, yRange, loopDurationMs }: GlowProps) => {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isMotionReduced) {
      const timing = { duration: loopDurationMs / 2, easing: Easing.inOut(Easing.sin) };
      progress.set(withRepeat(withTiming(1, timing), -1, true));
    }
  }, [isMotionReduced, loopDurationMs, progress]);

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], xRange) },
      { translateY: interpolate(progress.get(), [0, 1], yRange) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.glow, position]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={colors.gradientGlow} stopOpacity={0.42} />
            <Stop offset="0.3" stopColor={colors.gradientGlow} stopOpacity={0.3} />
            <Stop offset="0.7" stopColor={colors.gradientGlow} stopOpacity={0.06} />
            <Stop offset="1" stopColor={colors.gradientGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
};

/** Render it first inside a parent that centers its children. */
export const AnimatedBackground = () => GLOWS.map(glow => <Glow key={glow.size} {...glow} />);

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
