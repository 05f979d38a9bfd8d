import fc from 'fast-check';

import { buildSchedule, DEFAULT_DATE, parseLocalTime } from '../../../test/support/builders';
import { insertReadings } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { listDates, toCalendarDate } from '../../shared/time/calendarDate';
import {
  correctDoseToSkipped,
  deleteDoseEntry,
  snoozeDoses,
} from '../doses/commands/stateCommands';
import { takeDoses, takeUnscheduledDose } from '../doses/commands/takeCommands';
import { deleteMedication, setMedicationStatus } from '../medications/medicationCommands';
import { getStreak } from './streak';

type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Starts with a daily 08:00 dose, and takes it on each of `days` of March. */
const startWithTakenDays = async (days: number[]) => {
  const app = await startTestApp();
  await app.addMedication();
  for (const day of days) {
    await app.advanceClock(`2027-03-0${day} 08:00`);
    await app.takeDose(`2027-03-0${day} 08:00`);
  }
  return app;
};

const addReading = async (app: TestApp) => {
  await insertReadings(app.database, [{ date: toCalendarDate(app.clock.getNow()) }]);
  await app.runtime.syncDatabase();
};

const expectStreak = async (app: TestApp, expected: { current: number; best?: number }) =>
  expect(await getStreak(app.database)).toMatchObject(expected);

it('counts consecutive days on which every dose was taken', async () => {
  await expectStreak(await startWithTakenDays([1, 2, 3]), { current: 3, best: 3 });
});

it('restarts after a missed day and keeps the best streak', async () => {
  await expectStreak(await startWithTakenDays([1, 2, 4]), { current: 1, best: 2 });
});

it('does not count today while one of its doses is pending', async () => {
  const app = await startTestApp();
  await app.addMedication({ schedules: [buildSchedule({ times: ['08:00', '20:00'] })] });

  await app.takeDose('08:00');

  await expectStreak(app, { current: 0 });
});

it.each([
  ['keeps the streak until a day with a missed dose ends', '2027-03-03 23:59', 2],
  ['resets the streak when a day with a missed dose has ended', '2027-03-04 00:00', 0],
])('%s', async (_title, time, current) => {
  const app = await startWithTakenDays([1, 2]);

  await app.advanceClock(time);

  await expectStreak(app, { current, best: 2 });
});

it('joins two streaks when the dose between them is logged late', async () => {
  const app = await startWithTakenDays([1, 3, 4]);

  await app.takeDose('2027-03-02 08:00');

  await expectStreak(app, { current: 4, best: 4 });
});

it('shortens the current and the best streak when a past entry is deleted', async () => {
  const app = await startWithTakenDays([1, 2, 3, 4]);

  await app.runCommand(deleteDoseEntry, (await app.getDose('2027-03-03 08:00')).id);

  await expectStreak(app, { current: 1, best: 2 });
});

it('completes the scheduled date with a dose taken after midnight', async () => {
  const app = await startTestApp();
  await app.addMedication({ schedules: [buildSchedule({ times: ['23:00'] })] });
  await app.advanceClock('2027-03-02 00:20');

  await app.takeDose('23:00');

  expect(await getStreak(app.database)).toMatchObject({
    current: 1,
    lastCompleteDate: DEFAULT_DATE,
  });
});

it('counts a day with a reading and no scheduled doses', async () => {
  const app = await startTestApp();

  await addReading(app);

  await expectStreak(app, { current: 1 });
});

it('does not let a reading replace a scheduled dose', async () => {
  const app = await startWithTakenDays([]);

  await addReading(app);

  await expectStreak(app, { current: 0 });
});

it('ignores a dose whose time had passed when the medication was added', async () => {
  const app = await startTestApp({ now: '19:00' });
  await app.addMedication({ schedules: [buildSchedule({ times: ['08:00', '20:00'] })] });

  await app.takeDose('20:00');

  await expectStreak(app, { current: 1 });
});

it('does not count a day with only an as-needed dose', async () => {
  const app = await startTestApp();
  const { id } = await app.addMedication({ schedules: [buildSchedule({ type: 'prn' })] });

  await app.runCommand(takeUnscheduledDose, { medicationId: id });

  await expectStreak(app, { current: 0 });
});

it('does not count days after today when the clock is set back', async () => {
  const app = await startWithTakenDays([1, 2, 3]);

  app.clock.setNow(parseLocalTime('2027-03-02 12:00'));
  await app.runtime.syncDatabase();

  await expectStreak(app, { current: 2, best: 2 });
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
    takeAll: ({ app, doseIds }) => takeDoses(app, doseIds),
    takeLatest: ({ app, doseIds }) => takeDoses(app, doseIds.slice(-2)),
    skip: ({ app, doseId }) => correctDoseToSkipped(app, doseId),
    snooze: ({ app, doseId }) => snoozeDoses(app, [doseId]),
    deleteEntry: ({ app, doseId }) => deleteDoseEntry(app, doseId),
    addReading: ({ app }) => addReading(app),
    deleteReadings: ({ app }) => app.database.deleteFrom('reading').execute(),
    addMedication: ({ app, index }) =>
      app.addMedication({
        id: 'edited',
        schedules: [buildSchedule({ id: 'edited', times: [`0${index % 10}:00`] })],
      }),
    setStatus: ({ app, index }) =>
      setMedicationStatus(app, {
        medicationId: 'edited',
        status: index % 2 ? 'active' : 'archived',
      }),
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
          await expectStreak(app, await countStreakFromScratch(app));
        }
      }),
      { seed: 31, numRuns: 12 },
    );
  });
});
