import { daysInWeek } from 'date-fns/constants';

import { i18n } from '../../shared/i18n/i18n';
import { formatClockTime, formatWeekday } from '../../shared/locale/formatDateTime';
import { formatList } from '../../shared/locale/formatList';
import { formatNumber } from '../../shared/locale/formatNumber';
import { listWeekdays } from '../../shared/locale/region';
import type { ClockTime } from '../../shared/time/clockTime';
import { countsFromLastDose, type Schedule, type ScheduleOf } from './schedule';

const formatTimes = (times: ClockTime[]): string => formatList(times.map(formatClockTime));

// An interval of 1 has its own keys, because the Russian singular also serves 21.
const describeHourInterval = (hourCount: number): string =>
  hourCount === 1
    ? i18n.t('schedules:hourly')
    : i18n.t('schedules:everyHours', { count: hourCount });

const describeDayInterval = ({ intervalDays, time }: ScheduleOf<'dayInterval'>): string => {
  const times = formatClockTime(time);
  if (intervalDays === 1) {
    return i18n.t('schedules:daily', { times });
  }
  if (intervalDays === daysInWeek) {
    return i18n.t('schedules:weekly', { times });
  }
  return intervalDays % daysInWeek === 0
    ? i18n.t('schedules:everyWeeks', { count: intervalDays / daysInWeek, times })
    : i18n.t('schedules:everyDays', { count: intervalDays, times });
};

const describeWeekdays = ({ weekdays, times }: ScheduleOf<'weekdays'>): string => {
  const names = listWeekdays()
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'));
  return names.length === daysInWeek
    ? i18n.t('schedules:daily', { times: formatTimes(times) })
    : i18n.t('schedules:weekdays', { weekdays: formatList(names), times: formatTimes(times) });
};

const describeMonthDays = ({ monthDays, intervalMonths, times }: ScheduleOf<'monthly'>): string => {
  const isSingleDay = monthDays.length === 1;
  const values = { monthDays: formatList(monthDays.map(formatNumber)), times: formatTimes(times) };
  if (intervalMonths === 1) {
    return i18n.t(isSingleDay ? 'schedules:everyMonthOnDay' : 'schedules:everyMonthOnDays', values);
  }
  return i18n.t(isSingleDay ? 'schedules:monthlyOnDay' : 'schedules:monthlyOnDays', {
    ...values,
    count: intervalMonths,
  });
};

const describeRecurrence = (schedule: Schedule): string => {
  switch (schedule.type) {
    case 'daily':
      return i18n.t('schedules:daily', { times: formatTimes(schedule.times) });
    case 'weekdays':
      return describeWeekdays(schedule);
    case 'hourInterval':
      return describeHourInterval(schedule.intervalHours);
    case 'dayInterval':
      return describeDayInterval(schedule);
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
