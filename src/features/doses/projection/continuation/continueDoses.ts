import { difference, unionBy } from 'es-toolkit';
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

  // A missed dose stays unless a new time continues it. An answered dose always stays.
  const missedSlots = difference(
    oldDoses.openSlots.filter(slot => slot.scheduledAt < change.segment.startAt),
    continuedSlots,
  );
  return unionBy(
    [...oldDoses.keptSlots, ...oldDoses.settledSlots, ...missedSlots, ...acceptedSlots],
    [...times.goneSlots, ...times.newSlots].filter(isAnswered),
    slot => slot.id,
  ).sort(compareByScheduledAt);
};
