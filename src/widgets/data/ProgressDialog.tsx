import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatPercent } from '../../shared/locale/formatPercent';
import { radii, spacing } from '../../shared/theme/tokens';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { AppText } from '../../shared/ui/primitives/AppText';

type ProgressDialogProps = {
  title: string;
  percent: number;
};

/** Blocks the screen while it is mounted. The user cannot dismiss it. */
export const ProgressDialog = ({ title, percent }: ProgressDialogProps) => {
  const { t } = useTranslation('backup');
  return (
    <Dialog isOpen title={title} text={t('keepOpen')} onClose={noop}>
      <View>
        <ProgressBar aria-label={title} progress={percent / 100} style={styles.bar} />
      </View>
      <AppText variant="name" isCentered>
        {formatPercent(percent)}
      </AppText>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.full },
});
