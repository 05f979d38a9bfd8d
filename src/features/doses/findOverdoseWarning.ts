import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Database } from '../../shared/database/schema';
import { getMedicationRow } from '../medications/medicationQueries';
import { checkOverdose, type OverdoseWarning } from './checkOverdose';
import type { Dose } from './dose';

/** The length of the longest calendar day. */
const MIN_CHECKED_HOURS = 25;

/** Checks an intake of `dose` at `intakeAt` against the stored intakes of its medication. */
export const findOverdoseWarning = async (
  database: Database,
  dose: Dose,
  intakeAt: number,
): Promise<OverdoseWarning | null> => {
  const medication = await getMedicationRow(database, dose.medicationId);
  const radiusMs = hoursToMilliseconds(Math.max(MIN_CHECKED_HOURS, medication.minGapHours ?? 0));
  const otherIntakes = await database
    .selectFrom('doseEvent')
    .select(['actedAt', 'amount', 'scheduledAt'])
    .where('medicationId', '=', dose.medicationId)
    .where('state', '=', 'taken')
    .where('actedAt', '>=', intakeAt - radiusMs)
    .where('actedAt', '<=', intakeAt + radiusMs)
    .where('id', '!=', dose.id)
    .$narrowType<{ actedAt: number }>()
    .execute();
  return checkOverdose(medication, { ...dose, actedAt: intakeAt }, otherIntakes);
};
