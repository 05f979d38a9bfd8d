import { useTranslation } from 'react-i18next';

import { formatDateLabel } from '../../../shared/locale/formatDateTime';
import {
  MAX_DATE,
  MIN_DATE,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { toPickerDate } from '../../../shared/time/pickerValues';
import { useToday } from '../../../shared/time/useNow';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import type { FieldTexts } from '../../../shared/ui/fields/Field';

type CalendarDateFieldProps = FieldTexts & {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export const CalendarDateField = ({
  value,
  minimumDate = MIN_DATE,
  onChange,
  ...fieldTexts
}: CalendarDateFieldProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  return (
    <DateTimeField
      {...fieldTexts}
      mode="date"
      value={toPickerDate(value ?? (minimumDate > today ? minimumDate : today))}
      valueText={value === null ? t('period.chooseDate') : formatDateLabel(value, today)}
      minimumDate={toPickerDate(minimumDate)}
      maximumDate={toPickerDate(MAX_DATE)}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
};
