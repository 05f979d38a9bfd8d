import { screen } from '@testing-library/react-native';

import { createPulseGenerator, type PulseConditions } from '../fakes/syntheticPulse';
import { pressControl, runAndRender } from './renderApp';

const FRAME_INTERVAL_MS = 1000 / 30;
const DEFAULT_CONDITIONS: PulseConditions = {
  bpm: 72,
  noiseLevel: 0.1,
  isFingerPresent: true,
  isPulseUneven: false,
};

/** The settling time and the countdown, with a margin. */
export const FULL_MEASUREMENT_SECONDS = 32;

export const queryCamera = () =>
  screen.queryByTestId('pulse-camera', { includeHiddenElements: true });

export const getCameraProps = () => screen.getByTestId('pulse-camera').props;

export const getRemainingSeconds = (): number =>
  screen.getByRole('progressbar', { name: 'Time left' }).props['aria-valuenow'];

/** Returns a function that sends the next `seconds` of synthetic frames to the mounted camera. */
export const createFrameEmitter = () => {
  const generator = createPulseGenerator({ seed: 1 });
  let timestampMs = 0;
  return (seconds: number, conditions: Partial<PulseConditions> = {}) =>
    runAndRender(() => {
      const { onSample } = getCameraProps();
      const endMs = timestampMs + seconds * 1000;
      for (; timestampMs < endMs; timestampMs += FRAME_INTERVAL_MS) {
        onSample(generator.generateSample(timestampMs, { ...DEFAULT_CONDITIONS, ...conditions }));
      }
    });
};

/** Opens Measure from Today, presses Start and returns a frame emitter. */
export const startMeasurement = async () => {
  await pressControl('Measure your pulse');
  await pressControl('Start');
  return createFrameEmitter();
};
