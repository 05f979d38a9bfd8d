import type { FrameSample } from '../../shared/services/nativeComponents';
import { MIN_QUALITY } from './estimateHeartRate';
import { analyzeRecording } from './signal/analyzeRecording';
import { getDurationMs } from './signal/splitAtPauses';

export type QualityLevel = 'unknown' | 'poor' | 'fair' | 'good';

const MIN_DURATION_MS = 5000;
const MIN_GOOD_QUALITY = 0.7;

/** Rates the last few seconds of a measurement. `samples` must hold no pause. */
export const assessLiveQuality = (samples: FrameSample[]): QualityLevel => {
  if (getDurationMs(samples) < MIN_DURATION_MS) {
    return 'unknown';
  }
  const quality = analyzeRecording([samples])?.quality ?? 0;
  if (quality < MIN_QUALITY) {
    return 'poor';
  }
  return quality < MIN_GOOD_QUALITY ? 'fair' : 'good';
};
