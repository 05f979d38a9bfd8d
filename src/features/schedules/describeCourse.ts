import { partition } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import {
  formatRelativeDate,
  formatRelativeDateTime,
  formatTime,
} from '../../shared/locale/formatDateTime';
import { getStartOfDate, toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';
import { describeSchedule } from './describeSchedule';
import { findNextOccurrence } from './generateOccurrences';
import type { Schedule } from './schedule';
import { listCountedOccurrences } from './scheduleEnd';

const appendDates = (text: string, schedule: Schedule, today: CalendarDate): string => {
  const startsLater = schedule.type !== 'prn' && schedule.startDate > today;
  const startDate = formatRelativeDate(schedule.startDate, today);
  if (schedule.endDate === null) {
    return startsLater ? i18n.t('schedules:period.from', { schedule: text, startDate }) : text;
  }
  const endDate = formatRelativeDate(schedule.endDate, today);
  return startsLater
    ? i18n.t('schedules:period.fromThrough', { schedule: text, startDate, endDate })
    : i18n.t('schedules:period.through', { schedule: text, endDate });
};

/** Describes the recurrence with its future start and its end: "Every 8 hours, for 21 doses". */
export const describeCourse = (schedule: Schedule, today: CalendarDate): string => {
  const text = appendDates(describeSchedule(schedule), schedule, today);
  return schedule.totalDoseCount === null
    ? text
    : i18n.t('schedules:period.doseCount', { schedule: text, count: schedule.totalDoseCount });
};

/** Returns sentences on the last dose of a counted course and on the doses that have elapsed. */
export const describeCourseEnd = (schedule: Schedule, now: number): string[] => {
  if (schedule.type === 'prn') {
    return [];
  }
  if (!findNextOccurrence([schedule], getStartOfDate(schedule.startDate))) {
    return [i18n.t('schedules:course.noDoses')];
  }
  const occurrences = listCountedOccurrences(schedule);
  const lastOccurrence = occurrences.at(-1);
  if (!lastOccurrence) {
    return [];
  }
  const today = toCalendarDate(now);
  const dateTime = formatRelativeDateTime(lastOccurrence.scheduledAt, today);
  const [elapsed, remaining] = partition(occurrences, ({ scheduledAt }) => scheduledAt < now);
  if (remaining.length === 0) {
    return [i18n.t('schedules:course.ended', { dateTime })];
  }

  const sentences: string[] = [i18n.t('schedules:course.lastDose', { dateTime })];
  if (schedule.startDate < today) {
    const date = formatRelativeDate(schedule.startDate, today);
    sentences.push(i18n.t('schedules:course.countedFrom', { date, count: remaining.length }));
  } else if (elapsed.length > 0) {
    const times = elapsed.map(({ scheduledAt }) => formatTime(scheduledAt)).join(', ');
    sentences.push(i18n.t('schedules:course.passedToday', { times, count: elapsed.length }));
  }
  return sentences;
};
