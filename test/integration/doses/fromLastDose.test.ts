import { deleteDoseEntry, skipDoses } from '../../../src/features/doses/commands/stateCommands';
import { editIntake } from '../../../src/features/doses/commands/takeCommands';
import { buildIntervalSchedule, buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const buildFromLastDose = (intervalHours: number) =>
  buildIntervalSchedule(intervalHours, '2027-03-01 14:00', { countsFromLastDose: true });

const startAfterLateDose = async () => {
  const app = await startWithSchedules([buildFromLastDose(6)]);
  await app.advanceClock('15:45');
  await app.takeDose('14:00');
  return app;
};

it('counts the next dose from the intake', async () => {
  const app = await startAfterLateDose();
  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 21:45']);
});

it('returns to the earlier series when the intake is undone', async () => {
  const app = await startAfterLateDose();
  await app.runCommand(deleteDoseEntry, (await app.getDose('14:00')).id);
  expect(await app.listNextTimes(2)).toEqual(['2027-03-01 14:00', '2027-03-01 20:00']);
});

it('counts unanswered doses from their own time', async () => {
  const app = await startAfterLateDose();
  await app.advanceClock('2027-03-09 12:00');
  expect(await app.listNextTimes(1)).toEqual(['2027-03-09 15:45']);
});

it('applies a new length to the last intake', async () => {
  const app = await startAfterLateDose();
  await app.editSchedule(app.medication, { intervalHours: 8 });
  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 23:45']);
});

it('does not ask for a dose again when the intake before it is corrected', async () => {
  const app = await startAfterLateDose();
  await app.takeDosesOnTime('21:45');
  await app.runCommand(editIntake, {
    doseId: (await app.getDose('14:00')).id,
    intakeAt: parseLocalTime('16:15'),
  });
  expect(await app.listNextTimes(1)).toEqual(['2027-03-02 03:45']);
});

it('keeps a pending dose when the next one is skipped in advance', async () => {
  const app = await startWithSchedules([buildFromLastDose(6)]);
  await app.runCommand(skipDoses, [(await app.getDose('20:00')).id]);
  expect(await app.listNextTimes(2)).toEqual(['2027-03-01 14:00', '2027-03-02 02:00']);
});

it.each([
  ['2027-03-02 01:00', '2027-03-08 14:00'],
  ['2027-03-02 09:00', '2027-03-09 14:00'],
])(
  'counts 7 days after an intake at %s from the nearest 14:00',
  async (intakeTime, expectedTime) => {
    const app = await startWithSchedules([buildFromLastDose(7 * 24)]);
    await app.advanceClock(intakeTime);
    await app.takeDose('14:00');
    expect(await app.listNextTimes(1)).toEqual([expectedTime]);
  },
);

it('remembers an old intake among the newer doses of another schedule', async () => {
  const app = await startWithSchedules([buildFromLastDose(28 * 24), buildSchedule()]);
  await app.advanceClock('2027-03-03 14:00');
  await app.takeDose('14:00');
  await app.advanceClock('2027-03-28 12:00');
  await app.runtime.syncAppState();
  expect(await app.listDoseTimes('pending')).toContain('2027-03-31 14:00');
});

it('lets its final dose stand for a new time of that day', async () => {
  const app = await startWithSchedules([
    buildIntervalSchedule(48, '2027-03-01 08:00', {
      countsFromLastDose: true,
      endDate: '2027-03-04',
    }),
  ]);
  await app.takeDosesOnTime('2027-03-03 08:00');
  await app.advanceClock('2027-03-03 09:00');

  await app.editSchedule(app.medication, { type: 'daily', times: ['22:00'], endDate: null });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-04 22:00']);
});

it('follows a late intake after an edit, also before a dose that was skipped in advance', async () => {
  const app = await startWithSchedules([
    buildIntervalSchedule(5, '2027-03-01 08:00', { countsFromLastDose: true }),
  ]);
  await app.runCommand(skipDoses, [(await app.getDose('23:00')).id]);
  await app.advanceClock('07:00');
  await app.editMedication(app.medication, { doseAmount: 2 });
  await app.advanceClock('09:30');

  await app.takeDose('08:00');

  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 14:30']);
});
