import { isRevisableMiss, type DoseFacts } from './doseFacts';
import type { DoseSlot } from './doseSlot';

/** Removes the doses that lie beyond the count of their course. `slots` is in time order. */
export const limitCourses = (slots: DoseSlot[], facts: DoseFacts): DoseSlot[] => {
  const unansweredDatesByScheduleId = new Map<string, string[]>();

  return slots.filter(slot => {
    const isSettled = slot.outcome
      ? !isRevisableMiss(slot.outcome, facts)
      : slot.scheduledAt < facts.settledBefore;
    if (isSettled) {
      return true;
    }
    const { id, startDate, totalDoseCount, addedDoseCount } = slot.schedule;
    const unansweredDates = unansweredDatesByScheduleId.get(id) ?? [];
    unansweredDatesByScheduleId.set(id, unansweredDates);
    // A later start date restarts the course.
    while ((unansweredDates[0] ?? startDate) < startDate) {
      unansweredDates.shift();
    }

    const usedCount =
      (slot.segment.regimen.outcomeCountByScheduleId[id] ?? 0) + unansweredDates.length;
    const isInCourse =
      slot.outcome !== undefined || usedCount < (totalDoseCount ?? Infinity) + addedDoseCount;
    if (isInCourse && !slot.isOptional) {
      unansweredDates.push(slot.date);
    }
    return isInCourse;
  });
};
