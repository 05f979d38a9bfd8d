import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { sortBy, zip } from 'es-toolkit';

import { compareByScheduledAt } from '../../schedules/generateOccurrences';
import type { ScheduledDose } from '../dose';

/** A time that moves across midnight by at most this much, such as 23:30 to 00:30, is one dose. */
const MAX_MOVE_ACROSS_MIDNIGHT_MS = hoursToMilliseconds(4);

type DoseTime = Pick<ScheduledDose, 'date' | 'scheduledAt'>;

const getDistanceMs = (removed: DoseTime, added: DoseTime): number =>
  Math.abs(removed.scheduledAt - added.scheduledAt);

const canBeSameDose = (removed: DoseTime, added: DoseTime): boolean =>
  removed.date === added.date || getDistanceMs(removed, added) <= MAX_MOVE_ACROSS_MIDNIGHT_MS;

/**
 * Decides which added times are removed times that have moved. Proximity selects the times that
 * get a partner; those are then paired in time order, so a shifted day keeps its sequence.
 */
export const pairMovedTimes = <Removed extends DoseTime, Added extends DoseTime>(
  removedTimes: Removed[],
  addedTimes: Added[],
): [Removed, Added][] => {
  const candidates = removedTimes.flatMap(removed =>
    addedTimes
      .filter(added => canBeSameDose(removed, added))
      .map(added => ({ removed, added, distanceMs: getDistanceMs(removed, added) })),
  );
  const pairedRemoved = new Set<Removed>();
  const pairedAdded = new Set<Added>();
  for (const { removed, added } of sortBy(candidates, ['distanceMs'])) {
    if (!pairedRemoved.has(removed) && !pairedAdded.has(added)) {
      pairedRemoved.add(removed);
      pairedAdded.add(added);
    }
  }
  return zip(
    [...pairedRemoved].sort(compareByScheduledAt),
    [...pairedAdded].sort(compareByScheduledAt),
  );
};
