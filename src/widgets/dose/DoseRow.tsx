import { describeDoseAmount, describeDoseStatus } from '../../features/doses/describeDose';
import { getDisplayOffset, getTimelineAt, type NamedDose } from '../../features/doses/dose';
import { getStoredStatus } from '../../features/doses/doseStatus';
import { formatTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { TimelineRow } from '../../shared/ui/lists/TimelineRow';
import { TONE_ICONS } from '../../shared/ui/primitives/toneIcons';
import { DOSE_STATUS_STYLES } from './doseStatusStyles';

const WARNING_STYLE = { tone: 'warning', icon: TONE_ICONS.warning } as const;

type DoseRowProps = {
  dose: NamedDose;
  /** Replaces the description of the dose's status. */
  stateLabel?: string;
  /** Replaces the tone and icon of the dose's status with those of a warning. */
  hasWarning?: boolean;
  onPress: () => void;
};

/** A taken, skipped or missed dose in a list of the history. */
export const DoseRow = ({ dose, stateLabel, hasWarning, onPress }: DoseRowProps) => {
  const today = useToday();
  const status = getStoredStatus(dose);
  const { tone, icon } = hasWarning ? WARNING_STYLE : DOSE_STATUS_STYLES[status];

  return (
    <TimelineRow
      time={formatTime(getTimelineAt(dose), getDisplayOffset(dose))}
      stateLabel={stateLabel ?? describeDoseStatus(dose, status, today)}
      stateIcon={icon}
      tone={tone}
      title={dose.name}
      titleSuffix={dose.strength}
      detail={describeDoseAmount(dose)}
      avatar={<MedicationAvatar form={dose.form} color={dose.color} />}
      onPress={onPress}
    />
  );
};
