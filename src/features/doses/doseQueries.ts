import { sql } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { compareByName } from '../medications/medicationQueries';
import { compareByScheduledAt } from '../schedules/generateOccurrences';
import { EARLY_TAKE_WINDOW_MS, type Dose, type NamedScheduledDose } from './dose';

/** The SQL form of `getDueAt`. */
export const DUE_AT_SQL = sql<number>`max(scheduledAt, coalesce(snoozedUntil, scheduledAt))`;

/** Orders doses by time, then by name. The id makes the order the same on every read. */
export const compareDoses = (first: NamedScheduledDose, second: NamedScheduledDose): number =>
  compareByScheduledAt(first, second) ||
  compareByName(first, second) ||
  (first.id < second.id ? -1 : 1);

export const selectNamedDoses = (database: Database) =>
  database
    .selectFrom('doseEvent')
    .innerJoin('medication', 'medication.id', 'doseEvent.medicationId')
    .selectAll('doseEvent')
    .select(['medication.name', 'medication.form']);

export const selectScheduledDoses = (database: Database) =>
  selectNamedDoses(database)
    .where('scheduledAt', 'is not', null)
    .$narrowType<{ scheduledAt: number }>();

/** Returns true when `dose` is missed and a later dose of its medication can already be taken. */
export const isSuperseded = async (
  database: Database,
  dose: Dose,
  now: number,
): Promise<boolean> => {
  if (dose.state !== 'missed') {
    return false;
  }
  const laterDose = await database
    .selectFrom('doseEvent')
    .select('id')
    .where('medicationId', '=', dose.medicationId)
    .where('date', '>=', dose.date)
    .where('scheduledAt', '>', dose.scheduledAt)
    .where('scheduledAt', '<=', now + EARLY_TAKE_WINDOW_MS)
    .limit(1)
    .executeTakeFirst();
  return laterDose !== undefined;
};
