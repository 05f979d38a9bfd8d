import type { MedicationStatus } from '../../shared/database/enums';
import type { DataServices } from '../../shared/services/services';
import { toScheduleRow } from '../schedules/scheduleRows';
import type { Medication } from './medication';
import { setStockCount } from './stock';

export type MedicationInput = Omit<
  Medication,
  'status' | 'createdAt' | 'wasRefillNotified' | 'dosesGeneratedThrough' | 'dosesInvalidatedAt'
> & {
  /** The `stockCount` that the editor showed when it opened; null for a new medication. */
  initialStockCount: number | null;
};

/**
 * Creates or updates the medication `input.id`. The stored stock changes only when `stockCount`
 * differs from `initialStockCount`, so a dose taken while the editor was open stays deducted.
 */
export const saveMedication = (
  { clock, database }: DataServices,
  input: MedicationInput,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { schedules, stockCount, initialStockCount, ...details } = input;
    const now = clock.getNow();
    const editedColumns = { ...details, dosesInvalidatedAt: now };

    await transaction
      .insertInto('medication')
      .values({
        ...editedColumns,
        stockCount,
        wasRefillNotified: 0,
        status: 'active',
        createdAt: now,
      })
      .onConflict(conflict => conflict.column('id').doUpdateSet(editedColumns))
      .execute();
    if (stockCount !== initialStockCount) {
      await setStockCount(transaction, input.id, stockCount);
    }
    await transaction.deleteFrom('schedule').where('medicationId', '=', input.id).execute();
    await transaction
      .insertInto('schedule')
      .values(schedules.map((schedule, position) => toScheduleRow(schedule, input.id, position)))
      .execute();
  });

/** Archives or restores a medication. Its history stays in both cases. */
export const setMedicationStatus = async (
  { clock, database }: DataServices,
  { medicationId, status }: { medicationId: string; status: MedicationStatus },
): Promise<void> => {
  await database
    .updateTable('medication')
    .set({ status, dosesInvalidatedAt: clock.getNow() })
    .where('id', '=', medicationId)
    .where('status', '!=', status)
    .execute();
};

/** Deletes a medication with its schedules and doses. Linked notes stay, without the link. */
export const deleteMedication = async (
  { database }: DataServices,
  medicationId: string,
): Promise<void> => {
  await database.deleteFrom('medication').where('id', '=', medicationId).execute();
};
