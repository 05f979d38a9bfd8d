import { buildSchedule, parseLocalTime } from '../../../../test/support/builders';
import { startTestApp } from '../../../../test/support/startTestApp';
import { editIntake, takeDose, takeDoses, takeUnscheduledDose } from './takeCommands';

const startWithMedication = async overrides => {
  const app = await startTestApp({ now: '07:00' });
  const medication = await app.addMedication(overrides);
  return { app, medication, medicationId: medication.id, doseId: (await app.getDose('08:00')).id };
};

describe('takeDose', () => {
  it('deducts stock once for two concurrent takes', async () => {
    const { app, medication, doseId } = await startWithMedication({ stockCount: 30 });

    await Promise.all([takeDose(app.services, { doseId }), takeDose(app.services, { doseId })]);

    expect(await app.getStockCount(medication)).toBe(29);
  });

  it('does not take stock below 0', async () => {
    const { app, medication } = await startWithMedication({ stockCount: 0.5 });

    await app.takeDose('08:00');

    expect(await app.getStockCount(medication)).toBe(0);
  });

  it('leaves untracked stock untracked', async () => {
    const { app, medication } = await startWithMedication();

    await app.takeDose('08:00');

    expect(await app.getStockCount(medication)).toBeNull();
  });

  it('deducts the amount of each weekday from one stock', async () => {
    const { app, medication } = await startWithMedication({
      stockCount: 30,
      schedules: [
        buildSchedule({ type: 'weekdays', weekdays: [1, 3, 5] }),
        buildSchedule({ type: 'weekdays', weekdays: [2, 4, 6, 7], amount: 0.5 }),
      ],
    });

    for (let day = 1; day <= 7; day++) {
      await app.advanceClock(`2027-03-0${day} 08:00`);
      await app.takeDose(`2027-03-0${day} 08:00`);
    }

    expect(await app.getStockCount(medication)).toBe(25);
  });

  it('keeps a dose on its scheduled date when it is taken on the next', async () => {
    const { app } = await startWithMedication();
    await app.advanceClock('2027-03-02 00:20');

    await app.takeDose('08:00');

    expect(await app.getDose('08:00')).toMatchObject({
      state: 'taken',
      date: '2027-03-01',
      actedAt: parseLocalTime('2027-03-02 00:20'),
    });
  });

  it('rejects an intake time in the future', async () => {
    const { app, doseId } = await startWithMedication();

    await expect(
      takeDose(app.services, { doseId, intakeAt: parseLocalTime('07:01') }),
    ).rejects.toThrow(RangeError);
  });

  it('records nothing when the dose needs a warning', async () => {
    const { app, medicationId } = await startWithMedication({ minGapHours: 4 });
    await app.runCommand(takeUnscheduledDose, { medicationId });

    await app.takeDose('08:00');

    expect((await app.getDose('08:00')).state).toBe('pending');
  });
});

describe('editIntake', () => {
  it('deducts the difference of a larger amount', async () => {
    const { app, medication, doseId } = await startWithMedication({ stockCount: 30 });
    await app.takeDose('08:00');

    await app.runCommand(editIntake, { doseId, amount: 2 });

    expect(await app.getStockCount(medication)).toBe(28);
  });

  it('deducts nothing from stock that was counted after the intake when only the time changes', async () => {
    const { app, medication, doseId } = await startWithMedication();
    await app.takeDose('08:00');
    await app.editMedication(medication, { stockCount: 30 });

    await app.runCommand(editIntake, { doseId, intakeAt: parseLocalTime('06:30') });

    expect(await app.getStockCount(medication)).toBe(30);
  });

  it('does not check a dose against itself', async () => {
    const { app, doseId } = await startWithMedication({ minGapHours: 4, maxPerDay: 1 });
    await app.takeDose('08:00');

    const result = await app.runCommand(editIntake, { doseId, intakeAt: parseLocalTime('06:30') });

    expect(result.status).toBe('recorded');
  });
});

describe('takeDoses', () => {
  it('records the doses that need no warning and returns the others', async () => {
    const { app, medicationId, doseId } = await startWithMedication({ minGapHours: 4 });
    await app.runCommand(takeUnscheduledDose, { medicationId });
    const otherDose = await app.getDose('08:00', await app.addMedication({ name: 'Aspirin' }));

    const result = await app.runCommand(takeDoses, [doseId, otherDose.id]);

    expect(result).toMatchObject({
      changes: [{ after: { id: otherDose.id, state: 'taken' } }],
      warnedDoseIds: [doseId],
    });
  });
});

describe('takeUnscheduledDose', () => {
  it('records a repeated tap once', async () => {
    const { app, medicationId } = await startWithMedication();
    await app.runCommand(takeUnscheduledDose, { medicationId });
    app.clock.advanceBy(400);

    await app.runCommand(takeUnscheduledDose, { medicationId });

    expect(await app.listDoses('taken')).toHaveLength(1);
  });

  it('records two doses that are given the same intake time', async () => {
    const { app, medicationId } = await startWithMedication();
    await app.runCommand(takeUnscheduledDose, { medicationId, intakeAt: parseLocalTime('06:00') });

    await app.runCommand(takeUnscheduledDose, {
      medicationId,
      intakeAt: parseLocalTime('06:00'),
      amount: 0.5,
    });

    expect(await app.listDoses('taken')).toHaveLength(2);
  });

  it('dates a back-dated dose by its intake', async () => {
    const { app, medicationId } = await startWithMedication();

    await app.runCommand(takeUnscheduledDose, {
      medicationId,
      intakeAt: parseLocalTime('2027-02-28 22:00'),
    });

    expect(await app.listDoses('taken')).toMatchObject([{ date: '2027-02-28', scheduledAt: null }]);
  });
});
