import {
  addCalendarDays,
  countDaysBetween,
  isDateAllowed,
  MAX_DATE,
  type CalendarDate,
  type Period,
} from '../../shared/time/calendarDate';
import { MAX_PERIOD_DAYS } from '../schedules/schedule';

/** A pause as the user enters it. Only an end given as a `dayCount` moves with `firstDate`. */
export type PauseDraft = {
  firstDate: CalendarDate;
  end: { dayCount: number } | { lastDate: CalendarDate | null };
};

export type PauseError = {
  field: keyof Period;
  code: 'outOfRange' | 'endsBeforeStart' | 'tooLong' | 'overlap';
};

export const toPauseDates = ({ firstDate, end }: PauseDraft): Period => ({
  firstDate,
  lastDate: 'dayCount' in end ? addCalendarDays(firstDate, end.dayCount - 1) : end.lastDate,
});

/** Returns null for a pause that lasts until it is resumed. */
export const countPauseDays = ({ firstDate, lastDate }: Period): number | null =>
  lastDate === null ? null : countDaysBetween(firstDate, lastDate) + 1;

const arePeriodsOverlapping = (first: Period, second: Period): boolean =>
  first.firstDate <= (second.lastDate ?? MAX_DATE) &&
  second.firstDate <= (first.lastDate ?? MAX_DATE);

/** `otherPauses` are the other current and coming pauses of the medication. */
export const findPauseError = (dates: Period, otherPauses: Period[]): PauseError | null => {
  const dayCount = countPauseDays(dates);
  if (!isDateAllowed(dates.firstDate)) {
    return { field: 'firstDate', code: 'outOfRange' };
  }
  if (dates.lastDate !== null && !isDateAllowed(dates.lastDate)) {
    return { field: 'lastDate', code: 'outOfRange' };
  }
  if (dayCount !== null && dayCount < 1) {
    return { field: 'lastDate', code: 'endsBeforeStart' };
  }
  if (dayCount !== null && dayCount > MAX_PERIOD_DAYS) {
    return { field: 'lastDate', code: 'tooLong' };
  }
  return otherPauses.some(other => arePeriodsOverlapping(dates, other))
    ? { field: 'lastDate', code: 'overlap' }
    : null;
};
