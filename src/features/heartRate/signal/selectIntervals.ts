import { millisecondsInMinute } from 'date-fns/constants';

import type { Beat } from './alignBeats';
import { computeDifferences, computeMedian } from './statistics';

export type IntervalLimits = {
  /** From the median interval, as a fraction of it. */
  maxDeviation: number;
  /** Applies to the beats at both ends. */
  minSimilarity: number;
};

export const MIN_MEASURABLE_BPM = 40;
export const MAX_MEASURABLE_BPM = 200;
const MIN_INTERVAL_MS = millisecondsInMinute / MAX_MEASURABLE_BPM;
const MAX_INTERVAL_MS = millisecondsInMinute / MIN_MEASURABLE_BPM;

export const computeIntervals = (beats: Beat[]): number[] =>
  computeDifferences(beats.map(beat => beat.timeMs));

/** Returns the valid intervals in milliseconds, as runs that end at a pause or an invalid interval. */
export const selectIntervals = (segments: Beat[][], limits: IntervalLimits): number[][] => {
  const medianMs = computeMedian(segments.flatMap(computeIntervals));
  const minMs = Math.max(MIN_INTERVAL_MS, medianMs * (1 - limits.maxDeviation));
  const maxMs = Math.min(MAX_INTERVAL_MS, medianMs * (1 + limits.maxDeviation));
  const isValid = (start: Beat, end: Beat) =>
    end.timeMs - start.timeMs >= minMs &&
    end.timeMs - start.timeMs <= maxMs &&
    Math.min(start.similarity, end.similarity) >= limits.minSimilarity;

  const runs: number[][] = [];
  for (const beats of segments) {
    let previous: Beat | undefined;
    for (const beat of beats) {
      if (previous && isValid(previous, beat)) {
        runs.at(-1)?.push(beat.timeMs - previous.timeMs);
      } else {
        runs.push([]);
      }
      previous = beat;
    }
  }
  return runs.filter(run => run.length > 0);
};
