import { buildSchedule } from '../../../../test/support/builders';
import { startTestApp } from '../../../../test/support/startTestApp';
import { setMedicationStatus } from '../../medications/medicationCommands';
import { snoozeDoses } from '../commands/stateCommands';

describe('generation', () => {
  it('stores pending doses seven days ahead', async () => {
    const app = await startTestApp();

    await app.addMedication();

    expect((await app.listDoseTimes('pending')).at(-1)).toBe('2027-03-08 08:00');
  });

  it('gives each step of a taper its own amount', async () => {
    const app = await startTestApp();
    const steps = [
      ['2027-03-01', 4],
      ['2027-03-04', 3],
      ['2027-03-07', 2],
      ['2027-03-10', 1],
    ];
    await app.addMedication({
      schedules: steps.map(([startDate, amount]) =>
        buildSchedule({ startDate, amount, totalDoseCount: 3 }),
      ),
    });

    await app.advanceClock('2027-03-20 12:00');

    const amounts = (await app.listDoses('missed')).map(dose => dose.amount);
    expect(amounts).toEqual([4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1]);
  });

  it('adds no doses for the days before the medication was added', async () => {
    const app = await startTestApp();

    await app.addMedication({ schedules: [buildSchedule({ startDate: '2027-01-01' })] });

    expect(await app.listDoseTimes('missed')).toEqual([]);
  });

  it('records every dose that elapsed while the app was closed', async () => {
    const app = await startTestApp({ platform: 'ios' });
    await app.addMedication();

    await app.advanceClock('2027-03-30 12:00');

    expect(await app.listDoseTimes('missed')).toHaveLength(30);
  });
});

describe('missed doses', () => {
  it.each([
    ['09:59', 'pending'],
    ['10:00', 'missed'],
  ])('at %s an 08:00 dose is %s', async (time, expectedState) => {
    const app = await startTestApp();
    await app.addMedication();

    await app.advanceClock(time);

    expect((await app.getDose('08:00')).state).toBe(expectedState);
  });

  it('counts the timeout from the end of a snooze', async () => {
    const app = await startTestApp();
    await app.addMedication();
    await app.advanceClock('09:00');
    await app.runCommand(snoozeDoses, [(await app.getDose('08:00')).id]);

    await app.advanceClock('11:09');

    expect((await app.getDose('08:00')).state).toBe('pending');
  });

  it('become pending again when the clock is set back before them', async () => {
    const app = await startTestApp();
    await app.addMedication();
    await app.advanceClock('2027-03-03 12:00');

    await app.advanceClock('2027-03-02 06:00');

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
  });
});

describe('a time that had passed when the medication was added', () => {
  it('does not become missed', async () => {
    const app = await startTestApp({ now: '15:00' });
    await app.addMedication();

    await app.advanceClock('23:59');

    expect((await app.getDose('08:00')).state).toBe('pending');
  });

  it('is gone at midnight', async () => {
    const app = await startTestApp({ now: '15:00' });
    await app.addMedication();

    await app.advanceClock('2027-03-02 00:00');

    await expect(app.getDose('08:00')).rejects.toThrow('no result');
  });

  it('stays once it is taken', async () => {
    const app = await startTestApp({ now: '15:00' });
    await app.addMedication();
    await app.takeDose('08:00');

    await app.advanceClock('2027-03-02 00:00');

    expect(await app.listDoseTimes('taken')).toEqual(['2027-03-01 08:00']);
  });
});

describe('archiving', () => {
  it('removes the pending doses', async () => {
    const app = await startTestApp();
    const { id } = await app.addMedication();

    await app.runCommand(setMedicationStatus, { medicationId: id, status: 'archived' });

    expect(await app.listDoseTimes('pending')).toEqual([]);
  });

  it('adds no doses for the archived period on restore', async () => {
    const app = await startTestApp();
    const { id } = await app.addMedication();
    await app.runCommand(setMedicationStatus, { medicationId: id, status: 'archived' });
    await app.advanceClock('2027-03-20 12:00');

    await app.runCommand(setMedicationStatus, { medicationId: id, status: 'active' });
    await app.advanceClock('2027-03-21 12:00');

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-21 08:00']);
  });
});
