import { difference, pick } from 'es-toolkit';

import { toCalendarDate } from '../../../shared/time/calendarDate';
import { toClockTime } from '../../../shared/time/clockTime';
import {
  createScheduleValues,
  DEFAULT_TIME,
  ISO_WEEKDAYS,
  type ScheduleValues,
} from './formValues';

const CANDIDATE_TIMES = [DEFAULT_TIME, '20:00', '12:00', '16:00'];
const RECURRENCE_FIELDS = [
  'kind',
  'times',
  'weekdays',
  'monthDays',
  'intervalMonths',
  'intervalLength',
  'intervalUnit',
  'cycleOnDays',
  'cycleOffDays',
] as const;

/**
 * Returns the defaults of a schedule that is added after `schedules`, with no amount and no end.
 * When the last of them ends, the new one starts at `nextDoseAt`, its first dose time after that
 * end. Otherwise it has the remaining weekdays, or another time of day.
 */
export const suggestNextSchedule = (
  schedules: ScheduleValues[],
  nextDoseAt: number | null,
): ScheduleValues => {
  const defaults = createScheduleValues();
  const previous = schedules.at(-1) ?? defaults;
  const { kind, times, startDate } = previous;
  if (nextDoseAt !== null) {
    // The recurrence is copied, so that a weekly dose cannot become a daily one by default.
    const recurrence =
      kind === 'taper'
        ? { times: previous.steps.at(-1)?.times ?? times }
        : pick(previous, RECURRENCE_FIELDS);
    return {
      ...defaults,
      ...recurrence,
      startDate: toCalendarDate(nextDoseAt),
      intervalTime: toClockTime(nextDoseAt),
    };
  }
  const weekdays = difference(
    ISO_WEEKDAYS,
    schedules.flatMap(schedule => (schedule.kind === 'weekdays' ? schedule.weekdays : [])),
  );
  if (kind === 'weekdays' && weekdays.length > 0) {
    return { ...defaults, kind, times, startDate, weekdays };
  }
  const usedTimes = schedules.flatMap(schedule => (schedule.kind === 'prn' ? [] : schedule.times));
  const [time = DEFAULT_TIME] = difference(CANDIDATE_TIMES, usedTimes);
  return { ...defaults, startDate, times: [time] };
};
