import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMedicationLabel } from '../../features/medications/medication';
import type { Medication } from '../../features/medications/medication';
import { deleteMedication } from '../../features/medications/medicationCommands';
import { useMedication } from '../../features/medications/medicationHooks';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { QuestionDialog } from '../../shared/ui/overlays/QuestionDialog';
import { PauseButton } from '../medications/PauseButton';
import { StatusButton } from '../medications/StatusButton';
import { usePauseCommands } from '../medications/usePauseCommands';

type StatusActionsProps = {
  medication: Medication;
  onStatusChanged?: () => void;
  onDeleted: () => void;
};

export const StatusActions = ({
  medication: snapshot,
  onStatusChanged,
  onDeleted,
}: StatusActionsProps) => {
  const { t } = useTranslation('editor');
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const medication = useMedication(snapshot.id).data ?? snapshot;
  const { id, status } = medication;
  const name = formatMedicationLabel(medication.name, medication.strength);
  const pauseCommands = usePauseCommands(medication, onStatusChanged);
  const closeDialog = () => setIsConfirming(false);

  const deleteCommand = useCommand(deleteMedication, () => {
    showToast({ message: t('delete.deleted', { name }), tone: 'neutral' });
    closeDialog();
    onDeleted();
  });

  const handleKeepHistory = () => {
    closeDialog();
    pauseCommands.archiveMedication();
  };

  return (
    <Gutter>
      {status === 'active' && <PauseButton medicationId={id} />}
      <StatusButton medication={medication} onChanged={onStatusChanged} />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <QuestionDialog
          title={t('delete.title', { name })}
          text={t(status === 'active' ? 'delete.text' : 'delete.archivedText')}
          onCancel={closeDialog}
        >
          {status === 'active' && (
            <Button label={t('delete.keepHistory')} onPress={handleKeepHistory} />
          )}
          <Button
            variant="destructive"
            label={t('delete.deleteHistory')}
            isLoading={deleteCommand.isPending}
            onPress={() => deleteCommand.mutate(id)}
          />
        </QuestionDialog>
      )}
    </Gutter>
  );
};
