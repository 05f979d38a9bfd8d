import type { FrameSample } from '../../shared/services/nativeComponents';
import { applyBandPass, PULSE_BAND } from './signal/bandPassFilter';
import { resampleEvenly, SAMPLE_RATE_HZ } from './signal/resampleEvenly';

export const WAVEFORM_POINT_COUNT = 5 * SAMPLE_RATE_HZ;
/** In brightness levels. Keeps a flat signal from being magnified to full height. */
const MIN_AMPLITUDE = 0.05;

/**
 * Returns `WAVEFORM_POINT_COUNT` evenly spaced values from -1 to 1, oldest first, with beats
 * pointing up. Zeros fill the start until enough samples exist. `samples` must hold no pause.
 */
export const computeWaveform = (samples: FrameSample[]): number[] => {
  // The sum carries the pulse whichever of the two channels is saturated or dark.
  const brightness = resampleEvenly(
    samples.map(sample => sample.timestampMs),
    samples.map(sample => sample.red + sample.green),
  );
  const bloodVolume = brightness.map(value => (brightness[0] ?? 0) - value);
  const points = applyBandPass(bloodVolume, PULSE_BAND).slice(-WAVEFORM_POINT_COUNT);
  const amplitude = Math.max(MIN_AMPLITUDE, ...points.map(Math.abs));
  const padding = new Array<number>(WAVEFORM_POINT_COUNT - points.length).fill(0);
  return padding.concat(points.map(point => point / amplitude));
};
