import { addHours } from 'date-fns/addHours';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DEFAULT_TIME } from '../../../features/medications/form/formValues';
import { MAX_TIMES_PER_SCHEDULE } from '../../../features/schedules/schedule';
import { formatClockTime } from '../../../shared/locale/formatDateTime';
import { useServices } from '../../../shared/services/ServicesContext';
import { toClockTime, type ClockTime } from '../../../shared/time/clockTime';
import { Button } from '../../../shared/ui/controls/Button';
import { Chip } from '../../../shared/ui/controls/Chip';
import { Field } from '../../../shared/ui/fields/Field';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { toPickerTime } from './toPickerTime';

/** The picker for a new time opens this long after the last time. */
const NEW_TIME_OFFSET_HOURS = 4;

type PickerState = { title: string; value: Date; replacedTime?: ClockTime };

type TimeChipsProps = {
  times: ClockTime[];
  /** Receives at least one time, in ascending order and without duplicates. */
  onChange: (times: ClockTime[]) => void;
};

export const TimeChips = ({ times, onChange }: TimeChipsProps) => {
  const { t } = useTranslation('editor');
  const { DateTimePicker } = useServices().components;
  const [picker, setPicker] = useState<PickerState | null>(null);
  const [duplicateTime, setDuplicateTime] = useState<ClockTime | null>(null);
  const isFull = times.length >= MAX_TIMES_PER_SCHEDULE;
  const error =
    duplicateTime !== null && times.includes(duplicateTime)
      ? t('times.duplicate', { time: formatClockTime(duplicateTime) })
      : undefined;

  const omitTime = (omittedTime?: ClockTime) => times.filter(time => time !== omittedTime);

  const openPicker = (pickerState: PickerState) => {
    Keyboard.dismiss();
    setDuplicateTime(null);
    setPicker(pickerState);
  };

  const handleAdd = () => {
    const lastTime = toPickerTime(times.at(-1) ?? DEFAULT_TIME);
    openPicker({ title: t('times.add'), value: addHours(lastTime, NEW_TIME_OFFSET_HOURS) });
  };

  const handleConfirm = (value: Date) => {
    const time = toClockTime(value);
    const otherTimes = omitTime(picker?.replacedTime);
    setPicker(null);
    if (otherTimes.includes(time)) {
      setDuplicateTime(time);
    } else {
      onChange([...otherTimes, time].sort());
    }
  };

  return (
    <Field
      label={t('times.label')}
      hint={isFull ? t('times.limitReached', { max: MAX_TIMES_PER_SCHEDULE }) : t('times.hint')}
      error={error}
    >
      <WrappingRow>
        {times.map(time => {
          const label = formatClockTime(time);
          const title = t('times.change', { time: label });
          return (
            <Chip
              key={time}
              icon={Clock}
              label={label}
              accessibilityLabel={title}
              onPress={() => openPicker({ title, value: toPickerTime(time), replacedTime: time })}
              onRemove={times.length > 1 ? () => onChange(omitTime(time)) : undefined}
            />
          );
        })}
        {!isFull && (
          <Button
            variant="tonal"
            isCompact
            icon={Plus}
            label={t('times.add')}
            onPress={handleAdd}
          />
        )}
      </WrappingRow>
      {picker && (
        <DateTimePicker
          mode="time"
          title={picker.title}
          value={picker.value}
          onConfirm={handleConfirm}
          onDismiss={() => setPicker(null)}
        />
      )}
    </Field>
  );
};
