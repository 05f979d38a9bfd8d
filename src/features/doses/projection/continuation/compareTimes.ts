import { millisecondsInDay } from 'date-fns/constants';
import { difference, differenceBy, groupBy, partition, xorBy } from 'es-toolkit';
import { isAnswered, wasAnsweredOrDue, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';
import { getChangeDate, type Change } from './change';

export type TimeComparison = {
  /** The doses before the change, less those that a new first or last day excludes. */
  oldSlots: DoseSlot[];
  /** For each old dose whose time the change leaves alone, that time in the new segment. */
  keptPairs: { oldSlot: DoseSlot; newSlot: DoseSlot }[];
  /** The old doses whose time the new segment lacks. */
  goneSlots: DoseSlot[];
  /** The times that the change adds or moves. */
  newSlots: DoseSlot[];
};

/** Returns true when the new first or last day of its schedule excludes `slot`. */
const isOutsidePeriod = (slot: DoseSlot, segment: Segment): boolean => {
  const schedule = segment.regimen.schedules.find(({ id }) => id === slot.schedule.id);
  if (!schedule || isAnswered(slot)) {
    return false;
  }
  const { startDate, endDate } = schedule;
  return (
    (slot.date < startDate && slot.date >= getChangeDate(segment)) ||
    (endDate !== null && endDate !== slot.schedule.endDate && slot.date > endDate)
  );
};

/**
 * Maps the id of each of `oldSlots` whose time the change leaves alone to that time in
 * `generatedSlots`. An edit can hand a time to another schedule, which gives it another id.
 */
const findUnchangedSlots = (
  oldSlots: DoseSlot[],
  generatedSlots: DoseSlot[],
  { cause }: Segment,
): Map<string, DoseSlot> => {
  const oldIds = new Set(oldSlots.map(slot => slot.id));
  const [sameSlots, otherSlots] = partition(generatedSlots, slot => oldIds.has(slot.id));
  const unchangedSlotById = new Map(sameSlots.map(slot => [slot.id, slot]));
  const otherSlotsByTime = groupBy(
    cause === 'zoneChange' ? [] : otherSlots,
    slot => slot.scheduledAt,
  );
  for (const { id, scheduledAt } of oldSlots.filter(slot => !unchangedSlotById.has(slot.id))) {
    const slot = otherSlotsByTime[scheduledAt]?.shift();
    if (slot) {
      unchangedSlotById.set(id, slot);
    }
  }
  return unchangedSlotById;
};

/** Returns false when the change, such as a new name or amount, leaves all nearby times alone. */
const changesTimes = (generatedSlots: DoseSlot[], { previous, segment }: Change): boolean =>
  xorBy(previous.generatedSlots, generatedSlots, slot => slot.id).some(
    slot => Math.abs(slot.scheduledAt - segment.startAt) < 2 * millisecondsInDay,
  );

/** Returns true for a time that an earlier edit of the same day added, and that is not due yet. */
const isProvisional = (slot: DoseSlot, segment: Segment): boolean =>
  segment.cause === 'edit' &&
  slot.wasAddedOnDate &&
  (slot.isOptional || slot.scheduledAt > segment.startAt) &&
  !wasAnsweredOrDue(slot, segment);

/**
 * Sorts the times into kept, gone and new. When the change moves any, the provisional ones and
 * those that were left out are new again, so that several saves have the result of one.
 */
export const compareTimes = (generatedSlots: DoseSlot[], change: Change): TimeComparison => {
  const { previous, segment } = change;
  const hasOtherTimes = changesTimes(generatedSlots, change);
  const oldSlots = previous.slots.filter(slot => !isOutsidePeriod(slot, segment));
  const unchangedSlotById = findUnchangedSlots(oldSlots, generatedSlots, segment);
  const keptPairs = oldSlots
    .filter(slot => !(hasOtherTimes && isProvisional(slot, segment)))
    .flatMap(oldSlot => {
      const newSlot = unchangedSlotById.get(oldSlot.id);
      return newSlot ? { oldSlot, newSlot } : [];
    });

  return {
    oldSlots,
    keptPairs,
    goneSlots: oldSlots.filter(slot => !unchangedSlotById.has(slot.id)),
    newSlots: difference(
      differenceBy(generatedSlots, hasOtherTimes ? [] : previous.omittedSlots, slot => slot.id),
      keptPairs.map(({ newSlot }) => newSlot),
    ),
  };
};
