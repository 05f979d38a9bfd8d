import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. */
export const ConfirmDialog = ({
  confirmLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      buttons={
        <>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="neutral" label={t('cancel')} onPress={onCancel} />
        </>
      }
    />
  );
};
