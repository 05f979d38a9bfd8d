import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDate } from '../../../shared/locale/formatDateTime';
import type { DateRange } from '../../../shared/time/calendarDate';
import { formatAmount } from '../../medications/amounts';
import { getDoseAmount, type Medication } from '../../medications/medication';
import { describeSchedule } from '../../schedules/describeSchedule';
import type { Schedule } from '../../schedules/schedule';
import { findLastDate } from '../../schedules/scheduleEnd';
import { formatDateRange, joinNumbersToUnits, preventLineBreaks } from './formatValues';

/** Returns null for a schedule without an end that is `prn` or covers all of `range`. */
const describeDates = (schedule: Schedule, range: DateRange): string | null => {
  const lastDate = findLastDate(schedule);
  if (lastDate !== null) {
    return formatDateRange({ firstDate: schedule.startDate, lastDate });
  }
  return schedule.type !== 'prn' && schedule.startDate > range.firstDate
    ? i18n.t('report:pdf.adherence.startDate', { date: formatFullDate(schedule.startDate) })
    : null;
};

/** Describes each schedule of `medication` on its own line, with its amount and dates. */
export const describeRegimen = (medication: Medication, range: DateRange): string => {
  const lines = medication.schedules.map(schedule => {
    const amount = formatAmount(getDoseAmount(medication, schedule), medication.doseUnit);
    const recurrence = joinNumbersToUnits(describeSchedule(schedule));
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
