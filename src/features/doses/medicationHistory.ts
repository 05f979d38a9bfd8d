import { millisecondsInDay } from 'date-fns/constants';
import { partition } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import {
  getTrailingRange,
  isInPeriod,
  toCalendarDate,
  toInstantRange,
  type DateRange,
  type InstantRange,
} from '../../shared/time/calendarDate';
import type { Medication } from '../medications/medication';
import { listMedicationPeriods, type MedicationPeriods } from '../medications/medicationPeriods';
import type { DayCounts } from './day/dayCounts';
import { compareDoses, isRequired, type NamedDose, type ProjectedDose } from './dose';
import { selectNamedDoses } from './doseRows';
import type { TakenDose } from './limits/intake';
import { findDoseFacts } from './projection/loadDoseFacts';
import { projectDoses } from './projection/projectDoses';

/** Longer than the difference between any two time zones. */
const ZONE_MARGIN_MS = 2 * millisecondsInDay;

export const RECENT_DAY_COUNT = 30;

export type HistorySummary = {
  lastIntake: TakenDose | undefined;
  /** The taken, skipped and missed doses of the last `RECENT_DAY_COUNT` days. */
  recentDoses: NamedDose[];
  periods: MedicationPeriods;
};

export type MedicationDoses = {
  medication: Medication;
  /** Taken, skipped and missed. */
  storedDoses: NamedDose[];
  pendingDoses: ProjectedDose[];
  /** The doses that elapsed between a backup and its restore. */
  unknownDoses: NamedDose[];
};

/** Returns instants that contain the dates of `range` in every time zone. */
export const toCoveringInstantRange = (range: DateRange): InstantRange => {
  const { start, end } = toInstantRange(range);
  return { start: start - ZONE_MARGIN_MS, end: end + ZONE_MARGIN_MS };
};

export const countScheduledDoses = (doses: NamedDose[]): DayCounts => {
  const countState = (state: keyof DayCounts) =>
    doses.filter(dose => dose.scheduledAt !== null && dose.state === state).length;
  return {
    taken: countState('taken'),
    skipped: countState('skipped'),
    missed: countState('missed'),
    pending: countState('pending'),
  };
};

const selectMedicationDoses = (database: Database, medicationId: string) =>
  selectNamedDoses(database).where('doseEvent.medicationId', '=', medicationId);

/** Returns the doses of a medication in `range` that are no longer pending, in time order. */
const listStoredDoses = async (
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
    .filter(dose => isInPeriod(dose.date, range))
    .filter(dose => dose.state !== 'pending')
    .sort(compareDoses);
};

/** Returns the latest intake of a medication that is not dated after now. */
const findLastIntake = (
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

/** Returns null for a medication that is deleted. */
export const getHistorySummary = async (
  services: DataServices,
  medicationId: string,
): Promise<HistorySummary | null> => {
  const { clock, database } = services;
  const [periods] = await listMedicationPeriods(database, medicationId);
  if (!periods) {
    return null;
  }
  const recentRange = getTrailingRange(toCalendarDate(clock.getNow()), RECENT_DAY_COUNT);
  const lastIntake = await findLastIntake(services, medicationId);
  const recentDoses = await listStoredDoses(database, medicationId, recentRange);
  return {
    lastIntake,
    recentDoses: recentDoses.filter(dose => dose.state !== 'unknown'),
    periods,
  };
};

/** Returns the doses of a medication whose date is in `range`, or null when it is deleted. */
export const getMedicationDoses = async (
  { clock, database }: DataServices,
  medicationId: string,
  range: DateRange,
): Promise<MedicationDoses | null> => {
  const now = clock.getNow();
  const facts = await findDoseFacts(database, now, medicationId);
  if (!facts) {
    return null;
  }
  const pendingDoses = projectDoses(facts, now, { end: Math.max(now, toInstantRange(range).end) });
  const [unknownDoses, storedDoses] = partition(
    await listStoredDoses(database, medicationId, range),
    dose => dose.state === 'unknown',
  );
  return {
    medication: facts.medication,
    storedDoses,
    unknownDoses,
    pendingDoses: pendingDoses.filter(dose => isRequired(dose) && isInPeriod(dose.date, range)),
  };
};
