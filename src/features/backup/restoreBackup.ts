import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { noop } from 'es-toolkit';

import { insertRows } from '../../shared/database/insertRows';
import { resetDatabase } from '../../shared/database/migrateDatabase';
import { runSchemaTransaction } from '../../shared/database/runSchemaTransaction';
import { toSqlBoolean, type Database, type MedicationRow } from '../../shared/database/schema';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { DataServices, Services } from '../../shared/services/services';
import { SNOOZE_MINUTE_OPTIONS } from '../profile/profile';
import { countDoses, decodeDoseGroup } from './doseGroups';
import type { Backup } from './recordSchemas';

const MAX_SNOOZE_MS = minutesToMilliseconds(Math.max(...SNOOZE_MINUTE_OPTIONS));

const buildMedicationRows = (backup: Backup): MedicationRow[] =>
  backup.medication.map(record => {
    const row: MedicationRow = {
      ...record,
      wasRefillNotified: 0,
      // The sync treats the medication as saved at `createdAt`. It derives the doses from then on
      // from the schedules, whichever pending doses the file holds or lacks.
      dosesGeneratedThrough: null,
      dosesInvalidatedAt: backup.createdAt,
    };
    return row;
  });

const insertRecords = async (
  transaction: Database,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> => {
  await insertRows(transaction, 'medication', buildMedicationRows(backup));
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
  await runSchemaTransaction(database, async transaction => {
    await resetDatabase(transaction);
    await transaction
      .updateTable('profile')
      .set({ ...backup.profile, disclaimerAcceptedAt, lastBackupAt: backup.createdAt })
      .execute();
    await transaction.updateTable('syncState').set(backup.syncState).execute();
    await insertRecords(transaction, backup, onProgress);
    await clearOverlongSnoozes(transaction, Math.min(backup.createdAt, now));
  });
  // A rejection after the commit would skip the sync that schedules the restored reminders.
  await flagStorage.setFlag('theme', backup.profile.theme).catch(noop);
};
