import { getLocale } from './locale';

/** Four digits stay ungrouped: "1.000" could be read as 1, and a year has no separator. */
const MIN_GROUPED_VALUE = 10_000;
const GROUP_BOUNDARIES = /\B(?=(\d{3})+$)/g;

/** Formats `value` with the device's separators, such as "0,5" or "50.000". It does not round. */
export const formatNumber = (value: number): string => {
  const { decimalSeparator, groupingSeparator } = getLocale();
  const [integerPart = '', fractionPart] = String(value).split('.');
  const groupedPart =
    Math.abs(value) < MIN_GROUPED_VALUE
      ? integerPart
      : // The report's font has no narrow no-break space, the French separator.
        integerPart.replace(GROUP_BOUNDARIES, groupingSeparator.replace(/\s/, '\u00a0'));
  return fractionPart ? `${groupedPart}${decimalSeparator}${fractionPart}` : groupedPart;
};

/** Formats `value` for a text field: with the device's decimal separator, and ungrouped. */
export const formatNumberInput = (value: number): string =>
  String(value).replace('.', getLocale().decimalSeparator);

/**
 * Returns the `count` that selects the plural form of a unit for `amount`. English prescriptions
 * say "0.5 tablet", where the plural rules give "tablets".
 */
export const getPluralCount = (amount: number): number =>
  getLocale().language === 'en' && amount > 0 && amount < 1 ? 1 : amount;
