import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { isLogged } from '../../features/doses/dose';
import { useDoseDetails } from '../../features/doses/doseHooks';
import { useNow } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DoseFacts } from './DoseFacts';
import { DoseStateChips, type DoseStateChoice } from './DoseStateChips';
import { getDoseStatus } from './doseStatus';
import { IntakeDialogs } from './IntakeDialogs';
import { createDoseRequest, createUnscheduledRequest } from './intakeRequest';
import { useDoseStateActions } from './useDoseStateActions';
import { useIntakeFlow } from './useIntakeFlow';

type DoseSheetProps = {
  doseId: string;
  onClose: () => void;
};

/** Shows a dose and corrects it. It is open while mounted and closes after each action. */
export const DoseSheet = ({ doseId, onClose }: DoseSheetProps) => {
  const { t } = useTranslation('doses');
  const { data: details } = useDoseDetails(doseId);
  const now = useNow();
  const intakeFlow = useIntakeFlow(onClose);
  const { skipDose, cancelSnooze, deleteEntry } = useDoseStateActions();

  if (!details) {
    return null;
  }
  const { dose, medication } = details;

  const handleDelete = () => {
    deleteEntry(dose.id);
    onClose();
  };

  const handleCancelSnooze = () => {
    cancelSnooze(dose.id);
    onClose();
  };

  const handleStateChange = (choice: DoseStateChoice) => {
    if (choice === 'taken' && dose.scheduledAt !== null) {
      intakeFlow.takeDose(dose);
    } else if (choice === 'skipped') {
      skipDose(dose);
      onClose();
    } else {
      handleDelete();
    }
  };

  return (
    <>
      <Sheet isOpen={intakeFlow.step === null} title={dose.name} onClose={onClose}>
        <DoseFacts dose={dose} />
        {medication.instructions !== null && <AppText>{medication.instructions}</AppText>}
        {dose.scheduledAt !== null && <DoseStateChips dose={dose} onChange={handleStateChange} />}
        {dose.state === 'taken' && (
          <Button
            variant="tonal"
            icon={Pencil}
            label={t('sheet.edit')}
            onPress={() => intakeFlow.openForm(createDoseRequest(dose))}
          />
        )}
        {getDoseStatus(dose, now) === 'snoozed' && (
          <Button variant="tonal" label={t('sheet.cancelSnooze')} onPress={handleCancelSnooze} />
        )}
        {medication.status === 'active' && (
          <Button
            variant="neutral"
            icon={Plus}
            label={t('sheet.logExtra')}
            onPress={() => intakeFlow.openForm(createUnscheduledRequest(medication.id, medication))}
          />
        )}
        {isLogged(dose) && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('sheet.deleteEntry')}
            onPress={handleDelete}
          />
        )}
      </Sheet>
      <IntakeDialogs flow={intakeFlow} />
    </>
  );
};
