import { i18n } from '../../../shared/i18n/i18n';
import {
  getStartOfDate,
  type CalendarDate,
  type DateRange,
} from '../../../shared/time/calendarDate';
import { formatFullDate } from '../../../shared/time/formatDateTime';
import { formatAmount } from '../../medications/amounts';
import { getDoseAmount, type Medication } from '../../medications/medication';
import { describeSchedule } from '../../schedules/describeSchedule';
import { generateOccurrences } from '../../schedules/generateOccurrences';
import type { Schedule } from '../../schedules/schedule';
import { formatDateRange, preventLineBreaks } from './formatValues';

const findLastDate = (schedule: Schedule): CalendarDate | null => {
  if (schedule.totalDoseCount === null) {
    return schedule.endDate;
  }
  const start = getStartOfDate(schedule.startDate);
  return generateOccurrences(schedule, { start, end: Infinity }).at(-1)?.date ?? null;
};

/** Returns null for a schedule that covers all of `range` and never ends. */
const describeDates = (schedule: Schedule, range: DateRange): string | null => {
  const lastDate = findLastDate(schedule);
  if (lastDate !== null) {
    return formatDateRange({ firstDate: schedule.startDate, lastDate });
  }
  return schedule.startDate > range.firstDate
    ? i18n.t('report:pdf.adherence.startDate', { date: formatFullDate(schedule.startDate) })
    : null;
};

/** Describes each schedule of `medication` on its own line, with its amount and dates. */
export const describeRegimen = (
  medication: Medication,
  range: DateRange,
  uses24HourClock: boolean,
): string => {
  const lines = medication.schedules.map(schedule => {
    const amount = formatAmount(getDoseAmount(medication, schedule), medication.doseUnit);
    const recurrence = describeSchedule(schedule, uses24HourClock);
    const dates = describeDates(schedule, range);
    return dates === null
      ? i18n.t('report:pdf.adherence.schedule', { amount, recurrence })
      : i18n.t('report:pdf.adherence.scheduleWithDates', {
          amount,
          recurrence,
          dates: preventLineBreaks(dates),
        });
  });
  const statusLines =
    medication.status === 'archived' ? [i18n.t('report:pdf.adherence.archived')] : [];
  return [...statusLines, ...lines].join('\n');
};
