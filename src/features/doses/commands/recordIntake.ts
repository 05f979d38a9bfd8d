import { hoursToMilliseconds } from 'date-fns';

import { toSqlBoolean, type Database, type MedicationRow } from '../../../shared/database/schema';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { getMedicationRow } from '../../medications/medicationQueries';
import { checkOverdose, type Intake, type OverdoseWarning } from '../checkOverdose';
import type { Dose } from '../dose';
import { changeDose, type DoseChange } from './changeDose';

/** The length of the longest calendar day. */
const MIN_CHECKED_HOURS = 25;

export type IntakeOptions = {
  /** Defaults to the current time. */
  intakeAt?: number;
  /** Defaults to the dose's current amount. */
  amount?: number;
  /** Records the dose with `overdoseFlag` instead of returning a warning. */
  isWarningAccepted?: boolean;
};

export type IntakeResult =
  | { status: 'recorded'; change: DoseChange }
  | { status: 'warning'; warning: OverdoseWarning }
  | { status: 'unchanged' };

const listNearbyIntakes = (
  transaction: Database,
  medication: MedicationRow,
  doseId: string,
  intakeAt: number,
): Promise<Intake[]> => {
  const radiusMs = hoursToMilliseconds(Math.max(MIN_CHECKED_HOURS, medication.minGapHours ?? 0));
  return transaction
    .selectFrom('doseEvent')
    .select(['actedAt', 'amount', 'scheduledAt'])
    .where('medicationId', '=', medication.id)
    .where('state', '=', 'taken')
    .where('actedAt', '>=', intakeAt - radiusMs)
    .where('actedAt', '<=', intakeAt + radiusMs)
    .where('id', '!=', doseId)
    .$narrowType<{ actedAt: number }>()
    .execute();
};

/** Runs the overdose check and stores `dose` as taken. `storedDose` is absent for a new dose. */
export const recordIntake = async (
  transaction: Database,
  { dose, storedDose, now }: { dose: Dose; storedDose?: Dose; now: number },
  { intakeAt = now, amount = dose.amount, isWarningAccepted = false }: IntakeOptions = {},
): Promise<IntakeResult> => {
  if (intakeAt > now) {
    throw new RangeError(`intakeAt must not be after ${now}, received ${intakeAt}`);
  }
  const medication = await getMedicationRow(transaction, dose.medicationId);
  const warning = checkOverdose(
    medication,
    { actedAt: intakeAt, amount, scheduledAt: dose.scheduledAt },
    await listNearbyIntakes(transaction, medication, dose.id, intakeAt),
  );
  if (warning && !isWarningAccepted) {
    return { status: 'warning', warning };
  }
  const change: DoseChange = {
    before: storedDose,
    after: {
      ...dose,
      state: 'taken',
      date: dose.scheduledAt === null ? toCalendarDate(intakeAt) : dose.date,
      actedAt: intakeAt,
      amount,
      overdoseFlag: toSqlBoolean(warning !== null),
    },
  };
  await changeDose(transaction, change, now);
  return { status: 'recorded', change };
};
