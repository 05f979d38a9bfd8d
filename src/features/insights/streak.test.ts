import { buildSchedule, DEFAULT_DATE, parseLocalTime } from '../../../test/support/builders';
import { insertDoses, insertReadings } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { deleteDoseEntry } from '../doses/commands/stateCommands';
import { takeDoses, takeUnscheduledDose } from '../doses/commands/takeCommands';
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

  const { id } = await app.getDose('2027-03-02 08:00');
  await app.runCommand(takeDoses, { doseIds: [id], isOnTime: true });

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

it('does not let an unknown dose make its day incomplete', async () => {
  const app = await startTestApp();
  await insertDoses(app.database, await app.addMedication(), [{ state: 'unknown' }]);

  await app.takeDose('08:00');

  await expectStreak(app, { current: 1 });
});
