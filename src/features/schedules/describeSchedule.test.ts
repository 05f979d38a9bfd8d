import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { buildIntervalSchedule, buildSchedule } from '../../../test/support/builders';
import { describeSchedule } from './describeSchedule';

const FIRST_DOSE = '2027-03-01 08:00';
const STEP = { amount: 1, times: ['08:00'], dayCount: 3 };

it.each([
  ['Every day at 8:00 AM, 8:30 PM', buildSchedule({ times: ['08:00', '20:30'] })],
  ['Sun, Mon at 8:00 AM', buildSchedule({ type: 'weekdays', weekdays: [1, 7] })],
  ['Every day at 8:00 AM', buildSchedule({ type: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7] })],
  [
    '21 days on, 7 off, at 8:00 AM',
    buildSchedule({ type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 }),
  ],
  ['Every 8 hours', buildIntervalSchedule(8, FIRST_DOSE)],
  [
    'Every 6 hours, counted from the last dose',
    buildIntervalSchedule(6, FIRST_DOSE, { countsFromLastDose: true }),
  ],
  ['Every 3 days at 8:00 AM', buildIntervalSchedule(3 * 24, FIRST_DOSE)],
  ['Every 2 weeks at 8:00 AM', buildIntervalSchedule(14 * 24, FIRST_DOSE)],
  [
    'Every month on day 31 at 8:00 AM',
    buildSchedule({ type: 'monthly', monthDays: [31], intervalMonths: 1 }),
  ],
  [
    'Every 3 months on days 1, 15 at 8:00 AM',
    buildSchedule({ type: 'monthly', monthDays: [1, 15], intervalMonths: 3 }),
  ],
  ['Taper in 2 steps', buildSchedule({ type: 'taper', steps: [STEP, STEP] })],
  ['As needed', buildSchedule({ type: 'prn' })],
])('describes a schedule as "%s"', (expected, schedule) => {
  expect(describeSchedule(schedule)).toBe(expected);
});

it('follows the clock format and the first weekday of the region', async () => {
  await applyTestLocale('en-GB');
  const schedule = buildSchedule({ type: 'weekdays', weekdays: [1, 7], times: ['20:30'] });

  expect(describeSchedule(schedule)).toBe('Mon, Sun at 20:30');
});

it.each([
  [1, 'Каждый час'],
  [21, 'Каждый 21 час'],
  [24, 'Ежедневно в 08:00'],
  [31 * 24, 'Раз в 31 день в 08:00'],
  [7 * 24, 'Раз в неделю в 08:00'],
  [21 * 7 * 24, 'Раз в 21 неделю в 08:00'],
])('describes an interval of %i h in Russian as "%s"', async (intervalHours, expected) => {
  await applyTestLocale('ru-RU');

  expect(describeSchedule(buildIntervalSchedule(intervalHours, FIRST_DOSE))).toBe(expected);
});
