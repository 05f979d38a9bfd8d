import { insertRows } from '../../../shared/database/insertRows';
import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import { attachSchedules, listMedications } from '../../medications/medicationQueries';
import { getLastStoredDate, UNLOGGED_STATES } from '../dose';
import { replaceDoses } from '../doseRows';
import { planRegeneration } from './planRegeneration';

/** Makes the doses of the stored dates around `editedAt` match the schedules of `medication`. */
const regenerateDoses = async (
  transaction: Database,
  medication: Medication,
  editedAt: number,
): Promise<void> => {
  const regimen = medication.status === 'active' ? medication : { ...medication, schedules: [] };
  const { oldDoses, newDoses, unpairedEdits } = await planRegeneration(
    transaction,
    regimen,
    editedAt,
  );
  await replaceDoses(transaction, oldDoses, newDoses);

  await transaction.deleteFrom('unpairedEdit').where('medicationId', '=', medication.id).execute();
  await insertRows(transaction, 'unpairedEdit', unpairedEdits);
};

/** Applies every save, archive, restore and undo since the last sync to the pending doses. */
export const regenerateInvalidatedDoses = async (
  transaction: Database,
  now: number,
): Promise<void> => {
  const rows = await transaction
    .selectFrom('medication')
    .selectAll()
    .where('dosesInvalidatedAt', 'is not', null)
    .execute();
  for (const medication of await attachSchedules(transaction, rows)) {
    const editedAt = Math.min(medication.dosesInvalidatedAt ?? now, now);
    const lastStoredDate = getLastStoredDate(editedAt);
    // Rows after `lastStoredDate` exist only when the clock or the time zone has moved back.
    await transaction
      .deleteFrom('doseEvent')
      .where('medicationId', '=', medication.id)
      .where('date', '>', lastStoredDate)
      .where('state', 'in', UNLOGGED_STATES)
      .execute();
    await regenerateDoses(transaction, medication, editedAt);
    await transaction
      .updateTable('medication')
      .set({ dosesGeneratedThrough: lastStoredDate, dosesInvalidatedAt: null })
      .where('id', '=', medication.id)
      .execute();
  }
};

/**
 * Regenerates the stored dates of every active medication. Later rows stay, so a clock that is
 * wrong for a while, as after a drained battery, erases no history.
 */
export const regenerateActiveDoses = async (transaction: Database, now: number): Promise<void> => {
  for (const medication of await listMedications(transaction, 'active')) {
    await regenerateDoses(transaction, medication, now);
  }
};
