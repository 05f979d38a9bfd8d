import { findFirstError } from './findFirstError';

const error = { type: 'custom', message: 'Invalid' };

it('returns a field above the schedules first', () => {
  expect(findFirstError({ schedules: [{ weekdays: error }], name: error })).toBe('name');
});

it('returns a schedule field before the fields below', () => {
  expect(
    findFirstError({
      stockCount: error,
      schedules: [undefined, { totalDoseCount: error, amount: error }],
    }),
  ).toBe('schedules.1.amount');
});
