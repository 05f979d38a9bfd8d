import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { roundAmount } from './amounts';
import { getMedicationRow } from './medicationQueries';

/** Stores a count that the user entered, which also resets the refill alert. */
export const setStockCount = async (
  database: Database,
  medicationId: string,
  stockCount: number | null,
): Promise<void> => {
  await database
    .updateTable('medication')
    .set({ stockCount, wasRefillNotified: 0 })
    .where('id', '=', medicationId)
    .execute();
};

export const refillStock = (
  { database }: DataServices,
  { medicationId, amount }: { medicationId: string; amount: number },
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { stockCount } = await getMedicationRow(transaction, medicationId);
    await setStockCount(transaction, medicationId, roundAmount((stockCount ?? 0) + amount));
  });

/**
 * Adds `previousDeduction` back to the stock, then subtracts `amount` without going below 0.
 * Returns the amount that was subtracted, which is 0 when stock is not tracked.
 */
export const replaceStockDeduction = async (
  transaction: Database,
  medicationId: string,
  { previousDeduction, amount }: { previousDeduction: number; amount: number },
): Promise<number> => {
  const { stockCount: currentCount } = await getMedicationRow(transaction, medicationId);
  if (currentCount === null) {
    return 0;
  }
  const availableCount = currentCount + previousDeduction;
  const stockCount = roundAmount(Math.max(0, availableCount - amount));
  await transaction
    .updateTable('medication')
    .set({ stockCount })
    .where('id', '=', medicationId)
    .execute();
  return roundAmount(availableCount - stockCount);
};
