import { useTranslation } from 'react-i18next';

import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import {
  archiveMedication,
  restoreMedication,
  undoPauseChange,
  type PauseChange,
} from '../../features/prescriptions/pauseCommands';
import { useCommand } from '../../shared/services/useCommand';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

/** Returns the commands that stop and restart the doses of `medication`. Each offers Undo. */
export const usePauseCommands = (medication: Medication, onSuccess?: () => void) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  const name = formatMedicationLabel(medication.name, medication.strength);
  const undoCommand = useCommand(undoPauseChange, () =>
    showToast({ message: t('toasts.undone'), tone: 'neutral' }),
  );
  const handleChange = (message: string, change: PauseChange | null) => {
    showToast({ message, onUndo: change ? () => undoCommand.mutate(change) : undefined });
    onSuccess?.();
  };
  const archiveCommand = useCommand(archiveMedication, change =>
    handleChange(t('toasts.archived', { name }), change),
  );
  const restoreCommand = useCommand(restoreMedication, change =>
    handleChange(t('toasts.restored', { name }), change),
  );

  return {
    archiveMedication: () => archiveCommand.mutate(medication.id),
    restoreMedication: () => restoreCommand.mutate(medication.id),
  };
};
