import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import {
  createSqlJsDatabase,
  executeSqlJsStatement,
  type StatementHook,
} from '../../test/fakes/sqlJsDatabase';
import { parseLocalTime } from '../../test/support/builders';
import {
  pressControl,
  relaunchApp,
  renderApp,
  renderWithMedication,
  runAndRender,
} from '../../test/support/renderApp';
import { createDatabase } from '../shared/database/createDatabase';

jest.mock('../screens/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new Error('Injected render error');
  },
}));

const TAKE_LABEL = 'Take Metformin, 8:00 AM';
const UNREADABLE_TITLE = 'Dosebeat cannot open your data';

const findTakeButton = () => screen.findByRole('button', { name: TAKE_LABEL });

const buildDatabaseBytes = async (sql: string) =>
  new (await initSqlJs()).Database().run(sql).export();

/** Launches the app over a database file that holds a copy of `bytes`, and returns its handle. */
const launchWithDatabaseFile = async (bytes: Uint8Array, onStatement?: StatementHook) => {
  const app = await renderApp();
  const handle = new (await initSqlJs()).Database(bytes.slice());
  await relaunchApp({ ...app.services, database: createSqlJsDatabase(handle, onStatement) });
  return handle;
};

describe.each([
  {
    description: 'a database that cannot be read',
    buildBytes: () => buildDatabaseBytes('pragma user_version = 1'),
    onStatement: (sql: string) => {
      if (sql === 'pragma user_version') {
        throw new Error('disk I/O error');
      }
    },
    expectedTitle: UNREADABLE_TITLE,
  },
  {
    description: 'a migration that fails midway',
    buildBytes: () => buildDatabaseBytes('create table note (id text)'),
    expectedTitle: UNREADABLE_TITLE,
  },
  {
    description: 'a newer database',
    buildBytes: () => buildDatabaseBytes('pragma user_version = 999'),
    expectedTitle: 'Dosebeat needs an update',
  },
])('$description', ({ buildBytes, onStatement, expectedTitle }) => {
  it('shows the cause and that nothing was deleted', async () => {
    await launchWithDatabaseFile(await buildBytes(), onStatement);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
  });

  it('leaves the bytes unchanged after a failed retry', async () => {
    const bytes = await buildBytes();
    const handle = await launchWithDatabaseFile(bytes, onStatement);

    await pressControl('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/did not work yet/);
    expect(handle.export()).toEqual(bytes);
  });
});

it('does not replace a corrupt file with a new database', async () => {
  const handle = await launchWithDatabaseFile(new Uint8Array(4096).fill(7));

  await pressControl('Try again');

  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  expect(() => handle.run('pragma user_version')).toThrow('file is not a database');
});

describe('a retry', () => {
  it('opens Today once the database file can be opened', async () => {
    const { app } = await renderWithMedication();
    const openConnection = jest.fn().mockRejectedValue(new Error('unable to open database file'));
    await relaunchApp({ ...app.services, database: createDatabase(openConnection) });
    openConnection.mockResolvedValue(async (sql, parameters) =>
      executeSqlJsStatement(app.sqlJsHandle, sql, parameters),
    );

    await pressControl('Try again');

    expect(await findTakeButton()).toBeOnTheScreen();
  });

  it('completes a migration that had failed', async () => {
    const bytes = await buildDatabaseBytes('create table note (id text)');
    const handle = await launchWithDatabaseFile(bytes);
    handle.run('drop table note');

    await pressControl('Try again');

    expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  });

  it('opens Today once the database version is supported', async () => {
    const { app } = await renderWithMedication();
    const supportedVersion = app.sqlJsHandle.exec('pragma user_version')[0].values[0][0];
    app.sqlJsHandle.run('pragma user_version = 999');
    await relaunchApp(app.services);
    app.sqlJsHandle.run(`pragma user_version = ${supportedVersion}`);

    await pressControl('Try again');

    expect(await findTakeButton()).toBeOnTheScreen();
  });
});

it('opens read-only with a failure banner when the disk is full', async () => {
  const { app } = await renderWithMedication();
  await screen.unmount();
  await app.advanceClockWhileClosed('2027-03-02 07:00');
  app.setStatementHook(sql => {
    if (/^(insert|update|delete)/.test(sql)) {
      throw new Error('database or disk is full');
    }
  });

  await relaunchApp(app.services);

  expect(await screen.findByText('Reminders could not be updated')).toBeOnTheScreen();
  expect(await findTakeButton()).toBeOnTheScreen();
});

it('syncs on resume', async () => {
  const app = await renderApp({ platform: 'ios' });
  await runAndRender(() => app.addMedication());
  await runAndRender(() => {
    app.appLifecycle.setForeground(false);
    app.clock.setNow(parseLocalTime('11:00'));
  });
  expect(await app.listDoseTimes('missed')).toEqual([]);

  await runAndRender(() => app.appLifecycle.setForeground(true));

  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
});

describe('a render error', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('shows the recovery screen and leaves the reminders scheduled', async () => {
    const { app } = await renderWithMedication();
    const scheduled = await app.notifier.listScheduled();

    await pressControl('Settings');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(scheduled).not.toHaveLength(0);
    expect(await app.notifier.listScheduled()).toEqual(scheduled);
  });

  it('returns to Today on Try again', async () => {
    await renderWithMedication();
    await pressControl('Settings');

    await pressControl('Try again');

    expect(await findTakeButton()).toBeOnTheScreen();
  });
});
