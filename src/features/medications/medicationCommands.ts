import type { Database, MedicationRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { roundAmount } from './amounts';
import { getMedicationRow } from './medicationQueries';

export const updateMedicationRow = async (
  database: Database,
  medicationId: string,
  changes: Partial<MedicationRow>,
): Promise<void> => {
  await database.updateTable('medication').set(changes).where('id', '=', medicationId).execute();
};

/** What `undoRefill` needs to revert a refill. */
type Refill = { before: MedicationRow; amount: number };

/** Adds `amount` to the stock, which also resets the refill alert. */
export const refillStock = (
  { database }: DataServices,
  { medicationId, amount }: { medicationId: string; amount: number },
): Promise<Refill> =>
  database.transaction().execute(async transaction => {
    const before = await getMedicationRow(transaction, medicationId);
    await updateMedicationRow(transaction, medicationId, {
      stockCount: roundAmount((before.stockCount ?? 0) + amount),
      wasRefillNotified: 0,
    });
    return { before, amount };
  });

/** Subtracts a refill again. Doses taken since stay deducted, and a later count stands. */
export const undoRefill = ({ database }: DataServices, { before, amount }: Refill): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { stockCount, stockRevision } = await getMedicationRow(transaction, before.id);
    if (stockCount !== null && stockRevision === before.stockRevision) {
      await updateMedicationRow(transaction, before.id, {
        stockCount:
          before.stockCount === null ? null : Math.max(0, roundAmount(stockCount - amount)),
        wasRefillNotified: before.wasRefillNotified,
      });
    }
  });

/** Deletes a medication with its regimens and doses. Linked notes stay, without the link. */
export const deleteMedication = async (
  { database }: DataServices,
  medicationId: string,
): Promise<void> => {
  await database.deleteFrom('medication').where('id', '=', medicationId).execute();
};
