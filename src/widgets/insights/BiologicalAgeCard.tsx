import { compact } from 'es-toolkit';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ADHERENCE_DAY_COUNT,
  estimateBiologicalAge,
  type BiologicalAgeInputs,
} from '../../features/insights/biologicalAge';
import { sizes, spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/controls/Button';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { InsightCard } from './InsightCard';

type BiologicalAgeCardProps = {
  inputs: BiologicalAgeInputs;
  missingReadingCount: number;
  onAddBirthYear: () => void;
};

export const BiologicalAgeCard = ({
  inputs,
  missingReadingCount,
  onAddBirthYear,
}: BiologicalAgeCardProps) => {
  const { t } = useTranslation('insights');
  const { age, restingBpm, adherencePercent } = inputs;
  const estimate = estimateBiologicalAge(inputs);
  const requirements = compact([
    age === null && t('biologicalAge.missingBirthYear'),
    restingBpm === null && t('resting.missing', { count: missingReadingCount }),
    adherencePercent === null && t('biologicalAge.missingDoses', { dayCount: ADHERENCE_DAY_COUNT }),
  ]);

  return (
    <InsightCard
      title={t('biologicalAge.title')}
      value={estimate}
      unit={t('biologicalAge.unit', { count: estimate ?? 0 })}
      summary={
        age === null || estimate === null
          ? t('biologicalAge.missing')
          : t('biologicalAge.summary', { age, dayCount: ADHERENCE_DAY_COUNT })
      }
    >
      {requirements.map(requirement => (
        <View key={requirement} style={styles.requirement}>
          <Icon icon={CircleDashed} size={sizes.smallIcon} />
          <AppText style={styles.requirementText}>{requirement}</AppText>
        </View>
      ))}
      {age === null && (
        <Button variant="tonal" label={t('biologicalAge.openSettings')} onPress={onAddBirthYear} />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('biologicalAge.disclaimer')}
      </AppText>
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  requirement: { flexDirection: 'row', gap: spacing.sm },
  requirementText: { flex: 1 },
});
