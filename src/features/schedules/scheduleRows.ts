import type { ScheduleRow } from '../../shared/database/schema';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { toClockTime, type ClockTime } from '../../shared/time/clockTime';
import { isWholeDayInterval, type Recurrence, type Schedule } from './schedule';

type RecurrenceColumn = 'intervalHours' | 'intervalStartAt' | 'cycleOnDays' | 'cycleOffDays';

const getRequiredColumn = (row: ScheduleRow, column: RecurrenceColumn): number => {
  const value = row[column];
  if (value === null) {
    throw new TypeError(`Schedule ${row.id} of type ${row.type} has no ${column}`);
  }
  return value;
};

const toRecurrence = (row: ScheduleRow): Recurrence => {
  switch (row.type) {
    case 'daily':
    case 'prn':
      return { type: row.type };
    case 'weekdays':
      return { type: row.type, weekdays: JSON.parse(row.weekdays) as number[] };
    case 'cycle':
      return {
        type: row.type,
        cycleOnDays: getRequiredColumn(row, 'cycleOnDays'),
        cycleOffDays: getRequiredColumn(row, 'cycleOffDays'),
      };
    case 'interval':
      return {
        type: row.type,
        intervalHours: getRequiredColumn(row, 'intervalHours'),
        intervalStartAt: getRequiredColumn(row, 'intervalStartAt'),
      };
  }
};

export const toSchedule = (row: ScheduleRow): Schedule => {
  const schedule: Schedule = {
    ...toRecurrence(row),
    id: row.id,
    times: JSON.parse(row.times) as ClockTime[],
    startDate: row.startDate,
    endDate: row.endDate,
    totalDoseCount: row.totalDoseCount,
    amount: row.amount,
  };
  if (schedule.type === 'interval' && !isWholeDayInterval(schedule.intervalHours)) {
    // The start is an instant. Its date and time in the current zone convert back to the same
    // instant, so saving the editor after travel does not shift the series.
    const { intervalStartAt } = schedule;
    return {
      ...schedule,
      startDate: toCalendarDate(intervalStartAt),
      times: [toClockTime(intervalStartAt)],
    };
  }
  return schedule;
};

export const toScheduleRow = (
  schedule: Schedule,
  medicationId: string,
  position: number,
): ScheduleRow => ({
  id: schedule.id,
  medicationId,
  position,
  type: schedule.type,
  times: JSON.stringify(schedule.times),
  weekdays: JSON.stringify(schedule.type === 'weekdays' ? schedule.weekdays : []),
  intervalHours: schedule.type === 'interval' ? schedule.intervalHours : null,
  intervalStartAt: schedule.type === 'interval' ? schedule.intervalStartAt : null,
  cycleOnDays: schedule.type === 'cycle' ? schedule.cycleOnDays : null,
  cycleOffDays: schedule.type === 'cycle' ? schedule.cycleOffDays : null,
  startDate: schedule.startDate,
  endDate: schedule.endDate,
  totalDoseCount: schedule.totalDoseCount,
  amount: schedule.amount,
});
