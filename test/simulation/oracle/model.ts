import { millisecondsInDay } from 'date-fns/constants';

import type { Zone } from './localTime';

/** The instants in `[start, end)`. */
export type Period = { start: number; end: number };

type IntervalRecurrence = {
  type: 'interval';
  /** A multiple of 24 counts calendar days. */
  intervalHours: number;
  firstDoseAt: number;
  /** A dose of the series: an instant, or a day number for an interval in days. */
  anchor: number;
  countsFromLastDose: boolean;
};

type Recurrence =
  | { type: 'daily' }
  | { type: 'weekdays'; weekdays: number[] }
  | { type: 'cycle'; cycleOnDays: number; cycleOffDays: number }
  | { type: 'monthly'; monthDays: number[]; intervalMonths: number }
  | { type: 'taper'; steps: { amount: number; times: string[]; dayCount: number | null }[] }
  | IntervalRecurrence
  | { type: 'prn' };

export type ScheduleModel = Recurrence & {
  id: string;
  times: string[];
  /** Day numbers, both inclusive. */
  firstDay: number;
  lastDay: number;
  totalDoseCount: number | null;
  amount: number | null;
};

export type IntervalSchedule = ScheduleModel & IntervalRecurrence;

export type RegimenModel = {
  name: string;
  doseAmount: number;
  minGapHours: number | null;
  maxPerDay: number | null;
  schedules: ScheduleModel[];
};

/** One save. `plannedDay` is set for a change from a later day. */
export type RegimenVersion = {
  id: number;
  savedAt: number;
  start: number;
  plannedDay?: number;
  regimen: RegimenModel;
};

/** From `start` on, clock times apply in `zone`, which is or was that of `timeZone`. */
export type ZoneVersion = { id: number; start: number; zone: Zone; timeZone: string };

/** The time from one edit or journey to the next. */
export type Segment = {
  savedAt: number;
  start: number;
  cause: 'edit' | 'plannedEdit' | 'journey';
  regimen: RegimenModel;
  zone: Zone;
};

/** Archiving is a pause from `savedAt` on, with no first and no last day. */
export type PauseModel = {
  id: string;
  isArchive: boolean;
  firstDay: number;
  lastDay: number;
  savedAt: number;
  resumedAt: number;
};

/** What the user entered for a medication. It is never read back from the database. */
export type MedicationModel = {
  id: string;
  isDeleted: boolean;
  regimens: readonly RegimenVersion[];
  zones: readonly ZoneVersion[];
  /** Derived from `regimens` and `zones`. */
  segments: readonly Segment[];
  pauses: readonly PauseModel[];
  /** The times through which a corrected clock has moved an edit or a journey. */
  redatedPeriods: readonly Period[];
  keepsHomeTime: boolean;
  alwaysKeepsHomeTime: boolean;
  initialStockCount: number | null;
  refillThreshold: number | null;
  refilledAmount: number;
};

/** A dose as the app shows it. */
export type ListedDose = {
  id: string;
  medicationId: string;
  scheduleId: string | null;
  state: 'pending' | 'taken' | 'skipped' | 'missed';
  scheduledAt: number | null;
  actedAt: number | null;
  snoozedUntil: number | null;
  utcOffsetMinutes: number;
  name: string;
  amount: number;
  deductedStock: number;
  /** The time had passed when it was added, so the dose is neither reminded nor missed. */
  isOptional: 0 | 1;
  /** The instant of the first observation that had the dose. */
  listedSince: number;
  /** The clock has gone back to before the answer. */
  isMisdated: boolean;
  /** The dose was optional before it was logged. */
  wasOptional: boolean;
};

export type DoseRow = Omit<ListedDose, 'listedSince' | 'isMisdated' | 'wasOptional'>;

export type ScheduledDose = ListedDose & { scheduledAt: number };

export type ObservedMedication = MedicationModel & {
  /** The scheduled doses that the app shows, in time order, without the optional ones. */
  doses: ScheduledDose[];
  /** The taken doses in the order of their intakes, without those dated after now. */
  intakes: (ListedDose & { actedAt: number })[];
  deviceZone: Zone;
};

export const isLogged = ({ state }: ListedDose) => state === 'taken' || state === 'skipped';

export const isInPeriod = (instant: number, { start, end }: Period) =>
  instant >= start && instant < end;

export const getStatus = ({ isDeleted, pauses }: MedicationModel) => {
  if (isDeleted) {
    return 'deleted';
  }
  const isArchived = pauses.some(pause => pause.isArchive && pause.resumedAt === Infinity);
  return isArchived ? 'archived' : 'active';
};

export const countsFromLastDose = (schedule: ScheduleModel): schedule is IntervalSchedule =>
  schedule.type === 'interval' && schedule.countsFromLastDose;

/** Returns the later of the scheduled time of `dose` and its intake, if that precedes `instant`. */
export const getLatestTime = ({ state, scheduledAt, actedAt }: ScheduledDose, instant: number) =>
  state === 'taken' && Number(actedAt) <= instant
    ? Math.max(scheduledAt, Number(actedAt))
    : scheduledAt;

/** Returns true when a pause can reach past `instant`, in any time zone. */
export const hasPauseAfter = (pauses: readonly PauseModel[], instant: number) =>
  pauses.some(
    ({ resumedAt, lastDay }) => Math.min(resumedAt, (lastDay + 2) * millisecondsInDay) > instant,
  );
