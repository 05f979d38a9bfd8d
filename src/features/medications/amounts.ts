import { round, sumBy } from 'es-toolkit';

import type { DoseUnit } from '../../shared/database/enums';
import { i18n } from '../../shared/i18n/i18n';
import { formatNumber, getPluralCount } from '../../shared/locale/formatNumber';
import { getLocale } from '../../shared/locale/locale';

/** Six decimals and thirds are exact at this resolution. */
const STEPS_PER_UNIT = 3_000_000;
const DISPLAYED_DECIMAL_COUNT = 4;
/** Units that are read off a scale, which has decimals. The others are countable. */
const MEASURED_UNITS: DoseUnit[] = ['mL', 'mg', 'mcg', 'g', 'unit'];
/** The bundled font has no glyph for a third, so a no-break space sets it off from a whole number. */
const TEXT_BY_FRACTION = new Map([
  [1 / 4, '¼'],
  [1 / 3, '\u00a01/3'],
  [1 / 2, '½'],
  [2 / 3, '\u00a02/3'],
  [3 / 4, '¾'],
]);

/** Removes floating-point error from a sum or difference of amounts. */
export const roundAmount = (amount: number): number =>
  Math.round(amount * STEPS_PER_UNIT) / STEPS_PER_UNIT;

export const sumAmounts = (doses: { amount: number }[]): number =>
  roundAmount(sumBy(doses, dose => dose.amount));

export const splitAmount = (amount: number): { whole: number; fraction: number } => {
  const whole = Math.floor(roundAmount(amount));
  return { whole, fraction: roundAmount(amount - whole) };
};

/** Returns the plural name of `unit`, for use without a number. */
export const formatUnitName = (unit: DoseUnit): string => i18n.t(`amounts:unitNames.${unit}`);

const formatWithUnit = (amountText: string, unit: DoseUnit, count: number): string =>
  `${amountText} ${i18n.t(`amounts:units.${unit}`, { count })}`;

/** Formats an amount with its unit, such as "2 tablets", "1½ tablets" or "2.5 mL". */
export const formatAmount = (amount: number, unit: DoseUnit): string => {
  const { whole, fraction } = splitAmount(amount);
  const fractionText = TEXT_BY_FRACTION.get(fraction);
  if (!fractionText || MEASURED_UNITS.includes(unit)) {
    const decimal = round(amount, DISPLAYED_DECIMAL_COUNT);
    return formatWithUnit(formatNumber(decimal), unit, getPluralCount(decimal));
  }
  if (whole > 0) {
    return formatWithUnit(formatNumber(whole) + fractionText, unit, amount);
  }
  // "½" is read as "half a", with the singular. Russian has a plural form for fractions.
  return formatWithUnit(fractionText.trim(), unit, getLocale().language === 'ru' ? amount : 1);
};
