import { findPeaks, type Peak } from './findPeaks';
import { SAMPLE_RATE_HZ } from './resampleEvenly';
import { computeDifferences, computeMedian } from './statistics';

type Candidate = Peak & {
  /** As a fraction of the steepest slope nearby. */
  relativeHeight: number;
};

/** In brightness levels per sample. Anything lower is rounding error or the filter's ringing. */
const MIN_SLOPE = 0.002;
/** Over half of the longest valid interval, so that a true upstroke is always within range. */
const NEIGHBORHOOD_RADIUS = 0.8 * SAMPLE_RATE_HZ;
/** A lower value counts dicrotic waves as beats; a higher one skips beats of a fast, noisy pulse. */
const MIN_DOMINANT_HEIGHT = 0.62;
const MIN_CANDIDATE_HEIGHT = 0.3;
const MIN_DISTANCE_IN_PERIODS = 0.6;

const createCandidate = ({ position, height }: Peak, slope: number[]): Candidate => {
  const startIndex = Math.max(0, Math.round(position - NEIGHBORHOOD_RADIUS));
  const neighborhood = slope.slice(startIndex, Math.round(position + NEIGHBORHOOD_RADIUS));
  return { position, height, relativeHeight: height / Math.max(...neighborhood) };
};

const estimatePeriod = (candidates: Candidate[]): number => {
  const dominantPeaks = candidates.filter(peak => peak.relativeHeight >= MIN_DOMINANT_HEIGHT);
  return computeMedian(computeDifferences(dominantPeaks.map(peak => peak.position)));
};

const suppressNonMaxima = (candidates: Candidate[], minDistance: number): number[] => {
  const positions: number[] = [];
  for (const { position } of [...candidates].sort(
    (first, second) => second.height - first.height,
  )) {
    if (positions.every(other => Math.abs(other - position) >= minDistance)) {
      positions.push(position);
    }
  }
  return positions.sort((first, second) => first - second);
};

/** Returns the index of the steepest point of each beat, ascending. */
export const detectUpstrokes = (slope: number[]): number[] => {
  const candidates = findPeaks(slope)
    .filter(peak => peak.height >= MIN_SLOPE)
    .map(peak => createCandidate(peak, slope))
    .filter(peak => peak.relativeHeight >= MIN_CANDIDATE_HEIGHT);
  const minDistance = MIN_DISTANCE_IN_PERIODS * estimatePeriod(candidates);
  return suppressNonMaxima(candidates, minDistance).map(Math.round);
};
