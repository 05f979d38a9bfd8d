import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { ExecuteSql } from '../../src/shared/database/createDatabase';
import { executeSqlJsStatement } from '../../test/fakes/sqlJsDatabase';
import { openDatabaseStore } from './databaseStore';

const WRITE_PATTERN = /\b(insert|replace|update|delete|create|drop|alter|vacuum)\b|^pragma .*=/i;
const CONNECTION_PRAGMA_PATTERN = /^pragma (foreign_keys|secure_delete) =/;
// After these statements, deleted data must not remain in the log or in the previous snapshot.
const ERASURE_PATTERN = /^(drop|vacuum)\b/;
// The limits keep the replay short and the log well inside the localStorage quota.
const MAX_LOG_STATEMENT_COUNT = 1000;
const MAX_LOG_CHARACTER_COUNT = 500_000;

/** Opens a sql.js connection that stores each commit in the browser before it resolves. */
export const openPreviewConnection = async (): Promise<ExecuteSql> => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const { bytes, statements, saveLog, saveSnapshot } = await openDatabaseStore();
  const handle = new sqlJs.Database(bytes);
  const connectionPragmas: string[] = [];
  let log = statements;
  // The index in `log` of the open transaction's begin statement.
  let beginIndex: number | null = null;

  const replayLog = () => log.forEach(({ sql, parameters }) => handle.run(sql, parameters));

  const isSnapshotDue = () =>
    log.length > MAX_LOG_STATEMENT_COUNT ||
    JSON.stringify(log).length > MAX_LOG_CHARACTER_COUNT ||
    log.some(({ sql }) => ERASURE_PATTERN.test(sql));

  const saveWrites = async () => {
    if (isSnapshotDue()) {
      // export() reopens the connection, which resets its pragmas.
      const exportedBytes = handle.export();
      connectionPragmas.forEach(sql => handle.run(sql));
      await saveSnapshot(exportedBytes);
      log = connectionPragmas.map(sql => ({ sql, parameters: [] }));
    }
    saveLog(log);
  };

  replayLog();

  return async (sql, parameters) => {
    if (sql === 'rollback' && beginIndex !== null) {
      log.splice(beginIndex);
      beginIndex = null;
    }
    const rows = executeSqlJsStatement(handle, sql, parameters);
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
      connectionPragmas.push(sql);
    }
    if (sql === 'begin') {
      beginIndex = log.length;
    } else if (sql === 'commit') {
      beginIndex = null;
    } else if (!WRITE_PATTERN.test(sql)) {
      return rows;
    }
    log.push({ sql, parameters });
    if (beginIndex === null) {
      await saveWrites();
    }
    return rows;
  };
};
