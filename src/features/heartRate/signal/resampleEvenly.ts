export const SAMPLE_RATE_HZ = 30;
export const SAMPLE_INTERVAL_MS = 1000 / SAMPLE_RATE_HZ;

/**
 * Resamples to `SAMPLE_RATE_HZ` from the first timestamp. Cubic Hermite interpolation keeps the
 * shape of an upstroke across a dropped frame. `timestampsMs` must increase.
 */
export const resampleEvenly = (timestampsMs: number[], values: number[]): number[] => {
  const lastIndex = values.length - 1;
  const tangents = values.map((_, index) => {
    const before = Math.max(0, index - 1);
    const after = Math.min(lastIndex, index + 1);
    const spanMs = (timestampsMs[after] ?? 0) - (timestampsMs[before] ?? 0);
    return ((values[after] ?? 0) - (values[before] ?? 0)) / spanMs;
  });

  const resampled: number[] = [];
  const originMs = timestampsMs[0] ?? 0;
  for (let index = 0; index < lastIndex; index++) {
    const startMs = (timestampsMs[index] ?? 0) - originMs;
    const spanMs = (timestampsMs[index + 1] ?? 0) - originMs - startMs;
    const startValue = values[index] ?? 0;
    const change = (values[index + 1] ?? 0) - startValue;
    const startExcess = (tangents[index] ?? 0) * spanMs - change;
    const endExcess = (tangents[index + 1] ?? 0) * spanMs - change;
    while (resampled.length * SAMPLE_INTERVAL_MS < startMs + spanMs) {
      const progress = (resampled.length * SAMPLE_INTERVAL_MS - startMs) / spanMs;
      const curvature = (1 - progress) * startExcess - progress * endExcess;
      resampled.push(startValue + progress * (change + (1 - progress) * curvature));
    }
  }
  return resampled;
};
