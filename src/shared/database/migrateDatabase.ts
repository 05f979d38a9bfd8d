import { sql } from 'kysely';

import { createInitialSchema } from './migrations/001-initialSchema';
import { migrateToDoseFacts } from './migrations/002-doseFacts';
import { runSchemaTransaction } from './runSchemaTransaction';
import type { Database } from './schema';

/** Element `n` migrates version `n` to `n + 1`. Append only: a released migration never changes. */
const MIGRATIONS = [createInitialSchema, migrateToDoseFacts];

export const DATABASE_VERSION = MIGRATIONS.length;

/** The database was written by a later release than this one. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${DATABASE_VERSION}`);
  }
}

const getDatabaseVersion = async (database: Database): Promise<number> => {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
};

/** Migrates to `targetVersion` inside a `transaction` of `runSchemaTransaction`. */
export const applyMigrations = async (
  transaction: Database,
  targetVersion = DATABASE_VERSION,
): Promise<void> => {
  for (const migrate of MIGRATIONS.slice(await getDatabaseVersion(transaction), targetVersion)) {
    await migrate(transaction);
  }
  await sql`pragma user_version = ${sql.lit(targetVersion)}`.execute(transaction);
};

/** Replaces every table with the empty ones of `version`, inside a `runSchemaTransaction`. */
export const resetDatabase = async (
  transaction: Database,
  version = DATABASE_VERSION,
): Promise<void> => {
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' and name not like 'sqlite_%'
  `.execute(transaction);
  for (const { name } of tables) {
    await transaction.schema.dropTable(name).execute();
  }
  await sql`pragma user_version = 0`.execute(transaction);
  await applyMigrations(transaction, version);
};

/** Brings the database to the current version in one transaction, or leaves it unchanged. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  const version = await getDatabaseVersion(database);
  if (version > DATABASE_VERSION) {
    throw new NewerDatabaseError(version);
  }
  if (version < DATABASE_VERSION) {
    await runSchemaTransaction(database, applyMigrations);
  }
};
