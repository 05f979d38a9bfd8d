import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  monthsInYear,
} from 'date-fns/constants';

import { toEpochDay } from '../../shared/time/calendarDate';
import type { ClockTime } from '../../shared/time/clockTime';
import { getEndDate, type Schedule, type ScheduleOf } from './schedule';

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

type DoseDay = {
  /** Milliseconds since midnight, in ascending order. */
  timesOfDay: number[];
  amount: number | null;
};

type GetDoseDay = (epochDay: number) => DoseDay | undefined;

/** The clock times of a schedule, by epoch day. */
export type DayPattern = {
  firstDay: number;
  lastDay: number;
  /** Ignores `firstDay` and `lastDay`. Returns undefined for a day without doses. */
  getDoseDay: GetDoseDay;
};

/** Returns a result from 0 to `divisor`, also for a negative `dividend`. */
export const getModulus = (dividend: number, divisor: number): number =>
  ((dividend % divisor) + divisor) % divisor;

export const toTimeOfDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * millisecondsInHour + Number(time.slice(3)) * millisecondsInMinute;

const toMonthIndex = (date: Date): number =>
  date.getUTCFullYear() * monthsInYear + date.getUTCMonth();

const createMonthlyFilter = ({ startDate, monthDays, intervalMonths }: ScheduleOf<'monthly'>) => {
  const start = new Date(startDate);
  const hasDoseInStartMonth = monthDays.some(monthDay => monthDay >= start.getUTCDate());
  const firstMonthIndex = toMonthIndex(start) + (hasDoseInStartMonth ? 0 : 1);
  return (epochDay: number): boolean => {
    const date = new Date(epochDay * millisecondsInDay);
    if ((toMonthIndex(date) - firstMonthIndex) % intervalMonths !== 0) {
      return false;
    }
    const lastDate = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
    return monthDays.some(
      monthDay => Math.min(monthDay, lastDate.getUTCDate()) === date.getUTCDate(),
    );
  };
};

const createTaperLookup = ({ steps }: ScheduleOf<'taper'>, firstDay: number): GetDoseDay => {
  let endDay = firstDay;
  const datedSteps = steps.map(({ amount, times, dayCount }) => {
    endDay += dayCount ?? Infinity;
    return { endDay, amount, timesOfDay: times.map(toTimeOfDay) };
  });
  return epochDay => datedSteps.find(step => epochDay < step.endDay);
};

const createDoseDayLookup = (schedule: Schedule, firstDay: number): GetDoseDay => {
  const repeatTimes = (
    times: ClockTime[],
    isDoseDay: (epochDay: number) => boolean,
  ): GetDoseDay => {
    const doseDay = { timesOfDay: times.map(toTimeOfDay), amount: schedule.amount };
    return epochDay => (isDoseDay(epochDay) ? doseDay : undefined);
  };

  switch (schedule.type) {
    case 'daily':
      return repeatTimes(schedule.times, () => true);
    case 'weekdays':
      return repeatTimes(schedule.times, day =>
        schedule.weekdays.includes(getModulus(day + EPOCH_WEEKDAY - 1, daysInWeek) + 1),
      );
    case 'dayInterval': {
      const anchorDay = toEpochDay(schedule.anchorDate ?? schedule.startDate);
      return repeatTimes([schedule.time], day => (day - anchorDay) % schedule.intervalDays === 0);
    }
    case 'cycle': {
      const { times, cycleOnDays, cycleOffDays } = schedule;
      return repeatTimes(
        times,
        day => getModulus(day - firstDay, cycleOnDays + cycleOffDays) < cycleOnDays,
      );
    }
    case 'monthly':
      return repeatTimes(schedule.times, createMonthlyFilter(schedule));
    case 'taper':
      return createTaperLookup(schedule, firstDay);
    case 'hourInterval':
    case 'prn':
      return () => undefined;
  }
};

export const createDayPattern = (schedule: Schedule): DayPattern => {
  const firstDay = toEpochDay(schedule.startDate);
  const endDate = getEndDate(schedule);
  return {
    firstDay,
    lastDay: endDate === null ? Infinity : toEpochDay(endDate),
    getDoseDay: createDoseDayLookup(schedule, firstDay),
  };
};
