import Armchair from 'lucide-react-native/icons/armchair';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEASUREMENT_DURATION_SECONDS } from '../../features/heartRate/measurementSession';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { PlacementIllustration } from './PlacementIllustration';

const STEPS = [
  { key: 'position', icon: Armchair },
  { key: 'cover', icon: Pointer },
  { key: 'hold', icon: Timer },
] as const;

export const PlacementCard = () => {
  const { t } = useTranslation('measure');
  return (
    <Card title={t('setup.title')}>
      <PlacementIllustration />
      {STEPS.map(({ key, icon }) => (
        <View key={key} style={styles.step}>
          <Icon icon={icon} color="primary" />
          <AppText style={styles.stepText}>
            {t(`setup.steps.${key}`, { seconds: MEASUREMENT_DURATION_SECONDS })}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('setup.privacy')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
});
