import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { hoursToMinutes } from 'date-fns/hoursToMinutes';
import { maxBy, minBy } from 'es-toolkit';

import { getDateAtOffset, type CalendarDate } from '../../../shared/time/calendarDate';
import { truncateToMinute } from '../../../shared/time/wallTime';
import { roundAmount, sumAmounts } from '../../medications/amounts';
import { getMinGapMs, type Limits } from '../../medications/regimen';
import type { Intake } from './intake';

const ON_TIME_WINDOW_MS = hoursToMilliseconds(2);
/** Offsets this far apart show a date that travel has repeated. */
const REPEATED_DATE_OFFSET_MINUTES = hoursToMinutes(12);

type GapViolation = {
  /** The time of the nearest other intake, which follows a back-dated one. */
  nearestIntakeAt: number;
  gapMs: number;
  minGapMs: number;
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
  /** A dose within 24 hours that cannot be counted toward the maximum, because of its unit. */
  otherUnitIntake: Intake | null;
};

const checkGap = (
  intake: Intake,
  otherIntakes: Intake[],
  minGapMs: number,
): GapViolation | null => {
  const getGapMs = (other: Intake) =>
    Math.abs(truncateToMinute(other.actedAt) - truncateToMinute(intake.actedAt));
  // Two schedules that share a time are two parts of one dose.
  const separateIntakes = otherIntakes.filter(
    other => other.scheduledAt === null || other.scheduledAt !== intake.scheduledAt,
  );
  const nearestIntake = minBy(separateIntakes, getGapMs);
  return nearestIntake && getGapMs(nearestIntake) < minGapMs
    ? { nearestIntakeAt: nearestIntake.actedAt, gapMs: getGapMs(nearestIntake), minGapMs }
    : null;
};

/** A scheduled dose that is taken near its time counts on its own date, also across midnight. */
const getCountedDate = ({ scheduledAt, actedAt, date, utcOffsetMinutes }: Intake): CalendarDate =>
  scheduledAt !== null && Math.abs(truncateToMinute(actedAt) - scheduledAt) <= ON_TIME_WINDOW_MS
    ? date
    : getDateAtOffset(actedAt, utcOffsetMinutes);

const countsOnSameDay = (first: Intake, second: Intake): boolean =>
  getCountedDate(first) === getCountedDate(second) &&
  Math.abs(first.utcOffsetMinutes - second.utcOffsetMinutes) < REPEATED_DATE_OFFSET_MINUTES;

export const isIn24HoursEndingAt = (end: number, { actedAt }: Intake): boolean =>
  truncateToMinute(actedAt) > truncateToMinute(end) - millisecondsInDay && actedAt <= end;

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
  const intakes = [...otherIntakes.filter(other => other.unit === intake.unit), intake];
  const dayTotal = sumAmounts(intakes.filter(other => countsOnSameDay(other, intake)));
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
  limits: Limits,
  intake: Intake,
  otherIntakes: Intake[],
): OverdoseWarning | null => {
  const { maxPerDay, doseUnit } = limits;
  const gap = checkGap(intake, otherIntakes, getMinGapMs(limits));
  const limit =
    maxPerDay !== null && intake.unit === doseUnit
      ? checkLimit(intake, otherIntakes, roundAmount(maxPerDay))
      : null;
  const otherUnitIntake =
    otherIntakes.findLast(
      other =>
        maxPerDay !== null &&
        other.unit !== intake.unit &&
        isIn24HoursEndingAt(intake.actedAt, other),
    ) ?? null;
  if (!gap && !limit && !otherUnitIntake) {
    return null;
  }
  const earlierIntakes = otherIntakes.filter(other => other.actedAt <= intake.actedAt);
  const previousIntakeAt = maxBy(earlierIntakes, other => other.actedAt)?.actedAt ?? null;
  return { intakeAt: intake.actedAt, previousIntakeAt, gap, limit, otherUnitIntake };
};

/** Returns true when `warning` breaks a limit that `previous` did not, or breaks it by more. */
export const isRiskHigher = (warning: OverdoseWarning, previous: OverdoseWarning | null): boolean =>
  (warning.gap?.gapMs ?? Infinity) < (previous?.gap?.gapMs ?? Infinity) ||
  (warning.limit?.total ?? 0) > (previous?.limit?.total ?? 0) ||
  (warning.otherUnitIntake !== null && !previous?.otherUnitIntake);
