import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../shared/theme/tokens';
import { AppPressable } from '../../shared/ui/AppPressable';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { BackupRow } from './BackupRow';
import { DeleteAllDialog } from './DeleteAllDialog';
import { RestoreRow } from './RestoreRow';

export const DataSection = () => {
  const { t } = useTranslation('backup');
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <Card title={t('title')} variant="list">
        <AppText color="onSurfaceVariant" style={styles.explanation}>
          {t('explanation')}
        </AppText>
        <BackupRow />
        <Divider />
        <RestoreRow />
      </Card>
      <AppPressable onPress={() => setIsDeleteDialogOpen(true)} style={styles.deleteButton}>
        <AppText variant="name" color="error" isCentered>
          {t('deleteAll.label')}
        </AppText>
      </AppPressable>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  deleteButton: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
  },
});
