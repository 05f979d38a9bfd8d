import { daysInWeek } from 'date-fns/constants';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDayCounts } from '../../features/doses/doseHooks';
import { formatDate } from '../../shared/locale/formatDateTime';
import { getStartOfWeek } from '../../shared/locale/region';
import { useServices } from '../../shared/services/ServicesContext';
import { sizes, spacing } from '../../shared/theme/tokens';
import {
  addCalendarDays,
  getStartOfDate,
  listDates,
  toCalendarDate,
  type CalendarDate,
} from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DayCell } from './DayCell';

type WeekStripProps = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export const WeekStrip = memo(({ selectedDate, onSelect }: WeekStripProps) => {
  const { t } = useTranslation(['today', 'common']);
  const { DateTimePicker } = useServices().components;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const selectedDay = new Date(getStartOfDate(selectedDate));
  const firstDate = getStartOfWeek(selectedDate);
  const week = { firstDate, lastDate: addCalendarDays(firstDate, daysInWeek - 1) };
  const { data: countsByDate } = useDayCounts(week);
  const month = formatDate(selectedDate, 'monthYear');

  const handlePickerConfirm = (day: Date) => {
    setIsPickerOpen(false);
    onSelect(toCalendarDate(day));
  };

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <AppPressable
          aria-label={t('week.chooseDateLabel', { month })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <AppText variant="title">{month}</AppText>
        </AppPressable>
        {selectedDate !== today && (
          <Button
            variant="text"
            isCompact
            label={t('common:today')}
            accessibilityLabel={t('week.backToToday')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          accessibilityLabel={t('week.previous')}
          onPress={() => onSelect(addCalendarDays(selectedDate, -daysInWeek))}
        />
        <IconButton
          icon={ChevronRight}
          isRepeatable
          accessibilityLabel={t('week.next')}
          onPress={() => onSelect(addCalendarDays(selectedDate, daysInWeek))}
        />
      </View>
      <View role="radiogroup" aria-label={t('week.chooseDate')} style={styles.row}>
        {listDates(week).map(date => (
          <DayCell
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            hasDoses={Object.values(countsByDate?.[date] ?? {}).some(count => count > 0)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('week.chooseDate')}
          value={selectedDay}
          onConfirm={handlePickerConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
});
