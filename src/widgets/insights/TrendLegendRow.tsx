import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildMarkerPath, SERIES_COLORS } from '../../features/insights/chartSeries';
import { formatExtent, type TrendSummary } from '../../features/insights/trend';
import { sizes, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/primitives/AppText';
import { StatisticRow } from './StatisticRow';

const MARKER_SIZE = 10;

type TrendLegendRowProps = {
  summary: TrendSummary;
  unit: string;
};

export const TrendLegendRow = ({ summary, unit }: TrendLegendRowProps) => {
  const { t } = useTranslation(['insights', 'measure']);
  const { colors } = useAppTheme();
  const { context, average, readingCount } = summary;
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Svg width={sizes.smallIcon} height={sizes.smallIcon} viewBox="-10 -11 20 20">
          <Path d={buildMarkerPath(context, MARKER_SIZE)} fill={colors[SERIES_COLORS[context]]} />
        </Svg>
      </View>
      <View style={styles.text}>
        <StatisticRow
          label={t(`measure:contexts.${context}`)}
          value={t('trend.average', { average, unit })}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('trend.series', { count: readingCount, extent: formatExtent(summary), unit })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
