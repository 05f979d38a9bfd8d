import { sql } from 'kysely';

import { dropIndexes } from '../../shared/database/dropIndexes';
import { executeStatements } from '../../shared/database/executeStatements';
import { insertRows } from '../../shared/database/insertRows';
import { applyMigrations, resetDatabase } from '../../shared/database/migrateDatabase';
import { checkForeignKeys, runSchemaTransaction } from '../../shared/database/runSchemaTransaction';
import type { Database, DatabaseSchema } from '../../shared/database/schema';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { DataServices, Services } from '../../shared/services/services';
import { BackupError } from './backupFormat';
import { checkConsistency } from './checkConsistency';
import { countDoses, insertDoseGroup } from './doseGroups';
import type { Backup } from './readBackup';

type RestoreInput = { backup: Backup; onProgress?: ProgressListener };

const insertRecords = async (transaction: Database, { backup, onProgress }: RestoreInput) => {
  await transaction.updateTable('profile').set(backup.profile).execute();
  await transaction.updateTable('syncState').set(backup.syncState).execute();
  for (const [table, records] of Object.entries(backup.recordsByTable)) {
    await insertRows(transaction, table as keyof DatabaseSchema, records);
  }
  const reportProgress = createProgressReporter(countDoses(backup.doseGroups), onProgress);
  for (const group of backup.doseGroups) {
    await insertDoseGroup(transaction, group);
    await reportProgress(group.columns.id.length);
  }
};

/** The migration builds new indexes, so it needs none of those of version 1. */
const migrateVersion1 = async (transaction: Database, backupCreatedAt: number) => {
  // The migration would silently leave out a schedule whose medication is missing.
  await checkForeignKeys(transaction);
  // A backup omits the columns that date the last sync.
  await sql`
    update medication set dosesInvalidatedAt = ${backupCreatedAt} where status = 'active'
  `.execute(transaction);
  await applyMigrations(transaction);
};

/** Fills the tables of the backup's own version, and migrates them as an update of the app does. */
const replaceTables = async (transaction: Database, input: RestoreInput) => {
  const { version, createdAt } = input.backup;
  await resetDatabase(transaction, version);
  // Building an index once is faster than updating it for each dose.
  const indexStatements = await dropIndexes(transaction, 'doseEvent');
  await insertRecords(transaction, input);
  if (version === 1) {
    await migrateVersion1(transaction, createdAt);
  } else {
    await executeStatements(transaction, indexStatements);
    await applyMigrations(transaction);
  }
};

/** Sets the state that a backup does not hold. */
const markRestored = async (transaction: Database, { createdAt, profile }: Backup, now: number) => {
  await transaction
    .updateTable('profile')
    // Without an accepted disclaimer the app would return to onboarding.
    .set({ lastBackupAt: createdAt, disclaimerAcceptedAt: profile.disclaimerAcceptedAt ?? now })
    .execute();
  await transaction.updateTable('syncState').set({ restoredBackupAt: createdAt }).execute();
  await transaction.updateTable('streakState').set({ staleFromDate: '0000-01-01' }).execute();
};

/**
 * Replaces all data with `backup` in one transaction, or changes nothing. Records that contradict
 * each other cause a `BackupError`. The next sync rebuilds the derived data.
 */
export const restoreBackup = async (
  { clock, database, flagStorage, logger }: DataServices & Pick<Services, 'flagStorage' | 'logger'>,
  input: RestoreInput,
): Promise<void> => {
  try {
    await runSchemaTransaction(database, async transaction => {
      await replaceTables(transaction, input);
      await checkConsistency(transaction);
      await markRestored(transaction, input.backup, clock.getNow());
    });
  } catch (error) {
    const isConstraintFailure = String(error).includes('constraint failed');
    throw isConstraintFailure ? new BackupError('inconsistent', String(error)) : error;
  }
  // A rejection after the commit would skip the sync that schedules the restored reminders.
  await flagStorage
    .setFlag('theme', input.backup.profile.theme)
    .catch((error: unknown) => logger.logError('Saving the restored theme failed', error));
};
