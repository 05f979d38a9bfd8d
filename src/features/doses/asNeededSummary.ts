import { millisecondsInDay } from 'date-fns/constants';

import type { MedicationRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { roundAmount } from '../medications/amounts';
import { compareByName } from '../medications/medicationQueries';

export type AsNeededSummary = Pick<MedicationRow, 'name' | 'form' | 'strength' | 'doseUnit'> & {
  scheduleId: string;
  medicationId: string;
  doseAmount: number;
  lastIntakeAt: number | null;
  totalIn24Hours: number;
};

/** Returns one summary for each as-needed schedule of an active medication, sorted by name. */
export const listAsNeededSummaries = async ({
  clock,
  database,
}: DataServices): Promise<AsNeededSummary[]> => {
  const rows = await database
    .selectFrom('schedule')
    .innerJoin('medication', 'medication.id', 'schedule.medicationId')
    .where('schedule.type', '=', 'prn')
    .where('medication.status', '=', 'active')
    .select(['schedule.id as scheduleId', 'medicationId', 'name', 'form', 'strength', 'doseUnit'])
    .select(({ fn, selectFrom }) => {
      const intakes = selectFrom('doseEvent')
        .whereRef('doseEvent.medicationId', '=', 'medication.id')
        .where('state', '=', 'taken');
      return [
        fn.coalesce('schedule.amount', 'medication.doseAmount').as('doseAmount'),
        intakes.select('actedAt').orderBy('actedAt', 'desc').limit(1).as('lastIntakeAt'),
        intakes
          .where('actedAt', '>', clock.getNow() - millisecondsInDay)
          .select(builder => builder.fn.sum<number>('doseEvent.amount').as('total'))
          .as('totalIn24Hours'),
      ];
    })
    .orderBy('position')
    .execute();
  return rows
    .map(row => ({ ...row, totalIn24Hours: roundAmount(row.totalIn24Hours ?? 0) }))
    .sort(compareByName);
};
