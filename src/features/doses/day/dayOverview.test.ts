import { buildSchedule } from '../../../../test/support/builders';
import { formatLocalTime } from '../../../../test/support/startTestApp';
import { startWithSchedules } from '../../../../test/support/startWithSchedules';
import { recordPlanSteps } from '../../../../test/support/statementHooks';
import { countDosesByDate, getDayMark } from './dayCounts';
import { getDayOverview } from './dayOverview';

const WEEKLY = { type: 'weekdays', weekdays: [1] };

it.each([
  [
    'yesterday’s pending dose',
    { times: ['23:00'] },
    '2027-03-02 00:30',
    ['2027-03-01 23:00', '2027-03-02 23:00'],
  ],
  [
    'tomorrow’s dose that can be taken',
    { times: ['00:30'], startDate: '2027-03-02' },
    '2027-03-01 23:00',
    ['2027-03-02 00:30'],
  ],
  ['a missed dose before halfway to the next', WEEKLY, '2027-03-04 19:00', ['2027-03-01 08:00']],
  ['no missed dose from halfway to the next', WEEKLY, '2027-03-04 20:00', []],
])('lists %s today', async (_, schedule, time, expectedTimes) => {
  const app = await startWithSchedules([buildSchedule(schedule)]);
  await app.advanceClock(time);
  const { doses } = await getDayOverview(app.services, time.slice(0, 10));
  expect(doses.map(dose => formatLocalTime(dose.scheduledAt))).toEqual(expectedTimes);
});

it.each([
  ['2027-03-02', 'missed'],
  ['2027-09-02', 'pending'],
])('lists the dose of the distant day %s as %s', async (date, state) => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.advanceClock('2027-03-20 12:00');
  expect((await getDayOverview(app.services, date)).doses).toMatchObject([{ date, state }]);
});

it('counts the misses of yesterday until the end of today', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['00:10', '12:00', '20:00'] })]);
  await app.advanceClock('2027-03-09 23:59');
  expect((await getDayOverview(app.services, '2027-03-09')).missedYesterdayCount).toBe(3);
});

it('counts the doses of a date by state', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00', '20:00'] })]);
  await app.takeDosesOnTime('12:00');
  expect(
    await countDosesByDate(app.services, { firstDate: '2027-03-01', lastDate: '2027-03-01' }),
  ).toEqual({ '2027-03-01': { taken: 1, skipped: 0, missed: 1, pending: 1 } });
});

it('counts the stored doses through the index of their dates', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  const planSteps = recordPlanSteps(app);
  await countDosesByDate(app.services, { firstDate: '2027-03-01', lastDate: '2027-03-07' });
  expect(planSteps[0]).toContain('doseEventByDate (date>? AND date<?)');
});

it.each([
  [{ taken: 5 }, 'taken'],
  [{ taken: 4, skipped: 1 }, 'skipped'],
  [{ taken: 4, pending: 1 }, 'pending'],
  [{ taken: 3, missed: 1, pending: 1 }, 'missed'],
  [{}, null],
])('marks a day with %j as %s', (counts, expectedMark) => {
  expect(getDayMark({ taken: 0, skipped: 0, missed: 0, pending: 0, ...counts })).toBe(expectedMark);
});

it.each([
  ['2027-03-02', [{ state: 'pending', isOptional: 1 }]],
  ['2027-03-01', []],
])(
  'after a restore at noon on March 2, lists the doses of %s as %j',
  async (date, expectedDoses) => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.advanceClock('2027-03-02 12:00');
    await app.database
      .updateTable('doseEvent')
      .set({ state: 'unknown' })
      .where('state', '=', 'missed')
      .execute();
    expect((await getDayOverview(app.services, date)).doses).toMatchObject(expectedDoses);
  },
);
