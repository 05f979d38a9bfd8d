import { millisecondsInDay, millisecondsInHour, monthsInYear } from 'date-fns/constants';
import { range, sumBy } from 'es-toolkit';

import { getDayNumber, toInstant, type Zone } from './localTime';
import { isInPeriod, type IntervalSchedule, type Period, type ScheduleModel } from './model';

type ScheduleOf<Type> = ScheduleModel & { type: Type };

const getModulo = (dividend: number, divisor: number) => ((dividend % divisor) + divisor) % divisor;

const toUtcDate = (dayNumber: number) => new Date(dayNumber * millisecondsInDay);

export const isHourInterval = (schedule: ScheduleModel): schedule is IntervalSchedule =>
  schedule.type === 'interval' && schedule.intervalHours % 24 !== 0;

const isMonthlyDoseDay = (schedule: ScheduleOf<'monthly'>, dayNumber: number) => {
  const { monthDays, intervalMonths, firstDay } = schedule;
  const isMonthDay = (day: number) => {
    const monthDay = toUtcDate(day).getUTCDate();
    const isLastOfMonth = toUtcDate(day + 1).getUTCDate() === 1;
    return monthDays.some(value => value === monthDay || (isLastOfMonth && value > monthDay));
  };
  const getMonthIndex = (day: number) =>
    toUtcDate(day).getUTCFullYear() * monthsInYear + toUtcDate(day).getUTCMonth();
  if (!isMonthDay(dayNumber)) {
    return false;
  }
  const firstDoseDay = Number(range(firstDay, firstDay + 32).find(isMonthDay));
  return (getMonthIndex(dayNumber) - getMonthIndex(firstDoseDay)) % intervalMonths === 0;
};

/** The first step also applies before the taper starts, and the last one after it ends. */
const getTaperStep = ({ steps, firstDay }: ScheduleOf<'taper'>, dayNumber: number) =>
  steps.findLast(
    (_, index) => firstDay + sumBy(steps.slice(0, index), step => step.dayCount ?? 0) <= dayNumber,
  ) ?? steps[0];

const isDoseDay = (schedule: ScheduleModel, dayNumber: number): boolean => {
  switch (schedule.type) {
    case 'daily':
    case 'taper':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes(toUtcDate(dayNumber).getUTCDay() || 7);
    case 'cycle': {
      const { firstDay, cycleOnDays, cycleOffDays } = schedule;
      return getModulo(dayNumber - firstDay, cycleOnDays + cycleOffDays) < cycleOnDays;
    }
    case 'monthly':
      return isMonthlyDoseDay(schedule, dayNumber);
    case 'interval':
      return (dayNumber - schedule.anchor) % (schedule.intervalHours / 24) === 0;
    case 'prn':
      return false;
  }
};

/** Returns the times and the amount of `schedule` on the day `dayNumber`. */
export const getDosage = (schedule: ScheduleModel, dayNumber: number) =>
  schedule.type === 'taper' ? getTaperStep(schedule, dayNumber) : schedule;

/** Returns the instants of `schedule` in `period`, as if it had no first and no last day. */
export const listRecurringInstants = (schedule: ScheduleModel, zone: Zone, period: Period) => {
  if (isHourInterval(schedule)) {
    const { anchor, intervalHours } = schedule;
    const intervalMs = intervalHours * millisecondsInHour;
    const getIndex = (at: number) => Math.ceil((at - anchor) / intervalMs);
    return range(getIndex(period.start), getIndex(period.end)).map(
      index => anchor + index * intervalMs,
    );
  }
  return range(getDayNumber(period.start, zone), getDayNumber(period.end, zone) + 1)
    .filter(day => isDoseDay(schedule, day))
    .flatMap(day => getDosage(schedule, day).times.map(time => toInstant(day, time, zone)))
    .filter(at => isInPeriod(at, period));
};

const getLastDay = (schedule: ScheduleModel) =>
  schedule.type === 'taper'
    ? schedule.firstDay + sumBy(schedule.steps, step => step.dayCount ?? Infinity) - 1
    : schedule.lastDay;

export const isRunningOn = (schedule: ScheduleModel, dayNumber: number) =>
  dayNumber >= schedule.firstDay && dayNumber <= getLastDay(schedule);

export const isRunningAt = (schedule: ScheduleModel, instant: number, zone: Zone) =>
  isHourInterval(schedule)
    ? instant >= schedule.firstDoseAt && getDayNumber(instant, zone) <= schedule.lastDay
    : isRunningOn(schedule, getDayNumber(instant, zone));
