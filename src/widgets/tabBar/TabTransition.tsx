import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../shared/theme/tokens';

/** A tab is readable from its first frame. */
const INITIAL_OPACITY = 0.5;

type TabTransitionProps = {
  children: ReactNode;
};

/**
 * Fades a tab in when selected. The navigator's own `animation` option can leave a tab blank on iOS:
 * https://github.com/react-navigation/react-navigation/issues/12755
 */
export const TabTransition = ({ children }: TabTransitionProps) => {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : INITIAL_OPACITY, { duration: durations.fade }),
  }));
  return <Animated.View style={[styles.tab, fadeStyle]}>{children}</Animated.View>;
};

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
