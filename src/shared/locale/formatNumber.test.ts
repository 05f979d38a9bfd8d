import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { formatNumber, formatNumberInput, getPluralCount } from './formatNumber';

it.each([
  ['en-US', 0.5, '0.5'],
  ['en-US', -123_456.1234, '-123,456.1234'],
  ['de-DE', 0.125, '0,125'],
  ['de-DE', 1000, '1000'],
  ['de-DE', 1_000_000, '1.000.000'],
  ['fr-FR', 50_000, '50\u00a0000'],
])('formats a number in %s: %d as %s', async (languageTag, value, expected) => {
  await applyTestLocale(languageTag);

  expect(formatNumber(value)).toBe(expected);
});

it('does not group a number for a text field', async () => {
  await applyTestLocale('de-DE');

  expect(formatNumberInput(50_000.5)).toBe('50000,5');
});

it.each([
  ['en', 0, 'other'],
  ['en', 0.5, 'one'],
  ['en', 1.5, 'other'],
  ['fr', 1.5, 'one'],
  ['ru', 0.5, 'other'],
  ['ru', 4.5, 'other'],
])('selects the plural form in %s for the amount %d: %s', async (language, amount, expected) => {
  await applyTestLocale(language);

  expect(new Intl.PluralRules(language).select(getPluralCount(amount))).toBe(expected);
});
