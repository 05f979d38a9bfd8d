import { parseLocalTime } from '../../../../test/support/builders';
import { startTestApp } from '../../../../test/support/startTestApp';
import { updateProfile } from '../../profile/profile';
import {
  cancelSnooze,
  correctDoseToSkipped,
  deleteDoseEntry,
  skipDoses,
  snoozeDoses,
  undoDoseChanges,
} from './stateCommands';
import { editIntake, takeUnscheduledDose } from './takeCommands';

const startWithDueDose = async (stockCount = 30) => {
  const app = await startTestApp({ now: '08:00' });
  const medication = await app.addMedication({ stockCount });
  return { app, medication, doseId: (await app.getDose('08:00')).id };
};

describe('skipping', () => {
  it('leaves a taken dose taken', async () => {
    const { app, doseId } = await startWithDueDose();
    await app.takeDose('08:00');

    await app.runCommand(skipDoses, [doseId]);

    expect((await app.getDose('08:00')).state).toBe('taken');
  });

  it('returns the stock when it corrects a taken dose', async () => {
    const { app, medication, doseId } = await startWithDueDose();
    await app.takeDose('08:00');

    await app.runCommand(correctDoseToSkipped, doseId);

    expect(await app.getStockCount(medication)).toBe(30);
  });
});

describe('snoozing', () => {
  it("uses the profile's snooze length", async () => {
    const { app, doseId } = await startWithDueDose();
    await app.runCommand(updateProfile, { snoozeMinutes: 30 });

    await app.runCommand(snoozeDoses, [doseId]);

    expect((await app.getDose('08:00')).snoozedUntil).toBe(parseLocalTime('08:30'));
  });

  it('can be cancelled', async () => {
    const { app, doseId } = await startWithDueDose();
    await app.runCommand(snoozeDoses, [doseId]);

    await app.runCommand(cancelSnooze, doseId);

    expect((await app.getDose('08:00')).snoozedUntil).toBeNull();
  });
});

describe('deleting an entry', () => {
  it('returns the edited amount to stock', async () => {
    const { app, medication, doseId } = await startWithDueDose();
    await app.takeDose('08:00');
    await app.runCommand(editIntake, { doseId, amount: 2 });

    await app.runCommand(deleteDoseEntry, doseId);

    expect(await app.getStockCount(medication)).toBe(30);
  });

  it.each([
    ['09:00', 'pending'],
    ['15:00', 'missed'],
    ['2027-03-20 15:00', 'missed'],
  ])('at %s makes the dose %s, with its scheduled amount', async (time, state) => {
    const { app, doseId } = await startWithDueDose();
    await app.takeDose('08:00');
    await app.runCommand(editIntake, { doseId, amount: 2 });
    await app.advanceClock(time);

    await app.runCommand(deleteDoseEntry, doseId);

    expect(await app.getDose('08:00')).toMatchObject({ state, amount: 1, actedAt: null });
  });

  it('removes an unscheduled dose', async () => {
    const { app, medication } = await startWithDueDose();
    const { change } = await app.runCommand(takeUnscheduledDose, { medicationId: medication.id });

    await app.runCommand(deleteDoseEntry, change.after.id);

    expect(await app.listDoses('taken')).toEqual([]);
  });
});

describe('undo', () => {
  it('returns exactly the stock that was deducted', async () => {
    const { app, medication } = await startWithDueDose(0.5);
    const { change } = await app.takeDose('08:00');

    await app.runCommand(undoDoseChanges, [change]);

    expect(await app.getStockCount(medication)).toBe(0.5);
  });

  it('changes nothing the second time', async () => {
    const { app, medication } = await startWithDueDose();
    const { change } = await app.takeDose('08:00');
    await app.runCommand(undoDoseChanges, [change]);

    await app.runCommand(undoDoseChanges, [change]);

    expect(await app.getStockCount(medication)).toBe(30);
  });

  it('brings back a deleted unscheduled dose', async () => {
    const { app, medication } = await startWithDueDose();
    await app.runCommand(takeUnscheduledDose, { medicationId: medication.id });
    const [dose] = await app.listDoses('taken');
    const changes = await app.runCommand(deleteDoseEntry, dose.id);

    await app.runCommand(undoDoseChanges, changes);

    expect(await app.listDoses('taken')).toEqual([dose]);
  });

  it('of a snooze leaves a dose that was taken since', async () => {
    const { app, doseId } = await startWithDueDose();
    const changes = await app.runCommand(snoozeDoses, [doseId]);
    await app.takeDose('08:00');

    await app.runCommand(undoDoseChanges, changes);

    expect((await app.getDose('08:00')).state).toBe('taken');
  });
});
