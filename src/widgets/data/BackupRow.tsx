import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { useBackupExport } from '../../features/backup/backupHooks';
import { useProfile } from '../../features/profile/profileHooks';
import { formatFullDate } from '../../shared/locale/formatDateTime';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { BackupExportDialog } from './BackupExportDialog';

export const BackupRow = () => {
  const { t } = useTranslation('backup');
  const lastBackupAt = useProfile().data?.lastBackupAt ?? null;
  const backupExport = useBackupExport();
  return (
    <>
      <SettingRow
        label={t('backUp.label')}
        value={
          lastBackupAt === null
            ? t('backUp.never')
            : t('backUp.last', { date: formatFullDate(toCalendarDate(lastBackupAt)) })
        }
        icon={Upload}
        onPress={backupExport.exportBackup}
      />
      <BackupExportDialog backupExport={backupExport} />
    </>
  );
};
