import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';

type FailureDialogProps = {
  title: string;
  text: string;
  onClose: () => void;
};

export const FailureDialog = ({ title, text, onClose }: FailureDialogProps) => {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen
      title={title}
      text={text}
      onClose={onClose}
      buttons={<Button variant="tonal" label={t('close')} onPress={onClose} />}
    />
  );
};
