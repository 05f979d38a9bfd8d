import { StyleSheet, View } from 'react-native';

import { getDayMark } from '../../features/doses/day/dayCounts';
import type { NamedDose } from '../../features/doses/dose';
import { countScheduledDoses } from '../../features/doses/medicationHistory';
import { type PausePeriod } from '../../features/medications/medicationPeriods';
import { formatDate } from '../../shared/locale/formatDateTime';
import { listWeekdays } from '../../shared/locale/region';
import { spacing } from '../../shared/theme/tokens';
import { isInPeriod, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { DayCell, WeekdayLabel } from '../dose/DayCell';
import { getMonthRange, listWeeks } from './calendarMonth';

type MonthGridProps = {
  selectedDate: CalendarDate;
  doses: NamedDose[];
  pausePeriods: PausePeriod[];
  onSelect: (date: CalendarDate) => void;
};

/** The days of the month of `selectedDate`, each with a mark for its doses. */
export const MonthGrid = ({ selectedDate, doses, pausePeriods, onSelect }: MonthGridProps) => {
  const today = useToday();
  const month = getMonthRange(selectedDate);

  const getMark = (date: CalendarDate) => {
    const dateDoses = doses.filter(dose => dose.date === date);
    if (dateDoses.length > 0) {
      // A date with only unscheduled doses has no counts, and each such dose is an intake.
      return getDayMark(countScheduledDoses(dateDoses)) ?? 'taken';
    }
    const isPaused = pausePeriods.some(
      period => period.kind === 'pause' && isInPeriod(date, period),
    );
    return isPaused ? 'paused' : null;
  };

  return (
    <View role="radiogroup" aria-label={formatDate(selectedDate, 'monthYear')} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekdays().map(weekday => (
          <View key={weekday} style={styles.column}>
            <WeekdayLabel weekday={weekday} />
          </View>
        ))}
      </View>
      {listWeeks(month).map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date =>
            isInPeriod(date, month) ? (
              <DayCell
                key={date}
                date={date}
                mark={getMark(date)}
                isToday={date === today}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, padding: spacing.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
