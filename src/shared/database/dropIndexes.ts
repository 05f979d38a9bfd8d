import { sql } from 'kysely';

import { executeStatements } from './executeStatements';
import type { Database } from './schema';

/** Drops the indexes and triggers of `table`, and returns the statements that recreate them. */
export const dropIndexes = async (transaction: Database, table: string): Promise<string[]> => {
  const { rows } = await sql<{ type: string; name: string; definition: string }>`
    select type, name, sql as definition from sqlite_master
    where tbl_name = ${table} and type in ('index', 'trigger') and sql is not null
  `.execute(transaction);
  await executeStatements(
    transaction,
    rows.map(({ type, name }) => `drop ${type} ${name}`),
  );
  return rows.map(({ definition }) => definition);
};
