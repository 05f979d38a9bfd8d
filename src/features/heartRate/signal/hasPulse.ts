import type { Beat } from './alignBeats';
import { computeIrregularity } from './computeIrregularity';
import { computeIntervals } from './selectIntervals';
import { computeDifferences, computeMedian } from './statistics';

/** The peaks of filtered noise have a median similarity of about 0.65. */
const MIN_MEDIAN_SIMILARITY = 0.9;
/** The peaks of filtered noise have an irregularity of about 0.21. */
const MAX_IRREGULARITY = 0.125;
/** Fewer intervals than this can be regular by chance. */
const MIN_CHANGE_COUNT = 18;

export const computeMedianSimilarity = (segments: Beat[][]): number =>
  computeMedian(segments.flat().map(beat => beat.similarity));

export const hasRepeatedShape = (segments: Beat[][]): boolean =>
  computeMedianSimilarity(segments) >= MIN_MEDIAN_SIMILARITY;

const hasRegularRhythm = (segments: Beat[][]): boolean => {
  const intervalRunsMs = segments.map(computeIntervals);
  const changeCount = intervalRunsMs.flatMap(computeDifferences).length;
  return changeCount >= MIN_CHANGE_COUNT && computeIrregularity(intervalRunsMs) <= MAX_IRREGULARITY;
};

/**
 * Band-passed noise has peaks too. A clean pulse repeats its shape even when its rhythm is uneven,
 * and a weak pulse keeps its rhythm even when its shape is distorted. Noise does neither.
 */
export const hasPulse = (segments: Beat[][]): boolean =>
  hasRepeatedShape(segments) || hasRegularRhythm(segments);
