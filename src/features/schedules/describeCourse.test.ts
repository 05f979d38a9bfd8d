import {
  buildIntervalSchedule,
  buildSchedule,
  DEFAULT_DATE,
  parseLocalTime,
} from '../../../test/support/builders';
import { applyLocale } from '../../shared/locale/applyLocale';
import { DEFAULT_LOCALE } from '../../shared/locale/locale';
import { describeCourse, describeCourseEnd } from './describeCourse';

beforeEach(() => applyLocale({ ...DEFAULT_LOCALE, uses24HourClock: true }));

it.each([
  [{}, 'Every day at 08:00'],
  [{ startDate: '2027-03-02' }, 'Every day at 08:00, starting tomorrow'],
  [{ endDate: '2027-03-05' }, 'Every day at 08:00, through Fri, Mar 5'],
  [{ totalDoseCount: 3 }, 'Every day at 08:00, for 3 doses'],
])('describes a schedule with %j', (overrides, expected) => {
  expect(describeCourse(buildSchedule(overrides), DEFAULT_DATE)).toBe(expected);
});

it('states the last dose of a counted interval', () => {
  const schedule = buildIntervalSchedule(8, '2027-03-01 22:00', { totalDoseCount: 21 });
  expect(describeCourseEnd(schedule, parseLocalTime('06:00'))).toEqual([
    'The last dose is Mon, Mar 8 at 14:00.',
  ]);
});

it.each([
  [
    '14:00',
    'Today’s 08:00 dose has already passed and counts toward the total. If you have not begun, choose a later start.',
  ],
  ['2027-03-02 14:00', 'Doses are counted from yesterday, so 1 of them remains.'],
  ['2027-03-04 14:00', 'The last dose was yesterday at 08:00.'],
])('states the elapsed part of a counted course at %s', (now, expected) => {
  const schedule = buildSchedule({ totalDoseCount: 3 });
  expect(describeCourseEnd(schedule, parseLocalTime(now))).toContain(expected);
});

it('reports a date range that contains no dose', () => {
  const schedule = buildSchedule({ type: 'weekdays', weekdays: [7], endDate: '2027-03-03' });
  expect(describeCourseEnd(schedule, parseLocalTime('06:00'))).toEqual([
    'No dose falls between the first and the last day.',
  ]);
});
