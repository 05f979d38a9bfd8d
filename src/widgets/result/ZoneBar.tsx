import { StyleSheet, View } from 'react-native';

import { HEART_RATE_ZONES, type HeartRateZone } from '../../features/heartRate/zones';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/primitives/AppText';

type ZoneBarProps = {
  activeZone: HeartRateZone | null;
};

/** The segment of `activeZone` is filled and taller. The card's text names it for screen readers. */
export const ZoneBar = ({ activeZone }: ZoneBarProps) => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {HEART_RATE_ZONES.map((zone, index) => {
        const fill = { backgroundColor: colors.zones[index] };
        return zone === activeZone ? (
          <View key={zone} style={[styles.segment, styles.activeSegment, fill]}>
            <AppText variant="headline" color="onZone" isCentered>
              {zone}
            </AppText>
          </View>
        ) : (
          <View key={zone} style={styles.segment}>
            <AppText variant="label" color="onSurfaceVariant" isCentered>
              {zone}
            </AppText>
            <View style={[styles.track, fill]} />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  segment: { flex: 1, gap: spacing.xs },
  activeSegment: { paddingVertical: spacing.sm, borderRadius: radii.cell },
  track: { height: spacing.sm, borderRadius: radii.full },
});
