import { resetDatabase } from '../../shared/database/migrateDatabase';
import { runSchemaTransaction } from '../../shared/database/runSchemaTransaction';
import type { Services } from '../../shared/services/services';

/** Deletes the records, cached files, notifications and flags. If it rejects, every record stays. */
export const deleteAllData = async ({
  database,
  fileSystem,
  flagStorage,
  notifier,
}: Services): Promise<void> => {
  await fileSystem.deleteCachedFiles();
  await runSchemaTransaction(database, resetDatabase);
  // A rejection after the commit would skip the sync and leave deleted data on the screens. That
  // sync also cancels the reminders, and onboarding restarts from the empty profile alone.
  await Promise.allSettled([notifier.cancelAll(), flagStorage.clearFlags()]);
};
