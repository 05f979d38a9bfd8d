import { meanBy } from 'es-toolkit';

import { computeDifferences, computeMedian } from './statistics';

/** Limits what one missed beat adds to the irregularity. */
const MAX_RELATIVE_CHANGE = 0.3;

/** Returns the mean change between adjacent intervals, as a fraction of the median interval. */
export const computeIrregularity = (intervalRunsMs: number[][]): number => {
  const medianMs = computeMedian(intervalRunsMs.flat());
  return meanBy(intervalRunsMs.flatMap(computeDifferences), changeMs =>
    Math.min(MAX_RELATIVE_CHANGE, Math.abs(changeMs) / medianMs),
  );
};
