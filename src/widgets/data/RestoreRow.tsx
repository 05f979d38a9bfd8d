import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useBackupPicker } from '../../features/backup/backupHooks';
import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { ProgressDialog } from './ProgressDialog';
import { RejectionDialog } from './RejectionDialog';
import { RestoreDialog } from './RestoreDialog';

export const RestoreRow = () => {
  const { t } = useTranslation('backup');
  const { pickBackup, percent, backup, error, reset } = useBackupPicker();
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
      {error && <RejectionDialog error={error} onClose={reset} />}
    </>
  );
};
