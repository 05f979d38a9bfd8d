import { partition } from 'es-toolkit';
import { getMissedAt } from '../../dose';
import { wasAnsweredBy, wasAnsweredOrDue, type DoseSlot } from '../doseSlot';
import { isOnChangeDay, type Change } from './change';
import type { TimeComparison } from './compareTimes';
import { findLastDose, type LastDose } from './lastDose';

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

/** Gives a dose that was pending at the change the name and amount of `successor`. */
const applyRegimen = (slot: DoseSlot, successor: DoseSlot | undefined): DoseSlot => {
  if (!successor) {
    return slot;
  }
  const { segment, schedule, amount } = successor;
  const wasPending =
    segment.cause === 'edit'
      ? slot.isOptional || getMissedAt(slot) > segment.startAt
      : slot.scheduledAt >= segment.startAt;
  if (!wasPending || wasAnsweredBy(slot, segment.startAt)) {
    return slot;
  }
  return successor.scheduledAt === slot.scheduledAt && slot.scheduledAt > segment.savedAt
    ? { ...successor, wasAddedOnDate: slot.wasAddedOnDate }
    : { ...slot, segment, amount, ...(schedule.id === slot.schedule.id && { schedule }) };
};

/**
 * Decides which doses from before the change stay. On the day of an edit, the answered and due
 * ones whose time is gone stand for the earliest new times.
 */
export const retainOldDoses = (
  { oldSlots, keptPairs, goneSlots, newSlots }: TimeComparison,
  generatedSlots: DoseSlot[],
  { facts, segment }: Change,
): OldDoses => {
  const wasAskedFor = (slot: DoseSlot) => wasAnsweredOrDue(slot, segment);
  const lastDose = findLastDose(oldSlots, facts.intakes, segment);
  const [settledSlots, openSlots] = partition(
    goneSlots.filter(slot => !slot.isOptional || wasAskedFor(slot)),
    slot => wasAskedFor(slot) || slot.scheduledAt <= lastDose.scheduledAt,
  );

  const substitutes = settledSlots.filter(
    slot => isOnChangeDay(slot, segment) && wasAskedFor(slot),
  );
  const substitutedSlots = newSlots
    .filter(slot => isOnChangeDay(slot, segment) && slot.schedule.type !== 'hourInterval')
    .slice(0, segment.cause === 'zoneChange' ? 0 : substitutes.length);
  const findSuccessor = (slot: DoseSlot) =>
    substitutedSlots[substitutes.indexOf(slot)] ??
    generatedSlots.find(
      ({ schedule, date }) => schedule.id === slot.schedule.id && date >= slot.date,
    );

  return {
    lastDose,
    keptSlots: keptPairs.map(({ oldSlot, newSlot }) => applyRegimen(oldSlot, newSlot)),
    settledSlots: settledSlots.map(slot =>
      segment.cause === 'edit' ? applyRegimen(slot, findSuccessor(slot)) : slot,
    ),
    openSlots,
    substitutedSlots,
  };
};
