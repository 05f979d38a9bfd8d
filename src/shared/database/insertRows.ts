import { chunk } from 'es-toolkit';
import type { InsertObject } from 'kysely';

import type { Database, DatabaseSchema } from './schema';

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

/** Inserts any number of `rows`. A duplicate key is an error unless `onDuplicate` is set. */
export const insertRows = async <Table extends keyof DatabaseSchema>(
  database: Database,
  table: Table,
  rows: InsertObject<DatabaseSchema, Table>[],
  { onDuplicate }: { onDuplicate?: 'ignore' | 'replace' } = {},
): Promise<void> => {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await database
      .insertInto(table)
      .values(batch)
      .$if(onDuplicate === 'ignore', query => query.onConflict(conflict => conflict.doNothing()))
      .$if(onDuplicate === 'replace', query => query.orReplace())
      .execute();
  }
};
