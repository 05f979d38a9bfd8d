import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setIntakeDate, setIntakeTime } from '../../features/doses/limits/intakeTime';
import { formatDayHeading, formatTime } from '../../shared/locale/formatDateTime';
import { getDateAtOffset, MIN_DATE, toCalendarDate } from '../../shared/time/calendarDate';
import { toClockTime } from '../../shared/time/clockTime';
import { toPickerDate, toPickerDateTime } from '../../shared/time/pickerValues';
import { useNow, useToday } from '../../shared/time/useNow';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';

type IntakeTimeFieldsProps = {
  intakeAt: number;
  scheduledAt: number | null;
  /** The offset at which the fields show and read times. Null selects the device's time zone. */
  utcOffsetMinutes: number | null;
  error?: string;
  onChange: (intakeAt: number) => void;
};

/** The date follows the time of day until the user chooses one. */
export const IntakeTimeFields = ({
  intakeAt,
  scheduledAt,
  utcOffsetMinutes,
  error,
  onChange,
}: IntakeTimeFieldsProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const now = useNow();
  const [isDateChosen, setIsDateChosen] = useState(false);

  const handleTimeChange = (time: Date) =>
    onChange(
      setIntakeTime(intakeAt, toClockTime(time), {
        scheduledAt: isDateChosen ? null : scheduledAt,
        utcOffsetMinutes,
      }),
    );

  const handleDateChange = (day: Date) => {
    setIsDateChosen(true);
    onChange(setIntakeDate(intakeAt, toCalendarDate(day), utcOffsetMinutes));
  };

  return (
    <>
      <DateTimeField
        mode="time"
        label={t('form.time')}
        hint={utcOffsetMinutes === null ? undefined : t('otherTimeZone')}
        error={error}
        value={toPickerDateTime(intakeAt, utcOffsetMinutes)}
        valueText={formatTime(intakeAt, utcOffsetMinutes)}
        onChange={handleTimeChange}
      />
      <DateTimeField
        mode="date"
        label={t('form.date')}
        value={toPickerDateTime(intakeAt, utcOffsetMinutes)}
        valueText={formatDayHeading(getDateAtOffset(intakeAt, utcOffsetMinutes), today)}
        minimumDate={toPickerDate(MIN_DATE)}
        maximumDate={toPickerDateTime(now, utcOffsetMinutes)}
        onChange={handleDateChange}
      />
    </>
  );
};
