import { clamp } from 'es-toolkit';

export const ADHERENCE_DAY_COUNT = 30;

const REFERENCE_BPM = 70;
const YEARS_PER_BPM = 0.2;
const REFERENCE_ADHERENCE_PERCENT = 80;
const YEARS_PER_ADHERENCE_PERCENT = 0.1;
const MAX_OFFSET_YEARS = 10;

export type BiologicalAgeInputs = {
  age: number | null;
  restingBpm: number | null;
  /** The adherence of the last `ADHERENCE_DAY_COUNT` days. */
  adherencePercent: number | null;
};

/** Returns the estimate in whole years, or null when any input is null. */
export const estimateBiologicalAge = ({
  age,
  restingBpm,
  adherencePercent,
}: BiologicalAgeInputs): number | null => {
  if (age === null || restingBpm === null || adherencePercent === null) {
    return null;
  }
  const offsetYears =
    (restingBpm - REFERENCE_BPM) * YEARS_PER_BPM -
    (adherencePercent - REFERENCE_ADHERENCE_PERCENT) * YEARS_PER_ADHERENCE_PERCENT;
  return Math.max(0, Math.round(age + clamp(offsetYears, -MAX_OFFSET_YEARS, MAX_OFFSET_YEARS)));
};
