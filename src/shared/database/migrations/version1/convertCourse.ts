import { daysInWeek, millisecondsInHour } from 'date-fns/constants';
import { differenceBy, dropRight, intersectionBy } from 'es-toolkit';
import { sql } from 'kysely';

import { addCalendarDays, getDateAtOffset, type CalendarDate } from '../../../time/calendarDate';
import { fromWallTime } from '../../../time/wallTime';
import type { Database } from '../../schema';
import { getIntervalDays } from './convertSchedule';
import type { Version1Schedule } from './rows';

export type DoseTime = { id: string; date: CalendarDate; scheduledAt: number };

type CourseDose = {
  id: string;
  scheduleId: string;
  date: CalendarDate;
  state: string;
  isOptional: 0 | 1;
};

type CourseState = {
  storedDoses: CourseDose[];
  /** Version 1 would not have asked for a dose time before this instant that has no row. */
  elapsedBefore: number;
  utcOffsetMinutes: number | null;
};

/** Lists the doses of each counted course in date order. */
export const listCourseDoses = async (transaction: Database): Promise<CourseDose[]> => {
  const { rows } = await sql<CourseDose>`
    select dose.id, schedule.id as scheduleId, date, state, isOptional
    from schedule join version1Dose as dose on dose.id between schedule.id || '/' and schedule.id || '/~'
    where totalDoseCount is not null
    order by date
  `.execute(transaction);
  return rows;
};

const isDoseDay = (row: Version1Schedule, dayIndex: number): boolean => {
  const weekday = (new Date(row.startDate).getUTCDay() + dayIndex) % daysInWeek || daysInWeek;
  const onDayCount = row.cycleOnDays ?? 1;
  switch (row.type) {
    case 'weekdays':
      return (JSON.parse(row.weekdays) as number[]).includes(weekday);
    case 'cycle':
      return dayIndex % (onDayCount + (row.cycleOffDays ?? 0)) < onDayCount;
    case 'interval':
      return dayIndex % (getIntervalDays(row) ?? 1) === 0;
    default:
      return true;
  }
};

function* generateClockTimes(
  row: Version1Schedule,
  utcOffsetMinutes: number | null,
): Iterable<DoseTime> {
  const times = JSON.parse(row.times) as string[];
  for (let dayIndex = 0; ; dayIndex++) {
    for (const time of isDoseDay(row, dayIndex) ? times : []) {
      const date = addCalendarDays(row.startDate, dayIndex);
      const scheduledAt = fromWallTime(Date.parse(`${date}T${time}Z`), utcOffsetMinutes);
      yield { id: `${row.id}/${date}T${time}`, date, scheduledAt };
    }
  }
}

function* generateElapsedTimes(
  row: Version1Schedule,
  utcOffsetMinutes: number | null,
): Iterable<DoseTime> {
  const { id, startDate } = row;
  const intervalMs = (row.intervalHours ?? 0) * millisecondsInHour;
  for (let scheduledAt = row.intervalStartAt ?? 0; ; scheduledAt += intervalMs) {
    const date = getDateAtOffset(scheduledAt, utcOffsetMinutes);
    yield { id: `${id}/${scheduledAt}`, date: date < startDate ? startDate : date, scheduledAt };
  }
}

/**
 * Version 1 counted a course in dose times, and version 2 counts outcomes. Returns what leaves the
 * same doses to come: `unknownTimes` for elapsed times that were never asked for, and a
 * `countChange` for outcomes whose times an edit has moved into or out of the course.
 */
export const convertCourse = (
  row: Version1Schedule,
  { storedDoses, elapsedBefore, utcOffsetMinutes }: CourseState,
): { unknownTimes: DoseTime[]; countChange: number } => {
  if (row.totalDoseCount === null || row.type === 'prn') {
    return { unknownTimes: [], countChange: 0 };
  }

  const lastStoredDate = storedDoses.at(-1)?.date ?? '';
  const countsHours = row.type === 'interval' && getIntervalDays(row) === null;
  const generateDoseTimes = countsHours ? generateElapsedTimes : generateClockTimes;
  const courseTimes: DoseTime[] = [];
  for (const time of generateDoseTimes(row, utcOffsetMinutes)) {
    const isUngenerated = time.scheduledAt >= elapsedBefore && time.date > lastStoredDate;
    if (isUngenerated || courseTimes.length === row.totalDoseCount) {
      break;
    }
    courseTimes.push(time);
  }

  const askedDoses = storedDoses.filter(dose => dose.state !== 'pending' || !dose.isOptional);
  const outcomes = storedDoses.filter(dose => dose.state !== 'pending');
  const countedOutcomes = outcomes.filter(dose => dose.date >= row.startDate);
  const unaskedTimes = differenceBy(courseTimes, askedDoses, ({ id }) => id);
  const excessCount =
    countedOutcomes.length - intersectionBy(outcomes, courseTimes, ({ id }) => id).length;
  const unknownTimes = dropRight(unaskedTimes, Math.max(0, excessCount));
  return { unknownTimes, countChange: excessCount + unknownTimes.length - unaskedTimes.length };
};
