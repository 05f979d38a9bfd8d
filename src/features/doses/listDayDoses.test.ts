import { buildSchedule } from '../../../test/support/builders';
import { formatLocalTime, startTestApp } from '../../../test/support/startTestApp';
import { listDayDoses } from './listDayDoses';

const startWithSchedule = async schedule => {
  const app = await startTestApp();
  await app.addMedication({ schedules: [buildSchedule(schedule)] });
  return app;
};

const listTimes = async (app, date) =>
  (await listDayDoses(app.services, date)).map(dose => formatLocalTime(dose.scheduledAt));

it('lists a date after the stored days', async () => {
  const app = await startWithSchedule({ times: ['08:00', '20:00'] });

  expect(await listTimes(app, '2028-01-01')).toEqual(['2028-01-01 08:00', '2028-01-01 20:00']);
});

describe("yesterday's dose", () => {
  it('is listed while it is pending', async () => {
    const app = await startWithSchedule({ times: ['23:00'] });

    await app.advanceClock('2027-03-02 00:20');

    expect(await listTimes(app, '2027-03-02')).toEqual(['2027-03-01 23:00', '2027-03-02 23:00']);
  });

  it('stays listed when it is taken after midnight', async () => {
    const app = await startWithSchedule({ times: ['23:00'] });
    await app.advanceClock('2027-03-02 00:20');

    await app.takeDose('23:00');

    expect(await listTimes(app, '2027-03-02')).toContain('2027-03-01 23:00');
  });

  it('is not listed once it is missed', async () => {
    const app = await startWithSchedule({ times: ['23:00'] });

    await app.advanceClock('2027-03-02 01:00');

    expect(await listTimes(app, '2027-03-02')).toEqual(['2027-03-02 23:00']);
  });
});

it.each([
  ['22:29', false],
  ['22:30', true],
])("at %s, listing tomorrow's 00:30 dose is %s", async (time, isListed) => {
  const app = await startWithSchedule({ times: ['00:30'] });

  await app.advanceClock(time);

  expect((await listTimes(app, '2027-03-01')).includes('2027-03-02 00:30')).toBe(isListed);
});

it.each([
  ['19:59', ['2027-03-01 08:00']],
  ['20:00', []],
])(
  'lists a missed weekly dose until halfway to the next: Thursday %s',
  async (time, expectedTimes) => {
    const app = await startWithSchedule({ type: 'weekdays', weekdays: [1] });

    await app.advanceClock(`2027-03-04 ${time}`);

    expect(await listTimes(app, '2027-03-04')).toEqual(expectedTimes);
  },
);
