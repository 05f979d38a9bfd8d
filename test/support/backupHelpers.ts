import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, omit } from 'es-toolkit';

import { readBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { shareBackup } from '../../src/features/backup/shareBackup';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase';
import { createPickedFile } from '../fakes/fakeFileSystem';
import { executeSqlJsStatement } from '../fakes/sqlJsDatabase';
import { startTestApp } from './startTestApp';

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

type Row = Record<string, unknown>;
type DatabaseOwner = Pick<TestApp, 'sqlJsHandle'>;

/** Returns every row of every table, in an order that does not depend on insertion. */
export const dumpTables = ({ sqlJsHandle }: DatabaseOwner): Record<string, Row[]> => {
  const selectRows = (sql: string) => executeSqlJsStatement(sqlJsHandle, sql, []) as Row[];
  const tables = selectRows("select name from sqlite_master where type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, selectRows(`select * from ${name} order by 1`)]),
  );
};

const DERIVED_TABLES = ['reminderDelivery', 'sqlite_sequence', 'streakDay', 'streakState'];
const DERIVED_COLUMNS: Record<string, string[]> = {
  profile: ['id', 'lastBackupAt', 'backupPromptDismissedAt'],
  syncState: ['hasTimeZoneNotice', 'restoredBackupAt'],
};

/** Like `dumpTables`, without the tables and columns that a backup omits. */
export const dumpRecords = (app: DatabaseOwner): Record<string, Row[]> =>
  mapValues(omit(dumpTables(app), DERIVED_TABLES), (rows: Row[], table) =>
    rows.map(row => omit(row, DERIVED_COLUMNS[table] ?? [])),
  );

export const createBackupText = async (app: TestApp): Promise<string> => {
  await shareBackup(app.services);
  return app.fileSystem.sharedFiles.at(-1)?.content ?? '';
};

export const readBackupText = (text: string) => readBackup(createPickedFile(text));

/** Validates and restores `text`, and then syncs, as the Settings screen does. */
export const restoreBackupText = async (app: TestApp, text: string): Promise<void> =>
  app.runCommand(restoreBackup, { backup: await readBackupText(text) });

export const restoreOnNewDevice = async (text: string, now?: string): Promise<TestApp> => {
  const app = await startTestApp({ now });
  await restoreBackupText(app, text);
  return app;
};

export const readFixture = (fileName: string): string =>
  readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');

/** Replaces the database of `app` with `dump`. */
export const loadDatabaseDump = (app: DatabaseOwner, dump: string): void => {
  const tables = Object.keys(dumpTables(app)).filter(table => !table.startsWith('sqlite_'));
  app.sqlJsHandle.exec(`
    pragma foreign_keys = off;
    ${tables.map(table => `drop table ${table};`).join('')}
    ${dump}
    pragma foreign_keys = on;
  `);
};

/** Starts the app at the local time `now` on a database dump, or restores a backup then. */
export const openFixture = async (fileName: string, now: string): Promise<TestApp> => {
  if (fileName.endsWith('.json')) {
    return restoreOnNewDevice(readFixture(fileName), now);
  }
  const app = await startTestApp({ now });
  loadDatabaseDump(app, readFixture(fileName));
  await migrateDatabase(app.database);
  await app.runtime.syncAppState();
  return app;
};
