import { deleteDoseEntry, snoozeDoses } from '../../../src/features/doses/commands/stateCommands';
import { isRequired } from '../../../src/features/doses/dose';
import { projectDoses } from '../../../src/features/doses/projection/projectDoses';
import { previewSave } from '../../../src/features/prescriptions/previewSave';
import { buildIntervalSchedule, buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

describe('after the 08:00 dose is taken', () => {
  it.each([
    [['08:00'], ['09:00'], ['2027-03-02 09:00']],
    [['08:00'], ['21:00'], ['2027-03-02 21:00']],
    [['08:00', '20:00'], ['20:00'], ['2027-03-01 20:00']],
    [
      ['08:00', '20:00'],
      ['08:00', '14:00', '20:00'],
      ['2027-03-01 14:00', '2027-03-01 20:00'],
    ],
    [['08:00', '20:00'], ['09:00', '21:00'], ['2027-03-01 21:00']],
  ])('a change from %j to %j continues with %j', async (oldTimes, newTimes, expectedTimes) => {
    const app = await startWithSchedules([buildSchedule({ times: oldTimes })]);
    await app.takeDosesOnTime('08:00');
    await app.editSchedule(app.medication, { times: newTimes });
    expect(await app.listNextTimes(expectedTimes.length)).toEqual(expectedTimes);
  });

  it.each([[['20:00']], [['08:00', '14:00', '20:00']]])(
    'a move in two saves, by way of %j, does not repeat it',
    async interimTimes => {
      const app = await startWithSchedules([buildSchedule({ times: ['08:00', '20:00'] })]);
      await app.takeDosesOnTime('08:00');
      await app.editSchedule(app.medication, { times: interimTimes });
      await app.editSchedule(app.medication, { times: ['14:00', '20:00'] });
      expect(await app.listNextTimes(1)).toEqual(['2027-03-01 20:00']);
    },
  );

  it('the dose stands for the only new time, although another schedule is gone too', async () => {
    const morning = buildSchedule({ amount: 10 });
    const app = await startWithSchedules([morning, buildSchedule({ times: ['20:00'] })]);
    await app.takeDosesOnTime('08:00');
    await app.editMedication(app.medication, {
      schedules: [buildSchedule({ ...morning, times: ['15:00'] })],
    });
    expect(await app.listNextTimes(1)).toEqual(['2027-03-02 15:00']);
  });

  it('deleting the entry after a move asks for the dose at its new time', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.takeDose('08:00');
    await app.editSchedule(app.medication, { times: ['12:00'] });
    await app.runCommand(deleteDoseEntry, (await app.getDose('08:00')).id);
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 12:00']);
  });
});

describe('a due dose', () => {
  const startAtDueDose = async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.advanceClock('08:30');
    return app;
  };

  it('takes the new amount', async () => {
    const app = await startAtDueDose();
    await app.editMedication(app.medication, { doseAmount: 2 });
    expect(await app.getDose('08:00')).toMatchObject({ state: 'pending', amount: 2 });
  });

  it('keeps its snooze', async () => {
    const app = await startAtDueDose();
    await app.runCommand(snoozeDoses, { doseIds: [(await app.getDose('08:00')).id] });
    await app.editSchedule(app.medication, { times: ['08:00', '20:00'] });
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 08:40']);
  });

  it('is the only dose of its day when its time moves', async () => {
    const app = await startAtDueDose();
    await app.editSchedule(app.medication, { times: ['21:00'] });
    expect(await app.listNextTimes(2)).toEqual(['2027-03-01 08:00', '2027-03-02 21:00']);
  });

  it('is removed by a first day of tomorrow', async () => {
    const app = await startAtDueDose();
    await app.editSchedule(app.medication, { startDate: '2027-03-02' });
    expect(await app.listNextTimes(1)).toEqual(['2027-03-02 08:00']);
  });
});

it('replaces a missed dose with its new time', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.advanceClock('10:30');
  await app.editSchedule(app.medication, { times: ['12:00'] });
  expect(await app.listDoseTimes('missed')).toEqual([]);
  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 12:00']);
});

it('removes the misses after an end date in the past', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.advanceClock('2027-03-09 12:00');
  await app.editSchedule(app.medication, { endDate: '2027-03-02' });
  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00', '2027-03-02 08:00']);
});

it('waits a week when the taken doses of a weekday move to the next one', async () => {
  const app = await startWithSchedules([
    buildSchedule({ type: 'weekdays', weekdays: [2], times: ['08:00', '20:00'] }),
  ]);
  await app.takeDosesOnTime('2027-03-02 08:00', '2027-03-02 20:00');
  await app.editSchedule(app.medication, { weekdays: [3] });
  await app.advanceClock('2027-03-09 12:00');
  expect(await app.listDoseTimes('missed')).toEqual([]);
  expect(await app.listNextTimes(1)).toEqual(['2027-03-10 08:00']);
});

it('makes a dose due at once when it moves to a time that has passed', async () => {
  const app = await startWithSchedules([
    buildSchedule({ type: 'weekdays', weekdays: [1], times: ['20:00'] }),
  ]);
  await app.advanceClock('12:00');
  await app.editSchedule(app.medication, { times: ['08:00'] });
  expect(await app.listNextTimes(2)).toEqual(['2027-03-01 12:00', '2027-03-08 08:00']);
});

