import { DEFAULT_DATE } from '../../../../test/support/builders';
import { createScheduleValues, type ScheduleValues } from './formValues';
import { suggestNextSchedule } from './suggestNextSchedule';

const suggestScheduleAfter = (overrides: Partial<ScheduleValues>) =>
  suggestNextSchedule([{ ...createScheduleValues(DEFAULT_DATE), ...overrides }], DEFAULT_DATE);

it('repeats a counted course from the day after its last dose', () => {
  const course: Partial<ScheduleValues> = {
    times: ['07:00', '19:00'],
    endKind: 'count',
    totalDoseCount: '6',
  };
  expect(suggestScheduleAfter(course)).toMatchObject({ ...course, startDate: '2027-03-04' });
});

it('repeats a dated course with the same length', () => {
  expect(suggestScheduleAfter({ endKind: 'date', endDate: '2027-03-03' })).toMatchObject({
    startDate: '2027-03-04',
    endDate: '2027-03-06',
  });
});

it('starts today after a course that ended in the past', () => {
  expect(
    suggestScheduleAfter({ startDate: '2027-01-01', endKind: 'date', endDate: '2027-01-03' }),
  ).toMatchObject({ startDate: DEFAULT_DATE, endDate: '2027-03-03' });
});

it('selects the remaining weekdays at the same times', () => {
  expect(
    suggestScheduleAfter({ type: 'weekdays', weekdays: [1, 3, 5], times: ['18:00'] }),
  ).toMatchObject({ type: 'weekdays', weekdays: [2, 4, 6, 7], times: ['18:00'] });
});

it('selects an unused time after a daily schedule that never ends', () => {
  expect(suggestScheduleAfter({}).times).toEqual(['20:00']);
});

it('generates a new schedule id', () => {
  expect(
    suggestScheduleAfter({ scheduleId: 'first', type: 'weekdays', weekdays: [1] }).scheduleId,
  ).not.toBe('first');
});
