import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { getPaperSize, getStartOfWeek, listWeekdays } from './region';

it.each([
  ['en-US', [7, 1, 2, 3, 4, 5, 6]],
  ['en-GB', [1, 2, 3, 4, 5, 6, 7]],
  ['ar-EG', [6, 7, 1, 2, 3, 4, 5]],
])('orders the weekdays in %s', async (languageTag, expected) => {
  await applyTestLocale(languageTag);

  expect(listWeekdays()).toEqual(expected);
});

it.each([
  ['pt-BR', '2027-03-07'],
  ['de-DE', '2027-03-01'],
])('starts the week of Sunday 2027-03-07 in %s on %s', async (languageTag, expected) => {
  await applyTestLocale(languageTag);

  expect(getStartOfWeek('2027-03-07')).toBe(expected);
});

it.each([
  ['es-MX', { width: 612, height: 792 }],
  ['es-ES', { width: 595.28, height: 841.89 }],
])('takes the paper size in %s from the region', async (languageTag, expected) => {
  await applyTestLocale(languageTag);

  expect(getPaperSize()).toEqual(expected);
});
