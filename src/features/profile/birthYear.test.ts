import { createBirthYearSchema } from './birthYear';

const schema = createBirthYearSchema(2027);

it.each([
  ['1980', 1980],
  [' 1980 ', 1980],
  ['1907', 1907],
  ['2027', 2027],
  ['', null],
  ['  ', null],
])('parses "%s" as %s', (text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['80', 'Enter all four digits, such as 1958.'],
  ['198', 'Enter all four digits, such as 1958.'],
  ['19.5', 'Enter only the year, such as 1958.'],
  ['2e3', 'Enter only the year, such as 1958.'],
  ['1906', 'Enter a year from 1907 to 2027.'],
  ['2028', 'Enter a year from 1907 to 2027.'],
])('rejects "%s" with "%s"', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
