import { snoozeDoses } from '../../../src/features/doses/commands/stateCommands';
import { editIntake } from '../../../src/features/doses/commands/takeCommands';
import { archiveMedication } from '../../../src/features/prescriptions/pauseCommands';
import { saveMedication } from '../../../src/features/prescriptions/saveMedication';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const TRUE_TIME = '2027-03-10 12:00';

/** Of ten daily doses, those of March 1, 5 and 10 are taken. */
const startWithHistory = async () => {
  const app = await startWithSchedules([buildSchedule()], { minGapHours: 12 });
  await app.takeDosesOnTime('08:00', '2027-03-05 08:00', '2027-03-10 08:00');
  await app.advanceClock(TRUE_TIME);
  const listHistory = async () => [await app.listDoses('taken'), await app.listDoses('missed')];
  /** Jumps to `time`, without the deliveries in between. */
  const setClock = async (time: string) => {
    await app.notifier.cancelAll();
    await app.advanceClock(time);
  };
  return { ...app, setClock, listHistory, expectedHistory: await listHistory() };
};

it('records every dose that elapsed while the app was closed', async () => {
  const app = await startWithHistory();
  await app.setClock('2027-04-02 12:00');
  expect(await app.listDoses('missed')).toHaveLength(30);
});

it('rebuilds deleted pending rows as they were', async () => {
  const app = await startWithHistory();
  const expectedDoses = await app.listDoses('pending');
  await app.database.deleteFrom('doseEvent').where('state', '=', 'pending').execute();
  await app.runtime.syncAppState();
  expect(await app.listDoses('pending')).toEqual(expectedDoses);
});

describe('a clock that was a year ahead', () => {
  const startOneYearAhead = async () => {
    const app = await startWithHistory();
    await app.setClock('2028-03-10 08:00');
    return app;
  };

  it('leaves the history unchanged', async () => {
    const app = await startOneYearAhead();
    await app.setClock(TRUE_TIME);
    expect(await app.listHistory()).toEqual(app.expectedHistory);
  });

  it('does not delay an edit that was saved then', async () => {
    const app = await startOneYearAhead();
    await app.editSchedule(app.medication, { times: ['21:00'] });
    await app.setClock(TRUE_TIME);
    expect(await app.listNextTimes(1)).toEqual(['2027-03-11 21:00']);
  });

  it('does not delay archiving', async () => {
    const app = await startOneYearAhead();
    await app.runCommand(archiveMedication, app.medication.id);
    await app.setClock(TRUE_TIME);
    expect(await app.listNextTimes(1)).toEqual([]);
  });

  it('delays no dose with an intake that was logged then', async () => {
    const app = await startOneYearAhead();
    await app.takeDose('2028-03-10 08:00');
    await app.setClock(TRUE_TIME);
    expect(await app.listNextTimes(1)).toEqual(['2027-03-11 08:00']);
  });

  it('turns that intake into an extra dose when its time is corrected', async () => {
    const app = await startOneYearAhead();
    await app.takeDose('2028-03-10 08:00');
    await app.setClock(TRUE_TIME);
    const { id: doseId } = await app.getDose('2028-03-10 08:00');
    await app.runCommand(editIntake, { doseId, intakeAt: parseLocalTime('2027-03-09 08:00') });
    expect((await app.listDoses('taken')).map(dose => dose.date).sort()).toEqual([
      '2027-03-01',
      '2027-03-05',
      '2027-03-09',
      '2027-03-10',
    ]);
  });
});

describe.each(['2027-03-02', '1970-01-02'])('a clock that was behind, on %s,', date => {
  it('leaves the history unchanged after an edit', async () => {
    const app = await startWithHistory();
    await app.setClock(`${date} 06:00`);
    await app.editSchedule(app.medication, { times: ['09:00', '21:00'] });
    await app.setClock(`${date} 13:00`);
    await app.setClock(TRUE_TIME);
    expect(await app.listHistory()).toEqual(app.expectedHistory);
  });

  it('gives a medication that was added then no misses', async () => {
    const app = await startWithHistory();
    await app.setClock(`${date} 06:00`);
    await app.addMedication();
    await app.setClock(TRUE_TIME);
    expect(await app.listHistory()).toEqual(app.expectedHistory);
  });

  it('leaves the dates of the regimens unchanged', async () => {
    const app = await startWithHistory();
    await app.editMedication(app.medication, { doseAmount: 2 });
    const listRegimens = () => app.database.selectFrom('regimen').selectAll().execute();
    const expectedRegimens = await listRegimens();
    await app.setClock(`${date} 06:00`);
    await app.setClock('2027-03-10 12:30');
    expect(await listRegimens()).toEqual(expectedRegimens);
  });
});

it('reopens a missed dose when the clock goes back into its wait for the gap', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })], {
    minGapHours: 6,
  });
  await app.takeDosesOnTime('08:00');
  await app.advanceClock('17:00');

  await app.advanceClock('14:30');

  expect(await app.getDose('12:00')).toMatchObject({ state: 'pending' });
});

it('applies an edit at once that no sync followed before the clock went back', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.advanceClock('2028-03-01 06:00');
  await app.advanceClockWhileClosed('2028-03-01 06:01');
  await saveMedication(app.services, { ...app.medication, doseAmount: 2 });

  await app.advanceClock('06:05');

  expect(await app.getDose('08:00')).toMatchObject({ amount: 2 });
});

it('sounds for a weekly dose that is due again after its miss was mentioned', async () => {
  const app = await startWithSchedules([buildSchedule({ type: 'weekdays', weekdays: [1] })]);
  await app.advanceClock('2027-03-02 09:00');

  await app.advanceClock('08:10');

  expect(app.listDeliveryTimes()).toContain('2027-03-01 08:10');
});

it('keeps an old missed dose whose snooze is dated after now', async () => {
  const app = await startWithSchedules([buildSchedule({ type: 'weekdays', weekdays: [1] })]);
  await app.advanceClock('2027-03-03 12:00');
  await app.runCommand(snoozeDoses, { doseIds: [(await app.getDose('08:00')).id] });

  await app.advanceClock('2027-03-03 11:00');

  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
});

it('does not count a new interval from an intake that is dated after now', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.takeDosesOnTime('2027-03-04 08:00');
  await app.advanceClock('06:30');

  await app.editSchedule(app.medication, { type: 'dayInterval', intervalDays: 7, time: '12:00' });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 12:00']);
});
