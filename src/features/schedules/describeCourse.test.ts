import { buildSchedule, DEFAULT_DATE } from '../../../test/support/builders';
import { describeCourse } from './describeCourse';

it.each([
  [{}, 'Every day at 8:00 AM'],
  [{ startDate: '2027-03-02' }, 'Every day at 8:00 AM, from Tue, Mar 2'],
  [{ endDate: '2027-03-05' }, 'Every day at 8:00 AM, through Fri, Mar 5'],
  [{ totalDoseCount: 3 }, 'Every day at 8:00 AM, for 3 doses'],
])('describes a schedule with %j', (overrides, expected) => {
  expect(describeCourse(buildSchedule(overrides), DEFAULT_DATE)).toBe(expected);
});

it('gives a document full dates', () => {
  const schedule = buildSchedule({ startDate: '2027-03-02', endDate: '2027-03-05' });

  expect(describeCourse(schedule, DEFAULT_DATE, 'document')).toBe(
    'Every day at 8:00 AM, from Mar 2, 2027 through Mar 5, 2027',
  );
});
