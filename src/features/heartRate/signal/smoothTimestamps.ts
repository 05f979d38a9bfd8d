import { computeDifferences, computeMedian } from './statistics';

const MIN_SHORT_INTERVAL_SHARE = 0.05;
const SHORT_INTERVAL_RATIO = 0.75;
const FIT_RADIUS_FRAMES = 15;

// Jitter also shortens intervals. Dropped frames only lengthen them, and must not be smoothed over.
const hasJitter = (timestampsMs: number[]): boolean => {
  const intervalsMs = computeDifferences(timestampsMs);
  const shortIntervalMs = SHORT_INTERVAL_RATIO * computeMedian(intervalsMs);
  const shortCount = intervalsMs.filter(intervalMs => intervalMs < shortIntervalMs).length;
  return shortCount > MIN_SHORT_INTERVAL_SHARE * intervalsMs.length;
};

/**
 * Some phones capture frames evenly and stamp them on delivery. A centred moving average, equal to
 * a local linear fit, recovers the capture times. Timestamps without jitter are returned as given.
 */
export const smoothTimestamps = (timestampsMs: number[]): number[] => {
  if (!hasJitter(timestampsMs)) {
    return timestampsMs;
  }
  return timestampsMs.map((_, centerIndex) => {
    const radius = Math.min(FIT_RADIUS_FRAMES, centerIndex, timestampsMs.length - 1 - centerIndex);
    let totalMs = 0;
    for (let index = centerIndex - radius; index <= centerIndex + radius; index++) {
      totalMs += timestampsMs[index] ?? 0;
    }
    return totalMs / (2 * radius + 1);
  });
};
