import { readFile } from 'node:fs/promises';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { migrateDatabase } from '../../src/shared/database/migrateDatabase';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import { createFakeDeviceLocale } from './fakeDeviceLocale';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeFlagStorage } from './fakeFlagStorage';
import { createFakeLabelLookup } from './fakeLabelLookup';
import { createFakeLogger } from './fakeLogger';
import { createFakeNotifier, type FakePlatform } from './fakeNotifier';
import { createFakePermissions } from './fakePermissions';
import { createSqlJsDatabase, type StatementHook } from './sqlJsDatabase';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

type FakeServicesOptions = {
  /** The initial instant in epoch milliseconds. */
  now: number;
  platform?: FakePlatform;
  /** False leaves the database without tables, as before the first launch. */
  isMigrated?: boolean;
};

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

/** Creates every service except `components` for Node, over an in-memory SQLite database. */
export const createFakeServices = async ({
  now,
  platform = 'android',
  isMigrated = true,
}: FakeServicesOptions) => {
  const sqlJs = await initSqlJs();
  const sqlJsHandle = new sqlJs.Database();
  let statementHook: StatementHook | null = null;
  const database = createSqlJsDatabase(sqlJsHandle, (sql, parameters) =>
    statementHook?.(sql, parameters),
  );
  if (isMigrated) {
    await migrateDatabase(database);
  }

  const clock = createFakeClock(now);
  const appLifecycle = createFakeAppLifecycle();
  const notifier = createFakeNotifier({ appLifecycle, clock, platform });
  return {
    appearance: createFakeAppearance(),
    appLifecycle,
    clock,
    database,
    deviceLocale: createFakeDeviceLocale(),
    fileSystem: createFakeFileSystem(clock, fileName =>
      readFile(path.join(FONT_DIRECTORY, fileName), 'base64'),
    ),
    flagStorage: createFakeFlagStorage(),
    labelLookup: createFakeLabelLookup(),
    logger: createFakeLogger(),
    notifier,
    permissions: createFakePermissions(notifier),
    sqlJsHandle,
    setStatementHook: (hook: StatementHook | null) => {
      statementHook = hook;
    },
  };
};
