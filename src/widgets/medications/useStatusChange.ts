import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medication';
import { setMedicationStatus } from '../../features/medications/medicationCommands';
import type { MedicationStatus } from '../../shared/database/enums';
import { useCommand } from '../../shared/services/useCommand';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

type StatusChange = { medicationId: string; name: string; status: MedicationStatus };

export const getOppositeStatus = (status: MedicationStatus): MedicationStatus =>
  status === 'active' ? 'archived' : 'active';

/** Returns a function that archives or restores a medication and offers Undo in a toast. */
export const useStatusChange = (onSuccess?: () => void) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  const undoCommand = useCommand<StatusChange>(setMedicationStatus, (_, { name, status }) =>
    showToast({ message: t(`statusChanged.${status}`, { name }), tone: 'neutral' }),
  );
  const statusCommand = useCommand<StatusChange>(setMedicationStatus, (_, change) => {
    showToast({
      message: t(`statusChanged.${change.status}`, { name: change.name }),
      onUndo: () => undoCommand.mutate({ ...change, status: getOppositeStatus(change.status) }),
    });
    onSuccess?.();
  });

  return ({ id, name }: Medication, status: MedicationStatus) =>
    statusCommand.mutate({ medicationId: id, name, status });
};
