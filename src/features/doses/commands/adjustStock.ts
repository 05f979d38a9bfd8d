import { truncateToMinute } from '../../../shared/time/wallTime';
import { roundAmount } from '../../medications/amounts';
import type { Medication } from '../../medications/medication';
import type { Dose } from '../dose';
import type { DoseChange } from './changeDoses';

type StockAdjustment = Pick<Dose, 'deductedStock' | 'stockRevision'> & {
  remainingCount: number | null;
};

/** The revision of an intake that the user's last count already includes. */
const COUNTED_REVISION = -1;

/** Returns true when the user has counted the stock since the intake that `change` concerns. */
const wasCountedSince = (medication: Medication, { before, after }: DoseChange): boolean => {
  const { stockRevision, stockCountedAt, doseUnit } = medication;
  if (before?.state === 'taken') {
    return before.stockRevision !== stockRevision;
  }
  return (
    after?.state === 'taken' &&
    (after.stockRevision !== stockRevision ||
      after.unit !== doseUnit ||
      (after.actedAt ?? 0) < truncateToMinute(stockCountedAt ?? 0))
  );
};

const getAmountToDeduct = ({ before, after }: DoseChange): number => {
  if (after?.state !== 'taken') {
    return 0;
  }
  // The part of an intake that did not come from tracked stock is not deducted by a later edit.
  if (before?.state === 'taken') {
    return Math.min(after.amount, before.deductedStock + Math.max(0, after.amount - before.amount));
  }
  return after.amount;
};

/** Gives back what `change.before` deducted, then deducts `change.after` without going below 0. */
export const adjustStock = (medication: Medication, change: DoseChange): StockAdjustment => {
  const { stockCount, stockRevision } = medication;
  if (wasCountedSince(medication, change)) {
    return { remainingCount: stockCount, deductedStock: 0, stockRevision: COUNTED_REVISION };
  }
  if (stockCount === null) {
    return { remainingCount: null, deductedStock: 0, stockRevision };
  }
  const availableCount = stockCount + (change.before?.deductedStock ?? 0);
  const remainingCount = roundAmount(Math.max(0, availableCount - getAmountToDeduct(change)));
  return {
    remainingCount,
    deductedStock: roundAmount(availableCount - remainingCount),
    stockRevision,
  };
};
