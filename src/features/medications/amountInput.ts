import { z } from 'zod';

import { MAX_AMOUNT } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatNumberInput } from '../../shared/locale/formatNumber';
import { roundAmount } from './amounts';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) *\/ *(\d+)$/;
/** Matches "1,000" and "1.000", where the separator could mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FRACTION_CHARACTER_PATTERN = /[¼-¾⅐-⅞]/;
const FRACTION_SLASH = '\u2044';

/** Rewrites "1½" as "1 1/2" and full-width digits as ASCII digits. */
const normalizeText = (text: string): string =>
  text
    .replace(FRACTION_CHARACTER_PATTERN, ' $&')
    .normalize('NFKC')
    .replace(FRACTION_SLASH, '/')
    .trim();

const parseNumber = (text: string): number | null => {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  // "11/2" is more likely a mistyped "1 1/2" than 5.5, so only proper fractions are accepted.
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? Number(whole) + Number(numerator) / Number(denominator) : null;
};

/** Formats `amount` as text that `quantitySchema` accepts: 29.875 becomes "29.8750". */
export const formatAmountInput = (amount: number): string => {
  const text = formatNumberInput(roundAmount(amount));
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
};

/** Parses typed text as a number from 0 to `MAX_AMOUNT`. */
export const quantitySchema = z.string().transform((input, context) => {
  const rejectInput = (message: string) => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  const text = normalizeText(input);
  const quantity = parseNumber(text);
  if (quantity === null) {
    return rejectInput(i18n.t(text === '' ? 'amounts:errors.required' : 'amounts:errors.invalid'));
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    const whole = text.replace(/[.,]/, '');
    return rejectInput(
      i18n.t('amounts:errors.ambiguous', { text, whole, decimal: formatAmountInput(quantity) }),
    );
  }
  return quantity > MAX_AMOUNT ? rejectInput(i18n.t('amounts:errors.tooLarge')) : quantity;
});

/** Parses typed text as a number above 0, up to `MAX_AMOUNT`. */
export const amountSchema = quantitySchema.refine(
  amount => roundAmount(amount) > 0,
  i18n.t('amounts:errors.zero'),
);
