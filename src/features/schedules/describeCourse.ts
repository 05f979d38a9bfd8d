import { i18n } from '../../shared/i18n/i18n';
import { formatFullDate, formatShortDate } from '../../shared/locale/formatDateTime';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { describeSchedule } from './describeSchedule';
import { getEndDate, type Schedule } from './schedule';

/** A `screen` omits the current year. A `document` is read later, so it has full dates. */
export type TextTarget = 'screen' | 'document';

export const formatDateForTarget = (
  date: CalendarDate,
  referenceDate: CalendarDate,
  target: TextTarget,
): string => (target === 'screen' ? formatShortDate(date, referenceDate) : formatFullDate(date));

const describeDatedSchedule = (
  schedule: Schedule,
  referenceDate: CalendarDate,
  target: TextTarget,
): string => {
  const text = describeSchedule(schedule);
  const startsLater = schedule.type !== 'prn' && schedule.startDate > referenceDate;
  const startDate = formatDateForTarget(schedule.startDate, referenceDate, target);
  const lastDate = getEndDate(schedule);
  if (lastDate === null) {
    return startsLater ? i18n.t('schedules:period.from', { schedule: text, startDate }) : text;
  }
  const endDate = formatDateForTarget(lastDate, referenceDate, target);
  return startsLater
    ? i18n.t('schedules:period.fromThrough', { schedule: text, startDate, endDate })
    : i18n.t('schedules:period.through', { schedule: text, endDate });
};

/**
 * Describes the recurrence with its end and any start after `referenceDate`, such as "Every 8
 * hours, for 21 doses".
 */
export const describeCourse = (
  schedule: Schedule,
  referenceDate: CalendarDate,
  target: TextTarget = 'screen',
): string => {
  const text = describeDatedSchedule(schedule, referenceDate, target);
  return schedule.totalDoseCount === null
    ? text
    : i18n.t('schedules:period.doseCount', { schedule: text, count: schedule.totalDoseCount });
};
