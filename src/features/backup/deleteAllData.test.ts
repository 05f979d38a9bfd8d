import { POPULATED_TIME, startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import { dumpTables, type TestApp } from '../../../test/support/backupHelpers';
import { startTestApp } from '../../../test/support/startTestApp';
import { isOnboardingComplete } from '../profile/onboarding';
import { displaySaveFailure } from '../reminders/handleNotificationAction';
import { deleteAllData } from './deleteAllData';
import { shareBackup } from './shareBackup';

let app: TestApp;

beforeEach(async () => {
  app = await startPopulatedApp();
});

const runDeleteAllData = () => app.runCommand(deleteAllData, undefined);

it('leaves the tables as they are at first launch', async () => {
  await runDeleteAllData();

  expect(dumpTables(app)).toEqual(dumpTables(await startTestApp({ now: POPULATED_TIME })));
});

describe('the database file', () => {
  const STORED_TEXTS = ['Metformin', 'warfarin', '500 mg', 'With breakfast', 'Nausea', 'Overflow'];

  // export() reopens the connection without its pragmas, so each test calls it once, at the end.
  const listTextsInFile = () => {
    const bytes = Buffer.from(app.sqlJsHandle.export());
    return STORED_TEXTS.filter(text => bytes.includes(text));
  };

  beforeEach(() => app.addMedication({ instructions: 'Overflow '.repeat(5000) }));

  it('holds the stored text before the deletion', () => {
    expect(listTextsInFile()).toEqual(STORED_TEXTS);
  });

  it('holds none of it afterwards', async () => {
    await runDeleteAllData();

    expect(listTextsInFile()).toEqual([]);
  });
});

it('removes scheduled and displayed notifications', async () => {
  await displaySaveFailure(app.services, []);

  await runDeleteAllData();

  expect(await app.notifier.listScheduled()).toEqual([]);
  expect(await app.notifier.listDisplayed()).toEqual([]);
});

it('removes cached files', async () => {
  await shareBackup(app);

  await runDeleteAllData();

  expect(app.fileSystem.getCachedFileCount()).toBe(0);
});

it('clears the flags', async () => {
  await runDeleteAllData();

  expect(await app.flagStorage.getFlag('theme')).toBeNull();
  expect(await app.flagStorage.getFlag('isOnboardingComplete')).toBeNull();
});

it('keeps every record when the cached files cannot be removed', async () => {
  const expectedTables = dumpTables(app);
  jest.spyOn(app.fileSystem, 'deleteCachedFiles').mockRejectedValue(new Error('EIO'));

  await expect(runDeleteAllData()).rejects.toThrow('EIO');

  expect(dumpTables(app)).toEqual(expectedTables);
});

it('stops reminders and restarts onboarding when the steps after the commit fail', async () => {
  jest.spyOn(app.notifier, 'cancelAll').mockRejectedValue(new Error('EIO'));
  jest.spyOn(app.flagStorage, 'clearFlags').mockRejectedValue(new Error('EIO'));

  await runDeleteAllData();

  expect(await app.notifier.listScheduled()).toEqual([]);
  expect(await isOnboardingComplete(app.services)).toBe(false);
});
