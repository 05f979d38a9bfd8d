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

it.each<[string, Action[]]>([
  ['a random history', []],
  ['a random history that is backed up with the clock at 1970', [async app => app.clock.setNow(0)]],
])('reproduces every record of %s', async (_, lastActions) => {
  const property = fc.asyncProperty(histories, async history => {
    const app = await startAppWithHistory([...history, ...lastActions]);
    await app.runtime.syncAppState();
    const expectedRecords = dumpComparedRecords(app);

    await restoreBackupText(app, await createBackupText(app));

    expect(dumpComparedRecords(app)).toEqual(expectedRecords);
  });

  await fc.assert(property, { seed: 20270301, numRuns: 8, endOnFailure: true });
});
