import { getStartOfDate, type CalendarDate } from '../../../shared/time/calendarDate';
import { setClockTime, type ClockTime } from '../../../shared/time/clockTime';

/** No time zone changes its clocks on this day, so every `ClockTime` exists on it. */
const REFERENCE_DATE = '2026-01-14';

export const toPickerTime = (time: ClockTime): Date =>
  new Date(setClockTime(getStartOfDate(REFERENCE_DATE), time));

export const toPickerDate = (date: CalendarDate): Date => new Date(getStartOfDate(date));
