import type { PauseRow } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatRelativeDate } from '../../shared/locale/formatDateTime';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { formatDateForTarget, type TextTarget } from '../schedules/describeCourse';

/** Returns text such as "Paused through Fri, Mar 5". A screen omits a start that has passed. */
export const describePause = (
  pause: Pick<PauseRow, 'firstDate' | 'lastDate'>,
  today: CalendarDate,
  target: TextTarget = 'screen',
): string => {
  const showsFirstDate = target === 'document' || pause.firstDate > today;
  const firstDate = formatDateForTarget(pause.firstDate, today, target);
  if (pause.lastDate === null) {
    return showsFirstDate
      ? i18n.t('schedules:pause.from', { firstDate })
      : i18n.t('schedules:pause.untilResumed');
  }
  if (pause.lastDate === pause.firstDate) {
    const date =
      target === 'screen'
        ? formatRelativeDate(pause.firstDate, today)
        : i18n.t('time:onDate', { date: firstDate });
    return i18n.t('schedules:pause.singleDay', { date });
  }
  const lastDate = formatDateForTarget(pause.lastDate, today, target);
  return showsFirstDate || pause.lastDate < today
    ? i18n.t('schedules:pause.fromThrough', { firstDate, lastDate })
    : i18n.t('schedules:pause.through', { lastDate });
};
