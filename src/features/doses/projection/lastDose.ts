import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { uniq } from 'es-toolkit';

import { isTooClose } from '../dose';
import { getContinuationTime, wasAnsweredOrDue, type DoseSlot } from './doseSlot';
import type { Segment } from './segments';

/** The largest difference between two time zones. */
const MAX_ZONE_SHIFT_MS = hoursToMilliseconds(26);

/** The last dose that was answered or due at a change. The new times continue from it. */
export type LastDose = {
  slot: DoseSlot;
  /** Its scheduled time or the last intake, whichever is later. */
  continuesFrom: number;
};

/** `slots` is in time order. Returns undefined after more than a day of missed doses. */
export const findLastDose = (
  slots: DoseSlot[],
  changedAt: number,
  now: number,
): LastDose | undefined => {
  const lastPassedAt = slots.findLast(slot => slot.scheduledAt <= changedAt)?.scheduledAt ?? 0;
  const recentSlots = slots.filter(
    slot =>
      slot.scheduledAt >= lastPassedAt - MAX_ZONE_SHIFT_MS &&
      wasAnsweredOrDue(slot, changedAt, now),
  );
  const slot = recentSlots.at(-1);
  const times = recentSlots.map(recentSlot => getContinuationTime(recentSlot, changedAt));
  return slot && { slot, continuesFrom: Math.max(...times) };
};

/**
 * Removes the `newSlots` that are less than half the first one's usual gap after `lastDose`. One
 * that continues an unanswered dose is measured by its own gap, so that the dose is not lost.
 */
export const omitCloseSlots = (
  newSlots: DoseSlot[],
  { slot: lastSlot, continuesFrom }: LastDose,
  continuesUnansweredDose: (slot: DoseSlot) => boolean,
): DoseSlot[] => {
  const firstSlot = newSlots.find(slot => slot.scheduledAt >= lastSlot.scheduledAt);
  const shiftEnd = lastSlot.scheduledAt + MAX_ZONE_SHIFT_MS;
  const precedesDaysOff = (lastSlot.nextDoseAt ?? Infinity) > shiftEnd;

  return newSlots.filter(slot => {
    // Travel west must not repeat the doses of a day that days without doses follow.
    if (slot.segment.cause === 'zoneChange' && precedesDaysOff && slot.scheduledAt <= shiftEnd) {
      return continuesUnansweredDose(slot);
    }
    const { usualGapMs } = continuesUnansweredDose(slot) ? slot : (firstSlot ?? slot);
    return !isTooClose(continuesFrom, slot.scheduledAt, usualGapMs);
  });
};

/**
 * Removes the `newSlots` that, with `existingSlots`, would put more than one dose above the daily
 * count into 24 hours. The count is that of `previousSegment` or the new one, whichever is larger.
 */
export const omitExcessSlots = (
  newSlots: DoseSlot[],
  existingSlots: DoseSlot[],
  previousSegment: Segment,
): DoseSlot[] => {
  let acceptedTimes = uniq(existingSlots.map(slot => slot.scheduledAt));

  return newSlots.filter(({ scheduledAt, wallTime, segment }) => {
    if (scheduledAt >= segment.startAt + 2 * millisecondsInDay) {
      return true;
    }
    const dailyCounts = [previousSegment, segment].flatMap(({ frequency }) => [
      frequency.getDailyCount(wallTime - millisecondsInDay),
      frequency.getDailyCount(wallTime),
    ]);
    const maxCount = Math.ceil(Math.max(...dailyCounts)) + 1;
    const times = uniq([...acceptedTimes, scheduledAt]);
    const isInWindow = (time: number, end: number) => time <= end && time > end - millisecondsInDay;
    const isExcess = times
      .filter(end => isInWindow(scheduledAt, end))
      .some(end => times.filter(time => isInWindow(time, end)).length > maxCount);
    acceptedTimes = isExcess ? acceptedTimes : times;
    return !isExcess;
  });
};
