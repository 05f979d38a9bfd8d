import { parseLocalTime } from '../../../../test/support/builders';
import { type ScheduleValues, createScheduleValues } from './formValues';
import { suggestNextSchedule } from './suggestNextSchedule';

const suggestScheduleAfter = (
  overrides: Partial<ScheduleValues>,
  nextDoseAt: number | null = null,
) => suggestNextSchedule([{ ...createScheduleValues(), ...overrides }], nextDoseAt);

describe('after a schedule that ends', () => {
  const suggestSuccessor = () =>
    suggestScheduleAfter(
      { kind: 'weekdays', weekdays: [1], amount: '3', endKind: 'date', endDate: '2027-03-03' },
      parseLocalTime('2027-03-08 08:00'),
    );

  it('continues its recurrence', () => {
    expect(suggestSuccessor()).toMatchObject({
      kind: 'weekdays',
      weekdays: [1],
      startDate: '2027-03-08',
    });
  });

  it('prefills no end and no amount', () => {
    expect(suggestSuccessor()).toMatchObject({ amount: '', endKind: 'never', endDate: null });
  });
});

it('selects the remaining weekdays at the same times', () => {
  expect(
    suggestScheduleAfter({ kind: 'weekdays', weekdays: [1, 3, 5], times: ['18:00'] }),
  ).toMatchObject({ kind: 'weekdays', weekdays: [2, 4, 6, 7], times: ['18:00'] });
});

it('selects an unused time after a daily schedule that never ends', () => {
  expect(suggestScheduleAfter({}).times).toEqual(['20:00']);
});

it('generates a new schedule id', () => {
  expect(
    suggestScheduleAfter({ scheduleId: 'first', kind: 'weekdays', weekdays: [1] }).scheduleId,
  ).not.toBe('first');
});
