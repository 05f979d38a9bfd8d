import { mean, sumBy } from 'es-toolkit';

import { computeDifferences, computeRootMeanSquare } from './statistics';

export type Variability = {
  rmssdMs: number | null;
  /** Null whenever `rmssdMs` is. */
  sdnnMs: number | null;
};

export const NO_VARIABILITY: Variability = { rmssdMs: null, sdnnMs: null };

const MIN_INTERVAL_COUNT = 20;
const MIN_DIFFERENCE_COUNT = 10;

/**
 * Returns `NO_VARIABILITY` for too few intervals. Each run holds adjacent intervals; no successive
 * difference is taken between two runs.
 */
export const computeVariability = (intervalRunsMs: number[][]): Variability => {
  const intervalsMs = intervalRunsMs.flat();
  const differencesMs = intervalRunsMs.flatMap(computeDifferences);
  if (intervalsMs.length < MIN_INTERVAL_COUNT || differencesMs.length < MIN_DIFFERENCE_COUNT) {
    return NO_VARIABILITY;
  }
  const meanMs = mean(intervalsMs);
  const sumOfSquares = sumBy(intervalsMs, intervalMs => (intervalMs - meanMs) ** 2);
  return {
    rmssdMs: computeRootMeanSquare(differencesMs),
    sdnnMs: Math.sqrt(sumOfSquares / (intervalsMs.length - 1)),
  };
};
