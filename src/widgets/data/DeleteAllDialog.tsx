import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceDataCommand } from '../../features/backup/backupHooks';
import { deleteAllData } from '../../features/backup/deleteAllData';
import { Button } from '../../shared/ui/controls/Button';
import { Banner } from '../../shared/ui/feedback/Banner';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { TextField } from '../../shared/ui/fields/TextField';
import { Dialog } from '../../shared/ui/overlays/Dialog';

type DeleteAllDialogProps = {
  onClose: () => void;
};

const DeleteAllForm = ({ onClose }: DeleteAllDialogProps) => {
  const { t } = useTranslation(['backup', 'common']);
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const deleteCommand = useReplaceDataCommand(deleteAllData, () =>
    showToast({ message: t('deleteAll.done') }),
  );
  const keyword = t('deleteAll.keyword');
  const isConfirmed = text.replace(/\s/g, '').toUpperCase() === keyword;

  return (
    <>
      <TextField
        label={t('deleteAll.field', { keyword })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {deleteCommand.isError && (
        <Banner tone="error" title={t('deleteAll.failedTitle')} text={t('storageFailure')} />
      )}
      <Button
        variant="destructive"
        label={t('deleteAll.confirm')}
        isDisabled={!isConfirmed}
        isLoading={deleteCommand.isPending}
        onPress={() => deleteCommand.mutate()}
      />
      <Button variant="neutral" label={t('common:cancel')} onPress={onClose} />
    </>
  );
};

/** It is open while mounted. After the deletion the app returns to onboarding, which unmounts it. */
export const DeleteAllDialog = ({ onClose }: DeleteAllDialogProps) => {
  const { t } = useTranslation('backup');
  return (
    <Dialog
      isOpen
      tone="error"
      icon={Trash}
      title={t('deleteAll.title')}
      text={t('deleteAll.text')}
      onClose={onClose}
    >
      <DeleteAllForm onClose={onClose} />
    </Dialog>
  );
};
