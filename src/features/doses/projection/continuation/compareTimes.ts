import { millisecondsInDay } from 'date-fns/constants';
import {
  difference,
  differenceBy,
  groupBy,
  intersectionWith,
  isEqual,
  partition,
  xorBy,
} from 'es-toolkit';
import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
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
  /** The times after the end of a counted course. They displace no dose. */
  surplusSlots: DoseSlot[];
};

/** Returns the times after the last dose of each counted course that the change does not move. */
const listSurplusSlots = (generatedSlots: DoseSlot[], { previous, segment }: Change): DoseSlot[] =>
  intersectionWith(
    segment.regimen.schedules.filter(({ totalDoseCount }) => totalDoseCount !== null),
    previous.segment.regimen.schedules,
    isEqual,
  ).flatMap(course => {
    const isInCourse = (slot: DoseSlot) => slot.schedule.id === course.id;
    const lastDoseAt = previous.slots.findLast(isInCourse)?.scheduledAt ?? -Infinity;
    const isMoved =
      segment.cause === 'zoneChange' && lastDoseAt > segment.startAt - MAX_ZONE_SHIFT_MS;
    return isMoved
      ? []
      : generatedSlots.filter(slot => isInCourse(slot) && slot.scheduledAt > lastDoseAt);
  });

/** Returns true when the new first or last day of its schedule excludes `slot`. */
const isOutsidePeriod = (slot: DoseSlot, segment: Segment): boolean => {
  const schedule = segment.regimen.schedules.find(({ id }) => id === slot.schedule.id);
  const precedesPlannedEdit = segment.cause === 'plannedEdit' && slot.scheduledAt < segment.startAt;
  if (!schedule || isAnswered(slot) || precedesPlannedEdit) {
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
  const surplusSlots = listSurplusSlots(generatedSlots, change);
  const activeSlots = difference(generatedSlots, surplusSlots);
  const unchangedSlotById = findUnchangedSlots(oldSlots, activeSlots, segment);
  const keptPairs = oldSlots
    .filter(slot => !(hasOtherTimes && isProvisional(slot, segment)))
    .flatMap(oldSlot => {
      const newSlot = unchangedSlotById.get(oldSlot.id);
      return newSlot ? { oldSlot, newSlot } : [];
    });

  return {
    oldSlots,
    keptPairs,
    surplusSlots,
    goneSlots: oldSlots.filter(slot => !unchangedSlotById.has(slot.id)),
    newSlots: difference(
      differenceBy(activeSlots, hasOtherTimes ? [] : previous.omittedSlots, slot => slot.id),
      keptPairs.map(({ newSlot }) => newSlot),
    ),
  };
};
