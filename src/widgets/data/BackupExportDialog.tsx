import { useTranslation } from 'react-i18next';

import { BackupError, MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import type { BackupExport } from '../../features/backup/backupHooks';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';

type BackupExportDialogProps = {
  backupExport: BackupExport;
};

/** Shows the progress or the failure of `backupExport`, and nothing while it is idle. */
export const BackupExportDialog = ({ backupExport }: BackupExportDialogProps) => {
  const { t } = useTranslation('backup');
  const { isPending, percent, error, reset } = backupExport;

  if (isPending) {
    return <ProgressDialog title={t('backUp.progress')} percent={percent} />;
  }
  if (!error) {
    return null;
  }
  const text =
    error instanceof BackupError && error.reason === 'tooLarge'
      ? t('backUp.tooLargeText', { maxMegabytes: MAX_BACKUP_MEGABYTES })
      : t('storageFailure');
  return <FailureDialog title={t('backUp.failedTitle')} text={text} onClose={reset} />;
};
