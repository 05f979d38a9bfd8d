import { millisecondsInDay } from 'date-fns/constants';
import { intersection, uniq } from 'es-toolkit';

import { toWallTime } from '../../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../../schedules/generateOccurrences';
import { countsFromLastDose, getPeriodMs } from '../../../schedules/schedule';
import { isTooClose } from '../../dose';
import type { Intake } from '../../limits/intake';
import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
import { getContinuationTime, wasAnsweredOrDue, wasLoggedAhead, type DoseSlot } from '../doseSlot';
import { limitCourses } from '../limitCourses';
import type { Segment } from '../segments';
import type { Change } from './change';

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
      !wasLoggedAhead(slot, startAt) &&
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
 * Removes the `newSlots` that are less than half the first one's usual gap after `lastDose`, or half
 * their own schedule's period if that is shorter. One that continues an unanswered dose is measured
 * by its own gap, so that the dose is not lost, and so are all after the first dose that stays.
 */
export const omitCloseSlots = (
  newSlots: DoseSlot[],
  { lastDose, keptSlots }: { lastDose: LastDose; keptSlots: DoseSlot[] },
  continuesUnansweredDose: (slot: DoseSlot) => boolean,
): DoseSlot[] => {
  const { scheduledAt, continuesFrom } = lastDose;
  // A dose can be taken days late, when the times directly after it are no longer replayed.
  const firstSlotStart = Math.max(scheduledAt, continuesFrom - millisecondsInDay / 2);
  const firstSlot = newSlots.find(slot => slot.scheduledAt >= firstSlotStart);
  let nextDoseAt =
    keptSlots.find(slot => slot.scheduledAt > scheduledAt && !slot.isOptional)?.scheduledAt ??
    Infinity;
  const getGapMs = (slot: DoseSlot) => {
    if (slot.scheduledAt > nextDoseAt) {
      return Math.min(slot.usualGapMs, slot.scheduledAt - nextDoseAt);
    }
    return firstSlot && slot.scheduledAt < nextDoseAt && !continuesUnansweredDose(slot)
      ? Math.min(firstSlot.usualGapMs, getPeriodMs(slot.schedule))
      : slot.usualGapMs;
  };

  return newSlots.filter(slot => {
    const isClose = isTooClose(continuesFrom, slot.scheduledAt, getGapMs(slot));
    nextDoseAt = isClose ? nextDoseAt : Math.min(nextDoseAt, slot.scheduledAt);
    return !isClose;
  });
};

/**
 * Removes the `newSlots` that, with `existingSlots`, would put more than one dose above the daily
 * count into 24 hours. The count is the old or the new one, whichever is larger.
 */
export const omitExcessSlots = (
  newSlots: DoseSlot[],
  { existingSlots, lastDose }: { existingSlots: DoseSlot[]; lastDose: LastDose },
  { facts, previous, segment }: Change,
): DoseSlot[] => {
  // Any later 24 hours hold only times of the new regimen.
  const limitEnd = Math.max(segment.startAt, lastDose.scheduledAt) + millisecondsInDay;
  const nearSlots = [...existingSlots, ...newSlots].filter(slot => slot.scheduledAt < limitEnd);
  const courseSlots = limitCourses(nearSlots.sort(compareByScheduledAt), facts, segment.endAt);
  let acceptedTimes = uniq(
    intersection(existingSlots, courseSlots)
      .filter(slot => wasAnsweredOrDue(slot, segment) || slot.scheduledAt >= segment.startAt)
      .map(slot => slot.scheduledAt),
  );

  return newSlots.filter(slot => {
    const { scheduledAt, schedule } = slot;
    if (scheduledAt >= limitEnd) {
      return true;
    }
    const dailyCounts = [previous.segment, segment].flatMap(
      ({ frequency, scheduleOffsetMinutes }) =>
        [scheduledAt - millisecondsInDay, scheduledAt, scheduledAt + millisecondsInDay].map(
          instant => frequency.getDailyCount(toWallTime(instant, scheduleOffsetMinutes)),
        ),
    );
    const maxCount = Math.ceil(Math.max(...dailyCounts)) + 1;
    const times = uniq([...acceptedTimes, scheduledAt]);
    const isInWindow = (time: number, end: number) => time <= end && time > end - millisecondsInDay;
    // An interval from the last dose is moved by its intakes, not by the change.
    const isExcess =
      !countsFromLastDose(schedule) &&
      times
        .filter(end => end < limitEnd && isInWindow(scheduledAt, end))
        .some(end => times.filter(time => isInWindow(time, end)).length > maxCount);
    acceptedTimes = isExcess || !courseSlots.includes(slot) ? acceptedTimes : times;
    return !isExcess;
  });
};
