import { minutesToMilliseconds } from 'date-fns';
import { isEqual } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from '../../../test/setup/timeZone';
import { POPULATED_TIME, startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  dumpRecords,
  dumpTables,
  readBackupText,
  readFixture,
  restoreBackupText,
  type TestApp,
} from '../../../test/support/backupHelpers';
import { buildIntervalSchedule, buildSchedule } from '../../../test/support/builders';
import { startTestApp } from '../../../test/support/startTestApp';
import { MEDICATION_STATUSES } from '../../shared/database/enums';
import { deleteDoseEntry, skipDoses, snoozeDoses } from '../doses/commands/stateCommands';
import { editIntake, takeDose, takeUnscheduledDose } from '../doses/commands/takeCommands';
import { EARLY_TAKE_WINDOW_MS } from '../doses/dose';
import { MAX_AMOUNT } from '../../shared/database/schema';
import { setMedicationStatus } from '../medications/medicationCommands';
import { refillStock } from '../medications/stock';
import { upsertNote } from '../notes/noteCommands';
import { BackupError } from './backupFormat';
import { restoreBackup } from './restoreBackup';

const SEED = 20270301;

type Action = (app: TestApp) => Promise<unknown>;

const medicationIds = fc.constantFrom('metformin', 'warfarin', 'ibuprofen');
const texts = fc.string({ unit: 'grapheme', minLength: 1 });
const amounts = fc.double({ min: 0.000001, max: MAX_AMOUNT, noNaN: true });
const clockTimes = fc.subarray(['00:00', '02:30', '08:00', '14:00', '23:59'], { minLength: 1 });
const schedules = fc.oneof(
  clockTimes.map(times => buildSchedule({ times })),
  fc
    .subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })
    .map(weekdays => buildSchedule({ type: 'weekdays', weekdays })),
  clockTimes.map(times => buildSchedule({ type: 'cycle', cycleOnDays: 2, cycleOffDays: 1, times })),
  fc.constantFrom(5, 8, 36, 48).map(hours => buildIntervalSchedule(hours, '2027-03-01 23:30')),
  fc.constant(buildSchedule({ type: 'prn' })),
);

const saveActions = fc
  .record({
    id: medicationIds,
    name: texts,
    strength: fc.option(texts),
    doseAmount: amounts,
    schedules: fc.array(schedules, { minLength: 1, maxLength: 2 }),
  })
  .map(
    (medication): Action =>
      app =>
        app.addMedication({
          ...medication,
          schedules: medication.schedules.map((schedule, index) => ({
            ...schedule,
            id: `${medication.id}-${index}`,
          })),
        }),
  );

const doseActions = fc
  .tuple(fc.constantFrom('take', 'edit', 'skip', 'snooze', 'delete'), fc.nat(3), amounts)
  .map(([commandName, offset, amount]): Action => async app => {
    const dose = await app.database
      .selectFrom('doseEvent')
      .select('id')
      .where('scheduledAt', '<', app.clock.getNow() + EARLY_TAKE_WINDOW_MS)
      .orderBy('scheduledAt', 'desc')
      .limit(1)
      .offset(offset)
      .executeTakeFirst();
    const intake = { doseId: dose?.id ?? '', amount, isWarningAccepted: true };
    const commands = {
      take: () => takeDose(app, intake),
      edit: () => editIntake(app, { ...intake, intakeAt: app.clock.getNow() }),
      skip: () => skipDoses(app, [intake.doseId]),
      snooze: () => snoozeDoses(app, [intake.doseId]),
      delete: () => deleteDoseEntry(app, intake.doseId),
    };
    return commands[commandName]();
  });

const createClockActions = (minMinutes: number) =>
  fc.integer({ min: minMinutes, max: 6000 }).map((minutes): Action => async app => {
    app.clock.advanceBy(minutesToMilliseconds(minutes));
  });

