import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import {
  toInstantRange,
  type DateRange,
  type InstantRange,
} from '../../shared/time/calendarDate';
import { compareDoses, HISTORY_STATES, type NamedDose } from './dose';
import { selectNamedDoses } from './doseRows';
import type { TakenDose } from './limits/intake';

/** Longer than the difference between any two time zones. */
const ZONE_MARGIN_MS = 2 * millisecondsInDay;

/** Returns instants that contain the dates of `range` in every time zone. */
export const toCoveringInstantRange = (range: DateRange): InstantRange => {
  const { start, end } = toInstantRange(range);
  return { start: start - ZONE_MARGIN_MS, end: end + ZONE_MARGIN_MS };
};

const selectMedicationDoses = (database: Database, medicationId: string) =>
  selectNamedDoses(database).where('doseEvent.medicationId', '=', medicationId);

/** Returns the taken, skipped and missed doses of a medication in `range`, in time order. */
export const listMedicationDoses = async (
  database: Database,
  medicationId: string,
  range: DateRange,
): Promise<NamedDose[]> => {
  // A medication's doses are indexed by instant and not by date.
  const { start, end } = toCoveringInstantRange(range);
  const scheduledDoses = await selectMedicationDoses(database, medicationId)
    .where(({ between }) => between('scheduledAt', start, end))
    .execute();
  const intakes = await selectMedicationDoses(database, medicationId)
    .where('state', '=', 'taken')
    .where(({ between }) => between('actedAt', start, end))
    .execute();
  return [...scheduledDoses, ...intakes.filter(dose => dose.scheduledAt === null)]
    .filter(({ date }) => date >= range.firstDate && date <= range.lastDate)
    .filter(dose => HISTORY_STATES.some(state => state === dose.state))
    .sort(compareDoses);
};

/** Returns the latest intake of a medication that is not dated after now. */
export const findLastIntake = (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<TakenDose | undefined> =>
  selectMedicationDoses(database, medicationId)
    .where('state', '=', 'taken')
    .where('actedAt', '<=', clock.getNow())
    .orderBy('actedAt', 'desc')
    .limit(1)
    .$narrowType<{ actedAt: number }>()
    .executeTakeFirst();
