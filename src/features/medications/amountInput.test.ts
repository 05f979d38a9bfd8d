import fc from 'fast-check';

import { amountSchema, formatAmountInput, quantitySchema } from './amountInput';

const getErrorMessage = (text: string) => amountSchema.safeParse(text).error?.issues[0]?.message;

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  [',5', 0.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['  2 ', 2],
  ['0.125', 0.125],
  ['２', 2],
  ['１．５', 1.5],
  ['٢٫٥', 2.5],
  ['۱۹', 19],
  ['१/२', 0.5],
  ['𝟡', 9],
  ['1\u00a01/2', 1.5],
  ['1000000', 1_000_000],
])('parses "%s" as %d', (text, expected) => {
  expect(amountSchema.parse(text)).toBe(expected);
});

it.each(['1,000', '1.000'])('reports "%s" as ambiguous', text => {
  expect(getErrorMessage(text)).toContain('could mean 1000 or 1.');
});

it.each([
  'two',
  '-1',
  '1e3',
  '0x10',
  '1/0',
  '11/2',
  '1.2.3',
  '1 2',
  '5 mg',
  '.',
  'Infinity',
  '10²',
  '①',
  '5/325',
  '5/10',
  '½½',
])('rejects "%s"', text => {
  expect(getErrorMessage(text)).toBe('Enter a number, such as 1, 0.5 or 1/2.');
});

it.each([
  [' ', 'Enter an amount.'],
  ['0', 'Enter more than 0.'],
  ['0.00000001', 'Enter more than 0.'],
  ['1000001', 'The most you can enter is 1,000,000.'],
])('rejects "%s" with "%s"', (text, expected) => {
  expect(getErrorMessage(text)).toBe(expected);
});

it('accepts 0 as a quantity', () => {
  expect(quantitySchema.parse('0')).toBe(0);
});

it('parses every formatted amount back to the same number', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(6), (digits, decimalCount) => {
      const amount = digits / 10 ** decimalCount;
      expect(quantitySchema.parse(formatAmountInput(amount))).toBe(amount);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  [1 / 3, '1/3'],
  [29 + 2 / 3, '29 2/3'],
  [0.5, '0.5'],
])('formats %d as "%s" for a field', (amount, expected) => {
  expect(formatAmountInput(amount)).toBe(expected);
});
