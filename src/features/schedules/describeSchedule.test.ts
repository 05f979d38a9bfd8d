import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { buildIntervalSchedule, buildSchedule } from '../../../test/support/builders';
import { describeSchedule } from './describeSchedule';

it.each([
  ['Every day at 8:00 AM, 8:30 PM', buildSchedule({ times: ['08:00', '20:30'] })],
  ['Mon, Sun at 8:00 AM', buildSchedule({ type: 'weekdays', weekdays: [1, 7] })],
  [
    '21 days on, 7 off, at 8:00 AM',
    buildSchedule({ type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 }),
  ],
  ['Every 8 hours', buildIntervalSchedule(8, '2027-03-01 08:00')],
  ['Every 3 days at 8:00 AM', buildIntervalSchedule(72, '2027-03-01 08:00')],
  ['As needed', buildSchedule({ type: 'prn' })],
])('describes a schedule as "%s"', (expected, schedule) => {
  expect(describeSchedule(schedule)).toBe(expected);
});

it('follows the 24-hour setting', async () => {
  await applyTestLocale('en-GB');

  expect(describeSchedule(buildSchedule({ times: ['20:30'] }))).toBe('Every day at 20:30');
});
