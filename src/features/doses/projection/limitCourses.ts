import { countBy } from 'es-toolkit';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { countsFromLastDose } from '../../schedules/schedule';
import { getMissedAt } from '../dose';
import { getGapTiming } from './applyMinimumGap';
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
 * Returns true for a time of a course that had elapsed at the last sync, which recorded no miss. The
 * course had ended then, so a correction that extends it adds a coming dose instead.
 */
const hasElapsedAfterCourse = (
  slot: DoseSlot,
  { intakes, snoozeByDoseId, syncedAt }: DoseFacts,
): boolean => {
  const { id, outcome, isOptional, schedule, segment, scheduledAt, usualGapMs } = slot;
  // Correcting an earlier intake can remove such a miss, and Undo brings it back.
  const dependsOnIntake =
    countsFromLastDose(schedule) || scheduledAt < segment.startAt + usualGapMs;
  if (schedule.totalDoseCount === null || dependsOnIntake) {
    return false;
  }

  return (
    !outcome &&
    !isOptional &&
    !snoozeByDoseId.has(id) &&
    getMissedAt(getGapTiming(slot, null, intakes)) <= syncedAt
  );
};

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
    if (endAt > facts.syncedAt && hasElapsedAfterCourse(slot, facts)) {
      return false;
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
    // The outcomes after a change do not alter which doses were listed before it.
    const wasListed = slot.isOptional
      ? endAt !== Infinity
      : slot.outcome !== undefined && slot.segment.endAt !== Infinity;
    const isInCourse = wasListed || usedCount < (totalDoseCount ?? Infinity) + addedDoseCount;
    if (isInCourse && !slot.isOptional && !wasNeverAsked(slot, factsAtEnd)) {
      unansweredDates.push(slot.date);
    }
    return isInCourse;
  });
};
