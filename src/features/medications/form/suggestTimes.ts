import { difference, minBy } from 'es-toolkit';

import type { ClockTime } from '../../../shared/time/clockTime';
import { toTimeOfDay } from '../../schedules/dayPattern';

export const DAILY_COUNTS = [1, 2, 3, 4] as const;
export type DailyCount = (typeof DAILY_COUNTS)[number];

const DEFAULT_TIMES_BY_COUNT: Record<DailyCount, ClockTime[]> = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
};

/** Removes from `times` the nearest one to each of `targets`. */
const omitNearestTimes = (times: ClockTime[], targets: ClockTime[]): ClockTime[] =>
  targets.reduce((remainingTimes, target) => {
    const nearestTime = minBy(remainingTimes, time =>
      Math.abs(toTimeOfDay(time) - toTimeOfDay(target)),
    );
    return remainingTimes.filter(time => time !== nearestTime);
  }, times);

/** Returns `count` times in ascending order. They include as many of `chosenTimes` as fit. */
export const suggestTimes = (chosenTimes: ClockTime[], count: DailyCount): ClockTime[] => {
  const defaultTimes = DEFAULT_TIMES_BY_COUNT[count];
  return count > chosenTimes.length
    ? [...chosenTimes, ...omitNearestTimes(defaultTimes, chosenTimes)].sort()
    : difference(chosenTimes, omitNearestTimes(chosenTimes, defaultTimes));
};
