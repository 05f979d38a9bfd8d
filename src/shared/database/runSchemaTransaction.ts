import { sql } from 'kysely';

import type { Database } from './schema';

export const checkForeignKeys = async (transaction: Database): Promise<void> => {
  const { rows } = await sql<{ table: string; parent: string }>`
    select "table", parent from pragma_foreign_key_check limit 1
  `.execute(transaction);
  const [violation] = rows;
  if (violation) {
    throw new Error(
      `FOREIGN KEY constraint failed: ${violation.table} refers to a missing ${violation.parent}`,
    );
  }
};

/**
 * Runs `changeSchema` in a transaction that can drop or rebuild a table without deleting the rows
 * that refer to it. References are checked once, before the commit.
 */
export const runSchemaTransaction = (
  database: Database,
  changeSchema: (transaction: Database) => Promise<void>,
): Promise<void> =>
  database.connection().execute(async connection => {
    // SQLite ignores this pragma inside a transaction.
    await sql`pragma foreign_keys = off`.execute(connection);
    try {
      await connection.transaction().execute(async transaction => {
        await changeSchema(transaction);
        await checkForeignKeys(transaction);
      });
    } finally {
      await sql`pragma foreign_keys = on`.execute(connection);
    }
  });
