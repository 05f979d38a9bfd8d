import { chunk, pick } from 'es-toolkit';

import { insertRows } from '../../shared/database/insertRows';
import type { Database } from '../../shared/database/schema';
import type { Dose } from './dose';

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const IDS_PER_DELETE = 10_000;

export const DOSE_COLUMNS = [
  'id',
  'medicationId',
  'regimenId',
  'scheduleId',
  'date',
  'utcOffsetMinutes',
  'scheduledAt',
  'actedAt',
  'amount',
  'scheduledAmount',
  'state',
  'overdoseFlag',
  'deductedStock',
  'stockRevision',
  'isOptional',
] as const;

/** Selects stored doses as `NamedDose`. */
export const selectNamedDoses = (database: Database) =>
  database
    .selectFrom('doseEvent')
    .innerJoin('regimen', 'regimen.id', 'doseEvent.regimenId')
    .innerJoin('medication', 'medication.id', 'doseEvent.medicationId')
    .selectAll('doseEvent')
    .select(['regimen.name', 'regimen.strength', 'regimen.doseUnit as unit'])
    .select(['medication.form', 'medication.color']);

const toDoseRow = (dose: Dose): Dose => pick(dose, DOSE_COLUMNS);

/** Stores `doses`, replacing the rows with their ids. */
export const writeDoses = (database: Database, doses: Dose[]): Promise<void> =>
  insertRows(database, 'doseEvent', doses.map(toDoseRow), { onDuplicate: 'replace' });

/** Stores each of `doses` whose id is not stored yet, so it cannot overwrite an answer. */
export const insertNewDoses = (database: Database, doses: Dose[]): Promise<void> =>
  insertRows(database, 'doseEvent', doses.map(toDoseRow), { onDuplicate: 'ignore' });

export const deleteDoses = async (database: Database, doses: { id: string }[]): Promise<void> => {
  for (const batch of chunk(doses, IDS_PER_DELETE)) {
    const ids = batch.map(dose => dose.id);
    await database.deleteFrom('doseEvent').where('id', 'in', ids).execute();
  }
};
