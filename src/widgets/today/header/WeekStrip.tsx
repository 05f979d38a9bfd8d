import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getDayMark } from '../../../features/doses/day/dayCounts';
import { useDayCounts } from '../../../features/doses/doseHooks';
import { getStartOfWeek } from '../../../shared/locale/region';
import { spacing } from '../../../shared/theme/tokens';
import { addCalendarDays, listDates, type CalendarDate } from '../../../shared/time/calendarDate';
import { useToday } from '../../../shared/time/useNow';
import { DayCell } from '../../dose/DayCell';

const MIN_SWIPE_DISTANCE = 24;

type WeekStripProps = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** The week of `selectedDate`. A horizontal swipe selects the same day of the adjacent week. */
export const WeekStrip = memo(({ selectedDate, onSelect }: WeekStripProps) => {
  const { t } = useTranslation('today');
  const today = useToday();
  const firstDate = getStartOfWeek(selectedDate);
  const week = { firstDate, lastDate: addCalendarDays(firstDate, daysInWeek - 1) };
  const { data: countsByDate } = useDayCounts(week);
  const swipeGesture = usePanGesture({
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    failOffsetY: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    disableReanimated: true,
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled) {
        onSelect(addCalendarDays(selectedDate, -Math.sign(translationX) * daysInWeek));
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View role="radiogroup" aria-label={t('week.label')} style={styles.strip}>
        {listDates(week).map(date => (
          <DayCell
            key={date}
            date={date}
            mark={getDayMark(countsByDate?.[date])}
            isToday={date === today}
            isSelected={date === selectedDate}
            hasWeekdayLabel
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: spacing.sm, paddingTop: spacing.xs },
});
