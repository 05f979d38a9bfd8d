import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date as `yyyy-MM-dd`. Such strings sort in chronological order. */
export type CalendarDate = string;

/** Both bounds are inclusive. */
export type DateRange = {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
};

export const toCalendarDate = (instant: number | Date): CalendarDate =>
  formatISO(instant, { representation: 'date' });

/** Returns the first instant of `date` in the local time zone. */
export const getStartOfDate = (date: CalendarDate): number => parseISO(date).getTime();

export const addCalendarDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  toCalendarDate(addDays(getStartOfDate(date), dayCount));

/** Returns the number of days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export const countDaysBetween = (fromDate: CalendarDate, toDate: CalendarDate): number =>
  differenceInCalendarDays(getStartOfDate(toDate), getStartOfDate(fromDate));

export const listDates = ({ firstDate, lastDate }: DateRange): CalendarDate[] =>
  eachDayOfInterval({ start: getStartOfDate(firstDate), end: getStartOfDate(lastDate) }).map(
    toCalendarDate,
  );

/** A half-open range of instants in epoch milliseconds. `end` may be `Infinity`. */
export type InstantRange = {
  start: number;
  end: number;
};

export const toInstantRange = ({ firstDate, lastDate }: DateRange): InstantRange => ({
  start: getStartOfDate(firstDate),
  end: getStartOfDate(addCalendarDays(lastDate, 1)),
});
