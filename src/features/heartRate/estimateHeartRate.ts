import { sumBy } from 'es-toolkit';

import type { FrameSample } from '../../shared/services/nativeComponents';
import { analyzeRecording, type HeartRateEstimate } from './signal/analyzeRecording';
import { getDurationMs, splitAtPauses } from './signal/splitAtPauses';
import { validateSamples } from './signal/validateSamples';

export type { HeartRateEstimate };

export const MIN_QUALITY = 0.5;
/** The fewer the peaks, the more easily noise resembles a pulse by chance. */
const MIN_RECORDING_DURATION_MS = 12_000;

/**
 * Returns null for invalid or too few samples, and when quality is under `MIN_QUALITY`. A gap in
 * the timestamps is a pause: no interval spans it, and it does not count against quality.
 */
export const estimateHeartRate = (samples: FrameSample[]): HeartRateEstimate | null => {
  const validSamples = validateSamples(samples);
  if (!validSamples) {
    return null;
  }
  const segments = splitAtPauses(validSamples);
  if (sumBy(segments, getDurationMs) < MIN_RECORDING_DURATION_MS) {
    return null;
  }
  const estimate = analyzeRecording(segments);
  return estimate && estimate.quality >= MIN_QUALITY ? estimate : null;
};
