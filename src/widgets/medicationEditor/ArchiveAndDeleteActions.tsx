import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medication';
import { deleteMedication } from '../../features/medications/medicationCommands';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { StatusButton } from '../medications/StatusButton';
import { useStatusChange } from '../medications/useStatusChange';

type ArchiveAndDeleteActionsProps = {
  medication: Medication;
  onStatusChanged?: () => void;
  onDeleted: () => void;
};

export const ArchiveAndDeleteActions = ({
  medication,
  onStatusChanged,
  onDeleted,
}: ArchiveAndDeleteActionsProps) => {
  const { t } = useTranslation(['editor', 'common']);
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, status } = medication;
  const changeStatus = useStatusChange(onStatusChanged);
  const closeDialog = () => setIsConfirming(false);

  const deleteCommand = useCommand(deleteMedication, () => {
    showToast({ message: t('delete.deleted', { name }), tone: 'neutral' });
    closeDialog();
    onDeleted();
  });

  const handleKeepHistory = () => {
    closeDialog();
    changeStatus(medication, 'archived');
  };

  return (
    <Gutter>
      <StatusButton status={status} onChange={newStatus => changeStatus(medication, newStatus)} />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('delete.title', { name })}
        text={t(status === 'active' ? 'delete.text' : 'delete.archivedText')}
        onClose={closeDialog}
        buttons={
          <>
            {status === 'active' && (
              <Button label={t('delete.keepHistory')} onPress={handleKeepHistory} />
            )}
            <Button
              variant="destructive"
              label={t('delete.deleteHistory')}
              isLoading={deleteCommand.isPending}
              onPress={() => deleteCommand.mutate(id)}
            />
            <Button variant="text" label={t('common:cancel')} onPress={closeDialog} />
          </>
        }
      />
    </Gutter>
  );
};
