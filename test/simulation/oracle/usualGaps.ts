import { millisecondsInDay } from 'date-fns/constants';
import { memoize, uniq, windowed } from 'es-toolkit';

import type { ScheduleModel, Segment } from './model';
import { listRecurringInstants } from './occurrences';

/** Holds two doses of the least frequent schedule that a scenario can have. */
const SAMPLE_DURATION_MS = 30 * millisecondsInDay;

/** Returns the gaps between the distinct times of `schedules` up to and including `lastAt`. */
export const listGaps = (schedules: ScheduleModel[], { zone }: Segment, lastAt: number) => {
  const period = { start: lastAt - SAMPLE_DURATION_MS, end: lastAt + 1 };
  const instants = uniq(schedules.flatMap(each => listRecurringInstants(each, zone, period)));
  return windowed(
    instants.sort((first, second) => first - second),
    2,
  ).map(([previousAt, at]) => ({ at, gapMs: at - previousAt }));
};

/** In a cycle with several days on, the days off do not count toward a usual gap. */
const removeDaysOff = (schedule: ScheduleModel): ScheduleModel =>
  schedule.type === 'cycle' && schedule.cycleOnDays > 1 ? { ...schedule, type: 'daily' } : schedule;

/** Returns the usual gap of the dose at `at`, or undefined when `segment` has no such time. */
export const findUsualGap = (segment: Segment, at: number) => {
  const lastGap = listGaps(segment.regimen.schedules.map(removeDaysOff), segment, at).at(-1);
  return lastGap?.at === at ? lastGap.gapMs : undefined;
};

/** Returns bounds for the usual gap of any dose near the start of `segment`. */
export const getGapBounds = memoize(
  (segment: Segment) => {
    const schedules = segment.regimen.schedules.map(removeDaysOff);
    const listLengths = (group: ScheduleModel[]) =>
      listGaps(group, segment, segment.start + SAMPLE_DURATION_MS / 2).map(({ gapMs }) => gapMs);
    return {
      shortestMs: Math.min(...listLengths(schedules)),
      longestMs: Math.max(0, ...schedules.flatMap(schedule => listLengths([schedule]))),
    };
  },
  { cache: new WeakMap() as never },
);
