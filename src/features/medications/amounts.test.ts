import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { i18n } from '../../shared/i18n/i18n';
import { amountSchema } from './amountInput';
import { sumAmounts, formatAmount } from './amounts';

it.each([
  [1, 'tablet', '1 tablet'],
  [0.5, 'tablet', '½ tablet'],
  [1.75, 'tablet', '1¾ tablets'],
  [1 / 3, 'tablet', '1/3 tablet'],
  [30 - 1 / 3, 'tablet', '29\u00a02/3 tablets'],
  [0.125, 'tablet', '0.125 tablet'],
  [2.5, 'mL', '2.5 mL'],
  [0.5, 'unit', '0.5 unit'],
] as const)('formats %d of the unit %s as "%s"', (amount, unit, expected) => {
  expect(formatAmount(amount, unit)).toBe(expected);
});

it('adds three typed thirds up to one', () => {
  const dose = { amount: amountSchema.parse('1/3') };
  expect(sumAmounts([dose, dose, dose])).toBe(1);
});

it.each([
  ['de-DE', 0.5, 'one'],
  ['de-DE', 1.5, 'other'],
  ['es-ES', 0.5, 'one'],
  ['fr-FR', 1.5, 'one'],
  ['pt-BR', 0.5, 'one'],
  ['ru-RU', 0.5, 'other'],
])('selects the plural form in %s for %d', async (languageTag, amount, expected) => {
  await applyTestLocale(languageTag);
  const translate = jest.spyOn(i18n, 't');

  formatAmount(amount, 'tablet');

  const [, { count }] = translate.mock.lastCall as unknown as [string, { count: number }];
  expect(new Intl.PluralRules(languageTag).select(count)).toBe(expected);
});
