import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useStore } from 'zustand';

import { MEASUREMENT_DURATION_SECONDS } from '../../features/heartRate/measurementSession';
import type { MeasurementStore } from '../../features/heartRate/measurementStore';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/primitives/AppText';
import { LargeValue } from '../insights/LargeValue';

const RING_SIZE = 176;
const STROKE_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type CountdownRingProps = {
  store: MeasurementStore;
};

export const CountdownRing = ({ store }: CountdownRingProps) => {
  const { t } = useTranslation('measure');
  const { colors } = useAppTheme();
  const remainingSeconds = useStore(store, state => state.remainingSeconds);
  const isPaused = useStore(store, state => state.phase === 'waitingForFinger');
  const elapsedFraction = 1 - remainingSeconds / MEASUREMENT_DURATION_SECONDS;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('live.countdown')}
      aria-valuemin={0}
      aria-valuemax={MEASUREMENT_DURATION_SECONDS}
      aria-valuenow={remainingSeconds}
      aria-valuetext={t('live.remaining', { count: remainingSeconds })}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <G
          fill="none"
          strokeWidth={STROKE_WIDTH}
          transform={`translate(${CENTER} ${CENTER}) rotate(-90)`}
        >
          <Circle r={RADIUS} stroke={colors.gradientOverlay} />
          <Circle
            r={RADIUS}
            stroke={colors.onGradient}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.texts]}>
        <LargeValue value={remainingSeconds} color="onGradient" />
        <AppText variant="label" color="onGradient">
          {isPaused ? t('live.paused') : t('live.seconds', { count: remainingSeconds })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  texts: { alignItems: 'center', justifyContent: 'center' },
});
