import { omit } from 'es-toolkit';
import fc from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from '../../../test/setup/timeZone';
import { startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  dumpRecords,
  restoreBackupText,
  type TestApp,
} from '../../../test/support/backupHelpers';
import { histories, type Action } from '../../../test/support/historyArbitraries';
import { takeUnscheduledDose } from '../doses/commands/takeCommands';
import { cancelComingChange } from '../prescriptions/changeRegimen';

const startAppWithHistory = async (history: Action[]): Promise<TestApp> => {
  setTimeZone(DEFAULT_TIME_ZONE);
  const app = await startPopulatedApp();
  app.appLifecycle.setForeground(false);
  await app.notifier.cancelAll();
  for (const runAction of history) {
    await runAction(app);
    await app.runtime.syncDatabase();
  }
  return app;
};

/** The cache of pending doses does not update `utcOffsetMinutes`, which only history shows. */
const dumpComparedRecords = (app: TestApp) => {
  const { doseEvent = [], ...tables } = dumpRecords(app);
  const doses = doseEvent.map(dose =>
    dose.state === 'pending' ? omit(dose, ['utcOffsetMinutes']) : dose,
  );
  return { ...tables, doses };
};

const expectRoundTrip = async (history: Action[]) => {
  const app = await startAppWithHistory(history);
  await app.runtime.syncAppState();
  const expectedRecords = dumpComparedRecords(app);

  await restoreBackupText(app, await createBackupText(app));

  expect(dumpComparedRecords(app)).toEqual(expectedRecords);
};

it('reproduces every record of a random history', () =>
  fc.assert(fc.asyncProperty(histories, expectRoundTrip), {
    seed: 20270301,
    numRuns: 10,
    endOnFailure: true,
  }));

it('reproduces every record that is written with the clock at 1970', () =>
  expectRoundTrip([
    app => cancelComingChange(app, 'metformin'),
    async app => app.clock.setNow(0),
    app => app.addMedication(),
    app => takeUnscheduledDose(app, { medicationId: 'metformin', isWarningAccepted: true }),
  ]));
