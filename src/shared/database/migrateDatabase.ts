import { sql } from 'kysely';

import { initialSchema } from './migrations/001-initialSchema';
import { doseFacts } from './migrations/002-doseFacts';
import type { Database } from './schema';

/** Each migration is a list of statements. Append new ones; a released migration never changes. */
const MIGRATIONS = [initialSchema, doseFacts];

/** The database was written by a later release than this one. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

const getDatabaseVersion = async (database: Database): Promise<number> => {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
};

/** Runs the migrations that follow `currentVersion` inside the caller's `transaction`. */
export const applyMigrations = async (
  transaction: Database,
  currentVersion: number,
): Promise<void> => {
  for (const statement of MIGRATIONS.slice(currentVersion).flat()) {
    await sql.raw(statement).execute(transaction);
  }
  await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
};

/** Brings the database to the current version in one transaction, or leaves it unchanged. */
export const migrateDatabase = (database: Database): Promise<void> =>
  database.transaction().execute(async transaction => {
    const version = await getDatabaseVersion(transaction);
    if (version > MIGRATIONS.length) {
      throw new NewerDatabaseError(version);
    }
    if (version < MIGRATIONS.length) {
      await applyMigrations(transaction, version);
    }
  });
