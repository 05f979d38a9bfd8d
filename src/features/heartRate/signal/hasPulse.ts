import { meanBy } from 'es-toolkit';

import type { Beat } from './alignBeats';
import { computeIntervals } from './selectIntervals';
import { computeDifferences, computeMedian } from './statistics';

/** The peaks of filtered noise have a median similarity of about 0.65. */
const MIN_MEDIAN_SIMILARITY = 0.9;
/** The peaks of filtered noise have an irregularity of about 0.21. */
const MAX_IRREGULARITY = 0.125;
/** Limits what one missed beat adds to the irregularity. */
const MAX_RELATIVE_CHANGE = 0.3;
/** Fewer intervals than this can be regular by chance. */
const MIN_CHANGE_COUNT = 18;

export const computeMedianSimilarity = (segments: Beat[][]): number =>
  computeMedian(segments.flat().map(beat => beat.similarity));

const hasRegularRhythm = (segments: Beat[][]): boolean => {
  const intervalRuns = segments.map(computeIntervals);
  const medianMs = computeMedian(intervalRuns.flat());
  const changesMs = intervalRuns.flatMap(computeDifferences);
  const irregularity = meanBy(changesMs, changeMs =>
    Math.min(MAX_RELATIVE_CHANGE, Math.abs(changeMs) / medianMs),
  );
  return changesMs.length >= MIN_CHANGE_COUNT && irregularity <= MAX_IRREGULARITY;
};

/**
 * Band-passed noise has peaks too. A clean pulse repeats its shape even when its rhythm is uneven,
 * and a weak pulse keeps its rhythm even when its shape is distorted. Noise does neither.
 */
export const hasPulse = (segments: Beat[][]): boolean =>
  computeMedianSimilarity(segments) >= MIN_MEDIAN_SIMILARITY || hasRegularRhythm(segments);
