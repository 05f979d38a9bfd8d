import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import type { UnsavedChangesGuard } from './useUnsavedChangesGuard';

type UnsavedChangesDialogProps = {
  guard: Omit<UnsavedChangesGuard, 'allowLeave'>;
};

export const UnsavedChangesDialog = ({ guard }: UnsavedChangesDialogProps) => {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={guard.isConfirming}
      onClose={guard.cancelLeave}
      title={t('unsavedChanges.title')}
      text={t('unsavedChanges.text')}
      buttons={
        <>
          <Button label={t('unsavedChanges.keepEditing')} onPress={guard.cancelLeave} />
          <Button
            variant="destructive"
            label={t('unsavedChanges.discard')}
            onPress={guard.confirmLeave}
          />
        </>
      }
    />
  );
};
