import { millisecondsInMinute } from 'date-fns/constants';
import { median } from 'es-toolkit';

/** In beats. One breath at rest lasts up to about six of them. */
const LAGS = [1, 2, 3, 4, 5, 6];
const MAX_EVEN_CHANGE_BPM = 6.5;

const listChanges = (rates: number[], lag: number): number[] =>
  rates.slice(lag).map((rate, index) => Math.abs(rate - (rates[index] ?? 0)));

/**
 * Returns true when the median change of the beat-to-beat rate is large at every lag. Breathing
 * varies the rate periodically, so its change is small at lag 1 (slow breaths) or at the lag of one
 * breath. The median ignores a few missed or early beats. No change is taken between two runs.
 */
export const isUnevenRhythm = (intervalRunsMs: number[][]): boolean => {
  const rateRuns = intervalRunsMs.map(run =>
    run.map(intervalMs => millisecondsInMinute / intervalMs),
  );
  return LAGS.every(
    lag => median(rateRuns.flatMap(rates => listChanges(rates, lag))) > MAX_EVEN_CHANGE_BPM,
  );
};
