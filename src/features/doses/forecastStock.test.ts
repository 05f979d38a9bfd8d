import { buildSchedule } from '../../../test/support/builders';
import { startTestApp } from '../../../test/support/startTestApp';
import { findMedication } from '../medications/medicationQueries';
import { forecastStock } from './forecastStock';

const getForecast = async (app, { id }) =>
  forecastStock(app.services, await findMedication(app.database, id));

it.each([
  [
    'names the date of the first uncovered dose',
    { stockCount: 30 },
    { kind: 'runsOut', date: '2027-03-31' },
  ],
  [
    'counts half tablets',
    { stockCount: 2, doseAmount: 0.5 },
    { kind: 'runsOut', date: '2027-03-05' },
  ],
  [
    'reports stock that covers a course',
    { stockCount: 21, schedules: [buildSchedule({ totalDoseCount: 21 })] },
    { kind: 'coversCourse' },
  ],
  ['reports stock that covers more than a year', { stockCount: 1000 }, { kind: 'coversYear' }],
  [
    'has no forecast for an as-needed medication',
    { stockCount: 5, schedules: [buildSchedule({ type: 'prn' })] },
    null,
  ],
  ['has no forecast for untracked stock', {}, null],
])('%s', async (_title, overrides, expectedForecast) => {
  const app = await startTestApp();

  const medication = await app.addMedication(overrides);

  expect(await getForecast(app, medication)).toEqual(expectedForecast);
});

it('keeps the date when a dose is taken early', async () => {
  const app = await startTestApp();
  const medication = await app.addMedication({ stockCount: 30 });

  await app.takeDose('08:00');

  expect(await getForecast(app, medication)).toEqual({ kind: 'runsOut', date: '2027-03-31' });
});
