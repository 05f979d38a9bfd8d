import { useTranslation } from 'react-i18next';

import { BackupError, MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import { FailureDialog } from './FailureDialog';

type RejectionDialogProps = {
  error: Error;
  onClose: () => void;
};

/** Says why a picked file cannot be restored. */
export const RejectionDialog = ({ error, onClose }: RejectionDialogProps) => {
  const { t } = useTranslation('backup');
  const reason = error instanceof BackupError ? error.reason : 'unreadable';
  return (
    <FailureDialog
      title={t(`rejection.${reason}.title`)}
      text={t(`rejection.${reason}.text`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
      onClose={onClose}
    />
  );
};
