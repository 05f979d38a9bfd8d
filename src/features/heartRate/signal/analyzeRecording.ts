import { millisecondsInMinute } from 'date-fns/constants';
import { compact, maxBy, sum, sumBy } from 'es-toolkit';

import type { FrameSample } from '../../../shared/services/nativeComponents';
import type { Beat } from './alignBeats';
import { assessVariability, type VariabilityAssessment } from './assessVariability';
import { findBeats } from './findBeats';
import { computeMedianSimilarity, hasPulse } from './hasPulse';
import { resampleEvenly } from './resampleEvenly';
import { selectIntervals, type IntervalLimits } from './selectIntervals';
import { smoothTimestamps } from './smoothTimestamps';
import { getDurationMs } from './splitAtPauses';
import { computeMedian } from './statistics';

export type HeartRateEstimate = VariabilityAssessment & {
  /** Not rounded. */
  bpm: number;
  /** The valid intervals, in order. Neighbours in this list are not always adjacent in time. */
  beatIntervalsMs: number[];
  /** The share of the recorded time that valid intervals cover, from 0 to 1. */
  quality: number;
};

/** The torch saturates red on some phones, and green is zero on others. */
const CHANNELS = ['red', 'green'] as const;
const MIN_SEGMENT_DURATION_MS = 2000;
const RATE_LIMITS: IntervalLimits = { maxDeviation: 0.35, minSimilarity: 0.6 };

const summarizeBeats = (beats: Beat[][], durationMs: number): HeartRateEstimate | null => {
  const beatIntervalsMs = selectIntervals(beats, RATE_LIMITS).flat();
  if (beatIntervalsMs.length === 0 || !hasPulse(beats)) {
    return null;
  }
  return {
    bpm: millisecondsInMinute / computeMedian(beatIntervalsMs),
    ...assessVariability(beats),
    beatIntervalsMs,
    quality: sum(beatIntervalsMs) / durationMs,
  };
};

/** Returns the estimate of the better colour channel at any quality, or null without a pulse. */
export const analyzeRecording = (segments: FrameSample[][]): HeartRateEstimate | null => {
  const durationMs = sumBy(segments, getDurationMs);
  const timedSegments = segments
    .filter(samples => getDurationMs(samples) >= MIN_SEGMENT_DURATION_MS)
    .map(samples => ({
      samples,
      timestampsMs: smoothTimestamps(samples.map(sample => sample.timestampMs)),
    }));

  const results = CHANNELS.map(channel => {
    const beats = findBeats(
      timedSegments.map(({ samples, timestampsMs }) => {
        const brightness = samples.map(sample => sample[channel]);
        return resampleEvenly(timestampsMs, brightness);
      }),
    );
    const estimate = summarizeBeats(beats, durationMs);
    return estimate && { estimate, score: estimate.quality * computeMedianSimilarity(beats) };
  });
  return maxBy(compact(results), result => result.score)?.estimate ?? null;
};
