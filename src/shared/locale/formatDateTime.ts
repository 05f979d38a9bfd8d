import { minutesInHour } from 'date-fns/constants';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { upperFirst } from 'es-toolkit';

import { i18n } from '../i18n/i18n';
import { countDaysBetween, getIsoWeekday, type CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { toWallTime } from '../time/wallTime';
import { getCalendar, type DateStyle } from './calendar';
import { getLocale } from './locale';

/** Minutes east of UTC. Null or undefined selects the time zone of the device. */
type UtcOffset = number | null;

const NOON_HOUR = 12;

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const toLocalDateTime = (instant: number, utcOffsetMinutes?: UtcOffset) => {
  const isoText = new Date(toWallTime(instant, utcOffsetMinutes ?? null)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
};

const getRelativeDayKey = (date: CalendarDate, today: CalendarDate) =>
  RELATIVE_DAY_KEYS[countDaysBetween(today, date)];

const isSameYear = (date: CalendarDate, otherDate: CalendarDate): boolean =>
  date.slice(0, 4) === otherDate.slice(0, 4);

/** Formats `time` as "08:00" or "8:00 AM". */
export const formatClockTime = (time: ClockTime): string => {
  if (getLocale().uses24HourClock) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % NOON_HOUR || NOON_HOUR}:${time.slice(3)} ${hour < NOON_HOUR ? 'AM' : 'PM'}`;
};

export const formatTime = (instant: number, utcOffsetMinutes?: UtcOffset): string =>
  formatClockTime(toLocalDateTime(instant, utcOffsetMinutes).time);

/** Formats an ISO weekday as "Mon" or "Monday". */
export const formatWeekday = (weekday: number, width: 'short' | 'long'): string =>
  getCalendar()[width === 'short' ? 'weekdays' : 'longWeekdays'][weekday - 1] ?? '';

/**
 * Formats `date` as "Mar 1" (monthDay), "Mar 2027" (monthYear), "Mar 1, 2027" (full), "Mon, Mar 1"
 * (weekday) or "Monday, March 1" (long).
 */
export const formatDate = (date: CalendarDate, style: DateStyle): string => {
  const { patterns, months, longMonths, standaloneMonths } = getCalendar();
  const utcDate = new Date(date);
  const monthIndex = utcDate.getUTCMonth();
  const weekday = getIsoWeekday(date);
  const fields: Record<string, string | number | undefined> = {
    year: utcDate.getUTCFullYear(),
    month: months[monthIndex],
    longMonth: longMonths[monthIndex],
    standaloneMonth: standaloneMonths?.[monthIndex],
    day: utcDate.getUTCDate(),
    weekday: formatWeekday(weekday, 'short'),
    longWeekday: formatWeekday(weekday, 'long'),
  };
  return patterns[style].replace(/\{(\w+)\}/g, (_, name: string) => String(fields[name]));
};

/** Formats `date` as "Mar 1, 2027". */
export const formatFullDate = (date: CalendarDate): string => formatDate(date, 'full');

/** Formats `instant` as "Mar 1, 2027 at 8:00 AM". */
export const formatFullDateTime = (instant: number, utcOffsetMinutes?: UtcOffset): string => {
  const { date, time } = toLocalDateTime(instant, utcOffsetMinutes);
  return i18n.t('time:dateAtTime', { date: formatFullDate(date), time: formatClockTime(time) });
};

/**
 * Formats `date` as "Mon, Mar 1", or in full when its year differs from that of `today`. The result
 * can follow a preposition, such as "from" or "until".
 */
export const formatShortDate = (date: CalendarDate, today: CalendarDate): string =>
  formatDate(date, isSameYear(date, today) ? 'weekday' : 'full');

/**
 * Formats `date` as an adverbial: "yesterday", "today", "tomorrow" or "Mon, Mar 1". The result
 * cannot follow a preposition, because translations include their own ("am Mo., 1. März").
 */
export const formatRelativeDate = (date: CalendarDate, today: CalendarDate): string => {
  const dayKey = getRelativeDayKey(date, today);
  return dayKey
    ? i18n.t(`time:${dayKey}`)
    : i18n.t('time:onDate', { date: formatShortDate(date, today) });
};

/** Like `formatRelativeDate`, with the time: "tomorrow at 8:00 AM". */
export const formatRelativeDateTime = (
  instant: number,
  today: CalendarDate,
  utcOffsetMinutes?: UtcOffset,
): string => {
  const { date, time } = toLocalDateTime(instant, utcOffsetMinutes);
  return i18n.t('time:dateAtTime', {
    date: formatRelativeDate(date, today),
    time: formatClockTime(time),
  });
};

/** Formats `date` for use outside a sentence: "Today" or "Mon, Mar 1". */
export const formatDateLabel = (date: CalendarDate, today: CalendarDate): string => {
  const dayKey = getRelativeDayKey(date, today);
  return dayKey ? i18n.t(dayKey) : formatShortDate(date, today);
};

/** Formats `date` as "Monday, Mar 1", with Yesterday, Today or Tomorrow in place of the weekday. */
export const formatDayHeading = (date: CalendarDate, today: CalendarDate): string => {
  const dayKey = getRelativeDayKey(date, today);
  return i18n.t('labelWithValue', {
    label: dayKey ? i18n.t(dayKey) : upperFirst(formatWeekday(getIsoWeekday(date), 'long')),
    value: formatDate(date, isSameYear(date, today) ? 'monthDay' : 'full'),
  });
};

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
