import { sql } from 'kysely';

import { applyMigrations } from '../../shared/database/migrateDatabase';
import type { Database } from '../../shared/database/schema';

/** Returns the database to its state at first launch, inside the caller's `transaction`. */
export const resetDatabase = async (transaction: Database): Promise<void> => {
  // In reverse order of creation each table is dropped before those that it references, so no
  // cascade runs.
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite_%'
    order by rowid desc
  `.execute(transaction);
  for (const { name } of tables) {
    await transaction.schema.dropTable(name).execute();
  }
  await applyMigrations(transaction, 0);
};
