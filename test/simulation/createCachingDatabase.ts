import { memoize } from 'es-toolkit';
import type { Database as SqlJsHandle } from 'sql.js';

import { createDatabase } from '../../src/shared/database/createDatabase';

/** Creates the app's database over `handle`. It compiles each distinct statement only once. */
export const createCachingDatabase = (handle: SqlJsHandle, onStatement: (sql: string) => void) => {
  const getStatement = memoize((sql: string) => handle.prepare(sql));
  return createDatabase(async () => async (sql, parameters) => {
    onStatement(sql);
    const statement = getStatement(sql);
    const rows = [];
    statement.bind(parameters);
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  });
};
