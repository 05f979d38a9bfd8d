import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  canSkip,
  canTake,
  canTakeEarly,
  getOnTimeAt,
  isLogged,
  needsIntakeTime,
  type ProjectedDose,
} from '../../features/doses/dose';
import type { DoseDetails } from '../../features/doses/doseQueries';
import { getDoseStatus } from '../../features/doses/doseStatus';
import { useNow } from '../../shared/time/useNow';
import { MenuRow } from '../../shared/ui/lists/MenuRow';
import { createTakeRequest } from './intakeRequest';
import { useDoseStateActions } from './useDoseStateActions';
import type { IntakeFlow } from './useIntakeFlow';

type DoseMenuProps = {
  details: DoseDetails;
  intakeFlow: IntakeFlow;
  onEdit: () => void;
  onLogExtra: () => void;
  onClose: () => void;
};

export const DoseMenu = ({ details, intakeFlow, onEdit, onLogExtra, onClose }: DoseMenuProps) => {
  const { t } = useTranslation('doses');
  const now = useNow();
  const { skipDoses, correctToSkipped, cancelSnooze, deleteEntry } = useDoseStateActions();
  const { dose, medication } = details;
  const scheduledDose = dose.scheduledAt !== null && dose;
  const unloggedDose = !isLogged(dose) && scheduledDose;

  const createHandler = (action: (doseId: string) => void) => () => {
    action(dose.id);
    onClose();
  };

  const openTakeForm = (formDose: ProjectedDose) => {
    const intakeAt = needsIntakeTime(formDose, now) ? getOnTimeAt(formDose) : undefined;
    intakeFlow.openForm(createTakeRequest(formDose, intakeAt));
  };

  return (
    <>
      {unloggedDose && getDoseStatus(unloggedDose, now) === 'snoozed' && (
        <MenuRow
          icon={AlarmClockOff}
          label={t('sheet.cancelSnooze')}
          onPress={createHandler(cancelSnooze)}
        />
      )}
      {unloggedDose && canSkip(unloggedDose, now) && (
        <MenuRow
          icon={CircleSlash}
          label={t('sheet.skip')}
          onPress={createHandler(doseId => skipDoses([doseId]))}
        />
      )}
      {unloggedDose && (canTake(unloggedDose, now) || canTakeEarly(unloggedDose, now)) && (
        <MenuRow
          icon={Pencil}
          label={t('sheet.logOther')}
          onPress={() => openTakeForm(unloggedDose)}
        />
      )}
      {dose.state === 'taken' && <MenuRow icon={Pencil} label={t('sheet.edit')} onPress={onEdit} />}
      {scheduledDose && dose.state === 'taken' && (
        <MenuRow
          icon={CircleSlash}
          label={t('sheet.correctToSkipped')}
          onPress={createHandler(correctToSkipped)}
        />
      )}
      {scheduledDose && dose.state === 'skipped' && canTake(scheduledDose, now) && (
        <MenuRow
          icon={CircleCheck}
          label={t('sheet.correctToTaken')}
          onPress={() => intakeFlow.takeDose(scheduledDose)}
        />
      )}
      {medication.status === 'active' && (
        <MenuRow icon={Plus} label={t('sheet.logExtra')} onPress={onLogExtra} />
      )}
      {isLogged(dose) && (
        <MenuRow
          icon={Trash}
          iconColor="error"
          label={t('sheet.deleteEntry')}
          labelColor="error"
          onPress={createHandler(deleteEntry)}
        />
      )}
    </>
  );
};
