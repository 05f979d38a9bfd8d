import { addDays } from 'date-fns/addDays';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canSnooze, type ProjectedDose } from '../../features/doses/dose';
import { formatDuration, formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { setClockTime, toClockTime } from '../../shared/time/clockTime';
import { useNow, useToday } from '../../shared/time/useNow';
import { Chip } from '../../shared/ui/controls/Chip';
import { Banner } from '../../shared/ui/feedback/Banner';
import { useDateTimePicker } from '../../shared/ui/fields/useDateTimePicker';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AppText } from '../../shared/ui/primitives/AppText';

const SNOOZE_DURATIONS_MS = [millisecondsInHour, 2 * millisecondsInHour];

type SnoozeOptionsProps = {
  dose: ProjectedDose;
  onSnooze: (snoozedUntil: number) => void;
};

/** Offers the snoozes that end after the minimum gap and before the next dose, if there are any. */
export const SnoozeOptions = ({ dose, onSnooze }: SnoozeOptionsProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const now = useNow();
  const [error, setError] = useState<string | null>(null);
  const earliestEnd = Math.max(now + millisecondsInMinute, dose.gapEndsAt ?? now);

  const isValidEnd = (end: number) => end >= earliestEnd && canSnooze(dose, now, end);

  const handlePickerConfirm = (value: Date) => {
    const time = toClockTime(value);
    const end = setClockTime(time > toClockTime(now) ? now : addDays(now, 1), time);
    if (isValidEnd(end)) {
      onSnooze(end);
    } else if (end < earliestEnd) {
      setError(t('snooze.tooEarly', { dateTime: formatRelativeDateTime(earliestEnd, today) }));
    } else {
      setError(
        t('snooze.tooLate', { dateTime: formatRelativeDateTime(dose.nextDoseAt ?? end, today) }),
      );
    }
  };

  const { picker, openPicker } = useDateTimePicker({
    mode: 'time',
    title: t('snooze.pickerTitle'),
    value: new Date(earliestEnd),
    onConfirm: handlePickerConfirm,
  });

  if (!canSnooze(dose, now, earliestEnd)) {
    return null;
  }

  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {t('snooze.title')}
      </AppText>
      <WrappingRow>
        {SNOOZE_DURATIONS_MS.filter(durationMs => isValidEnd(now + durationMs)).map(durationMs => (
          <Chip
            key={durationMs}
            label={formatDuration(durationMs)}
            accessibilityLabel={t('snooze.durationLabel', { duration: formatDuration(durationMs) })}
            onPress={() => onSnooze(now + durationMs)}
          />
        ))}
        <Chip icon={Clock} label={t('snooze.chooseTime')} onPress={openPicker} />
      </WrappingRow>
      {error !== null && <Banner tone="error" text={error} />}
      {picker}
    </>
  );
};
