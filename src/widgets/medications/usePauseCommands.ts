import { useTranslation } from 'react-i18next';

import { describePause } from '../../features/medications/describePause';
import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import {
  archiveMedication,
  pauseMedication,
  restoreMedication,
  resumeMedication,
  undoPauseChange,
  type PauseChange,
  type PauseInput,
} from '../../features/prescriptions/pauseCommands';
import { useCommand, useUndoCommand } from '../../shared/services/useCommand';
import { useToday } from '../../shared/time/useNow';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

/** Returns the commands that stop and restart the doses of `medication`. Each offers Undo. */
export const usePauseCommands = (medication: Medication, onSuccess?: () => void) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  const today = useToday();
  const name = formatMedicationLabel(medication.name, medication.strength);
  const undoCommand = useUndoCommand(undoPauseChange);
  const handleChange = (message: string, change: PauseChange | null) => {
    showToast({ message, onUndo: change ? () => undoCommand.mutate(change) : undefined });
    onSuccess?.();
  };
  const pauseCommand = useCommand(pauseMedication, (change, input) =>
    handleChange(t('toasts.paused', { name, pause: describePause(input, today) }), change),
  );
  const resumeCommand = useCommand(resumeMedication, change => {
    const hadStarted = (change?.before?.firstDate ?? today) <= today;
    handleChange(t(hadStarted ? 'toasts.resumed' : 'toasts.pauseCancelled', { name }), change);
  });
  const archiveCommand = useCommand(archiveMedication, change =>
    handleChange(t('toasts.archived', { name }), change),
  );
  const restoreCommand = useCommand(restoreMedication, change =>
    handleChange(t('toasts.restored', { name }), change),
  );

  return {
    isSavingPause: pauseCommand.isPending,
    savePause: (input: PauseInput) => pauseCommand.mutate(input),
    endPause: (pauseId: string) => resumeCommand.mutate(pauseId),
    archiveMedication: () => archiveCommand.mutate(medication.id),
    restoreMedication: () => restoreCommand.mutate(medication.id),
  };
};
