import {
  buildIntervalSchedule,
  buildSchedule,
  parseLocalTime,
} from '../../../../test/support/builders';
import { startTestApp } from '../../../../test/support/startTestApp';
import { setMedicationStatus } from '../../medications/medicationCommands';
import { deleteDoseEntry, snoozeDoses } from '../commands/stateCommands';
import { previewNextDose } from '../previewNextDose';

const buildSchedules = times => [buildSchedule({ id: 'schedule', times })];

/** Starts with one daily medication at `times`, whose first dose of the day is taken at `now`. */
const startWithTakenDose = async (times, now = '08:30') => {
  const app = await startTestApp();
  const medication = await app.addMedication({ schedules: buildSchedules(times) });
  await app.advanceClock(now);
  await app.takeDose(times[0]);
  return {
    ...app,
    medication,
    setTimes: newTimes => app.editMedication(medication, { schedules: buildSchedules(newTimes) }),
    listTimesDueToday: async () =>
      (await app.listDoseTimes('pending'))
        .filter(time => time < '2027-03-02')
        .map(time => time.slice(11)),
    getNextDoseTime: async () => (await app.listDoseTimes('pending'))[0],
  };
};

describe('an edit after a dose is taken', () => {
  it('starts a moved time tomorrow', async () => {
    const app = await startWithTakenDose(['08:00']);

    await app.setTimes(['09:00']);

    expect(await app.getNextDoseTime()).toBe('2027-03-02 09:00');
  });

  it.each([
    ['keeps another time when the taken one is removed', [['20:00']], ['20:00']],
    ['asks for an added time', [['08:00', '14:00', '20:00']], ['14:00', '20:00']],
    ['moves the nearer time when one of two is removed', [['21:00']], ['21:00']],
    ['keeps the order of times that all shift', [['19:00', '23:00']], ['23:00']],
    ['treats a removal and a later addition as a move', [['20:00'], ['09:00', '20:00']], ['20:00']],
    [
      'treats an addition and a later removal as a move',
      [
        ['08:00', '09:00', '20:00'],
        ['09:00', '20:00'],
      ],
      ['20:00'],
    ],
    [
      'does not pair a time that already replaced another',
      [['08:00'], ['08:00', '21:00'], ['21:00']],
      ['21:00'],
    ],
    [
      'does not ask again for a time that is moved back',
      [
        ['09:00', '20:00'],
        ['08:00', '20:00'],
      ],
      ['20:00'],
    ],
  ])('%s', async (_title, edits, expectedTimes) => {
    const app = await startWithTakenDose(['08:00', '20:00']);

    for (const times of edits) {
      await app.setTimes(times);
    }

    expect(await app.listTimesDueToday()).toEqual(expectedTimes);
  });

  it('does not ask again when the schedule is replaced by one of another type', async () => {
    const app = await startWithTakenDose(['08:00', '20:00']);

    await app.editMedication(app.medication, {
      schedules: [buildIntervalSchedule(12, '2027-03-01 09:00')],
    });

    expect(await app.listTimesDueToday()).toEqual(['21:00']);
  });

  it('does not ask again for a time that moves across midnight', async () => {
    const app = await startWithTakenDose(['23:30'], '23:40');

    await app.setTimes(['00:30']);
    await app.advanceClock('2027-03-02 00:00');

    expect(await app.getNextDoseTime()).toBe('2027-03-03 00:30');
  });

  it('keeps the evening dose when the taken time is removed after an archive and a restore', async () => {
    const app = await startWithTakenDose(['08:00', '20:00']);
    await app.runCommand(setMedicationStatus, {
      medicationId: app.medication.id,
      status: 'archived',
    });
    await app.runCommand(setMedicationStatus, {
      medicationId: app.medication.id,
      status: 'active',
    });

    await app.setTimes(['20:00']);

    expect(await app.listTimesDueToday()).toEqual(['20:00']);
  });

  it('leaves the time, amount, unit and strength of the taken dose', async () => {
    const app = await startWithTakenDose(['08:00']);

    await app.editMedication(app.medication, {
      doseAmount: 5,
      doseUnit: 'mL',
      strength: '1 g',
      schedules: buildSchedules(['09:00']),
    });

    expect(await app.getDose('08:00')).toMatchObject({
      state: 'taken',
      amount: 1,
      unit: 'tablet',
      strength: null,
    });
  });

  it('makes the dose due at its moved time when its entry is deleted', async () => {
    const app = await startWithTakenDose(['08:00'], '12:00');
    await app.setTimes(['20:00']);

    await app.runCommand(deleteDoseEntry, (await app.getDose('08:00')).id);

    expect(await app.listTimesDueToday()).toEqual(['20:00']);
  });

  it('is previewed with the next dose that saving would give', async () => {
    const app = await startWithTakenDose(['08:00']);

    const nextDose = await previewNextDose(app.services, {
      ...app.medication,
      schedules: buildSchedules(['09:00']),
    });

    expect(nextDose.scheduledAt).toBe(parseLocalTime('2027-03-02 09:00'));
  });
});

describe('an edit while a dose is pending', () => {
  it('changes its amount', async () => {
    const app = await startTestApp();
    const medication = await app.addMedication();

    await app.editMedication(medication, { doseAmount: 2 });

    expect((await app.getDose('08:00')).amount).toBe(2);
  });

  it('keeps its snooze when its time stays', async () => {
    const app = await startTestApp();
    const medication = await app.addMedication();
    await app.advanceClock('08:00');
    await app.runCommand(snoozeDoses, [(await app.getDose('08:00')).id]);

    await app.editMedication(medication, { doseAmount: 2 });

    expect((await app.getDose('08:00')).snoozedUntil).toBe(parseLocalTime('08:10'));
  });

  it('reminds at once when its time moves into the past', async () => {
    const app = await startTestApp({ now: '12:00' });
    const medication = await app.addMedication({ schedules: buildSchedules(['20:00']) });

    await app.editMedication(medication, { schedules: buildSchedules(['08:00']) });

    expect(app.listDeliveryTimes()).toEqual(['2027-03-01 12:00']);
  });

  it("keeps yesterday's dose that is still due", async () => {
    const app = await startTestApp();
    const medication = await app.addMedication({ schedules: buildSchedules(['23:00']) });
    await app.advanceClock('2027-03-02 00:30');

    await app.editMedication(medication, { schedules: buildSchedules(['22:00']) });

    expect((await app.listDoseTimes('pending')).slice(0, 2)).toEqual([
      '2027-03-01 23:00',
      '2027-03-02 22:00',
    ]);
  });
});
