import { buildSchedule } from '../../../test/support/builders';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import {
  archiveMedication,
  pauseMedication,
  resumeMedication,
} from '../prescriptions/pauseCommands';
import { listMedicationPeriods } from './medicationPeriods';

const startApp = async () => {
  const app = await startWithSchedules([buildSchedule()]);
  return { ...app, getPeriods: async () => (await listMedicationPeriods(app.database))[0] };
};

it('ends a regimen on the day before a change for a later day', async () => {
  const app = await startApp();

  await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });

  expect((await app.getPeriods()).regimenPeriods).toMatchObject([
    { firstDate: '2027-03-01', lastDate: '2027-03-07', regimen: { doseAmount: 1 } },
    { firstDate: '2027-03-08', lastDate: null, regimen: { doseAmount: 2 } },
  ]);
});

it('omits a regimen that was replaced on its first day before any dose', async () => {
  const app = await startApp();

  await app.editMedication(app.medication, { doseAmount: 2 });

  expect((await app.getPeriods()).regimenPeriods).toMatchObject([{ regimen: { doseAmount: 2 } }]);
});

it('keeps a regimen that was replaced on its first day after a dose', async () => {
  const app = await startApp();
  await app.takeDosesOnTime('08:00');

  await app.editMedication(app.medication, { doseAmount: 2 });

  expect((await app.getPeriods()).regimenPeriods).toMatchObject([
    { firstDate: '2027-03-01', lastDate: '2027-03-01' },
    { firstDate: '2027-03-01', lastDate: null },
  ]);
});

it('continues a period through an edit that was reverted at once', async () => {
  const app = await startApp();
  await app.advanceClock('2027-03-03 06:00');

  await app.editMedication(app.medication, { doseAmount: 2 });
  await app.editMedication(app.medication, { doseAmount: 1 });

  expect((await app.getPeriods()).regimenPeriods).toMatchObject([
    { firstDate: '2027-03-01', lastDate: null, regimenIds: [1, 3] },
  ]);
});

it('ends a pause on the day on which it was resumed', async () => {
  const app = await startApp();
  const dates = { firstDate: '2027-03-01', lastDate: '2027-03-10' };
  const { pauseId } = await app.runCommand(pauseMedication, {
    medicationId: app.medication.id,
    ...dates,
  });
  await app.advanceClock('2027-03-04 12:00');

  await app.runCommand(resumeMedication, pauseId);

  expect((await app.getPeriods()).pausePeriods).toMatchObject([{ lastDate: '2027-03-04' }]);
});

it('lists archiving as a period without an end', async () => {
  const app = await startApp();

  await app.runCommand(archiveMedication, app.medication.id);

  expect((await app.getPeriods()).pausePeriods).toMatchObject([
    { kind: 'archive', firstDate: '2027-03-01', lastDate: null },
  ]);
});
