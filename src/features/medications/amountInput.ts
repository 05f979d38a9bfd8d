import { z } from 'zod';

import { MAX_AMOUNT } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatNumberInput } from '../../shared/locale/formatNumber';
import { roundAmount, splitAmount } from './amounts';

const MIN_AMOUNT = 0.000001;
const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** Single digits only, because "5/325" and "5/10" are the strengths of combination tablets. */
const FRACTION_PATTERN = /^(?:(\d+) )?(\d) ?\/ ?(\d)$/;
/** Matches "1,000" and "1.000", where the separator could mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DIGIT_PATTERN = /\p{Nd}/u;
const FRACTION_CHARACTER_PATTERN = /[¼-¾⅐-⅞]/g;
const ASCII_BY_SEPARATOR: Record<string, string> = {
  '\u066b': '.',
  '\u2044': '/',
  '\uff0c': ',',
  '\uff0e': '.',
  '\uff0f': '/',
};
/** The fractions that have no exact decimal form. */
const TEXT_BY_FRACTION = new Map([
  [1 / 6, '1/6'],
  [1 / 3, '1/3'],
  [2 / 3, '2/3'],
  [5 / 6, '5/6'],
]);

/** Unicode encodes the digits of each script as a run from 0 to 9. Some runs are adjacent. */
const getDigitValue = (digit: string): number => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset++;
  }
  return offset % 10;
};

const toAscii = (character: string): string =>
  DIGIT_PATTERN.test(character)
    ? String(getDigitValue(character))
    : (ASCII_BY_SEPARATOR[character] ?? character);

/** Rewrites "1½" as "1 1/2" and "٢٫٥" as "2.5". NFKC of the whole text would turn "10²" into 102. */
const normalizeText = (text: string): string =>
  [...text.replace(FRACTION_CHARACTER_PATTERN, fraction => ` ${fraction.normalize('NFKC')}`)]
    .map(toAscii)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();

const parseNumber = (text: string): number | null => {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  // "3/2" is more likely a mistyped "2/3" than 1.5, so only proper fractions are accepted.
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? Number(whole) + Number(numerator) / Number(denominator) : null;
};

/** Formats `amount` as text that `quantitySchema` reads back: "1 1/3", or "29.8750" for 29.875. */
export const formatAmountInput = (amount: number): string => {
  const { whole, fraction } = splitAmount(amount);
  const fractionText = TEXT_BY_FRACTION.get(fraction);
  if (fractionText) {
    return whole === 0 ? fractionText : `${whole} ${fractionText}`;
  }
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
  if (text === '') {
    return rejectInput(i18n.t('amounts:errors.required'));
  }
  const quantity = parseNumber(text);
  if (quantity === null) {
    return rejectInput(i18n.t('amounts:errors.invalid', { decimal: 0.5 }));
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    const whole = text.replace(/[.,]/, '');
    return rejectInput(
      i18n.t('amounts:errors.ambiguous', { text, whole, decimal: formatAmountInput(quantity) }),
    );
  }
  return quantity > MAX_AMOUNT
    ? rejectInput(i18n.t('amounts:errors.tooLarge', { max: MAX_AMOUNT }))
    : roundAmount(quantity);
});

/** Parses typed text as a number above 0, up to `MAX_AMOUNT`. */
export const amountSchema = quantitySchema.refine(amount => amount >= MIN_AMOUNT, {
  error: () => i18n.t('amounts:errors.zero'),
});
