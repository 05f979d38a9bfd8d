import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const MIN_OPACITY = 0.45;
const INFINITE_REPEAT_COUNT = -1;

type SkeletonProps = {
  height: number;
};

/** A pulsing block with the size of the content that is loading. */
export const Skeleton = ({ height }: SkeletonProps) => {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const halfCycle = withTiming(MIN_OPACITY, { duration: durations.shimmer / 2 });
    opacity.set(withRepeat(halfCycle, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width: '100%',
          height,
          borderRadius: radii.card,
          backgroundColor: colors.surfaceContainerHighest,
        },
        animatedStyle,
      ]}
    />
  );
};
