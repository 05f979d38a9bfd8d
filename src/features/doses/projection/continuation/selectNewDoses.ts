import { difference, minBy, partition } from 'es-toolkit';

import { truncateToMinute } from '../../../../shared/time/wallTime';
import { isTooClose } from '../../dose';
import { listPausesAt } from '../doseFacts';
import { clampToStartDate, findPause, isFinalMiss, type DoseSlot } from '../doseSlot';
import { getChangeDate, isOnChangeDay, type Change } from './change';
import type { TimeComparison } from './compareTimes';
import { findCounterparts } from './findCounterparts';
import { omitCloseSlots } from './omitCloseSlots';
import { omitExcessSlots } from './omitExcessSlots';
import type { OldDoses } from './retainOldDoses';

type NewDoses = {
  /** The new times that become doses. */
  acceptedSlots: DoseSlot[];
  /** The open doses that one of `acceptedSlots` continues. */
  continuedSlots: DoseSlot[];
};

/** Returns true when travel brings back the local date and time of one of `settledSlots`. */
const isRepeatedByTravel = (slot: DoseSlot, settledSlots: DoseSlot[]): boolean =>
  settledSlots.some(
    ({ schedule, wallTime }) => schedule.id === slot.schedule.id && wallTime === slot.wallTime,
  );

/** Returns `passedSlots`, due at the change, unless the next of `otherSlots` would be too close. */
const listCatchUpSlots = (
  passedSlots: DoseSlot[],
  otherSlots: DoseSlot[],
  { facts, segment }: Change,
): DoseSlot[] => {
  const scheduledAt = truncateToMinute(segment.startAt);
  const nextSlot = minBy(
    otherSlots.filter(slot => slot.scheduledAt >= scheduledAt),
    slot => slot.scheduledAt,
  );
  if (nextSlot && isTooClose(scheduledAt, nextSlot.scheduledAt, nextSlot.usualGapMs)) {
    return [];
  }
  return passedSlots
    .map(slot => ({
      ...slot,
      scheduledAt,
      dueAt: Math.max(slot.dueAt, scheduledAt),
      date: clampToStartDate(getChangeDate(segment), slot.schedule),
    }))
    .filter(slot => !findPause(listPausesAt(facts, segment.startAt), slot));
};

/**
 * Decides which new times become doses: those that keep their distance from the last dose. Of the
 * times that have passed, the latest is due at once if it has moved, and added ones are optional.
 */
export const selectNewDoses = (
  { oldSlots, newSlots }: TimeComparison,
  { lastDose, keptSlots, settledSlots, openSlots, substitutedSlots }: OldDoses,
  change: Change,
): NewDoses => {
  const { facts, segment } = change;
  const { cause, startAt } = segment;
  const existingSlots = [...keptSlots, ...settledSlots];
  const candidates = difference(newSlots, substitutedSlots);
  const counterpartById = findCounterparts(candidates, { oldSlots, openSlots, segment });
  const isMoved = (slot: DoseSlot) => counterpartById.has(slot.id);
  const hasPassed = (slot: DoseSlot) => slot.scheduledAt < truncateToMinute(startAt);

  const eligibleSlots = omitCloseSlots(candidates, { lastDose, keptSlots }, isMoved).filter(
    slot => {
      const counterpart = counterpartById.get(slot.id);
      return counterpart
        ? !isFinalMiss(counterpart, facts)
        : !isRepeatedByTravel(slot, settledSlots);
    },
  );
  const [passedSlots, comingSlots] = partition(eligibleSlots, hasPassed);
  const [movedSlots, addedSlots] = partition(cause === 'plannedEdit' ? [] : passedSlots, isMoved);
  const lastPassedAt = newSlots.findLast(hasPassed)?.scheduledAt;
  const catchUpSlots = listCatchUpSlots(
    movedSlots.filter(slot => slot.scheduledAt === lastPassedAt),
    [...existingSlots, ...comingSlots],
    change,
  );

  const missedSlots = difference(openSlots.filter(hasPassed), [...counterpartById.values()]);
  const requiredSlots = omitExcessSlots(
    [...catchUpSlots, ...comingSlots],
    {
      existingSlots: [...existingSlots, ...missedSlots],
      lastDose,
    },
    change,
  );
  const optionalSlots = addedSlots
    .filter(slot => cause === 'edit' && slot.date === getChangeDate(segment))
    .map(slot => ({ ...slot, isOptional: true }));
  return {
    acceptedSlots: [...requiredSlots, ...optionalSlots].map(slot => ({
      ...slot,
      wasAddedOnDate: cause === 'edit' && isOnChangeDay(slot, segment),
    })),
    continuedSlots: requiredSlots.flatMap(slot => counterpartById.get(slot.id) ?? []),
  };
};
