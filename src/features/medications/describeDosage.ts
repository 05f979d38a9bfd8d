import { sortBy } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { describeCourse } from '../schedules/describeCourse';
import type { Schedule } from '../schedules/schedule';
import { isScheduleFinished } from '../schedules/scheduleEnd';
import { formatAmount } from './amounts';
import { getDoseAmount, type Medication } from './medication';

const MAX_LISTED_SCHEDULE_COUNT = 2;

export type Dosage = Pick<Medication, 'doseAmount' | 'doseUnit' | 'schedules'>;

/** Describes one schedule with its amount, such as "2 tablets · Every day at 8:00 AM". */
export const describeScheduleDosage = (
  dose: Pick<Dosage, 'doseAmount' | 'doseUnit'>,
  schedule: Schedule,
  today: CalendarDate,
): string =>
  i18n.t('medications:scheduleLine', {
    amount: formatAmount(getDoseAmount(dose, schedule), dose.doseUnit),
    schedule: describeCourse(schedule, today),
  });

/** Returns one line for each of the first unfinished schedules, then a count of the others. */
export const describeDosage = (dosage: Dosage, today: CalendarDate): string[] => {
  const schedules = dosage.schedules.filter(schedule => !isScheduleFinished(schedule, today));
  if (schedules.length === 0) {
    return [i18n.t('medications:courseFinished')];
  }
  const lines = sortBy(schedules, ['startDate'])
    .slice(0, MAX_LISTED_SCHEDULE_COUNT)
    .map(schedule => describeScheduleDosage(dosage, schedule, today));
  const omittedCount = schedules.length - lines.length;
  return omittedCount > 0
    ? [...lines, i18n.t('medications:moreSchedules', { count: omittedCount })]
    : lines;
};
