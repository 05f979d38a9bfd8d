import { addCalendarDays, type CalendarDate, type DateRange } from '../../shared/time/calendarDate';

export const PERIOD_DAY_COUNTS = [7, 30, 90];
export const DEFAULT_PERIOD_DAY_COUNT = 30;

/** Returns the range of `dayCount` dates that ends on `today`. */
export const getTrailingRange = (today: CalendarDate, dayCount: number): DateRange => ({
  firstDate: addCalendarDays(today, 1 - dayCount),
  lastDate: today,
});
