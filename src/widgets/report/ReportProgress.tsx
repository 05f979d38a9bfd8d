import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { radii, spacing } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type ReportProgressProps = {
  /** From 0 to 1. */
  progress: number;
};

export const ReportProgress = ({ progress }: ReportProgressProps) => {
  const { t } = useTranslation('report');
  useAnnouncement(t('creating'));
  return (
    <>
      <AppText color="onSurfaceVariant" isCentered>
        {t('creating')}
      </AppText>
      <View style={styles.frame}>
        <ProgressBar aria-label={t('creating')} progress={progress} style={styles.bar} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  bar: { borderRadius: radii.full },
});
