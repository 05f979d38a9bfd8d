import { countBy } from 'es-toolkit';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { isRevisableMiss, type DoseFacts } from './doseFacts';
import { wasNeverAsked, type DoseSlot } from './doseSlot';

/** Counts, by schedule, the final outcomes of the doses that the change at `endAt` brought. */
const countLaterOutcomes = (slots: DoseSlot[], facts: DoseFacts, endAt: number) =>
  countBy(
    [...facts.outcomeById.values()].filter(
      outcome =>
        outcome.scheduledAt >= truncateToMinute(endAt) &&
        !isRevisableMiss(outcome, facts) &&
        !slots.some(({ id }) => id === outcome.id),
    ),
    outcome => String(outcome.scheduleId),
  );

/**
 * Removes the doses that lie beyond the count of their course. `slots` is in time order, and holds
 * the doses as they were planned until the change at `endAt`.
 */
export const limitCourses = (slots: DoseSlot[], facts: DoseFacts, endAt: number): DoseSlot[] => {
  const laterCountByScheduleId = countLaterOutcomes(slots, facts, endAt);
  // Until the change at `endAt`, the misses that it has replaced count too.
  const factsAtEnd = { ...facts, syncedAt: Math.min(facts.syncedAt, endAt) };
  const unansweredDatesByScheduleId = new Map<string, string[]>();

  return slots.filter(slot => {
    if (slot.outcome && !isRevisableMiss(slot.outcome, facts)) {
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
      (slot.segment.regimen.outcomeCountByScheduleId[id] ?? 0) -
      (laterCountByScheduleId[id] ?? 0) +
      unansweredDates.length;
    const isInCourse = usedCount < (totalDoseCount ?? Infinity) + addedDoseCount;
    if (isInCourse && !slot.isOptional && !wasNeverAsked(slot, factsAtEnd)) {
      unansweredDates.push(slot.date);
    }
    return isInCourse;
  });
};
