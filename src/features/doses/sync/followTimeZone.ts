import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../../shared/database/schema';
import { addCalendarDays, toInstantRange } from '../../../shared/time/calendarDate';
import type { Medication } from '../../medications/medication';
import { listMedications } from '../../medications/medicationQueries';
import { isScheduled, type ScheduledDose } from '../dose';
import { replaceDoses } from '../doseRows';
import { generateDoses } from '../generateDoses';
import { moveDoses, type DoseMove } from './moveDoses';

/** The dates of one instant in two time zones differ by at most this many days. */
const MAX_DATE_SHIFT_DAYS = 2;

/** Finds the time of each of `pendingDoses`, which are in date order, in the current time zone. */
const listMoves = (medication: Medication, pendingDoses: ScheduledDose[]): DoseMove[] => {
  const firstDose = pendingDoses[0];
  const lastDose = pendingDoses.at(-1);
  if (!firstDose || !lastDose) {
    return [];
  }
  const range = toInstantRange({
    firstDate: addCalendarDays(firstDose.date, -MAX_DATE_SHIFT_DAYS),
    lastDate: addCalendarDays(lastDose.date, MAX_DATE_SHIFT_DAYS),
  });
  const targetById = new Map(generateDoses(medication, range).map(dose => [dose.id, dose]));
  return pendingDoses.map(dose => ({ dose, target: targetById.get(dose.id) ?? dose }));
};

/**
 * Moves pending doses to their local times when `timeZone` differs from that of the last sync.
 * Returns true when it does.
 */
export const followTimeZone = async (
  transaction: Database,
  timeZone: string,
  now: number,
): Promise<boolean> => {
  const syncState = await transaction
    .selectFrom('syncState')
    .select('timeZone')
    .executeTakeFirstOrThrow();
  if (syncState.timeZone === timeZone) {
    return false;
  }

  const rows = await transaction
    .selectFrom('doseEvent')
    .selectAll()
    .where('state', '=', 'pending')
    .orderBy('scheduledAt')
    .execute();
  const dosesByMedicationId = groupBy(rows.filter(isScheduled), dose => dose.medicationId);
  for (const medication of await listMedications(transaction, 'active')) {
    const pendingDoses = dosesByMedicationId[medication.id] ?? [];
    await replaceDoses(
      transaction,
      pendingDoses,
      moveDoses(listMoves(medication, pendingDoses), now),
    );
  }

  // The last generated date now ends at another instant. Generating its final days again adds the
  // interval doses that would otherwise fall between the old end and the new one.
  await transaction
    .updateTable('medication')
    .set({
      dosesGeneratedThrough: sql`date(dosesGeneratedThrough, ${`-${MAX_DATE_SHIFT_DAYS} days`})`,
    })
    .execute();
  await transaction
    .updateTable('syncState')
    .set({ timeZone, hasTimeZoneNotice: syncState.timeZone === null ? 0 : 1 })
    .execute();
  return true;
};
