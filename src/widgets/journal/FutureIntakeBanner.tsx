import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FutureIntake } from '../../features/journal/journalEntry';
import { formatMedicationLabel } from '../../features/medications/medication';
import { formatFullDateTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/feedback/Banner';

type FutureIntakeBannerProps = {
  dose: FutureIntake;
  onCorrect: () => void;
};

export const FutureIntakeBanner = ({ dose, onCorrect }: FutureIntakeBannerProps) => {
  const { t } = useTranslation('journal');
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        title={t('futureIntake.title')}
        text={t('futureIntake.text', {
          medication: formatMedicationLabel(dose.name, dose.strength),
          dateTime: formatFullDateTime(dose.actedAt, dose.utcOffsetMinutes),
        })}
        action={{ label: t('futureIntake.correct'), onPress: onCorrect }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
