import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MeasurementStore } from '../../features/heartRate/measurementStore';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { useAnnouncement } from '../../shared/ui/accessibility/useAnnouncement';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Waveform } from './Waveform';

type SignalCardProps = {
  store: MeasurementStore;
};

export const SignalCard = ({ store }: SignalCardProps) => {
  const { t } = useTranslation('measure');
  const { colors } = useAppTheme();
  const qualityLevel = useStore(store, state => state.qualityLevel);
  const qualityText = t(`quality.${qualityLevel}`);
  useAnnouncement(qualityLevel === 'poor' ? qualityText : undefined);

  return (
    <View style={[styles.card, { backgroundColor: colors.gradientOverlay }]}>
      <View accessible role="img" aria-label={t('live.waveform')}>
        <Waveform store={store} />
      </View>
      <AppText variant="name" color="onGradient" isCentered>
        {qualityText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
});
