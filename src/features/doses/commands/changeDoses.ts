import { keyBy, partition } from 'es-toolkit';

import { insertRows } from '../../../shared/database/insertRows';
import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import { updateMedicationRow } from '../../medications/medicationCommands';
import type { NamedDose } from '../dose';
import { deleteDoses, writeDoses } from '../doseRows';
import { adjustStock } from './adjustStock';

type ChangedDose = NamedDose & { snoozedUntil?: number | null };

/** `before` is absent for a dose that is created, and `after` for one that is deleted. */
export type DoseChange = { before?: ChangedDose; after?: ChangedDose };

export const getChangedDose = ({ before, after }: DoseChange): ChangedDose => {
  const dose = after ?? before;
  if (!dose) {
    throw new TypeError('A DoseChange requires `before` or `after`');
  }
  return dose;
};

const writeSnoozes = async (transaction: Database, changes: DoseChange[], now: number) => {
  const [snoozedDoses, clearedDoses] = partition(
    changes
      .filter(
        ({ before, after }) => (before?.snoozedUntil ?? null) !== (after?.snoozedUntil ?? null),
      )
      .map(change => ({ ...getChangedDose(change), snoozedUntil: change.after?.snoozedUntil })),
    (dose): dose is ChangedDose & { snoozedUntil: number } => typeof dose.snoozedUntil === 'number',
  );
  const rows = snoozedDoses.map(({ id, medicationId, snoozedUntil }) => ({
    doseId: id,
    medicationId,
    snoozedUntil,
    savedAt: now,
  }));
  await insertRows(transaction, 'snooze', rows, { onDuplicate: 'replace' });
  for (const { id } of clearedDoses) {
    await transaction.deleteFrom('snooze').where('doseId', '=', id).execute();
  }
};

/**
 * Writes `changes` of doses of `medications`, with their snoozes and their effect on the stock.
 * Every action of the user on a dose ends here.
 */
export const changeDoses = async (
  transaction: Database,
  changes: DoseChange[],
  { medications, now }: { medications: Medication[]; now: number },
): Promise<void> => {
  const writtenDoses: NamedDose[] = [];
  for (const medication of Object.values(keyBy(medications, ({ id }) => id))) {
    let { stockCount, limitReminderAt } = medication;
    for (const change of changes.filter(
      item => getChangedDose(item).medicationId === medication.id,
    )) {
      const { remainingCount, ...deduction } = adjustStock({ ...medication, stockCount }, change);
      stockCount = remainingCount;
      if (change.after) {
        writtenDoses.push({ ...change.after, ...deduction });
      }
      // Another intake makes the time that the user asked to be reminded at wrong.
      if (change.after?.state === 'taken' && change.after.actedAt !== change.before?.actedAt) {
        limitReminderAt = null;
      }
    }
    if (stockCount !== medication.stockCount || limitReminderAt !== medication.limitReminderAt) {
      await updateMedicationRow(transaction, medication.id, { stockCount, limitReminderAt });
    }
  }

  await deleteDoses(transaction, changes.filter(change => !change.after).map(getChangedDose));
  await writeDoses(transaction, writtenDoses);
  await writeSnoozes(transaction, changes, now);
};
