import { selectNamedDoses } from '../../../src/features/doses/doseRows';
import { findMedication } from '../../../src/features/medications/medicationQueries';
import { cancelComingChange } from '../../../src/features/prescriptions/changeRegimen';
import { buildSchedule } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

describe('2 tablets from Monday, saved on Wednesday', () => {
  const startWithComingChange = async (schedule = buildSchedule()) => {
    const app = await startWithSchedules([schedule], { now: '2027-03-03 06:00' });
    await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });
    const listAmounts = async (count: number) =>
      (await app.listNextDoses(count)).map(dose => dose.amount);
    return { ...app, listAmounts };
  };

  it('asks for 1 through Sunday and then for 2', async () => {
    const app = await startWithComingChange();
    expect(await app.listAmounts(7)).toEqual([1, 1, 1, 1, 1, 2, 2]);
  });

  it('shows as the coming change', async () => {
    const app = await startWithComingChange();
    expect(await findMedication(app.services, app.medication.id)).toMatchObject({
      doseAmount: 1,
      comingRegimen: { doseAmount: 2 },
    });
  });

  it('can be cancelled', async () => {
    const app = await startWithComingChange();
    await app.runCommand(cancelComingChange, app.medication.id);
    expect(await app.listAmounts(7)).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  it('keeps a dose that was taken early when it is cancelled', async () => {
    const app = await startWithComingChange(buildSchedule({ times: ['00:30'] }));
    await app.advanceClock('2027-03-07 23:00');
    await app.takeDose('2027-03-08 00:30');
    await app.runCommand(cancelComingChange, app.medication.id);
    expect(await app.listNextDoses(1)).toMatchObject([{ date: '2027-03-09', amount: 1 }]);
  });

  it('takes over a time that is changed in the meantime', async () => {
    const app = await startWithComingChange();
    await app.editSchedule(app.medication, { times: ['09:00'] });
    expect(await app.getDose('2027-03-08 09:00')).toMatchObject({ amount: 2 });
  });

  it('begins on Monday in the zone that the user has moved to', async () => {
    const app = await startWithComingChange();
    await app.changeTimeZone('Asia/Tokyo');
    expect(await app.getDose('2027-03-08 08:00')).toMatchObject({ amount: 2 });
  });

  it('keeps its day when the clock goes past it and back', async () => {
    const app = await startWithComingChange();
    await app.advanceClock('2027-04-03 06:00');
    await app.advanceClock('2027-03-03 06:05');
    expect(await app.listAmounts(7)).toEqual([1, 1, 1, 1, 1, 2, 2]);
  });
});

it.each([
  ['a new prescription keeps', false, { name: 'Lisinopril', strength: '10 mg' }],
  ['a correction replaces', true, { name: 'Losartan', strength: '50 mg' }],
])('%s the name and strength in the history', async (_, isCorrection, expectedLabel) => {
  const app = await startWithSchedules([buildSchedule()], {
    name: 'Lisinopril',
    strength: '10 mg',
  });
  await app.takeDosesOnTime('08:00');
  await app.editMedication(app.medication, { name: 'Losartan', strength: '50 mg', isCorrection });
  expect(await selectNamedDoses(app.database).where('state', '=', 'taken').execute()).toMatchObject(
    [expectedLabel],
  );
});

it('adds no regimen for a save that changes none of its fields', async () => {
  const app = await startWithSchedules([buildSchedule()], {
    doseAmount: 1 / 3,
    minGapHours: 1 / 3,
  });
  await app.editMedication(app.medication, { instructions: 'With food' });
  expect((await app.getFacts()).regimens).toHaveLength(1);
});

describe('a taper', () => {
  const steps = [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));

  it.each([
    [
      'a later start',
      { startDate: '2027-03-02' },
      [4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1],
      '2027-03-13',
    ],
    [
      'a removed step',
      { steps: steps.filter(step => step.amount !== 3) },
      [4, 4, 4, 2, 2, 2, 1, 1, 1],
      '2027-03-09',
    ],
  ])('has one dose on each day after %s', async (_, changes, expectedAmounts, expectedLastDate) => {
    const app = await startWithSchedules([buildSchedule({ type: 'taper', steps })]);
    await app.editSchedule(app.medication, changes);
    const doses = await app.listNextDoses(99);
    expect(doses.map(dose => dose.amount)).toEqual(expectedAmounts);
    expect(doses.at(-1)?.date).toBe(expectedLastDate);
  });
});
