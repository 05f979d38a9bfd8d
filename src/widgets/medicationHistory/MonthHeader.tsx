import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../shared/locale/formatDateTime';
import { sizes, spacing } from '../../shared/theme/tokens';
import {
  isInPeriod,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../../shared/time/calendarDate';
import { toPickerDate } from '../../shared/time/pickerValues';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { useDateTimePicker } from '../../shared/ui/fields/useDateTimePicker';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { addCalendarMonths } from './calendarMonth';

type MonthHeaderProps = {
  selectedDate: CalendarDate;
  allowedRange: DateRange;
  onSelect: (date: CalendarDate) => void;
};

/** Names the month of `selectedDate`. It pages by month, and its title opens a date picker. */
export const MonthHeader = ({ selectedDate, allowedRange, onSelect }: MonthHeaderProps) => {
  const { t } = useTranslation(['history', 'common']);
  const monthText = formatDate(selectedDate, 'monthYear');

  const selectIfAllowed = (date: CalendarDate) => {
    if (isInPeriod(date, allowedRange)) {
      onSelect(date);
    }
  };

  const { picker, openPicker } = useDateTimePicker({
    mode: 'date',
    title: t('calendar.chooseDate'),
    value: toPickerDate(selectedDate),
    minimumDate: toPickerDate(allowedRange.firstDate),
    maximumDate: toPickerDate(allowedRange.lastDate),
    onConfirm: day => selectIfAllowed(toCalendarDate(day)),
  });

  return (
    <View style={styles.header}>
      <AppPressable
        aria-label={t('common:labelWithValue', {
          label: monthText,
          value: t('calendar.chooseDate'),
        })}
        onPress={openPicker}
        style={styles.titleButton}
      >
        <AppText variant="title" style={styles.title}>
          {monthText}
        </AppText>
        <Icon icon={ChevronDown} color="primary" size={sizes.smallIcon} />
      </AppPressable>
      <IconButton
        icon={ChevronLeft}
        color="primary"
        isRepeatable
        accessibilityLabel={t('calendar.previousMonth')}
        onPress={() => selectIfAllowed(addCalendarMonths(selectedDate, -1))}
      />
      <IconButton
        icon={ChevronRight}
        color="primary"
        isRepeatable
        accessibilityLabel={t('calendar.nextMonth')}
        onPress={() => selectIfAllowed(addCalendarMonths(selectedDate, 1))}
      />
      {picker}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingBottom: 0 },
  titleButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginRight: 'auto',
    paddingHorizontal: spacing.md,
  },
  title: { flexShrink: 1 },
});
