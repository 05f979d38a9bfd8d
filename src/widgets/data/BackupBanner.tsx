import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { useBackupExport, useBackupSuggestion } from '../../features/backup/backupHooks';
import { dismissBackupSuggestion } from '../../features/backup/backupSuggestion';
import { useCommand } from '../../shared/services/useCommand';
import { Banner } from '../../shared/ui/feedback/Banner';
import { BackupExportDialog } from './BackupExportDialog';

/** Suggests a backup when one is overdue, and otherwise renders nothing. */
export const BackupBanner = () => {
  const { t } = useTranslation('backup');
  const { data: isSuggested } = useBackupSuggestion();
  const backupExport = useBackupExport();
  const dismissCommand = useCommand(dismissBackupSuggestion);

  if (!isSuggested) {
    return null;
  }
  return (
    <>
      <Banner
        tone="primary"
        icon={Upload}
        title={t('suggestion.title')}
        text={t('suggestion.text')}
        action={{ label: t('backUp.label'), onPress: backupExport.exportBackup }}
        onDismiss={() => dismissCommand.mutate()}
      />
      <BackupExportDialog backupExport={backupExport} />
    </>
  );
};
