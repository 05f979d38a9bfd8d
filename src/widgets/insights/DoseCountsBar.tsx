import { StyleSheet, View, type ViewProps } from 'react-native';

import { HISTORY_STATES } from '../../features/doses/dose';
import type { DoseCounts } from '../../features/insights/adherence';
import type { ColorName } from '../../shared/theme/palette';
import { useAppTheme } from '../../shared/theme/useAppTheme';

/** Taken is blue, because `success` and `error` look alike with red-green colour blindness. */
export const STATE_COLORS: Record<keyof DoseCounts, ColorName> = {
  taken: 'primary',
  skipped: 'outline',
  missed: 'error',
};

type DoseCountsBarProps = {
  /** Without `counts`, the bar is an empty track. */
  counts?: DoseCounts;
  /** Sets the size and the `flexDirection` of the segments. */
  style: ViewProps['style'];
};

/** A decorative bar with one segment for each state, in proportion to its count. */
export const DoseCountsBar = ({ counts, style }: DoseCountsBarProps) => {
  const { colors } = useAppTheme();
  const segments = counts
    ? HISTORY_STATES.filter(state => counts[state] > 0).map(state => ({
        flex: counts[state],
        backgroundColor: colors[STATE_COLORS[state]],
      }))
    : [{ flex: 1, backgroundColor: colors.surfaceContainerHigh }];

  return (
    <View style={[styles.bar, style]}>
      {segments.map(segment => (
        <View key={segment.backgroundColor} style={[styles.segment, segment]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { gap: 2 },
  segment: { borderRadius: 4 },
});
