import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { fromWallTime, toWallTime, type WallTime } from '../../shared/time/wallTime';
import { createDayPattern, getModulus, toTimeOfDay } from './dayPattern';
import { getPeriodMs, type IntervalSchedule, type Schedule, type ScheduleOf } from './schedule';

export type Occurrence = {
  scheduledAt: number;
  wallTime: WallTime;
  /** Null for the regimen's `doseAmount`. */
  amount: number | null;
};

export const compareByScheduledAt = (
  first: { scheduledAt: number },
  second: { scheduledAt: number },
): number => first.scheduledAt - second.scheduledAt;

/** Memoized, because every projection formats the same few times again. */
const formatWallTime = memoize((wallTime: WallTime) =>
  new Date(wallTime).toISOString().slice(0, 16),
);

/** Returns the text that tells `occurrence` from the others of `schedule`. */
export const getOccurrenceKey = (schedule: Schedule, occurrence: Occurrence): string =>
  schedule.type === 'hourInterval'
    ? String(occurrence.scheduledAt)
    : formatWallTime(occurrence.wallTime);

/**
 * Returns the occurrence `intervalCount` intervals after the instant `doseAt`. An interval in days
 * counts from the occurrence of its time of day that is nearest to `doseAt`.
 */
export const addIntervals = (
  schedule: IntervalSchedule,
  doseAt: number,
  intervalCount: number,
  utcOffsetMinutes: number | null,
): Occurrence => {
  const { amount } = schedule;
  const durationMs = intervalCount * getPeriodMs(schedule);
  if (schedule.type === 'hourInterval') {
    const scheduledAt = doseAt + durationMs;
    return { scheduledAt, wallTime: toWallTime(scheduledAt, utcOffsetMinutes), amount };
  }
  const timeOfDay = toTimeOfDay(schedule.time);
  const epochDay = Math.round(
    (toWallTime(doseAt, utcOffsetMinutes) - timeOfDay) / millisecondsInDay,
  );
  const wallTime = epochDay * millisecondsInDay + timeOfDay + durationMs;
  return { scheduledAt: fromWallTime(wallTime, utcOffsetMinutes), wallTime, amount };
};

function* generateElapsedTimes(
  schedule: ScheduleOf<'hourInterval'>,
  start: number,
  utcOffsetMinutes: number | null,
): Iterable<Occurrence> {
  const { firstDoseAt, anchorAt } = schedule;
  const endWallTime = (createDayPattern(schedule).lastDay + 1) * millisecondsInDay;
  const earliestAt = Math.max(start, firstDoseAt);
  const delayMs = getModulus((anchorAt ?? firstDoseAt) - earliestAt, getPeriodMs(schedule));

  let occurrence = addIntervals(schedule, earliestAt + delayMs, 0, utcOffsetMinutes);
  while (occurrence.wallTime < endWallTime) {
    yield occurrence;
    occurrence = addIntervals(schedule, occurrence.scheduledAt, 1, utcOffsetMinutes);
  }
}

function* generateClockTimes(
  schedule: Schedule,
  start: number,
  utcOffsetMinutes: number | null,
): Iterable<Occurrence> {
  const { firstDay, lastDay, getDoseDay } = createDayPattern(schedule);
  const startDay = Math.floor(toWallTime(start, utcOffsetMinutes) / millisecondsInDay);

  for (let day = Math.max(firstDay, startDay); day <= lastDay; day++) {
    const doseDay = getDoseDay(day);
    for (const timeOfDay of doseDay?.timesOfDay ?? []) {
      const wallTime = day * millisecondsInDay + timeOfDay;
      const scheduledAt = fromWallTime(wallTime, utcOffsetMinutes);
      if (scheduledAt >= start) {
        yield { scheduledAt, wallTime, amount: doseDay?.amount ?? null };
      }
    }
  }
}

/**
 * Yields the dose times of `schedule` from the instant `start` until its end date, which may be
 * never. A null `utcOffsetMinutes` is the device's time zone. It knows no outcomes, so it applies
 * neither `totalDoseCount` nor `countsFromLastDose`.
 */
export const generateOccurrences = (
  schedule: Schedule,
  start: number,
  utcOffsetMinutes: number | null = null,
): Iterable<Occurrence> => {
  switch (schedule.type) {
    case 'prn':
      return [];
    case 'hourInterval':
      return generateElapsedTimes(schedule, start, utcOffsetMinutes);
    default:
      return generateClockTimes(schedule, start, utcOffsetMinutes);
  }
};
