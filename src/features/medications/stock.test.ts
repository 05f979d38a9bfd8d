import { startTestApp } from '../../../test/support/startTestApp';
import { refillStock } from './stock';

it('adds a refill to the count', async () => {
  const app = await startTestApp();
  const medication = await app.addMedication({ stockCount: 4 });

  await app.runCommand(refillStock, { medicationId: medication.id, amount: 30 });

  expect(await app.getStockCount(medication)).toBe(34);
});

it('keeps a deduction when the editor is saved with stock untouched', async () => {
  const app = await startTestApp();
  const medication = await app.addMedication({ stockCount: 30 });
  await app.takeDose('08:00');

  await app.editMedication(medication, { notes: 'With food' });

  expect(await app.getStockCount(medication)).toBe(29);
});

it('stores an edited count', async () => {
  const app = await startTestApp();
  const medication = await app.addMedication({ stockCount: 30 });

  await app.editMedication(medication, { stockCount: 12 });

  expect(await app.getStockCount(medication)).toBe(12);
});
