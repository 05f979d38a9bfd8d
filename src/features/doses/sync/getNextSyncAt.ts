import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { DataServices } from '../../../shared/services/services';
import { getDueAt, getEarliestTakeAt, getMissedAt } from '../dose';

/** Returns the next midnight, or an earlier instant at which a dose opens, falls due or is missed. */
export const getNextSyncAt = async ({ clock, database }: DataServices): Promise<number> => {
  const now = clock.getNow();
  const pendingTimes = await database
    .selectFrom('doseEvent')
    .select(['scheduledAt', 'snoozedUntil'])
    .distinct()
    .where('state', '=', 'pending')
    .where('scheduledAt', '<', addDays(now, 2).getTime())
    .$narrowType<{ scheduledAt: number }>()
    .execute();
  const transitionTimes = pendingTimes
    .flatMap(times => [getEarliestTakeAt(times), getDueAt(times), getMissedAt(times)])
    .filter(instant => instant > now);
  return Math.min(startOfDay(addDays(now, 1)).getTime(), ...transitionTimes);
};
