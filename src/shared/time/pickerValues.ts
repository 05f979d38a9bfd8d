import { getStartOfDate, type CalendarDate } from './calendarDate';
import { setClockTime, type ClockTime } from './clockTime';
import { fromWallTime, toWallTime } from './wallTime';

/** No time zone changes its clocks on this day, so every `ClockTime` exists on it. */
const REFERENCE_DATE = '2026-01-14';

export const toPickerTime = (time: ClockTime): Date =>
  new Date(setClockTime(getStartOfDate(REFERENCE_DATE), time));

export const toPickerDate = (date: CalendarDate): Date => new Date(getStartOfDate(date));

/** Returns the value that a picker, which uses the device's zone, shows as `instant` at the offset. */
export const toPickerDateTime = (instant: number, utcOffsetMinutes: number | null): Date =>
  new Date(fromWallTime(toWallTime(instant, utcOffsetMinutes), null));
