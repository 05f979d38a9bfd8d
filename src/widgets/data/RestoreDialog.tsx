import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupError } from '../../features/backup/backupFormat';
import { useReplaceDataCommand } from '../../features/backup/backupHooks';
import type { Backup } from '../../features/backup/readBackup';
import { restoreBackup } from '../../features/backup/restoreBackup';
import { summarizeBackup } from '../../features/backup/summarizeBackup';
import { formatFullDate, formatTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { Button } from '../../shared/ui/controls/Button';
import { Banner } from '../../shared/ui/feedback/Banner';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { StatisticRow } from '../insights/StatisticRow';
import { ProgressDialog } from './ProgressDialog';
import { RejectionDialog } from './RejectionDialog';

const RECORD_KINDS = ['medications', 'doses', 'readings', 'notes'] as const;

type RestoreDialogProps = {
  backup: Backup;
  onClose: () => void;
};

/** Describes `backup` and restores it once confirmed. After a failed write it asks again. */
export const RestoreDialog = ({ backup, onClose }: RestoreDialogProps) => {
  const { t } = useTranslation(['backup', 'common']);
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const restoreCommand = useReplaceDataCommand(restoreBackup, () => {
    showToast({ message: t('restore.done') });
    onClose();
  });

  const handleRestore = () => {
    setPercent(0);
    restoreCommand.mutate({ backup, onProgress: setPercent });
  };

  if (restoreCommand.isPending) {
    return <ProgressDialog title={t('restore.progress')} percent={percent} />;
  }
  if (restoreCommand.error instanceof BackupError) {
    return <RejectionDialog error={restoreCommand.error} onClose={onClose} />;
  }

  const recordCounts = summarizeBackup(backup);
  return (
    <Dialog
      isOpen
      title={t('restore.title')}
      text={t('restore.createdAt', {
        date: formatFullDate(toCalendarDate(backup.createdAt)),
        time: formatTime(backup.createdAt),
      })}
      onClose={onClose}
      buttons={
        <>
          <Button variant="destructive" label={t('restore.confirm')} onPress={handleRestore} />
          <Button variant="neutral" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <View style={styles.contents}>
        {RECORD_KINDS.map(kind => (
          <StatisticRow
            key={kind}
            label={t(`restore.contents.${kind}`)}
            value={t('restore.recordCount', { recordCount: recordCounts[kind] })}
          />
        ))}
      </View>
      {restoreCommand.isError ? (
        <Banner tone="error" title={t('restore.failedTitle')} text={t('storageFailure')} />
      ) : (
        <Banner tone="warning" title={t('restore.warningTitle')} text={t('restore.warningText')} />
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  contents: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
