import { mkdir } from '@dr.pogodin/react-native-fs';
import { sql } from 'kysely';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { createNativeDatabase } from './createNativeDatabase';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { native: { close: jest.fn() } },
  open: jest.fn(),
}));

const executeAsync = jest.fn();
const ROWS = [{ value: 1 }];

const runQuery = async database => (await sql`select ${1} as value`.execute(database)).rows;

const throwOnce = (mock, message) =>
  mock.mockImplementationOnce(() => {
    throw new Error(message);
  });

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue({ executeAsync });
  executeAsync.mockResolvedValue({ rows: { _array: ROWS } });
});

describe('createNativeDatabase', () => {
  it('opens the file in a directory that is excluded from iCloud backups', async () => {
    await runQuery(createNativeDatabase());

    expect(mkdir).toHaveBeenCalledWith('/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(open).toHaveBeenCalledWith({ name: 'dosebeat.sqlite', location: 'database' });
  });

  it('passes a statement with its parameters and returns the rows', async () => {
    expect(await runQuery(createNativeDatabase())).toEqual(ROWS);
    expect(executeAsync).toHaveBeenLastCalledWith('select ? as value', [1]);
  });

  it('keeps temporary storage in memory from the first statement', async () => {
    await runQuery(createNativeDatabase());

    expect(executeAsync).toHaveBeenNthCalledWith(1, 'pragma temp_store = memory');
  });

  it('first closes the connection that a previous runtime left open', async () => {
    await runQuery(createNativeDatabase());

    const { close } = NitroSQLite.native;
    expect(close).toHaveBeenCalledWith('dosebeat.sqlite');
    expect(close.mock.invocationCallOrder[0]).toBeLessThan(open.mock.invocationCallOrder[0]);
  });

  it('opens when there is no connection to close', async () => {
    throwOnce(NitroSQLite.native.close, 'not open');

    expect(await runQuery(createNativeDatabase())).toEqual(ROWS);
  });

  it('opens again after a failed open', async () => {
    const database = createNativeDatabase();
    throwOnce(open, 'cannot be opened');
    await expect(runQuery(database)).rejects.toThrow('cannot be opened');

    expect(await runQuery(database)).toEqual(ROWS);
  });

  it('reuses the connection after a failed pragma', async () => {
    const database = createNativeDatabase();
    throwOnce(executeAsync, 'disk I/O error');
    await expect(runQuery(database)).rejects.toThrow('disk I/O error');

    expect(await runQuery(database)).toEqual(ROWS);
    expect(open).toHaveBeenCalledTimes(1);
  });
});
