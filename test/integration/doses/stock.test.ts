import {
  deleteDoseEntry,
  undoDoseChanges,
} from '../../../src/features/doses/commands/stateCommands';
import { editIntake, takeDose } from '../../../src/features/doses/commands/takeCommands';
import { forecastStock, isStockLow } from '../../../src/features/doses/stockForecast';
import { refillStock } from '../../../src/features/medications/medicationCommands';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const startAfterIntake = async (stockCount = 30) => {
  const app = await startWithSchedules([buildSchedule()], { stockCount });
  await app.takeDosesOnTime('08:00');
  return { ...app, doseId: (await app.getDose('08:00')).id };
};

describe('after one tablet of 30 is taken, the stock', () => {
  it('ignores a second Take', async () => {
    const app = await startAfterIntake();
    await app.takeDose('08:00');
    expect(await app.getStockCount(app.medication)).toBe(29);
  });

  it('follows a corrected amount', async () => {
    const app = await startAfterIntake();
    await app.runCommand(editIntake, { doseId: app.doseId, amount: 2 });
    expect(await app.getStockCount(app.medication)).toBe(28);
  });

  it('is deducted again when a deletion is undone', async () => {
    const app = await startAfterIntake();
    await app.runCommand(undoDoseChanges, await app.runCommand(deleteDoseEntry, app.doseId));
    expect(await app.getStockCount(app.medication)).toBe(29);
  });

  it('is not overwritten by an editor that was opened before', async () => {
    const app = await startAfterIntake();
    await app.editMedication(app.medication, { purpose: 'Diabetes' });
    expect(await app.getStockCount(app.medication)).toBe(29);
  });

  it('grows by a refill', async () => {
    const app = await startAfterIntake();
    await app.runCommand(refillStock, { medicationId: app.medication.id, amount: 30 });
    expect(await app.getStockCount(app.medication)).toBe(59);
  });

  it('stays as counted when the entry is deleted', async () => {
    const app = await startAfterIntake();
    await app.editMedication(app.medication, { stockCount: 30, initialStockCount: 29 });
    await app.runCommand(deleteDoseEntry, app.doseId);
    expect(await app.getStockCount(app.medication)).toBe(30);
  });

  it('stays as counted when an intake before the count is logged', async () => {
    const app = await startAfterIntake();
    await app.advanceClock('2027-03-02 15:00');
    await app.editMedication(app.medication, { stockCount: 28, initialStockCount: 29 });
    const { id: doseId } = await app.getDose('2027-03-02 08:00');
    await app.runCommand(takeDose, { doseId, intakeAt: parseLocalTime('2027-03-02 08:00') });
    expect(await app.getStockCount(app.medication)).toBe(28);
  });
});

it('gives back only what an intake deducted', async () => {
  const app = await startAfterIntake(0.5);
  await app.runCommand(deleteDoseEntry, app.doseId);
  expect(await app.getStockCount(app.medication)).toBe(0.5);
});

it('deducts one for three thirds', async () => {
  const app = await startWithSchedules([buildSchedule()], { stockCount: 30, doseAmount: 1 / 3 });
  await app.takeDosesOnTime(...(await app.listNextTimes(3)));
  expect(await app.getStockCount(app.medication)).toBe(29);
});

it('shares the stock among schedules with amounts of their own', async () => {
  const schedules = [
    buildSchedule({ type: 'weekdays', weekdays: [1, 3, 5] }),
    buildSchedule({ type: 'weekdays', weekdays: [2, 4, 6, 7], amount: 0.5 }),
  ];
  const app = await startWithSchedules(schedules, { stockCount: 30 });
  await app.takeDosesOnTime(...(await app.listNextTimes(7)));
  expect(await app.getStockCount(app.medication)).toBe(25);
});

it.each([
  [{}, 3, { kind: 'runsOut', date: '2027-03-04' }],
  [{}, 100, { kind: 'runsOut', date: '2027-06-09' }],
  [{}, 1000, { kind: 'coversYear' }],
  [{ totalDoseCount: 3 }, 3, { kind: 'coversCourse' }],
  [{ type: 'prn' }, 3, null],
])('forecasts the schedule %j with a stock of %d as %j', async (schedule, stockCount, expected) => {
  const app = await startWithSchedules([buildSchedule(schedule)], { stockCount });
  expect(forecastStock(await app.getFacts(), app.clock.getNow())).toEqual(expected);
});

it.each([
  ['at its refill level', true, {}, { stockCount: 20, refillThreshold: 20 }],
  ['above its refill level', false, {}, { stockCount: 3, refillThreshold: 2 }],
  ['for 6 days', true, {}, { stockCount: 6 }],
  ['for 7 days', false, {}, { stockCount: 7 }],
  ['for the rest of a course', false, { totalDoseCount: 2 }, { stockCount: 2 }],
  [
    'of a finished course',
    false,
    { startDate: '2027-02-01', endDate: '2027-02-07' },
    { stockCount: 0, refillThreshold: 5 },
  ],
  ['for one as-needed dose', false, { type: 'prn' }, { stockCount: 1 }],
  ['for no as-needed dose', true, { type: 'prn' }, { stockCount: 0 }],
])('reports stock %s as low: %s', async (_, expected, schedule, fields) => {
  const app = await startWithSchedules([buildSchedule(schedule)], fields);
  expect(isStockLow(await app.getFacts(), app.clock.getNow())).toBe(expected);
});
