import { mean, sumBy } from 'es-toolkit';

import { computeDifferences, computeRootMeanSquare } from './statistics';

export type Variability = {
  /** Null when too few intervals are clean. */
  rmssdMs: number | null;
  /** Null whenever `rmssdMs` is. */
  sdnnMs: number | null;
};

const MIN_INTERVAL_COUNT = 20;
const MIN_DIFFERENCE_COUNT = 10;

/** Each run holds adjacent intervals; no successive difference is taken between two runs. */
export const computeVariability = (intervalRunsMs: number[][]): Variability => {
  const intervalsMs = intervalRunsMs.flat();
  const differencesMs = intervalRunsMs.flatMap(computeDifferences);
  if (intervalsMs.length < MIN_INTERVAL_COUNT || differencesMs.length < MIN_DIFFERENCE_COUNT) {
    return { rmssdMs: null, sdnnMs: null };
  }
  const meanMs = mean(intervalsMs);
  const sumOfSquares = sumBy(intervalsMs, intervalMs => (intervalMs - meanMs) ** 2);
  return {
    rmssdMs: computeRootMeanSquare(differencesMs),
    sdnnMs: Math.sqrt(sumOfSquares / (intervalsMs.length - 1)),
  };
};
