import { millisecondsInDay } from 'date-fns/constants';
import { memoize, partition, sumBy, uniq, windowed } from 'es-toolkit';

import { getDayNumber, getDayPeriod, getUtcOffsetMs, type Zone } from './localTime';
import { countsFromLastDose, type ScheduleModel, type Segment } from './model';
import { isHourInterval, isRunningOn, listRecurringInstants } from './recurrence';

/** Returns a number of days that holds at least one dose of `schedule`. */
const getRecurrenceDays = (schedule: ScheduleModel) => {
  switch (schedule.type) {
    case 'cycle':
      return schedule.cycleOffDays + 1;
    case 'interval':
      return schedule.intervalHours / 24;
    case 'monthly':
      return schedule.intervalMonths * 31;
    case 'weekdays':
      return 7;
    default:
      return 1;
  }
};

/** Returns the gaps between the distinct times of `schedules` around `instant`. */
export const listGaps = (schedules: ScheduleModel[], zone: Zone, instant: number) => {
  const radiusMs = (Math.max(0, ...schedules.map(getRecurrenceDays)) + 2) * millisecondsInDay;
  const period = { start: instant - radiusMs, end: instant + radiusMs };
  const instants = uniq(schedules.flatMap(each => listRecurringInstants(each, zone, period)));
  instants.sort((first, second) => first - second);
  return windowed(instants, 2).map(([previousAt, at]) => ({ at, gapMs: at - previousAt }));
};

/** In a cycle with several days on, the days off do not count toward a usual gap. */
const removeDaysOff = (schedule: ScheduleModel): ScheduleModel =>
  schedule.type === 'cycle' && schedule.cycleOnDays > 1 ? { ...schedule, type: 'daily' } : schedule;

/** The doses of an interval from the last dose can come arbitrarily close to another schedule's. */
const hasDriftingTimes = (schedules: ScheduleModel[]) =>
  schedules.length > 1 && schedules.some(countsFromLastDose);

/** Returns bounds for the usual gap of any dose near the start of `segment`. */
export const getGapBounds = memoize(
  ({ regimen, zone, start }: Segment) => {
    const schedules = regimen.schedules.map(removeDaysOff);
    const listLengths = (group: ScheduleModel[]) =>
      listGaps(group, zone, start).map(({ gapMs }) => gapMs);
    return {
      shortestMs: hasDriftingTimes(schedules) ? 0 : Math.min(...listLengths(schedules)),
      longestMs: Math.max(0, ...schedules.flatMap(schedule => listLengths([schedule]))),
    };
  },
  { cache: new WeakMap() as never },
);

/** Returns the usual gap of the dose at `at` by the clock, or undefined when `segment` has no such time. */
export const findUsualGap = ({ regimen: { schedules }, zone }: Segment, at: number) => {
  // A step of a taper that starts later in the day than the one before is still daily.
  const maxGapMs = schedules.some(({ type }) => type === 'taper') ? millisecondsInDay : Infinity;
  const gap = listGaps(schedules.map(removeDaysOff), getUtcOffsetMs(at, zone), at).find(
    each => each.at === at,
  );
  return gap && !hasDriftingTimes(schedules) ? Math.min(gap.gapMs, maxGapMs) : undefined;
};

/** Returns the number of dose times on the day of `instant`. It is 4.8 for every 5 hours. */
export const getDailyCount = ({ regimen, zone }: Segment, instant: number) => {
  const [intervals, otherSchedules] = partition(
    regimen.schedules
      .map(removeDaysOff)
      .filter(schedule => isRunningOn(schedule, getDayNumber(instant, zone))),
    isHourInterval,
  );
  const day = getDayPeriod(instant, zone);
  return (
    uniq(otherSchedules.flatMap(schedule => listRecurringInstants(schedule, zone, day))).length +
    sumBy(intervals, ({ intervalHours }) => 24 / intervalHours)
  );
};
