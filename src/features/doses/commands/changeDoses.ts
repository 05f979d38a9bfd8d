import { keyBy, partition } from 'es-toolkit';
import { sql } from 'kysely';

import { insertRows } from '../../../shared/database/insertRows';
import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import type { NamedDose } from '../dose';
import { deleteDoses, writeDoses } from '../doseRows';
import { adjustStock } from './adjustStock';

/** A dose without `snoozedUntil` leaves its stored snooze unchanged. */
type ChangedDose = NamedDose & { snoozedUntil?: number | null };

/** `before` is absent for a dose that is created, and `after` for one that is deleted. */
export type DoseChange = {
  before?: ChangedDose;
  after?: ChangedDose;
  /** The medication's `limitReminderAt` before an intake, which clears it. Undo restores it. */
  limitReminderAt?: number | null;
};

export const getChangedDose = ({ before, after }: DoseChange): ChangedDose => {
  const dose = after ?? before;
  if (!dose) {
    throw new TypeError('A DoseChange requires `before` or `after`');
  }
  return dose;
};

const writeSnoozes = async (transaction: Database, changes: DoseChange[], now: number) => {
  const [snoozedDoses, clearedDoses] = partition(
    changes.flatMap(({ before, after }) =>
      after?.snoozedUntil === undefined || after.snoozedUntil === (before?.snoozedUntil ?? null)
        ? []
        : after,
    ),
    (dose): dose is ChangedDose & { snoozedUntil: number } => dose.snoozedUntil !== null,
  );
  const rows = snoozedDoses.map(({ id, medicationId, date, snoozedUntil }) => ({
    doseId: id,
    medicationId,
    date,
    snoozedUntil,
    savedAt: now,
  }));
  await insertRows(transaction, 'snooze', rows, { onDuplicate: 'replace' });
  for (const { id } of clearedDoses) {
    await transaction.deleteFrom('snooze').where('doseId', '=', id).execute();
  }
};

/** Writes `stockCount` and `limitReminderAt` of all `medications` in one statement. */
const writeMedicationStates = async (transaction: Database, medications: Medication[]) => {
  const rows = medications.map(
    ({ id, stockCount, limitReminderAt }) => sql`(${id}, ${stockCount}, ${limitReminderAt})`,
  );
  if (rows.length > 0) {
    await sql`
      update medication set stockCount = column2, limitReminderAt = column3
      from (values ${sql.join(rows)}) where id = column1`.execute(transaction);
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
  const changedMedications: Medication[] = [];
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
      changedMedications.push({ ...medication, stockCount, limitReminderAt });
    }
  }

  await writeMedicationStates(transaction, changedMedications);
  await deleteDoses(transaction, changes.filter(change => !change.after).map(getChangedDose));
  await writeDoses(transaction, writtenDoses);
  await writeSnoozes(transaction, changes, now);
};
