import { get, set } from 'idb-keyval';

import type { SqlValue } from '../../src/shared/database/createDatabase';
import { readStoredValue, writeStoredValue } from './browserStorage';

export type Statement = { sql: string; parameters: SqlValue[] };

type Snapshot = { id: string; bytes: Uint8Array };
type WriteLog = { snapshotId?: string; statements: Statement[] };

const SNAPSHOT_KEY = 'databaseSnapshot';
const LOG_KEY = 'databaseLog';

/**
 * Opens the stored database: a snapshot of the file in IndexedDB, and a log of the later writes in
 * localStorage. Saving the log is synchronous, and its cost does not depend on the file's size.
 */
export const openDatabaseStore = async () => {
  const snapshot = await get<Snapshot>(SNAPSHOT_KEY);
  const log = readStoredValue<WriteLog>(LOG_KEY);
  let snapshotId = snapshot?.id;

  return {
    bytes: snapshot?.bytes,
    // A log with another snapshotId is older than the snapshot, which contains its writes.
    statements: log && log.snapshotId === snapshotId ? log.statements : [],
    saveLog: (statements: Statement[]) => writeStoredValue(LOG_KEY, { snapshotId, statements }),
    saveSnapshot: async (bytes: Uint8Array) => {
      const id = crypto.randomUUID();
      await set(SNAPSHOT_KEY, { id, bytes });
      snapshotId = id;
    },
  };
};
