import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/services/ServicesContext';
import {
  getStartOfDate,
  MAX_DATE,
  MIN_DATE,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { HeaderIconButton } from './headerParts';

type DatePickerButtonProps = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export const DatePickerButton = memo(({ selectedDate, onSelect }: DatePickerButtonProps) => {
  const { t } = useTranslation('today');
  const { DateTimePicker } = useServices().components;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (day: Date) => {
    setIsPickerOpen(false);
    onSelect(toCalendarDate(day));
  };

  return (
    <>
      <HeaderIconButton
        icon={CalendarDays}
        accessibilityLabel={t('week.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('week.chooseDate')}
          value={new Date(getStartOfDate(selectedDate))}
          minimumDate={new Date(getStartOfDate(MIN_DATE))}
          maximumDate={new Date(getStartOfDate(MAX_DATE))}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
