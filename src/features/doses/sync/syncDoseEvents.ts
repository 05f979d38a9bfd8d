import type { Database } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import { addCalendarDays, toCalendarDate, toInstantRange } from '../../../shared/time/calendarDate';
import { attachSchedules } from '../../medications/medicationQueries';
import { getLastStoredDate, MISSED_TIMEOUT_MS } from '../dose';
import { DUE_AT_SQL } from '../doseQueries';
import { insertNewDoses } from '../doseRows';
import { generateDoses } from '../generateDoses';
import { followClockSetBack } from './followClockSetBack';
import { followTimeZone } from './followTimeZone';
import { regenerateActiveDoses, regenerateInvalidatedDoses } from './regenerateDoses';

/** Stores the doses of every date since the last sync, however long ago that was. */
const extendStoredDoses = async (transaction: Database, now: number): Promise<void> => {
  const lastDate = getLastStoredDate(now);
  const rows = await transaction
    .selectFrom('medication')
    .selectAll()
    .where('status', '=', 'active')
    .where('dosesGeneratedThrough', '<', lastDate)
    .execute();
  for (const medication of await attachSchedules(transaction, rows)) {
    const firstDate = addCalendarDays(medication.dosesGeneratedThrough ?? lastDate, 1);
    await insertNewDoses(
      transaction,
      generateDoses(medication, toInstantRange({ firstDate, lastDate })),
    );
    await transaction
      .updateTable('medication')
      .set({ dosesGeneratedThrough: lastDate })
      .where('id', '=', medication.id)
      .execute();
  }
};

const expirePendingDoses = async (transaction: Database, now: number): Promise<void> => {
  await transaction
    .deleteFrom('doseEvent')
    .where('state', '=', 'pending')
    .where('scheduledAt', '<', now)
    .where('isOptional', '=', 1)
    .where('date', '<', toCalendarDate(now))
    .execute();
  await transaction
    .updateTable('doseEvent')
    .set({ state: 'missed' })
    .where('state', '=', 'pending')
    .where('isOptional', '=', 0)
    .where('scheduledAt', '<=', now - MISSED_TIMEOUT_MS)
    .where(DUE_AT_SQL, '<=', now - MISSED_TIMEOUT_MS)
    .execute();
};

/** Derives the pending and missed doses from the schedules and the clock. It is idempotent. */
export const syncDoseEvents = ({ clock, database }: DataServices): Promise<void> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const wasClockSetBack = await followClockSetBack(transaction, now);
    const hasZoneChanged = await followTimeZone(transaction, clock.getTimeZone(), now);
    await regenerateInvalidatedDoses(transaction, now);
    await extendStoredDoses(transaction, now);
    if (wasClockSetBack || hasZoneChanged) {
      // A date that was over at the last edit, and so was left as it was, can be current again.
      await regenerateActiveDoses(transaction, now);
    }
    await expirePendingDoses(transaction, now);
  });
