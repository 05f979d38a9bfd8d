import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientBackground } from './GradientBackground';

/** Keeps the light status bar readable once a gradient header has scrolled away. */
export const StatusBarBackground = () => {
  const insets = useSafeAreaInsets();
  return <GradientBackground style={[styles.background, { height: insets.top }]} />;
};

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0 },
});
