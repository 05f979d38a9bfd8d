import { countBy, isEqual } from 'es-toolkit';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { isRevisableMiss, MAX_ZONE_SHIFT_MS, type DoseFacts } from './doseFacts';
import { wasNeverAsked, type DoseSlot } from './doseSlot';
import type { Segment } from './segments';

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
    const isInCourse =
      slot.outcome !== undefined || usedCount < (totalDoseCount ?? Infinity) + addedDoseCount;
    // Until the change at `endAt`, the misses that it has replaced count too.
    const isUncounted =
      endAt === Infinity ? wasNeverAsked(slot, facts) : slot.scheduledAt < facts.settledBefore;
    if (isInCourse && !slot.isOptional && !isUncounted) {
      unansweredDates.push(slot.date);
    }
    return isInCourse;
  });
};

/** Removes the times of courses that ended well before a change, so that they displace no dose. */
export const omitFinishedCourses = (
  generatedSlots: DoseSlot[],
  previousSlots: DoseSlot[],
  previousSegment: Segment | undefined,
): DoseSlot[] => {
  if (!previousSegment) {
    return generatedSlots;
  }
  const { regimen, endAt } = previousSegment;
  const recentSlots = previousSlots.filter(slot => slot.scheduledAt > endAt - MAX_ZONE_SHIFT_MS);
  const finishedCourses = regimen.schedules.filter(
    ({ id, totalDoseCount }) =>
      totalDoseCount !== null && !recentSlots.some(slot => slot.schedule.id === id),
  );
  return generatedSlots.filter(
    slot => !finishedCourses.some(course => isEqual(course, slot.schedule)),
  );
};
