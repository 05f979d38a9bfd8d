import { sql } from 'kysely';

import type { Database } from '../../../shared/database/schema';
import { MIN_DATE, type CalendarDate, type Period } from '../../../shared/time/calendarDate';
import { expandTaper } from '../../schedules/expandTaper';
import type { Schedule } from '../../schedules/schedule';

/** A counted course that had all of its doses by the end of the regimen `regimenId`. */
export type CompletedCourse = { regimenId: number; scheduleId: string; lastDate: CalendarDate };

export type SchedulePeriod = Period & { schedule: Schedule; isCompleted: boolean };

export const listCompletedCourses = async (database: Database): Promise<CompletedCourse[]> => {
  // The cross joins and the bound on `scheduledAt` restrict the search to the doses of each course.
  const { rows } = await sql<CompletedCourse>`
    select regimen.id as regimenId, scheduleId, max(date) as lastDate
    from regimen cross join json_each(schedules) as schedule cross join doseEvent as courseDose
    where schedule.value ->> 'totalDoseCount' is not null
      and courseDose.medicationId = regimen.medicationId
      and scheduledAt > unixepoch(schedule.value ->> 'startDate', '-1 day') * 1000
      and date >= schedule.value ->> 'startDate'
      and scheduleId = schedule.value ->> 'id'
      and courseDose.regimenId <= regimen.id and state != 'pending'
    group by regimen.id, scheduleId
    having count(*) >= (schedule.value ->> 'totalDoseCount') + (schedule.value ->> 'addedDoseCount')
  `.execute(database);
  return rows;
};

/** Returns the dates of each of `schedules`, and of each step of a taper. */
export const listSchedulePeriods = (
  { regimenId, schedules }: { regimenId: number; schedules: Schedule[] },
  completedCourses: CompletedCourse[],
): SchedulePeriod[] =>
  schedules.flatMap(expandTaper).map(schedule => {
    const course = completedCourses.find(
      candidate => candidate.regimenId === regimenId && candidate.scheduleId === schedule.id,
    );
    return {
      schedule,
      firstDate: schedule.type === 'prn' ? MIN_DATE : schedule.startDate,
      lastDate: course?.lastDate ?? schedule.endDate,
      isCompleted: course !== undefined,
    };
  });
