import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../shared/locale/formatNumber';
import type { ColorName } from '../../shared/theme/palette';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/primitives/AppText';

const MARKER_SIZE = 10;

type StatisticTileProps = {
  label: string;
  count: number;
  /** The colour of this statistic in the chart, whose legend the tile is. */
  markerColor: ColorName;
};

export const StatisticTile = ({ label, count, markerColor }: StatisticTileProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const value = formatNumber(count);
  return (
    <View
      accessible
      role="group"
      aria-label={t('labelWithValue', { label, value })}
      style={[styles.tile, { backgroundColor: colors.surfaceContainerHigh }]}
    >
      <View style={styles.value}>
        <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />
        <AppText variant="title">{value}</AppText>
      </View>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', padding: spacing.md, borderRadius: radii.cell },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.full },
});