describe('20:00 moved before the taken 12:00 dose', () => {
  const startAfterNoonDose = async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['12:00', '20:00'] })]);
    await app.takeDosesOnTime('12:00');
    await app.advanceClock('12:10');
    return app;
  };

  it('is next asked for tomorrow', async () => {
    const app = await startAfterNoonDose();
    await app.editSchedule(app.medication, { times: ['08:00', '12:00'] });
    expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-02 08:00');
  });

  it('is announced for tomorrow without being saved', async () => {
    const app = await startAfterNoonDose();
    const now = app.clock.getNow();
    const schedules = [
      buildSchedule({ ...app.medication.schedules[0], times: ['08:00', '12:00'] }),
    ];
    const facts = await previewSave(app.services, { ...app.medication, schedules });
    expect(projectDoses(facts, now, { end: now, extraCount: 1 }).find(isRequired)?.dueAt).toBe(
      parseLocalTime('2027-03-02 08:00'),
    );
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 20:00']);
  });
});

describe('an interval whose length changes', () => {
  it('counts days from its last dose', async () => {
    const app = await startWithSchedules([buildIntervalSchedule(7 * 24, '2027-03-01 08:00')]);
    await app.takeDosesOnTime('2027-04-19 08:00');
    await app.editSchedule(app.medication, { intervalDays: 10 });
    expect(await app.listNextTimes(2)).toEqual(['2027-04-29 08:00', '2027-05-09 08:00']);
  });

  it('counts hours from its last dose', async () => {
    const app = await startWithSchedules([buildIntervalSchedule(4, '2027-03-01 08:00')]);
    await app.takeDosesOnTime('08:00', '12:00');
    await app.editSchedule(app.medication, { intervalHours: 6 });
    expect(await app.listNextTimes(2)).toEqual(['2027-03-01 18:00', '2027-03-02 00:00']);
  });

  it('keeps that series through a later edit', async () => {
    const app = await startWithSchedules([buildIntervalSchedule(4, '2027-03-01 08:00')]);
    await app.takeDosesOnTime('12:00');
    await app.editSchedule(app.medication, { intervalHours: 6 });
    await app.advanceClock('2027-03-09 15:00');
    await app.editSchedule(app.medication, { intervalHours: 6, amount: 2 });
    expect(await app.listNextTimes(1)).toEqual(['2027-03-09 18:00']);
  });

  it('is due at once when the shorter interval has already passed', async () => {
    const app = await startWithSchedules([buildIntervalSchedule(10 * 24, '2027-03-01 08:00')]);
    await app.takeDosesOnTime('08:00');
    await app.advanceClock('2027-03-09 12:00');
    await app.editSchedule(app.medication, { intervalDays: 7 });
    expect(await app.listNextTimes(2)).toEqual(['2027-03-09 12:00', '2027-03-15 08:00']);
  });
});

describe('a time that has passed when it is added', () => {
  it('is listed as optional', async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['20:00'] })]);
    await app.advanceClock('09:00');
    await app.editSchedule(app.medication, { times: ['08:00', '20:00'] });
    expect(await app.getDose('08:00')).toMatchObject({ state: 'pending', isOptional: 1 });
  });

  it('is gone at midnight, and never missed', async () => {
    const app = await startWithSchedules([buildSchedule()], { now: '15:00' });
    await app.advanceClock('2027-03-02 00:00');
    await expect(app.getDose('08:00')).rejects.toThrow('no result');
  });
});

it('lets a taken dose stand for an added time that has fallen due between two saves', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.takeDosesOnTime('08:00');
  await app.advanceClock('08:55');
  await app.editSchedule(app.medication, { times: ['08:00', '09:00'] });
  await app.advanceClock('09:01');

  await app.editSchedule(app.medication, { times: ['09:00'] });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-02 09:00']);
});

it('does not bring back a replaced miss when its dose is taken at the original time', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['22:00'] })]);
  await app.advanceClock('06:30');
  await app.editSchedule(app.medication, { times: ['08:00'] });
  await app.advanceClock('12:00');
  await app.editSchedule(app.medication, { times: ['22:00'] });

  await app.takeDosesOnTime('22:00');

  expect(await app.listDoseTimes('missed')).toEqual([]);
});

describe.each(['08:00', '15:00'])(
  'a weekly 12:00 dose that is taken early, moved to %s and deleted three days later',
  newTime => {
    const startAfterDeletion = async () => {
      const app = await startWithSchedules([
        buildSchedule({ type: 'weekdays', weekdays: [1], times: ['12:00'] }),
      ]);
      await app.advanceClock('11:00');
      await app.takeDose('12:00');
      const { id: doseId } = await app.getDose('12:00');
      await app.editSchedule(app.medication, { times: [newTime] });
      await app.advanceClock('2027-03-04 09:00');
      await app.runCommand(deleteDoseEntry, doseId);
      const snoozeUntil = (time: string) =>
        app.runCommand(snoozeDoses, { doseIds: [doseId], snoozedUntil: parseLocalTime(time) });
      return { ...app, snoozeUntil };
    };

    it('can be snoozed', async () => {
      const app = await startAfterDeletion();
      await app.snoozeUntil('2027-03-04 20:00');
      expect(await app.listNextTimes(2)).toEqual(['2027-03-04 20:00', `2027-03-08 ${newTime}`]);
    });

    it('is missed once when its snooze is ignored', async () => {
      const app = await startAfterDeletion();
      await app.snoozeUntil('2027-03-04 20:00');
      await app.advanceClock('2027-03-05 09:00');
      expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 12:00']);
    });
  },
);
