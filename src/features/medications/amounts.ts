import { round, sumBy } from 'es-toolkit';

import type { DoseUnit } from '../../shared/database/enums';
import { i18n } from '../../shared/i18n/i18n';
import { formatNumber, getPluralCount } from '../../shared/locale/formatNumber';

/** Six decimals and thirds are exact at this resolution. */
const STEPS_PER_UNIT = 3_000_000;
const DISPLAYED_DECIMAL_COUNT = 4;

/** Removes floating-point error from a sum or difference of amounts. */
export const roundAmount = (amount: number): number =>
  Math.round(amount * STEPS_PER_UNIT) / STEPS_PER_UNIT;

export const sumAmounts = (doses: { amount: number }[]): number =>
  roundAmount(sumBy(doses, dose => dose.amount));

/** Returns the plural name of `unit`, for labels. */
export const formatUnitName = (unit: DoseUnit): string =>
  i18n.t(`amounts:units.${unit}`, { count: 2 });

/** Formats an amount with its unit, such as "2 tablets". A fraction of one is singular. */
export const formatAmount = (amount: number, unit: DoseUnit): string => {
  const displayedAmount = round(amount, DISPLAYED_DECIMAL_COUNT);
  const unitName = i18n.t(`amounts:units.${unit}`, { count: getPluralCount(displayedAmount) });
  return `${formatNumber(displayedAmount)} ${unitName}`;
};
