import { sum } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { getDoseFacts } from '../doses/projection/loadDoseFacts';
import type { Medication } from '../medications/medication';
import type { Schedule } from '../schedules/schedule';
import { insertRegimen, updateComingRegimen } from './changeRegimen';

/** Returns the number of doses that `schedule` lacks when it is a counted course that has ended. */
const countMissingDoses = async (
  database: Database,
  medicationId: string,
  { id, startDate, totalDoseCount, addedDoseCount }: Schedule,
): Promise<number> => {
  if (totalDoseCount === null) {
    return 0;
  }
  const { outcomeCount, untakenCount } = await database
    .selectFrom('doseEvent')
    .select(({ fn }) => [
      fn.countAll<number>().as('outcomeCount'),
      fn.countAll<number>().filterWhere('state', 'in', ['skipped', 'missed']).as('untakenCount'),
    ])
    .where('medicationId', '=', medicationId)
    .where('scheduleId', '=', id)
    .where('date', '>=', startDate)
    .where('state', '!=', 'pending')
    .executeTakeFirstOrThrow();
  const hasEnded = outcomeCount >= totalDoseCount + addedDoseCount;
  return hasEnded ? Math.max(0, totalDoseCount - (outcomeCount - untakenCount)) : 0;
};

const listMissingCounts = (database: Database, { id, schedules }: Medication): Promise<number[]> =>
  Promise.all(schedules.map(schedule => countMissingDoses(database, id, schedule)));

/** Counts the doses that were skipped or missed in the counted courses that have ended. */
export const countUntakenDoses = async (
  database: Database,
  medication: Medication,
): Promise<number> => sum(await listMissingCounts(database, medication));

/** Continues each counted course that has ended by the number of its doses that were not taken. */
export const addUntakenDoses = (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const { medication } = await getDoseFacts(transaction, now, medicationId);
    const missingCounts = await listMissingCounts(transaction, medication);
    const schedules = medication.schedules.map((schedule, index) => ({
      ...schedule,
      addedDoseCount: schedule.addedDoseCount + (missingCounts[index] ?? 0),
    }));
    if (sum(missingCounts) > 0) {
      const fields = { ...medication, schedules };
      await insertRegimen(transaction, medicationId, fields, { now, effectiveFrom: now });
      await updateComingRegimen(transaction, medication, fields, now);
    }
  });
