import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { isSameDay } from 'date-fns/isSameDay';
import { maxBy, minBy } from 'es-toolkit';

import { roundAmount, sumAmounts } from '../medications/amounts';
import type { Medication } from '../medications/medication';

export type Intake = {
  actedAt: number;
  amount: number;
  /** Null for an as-needed or extra dose. */
  scheduledAt: number | null;
};

type GapViolation = {
  /** The time of the nearest other intake, which follows a back-dated one. */
  nearestIntakeAt: number;
  minGapHours: number;
};

type LimitViolation = {
  period: 'calendarDay' | 'rolling24Hours';
  /** Includes the checked intake. */
  total: number;
  maxPerDay: number;
};

export type OverdoseWarning = {
  intakeAt: number;
  previousIntakeAt: number | null;
  gap: GapViolation | null;
  limit: LimitViolation | null;
};

const checkGap = (
  intake: Intake,
  otherIntakes: Intake[],
  minGapHours: number,
): GapViolation | null => {
  const getGapMs = (other: Intake) => Math.abs(other.actedAt - intake.actedAt);
  // Two schedules that share a time are two parts of one dose.
  const separateIntakes = otherIntakes.filter(
    other => other.scheduledAt === null || other.scheduledAt !== intake.scheduledAt,
  );
  const nearestIntake = minBy(separateIntakes, getGapMs);
  return nearestIntake && getGapMs(nearestIntake) < hoursToMilliseconds(minGapHours)
    ? { nearestIntakeAt: nearestIntake.actedAt, minGapHours }
    : null;
};

const isIn24HoursEndingAt = (end: number, { actedAt }: Intake): boolean =>
  actedAt > end - millisecondsInDay && actedAt <= end;

/** Returns the highest total of `intakes` in any 24 hours that contain `intake`. */
const getHighest24HourTotal = (intake: Intake, intakes: Intake[]): number => {
  const windowEnds = intakes
    .map(({ actedAt }) => actedAt)
    .filter(end => isIn24HoursEndingAt(end, intake));
  return Math.max(
    ...windowEnds.map(end => sumAmounts(intakes.filter(other => isIn24HoursEndingAt(end, other)))),
  );
};

const checkLimit = (
  intake: Intake,
  otherIntakes: Intake[],
  maxPerDay: number,
): LimitViolation | null => {
  const intakes = [...otherIntakes, intake];
  const dayTotal = sumAmounts(intakes.filter(other => isSameDay(other.actedAt, intake.actedAt)));
  if (dayTotal > maxPerDay) {
    return { period: 'calendarDay', total: dayTotal, maxPerDay };
  }
  // Ordinary lateness of scheduled doses would exceed a rolling window every other day.
  if (intake.scheduledAt !== null) {
    return null;
  }
  const rollingTotal = getHighest24HourTotal(intake, intakes);
  return rollingTotal > maxPerDay
    ? { period: 'rolling24Hours', total: rollingTotal, maxPerDay }
    : null;
};

/** Returns the limits that `intake` would break among `otherIntakes`, or null when it breaks none. */
export const checkOverdose = (
  { minGapHours, maxPerDay }: Pick<Medication, 'minGapHours' | 'maxPerDay'>,
  intake: Intake,
  otherIntakes: Intake[],
): OverdoseWarning | null => {
  const gap = minGapHours === null ? null : checkGap(intake, otherIntakes, minGapHours);
  const limit =
    maxPerDay === null ? null : checkLimit(intake, otherIntakes, roundAmount(maxPerDay));
  if (gap === null && limit === null) {
    return null;
  }
  const earlierIntakes = otherIntakes.filter(other => other.actedAt <= intake.actedAt);
  const previousIntakeAt = maxBy(earlierIntakes, other => other.actedAt)?.actedAt ?? null;
  return { intakeAt: intake.actedAt, previousIntakeAt, gap, limit };
};
