import { groupBy } from 'es-toolkit';

import type { MedicationStatus } from '../../shared/database/enums';
import type { Database, MedicationRow } from '../../shared/database/schema';
import { toSchedule } from '../schedules/scheduleRows';
import { isStockLow, type Medication } from './medication';

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareByName = (first: { name: string }, second: { name: string }): number =>
  nameCollator.compare(first.name, second.name);

export const attachSchedules = async (
  database: Database,
  rows: MedicationRow[],
): Promise<Medication[]> => {
  if (rows.length === 0) {
    return [];
  }
  const medicationIds = rows.map(row => row.id);
  const scheduleRows = await database
    .selectFrom('schedule')
    .selectAll()
    .where('medicationId', 'in', medicationIds)
    .orderBy('position')
    .execute();
  const scheduleRowsByMedicationId = groupBy(scheduleRows, row => row.medicationId);
  return rows.map(row => ({
    ...row,
    schedules: (scheduleRowsByMedicationId[row.id] ?? []).map(toSchedule),
  }));
};

/** Returns the medications with `status`, or all of them, sorted by name. */
export const listMedications = async (
  database: Database,
  status?: MedicationStatus,
): Promise<Medication[]> => {
  const query = database.selectFrom('medication').selectAll();
  const rows = await (status ? query.where('status', '=', status) : query).execute();
  return attachSchedules(database, rows.sort(compareByName));
};

export const getMedicationRow = (
  database: Database,
  medicationId: string,
): Promise<MedicationRow> =>
  database
    .selectFrom('medication')
    .selectAll()
    .where('id', '=', medicationId)
    .executeTakeFirstOrThrow();

export const findMedication = async (
  database: Database,
  medicationId: string,
): Promise<Medication | undefined> => {
  const rows = await database
    .selectFrom('medication')
    .selectAll()
    .where('id', '=', medicationId)
    .execute();
  const [medication] = await attachSchedules(database, rows);
  return medication;
};

export const listLowStockMedications = async (database: Database): Promise<MedicationRow[]> => {
  const rows = await database
    .selectFrom('medication')
    .selectAll()
    .where('status', '=', 'active')
    .where('refillThreshold', 'is not', null)
    .execute();
  return rows.filter(isStockLow).sort(compareByName);
};

/** Omits the medications that have no notes. */
export const getNotesByMedicationId = async (
  database: Database,
): Promise<Record<string, string>> => {
  const rows = await database
    .selectFrom('medication')
    .select(['id', 'notes'])
    .where('notes', 'is not', null)
    .$narrowType<{ notes: string }>()
    .execute();
  return Object.fromEntries(rows.map(({ id, notes }) => [id, notes]));
};
