import { daysInWeek } from 'date-fns/constants';
import { keyBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumDoseCounts, type DayAdherence } from '../../features/insights/adherence';
import { formatDate, formatFullDate, formatWeekday } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { getIsoWeekday, listDates, type DateRange } from '../../shared/time/calendarDate';
import { useIsLargeText } from '../../shared/ui/accessibility/useIsLargeText';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DoseCountsBar } from './DoseCountsBar';

const HEIGHT = 88;
/** The width that all gaps between the bars share. */
const TOTAL_GAP_WIDTH = 90;

type AdherenceChartProps = {
  /** Ends today. */
  range: DateRange;
  days: DayAdherence[];
};

/** One bar for each date of `range`, divided by the states of its doses. */
export const AdherenceChart = ({ range, days }: AdherenceChartProps) => {
  const { t } = useTranslation(['insights', 'common']);
  const dates = listDates(range);
  const countsByDate = keyBy(days, day => day.date);
  const hasWeekdayLabels = !useIsLargeText() && dates.length <= daysInWeek;
  const labels = hasWeekdayLabels
    ? dates.map(date => formatWeekday(getIsoWeekday(date), 'short'))
    : [formatDate(range.firstDate, 'monthDay'), t('common:today')];
  const gap = TOTAL_GAP_WIDTH / dates.length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('adherence.chart', {
        firstDate: formatFullDate(range.firstDate),
        lastDate: formatFullDate(range.lastDate),
        completeCount: days.filter(day => day.taken === sumDoseCounts(day)).length,
        count: days.length,
      })}
      style={styles.chart}
    >
      <View style={[styles.bars, { gap }]}>
        {dates.map(date => (
          <DoseCountsBar key={date} counts={countsByDate[date]} style={styles.bar} />
        ))}
      </View>
      <View style={[styles.axis, hasWeekdayLabels && { marginHorizontal: -gap / 2 }]}>
        {labels.map(label => (
          <AppText
            key={label}
            variant="caption"
            color="onSurfaceVariant"
            style={hasWeekdayLabels && styles.weekday}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', height: HEIGHT },
  bar: { flex: 1, flexDirection: 'column-reverse' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1, textAlign: 'center' },
});
