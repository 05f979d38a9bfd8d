import { buildSchedule } from '../../../test/support/builders';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import { isStockLow } from '../doses/stockForecast';
import type { Schedule } from '../schedules/schedule';
import { loadCourseStates } from './courseStates';
import { pauseMedication } from './pauseCommands';

const startApp = async (overrides: Partial<Schedule>) => {
  const app = await startWithSchedules([buildSchedule(overrides)], { stockCount: 0 });
  const getState = async () => (await loadCourseStates(app.services)).get(app.medication.id);
  return { ...app, getState };
};

it.each([
  [{}, false],
  [{ endDate: '2027-03-04' }, false],
  [{ endDate: '2027-03-03' }, true],
  [{ totalDoseCount: 4 }, false],
  [{ totalDoseCount: 3 }, true],
  [{ type: 'prn' }, false],
  [{ type: 'prn', endDate: '2027-03-02' }, true],
])('on March 3 at noon, a schedule with %j has isFinished %s', async (overrides, isFinished) => {
  const app = await startApp(overrides);

  await app.advanceClock('2027-03-03 12:00');

  expect(await app.getState()).toMatchObject({ isFinished });
});

it('does not treat a counted course that is paused without an end as finished', async () => {
  const app = await startApp({ totalDoseCount: 3 });

  await app.runCommand(pauseMedication, {
    medicationId: app.medication.id,
    firstDate: '2027-03-01',
    lastDate: null,
  });

  expect(await app.getState()).toMatchObject({ isFinished: false });
});

it('needs no refill after the end date of an as-needed medication', async () => {
  const app = await startApp({ type: 'prn', endDate: '2027-03-02' });

  await app.advanceClock('2027-03-03 12:00');

  expect(isStockLow(await app.getFacts(), app.clock.getNow())).toBe(false);
});
