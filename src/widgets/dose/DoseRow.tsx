import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTimelineAt, type NamedDose } from '../../features/doses/dose';
import { useNow } from '../../shared/time/useNow';
import { useTimeFormat } from '../../shared/time/useTimeFormat';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { TimelineRow } from '../../shared/ui/TimelineRow';
import { DOSE_STATUS_STYLES, getDoseStatus } from './doseStatus';
import { formatDoseDetail } from './formatDoseDetail';

type DoseRowProps = {
  dose: NamedDose;
  /** Replaces the name of the dose's status. */
  stateLabel?: string;
  onPress: () => void;
  footer?: ReactNode;
};

export const DoseRow = ({ dose, stateLabel, onPress, footer }: DoseRowProps) => {
  const { t } = useTranslation('doses');
  const { formatTime } = useTimeFormat();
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
      detail={formatDoseDetail(dose)}
      avatar={<MedicationAvatar form={dose.form} colorSeed={dose.medicationId} />}
      onPress={onPress}
      footer={footer}
    />
  );
};
