import { buildSchedule } from '../../../test/support/builders';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import { refillStock, undoRefill } from './medicationCommands';

const startWithRefill = async (stockCount: number | null) => {
  const app = await startWithSchedules([buildSchedule()], { stockCount });
  const refill = await app.runCommand(refillStock, { medicationId: app.medication.id, amount: 30 });
  return { ...app, refill };
};

it('keeps a dose deducted that was taken between a refill and its undo', async () => {
  const app = await startWithRefill(4);
  await app.takeDose('08:00');

  await app.runCommand(undoRefill, app.refill);

  expect(await app.getStockCount(app.medication)).toBe(3);
});

it('stops tracking the stock when the refill that started it is undone', async () => {
  const app = await startWithRefill(null);

  await app.runCommand(undoRefill, app.refill);

  expect(await app.getStockCount(app.medication)).toBeNull();
});

it('keeps a count that was entered between a refill and its undo', async () => {
  const app = await startWithRefill(4);
  await app.editMedication(app.medication, { stockCount: 50 });

  await app.runCommand(undoRefill, app.refill);

  expect(await app.getStockCount(app.medication)).toBe(50);
});
