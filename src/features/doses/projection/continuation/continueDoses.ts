import { difference, differenceBy, uniqBy } from 'es-toolkit';

import { compareByScheduledAt } from '../../../schedules/generateOccurrences';
import { isFinalMiss, wasAnsweredBy, type DoseSlot } from '../doseSlot';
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
    // A dose that was answered early becomes such a miss when its entry is deleted days later.
    ...oldDoses.openSlots.filter(slot => isFinalMiss(slot, change.facts)),
    ...acceptedSlots,
    // A course goes on when a later pause or correction takes a dose out of its count.
    ...differenceBy(times.surplusSlots, change.previous.omittedSlots, slot => slot.id).filter(
      slot => !hasPassed(slot),
    ),
    ...[...times.goneSlots, ...times.newSlots, ...times.surplusSlots].filter(slot =>
      wasAnsweredBy(slot, change.segment.endAt),
    ),
  ];
  return uniqBy(slots, slot => slot.id).sort(compareByScheduledAt);
};
