import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { attempt } from 'es-toolkit';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import { createDatabase } from '../shared/database/createDatabase';
import type { Database } from '../shared/database/schema';

const DATABASE_NAME = 'dosebeat.sqlite';
// Relative to DocumentDirectoryPath, which is nitro-sqlite's root on both platforms.
const DATABASE_DIRECTORY = 'database';

const openConnection = async (): Promise<NitroSQLiteConnection> => {
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  // A native connection outlives a restart of the JavaScript runtime and makes `open` throw.
  // `close` throws when there is none, as on a cold start.
  attempt(() => NitroSQLite.native.close(DATABASE_NAME));
  return open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });
};

/** Keeps SQLite's default rollback journal: a write-ahead log would retain deleted text. */
export const createNativeDatabase = (): Database => {
  let cachedConnection: NitroSQLiteConnection | undefined;
  return createDatabase(async () => {
    // A retry after a failed pragma finds the connection open, and opening it twice throws.
    cachedConnection ??= await openConnection();
    const connection = cachedConnection;
    // Android 12 and earlier give SQLite no temporary directory, so a statement whose journal or
    // sort needs a temporary file would fail with "disk I/O error".
    await connection.executeAsync('pragma temp_store = memory');
    return async (sql, parameters) => (await connection.executeAsync(sql, parameters)).rows._array;
  });
};
