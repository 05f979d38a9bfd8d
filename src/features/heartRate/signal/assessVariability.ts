import type { VariabilityIssue } from '../../../shared/database/enums';
import { isUnevenRhythm } from '../../../shared/pulse/unevenRhythm';
import { getStressLevel } from '../stressLevel';
import type { Beat } from './alignBeats';
import { computeIrregularity } from './computeIrregularity';
import { computeVariability, NO_VARIABILITY, type Variability } from './computeVariability';
import { computeMedianSimilarity, hasRepeatedShape } from './hasPulse';
import { computeIntervals, selectIntervals, type IntervalLimits } from './selectIntervals';

export type VariabilityAssessment = Variability & {
  /** Null with a value, and also without one when a clear pulse has too few steady beats. */
  variabilityIssue: VariabilityIssue | null;
};

/** Strict, because one mistimed beat barely moves a median but dominates a sum of squares. */
const VARIABILITY_LIMITS: IntervalLimits = { maxDeviation: 0.25, minSimilarity: 0.85 };
const MIN_MEDIAN_SIMILARITY = 0.92;
/** Sampling and the beats' own variation keep the similarity of a noise-free signal under 1. */
const NOISE_FREE_SIMILARITY = 0.985;
/** Fitted to synthetic pulses of 60 to 90 bpm. */
const TIMING_NOISE_SCALE_MS = 105;
/** Above this, a slow uneven pulse or frequent early beats cannot be told from deep breathing. */
const MAX_IRREGULARITY = 0.11;

/** Timing noise adds to RMSSD in quadrature, so it inflates the low values of high stress most. */
const isHighStressMaskedByNoise = (rmssdMs: number, similarity: number): boolean => {
  const noiseMeanSquare = TIMING_NOISE_SCALE_MS ** 2 * (NOISE_FREE_SIMILARITY - similarity);
  const denoisedRmssdMs = Math.sqrt(Math.max(0, rmssdMs ** 2 - noiseMeanSquare));
  return getStressLevel(denoisedRmssdMs) === 'high' && getStressLevel(rmssdMs) !== 'high';
};

const isWeakSignal = (similarity: number, { rmssdMs }: Variability): boolean =>
  similarity < MIN_MEDIAN_SIMILARITY ||
  (rmssdMs !== null && isHighStressMaskedByNoise(rmssdMs, similarity));

/** Returns RMSSD and SDNN, or withholds them where a stress label would mislead. */
export const assessVariability = (segments: Beat[][]): VariabilityAssessment => {
  const intervalRunsMs = segments.map(computeIntervals);
  // Noise also scatters the intervals, so only beats with a repeated shape count as uneven.
  if (hasRepeatedShape(segments) && isUnevenRhythm(intervalRunsMs)) {
    return { ...NO_VARIABILITY, variabilityIssue: 'unevenPulse' };
  }
  const variability = computeVariability(selectIntervals(segments, VARIABILITY_LIMITS));
  if (isWeakSignal(computeMedianSimilarity(segments), variability)) {
    return { ...NO_VARIABILITY, variabilityIssue: 'weakSignal' };
  }
  const isSteady = computeIrregularity(intervalRunsMs) <= MAX_IRREGULARITY;
  return { ...(isSteady ? variability : NO_VARIABILITY), variabilityIssue: null };
};
