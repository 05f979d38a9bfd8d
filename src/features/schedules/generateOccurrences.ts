import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { range as listIntegers } from 'es-toolkit';

import {
  addCalendarDays,
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
  type InstantRange,
} from '../../shared/time/calendarDate';
import { setClockTime } from '../../shared/time/clockTime';
import { HOURS_PER_DAY, isWholeDayInterval, type Schedule } from './schedule';

export type Occurrence = {
  /** Identifies the dose in every time zone. */
  key: string;
  date: CalendarDate;
  scheduledAt: number;
};

/** Dose days repeat every `periodDays`, at the ascending `dayOffsets` from the start date. */
type DayPattern = {
  periodDays: number;
  dayOffsets: number[];
};

type IntervalSchedule = Extract<Schedule, { type: 'interval' }>;

export const compareByScheduledAt = (
  first: { scheduledAt: number },
  second: { scheduledAt: number },
): number => first.scheduledAt - second.scheduledAt;

/** Yields the doses of an interval that counts elapsed hours, from the instant `start`. */
function* iterateElapsedHours(schedule: IntervalSchedule, start: number): Iterable<Occurrence> {
  const intervalMs = hoursToMilliseconds(schedule.intervalHours);
  const firstIndex = Math.max(0, Math.ceil((start - schedule.intervalStartAt) / intervalMs));
  for (let index = firstIndex; index < (schedule.totalDoseCount ?? Infinity); index++) {
    const scheduledAt = schedule.intervalStartAt + index * intervalMs;
    yield { key: `${schedule.id}/${scheduledAt}`, date: toCalendarDate(scheduledAt), scheduledAt };
  }
}

/** Yields the doses at wall-clock times on the days of `pattern`, from the instant `start`. */
function* iterateClockTimes(
  schedule: Schedule,
  { periodDays, dayOffsets }: DayPattern,
  start: number,
): Iterable<Occurrence> {
  if (schedule.times.length === 0 || dayOffsets.length === 0) {
    throw new RangeError(
      `Schedule ${schedule.id} of type ${schedule.type} has no times or no days`,
    );
  }
  const firstDay = getStartOfDate(schedule.startDate);
  const elapsedDayCount = Math.max(0, differenceInCalendarDays(start, firstDay));
  const firstPeriodIndex = Math.floor(elapsedDayCount / periodDays);
  const elapsedDoseCount = firstPeriodIndex * dayOffsets.length * schedule.times.length;
  let remainingDoseCount = (schedule.totalDoseCount ?? Infinity) - elapsedDoseCount;

  for (let periodIndex = firstPeriodIndex; remainingDoseCount > 0; periodIndex++) {
    for (const dayOffset of dayOffsets) {
      const day = addDays(firstDay, periodIndex * periodDays + dayOffset);
      const date = toCalendarDate(day);
      const times = schedule.times.slice(0, remainingDoseCount);
      remainingDoseCount -= times.length;
      yield* (
        times
          .map(time => ({
            key: `${schedule.id}/${date}T${time}`,
            date,
            scheduledAt: setClockTime(day, time),
          }))
          .filter(({ scheduledAt }) => scheduledAt >= start)
          // A time that a clock change skips can move behind a later one.
          .sort(compareByScheduledAt)
      );
    }
  }
}

const getWeekdayPattern = (startDate: CalendarDate, weekdays: number[]): DayPattern => {
  const firstDay = getStartOfDate(startDate);
  return {
    periodDays: daysInWeek,
    dayOffsets: listIntegers(daysInWeek).filter(offset =>
      weekdays.includes(getISODay(addDays(firstDay, offset))),
    ),
  };
};

const iterateOccurrences = (schedule: Schedule, start: number): Iterable<Occurrence> => {
  const iterateDays = (pattern: DayPattern) => iterateClockTimes(schedule, pattern, start);
  switch (schedule.type) {
    case 'daily':
      return iterateDays({ periodDays: 1, dayOffsets: [0] });
    case 'weekdays':
      return iterateDays(getWeekdayPattern(schedule.startDate, schedule.weekdays));
    case 'cycle':
      return iterateDays({
        periodDays: schedule.cycleOnDays + schedule.cycleOffDays,
        dayOffsets: listIntegers(schedule.cycleOnDays),
      });
    case 'interval':
      return isWholeDayInterval(schedule.intervalHours)
        ? iterateDays({ periodDays: schedule.intervalHours / HOURS_PER_DAY, dayOffsets: [0] })
        : iterateElapsedHours(schedule, start);
    case 'prn':
      return [];
  }
};

/** Returns the first `maxCount` doses of `schedule` in `range`. Every dose time comes from here. */
export const generateOccurrences = (
  schedule: Schedule,
  range: InstantRange,
  maxCount = Infinity,
): Occurrence[] => {
  const scheduleEnd =
    schedule.endDate === null ? Infinity : getStartOfDate(addCalendarDays(schedule.endDate, 1));
  const end = Math.min(range.end, scheduleEnd);
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(schedule, range.start)) {
    if (occurrence.scheduledAt >= end || occurrences.length >= maxCount) {
      break;
    }
    occurrences.push(occurrence);
  }
  return occurrences;
};

/** Returns the first dose of any of `schedules` at or after the instant `start`. */
export const findNextOccurrence = (schedules: Schedule[], start: number): Occurrence | undefined =>
  schedules
    .flatMap(schedule => generateOccurrences(schedule, { start, end: Infinity }, 1))
    .sort(compareByScheduledAt)[0];
