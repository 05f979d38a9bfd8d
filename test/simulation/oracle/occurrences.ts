import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range, sortBy } from 'es-toolkit';

import { getDayNumber, toInstant, type Zone } from './localTime';
import { isInPeriod, type Period, type ScheduleModel, type Segment } from './model';

export type Occurrence = { scheduleId: string; at: number; amount: number };

const getModulo = (dividend: number, divisor: number) => ((dividend % divisor) + divisor) % divisor;

export const isHourInterval = (
  schedule: ScheduleModel,
): schedule is ScheduleModel & { type: 'interval' } =>
  schedule.type === 'interval' && schedule.intervalHours % 24 !== 0;

const isDoseDay = (schedule: ScheduleModel, dayNumber: number): boolean => {
  const dayIndex = dayNumber - schedule.firstDay;
  switch (schedule.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes(new Date(dayNumber * millisecondsInDay).getUTCDay() || 7);
    case 'cycle':
      return (
        getModulo(dayIndex, schedule.cycleOnDays + schedule.cycleOffDays) < schedule.cycleOnDays
      );
    case 'interval':
      return dayIndex % (schedule.intervalHours / 24) === 0;
    case 'prn':
      return false;
  }
};

/** Returns the instants of `schedule` in `period`, as if it had no first and no last day. */
export const listRecurringInstants = (schedule: ScheduleModel, zone: Zone, period: Period) => {
  if (isHourInterval(schedule)) {
    const intervalMs = schedule.intervalHours * millisecondsInHour;
    const getIndex = (at: number) => Math.ceil((at - schedule.intervalStartAt) / intervalMs);
    return range(getIndex(period.start), getIndex(period.end)).map(
      index => schedule.intervalStartAt + index * intervalMs,
    );
  }
  return range(getDayNumber(period.start, zone), getDayNumber(period.end, zone) + 1)
    .filter(dayNumber => isDoseDay(schedule, dayNumber))
    .flatMap(dayNumber => schedule.times.map(time => toInstant(dayNumber, time, zone)))
    .filter(at => isInPeriod(at, period));
};

export const isRunningAt = (schedule: ScheduleModel, instant: number, zone: Zone) => {
  const dayNumber = getDayNumber(instant, zone);
  const hasStarted = isHourInterval(schedule)
    ? instant >= schedule.intervalStartAt
    : dayNumber >= schedule.firstDay;
  return hasStarted && dayNumber <= schedule.lastDay;
};

/** Returns the doses of the regimen of `segment` in `period`, without regard to any history. */
export const listOccurrences = ({ regimen, zone }: Segment, period: Period): Occurrence[] =>
  sortBy(
    regimen.schedules.flatMap(schedule =>
      listRecurringInstants(schedule, zone, period)
        .filter(at => isRunningAt(schedule, at, zone))
        .map(at => ({
          scheduleId: schedule.id,
          at,
          amount: schedule.amount ?? regimen.doseAmount,
        })),
    ),
    ['at'],
  );
