import { range } from 'es-toolkit';

import { deleteAllData } from '../../src/features/backup/deleteAllData';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { deleteDoseEntry } from '../../src/features/doses/commands/stateCommands';
import {
  takeDose,
  takeDoses,
  takeUnscheduledDose,
} from '../../src/features/doses/commands/takeCommands';
import { deleteReading } from '../../src/features/heartRate/readingCommands';
import { deleteMedication } from '../../src/features/medications/medicationCommands';
import { saveMedication } from '../../src/features/prescriptions/saveMedication';
import { saveThemePreference } from '../../src/features/profile/themePreference';
import { startPopulatedApp } from '../support/addEveryRecordKind';
import { dumpTables, readBackupText, readFixture, type TestApp } from '../support/backupHelpers';
import { buildMedication } from '../support/builders';

type Command = (app: TestApp) => Promise<unknown>;

const DISK_FULL_MESSAGE = 'database or disk is full';

const getDoseId = async (app: TestApp, medicationId: string, date: string) =>
  (await app.getDose(`${date} 08:00`, { id: medicationId })).id;

const COMMANDS: Record<string, Command> = {
  takeDose: async app =>
    takeDose(app, {
      doseId: await getDoseId(app, 'metformin', '2027-03-03'),
      isCloseIntakeAccepted: true,
    }),
  takeDoses: async app =>
    takeDoses(app, { doseIds: [await getDoseId(app, 'warfarin', '2027-03-02')] }),
  takeUnscheduledDose: app => takeUnscheduledDose(app, { medicationId: 'metformin' }),
  'saveMedication (new)': app => saveMedication(app, buildMedication({ stockCount: 10 })),
  'saveMedication (edit)': app =>
    saveMedication(app, buildMedication({ id: 'warfarin', stockCount: 10 })),
  deleteDoseEntry: async app =>
    deleteDoseEntry(app, await getDoseId(app, 'metformin', '2027-03-02')),
  deleteMedication: app => deleteMedication(app, 'metformin'),
  deleteReading: app => deleteReading(app, 'reading'),
  deleteAllData: app => deleteAllData(app.services),
  restoreBackup: async app =>
    restoreBackup(app, { backup: await readBackupText(readFixture('backup-v1.json')) }),
};

const getDeviceState = async (app: TestApp) => ({
  tables: dumpTables(app),
  schema: app.sqlJsHandle.exec('select sql from sqlite_master; pragma user_version'),
  scheduledNotifications: await app.notifier.listScheduled(),
  themeFlag: await app.flagStorage.getFlag('theme'),
  onboardingFlag: await app.flagStorage.getFlag('isOnboardingComplete'),
});

const countStatements = async (runCommand: Command): Promise<number> => {
  const app = await startPopulatedApp();
  const statementHook = jest.fn();
  app.setStatementHook(statementHook);
  await runCommand(app);
  // This pragma follows a commit. It sets a flag in memory, so no storage failure can reach it.
  return statementHook.mock.calls.filter(([sql]) => sql !== 'pragma foreign_keys = on').length;
};

const injectFailure = (app: TestApp, failingIndex: number): void => {
  let statementIndex = 0;
  app.setStatementHook(() => {
    if (statementIndex++ === failingIndex) {
      throw new Error(DISK_FULL_MESSAGE);
    }
  });
};

it.each(Object.entries(COMMANDS))(
  '%s changes nothing when any one of its statements fails, and succeeds on a retry',
  async (_, runCommand) => {
    const app = await startPopulatedApp();
    await saveThemePreference(app.services, 'light');
    const initialState = await getDeviceState(app);

    for (const failingIndex of range(await countStatements(runCommand))) {
      injectFailure(app, failingIndex);
      await expect(runCommand(app)).rejects.toThrow(DISK_FULL_MESSAGE);
      expect(await getDeviceState(app)).toEqual(initialState);
    }

    app.setStatementHook(null);
    await runCommand(app);
    expect(dumpTables(app)).not.toEqual(initialState.tables);
  },
);

it('restoreBackup changes nothing when SQLite runs out of pages', async () => {
  const app = await startPopulatedApp();
  const text = readFixture('backup-v1.json').replace('Nausea', 'x'.repeat(90_000));
  const backup = await readBackupText(text);
  const initialState = await getDeviceState(app);
  // SQLite raises the limit to the current page count.
  app.sqlJsHandle.run('pragma max_page_count = 1');

  await expect(restoreBackup(app, { backup })).rejects.toThrow(DISK_FULL_MESSAGE);

  expect(await getDeviceState(app)).toEqual(initialState);
});
