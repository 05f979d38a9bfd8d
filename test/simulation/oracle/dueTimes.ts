import { hoursToMilliseconds } from 'date-fns';

import { getStartOfMinute } from './localTime';
import type { ObservedMedication, ScheduledDose } from './model';
import { isDisplaced, type Occurrence } from './occurrences';
import { getDailyCount } from './usualGaps';

export const EARLY_TAKE_WINDOW_MS = hoursToMilliseconds(2);
export const MISSED_TIMEOUT_MS = hoursToMilliseconds(2);

export type DueTime = { dueAt: number; isReminded: boolean };

/** Applies the snooze and the minimum gap to the dose at `at`. */
export const getDueTime = (
  medication: ObservedMedication,
  { at, passedAt = at, segment }: Pick<Occurrence, 'at' | 'passedAt' | 'segment'>,
  listedDose?: ScheduledDose,
): DueTime => {
  const { doses, intakes } = medication;
  const snoozedUntil = listedDose?.snoozedUntil ?? null;
  const usualTime = { dueAt: Math.max(at, snoozedUntil ?? at), isReminded: true };
  const { minGapHours } = segment.regimen;
  if (minGapHours === null) {
    return usualTime;
  }
  const getGapEnd = (actedAt: number) =>
    getStartOfMinute(actedAt) + hoursToMilliseconds(minGapHours);
  const delayingIntakes = intakes.filter(
    ({ actedAt, scheduledAt }) => getGapEnd(actedAt) > usualTime.dueAt && scheduledAt !== at,
  );
  if (delayingIntakes.length === 0 || minGapHours * getDailyCount(segment, passedAt) >= 24) {
    return usualTime;
  }
  const nextDose = doses.find(dose => dose.scheduledAt > at && !isDisplaced(medication, dose));
  const halfwayAt = (at + (nextDose?.scheduledAt ?? Infinity)) / 2;
  let dueTime = usualTime;
  for (const { actedAt } of delayingIntakes) {
    if (actedAt < dueTime.dueAt + MISSED_TIMEOUT_MS) {
      dueTime =
        getGapEnd(actedAt) <= halfwayAt
          ? { dueAt: getGapEnd(actedAt), isReminded: true }
          : { ...usualTime, isReminded: snoozedUntil !== null };
    }
  }
  return dueTime;
};
