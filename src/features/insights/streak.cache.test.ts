import fc from 'fast-check';

import { buildSchedule } from '../../../test/support/builders';
import { insertReadings } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { failStatements } from '../../../test/support/statementHooks';
import { listDates, toCalendarDate } from '../../shared/time/calendarDate';
import {
  correctDoseToSkipped,
  deleteDoseEntry,
  snoozeDoses,
} from '../doses/commands/stateCommands';
import { takeDose, takeDoses } from '../doses/commands/takeCommands';
import { deleteMedication } from '../medications/medicationCommands';
import { archiveMedication, restoreMedication } from '../prescriptions/pauseCommands';
import { getStreak, syncStreak } from './streak';

type TestApp = Awaited<ReturnType<typeof startTestApp>>;

describe('syncStreak after a Take', () => {
  let app: TestApp;

  const countSyncStatements = async () => {
    const statementHook = jest.fn();
    app.setStatementHook(statementHook);
    await syncStreak(app);
    return statementHook.mock.calls.length;
  };

  beforeEach(async () => {
    app = await startTestApp();
    await app.addMedication();
    await takeDose(app, { doseId: (await app.getDose('08:00')).id });
  });

  it('runs four statements', async () => {
    expect(await countSyncStatements()).toBe(4);
  });

  it('runs one statement when it is repeated', async () => {
    await syncStreak(app);

    expect(await countSyncStatements()).toBe(1);
  });

  it.each(['insert', 'update'])('repairs a run whose %s failed', async sqlPrefix => {
    failStatements(app, sqlPrefix);
    await expect(syncStreak(app)).rejects.toThrow('disk is full');
    app.setStatementHook(jest.fn());

    await syncStreak(app);

    expect(await getStreak(app.database)).toMatchObject({ current: 1, best: 1 });
  });

  it('does not lose a change that is made while it runs', async () => {
    await Promise.all([syncStreak(app), app.database.deleteFrom('doseEvent').execute()]);

    await syncStreak(app);

    expect(await getStreak(app.database)).toMatchObject({ current: 0, best: 0 });
  });
});

describe('the cache', () => {
  const HOUR_MS = 3_600_000;

  const countStreakFromScratch = async ({ clock, database }: TestApp) => {
    const today = toCalendarDate(clock.getNow());
    const readings = await database.selectFrom('reading').selectAll().execute();
    const doses = (await database.selectFrom('doseEvent').selectAll().execute()).filter(
      dose => dose.scheduledAt !== null && !(dose.isOptional && dose.state === 'pending'),
    );
    const streak = { current: 0, best: 0, lastCompleteDate: null };
    for (const date of listDates({ firstDate: '2027-02-01', lastDate: today })) {
      const dayDoses = doses.filter(dose => dose.date === date);
      const isComplete =
        dayDoses.length > 0
          ? dayDoses.every(dose => dose.state === 'taken')
          : readings.some(reading => reading.date === date);
      if (isComplete) {
        streak.current += 1;
        streak.best = Math.max(streak.best, streak.current);
        streak.lastCompleteDate = date;
      } else if (date !== today) {
        streak.current = 0;
      }
    }
    return streak;
  };

  const ACTIONS = {
    advanceOneDay: ({ app }) => app.clock.advanceBy(24 * HOUR_MS),
    shiftClock: ({ app, index }) => app.clock.advanceBy((index - 20) * HOUR_MS),
    takeAll: ({ app, doseIds }) => takeDoses(app, { doseIds, isOnTime: true }),
    takeLatest: ({ app, doseIds }) => takeDoses(app, { doseIds: doseIds.slice(-2) }),
    skip: ({ app, doseId }) => correctDoseToSkipped(app, doseId),
    snooze: ({ app, doseId }) => snoozeDoses(app, { doseIds: [doseId] }),
    deleteEntry: ({ app, doseId }) => deleteDoseEntry(app, doseId),
    addReading: ({ app }) =>
      insertReadings(app.database, [{ date: toCalendarDate(app.clock.getNow()) }]),
    deleteReadings: ({ app }) => app.database.deleteFrom('reading').execute(),
    addMedication: ({ app, index }) =>
      app.addMedication({
        id: 'edited',
        schedules: [buildSchedule({ id: 'edited', times: [`0${index % 10}:00`] })],
      }),
    setStatus: ({ app, index }) =>
      (index % 2 ? restoreMedication : archiveMedication)(app, 'cycle'),
    deleteMedication: ({ app }) => deleteMedication(app, 'edited'),
  };

  const runAction = async (app: TestApp, name: string, index: number) => {
    const doses = await app.database
      .selectFrom('doseEvent')
      .select('id')
      .where('date', '<=', toCalendarDate(app.clock.getNow()))
      .orderBy('scheduledAt')
      .execute();
    const doseIds = doses.map(({ id }) => id);
    await ACTIONS[name]({ app, index, doseIds, doseId: doseIds[index % doseIds.length] ?? '' });
    await app.runtime.syncDatabase();
  };

  it('equals a count from scratch after every action', async () => {
    const actionName = fc.oneof(
      fc.constantFrom('advanceOneDay', 'takeAll', 'addReading'),
      fc.constantFrom(...Object.keys(ACTIONS)),
    );
    const steps = fc.array(fc.tuple(actionName, fc.nat(60)), { minLength: 20, maxLength: 25 });
    await fc.assert(
      fc.asyncProperty(steps, async actions => {
        const app = await startTestApp();
        app.appLifecycle.setForeground(false);
        await app.addMedication({
          id: 'cycle',
          schedules: [
            buildSchedule({
              type: 'cycle',
              cycleOnDays: 2,
              cycleOffDays: 1,
              times: ['05:30', '23:00'],
            }),
          ],
        });
        for (const [name, index] of actions) {
          await runAction(app, name, index);
          expect(await getStreak(app.database)).toMatchObject(await countStreakFromScratch(app));
        }
      }),
      { seed: 31, numRuns: 12 },
    );
  });
});
