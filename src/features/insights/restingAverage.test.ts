import { insertReadings } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { getRestingAverage } from './restingAverage';

it('needs three resting readings', async () => {
  const { database } = await startTestApp();
  await insertReadings(database, [{}, {}, { context: 'exercise' }]);

  expect(await getRestingAverage(database)).toMatchObject({ bpm: null, missingReadingCount: 1 });
});

it('averages only the latest seven resting readings', async () => {
  const { database } = await startTestApp();
  const latestReadings = [57, 58, 59, 60, 61, 62, 63].map(bpm => ({ bpm }));
  await insertReadings(database, [...latestReadings, { date: '2027-02-28', bpm: 100 }]);

  expect(await getRestingAverage(database)).toMatchObject({ bpm: 60, readingCount: 7 });
});

it.each([
  ['unevenPulse', 70],
  ['weakSignal', 80],
])(
  'averages a reading with issue %s and three of 70 bpm to %i',
  async (variabilityIssue, expected) => {
    const { database } = await startTestApp();
    await insertReadings(database, [{}, {}, {}, { bpm: 110, variabilityIssue }]);

    expect((await getRestingAverage(database)).bpm).toBe(expected);
  },
);
