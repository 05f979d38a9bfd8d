import { partition, union } from 'es-toolkit';

import { getMissedAt } from '../../dose';
import { isAnswered, wasAnsweredBy, wasAnsweredOrDue, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';
import { isOnChangeDay, type Change } from './change';
import type { TimeComparison } from './compareTimes';
import { findLastDose, type LastDose } from './lastDose';
import { listSubstitutedSlots } from './listSubstitutedSlots';

export type OldDoses = {
  lastDose: LastDose;
  /** The doses whose time the change leaves alone. */
  keptSlots: DoseSlot[];
  /** The doses up to `lastDose` whose time is gone. They stay too. */
  settledSlots: DoseSlot[];
  /** The later doses whose time is gone. A new time can continue each of them. */
  openSlots: DoseSlot[];
  /** The new times for which one of `settledSlots` stands. */
  substitutedSlots: DoseSlot[];
};

const wasPending = (slot: DoseSlot, { cause, startAt }: Segment): boolean =>
  !wasAnsweredBy(slot, startAt) &&
  (cause === 'edit' ? slot.isOptional || getMissedAt(slot) > startAt : slot.scheduledAt >= startAt);

/** Gives a pending dose the minimum gap of `segment`, and the name and amount of its `successor`. */
const applyRegimen = (slot: DoseSlot, segment: Segment, successor?: DoseSlot): DoseSlot => {
  if (!wasPending(slot, segment)) {
    return slot;
  }
  if (!successor) {
    return { ...slot, limitSegment: segment };
  }
  if (successor.scheduledAt === slot.scheduledAt && slot.scheduledAt > segment.savedAt) {
    return { ...successor, wasAddedOnDate: slot.wasAddedOnDate };
  }
  const schedule = successor.schedule.id === slot.schedule.id ? successor.schedule : slot.schedule;
  return { ...slot, segment, limitSegment: segment, schedule, amount: successor.amount };
};

/**
 * Decides which doses from before the change stay. On the day of an edit, the answered and due
 * ones whose time is gone stand for the earliest new times.
 */
export const retainOldDoses = (
  { oldSlots, keptPairs, goneSlots, newSlots, provisionalSlots }: TimeComparison,
  generatedSlots: DoseSlot[],
  change: Change,
): OldDoses => {
  const { facts, segment } = change;
  const wasAskedFor = (slot: DoseSlot) => wasAnsweredOrDue(slot, segment);
  const lastDose = findLastDose(oldSlots, facts.intakes, segment);
  // A dose that is taken early under a change for a later day does not prolong the old regimen.
  const settledUntil =
    segment.cause === 'plannedEdit'
      ? Math.min(lastDose.scheduledAt, segment.startAt - 1)
      : lastDose.scheduledAt;
  const [settledSlots, openSlots] = partition(
    goneSlots.filter(
      slot => !slot.isOptional || wasAskedFor(slot) || segment.cause === 'plannedEdit',
    ),
    slot => wasAskedFor(slot) || slot.scheduledAt <= settledUntil,
  );

  const substitutes = settledSlots.filter(
    slot => isOnChangeDay(slot, segment) && wasAskedFor(slot),
  );
  const substitutedSlots = listSubstitutedSlots(
    union(newSlots, provisionalSlots),
    substitutes,
    change,
  );
  const findSuccessor = (slot: DoseSlot) =>
    substitutedSlots[substitutes.indexOf(slot)] ??
    generatedSlots.find(
      ({ schedule, date }) => schedule.id === slot.schedule.id && date >= slot.date,
    );

  return {
    lastDose,
    keptSlots: keptPairs
      .filter(({ newSlot }) => isAnswered(newSlot) || !substitutedSlots.includes(newSlot))
      .map(({ oldSlot, newSlot }) => applyRegimen(oldSlot, segment, newSlot)),
    settledSlots: settledSlots.map(slot =>
      segment.cause === 'edit' ? applyRegimen(slot, segment, findSuccessor(slot)) : slot,
    ),
    openSlots,
    substitutedSlots,
  };
};
