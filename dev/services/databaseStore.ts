import { range } from 'es-toolkit';
import { get, set } from 'idb-keyval';

import type { SqlValue } from '../../src/shared/database/createDatabase';
import { readStoredValue, writeStoredValue } from './browserStorage';

export type Statement = { sql: string; parameters: SqlValue[] };

type Snapshot = { id: string; bytes: Uint8Array };

const SNAPSHOT_KEY = 'databaseSnapshot';
const LOG_KEY_PREFIX = 'databaseLog';

const listKeys = (prefix: string) =>
  Object.keys(localStorage).filter(key => key.startsWith(prefix));

/**
 * Opens the stored database: a snapshot of the file in IndexedDB, and a log of the later writes in
 * localStorage, one entry per commit. Appending is synchronous and rewrites nothing.
 */
export const openDatabaseStore = async () => {
  const snapshot = await get<Snapshot>(SNAPSHOT_KEY);
  let snapshotId = snapshot?.id ?? 'empty';
  // An entry with another snapshotId is older than the snapshot, which contains its writes.
  const getEntryPrefix = () => `${LOG_KEY_PREFIX}:${snapshotId}:`;
  let entryCount = listKeys(getEntryPrefix()).length;

  return {
    bytes: snapshot?.bytes,
    statements: range(entryCount).flatMap(
      index => readStoredValue<Statement[]>(getEntryPrefix() + index) ?? [],
    ),
    appendLog: (statements: Statement[]) => {
      writeStoredValue(getEntryPrefix() + entryCount, statements);
      entryCount++;
    },
    /** Replaces the snapshot and empties the log. */
    saveSnapshot: async (bytes: Uint8Array) => {
      const id = crypto.randomUUID();
      await set(SNAPSHOT_KEY, { id, bytes });
      listKeys(LOG_KEY_PREFIX).forEach(key => localStorage.removeItem(key));
      snapshotId = id;
      entryCount = 0;
    },
  };
};
