import { useTranslation } from 'react-i18next';

import { formatDateLabel } from '../../../shared/locale/formatDateTime';
import {
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { useToday } from '../../../shared/time/useNow';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import type { FieldTexts } from '../../../shared/ui/fields/Field';

const toPickerDate = (date: CalendarDate): Date => new Date(getStartOfDate(date));

type CalendarDateFieldProps = FieldTexts & {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export const CalendarDateField = ({
  value,
  minimumDate,
  onChange,
  ...fieldTexts
}: CalendarDateFieldProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  return (
    <DateTimeField
      {...fieldTexts}
      mode="date"
      value={toPickerDate(value ?? minimumDate ?? today)}
      valueText={value === null ? t('period.chooseDate') : formatDateLabel(value, today)}
      minimumDate={minimumDate === undefined ? undefined : toPickerDate(minimumDate)}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
};
