import { i18n } from '../../shared/i18n/i18n';
import { formatClockTime, formatWeekday } from '../../shared/locale/formatDateTime';
import { formatList } from '../../shared/locale/formatList';
import { HOURS_PER_DAY, isWholeDayInterval, type Schedule } from './schedule';

/** Describes when the doses of `schedule` recur, such as "Mon, Wed at 8:00 AM". */
export const describeSchedule = (schedule: Schedule): string => {
  const times = formatList(schedule.times.map(formatClockTime));
  switch (schedule.type) {
    case 'daily':
      return i18n.t('schedules:everyDays', { count: 1, times });
    case 'weekdays': {
      const weekdays = formatList(
        schedule.weekdays.map(weekday => formatWeekday(weekday, 'short')),
      );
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
