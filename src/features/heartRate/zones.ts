export const HEART_RATE_ZONES = [1, 2, 3, 4, 5] as const;

export type HeartRateZone = (typeof HEART_RATE_ZONES)[number];

const LOWER_BOUND_PERCENT: Record<HeartRateZone, number> = { 1: 50, 2: 60, 3: 70, 4: 80, 5: 90 };

export const getMaxHeartRate = (age: number): number => 220 - age;

/**
 * Returns null below Zone 1. A zone includes its lower bound, and Zone 5 has no upper bound.
 * `bpm` is rounded first, so that the zone agrees with the number that is shown and stored.
 */
export const getZone = (bpm: number, age: number): HeartRateZone | null => {
  const percent = (100 * Math.round(bpm)) / getMaxHeartRate(age);
  return HEART_RATE_ZONES.filter(zone => percent >= LOWER_BOUND_PERCENT[zone]).at(-1) ?? null;
};
