import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTimelineAt, type NamedDose } from '../../features/doses/dose';
import { formatAmount } from '../../features/medications/amounts';
import { formatTime } from '../../shared/locale/formatDateTime';
import { useNow } from '../../shared/time/useNow';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { TimelineRow } from '../../shared/ui/lists/TimelineRow';
import { DOSE_STATUS_STYLES, getDoseStatus } from './doseStatus';

type DoseRowProps = {
  dose: NamedDose & { snoozedUntil?: number | null };
  /** Replaces the name of the dose's status. */
  stateLabel?: string;
  note?: string;
  onPress: () => void;
  footer?: ReactNode;
};

export const DoseRow = ({ dose, stateLabel, note, onPress, footer }: DoseRowProps) => {
  const { t } = useTranslation('doses');
  const status = getDoseStatus(dose, useNow());
  const { tone, icon } = DOSE_STATUS_STYLES[status];
  const timelineAt = getTimelineAt(dose);

  return (
    <TimelineRow
      time={formatTime(timelineAt)}
      stateLabel={
        stateLabel ?? t(`status.${status}`, { time: formatTime(dose.snoozedUntil ?? timelineAt) })
      }
      stateIcon={icon}
      tone={tone}
      title={dose.name}
      titleSuffix={dose.strength}
      detail={formatAmount(dose.amount, dose.unit)}
      note={note}
      avatar={<MedicationAvatar form={dose.form} color={null} />}
      onPress={onPress}
      footer={footer}
    />
  );
};
