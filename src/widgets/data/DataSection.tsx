import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/controls/Button';
import { Card } from '../../shared/ui/layout/Card';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { Divider } from '../../shared/ui/lists/Divider';
import { AppText } from '../../shared/ui/primitives/AppText';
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
      <Gutter>
        <Button
          variant="destructive"
          icon={Trash}
          label={t('deleteAll.label')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Gutter>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
