import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { GradientBackground } from './GradientBackground';

const EDGE_HEIGHT = 10;
/** The area below a curve that is 8 lower at its centre than at its ends. */
const EDGE_PATH = 'M0 0Q50 16 100 0V10H0Z';

type GradientHeaderProps = {
  /** Reduces the vertical spacing, for a screen whose content must start high. */
  isCompact?: boolean;
  children: ReactNode;
};

/** Extends behind the status bar. Pass it to `Screen` as `header`. */
export const GradientHeader = ({ isCompact = false, children }: GradientHeaderProps) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <GradientBackground />
      <View style={[styles.content, isCompact && styles.compactContent]}>{children}</View>
      <View aria-hidden style={styles.edge}>
        <Svg width="100%" height={EDGE_HEIGHT} viewBox="0 0 100 10" preserveAspectRatio="none">
          <Path d={EDGE_PATH} fill={colors.surface} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.lg },
  compactContent: { paddingVertical: spacing.sm, gap: spacing.sm },
  // The offset covers the line of gradient that pixel rounding can leave below the edge.
  edge: { top: 1 },
});
