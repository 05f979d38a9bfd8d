import { findFirstError } from './findFirstError';

const error = { type: 'custom', message: 'Invalid' };

it('returns a field above the schedules first', () => {
  expect(findFirstError({ schedules: [{ weekdays: error }], name: error })).toEqual({
    name: 'name',
  });
});

it('returns a schedule field with its index before the fields below', () => {
  expect(
    findFirstError({
      stockCount: error,
      schedules: [undefined, { totalDoseCount: error, amount: error }],
    }),
  ).toEqual({ name: 'schedules.1.amount', scheduleIndex: 1 });
});
