import type { Zone } from './localTime';

/** The instants in `[start, end)`. */
export type Period = { start: number; end: number };

export type Recurrence =
  | { type: 'daily' }
  | { type: 'weekdays'; weekdays: number[] }
  | { type: 'cycle'; cycleOnDays: number; cycleOffDays: number }
  | { type: 'interval'; intervalHours: number; intervalStartAt: number }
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

export type RegimenModel = {
  name: string;
  doseAmount: number;
  minGapHours: number | null;
  maxPerDay: number | null;
  schedules: ScheduleModel[];
};

/** The time from one edit or journey to the next. */
export type Segment = {
  start: number;
  cause: 'edit' | 'journey';
  regimen: RegimenModel;
  zone: Zone;
};

/** What the user entered for a medication. It is never read back from the database. */
export type MedicationModel = {
  id: string;
  status: 'active' | 'archived' | 'deleted';
  segments: readonly Segment[];
  pauses: readonly Period[];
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
  name: string;
  amount: number;
  deductedStock: number;
  /** A time that had passed when it was added. It is neither reminded nor missed. */
  isOptional: boolean;
};

export type ScheduledDose = ListedDose & { scheduledAt: number };

/** A medication with the scheduled doses that the app shows for it, in time order. */
export type ObservedMedication = MedicationModel & { doses: ScheduledDose[] };

export const isLogged = ({ state }: ListedDose) => state === 'taken' || state === 'skipped';

export const isInPeriod = (instant: number, { start, end }: Period) =>
  instant >= start && instant < end;

export const getSegmentAt = ({ segments }: MedicationModel, instant: number) =>
  segments.findLast(({ start }) => start <= instant) ?? segments[0];

/** Returns the later of the scheduled time and the intake of `dose`. */
export const getLatestTime = ({ state, scheduledAt, actedAt }: ScheduledDose) =>
  state === 'taken' ? Math.max(scheduledAt, Number(actedAt)) : scheduledAt;
