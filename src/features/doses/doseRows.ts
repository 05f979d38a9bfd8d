import { chunk } from 'es-toolkit';

import { ROWS_PER_INSERT } from '../../shared/database/limits';
import type { Database } from '../../shared/database/schema';
import type { Dose } from './dose';

export const findDose = (database: Database, doseId: string): Promise<Dose | undefined> =>
  database.selectFrom('doseEvent').selectAll().where('id', '=', doseId).executeTakeFirst();

/** Returns those of `doseIds` that exist. */
export const listDoses = (database: Database, doseIds: string[]): Promise<Dose[]> =>
  database.selectFrom('doseEvent').selectAll().where('id', 'in', doseIds).execute();

/** Inserts each of `doses` whose id is not stored yet. */
export const insertNewDoses = async (database: Database, doses: Dose[]): Promise<void> => {
  for (const rows of chunk(doses, ROWS_PER_INSERT)) {
    await database
      .insertInto('doseEvent')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};

export const replaceDoses = async (
  transaction: Database,
  oldDoses: Dose[],
  newDoses: Dose[],
): Promise<void> => {
  const oldDoseIds = oldDoses.map(dose => dose.id);
  await transaction.deleteFrom('doseEvent').where('id', 'in', oldDoseIds).execute();
  await insertNewDoses(transaction, newDoses);
};
