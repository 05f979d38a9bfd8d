import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_DATE,
  MIN_DATE,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { toPickerDate } from '../../../shared/time/pickerValues';
import { useDateTimePicker } from '../../../shared/ui/fields/useDateTimePicker';
import { HeaderIconButton } from './headerParts';

type DatePickerButtonProps = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export const DatePickerButton = memo(({ selectedDate, onSelect }: DatePickerButtonProps) => {
  const { t } = useTranslation('today');

  const { picker, openPicker } = useDateTimePicker({
    mode: 'date',
    title: t('week.chooseDate'),
    value: toPickerDate(selectedDate),
    minimumDate: toPickerDate(MIN_DATE),
    maximumDate: toPickerDate(MAX_DATE),
    onConfirm: day => onSelect(toCalendarDate(day)),
  });

  return (
    <>
      <HeaderIconButton
        icon={CalendarDays}
        accessibilityLabel={t('week.chooseDate')}
        onPress={openPicker}
      />
      {picker}
    </>
  );
});
