import { sql } from 'kysely';

import type { DataServices } from '../../../shared/services/services';
import type { TakenDose } from '../../doses/limits/intake';

export type LastIntake = Pick<
  TakenDose,
  'medicationId' | 'actedAt' | 'utcOffsetMinutes' | 'amount' | 'unit' | 'name' | 'strength'
>;

/**
 * Returns the last intake of each medication that has one, ignoring those dated after now. Doses of
 * several schedules that were taken together are one intake.
 */
export const listLastIntakes = async ({ clock, database }: DataServices): Promise<LastIntake[]> => {
  const { rows } = await sql<LastIntake>`
    select medication.id as medicationId, actedAt, doseEvent.utcOffsetMinutes,
      sum(amount) as amount, doseUnit as unit, name, strength
    from medication cross join doseEvent cross join regimen
    where doseEvent.medicationId = medication.id and regimen.id = regimenId and state = 'taken'
      and actedAt = (
        select max(actedAt) from doseEvent
        where medicationId = medication.id and state = 'taken' and actedAt <= ${clock.getNow()})
    group by regimenId
  `.execute(database);
  return rows;
};
