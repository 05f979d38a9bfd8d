import { difference, sortBy } from 'es-toolkit';

import {
  addCalendarDays,
  getStartOfDate,
  listDates,
  toCalendarDate,
  toEpochDay,
  type CalendarDate,
  type DateRange,
} from '../../../shared/time/calendarDate';
import { createDayPattern } from '../../schedules/dayPattern';
import type { Schedule, ScheduleType } from '../../schedules/schedule';
import type { AnalysisRange } from './analyzeDosage';
import { ISO_WEEKDAYS } from './formValues';

export type CoverageCaution =
  ({ kind: 'uncoveredDates' } & DateRange) | { kind: 'uncoveredWeekdays'; weekdays: number[] };

const SPARSE_TYPES: ScheduleType[] = ['weekdays', 'dayInterval', 'monthly'];

/** Returns false when `dates` are only the usual days between two doses of `schedule`. */
const wouldHaveDose = (schedule: Schedule, dates: DateRange): boolean => {
  const { getDoseDay } = createDayPattern(schedule);
  return listDates(dates).some(
    date => !SPARSE_TYPES.includes(schedule.type) || getDoseDay(toEpochDay(date)),
  );
};

const findUncoveredDates = (
  schedules: Schedule[],
  { start, getEndAt }: AnalysisRange,
  expectedDate: CalendarDate | null,
): CoverageCaution[] => {
  const cautions: CoverageCaution[] = [];
  let coveredUntil = expectedDate === null ? null : getStartOfDate(expectedDate);
  for (const schedule of sortBy(schedules, ['startDate'])) {
    if (coveredUntil !== null && coveredUntil < getStartOfDate(schedule.startDate)) {
      const dates = {
        firstDate: addCalendarDays(toCalendarDate(coveredUntil - 1), 1),
        lastDate: addCalendarDays(schedule.startDate, -1),
      };
      if (wouldHaveDose(schedule, dates)) {
        cautions.push({ kind: 'uncoveredDates', ...dates });
      }
    }
    coveredUntil = Math.max(coveredUntil ?? start, getEndAt(schedule));
  }
  return cautions;
};

/** A single schedule on some weekdays omits the others on purpose. */
const findUncoveredWeekdays = (schedules: Schedule[]): CoverageCaution[] => {
  const weekdays = difference(
    ISO_WEEKDAYS,
    schedules.flatMap(schedule =>
      schedule.type === 'weekdays' ? schedule.weekdays : ISO_WEEKDAYS,
    ),
  );
  return schedules.length > 1 && weekdays.length > 0
    ? [{ kind: 'uncoveredWeekdays', weekdays }]
    : [];
};

/**
 * Finds the days that fall between `schedules`. `expectedDate` is the date of the next dose without
 * the edit, if any. The days from then until the first schedule count too.
 */
export const findUncoveredDays = (
  schedules: Schedule[],
  range: AnalysisRange,
  expectedDate: CalendarDate | null,
): CoverageCaution[] => {
  const openSchedules = schedules.filter(
    schedule => schedule.type !== 'prn' && range.getEndAt(schedule) > range.start,
  );
  return [
    ...findUncoveredDates(openSchedules, range, expectedDate),
    ...findUncoveredWeekdays(openSchedules),
  ];
};
