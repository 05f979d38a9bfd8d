import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { DoseUnit } from '../../shared/database/enums';
import type { DoseEventRow, MedicationRow, RegimenRow } from '../../shared/database/schema';
import {
  getDateAtOffset,
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
} from '../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import { compareByName } from '../medications/medicationQueries';

export const EARLY_TAKE_WINDOW_MS = hoursToMilliseconds(2);
export const MISSED_TIMEOUT_MS = hoursToMilliseconds(2);

export const LOGGED_STATES = ['taken', 'skipped'] as const;
/** The states that history shows and statistics count. */
export const HISTORY_STATES = ['taken', 'skipped', 'missed'] as const;

export type Dose = DoseEventRow;

/** A dose with the name, strength and unit that applied to it, and its medication's appearance. */
export type NamedDose = Dose &
  Pick<RegimenRow, 'name' | 'strength'> &
  Pick<MedicationRow, 'form' | 'color'> & { unit: DoseUnit };

export type DoseTiming = {
  scheduledAt: number;
  snoozedUntil: number | null;
  /** The end of the minimum gap, when `scheduledAt` lies inside it. */
  gapEndsAt: number | null;
  /** False when waiting for `gapEndsAt` would pass halfway to the next dose. */
  isReminded: boolean;
  /** The latest of `scheduledAt`, `snoozedUntil` and, when the dose waits for it, `gapEndsAt`. */
  dueAt: number;
  /** The medication's next dose time. Null for its last dose. */
  nextDoseAt: number | null;
  /** The time since the preceding dose time, as if the regimen had always applied. */
  usualGapMs: number;
};

/** A scheduled dose with all that the projection knows about it. */
export type ProjectedDose = NamedDose &
  DoseTiming &
  Pick<MedicationRow, 'instructions' | 'ringsAsAlarm'> & {
    /** True for the first pending doses of a medication. */
    isNext: boolean;
    /** The intake of the last scheduled dose, when `dueAt` is too close to it. */
    recentIntakeAt: number | null;
  };

const UNLOGGED_COLUMNS = { actedAt: null, overdoseFlag: 0, deductedStock: 0 } as const;

/** Returns the fields that every dose of `regimen` has before it is logged. */
export const createUnloggedFields = (
  medication: MedicationRow,
  regimen: Pick<RegimenRow, 'id' | 'name' | 'strength' | 'doseUnit'>,
) => ({
  medicationId: medication.id,
  form: medication.form,
  color: medication.color,
  regimenId: regimen.id,
  name: regimen.name,
  strength: regimen.strength,
  unit: regimen.doseUnit,
  stockRevision: 0,
  // As the first entry, the spread would make V8 build each object ten times as slowly.
  ...UNLOGGED_COLUMNS,
});

export const toUnloggedDose = (
  dose: ProjectedDose,
  state: 'pending' | 'missed',
): ProjectedDose => ({
  ...dose,
  ...UNLOGGED_COLUMNS,
  state,
  amount: dose.scheduledAmount ?? dose.amount,
});

/** Returns true when the user has taken or skipped `dose`. */
export const isLogged = ({ state }: Pick<Dose, 'state'>): boolean =>
  state === 'taken' || state === 'skipped';

/** Returns true for a pending dose that becomes missed when it is left alone. */
export const isRequired = (dose: Dose): boolean => dose.state === 'pending' && !dose.isOptional;

export const getMissedAt = ({ dueAt }: Pick<DoseTiming, 'dueAt'>): number =>
  dueAt + MISSED_TIMEOUT_MS;

/** Returns the instant halfway to the next dose, until which a missed dose stays listed. */
export const getHalfwayAt = ({ scheduledAt, nextDoseAt, usualGapMs }: DoseTiming): number =>
  (scheduledAt + (nextDoseAt ?? scheduledAt + usualGapMs)) / 2;

/** Returns the intake time that the answer "on time" records. */
export const getOnTimeAt = ({
  scheduledAt,
  gapEndsAt,
  dueAt,
}: Pick<DoseTiming, 'scheduledAt' | 'gapEndsAt' | 'dueAt'>): number =>
  gapEndsAt === dueAt ? dueAt : scheduledAt;

export const getEarliestTakeAt = ({ scheduledAt }: Pick<DoseTiming, 'scheduledAt'>): number =>
  scheduledAt - EARLY_TAKE_WINDOW_MS;

/** Returns the earliest intake time that can be recorded for `dose`. */
export const getEarliestIntakeAt = (dose: DoseTiming): number =>
  Math.min(dose.scheduledAt - dose.usualGapMs, getEarliestTakeAt(dose));

/** Returns true for a taken dose that is so far ahead that only a wrong clock can have logged it. */
export const isLoggedAhead = (dose: ProjectedDose, now: number): boolean =>
  dose.state === 'taken' && getEarliestIntakeAt(dose) > now;

/** Returns true when less than half of `usualGapMs` lies between `previousAt` and `instant`. */
export const isTooClose = (previousAt: number, instant: number, usualGapMs: number): boolean =>
  instant - previousAt < usualGapMs / 2;

export const canTake = (dose: ProjectedDose, now: number): boolean =>
  getEarliestTakeAt(dose) <= now;

export const canTakeEarly = (dose: ProjectedDose, now: number): boolean =>
  dose.isNext && !canTake(dose, now) && getEarliestIntakeAt(dose) <= now;

export const canSkip = (dose: ProjectedDose, now: number): boolean =>
  dose.date <= toCalendarDate(now) || canTake(dose, now);

/** Returns true when `dose` is due or missed, and `snoozedUntil` precedes the next dose. */
export const canSnooze = (dose: ProjectedDose, now: number, snoozedUntil: number): boolean =>
  (isRequired(dose) || dose.state === 'missed') &&
  dose.scheduledAt <= now &&
  now < snoozedUntil &&
  snoozedUntil <
    (dose.nextDoseAt ?? dose.scheduledAt + Math.max(dose.usualGapMs, millisecondsInDay));

/** Returns true when Take on `dose` must ask for the intake time. */
export const needsIntakeTime = (dose: ProjectedDose, now: number): boolean =>
  getMissedAt(dose) <= now;

/** Returns true when `dose` is missed and the next dose of its medication can already be taken. */
export const isSuperseded = (dose: ProjectedDose, now: number): boolean =>
  dose.state === 'missed' &&
  dose.nextDoseAt !== null &&
  getEarliestTakeAt({ scheduledAt: dose.nextDoseAt }) <= now;

/** Returns the instant at which lists show `dose`: its scheduled time, or else its intake time. */
export const getTimelineAt = (dose: Dose): number =>
  dose.scheduledAt ?? dose.actedAt ?? getStartOfDate(dose.date);

/**
 * Returns the UTC offset at which screens show the times of `dose`: the stored one for history from
 * another time zone, and otherwise null, which selects the device's zone.
 */
export const getDisplayOffset = (dose: Dose): number | null =>
  dose.state === 'pending' || dose.utcOffsetMinutes === getUtcOffsetMinutes(getTimelineAt(dose))
    ? null
    : dose.utcOffsetMinutes;

/** Returns the date that screens show with the time of `dose`. After travel it can differ from `date`. */
export const getDisplayDate = (dose: Dose): CalendarDate =>
  getDateAtOffset(getTimelineAt(dose), getDisplayOffset(dose));

/** Orders doses by time, then by name. The id makes the order the same on every read. */
export const compareDoses = (first: NamedDose, second: NamedDose): number =>
  getTimelineAt(first) - getTimelineAt(second) ||
  compareByName(first, second) ||
  (first.id < second.id ? -1 : 1);
