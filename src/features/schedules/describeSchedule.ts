import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';

import { i18n } from '../../shared/i18n/i18n';
import { formatClockTime } from '../../shared/time/formatDateTime';
import { HOURS_PER_DAY, isWholeDayInterval, type Schedule } from './schedule';

/** Formats an ISO weekday as "Mon" or "Monday". */
export const formatWeekday = (weekday: number, width: 'short' | 'long'): string =>
  format(setISODay(0, weekday), width === 'short' ? 'EEE' : 'EEEE');

/** Describes when the doses of `schedule` recur, such as "Mon, Wed at 8:00 AM". */
export const describeSchedule = (schedule: Schedule, uses24HourClock: boolean): string => {
  const times = schedule.times.map(time => formatClockTime(time, uses24HourClock)).join(', ');
  switch (schedule.type) {
    case 'daily':
      return i18n.t('schedules:everyDays', { count: 1, times });
    case 'weekdays': {
      const weekdays = schedule.weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', ');
      return i18n.t('schedules:weekdays', { weekdays, times });
    }
    case 'cycle':
      return i18n.t('schedules:cycle', {
        count: schedule.cycleOnDays,
        offDays: schedule.cycleOffDays,
        times,
      });
    case 'interval':
      return isWholeDayInterval(schedule.intervalHours)
        ? i18n.t('schedules:everyDays', { count: schedule.intervalHours / HOURS_PER_DAY, times })
        : i18n.t('schedules:everyHours', { count: schedule.intervalHours });
    case 'prn':
      return i18n.t('schedules:asNeeded');
  }
};
