import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { BackupRejectedError, MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import { usePickBackup } from '../../features/backup/usePickBackup';
import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestoreDialog } from './RestoreDialog';

export const RestoreRow = () => {
  const { t } = useTranslation('backup');
  const { start, percent, backup, error, reset } = usePickBackup();
  const reason = error instanceof BackupRejectedError ? error.reason : 'unreadable';
  return (
    <>
      <SettingRow
        label={t('restore.label')}
        value={t('restore.detail')}
        icon={Download}
        onPress={start}
      />
      {percent !== null && <ProgressDialog title={t('restore.checking')} percent={percent} />}
      {backup && <RestoreDialog backup={backup} onClose={reset} />}
      {error && (
        <FailureDialog
          title={t(`rejection.${reason}.title`)}
          text={t('rejection.text', {
            advice: t(`rejection.${reason}.advice`, { maxMegabytes: MAX_BACKUP_MEGABYTES }),
          })}
          onClose={reset}
        />
      )}
    </>
  );
};
