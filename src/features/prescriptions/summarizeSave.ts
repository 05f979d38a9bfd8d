import type { DataServices } from '../../shared/services/services';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { getStartOfDate, getStartOfNextDate, toCalendarDate } from '../../shared/time/calendarDate';
import { isRequired, type ProjectedDose } from '../doses/dose';
import { projectDoses } from '../doses/projection/projectDoses';
import { analyzeDosage, type DosageCaution } from '../medications/form/analyzeDosage';
import { findUncoveredDays, type CoverageCaution } from '../medications/form/findUncoveredDays';
import { getChangeDate } from '../medications/form/scheduleStart';
import type { Medication } from '../medications/medication';
import { generateOccurrences } from '../schedules/generateOccurrences';
import { listOccurrences } from '../schedules/listOccurrences';
import { getEndDate, type Schedule } from '../schedules/schedule';
import { previewSave } from './previewSave';
import { projectCourses, type CourseProjection } from './projectCourses';
import type { MedicationInput } from './saveMedication';

export type SaveSummary = {
  medication: Medication;
  nextDose: ProjectedDose | null;
  /** The first dose from `effectiveDate` on. Null for an edit that applies now. */
  firstChangedDose: ProjectedDose | null;
  courseByScheduleId: Record<string, CourseProjection>;
  /** The first dose time that the coming end of the last schedule cuts off. Null without one. */
  continuationAt: number | null;
  cautions: (DosageCaution | CoverageCaution)[];
};

const getEndAt = (schedule: Schedule, course?: CourseProjection): number => {
  if (course) {
    return course.lastDoseAt === null ? -Infinity : course.lastDoseAt + 1;
  }
  const endDate = getEndDate(schedule);
  return endDate === null ? Infinity : getStartOfNextDate(endDate);
};

const findContinuationAt = (schedule: Schedule, endAt: number, start: number): number | null => {
  if (endAt === Infinity || endAt <= start) {
    return null;
  }
  // Only an interval in hours can start partway through a day.
  const nextDayAt = getStartOfNextDate(toCalendarDate(endAt - 1));
  const [occurrence] = generateOccurrences(
    { ...schedule, endDate: null },
    schedule.type === 'hourInterval' ? endAt : nextDayAt,
  );
  return occurrence?.scheduledAt ?? nextDayAt;
};

const findFirstDoseDate = (schedules: Schedule[], start: number): CalendarDate | null => {
  const instants = schedules
    .flatMap(schedule => listOccurrences(schedule, { start, end: Infinity }, 1))
    .map(occurrence => occurrence.scheduledAt);
  return instants.length > 0 ? toCalendarDate(Math.min(...instants)) : null;
};

/** Returns what saving `input` over `stored` now would lead to. */
export const summarizeSave = async (
  services: DataServices,
  input: MedicationInput,
  stored: Medication | undefined,
): Promise<SaveSummary> => {
  const facts = await previewSave(services, input);
  const now = services.clock.getNow();
  const changeDate = getChangeDate(input.effectiveDate, toCalendarDate(now));
  const start = getStartOfDate(changeDate);
  const isLater = start > now;
  const effectiveFrom = Math.max(now, start);
  const { medication } = facts;
  const { schedules } = isLater ? (medication.comingRegimen ?? medication) : medication;

  const doses = projectDoses(facts, now, { end: effectiveFrom, extraCount: 1 }).filter(isRequired);
  const courseByScheduleId = projectCourses(facts, schedules, { now, effectiveFrom });
  const range = {
    start,
    getEndAt: (schedule: Schedule) => getEndAt(schedule, courseByScheduleId[schedule.id]),
  };
  const lastSchedule = schedules.at(-1);
  return {
    medication,
    nextDose: doses[0] ?? null,
    firstChangedDose: doses.find(dose => isLater && dose.scheduledAt >= start) ?? null,
    courseByScheduleId,
    continuationAt: lastSchedule
      ? findContinuationAt(lastSchedule, range.getEndAt(lastSchedule), start)
      : null,
    cautions: [
      ...findUncoveredDays(
        schedules,
        range,
        findFirstDoseDate(stored?.schedules ?? [], effectiveFrom),
      ),
      ...analyzeDosage({ ...input, schedules }, range),
    ],
  };
};
