import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, omit } from 'es-toolkit';

import { DERIVED_COLUMNS } from '../../src/features/backup/backupFormat';
import { readBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { shareBackup } from '../../src/features/backup/shareBackup';
import { createPickedFile } from '../fakes/fakeFileSystem';
import { executeSqlJsStatement } from '../fakes/sqlJsDatabase';
import type { startTestApp } from './startTestApp';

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

/** Like `dumpTables`, without the columns that a backup omits. */
export const dumpRecords = (app: DatabaseOwner): Record<string, Row[]> => {
  const derivedColumns: Record<string, readonly string[]> = DERIVED_COLUMNS;
  return mapValues(dumpTables(app), (rows, table) =>
    rows
      .map(row => omit(row, derivedColumns[table] ?? []))
      .filter(row => Object.keys(row).length > 0),
  );
};

export const createBackupText = async (app: TestApp): Promise<string> => {
  await shareBackup(app.services);
  return app.fileSystem.sharedFiles.at(-1)?.content ?? '';
};

export const readBackupText = (app: TestApp, text: string) =>
  readBackup(createPickedFile(text), app.clock.getNow());

/** Validates and restores `text`, and then syncs, as the Settings screen does. */
export const restoreBackupText = async (app: TestApp, text: string): Promise<void> =>
  app.runCommand(restoreBackup, { backup: await readBackupText(app, text) });

export const readFixture = (fileName: string): string =>
  readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
