import { getStartOfDate, type CalendarDate } from '../../shared/time/calendarDate';
import { findNextOccurrence, generateOccurrences, type Occurrence } from './generateOccurrences';
import type { Schedule } from './schedule';

/** Returns every dose of a schedule that has a `totalDoseCount`, and none for other schedules. */
export const listCountedOccurrences = (schedule: Schedule): Occurrence[] =>
  generateOccurrences(
    schedule,
    { start: getStartOfDate(schedule.startDate), end: Infinity },
    schedule.totalDoseCount ?? 0,
  );

/** Returns the last date of `schedule`, or null when it never ends. */
export const findLastDate = (schedule: Schedule): CalendarDate | null =>
  listCountedOccurrences(schedule).at(-1)?.date ?? schedule.endDate;

/** Returns true when `schedule` has no dose on `today` or later. `prn` never finishes. */
export const isScheduleFinished = (schedule: Schedule, today: CalendarDate): boolean =>
  schedule.type !== 'prn' && findNextOccurrence([schedule], getStartOfDate(today)) === undefined;
