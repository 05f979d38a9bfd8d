import { millisecondsInDay } from 'date-fns/constants';
import { intersection, uniq } from 'es-toolkit';

import { toWallTime } from '../../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../../schedules/generateOccurrences';
import { countsFromLastDose } from '../../../schedules/schedule';
import { wasAnsweredOrDue, type DoseSlot } from '../doseSlot';
import { limitCourses } from '../limitCourses';
import type { Change } from './change';
import type { LastDose } from './lastDose';

/** Returns the most doses that 24 hours around `instant` may hold: the larger daily count, plus one. */
const getMaxDoseCount = (instant: number, { previous, segment }: Change): number => {
  const instants = [instant - millisecondsInDay, instant, instant + millisecondsInDay];
  const dailyCounts = [previous.segment, segment].flatMap(({ frequency, scheduleOffsetMinutes }) =>
    instants.map(each => frequency.getDailyCount(toWallTime(each, scheduleOffsetMinutes))),
  );
  return Math.ceil(Math.max(...dailyCounts)) + 1;
};

const isInDayEndingAt = (end: number, instant: number): boolean =>
  instant <= end && instant > end - millisecondsInDay;

/** Removes the `newSlots` that, with `existingSlots`, would put too many doses into 24 hours. */
export const omitExcessSlots = (
  newSlots: DoseSlot[],
  { existingSlots, lastDose }: { existingSlots: DoseSlot[]; lastDose: LastDose },
  change: Change,
): DoseSlot[] => {
  const { facts, segment } = change;
  // Any later 24 hours hold only times of the new regimen.
  const limitEnd = Math.max(segment.startAt, lastDose.scheduledAt) + millisecondsInDay;
  const nearSlots = [...existingSlots, ...newSlots].filter(slot => slot.scheduledAt < limitEnd);
  const courseSlots = limitCourses(nearSlots.sort(compareByScheduledAt), facts, segment.endAt);
  const acceptedTimes = intersection(existingSlots, courseSlots)
    .filter(slot => wasAnsweredOrDue(slot, segment) || slot.scheduledAt >= segment.startAt)

    // A zone that was left is replayed at its last offset, so only an outcome has the exact time.
    .map(slot => slot.outcome?.scheduledAt ?? slot.scheduledAt);

  const exceedsMaximum = (scheduledAt: number) => {
    const maxCount = getMaxDoseCount(scheduledAt, change);
    const times = uniq([...acceptedTimes, scheduledAt]);
    return times
      .filter(end => isInDayEndingAt(end, scheduledAt))
      .some(end => times.filter(time => isInDayEndingAt(end, time)).length > maxCount);
  };

  return newSlots.filter(slot => {
    // An interval from the last dose is moved by its intakes, not by the change.
    const isExcess =
      slot.scheduledAt < limitEnd &&
      !countsFromLastDose(slot.schedule) &&
      exceedsMaximum(slot.scheduledAt);
    if (!isExcess && courseSlots.includes(slot)) {
      acceptedTimes.push(slot.scheduledAt);
    }
    return !isExcess;
  });
};
