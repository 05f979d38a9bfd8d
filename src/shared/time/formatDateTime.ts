import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { i18n } from '../i18n/i18n';
import {
  countDaysBetween,
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
} from './calendarDate';
import { setClockTime, type ClockTime } from './clockTime';

const DAY_WITHOUT_CLOCK_CHANGE = new Date(2001, 0, 10);

/** Formats `instant` as "08:00" or "8:00 AM". */
export const formatTime = (instant: number, uses24HourClock: boolean): string =>
  format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');

export const formatClockTime = (time: ClockTime, uses24HourClock: boolean): string =>
  formatTime(setClockTime(DAY_WITHOUT_CLOCK_CHANGE, time), uses24HourClock);

/** Formats `date` as "Mar 1, 2027". */
export const formatFullDate = (date: CalendarDate): string =>
  format(getStartOfDate(date), 'MMM d, yyyy');

/** Formats `date` as "Mon, Mar 1", or in full when its year differs from that of `today`. */
const formatShortDate = (date: CalendarDate, today: CalendarDate): string =>
  date.slice(0, 4) === today.slice(0, 4)
    ? format(getStartOfDate(date), 'EEE, MMM d')
    : formatFullDate(date);

/** Formats `date` for use inside a sentence: "yesterday", "today", "tomorrow" or "Mon, Mar 1". */
export const formatRelativeDate = (date: CalendarDate, today: CalendarDate): string => {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('time:yesterday');
    case 0:
      return i18n.t('time:today');
    case 1:
      return i18n.t('time:tomorrow');
    default:
      return formatShortDate(date, today);
  }
};

/** Formats `instant` for use inside a sentence, such as "tomorrow at 8:00 AM". */
export const formatRelativeDateTime = (
  instant: number,
  today: CalendarDate,
  uses24HourClock: boolean,
): string =>
  i18n.t('time:dateAtTime', {
    date: formatRelativeDate(toCalendarDate(instant), today),
    time: formatTime(instant, uses24HourClock),
  });

/** Formats `durationMs` in whole minutes, rounded down, such as "1 h 20 min". */
export const formatDuration = (durationMs: number): string => {
  const hours = millisecondsToHours(durationMs);
  const minutes = millisecondsToMinutes(durationMs) % minutesInHour;
  if (hours === 0) {
    return minutes === 0 ? i18n.t('time:underOneMinute') : i18n.t('time:minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('time:hours', { hours })
    : i18n.t('time:hoursAndMinutes', { hours, minutes });
};
