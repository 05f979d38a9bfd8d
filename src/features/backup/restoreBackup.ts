import { minutesToMilliseconds } from 'date-fns';
import { chunk, noop } from 'es-toolkit';
import type { InsertObject } from 'kysely';

import { ROWS_PER_INSERT } from '../../shared/database/limits';
import type { Database, DatabaseSchema, MedicationRow } from '../../shared/database/schema';
import type { DataServices, Services } from '../../shared/services/services';
import { SNOOZE_MINUTE_OPTIONS } from '../profile/profile';
import { createProgressReporter, type ProgressListener } from './createProgressReporter';
import { countDoses, decodeDoseGroup } from './doseGroups';
import type { Backup } from './recordSchemas';
import { resetDatabase } from './resetDatabase';

const MAX_SNOOZE_MS = minutesToMilliseconds(Math.max(...SNOOZE_MINUTE_OPTIONS));

const insertRows = async <Table extends keyof DatabaseSchema>(
  transaction: Database,
  table: Table,
  rows: InsertObject<DatabaseSchema, Table>[],
): Promise<void> => {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await transaction.insertInto(table).values(batch).execute();
  }
};

const insertRecords = async (
  transaction: Database,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> => {
  // The sync treats each medication as saved at `createdAt`. It derives the doses from then on from
  // the schedules, whichever pending doses the file holds or lacks.
  const medications = backup.medication.map((record): MedicationRow => ({
    ...record,
    wasRefillNotified: 0,
    dosesGeneratedThrough: null,
    dosesInvalidatedAt: backup.createdAt,
  }));
  await insertRows(transaction, 'medication', medications);
  await insertRows(transaction, 'schedule', backup.schedule);
  await insertRows(transaction, 'unpairedEdit', backup.unpairedEdit);
  await insertRows(transaction, 'note', backup.note);
  await insertRows(transaction, 'reading', backup.reading);

  const reportProgress = createProgressReporter(countDoses(backup.doseEvent), onProgress);
  for (const group of backup.doseEvent) {
    const doses = decodeDoseGroup(group);
    await insertRows(transaction, 'doseEvent', doses);
    await reportProgress(doses.length);
  }
};

/**
 * Clears each snooze that ends too long after `snapshotAt`, since it would suppress a reminder.
 * Validation accepts such a snooze, because setting the clock back produces one.
 */
const clearOverlongSnoozes = async (transaction: Database, snapshotAt: number): Promise<void> => {
  await transaction
    .updateTable('doseEvent')
    .set({ snoozedUntil: null })
    .where('state', '=', 'pending')
    .where('snoozedUntil', '>', snapshotAt + MAX_SNOOZE_MS)
    .execute();
};

/** Replaces all data with `backup` in one transaction. The next sync rebuilds the derived data. */
export const restoreBackup = async (
  { clock, database, flagStorage }: DataServices & Pick<Services, 'flagStorage'>,
  { backup, onProgress }: { backup: Backup; onProgress?: ProgressListener },
): Promise<void> => {
  const now = clock.getNow();
  // Without an accepted disclaimer the app would return to onboarding.
  const disclaimerAcceptedAt = backup.profile.disclaimerAcceptedAt ?? now;
  await database.transaction().execute(async transaction => {
    await resetDatabase(transaction);
    await transaction
      .updateTable('profile')
      .set({ ...backup.profile, disclaimerAcceptedAt })
      .execute();
    await transaction.updateTable('syncState').set(backup.syncState).execute();
    await insertRecords(transaction, backup, onProgress);
    await clearOverlongSnoozes(transaction, Math.min(backup.createdAt, now));
  });
  // A rejection after the commit would skip the sync that schedules the restored reminders.
  await flagStorage.setFlag('theme', backup.profile.theme).catch(noop);
};
