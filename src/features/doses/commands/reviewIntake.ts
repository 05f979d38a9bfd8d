import { toSqlBoolean } from '../../../shared/database/schema';
import { getDateAtOffset } from '../../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import type { DoseDetails } from '../doseQueries';
import { checkOverdose, isRiskHigher, type OverdoseWarning } from '../limits/checkOverdose';
import { findNextAllowedTime } from '../limits/findNextAllowedTime';
import { findCloseIntake, type TakenDose } from '../limits/intake';

export type IntakeOptions = {
  /** Defaults to the current time, or to the stored one for a dose that is taken. */
  intakeAt?: number;
  /** Defaults to the dose's current amount. */
  amount?: number;
  /** The user has chosen "Take anyway". The dose is recorded with `overdoseFlag`. */
  isWarningAccepted?: boolean;
  /** The user has confirmed a dose that is close to the last one. */
  isCloseIntakeAccepted?: boolean;
};

/** What the user must answer before an intake is recorded. */
export type IntakeQuestion =
  | {
      status: 'warning';
      warning: OverdoseWarning;
      /** Null when the limits allow the dose now already, or never allow its amount. */
      nextAllowedAt: number | null;
    }
  | { status: 'tooClose'; lastIntakeAt: number };

type IntakeReview = IntakeQuestion | { status: 'accepted'; takenDose: TakenDose };

/** Checks an intake of `dose` against `nearbyIntakes`, which may hold other medications' too. */
export const reviewIntake = (
  { dose, medication }: DoseDetails,
  { nearbyIntakes, now }: { nearbyIntakes: TakenDose[]; now: number },
  options: IntakeOptions & { intakeAt: number },
): IntakeReview => {
  const { intakeAt, amount = dose.amount, isWarningAccepted, isCloseIntakeAccepted } = options;
  const otherIntakes = nearbyIntakes.filter(
    other => other.medicationId === medication.id && other.id !== dose.id,
  );
  const storedAt = dose.state === 'taken' ? dose.actedAt : null;
  // An edited entry stays in the zone in which it was logged.
  const utcOffsetMinutes =
    storedAt === null ? getUtcOffsetMinutes(intakeAt) : dose.utcOffsetMinutes;
  const intake: TakenDose = {
    ...dose,
    ...(dose.scheduledAt === null && {
      date: getDateAtOffset(intakeAt, utcOffsetMinutes),
      utcOffsetMinutes,
    }),
    ...(storedAt === null && { stockRevision: medication.stockRevision }),
    state: 'taken',
    actedAt: intakeAt,
    amount,
  };

  const warning = checkOverdose(medication, intake, otherIntakes);
  const storedWarning =
    storedAt === null
      ? null
      : checkOverdose(medication, { ...dose, actedAt: storedAt }, otherIntakes);
  const needsWarning = warning !== null && isRiskHigher(warning, storedWarning);
  if (needsWarning && !isWarningAccepted) {
    const allowedAt = findNextAllowedTime(medication, { ...intake, actedAt: now }, otherIntakes);
    return { status: 'warning', warning, nextAllowedAt: allowedAt === now ? null : allowedAt };
  }

  const closeIntake = dose.scheduledAt !== null && findCloseIntake(dose, intakeAt, otherIntakes);
  if (closeIntake && storedAt === null && !needsWarning && !isCloseIntakeAccepted) {
    return { status: 'tooClose', lastIntakeAt: closeIntake.actedAt };
  }

  const isFlagged = needsWarning || (warning !== null && dose.overdoseFlag === 1);
  return { status: 'accepted', takenDose: { ...intake, overdoseFlag: toSqlBoolean(isFlagged) } };
};
