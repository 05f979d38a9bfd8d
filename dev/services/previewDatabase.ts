import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { ExecuteSql } from '../../src/shared/database/createDatabase';
import { executeSqlJsStatement } from '../../test/fakes/sqlJsDatabase';
import { openDatabaseStore, type Statement } from './databaseStore';

const WRITE_PATTERN = /\b(insert|replace|update|delete|create|drop|alter|vacuum)\b|^pragma .*=/i;
const CONNECTION_PRAGMA_PATTERN = /^pragma (foreign_keys|secure_delete) =/;
// After these statements, deleted data must not remain in the log or in the previous snapshot.
const ERASURE_PATTERN = /^(drop|vacuum)\b/;
// The limit keeps the replay short and the log well inside the localStorage quota.
const MAX_LOG_CHARACTER_COUNT = 500_000;

const waitForPaint = () =>
  new Promise<void>(resolve => requestAnimationFrame(() => setTimeout(resolve)));

/** Opens a sql.js connection that stores each commit in the browser before it resolves. */
export const openPreviewConnection = async (): Promise<ExecuteSql> => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const { bytes, statements, appendLog, saveSnapshot } = await openDatabaseStore();
  const handle = new sqlJs.Database(bytes);
  const connectionPragmas: Statement[] = [];
  let unsavedWrites: Statement[] = [];
  let isInTransaction = false;
  let pendingPaint = Promise.resolve();
  let logCharacterCount = JSON.stringify(statements).length;

  const runStatement = ({ sql, parameters }: Statement) => handle.run(sql, parameters);

  const replaceSnapshot = async () => {
    // export() reopens the connection, which resets its pragmas.
    const exportedBytes = handle.export();
    connectionPragmas.forEach(runStatement);
    await saveSnapshot(exportedBytes);
    appendLog(connectionPragmas);
    logCharacterCount = 0;
  };

  const saveWrites = async (writes: Statement[]) => {
    logCharacterCount += JSON.stringify(writes).length;
    if (
      logCharacterCount > MAX_LOG_CHARACTER_COUNT ||
      writes.some(({ sql }) => ERASURE_PATTERN.test(sql))
    ) {
      await replaceSnapshot();
    } else {
      appendLog(writes);
    }
  };

  statements.forEach(runStatement);

  return async (sql, parameters) => {
    await pendingPaint;
    if (sql === 'rollback') {
      unsavedWrites = [];
      isInTransaction = false;
    }
    const rows = executeSqlJsStatement(handle, sql, parameters);
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
      connectionPragmas.push({ sql, parameters });
    }
    if (sql === 'begin' || sql === 'commit') {
      isInTransaction = sql === 'begin';
    } else if (!WRITE_PATTERN.test(sql)) {
      return rows;
    }
    unsavedWrites.push({ sql, parameters });
    const committedWrites = isInTransaction ? [] : unsavedWrites.splice(0);
    // A transaction that only reads is not stored.
    if (committedWrites.some(write => WRITE_PATTERN.test(write.sql))) {
      await saveWrites(committedWrites);
    }
    // A phone draws the result of a tap while the sync runs. A browser has one thread for both.
    if (sql === 'commit' && window.event instanceof UIEvent) {
      pendingPaint = waitForPaint();
    }
    return rows;
  };
};
