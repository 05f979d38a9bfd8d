import { millisecondsInDay } from 'date-fns/constants';
import {
  difference,
  differenceBy,
  groupBy,
  intersectionWith,
  isEqual,
  partition,
  pull,
  xorBy,
} from 'es-toolkit';

import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
import { isAnswered, wasAnsweredBy, wasLoggedAhead, type DoseSlot } from '../doseSlot';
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
  /** The unanswered times that an earlier edit of this day added, whether they are kept or new. */
  provisionalSlots: DoseSlot[];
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
  // A time goes to its own schedule if that has it, whose amount can differ from another's.
  for (const needsSameSchedule of [true, false]) {
    for (const { id, schedule, scheduledAt } of oldSlots.filter(
      slot => !unchangedSlotById.has(slot.id),
    )) {
      const candidates = otherSlotsByTime[scheduledAt] ?? [];
      const slot = candidates.find(
        other => !needsSameSchedule || other.schedule.id === schedule.id,
      );
      if (slot) {
        unchangedSlotById.set(id, slot);
        pull(candidates, [slot]);
      }
    }
  }
  return unchangedSlotById;
};

/** Returns false when the change, such as a new name or amount, leaves all nearby times alone. */
const changesTimes = (generatedSlots: DoseSlot[], { previous, segment }: Change): boolean =>
  xorBy(previous.generatedSlots, generatedSlots, slot => slot.id).some(
    slot => Math.abs(slot.scheduledAt - segment.startAt) < 2 * millisecondsInDay,
  );

/** Returns true for an unanswered time that an earlier edit of its day added. */
const isProvisional = (slot: DoseSlot, segment: Segment): boolean =>
  segment.cause === 'edit' && slot.wasAddedOnDate && !wasAnsweredBy(slot, segment.startAt);

/**
 * Sorts the times into kept, gone and new. When the change moves any, the coming provisional ones and
 * those that were left out are new again, so that several saves have the result of one.
 */
export const compareTimes = (generatedSlots: DoseSlot[], change: Change): TimeComparison => {
  const { previous, segment } = change;
  const hasOtherTimes = changesTimes(generatedSlots, change);
  const oldSlots = previous.slots.filter(slot => !isOutsidePeriod(slot, segment));
  const surplusSlots = listSurplusSlots(generatedSlots, change);
  const activeSlots = difference(generatedSlots, surplusSlots);
  const unchangedSlotById = findUnchangedSlots(oldSlots, activeSlots, segment);
  const provisionalSlots = oldSlots.filter(slot => hasOtherTimes && isProvisional(slot, segment));
  const reopenedSlots = provisionalSlots.filter(
    slot => slot.isOptional || slot.scheduledAt > segment.startAt,
  );
  const keptPairs = difference(oldSlots, reopenedSlots).flatMap(oldSlot => {
    const newSlot = unchangedSlotById.get(oldSlot.id);
    return newSlot ? { oldSlot, newSlot } : [];
  });

  return {
    oldSlots,
    keptPairs,
    goneSlots: oldSlots.filter(
      slot => !unchangedSlotById.has(slot.id) && !wasLoggedAhead(slot, segment.startAt),
    ),
    newSlots: difference(
      differenceBy(activeSlots, hasOtherTimes ? [] : previous.omittedSlots, slot => slot.id),
      keptPairs.map(({ newSlot }) => newSlot),
    ),
    provisionalSlots: provisionalSlots.flatMap(({ id }) => unchangedSlotById.get(id) ?? []),
    surplusSlots,
  };
};