const actions = fc.oneof(
  { arbitrary: saveActions, weight: 3 },
  { arbitrary: doseActions, weight: 5 },
  { arbitrary: createClockActions(1), weight: 2 },
  fc.record({ medicationId: medicationIds, amount: amounts }).chain(input =>
    fc.constantFrom<Action>(
      app => refillStock(app, input),
      app => takeUnscheduledDose(app, { ...input, isWarningAccepted: true }),
    ),
  ),
  fc.record({ medicationId: medicationIds, status: fc.constantFrom(...MEDICATION_STATUSES) }).map(
    (input): Action =>
      app =>
        setMedicationStatus(app, input),
  ),
  fc.record({ id: fc.uuid(), text: texts, medicationId: fc.option(medicationIds) }).map(
    (note): Action =>
      app =>
        upsertNote(app.database, { ...note, type: 'symptom', mood: null }, app.clock.getNow()),
  ),
);

const timeZoneActions = fc
  .constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin')
  .map(
    (timeZone): Action =>
      async () =>
        setTimeZone(timeZone),
  );

const createHistories = (arbitrary: fc.Arbitrary<Action>) =>
  fc.array(arbitrary, { minLength: 5, maxLength: 25, size: 'max' });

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

it('reproduces every record of a random history, and the sync then changes no dose', async () => {
  const property = fc.asyncProperty(createHistories(actions), async history => {
    const app = await startAppWithHistory(history);
    const expectedRecords = dumpRecords(app);

    await restoreBackup(app, { backup: await readBackupText(app, await createBackupText(app)) });
    expect(dumpRecords(app)).toEqual(expectedRecords);

    await app.runtime.syncAppState();
    expect(dumpRecords(app).doseEvent).toEqual(expectedRecords.doseEvent);
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

it('restores every logged dose of a history with travel and a clock that is set back', async () => {
  const histories = createHistories(
    fc.oneof({ arbitrary: actions, weight: 5 }, timeZoneActions, createClockActions(-6000)),
  );
  const property = fc.asyncProperty(histories, async history => {
    const app = await startAppWithHistory(history);
    const listLoggedDoses = () => dumpRecords(app).doseEvent?.filter(dose => dose.actedAt !== null);
    const expectedDoses = listLoggedDoses();

    await restoreBackupText(app, await createBackupText(app));

    expect(listLoggedDoses()).toEqual(expectedDoses);
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

const listPaths = (value: unknown): string[][] =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);

/** Generates copies of `text` with some characters replaced, or with one JSON value replaced. */
const createDamagedTexts = (text: string) => {
  const paths = fc.constantFrom(...listPaths(JSON.parse(text)));
  const values = fc.oneof(
    fc.constantFrom(undefined, null, 0, 1, -1, 0.5, 1e15, '', '[]', '2999-12-31'),
    fc.jsonValue({ maxDepth: 1 }),
    paths.map(path => get(JSON.parse(text), path)),
  );
  return fc.oneof(
    fc
      .tuple(
        fc.noBias(fc.nat(text.length)),
        fc.constantFrom(0, 1, 1, 40),
        fc.constantFrom('', ...'0129-e"],'),
      )
      .map(
        ([index, length, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + length),
      ),
    fc
      .tuple(paths, values)
      .map(([path, value]) => JSON.stringify(set(JSON.parse(text), path, value))),
  );
};

it('rejects a damaged file with nothing changed, or restores it as valid data', async () => {
  const app = await startTestApp({ now: POPULATED_TIME });
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(
    createDamagedTexts(readFixture('backup-v1.json')),
    async text => {
      const previousTables = dumpTables(app);
      try {
        await restoreBackupText(app, text);
      } catch (error) {
        outcomes.add('rejected');
        return error instanceof BackupError && isEqual(dumpTables(app), previousTables);
      }
      outcomes.add('restored');
      await readBackupText(app, await createBackupText(app));
      const scheduledNotifications = await app.notifier.listScheduled();
      return (
        !app.runtime.reminderStore.getState().hasSyncFailed && scheduledNotifications.length > 0
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 300 });

  expect(outcomes).toEqual(new Set(['rejected', 'restored']));
});
