import { millisecondsInDay } from 'date-fns/constants';

import { getStartOfNextDate } from '../../shared/time/calendarDate';
import { isRequired } from '../doses/dose';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { projectDoses } from '../doses/projection/projectDoses';
import { listOccurrences } from '../schedules/listOccurrences';
import { MAX_PERIOD_DAYS, type Schedule } from '../schedules/schedule';

const MAX_PROJECTION_MS = 5 * MAX_PERIOD_DAYS * millisecondsInDay;

/** `lastDoseAt` is null when no dose remains. */
export type CourseProjection = { remainingCount: number; lastDoseAt: number | null };

const getTimeCount = (schedule: Schedule): number =>
  'times' in schedule ? schedule.times.length : 1;

/** Returns an instant after the last dose of a counted `schedule`, unless that is too far ahead. */
const findUpperBound = (schedule: Schedule, start: number): number | undefined => {
  if (schedule.totalDoseCount === null) {
    return undefined;
  }
  // A change can leave out a day's dose times, which moves the end of the course.
  const count = schedule.totalDoseCount + schedule.addedDoseCount + getTimeCount(schedule) + 1;
  const range = { start, end: start + MAX_PROJECTION_MS };
  return listOccurrences(schedule, range, count)[count - 1]?.scheduledAt;
};

/**
 * Projects the rest of each counted course among `schedules`, which apply from `effectiveFrom`, by
 * schedule id. A course whose end cannot be dated has no entry.
 */
export const projectCourses = (
  facts: DoseFacts,
  schedules: Schedule[],
  { now, effectiveFrom }: { now: number; effectiveFrom: number },
): Record<string, CourseProjection> => {
  const { pauses, status } = facts.medication;
  const resumeTimes = pauses.map(({ lastDate }) =>
    lastDate === null ? Infinity : getStartOfNextDate(lastDate),
  );
  const start = Math.max(effectiveFrom, ...resumeTimes);
  if (status === 'archived' || start === Infinity) {
    return {};
  }
  const courses = schedules.flatMap(schedule => {
    const end = findUpperBound(schedule, start);
    return end === undefined ? [] : { schedule, end };
  });
  const end = Math.max(now, ...courses.map(course => course.end));
  const doses = projectDoses(facts, now, { end }).filter(isRequired);
  return Object.fromEntries(
    courses.map(({ schedule: { id, startDate } }) => {
      const courseDoses = doses.filter(dose => dose.scheduleId === id && dose.date >= startDate);
      const lastDoseAt = courseDoses.at(-1)?.scheduledAt ?? null;
      return [id, { remainingCount: courseDoses.length, lastDoseAt }];
    }),
  );
};
