import { useTranslation } from 'react-i18next';

import type { NamedDose } from '../../features/doses/dose';
import { formatRelativeDateTime, formatTime } from '../../shared/locale/formatDateTime';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { DoseRow } from '../dose/DoseRow';

type JournalDoseRowProps = {
  dose: NamedDose;
  onPress: () => void;
};

/** A dose row whose state includes the intake time. */
export const JournalDoseRow = ({ dose, onPress }: JournalDoseRowProps) => {
  const { t } = useTranslation('journal');
  const today = useToday();

  const formatIntake = (intakeAt: number): string => {
    const intake =
      toCalendarDate(intakeAt) === dose.date
        ? t('dose.takenAt', { time: formatTime(intakeAt) })
        : t('dose.takenOnOtherDate', { dateTime: formatRelativeDateTime(intakeAt, today) });
    return dose.overdoseFlag ? t('dose.flagged', { intake }) : intake;
  };

  const stateLabel =
    dose.state === 'taken' && dose.actedAt !== null ? formatIntake(dose.actedAt) : undefined;
  return <DoseRow dose={dose} stateLabel={stateLabel} onPress={onPress} />;
};
