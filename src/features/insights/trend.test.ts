import { DEFAULT_DATE } from '../../../test/support/builders';
import { insertReadings } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { getTrailingRange, listDates } from '../../shared/time/calendarDate';
import { buildChartGeometry } from './chartGeometry';
import { getTrend } from './trend';

const createTrend = async (readings, { dayCount = 7, metric = 'bpm' } = {}) => {
  const { database } = await startTestApp();
  await insertReadings(database, readings);
  return getTrend(database, metric, getTrailingRange(DEFAULT_DATE, dayCount));
};

describe('getTrend', () => {
  it('averages the readings of one date separately for each context', async () => {
    const { points } = await createTrend([
      { bpm: 60 },
      { bpm: 70 },
      { bpm: 130, context: 'exercise' },
    ]);

    expect(points).toContainEqual({
      context: 'resting',
      dayOffset: 6,
      readingCount: 2,
      average: 65,
      min: 60,
      max: 70,
    });
  });

  it('omits readings before the range', async () => {
    const { summaries } = await createTrend([
      { date: '2027-02-22', bpm: 90 },
      { date: '2027-02-23', bpm: 60 },
    ]);

    expect(summaries).toMatchObject([{ readingCount: 1, average: 60 }]);
  });

  it('omits readings without a value for the metric', async () => {
    const { summaries } = await createTrend([{ rmssdMs: null }, { rmssdMs: 41.6 }], {
      metric: 'rmssdMs',
    });

    expect(summaries).toMatchObject([{ readingCount: 1, average: 42 }]);
  });

  it.each(['bpm', 'rmssdMs'])('omits an uneven pulse from the %s trend', async metric => {
    const { summaries } = await createTrend([{}, { variabilityIssue: 'unevenPulse' }], { metric });

    expect(summaries).toMatchObject([{ readingCount: 1 }]);
  });

  it('finds the latest reading that has a value for the metric', async () => {
    const { latestReading } = await createTrend(
      [
        { date: '2027-02-28', rmssdMs: 41.6 },
        { date: '2027-02-27', rmssdMs: 30 },
        { rmssdMs: null },
      ],
      { metric: 'rmssdMs' },
    );

    expect(latestReading.value).toBe(42);
  });

  it('reduces ten years of daily readings to 92 points', async () => {
    const dayCount = 3653;
    const readings = listDates(getTrailingRange(DEFAULT_DATE, dayCount)).map(date => ({ date }));

    expect((await createTrend(readings, { dayCount })).points).toHaveLength(92);
  });
});

describe('buildChartGeometry', () => {
  const SIZE = { width: 320, height: 200, fontSize: 13 };

  const listMarkers = trend =>
    buildChartGeometry(trend, SIZE).shapes.filter(shape => shape.strokeWidth === undefined);

  it('labels the axes with the unit, values and dates', async () => {
    const { labels } = buildChartGeometry(await createTrend([{ bpm: 65 }, { bpm: 85 }]), SIZE);

    expect(labels.map(({ text }) => text).join(', ')).toBe(
      'BPM, 60, 70, 80, 90, Feb 23, Feb 25, Feb 27, Mar 1',
    );
  });

  it('gives each context a marker of its own shape', async () => {
    const trend = await createTrend([{}, { context: 'exercise' }, { context: 'other' }]);

    expect(new Set(listMarkers(trend).map(({ path }) => path)).size).toBe(3);
  });

  it('draws a later, higher reading further right and further up', async () => {
    const [earlier, later] = listMarkers(
      await createTrend([{ date: '2027-02-24', bpm: 60 }, { bpm: 80 }]),
    );

    expect(later.x).toBeGreaterThan(earlier.x);
    expect(later.y).toBeLessThan(earlier.y);
  });

  it('centers the only reading of a one-day range', async () => {
    const [marker] = listMarkers(await createTrend([{}], { dayCount: 1 }));

    expect(marker.x / SIZE.width).toBeCloseTo(0.5, 1);
    expect(marker.y / SIZE.height).toBeCloseTo(0.5, 1);
  });
});
