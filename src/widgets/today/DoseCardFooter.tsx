import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  canTake,
  getEarliestTakeAt,
  isRequired,
  type ProjectedDose,
} from '../../features/doses/dose';
import { formatRelativeDateTime, formatTime } from '../../shared/locale/formatDateTime';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { useNow, useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { DoseCardNote } from './DoseCardNote';

type DoseCardFooterProps = {
  dose: ProjectedDose;
  onTake: () => void;
  onSkip: () => void;
  onSnooze: () => void;
};

/** A logged dose shows a note of the buttons' height, so a second tap lands on no control. */
export const DoseCardFooter = ({ dose, onTake, onSkip, onSnooze }: DoseCardFooterProps) => {
  const { t } = useTranslation(['today', 'doses']);
  const today = useToday();
  const now = useNow();

  if (dose.state === 'taken' && dose.actedAt !== null) {
    const text =
      toCalendarDate(dose.actedAt) === dose.date
        ? t('takenAt', { time: formatTime(dose.actedAt) })
        : t('takenOn', { dateTime: formatRelativeDateTime(dose.actedAt, today) });
    return <DoseCardNote color="success" text={text} />;
  }
  if (dose.state === 'skipped') {
    return <DoseCardNote text={t('skippedNote')} />;
  }

  const getButtonProps = (action: 'take' | 'skip' | 'snooze') => ({
    isCompact: true,
    label: t(`doses:${action}`),
    accessibilityLabel: t('doses:actionLabel', {
      action: t(`doses:${action}`),
      name: dose.name,
      time: formatTime(dose.scheduledAt),
    }),
  });

  return (
    <>
      {canTake(dose, now) ? (
        <Button
          {...getButtonProps('take')}
          variant={dose.state === 'missed' ? 'tonal' : 'primary'}
          icon={Check}
          onPress={onTake}
          style={styles.take}
        />
      ) : (
        <DoseCardNote text={t('takeFrom', { time: formatTime(getEarliestTakeAt(dose)) })} />
      )}
      {isRequired(dose) && dose.scheduledAt <= now && (
        <Button {...getButtonProps('snooze')} variant="tonal" onPress={onSnooze} />
      )}
      <Button {...getButtonProps('skip')} variant="neutral" onPress={onSkip} />
    </>
  );
};

const styles = StyleSheet.create({
  take: { flexGrow: 1 },
});
