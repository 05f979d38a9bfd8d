import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { memoize, range as listIntegers } from 'es-toolkit';

import { fromWallTime, toWallTime } from './wallTime';

/** A local calendar date as `yyyy-MM-dd`. Such strings sort in chronological order. */
export type CalendarDate = string;

/** The first date that a user can enter. */
export const MIN_DATE: CalendarDate = '2000-01-01';
/** The last date that a user can enter. */
export const MAX_DATE: CalendarDate = '2099-12-31';

/** Both bounds are inclusive. */
export type DateRange = {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
};

/** Like `DateRange`, with a null `lastDate` while no end is set. */
export type Period = { firstDate: CalendarDate; lastDate: CalendarDate | null };

export const isInPeriod = (date: CalendarDate, { firstDate, lastDate }: Period): boolean =>
  date >= firstDate && (lastDate === null || date <= lastDate);

/** Returns true when a user can enter `date`. */
export const isDateAllowed = (date: CalendarDate): boolean => date >= MIN_DATE && date <= MAX_DATE;

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = (date: CalendarDate): number => Date.parse(date) / millisecondsInDay;

/** Memoized, because a sync dates thousands of doses on the same few days. */
export const fromEpochDay = memoize((epochDay: number): CalendarDate =>
  new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10),
);

/** Returns the date of `instant` at `utcOffsetMinutes`, or in the device's time zone for null. */
export const getDateAtOffset = (instant: number, utcOffsetMinutes: number | null): CalendarDate =>
  fromEpochDay(Math.floor(toWallTime(instant, utcOffsetMinutes) / millisecondsInDay));

export const toCalendarDate = (instant: number | Date): CalendarDate =>
  getDateAtOffset(Number(instant), null);

/** Returns the first instant of `date` in the device's time zone. */
export const getStartOfDate = (date: CalendarDate): number => fromWallTime(Date.parse(date), null);

export const addCalendarDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  fromEpochDay(toEpochDay(date) + dayCount);

/** Returns the number of days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export const countDaysBetween = (fromDate: CalendarDate, toDate: CalendarDate): number =>
  toEpochDay(toDate) - toEpochDay(fromDate);

export const listDates = ({ firstDate, lastDate }: DateRange): CalendarDate[] =>
  listIntegers(toEpochDay(firstDate), toEpochDay(lastDate) + 1).map(fromEpochDay);

/** Returns the range of `dayCount` dates that ends on `today`. */
export const getTrailingRange = (today: CalendarDate, dayCount: number): DateRange => ({
  firstDate: addCalendarDays(today, 1 - dayCount),
  lastDate: today,
});

/** Returns 1 for a Monday and 7 for a Sunday. */
export const getIsoWeekday = (date: CalendarDate): number =>
  new Date(date).getUTCDay() || daysInWeek;

/** Returns the first instant after `date` in the device's time zone. */
export const getStartOfNextDate = (date: CalendarDate): number =>
  getStartOfDate(addCalendarDays(date, 1));

/** A half-open range of instants in epoch milliseconds. */
export type InstantRange = {
  start: number;
  end: number;
};

export const toInstantRange = ({ firstDate, lastDate }: DateRange): InstantRange => ({
  start: getStartOfDate(firstDate),
  end: getStartOfNextDate(lastDate),
});
