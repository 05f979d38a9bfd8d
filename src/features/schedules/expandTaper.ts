import { addCalendarDays } from '../../shared/time/calendarDate';
import type { Schedule } from './schedule';

/** Converts each step of a taper to a daily schedule, and returns any other `schedule` as it is. */
export const expandTaper = (schedule: Schedule): Schedule[] => {
  if (schedule.type !== 'taper') {
    return [schedule];
  }
  let nextStartDate = schedule.startDate;
  return schedule.steps.map(({ amount, times, dayCount }) => {
    const startDate = nextStartDate;
    nextStartDate = addCalendarDays(startDate, dayCount ?? 0);
    const endDate = dayCount === null ? schedule.endDate : addCalendarDays(nextStartDate, -1);
    return { ...schedule, type: 'daily', amount, times, startDate, endDate };
  });
};
