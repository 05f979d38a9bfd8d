import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { DoseEventRow, MedicationRow } from '../../shared/database/schema';
import {
  addCalendarDays,
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
} from '../../shared/time/calendarDate';

const STORED_DAY_COUNT = 7;
export const EARLY_TAKE_WINDOW_MS = hoursToMilliseconds(2);
export const MISSED_TIMEOUT_MS = hoursToMilliseconds(2);

export const LOGGED_STATES = ['taken', 'skipped'] as const;
export const UNLOGGED_STATES = ['pending', 'missed'] as const;

export type Dose = DoseEventRow;

export type ScheduledDose = Dose & { scheduledAt: number };

/** A dose with the current name and form of its medication. */
export type NamedDose = Dose & Pick<MedicationRow, 'name' | 'form'>;

export type NamedScheduledDose = NamedDose & ScheduledDose;

type DoseTimes = Pick<ScheduledDose, 'scheduledAt' | 'snoozedUntil'>;

export const isScheduled = (dose: Dose): dose is ScheduledDose => dose.scheduledAt !== null;

/** Returns true when the user has taken or skipped `dose`. */
export const isLogged = (dose: Dose): boolean => dose.state === 'taken' || dose.state === 'skipped';

export const getDueAt = ({ scheduledAt, snoozedUntil }: DoseTimes): number =>
  Math.max(scheduledAt, snoozedUntil ?? scheduledAt);

export const getMissedAt = (dose: DoseTimes): number => getDueAt(dose) + MISSED_TIMEOUT_MS;

export const getEarliestTakeAt = (dose: DoseTimes): number =>
  dose.scheduledAt - EARLY_TAKE_WINDOW_MS;

export const canTake = (dose: ScheduledDose, now: number): boolean =>
  getEarliestTakeAt(dose) <= now;

export const canSkip = (dose: ScheduledDose, now: number): boolean =>
  dose.date <= toCalendarDate(now) || canTake(dose, now);

export const canSnooze = (dose: ScheduledDose, now: number): boolean =>
  dose.state === 'pending' && dose.scheduledAt <= now;

/** Returns the last date whose doses are stored at `now`. Later doses are generated on demand. */
export const getLastStoredDate = (now: number): CalendarDate =>
  addCalendarDays(toCalendarDate(now), STORED_DAY_COUNT);

export const getStartOfUnstoredDates = (now: number): number =>
  getStartOfDate(addCalendarDays(getLastStoredDate(now), 1));

/** Returns the instant at which lists show `dose`: its scheduled time, or else its intake time. */
export const getTimelineAt = (dose: Dose): number =>
  dose.scheduledAt ?? dose.actedAt ?? getStartOfDate(dose.date);
