import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { BackupError, MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import { useBackupPicker } from '../../features/backup/backupHooks';
import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestoreDialog } from './RestoreDialog';

export const RestoreRow = () => {
  const { t } = useTranslation('backup');
  const { pickBackup, percent, backup, error, reset } = useBackupPicker();
  const reason = error instanceof BackupError ? error.reason : 'unreadable';
  return (
    <>
      <SettingRow
        label={t('restore.label')}
        value={t('restore.detail')}
        icon={Download}
        onPress={pickBackup}
      />
      {percent !== null && <ProgressDialog title={t('restore.checking')} percent={percent} />}
      {backup && <RestoreDialog backup={backup} onClose={reset} />}
      {error && (
        <FailureDialog
          title={t(`rejection.${reason}.title`)}
          text={t(`rejection.${reason}.text`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
          onClose={reset}
        />
      )}
    </>
  );
};
