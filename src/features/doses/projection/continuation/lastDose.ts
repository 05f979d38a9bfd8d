import { millisecondsInDay } from 'date-fns/constants';
import { dropWhile, uniq } from 'es-toolkit';

import { countsFromLastDose } from '../../../schedules/schedule';
import { isTooClose } from '../../dose';
import type { Intake } from '../../limits/intake';
import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
import { getContinuationTime, wasAnsweredOrDue, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';

/** The last dose that was answered or due at a change. The new times continue from it. */
export type LastDose = {
  scheduledAt: number;
  /** Its scheduled time or the last intake, whichever is later. */
  continuesFrom: number;
};

/** `slots` is in time order. After more than a day of missed doses, only the last intake counts. */
export const findLastDose = (slots: DoseSlot[], intakes: Intake[], segment: Segment): LastDose => {
  const { startAt } = segment;
  const lastPassedAt = slots.findLast(slot => slot.scheduledAt <= startAt)?.scheduledAt ?? 0;
  const recentSlots = slots.filter(
    slot =>
      getContinuationTime(slot, startAt) >= lastPassedAt - MAX_ZONE_SHIFT_MS &&
      wasAnsweredOrDue(slot, segment),
  );
  const earlierIntakes = intakes.filter(
    ({ id, scheduledAt, actedAt }) =>
      scheduledAt !== null && actedAt < startAt && !recentSlots.some(slot => slot.id === id),
  );
  // This can also be a dose that was taken early under a change for a later day.
  const { scheduledAt = null, actedAt = -Infinity } = earlierIntakes.at(-1) ?? {};
  const otherDoseAt = scheduledAt ?? -Infinity;
  const times = recentSlots.map(slot => getContinuationTime(slot, startAt));
  return {
    scheduledAt: Math.max(otherDoseAt, recentSlots.at(-1)?.scheduledAt ?? -Infinity),
    continuesFrom: Math.max(otherDoseAt, actedAt, ...times),
  };
};

/**
 * Removes the `newSlots` that are less than half the first one's usual gap after `lastDose`. One
 * that continues an unanswered dose is measured by its own gap, so that the dose is not lost, and
 * so are all after the first that stays.
 */
export const omitCloseSlots = (
  newSlots: DoseSlot[],
  { scheduledAt, continuesFrom }: LastDose,
  continuesUnansweredDose: (slot: DoseSlot) => boolean,
): DoseSlot[] => {
  const firstSlot = newSlots.find(slot => slot.scheduledAt >= scheduledAt);
  const isClose = (slot: DoseSlot, { usualGapMs }: DoseSlot) =>
    isTooClose(continuesFrom, slot.scheduledAt, usualGapMs);
  return dropWhile(newSlots, slot =>
    isClose(slot, continuesUnansweredDose(slot) ? slot : (firstSlot ?? slot)),
  ).filter(slot => !isClose(slot, slot));
};

/**
 * Removes the `newSlots` that, with `existingSlots`, would put more than one dose above the daily
 * count into 24 hours. The count is that of `previousSegment` or the new one, whichever is larger.
 */
export const omitExcessSlots = (
  newSlots: DoseSlot[],
  existingSlots: DoseSlot[],
  { previousSegment, lastDose }: { previousSegment: Segment; lastDose: LastDose },
): DoseSlot[] => {
  let acceptedTimes = uniq(existingSlots.map(slot => slot.scheduledAt));

  return newSlots.filter(({ scheduledAt, wallTime, schedule, segment }) => {
    // Any later 24 hours hold only times of the new regimen.
    const limitEnd = Math.max(segment.startAt, lastDose.scheduledAt) + millisecondsInDay;
    // An interval from the last dose is moved by its intakes, not by the change.
    if (scheduledAt >= limitEnd || countsFromLastDose(schedule)) {
      return true;
    }
    const dailyCounts = [previousSegment, segment].flatMap(({ frequency }) => [
      frequency.getDailyCount(wallTime - millisecondsInDay),
      frequency.getDailyCount(wallTime),
      frequency.getDailyCount(wallTime + millisecondsInDay),
    ]);
    const maxCount = Math.ceil(Math.max(...dailyCounts)) + 1;
    const times = uniq([...acceptedTimes, scheduledAt]);
    const isInWindow = (time: number, end: number) => time <= end && time > end - millisecondsInDay;
    const isExcess = times
      .filter(end => end < limitEnd && isInWindow(scheduledAt, end))
      .some(end => times.filter(time => isInWindow(time, end)).length > maxCount);
    acceptedTimes = isExcess ? acceptedTimes : times;
    return !isExcess;
  });
};
