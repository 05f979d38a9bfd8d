import type { FrameSample } from '../../../shared/services/nativeComponents';

/** A phone that stamps frames on delivery can give two of them the same millisecond. */
const MAX_DUPLICATE_SHARE = 0.02;

export const isFiniteSample = ({ timestampMs, red, green, blue }: FrameSample): boolean =>
  Number.isFinite(timestampMs + red + green + blue);

/**
 * Returns samples with strictly increasing timestamps, or null when a value is not finite, a
 * timestamp decreases, or more than an occasional timestamp is a duplicate.
 */
export const validateSamples = (samples: FrameSample[]): FrameSample[] | null => {
  const uniqueSamples: FrameSample[] = [];
  let previousTimestampMs = -Infinity;
  for (const sample of samples) {
    if (!isFiniteSample(sample) || sample.timestampMs < previousTimestampMs) {
      return null;
    }
    if (sample.timestampMs > previousTimestampMs) {
      uniqueSamples.push(sample);
    }
    previousTimestampMs = sample.timestampMs;
  }
  const duplicateCount = samples.length - uniqueSamples.length;
  return duplicateCount <= MAX_DUPLICATE_SHARE * samples.length ? uniqueSamples : null;
};
