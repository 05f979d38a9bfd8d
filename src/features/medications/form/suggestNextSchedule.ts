import { difference } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { getEndDate, type Schedule } from '../../schedules/schedule';
import {
  createScheduleValues,
  DEFAULT_TIME,
  ISO_WEEKDAYS,
  type ScheduleValues,
} from './formValues';
import { scheduleSchema } from './scheduleSchema';
import { toScheduleValues } from './toFormValues';

const CANDIDATE_TIMES = [DEFAULT_TIME, '20:00', '12:00', '16:00'];

const copySchedule = (schedule: Schedule): ScheduleValues => ({
  ...toScheduleValues(schedule),
  scheduleId: generateUuid(),
  amount: '',
});

const repeatSchedule = (schedule: Schedule, startDate: CalendarDate): ScheduleValues => {
  const offsetDayCount = countDaysBetween(schedule.startDate, startDate);
  const endDate =
    schedule.endDate === null ? null : addCalendarDays(schedule.endDate, offsetDayCount);
  return { ...copySchedule(schedule), startDate, endDate };
};

const listUnusedWeekdays = (schedules: ScheduleValues[]): number[] =>
  difference(
    ISO_WEEKDAYS,
    schedules
      .filter(({ type, endKind }) => type === 'weekdays' && endKind === 'never')
      .flatMap(({ weekdays }) => weekdays),
  );

/**
 * Returns the defaults of a schedule that is added after `schedules`: the next step of a taper,
 * the remaining weekdays, or else another time of day.
 */
export const suggestNextSchedule = (
  schedules: ScheduleValues[],
  today: CalendarDate,
): ScheduleValues => {
  const previous = scheduleSchema.optional().safeParse(schedules.at(-1)).data;
  const lastDate = previous && getEndDate(previous);
  if (previous && lastDate) {
    return repeatSchedule(previous, lastDate < today ? today : addCalendarDays(lastDate, 1));
  }
  const weekdays = listUnusedWeekdays(schedules);
  if (previous?.type === 'weekdays' && weekdays.length > 0) {
    return { ...copySchedule(previous), weekdays };
  }
  const usedTimes = schedules.filter(({ type }) => type !== 'prn').flatMap(({ times }) => times);
  const [time = DEFAULT_TIME] = difference(CANDIDATE_TIMES, usedTimes);
  const startDate = previous && previous.startDate > today ? previous.startDate : today;
  return { ...createScheduleValues(startDate), times: [time] };
};
