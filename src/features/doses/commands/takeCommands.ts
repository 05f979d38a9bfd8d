import { v4 as generateUuid } from 'uuid';

import type { Database, MedicationRow } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { getMedicationRow } from '../../medications/medicationQueries';
import { isLogged, type Dose } from '../dose';
import { findDose, listDoses } from '../doseRows';
import type { DoseChange } from './changeDose';
import { recordIntake, type IntakeOptions, type IntakeResult } from './recordIntake';

/** An unscheduled dose this close to an identical one is a repeated tap. */
const REPEATED_TAP_WINDOW_MS = 1500;

/** Records a scheduled dose as taken, unless it is taken already. */
export const takeDose = (
  { clock, database }: DataServices,
  { doseId, ...options }: IntakeOptions & { doseId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const dose = await findDose(transaction, doseId);
    return dose && dose.state !== 'taken'
      ? recordIntake(transaction, { dose, storedDose: dose, now: clock.getNow() }, options)
      : { status: 'unchanged' };
  });

/** Changes the time or the amount of a taken dose. An omitted one stays as it is. */
export const editIntake = (
  { clock, database }: DataServices,
  { doseId, ...options }: IntakeOptions & { doseId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const dose = await findDose(transaction, doseId);
    if (dose?.state !== 'taken' || dose.actedAt === null) {
      return { status: 'unchanged' };
    }
    return recordIntake(
      transaction,
      { dose, storedDose: dose, now: clock.getNow() },
      { intakeAt: dose.actedAt, ...options },
    );
  });

type GroupTakeResult = {
  changes: DoseChange[];
  /** The doses that were not recorded, because they need an overdose warning first. */
  warnedDoseIds: string[];
};

/** Records each of `doseIds` that is not logged yet as taken at the current time. */
export const takeDoses = (
  { clock, database }: DataServices,
  doseIds: string[],
): Promise<GroupTakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const doses = await listDoses(transaction, doseIds);
    const groupResult: GroupTakeResult = { changes: [], warnedDoseIds: [] };
    for (const dose of doses.filter(listedDose => !isLogged(listedDose))) {
      const result = await recordIntake(transaction, { dose, storedDose: dose, now });
      if (result.status === 'recorded') {
        groupResult.changes.push(result.change);
      } else {
        groupResult.warnedDoseIds.push(dose.id);
      }
    }
    return groupResult;
  });

const createUnscheduledDose = (medication: MedicationRow, now: number): Dose => ({
  id: generateUuid(),
  medicationId: medication.id,
  date: toCalendarDate(now),
  scheduledAt: null,
  actedAt: now,
  amount: medication.doseAmount,
  scheduledAmount: null,
  unit: medication.doseUnit,
  strength: medication.strength,
  state: 'taken',
  snoozedUntil: null,
  notificationId: null,
  overdoseFlag: 0,
  deductedStock: 0,
  isOptional: 0,
});

const isRepeatedTap = async (
  transaction: Database,
  { medicationId, amount, intakeAt }: { medicationId: string; amount: number; intakeAt: number },
): Promise<boolean> => {
  const recentDose = await transaction
    .selectFrom('doseEvent')
    .select('id')
    .where('medicationId', '=', medicationId)
    .where('state', '=', 'taken')
    .where('actedAt', '>', intakeAt - REPEATED_TAP_WINDOW_MS)
    .where('actedAt', '<=', intakeAt)
    .where('amount', '=', amount)
    .where('scheduledAt', 'is', null)
    .executeTakeFirst();
  return recentDose !== undefined;
};

/** Records an as-needed or extra dose. */
export const takeUnscheduledDose = (
  { clock, database }: DataServices,
  { medicationId, ...options }: IntakeOptions & { medicationId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const dose = createUnscheduledDose(await getMedicationRow(transaction, medicationId), now);
    const { amount = dose.amount, intakeAt = now } = options;
    return (await isRepeatedTap(transaction, { medicationId, amount, intakeAt }))
      ? { status: 'unchanged' }
      : recordIntake(transaction, { dose, now }, options);
  });
