import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { HeartRateEstimate } from '../../features/heartRate/estimateHeartRate';
import { createMeasurementStore } from '../../features/heartRate/measurementStore';
import { useServices } from '../../shared/services/ServicesContext';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { useAnnouncement } from '../../shared/ui/accessibility/useAnnouncement';
import { Banner } from '../../shared/ui/feedback/Banner';
import { AppText } from '../../shared/ui/primitives/AppText';
import { CountdownRing } from './CountdownRing';
import { SignalCard } from './SignalCard';

const PREVIEW_SIZE = 56;

type LiveMeasurementProps = {
  /** `estimate` is null when the quality was too poor for a result. */
  onComplete: (estimate: HeartRateEstimate | null) => void;
  onCameraError: (cause: unknown) => void;
};

/** Runs the camera for one measurement. Each mount starts a new countdown. */
export const LiveMeasurement = ({ onComplete, onCameraError }: LiveMeasurementProps) => {
  const { t } = useTranslation('measure');
  const { colors } = useAppTheme();
  const { PulseCamera } = useServices().components;
  const [store] = useState(createMeasurementStore);
  const [hasTorch, setHasTorch] = useState(true);
  const phase = useStore(store, state => state.phase);
  const addSample = useStore(store, state => state.addSample);

  const guidance =
    phase === 'waitingForFinger' && !hasTorch ? t('live.waitingWithoutTorch') : t(`live.${phase}`);
  useAnnouncement(guidance);

  const handleComplete = useEffectEvent(() => onComplete(store.getState().estimate));
  useEffect(() => {
    if (phase === 'complete') {
      handleComplete();
    }
  }, [phase]);

  return (
    <View style={styles.container}>
      {!hasTorch && (
        <Banner tone="warning" icon={ZapOff} title={t('noTorch.title')} text={t('noTorch.text')} />
      )}
      <AppText role="heading" variant="headline" color="onGradient" isCentered>
        {guidance}
      </AppText>
      <CountdownRing store={store} />
      <View style={styles.previewRow}>
        <PulseCamera
          // Locking before the finger has settled would keep the exposure of the uncovered lens.
          isExposureLocked={phase === 'measuring'}
          onStart={capabilities => setHasTorch(capabilities.hasTorch)}
          onSample={addSample}
          onError={onCameraError}
          style={[styles.preview, { borderColor: colors.onGradient }]}
        />
        <AppText color="onGradient" style={styles.previewHint}>
          {t('live.lensHint')}
        </AppText>
      </View>
      <SignalCard store={store} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  previewRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderWidth: 2, borderRadius: radii.full },
  previewHint: { flex: 1 },
});
