import { sql } from 'kysely';

import type { Database } from './schema';

/** Runs `statements` one by one, because the native driver executes only the first of a string. */
export const executeStatements = async (
  database: Database,
  statements: string[],
): Promise<void> => {
  for (const statement of statements) {
    await sql.raw(statement).execute(database);
  }
};
