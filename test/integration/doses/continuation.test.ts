import {
  cancelSnooze,
  deleteDoseEntry,
  snoozeDoses,
} from '../../../src/features/doses/commands/stateCommands';
import { keepHomeTime } from '../../../src/features/doses/homeTime';
import { archiveMedication } from '../../../src/features/prescriptions/pauseCommands';
import { buildIntervalSchedule, buildSchedule } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const buildWeekly = () => buildSchedule({ type: 'weekdays', weekdays: [1] });

describe('a change for a later day', () => {
  it('replaces a dose at midnight of that day', async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['00:00'] })]);

    await app.editSchedule(
      { ...app.medication, effectiveDate: '2027-03-03' },
      { times: ['08:00'] },
    );

    expect(await app.listNextTimes(2)).toEqual(['2027-03-02 00:00', '2027-03-03 08:00']);
  });

  it('gains no unannounced dose when the one before it is missed', async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['20:00'] })]);
    await app.editSchedule(
      { ...app.medication, effectiveDate: '2027-03-02' },
      { times: ['02:00'] },
    );

    await app.advanceClock('2027-03-02 12:00');

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 20:00']);
  });

  it('leaves the coming doses alone when it is decades away', async () => {
    const app = await startWithSchedules([buildSchedule()]);

    await app.editSchedule(
      { ...app.medication, effectiveDate: '2099-01-01' },
      { times: ['09:00'] },
    );

    expect(await app.listNextTimes(2)).toEqual(['2027-03-01 08:00', '2027-03-02 08:00']);
  });

  it('does not override a later edit when the clock goes back before both', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.editSchedule(
      { ...app.medication, effectiveDate: '2027-03-04' },
      { times: ['09:00'] },
    );
    await app.advanceClock('2027-03-05 06:00');
    await app.editSchedule(app.medication, { times: ['10:00'] });

    await app.advanceClock('2027-03-03 06:00');

    expect(await app.listNextTimes(2)).toEqual(['2027-03-03 10:00', '2027-03-04 10:00']);
  });
});

it('keeps a time that an edit hands to another schedule', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })]);
  await app.advanceClock('11:00');
  await app.takeDose('08:00');

  await app.editMedication(app.medication, {
    schedules: [buildSchedule(), buildSchedule({ times: ['12:00'], amount: 2 })],
  });

  expect(await app.getDose('12:00')).toMatchObject({ state: 'pending', amount: 2 });
});

it('leaves out no time that follows the first dose of a new regimen', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '20:00'] })]);
  await app.takeDosesOnTime('20:00');
  await app.advanceClock('2027-03-02 06:00');

  await app.editSchedule(app.medication, {
    type: 'weekdays',
    weekdays: [2, 3],
    times: ['09:00', '21:00'],
  });

  expect(await app.listNextTimes(2)).toEqual(['2027-03-02 21:00', '2027-03-03 09:00']);
});

it('lets no time of a finished course stand in for a moved dose', async () => {
  const course = buildSchedule({ times: ['18:00'], totalDoseCount: 1 });
  const app = await startWithSchedules([buildWeekly(), course]);
  await app.takeDosesOnTime('2027-03-08 08:00');

  await app.editSchedule(app.medication, { times: ['22:00'] });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-15 22:00']);
});

describe('a journey', () => {
  it('three hours west does not repeat the noon dose', async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })]);
    await app.takeDosesOnTime('08:00', '12:00');

    await app.changeTimeZone('America/Los_Angeles');

    expect(await app.listNextTimes(1)).toEqual(['2027-03-02 08:00']);
  });

  it('keeps a time left out when the medication is then renamed', async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })]);
    await app.takeDosesOnTime('12:00');
    await app.changeTimeZone('America/Los_Angeles');

    await app.editMedication(app.medication, { name: 'Glucophage' });

    expect(await app.listNextTimes(1)).toEqual(['2027-03-02 08:00']);
  });

  it('does not revive the missed dose of a course that ended weeks ago', async () => {
    const app = await startWithSchedules([buildSchedule({ endDate: '2027-03-01' })]);
    await app.advanceClock('2027-03-20 12:00');

    await app.changeTimeZone('America/Chicago');

    expect(await app.listNextTimes(1)).toEqual([]);
  });

  it('makes nothing due directly after the late intake of an old dose', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.advanceClock('2027-03-03 12:00');
    await app.takeDose('08:00');

    await app.changeTimeZone('America/Chicago');

    expect(await app.listNextTimes(1)).toEqual(['2027-03-04 08:00']);
  });

  it('does not repeat a dose of a coming change that was taken early', async () => {
    const app = await startWithSchedules([buildWeekly()], { now: '2027-03-02 12:00' });
    await app.editSchedule({ ...app.medication, effectiveDate: '2027-03-04' }, { weekdays: [4] });
    await app.takeDose('2027-03-04 08:00');
    await app.advanceClock('2027-03-02 13:00');

    await app.changeTimeZone('America/Chicago');

    expect(await app.listNextTimes(1)).toEqual(['2027-03-11 08:00']);
  });

  it('back over midnight adds no dose to a course that has just started', async () => {
    const course = buildSchedule({ startDate: '2027-03-02', times: ['00:00'], totalDoseCount: 2 });
    const app = await startWithSchedules([course], { now: '12:00' });
    await app.changeTimeZone('Asia/Tokyo');
    await app.advanceClock('2027-03-02 02:05');
    await app.changeTimeZone('America/Chicago');

    await app.runCommand(keepHomeTime, app.medication.id);

    expect(await app.listNextTimes(3)).toHaveLength(2);
  });

  it('leaves the last miss of an archived medication as it is', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.advanceClock('12:00');
    await app.runCommand(archiveMedication, app.medication.id);
    const expectedMisses = await app.listDoses('missed');

    await app.changeTimeZone('America/Chicago');

    expect(await app.listDoses('missed')).toEqual(expectedMisses);
  });
});

