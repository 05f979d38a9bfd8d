import { difference, uniqBy } from 'es-toolkit';
import { compareByScheduledAt } from '../../../schedules/generateOccurrences';
import { isAnswered, type DoseSlot } from '../doseSlot';
import type { Change } from './change';
import { compareTimes } from './compareTimes';
import { retainOldDoses } from './retainOldDoses';
import { selectNewDoses } from './selectNewDoses';

/**
 * Joins the doses before a change with `generatedSlots`, the times of the new segment as if it had
 * always applied. No dose is asked for twice, and none is lost.
 */
export const continueDoses = (generatedSlots: DoseSlot[], change: Change): DoseSlot[] => {
  const times = compareTimes(generatedSlots, change);
  const oldDoses = retainOldDoses(times, generatedSlots, change);
  const { acceptedSlots, continuedSlots } = selectNewDoses(times, oldDoses, change);

  const hasPassed = (slot: DoseSlot) => slot.scheduledAt < change.segment.startAt;
  const slots = [
    ...oldDoses.keptSlots,
    ...oldDoses.settledSlots,
    // A missed dose stays unless a new time continues it.
    ...difference(oldDoses.openSlots.filter(hasPassed), continuedSlots),
    ...acceptedSlots,
    // A course goes on when a later pause or correction takes a dose out of its count.
    ...times.surplusSlots.filter(slot => !hasPassed(slot)),
    ...[...times.goneSlots, ...times.newSlots, ...times.surplusSlots].filter(isAnswered),
  ];
  return uniqBy(slots, slot => slot.id).sort(compareByScheduledAt);
};
