import type { FrameSample } from '../../../shared/services/nativeComponents';

/** A longer gap can hide a whole beat, so it is a pause and not a run of dropped frames. */
export const MAX_FRAME_GAP_MS = 300;

export const splitAtPauses = (samples: FrameSample[]): FrameSample[][] => {
  const segments: FrameSample[][] = [];
  let segment: FrameSample[] = [];
  let previousTimestampMs = -Infinity;
  for (const sample of samples) {
    if (sample.timestampMs - previousTimestampMs > MAX_FRAME_GAP_MS) {
      segment = [];
      segments.push(segment);
    }
    segment.push(sample);
    previousTimestampMs = sample.timestampMs;
  }
  return segments;
};

export const getDurationMs = (segment: FrameSample[]): number =>
  (segment.at(-1)?.timestampMs ?? 0) - (segment[0]?.timestampMs ?? 0);
