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

/** Adds `amount` to the stock, which also resets the refill alert. */
export const refillStock = (
  { database }: DataServices,
  { medicationId, amount }: { medicationId: string; amount: number },
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { stockCount } = await getMedicationRow(transaction, medicationId);
    await updateMedicationRow(transaction, medicationId, {
      stockCount: roundAmount((stockCount ?? 0) + amount),
      wasRefillNotified: 0,
    });
  });

/** Deletes a medication with its regimens and doses. Linked notes stay, without the link. */
export const deleteMedication = async (
  { database }: DataServices,
  medicationId: string,
): Promise<void> => {
  await database.deleteFrom('medication').where('id', '=', medicationId).execute();
};
