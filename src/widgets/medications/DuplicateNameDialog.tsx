import { useTranslation } from 'react-i18next';

import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import { Button } from '../../shared/ui/controls/Button';
import { QuestionDialog } from '../../shared/ui/overlays/QuestionDialog';
import { usePauseCommands } from './usePauseCommands';

type DuplicateNameDialogProps = {
  medication: Medication;
  /** The active medication with the same name. */
  duplicate: Medication;
  onRestored: () => void;
  onCancel: () => void;
};

/** Cautions that two medications with one name have separate limits. It is open while mounted. */
export const DuplicateNameDialog = ({
  medication,
  duplicate,
  onRestored,
  onCancel,
}: DuplicateNameDialogProps) => {
  const { t } = useTranslation('medications');
  const { restoreMedication } = usePauseCommands(medication, onRestored);
  return (
    <QuestionDialog
      title={t('restore.title', {
        name: formatMedicationLabel(medication.name, medication.strength),
      })}
      text={t('restore.duplicate', {
        name: formatMedicationLabel(duplicate.name, duplicate.strength),
      })}
      onCancel={onCancel}
    >
      <Button label={t('restore.confirm')} onPress={restoreMedication} />
    </QuestionDialog>
  );
};