it('removes a dose that an edit has made due when the medication is archived', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['20:00'] })]);
  await app.advanceClock('12:00');
  await app.editSchedule(app.medication, { times: ['08:00'] });
  await app.advanceClock('12:05');

  await app.runCommand(archiveMedication, app.medication.id);

  expect(await app.listNextTimes(1)).toEqual([]);
});

it('records one miss when an entry from before an old edit is deleted', async () => {
  const app = await startWithSchedules([buildWeekly()]);
  await app.takeDosesOnTime('08:00');
  await app.editSchedule(app.medication, { weekdays: [2] });
  await app.advanceClock('2027-03-05 12:00');

  await app.runCommand(deleteDoseEntry, (await app.getDose('08:00')).id);

  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
});

describe('a missed dose stays in the history', () => {
  it('when its medication is archived and it is snoozed', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.advanceClock('12:00');
    await app.runCommand(archiveMedication, app.medication.id);

    await app.runCommand(snoozeDoses, { doseIds: [(await app.getDose('08:00')).id] });

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
  });

  it('when its snooze is cancelled days after its time', async () => {
    const app = await startWithSchedules([buildWeekly()]);
    await app.advanceClock('2027-03-03 12:00');
    const { id } = await app.getDose('08:00');
    await app.runCommand(snoozeDoses, { doseIds: [id] });

    await app.runCommand(cancelSnooze, id);

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
  });
});

describe('an interval from the last dose', () => {
  const startSeries = () =>
    startWithSchedules([
      buildIntervalSchedule(8, '2027-03-01 08:00', { countsFromLastDose: true }),
    ]);

  it('counts from the dose that a shorter length makes due', async () => {
    const app = await startSeries();
    await app.takeDosesOnTime('08:00');
    await app.advanceClock('15:00');

    await app.editSchedule(app.medication, { intervalHours: 6 });

    expect(await app.listNextTimes(2)).toEqual(['2027-03-01 15:00', '2027-03-01 21:00']);
  });

  it('counts from the late intake of a dose that is days old', async () => {
    const app = await startSeries();
    await app.advanceClock('2027-03-06 13:00');

    await app.takeDose('08:00');

    expect(await app.listNextTimes(1)).toEqual(['2027-03-06 21:00']);
  });

  it('loses no dose to an edit when later intakes move the series', async () => {
    const app = await startSeries();
    await app.takeDosesOnTime('08:00');
    await app.advanceClock('08:05');
    await app.editMedication(app.medication, { name: 'Glucophage' });

    for (const time of ['12:05', '16:10', '20:15']) {
      await app.advanceClock(time);
      await app.takeDose((await app.listNextTimes(1))[0]);
    }

    expect(await app.listNextTimes(1)).toEqual(['2027-03-02 04:15']);
  });

  it('keeps a dose that was missed before a late intake', async () => {
    const app = await startSeries();
    await app.advanceClock('19:00');

    await app.takeDose('08:00');

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 16:00']);
  });
});

it('waits for the minimum gap with the only dose of a day', async () => {
  const app = await startWithSchedules(
    [
      buildSchedule({ type: 'weekdays', weekdays: [1], times: ['22:00'] }),
      buildSchedule({ type: 'weekdays', weekdays: [2], times: ['01:00'] }),
    ],
    { minGapHours: 4 },
  );

  await app.takeDosesOnTime('22:00');

  expect(await app.listNextTimes(1)).toEqual(['2027-03-02 02:00']);
});

it('makes nothing due on a day off of a new cycle', async () => {
  const app = await startWithSchedules([buildSchedule({ type: 'weekdays', weekdays: [1] })], {
    now: '12:00',
  });
  await app.advanceClock('2027-03-08 07:55');

  await app.editSchedule(app.medication, { type: 'cycle', cycleOnDays: 3, cycleOffDays: 7 });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-11 08:00']);
});

it('does not leave out new daily times for the gap of a new weekly one', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.takeDosesOnTime('08:00');

  await app.editMedication(app.medication, {
    schedules: [
      buildSchedule({ type: 'weekdays', weekdays: [2], times: ['09:00'] }),
      buildSchedule({ startDate: '2027-03-03', times: ['20:00'] }),
    ],
  });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-03 20:00']);
});

it('asks for a new monthly dose that follows the remaining daily ones', async () => {
  const daily = buildSchedule({ endDate: '2027-03-03' });
  const app = await startWithSchedules([daily]);
  await app.takeDosesOnTime('08:00');

  await app.editMedication(app.medication, {
    schedules: [daily, buildSchedule({ type: 'monthly', monthDays: [10], intervalMonths: 1 })],
  });

  expect(await app.listNextTimes(3)).toContain('2027-03-10 08:00');
});

it('makes nothing due for a new schedule that has already ended', async () => {
  const app = await startWithSchedules([buildSchedule({ type: 'weekdays', weekdays: [1] })], {
    now: '12:00',
  });
  await app.advanceClock('2027-03-08 07:55');

  await app.editMedication(app.medication, {
    schedules: [buildSchedule({ endDate: '2027-03-06' })],
  });

  expect(await app.listNextTimes(1)).toEqual([]);
});
