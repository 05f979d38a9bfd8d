export type StressLevel = 'low' | 'moderate' | 'high';

const MIN_MODERATE_RMSSD_MS = 20;
const MAX_MODERATE_RMSSD_MS = 50;

/** `rmssdMs` is rounded first, so that the label agrees with the whole number that is shown. */
export const getStressLevel = (rmssdMs: number): StressLevel => {
  const roundedMs = Math.round(rmssdMs);
  if (roundedMs < MIN_MODERATE_RMSSD_MS) {
    return 'high';
  }
  return roundedMs <= MAX_MODERATE_RMSSD_MS ? 'moderate' : 'low';
};
