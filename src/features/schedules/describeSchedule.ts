import { daysInWeek } from 'date-fns/constants';

import { i18n } from '../../shared/i18n/i18n';
import { formatClockTime, formatWeekday } from '../../shared/locale/formatDateTime';
import { formatList } from '../../shared/locale/formatList';
import { formatNumber } from '../../shared/locale/formatNumber';
import { listWeekdays } from '../../shared/locale/region';
import type { ClockTime } from '../../shared/time/clockTime';
import { countsFromLastDose, type Schedule, type ScheduleOf } from './schedule';

const formatTimes = (times: ClockTime[]): string => formatList(times.map(formatClockTime));

const describeDayInterval = (dayCount: number, times: ClockTime[]): string =>
  dayCount % daysInWeek === 0
    ? i18n.t('schedules:everyWeeks', { count: dayCount / daysInWeek, times: formatTimes(times) })
    : i18n.t('schedules:everyDays', { count: dayCount, times: formatTimes(times) });

const describeWeekdays = ({ weekdays, times }: ScheduleOf<'weekdays'>): string => {
  const names = listWeekdays()
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'));
  return names.length === daysInWeek
    ? i18n.t('schedules:daily', { times: formatTimes(times) })
    : i18n.t('schedules:weekdays', { weekdays: formatList(names), times: formatTimes(times) });
};

const describeMonthDays = ({ monthDays, intervalMonths, times }: ScheduleOf<'monthly'>): string =>
  i18n.t(monthDays.length === 1 ? 'schedules:monthlyOnDay' : 'schedules:monthlyOnDays', {
    count: intervalMonths,
    monthDays: formatList(monthDays.map(formatNumber)),
    times: formatTimes(times),
  });

const describeRecurrence = (schedule: Schedule): string => {
  switch (schedule.type) {
    case 'daily':
      return i18n.t('schedules:daily', { times: formatTimes(schedule.times) });
    case 'weekdays':
      return describeWeekdays(schedule);
    case 'hourInterval':
      return i18n.t('schedules:everyHours', { count: schedule.intervalHours });
    case 'dayInterval':
      return describeDayInterval(schedule.intervalDays, [schedule.time]);
    case 'cycle':
      return i18n.t('schedules:cycle', {
        count: schedule.cycleOnDays,
        offDays: schedule.cycleOffDays,
        times: formatTimes(schedule.times),
      });
    case 'monthly':
      return describeMonthDays(schedule);
    case 'taper':
      return i18n.t('schedules:taper', { count: schedule.steps.length });
    case 'prn':
      return i18n.t('schedules:asNeeded');
  }
};

/** Describes when the doses of `schedule` recur, such as "Mon, Wed at 8:00 AM". */
export const describeSchedule = (schedule: Schedule): string =>
  countsFromLastDose(schedule)
    ? i18n.t('schedules:fromLastDose', { schedule: describeRecurrence(schedule) })
    : describeRecurrence(schedule);
