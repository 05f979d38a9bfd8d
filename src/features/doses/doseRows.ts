import { isEqual } from 'es-toolkit';

import { insertRows } from '../../shared/database/insertRows';
import type { Database } from '../../shared/database/schema';
import type { Dose } from './dose';

export const findDose = (database: Database, doseId: string): Promise<Dose | undefined> =>
  database.selectFrom('doseEvent').selectAll().where('id', '=', doseId).executeTakeFirst();

/** Returns those of `doseIds` that exist. */
export const listDoses = (database: Database, doseIds: string[]): Promise<Dose[]> =>
  database.selectFrom('doseEvent').selectAll().where('id', 'in', doseIds).execute();

/** Inserts each of `doses` whose id is not stored yet. */
export const insertNewDoses = (database: Database, doses: Dose[]): Promise<void> =>
  insertRows(database, 'doseEvent', doses, { ignoresDuplicates: true });

const listDifferentDoses = (doses: Dose[], otherDoses: Dose[]): Dose[] => {
  const otherDoseById = new Map(otherDoses.map(dose => [dose.id, dose]));
  return doses.filter(dose => !isEqual(dose, otherDoseById.get(dose.id)));
};

/** Replaces the stored `oldDoses` with `newDoses`. A dose that is in both is not rewritten. */
export const replaceDoses = async (
  transaction: Database,
  oldDoses: Dose[],
  newDoses: Dose[],
): Promise<void> => {
  const oldDoseIds = listDifferentDoses(oldDoses, newDoses).map(dose => dose.id);
  await transaction.deleteFrom('doseEvent').where('id', 'in', oldDoseIds).execute();
  await insertNewDoses(transaction, listDifferentDoses(newDoses, oldDoses));
};
