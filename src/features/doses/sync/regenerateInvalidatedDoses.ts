import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import { attachSchedules } from '../../medications/medicationQueries';
import { getLastStoredDate, UNLOGGED_STATES } from '../dose';
import { replaceDoses } from '../doseRows';
import { planRegeneration } from './planRegeneration';

const regenerateDoses = async (
  transaction: Database,
  medication: Medication,
  editedAt: number,
): Promise<void> => {
  const lastStoredDate = getLastStoredDate(editedAt);
  // Rows after `lastStoredDate` exist only when the clock or the time zone has moved back.
  await transaction
    .deleteFrom('doseEvent')
    .where('medicationId', '=', medication.id)
    .where('date', '>', lastStoredDate)
    .where('state', 'in', UNLOGGED_STATES)
    .execute();

  const regimen = medication.status === 'active' ? medication : { ...medication, schedules: [] };
  const { oldDoses, newDoses, unpairedEdits } = await planRegeneration(
    transaction,
    regimen,
    editedAt,
  );
  await replaceDoses(transaction, oldDoses, newDoses);

  await transaction.deleteFrom('unpairedEdit').where('medicationId', '=', medication.id).execute();
  if (unpairedEdits.length > 0) {
    await transaction.insertInto('unpairedEdit').values(unpairedEdits).execute();
  }
  await transaction
    .updateTable('medication')
    .set({ dosesGeneratedThrough: lastStoredDate, dosesInvalidatedAt: null })
    .where('id', '=', medication.id)
    .execute();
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
    await regenerateDoses(
      transaction,
      medication,
      Math.min(medication.dosesInvalidatedAt ?? now, now),
    );
  }
};
