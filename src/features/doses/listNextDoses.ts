import { sql } from 'kysely';

import type { DataServices } from '../../shared/services/services';
import { listMedications } from '../medications/medicationQueries';
import { getStartOfUnstoredDates, type NamedScheduledDose } from './dose';
import { compareDoses, DUE_AT_SQL, selectScheduledDoses } from './doseQueries';
import { generateNamedDoses } from './generateDoses';

const REQUIRED_PENDING_DOSE = { state: 'pending', isOptional: 0 } as const;

/** Returns the pending doses that share the earliest due time, which can be in the past. */
export const listNextDoses = async ({
  clock,
  database,
}: DataServices): Promise<NamedScheduledDose[]> => {
  const earliestDueAt = database
    .selectFrom('doseEvent')
    .select(sql<number>`min(${DUE_AT_SQL})`.as('dueAt'))
    .where(builder => builder.and(REQUIRED_PENDING_DOSE));
  const storedDoses = await selectScheduledDoses(database)
    .where(builder => builder.and(REQUIRED_PENDING_DOSE))
    .where(DUE_AT_SQL, '=', earliestDueAt)
    .execute();
  if (storedDoses.length > 0) {
    return storedDoses.sort(compareDoses);
  }
  const range = { start: getStartOfUnstoredDates(clock.getNow()), end: Infinity };
  const medications = await listMedications(database, 'active');
  const laterDoses = medications
    .flatMap(medication => generateNamedDoses(medication, range, 1))
    .sort(compareDoses);
  return laterDoses.filter(dose => dose.scheduledAt === laterDoses[0]?.scheduledAt);
};
