import { addHours } from 'date-fns/addHours';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Keyboard } from 'react-native';

import { DEFAULT_TIME } from '../../../features/medications/form/formValues';
import { DAILY_COUNTS, suggestTimes } from '../../../features/medications/form/suggestTimes';
import { MAX_TIMES_PER_SCHEDULE } from '../../../features/schedules/schedule';
import { formatClockTime } from '../../../shared/locale/formatDateTime';
import { useServices } from '../../../shared/services/ServicesContext';
import { spacing } from '../../../shared/theme/tokens';
import { toClockTime, type ClockTime } from '../../../shared/time/clockTime';
import { toPickerTime } from '../../../shared/time/pickerValues';
import { Button } from '../../../shared/ui/controls/Button';
import { Chip } from '../../../shared/ui/controls/Chip';
import { SegmentedControl } from '../../../shared/ui/controls/SegmentedControl';
import { Field } from '../../../shared/ui/fields/Field';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';

/** The picker for a new time opens this long after the last time. */
const NEW_TIME_OFFSET_HOURS = 4;

type PickerState = { title: string; value: Date; replacedTime?: ClockTime };

type TimesFieldProps = {
  times: ClockTime[];
  hint?: string;
  /** Receives at least one time, in ascending order and without duplicates. */
  onChange: (times: ClockTime[]) => void;
};

export const TimesField = ({ times, hint, onChange }: TimesFieldProps) => {
  const { t } = useTranslation('editor');
  const { DateTimePicker } = useServices().components;
  const [picker, setPicker] = useState<PickerState | null>(null);
  const [duplicateTime, setDuplicateTime] = useState<ClockTime | null>(null);
  // A daily count starts from the times that the user chose, so trying another one loses none.
  const [chosenTimes, setChosenTimes] = useState(times);
  const isFull = times.length >= MAX_TIMES_PER_SCHEDULE;
  const error =
    duplicateTime !== null && times.includes(duplicateTime)
      ? t('times.duplicate', { time: formatClockTime(duplicateTime) })
      : undefined;

  const omitTime = (omittedTime?: ClockTime) => times.filter(time => time !== omittedTime);

  const handleEdit = (editedTimes: ClockTime[]) => {
    setChosenTimes(editedTimes);
    onChange(editedTimes);
  };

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
      handleEdit([...otherTimes, time].sort());
    }
  };

  return (
    <Field
      label={t('times.frequency')}
      hint={isFull ? t('times.limitReached', { max: MAX_TIMES_PER_SCHEDULE }) : hint}
      error={error}
    >
      <SegmentedControl
        accessibilityLabel={t('times.frequency')}
        options={DAILY_COUNTS.map(count => ({
          value: count,
          label: t(`times.frequencies.${count}`),
        }))}
        value={DAILY_COUNTS.find(count => count === times.length) ?? null}
        onChange={count => count && onChange(suggestTimes(chosenTimes, count))}
      />
      <WrappingRow style={styles.chips}>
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
              onRemove={times.length > 1 ? () => handleEdit(omitTime(time)) : undefined}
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

const styles = StyleSheet.create({
  chips: { marginTop: spacing.sm },
});
