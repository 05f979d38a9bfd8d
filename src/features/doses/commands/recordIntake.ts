import { toSqlBoolean, type Database } from '../../../shared/database/schema';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import type { OverdoseWarning } from '../checkOverdose';
import type { Dose } from '../dose';
import { findOverdoseWarning } from '../findOverdoseWarning';
import { changeDose, type DoseChange } from './changeDose';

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

/** Runs the overdose check and stores `dose` as taken. `storedDose` is absent for a new dose. */
export const recordIntake = async (
  transaction: Database,
  { dose, storedDose, now }: { dose: Dose; storedDose?: Dose; now: number },
  { intakeAt = now, amount = dose.amount, isWarningAccepted = false }: IntakeOptions = {},
): Promise<IntakeResult> => {
  if (intakeAt > now) {
    throw new RangeError(`intakeAt must not be after ${now}, received ${intakeAt}`);
  }
  const warning = await findOverdoseWarning(transaction, { ...dose, amount }, intakeAt);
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
