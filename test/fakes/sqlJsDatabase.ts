import { zipObject } from 'es-toolkit';
import type { Database as SqlJsHandle } from 'sql.js';

import { createDatabase, type SqlValue } from '../../src/shared/database/createDatabase';
import type { Database } from '../../src/shared/database/schema';

/** Runs before each statement. An error that it throws fails the statement. */
export type StatementHook = (sql: string, parameters: SqlValue[]) => void;

export const executeSqlJsStatement = (
  handle: SqlJsHandle,
  sql: string,
  parameters: SqlValue[],
): unknown[] => {
  const statement = handle.prepare(sql, parameters);
  try {
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      rows.push(zipObject(columnNames, statement.get()));
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** Creates the app's database over the open sql.js connection `handle`. */
export const createSqlJsDatabase = (handle: SqlJsHandle, onStatement?: StatementHook): Database =>
  createDatabase(async () => async (sql, parameters) => {
    onStatement?.(sql, parameters);
    return executeSqlJsStatement(handle, sql, parameters);
  });
