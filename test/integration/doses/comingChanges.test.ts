import { takeDose, takeUnscheduledDose } from '../../../src/features/doses/commands/takeCommands';
import { findDoseDetails } from '../../../src/features/doses/doseQueries';
import { cancelComingChange } from '../../../src/features/prescriptions/changeRegimen';
import type { MedicationInput } from '../../../src/features/prescriptions/saveMedication';
import { buildSchedule } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const fromDate = (medication: MedicationInput, effectiveDate: string) => ({
  ...medication,
  effectiveDate,
});

const startWithEarlyIntake = async () => {
  const app = await startWithSchedules([buildSchedule({ type: 'weekdays', weekdays: [1, 3] })]);
  await app.takeDosesOnTime('08:00');
  await app.editSchedule(fromDate(app.medication, '2027-03-02'), { weekdays: [5] });
  await app.advanceClock('20:00');
  const { id: doseId } = await app.getDose('2027-03-05 08:00');
  await app.runCommand(takeDose, { doseId, isCloseIntakeAccepted: true });
  return { ...app, doseId };
};

it('does not bring back the old days when the first new dose is taken early', async () => {
  const app = await startWithEarlyIntake();

  expect(await app.listNextTimes(1)).toEqual(['2027-03-12 08:00']);
});

it('keeps the name of a new dose that was taken early when the medication is renamed', async () => {
  const app = await startWithEarlyIntake();
  await app.advanceClock('21:00');

  await app.editMedication(app.medication, { name: 'Losartan' });

  const details = await findDoseDetails(app.database, app.doseId, app.clock.getNow());
  expect(details?.dose.name).toBe('Metformin');
});

it('does not apply its end date to the days before it', async () => {
  const app = await startWithSchedules([buildSchedule({ endDate: '2027-03-02' })]);
  await app.editSchedule(fromDate(app.medication, '2027-03-05'), { times: ['09:00'] });

  await app.editSchedule(app.medication, { endDate: null });

  expect(await app.listNextTimes(9)).toContain('2027-03-04 08:00');
});

it('leaves a time of today that can still be logged', async () => {
  const app = await startWithSchedules([buildSchedule()], { now: '15:00' });

  await app.editSchedule(fromDate(app.medication, '2027-03-05'), { times: ['09:00'] });

  expect(await app.getDose('08:00')).toMatchObject({ isOptional: 1 });
});

it('can be cancelled when a wrong clock has logged an extra dose under it', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.editSchedule(fromDate(app.medication, '2027-03-02'), { times: ['12:00'] });
  await app.advanceClock('2027-03-02 01:00');
  await app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id });
  await app.advanceClock('20:00');

  await app.runCommand(cancelComingChange, app.medication.id);

  expect(await app.listNextTimes(1)).toEqual(['2027-03-02 08:00']);
});
