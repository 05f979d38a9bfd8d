import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { useShareBackup } from '../../features/backup/useShareBackup';
import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';

export const BackupRow = () => {
  const { t } = useTranslation('backup');
  const { start, isPending, percent, isError, reset } = useShareBackup();
  return (
    <>
      <SettingRow
        label={t('backUp.label')}
        value={t('backUp.detail')}
        icon={Upload}
        onPress={start}
      />
      {isPending && <ProgressDialog title={t('backUp.progress')} percent={percent} />}
      {isError && (
        <FailureDialog
          title={t('backUp.failedTitle')}
          text={t('backUp.failedText')}
          onClose={reset}
        />
      )}
    </>
  );
};
