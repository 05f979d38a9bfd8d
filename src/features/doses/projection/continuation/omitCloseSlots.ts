import { millisecondsInDay } from 'date-fns/constants';

import { getPeriodMs } from '../../../schedules/schedule';
import { isTooClose } from '../../dose';
import type { DoseSlot } from '../doseSlot';
import type { LastDose } from './lastDose';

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
