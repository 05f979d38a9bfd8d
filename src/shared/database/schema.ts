import type { Kysely } from 'kysely';

import type { CalendarDate } from '../time/calendarDate';
import type {
  DoseState,
  DoseUnit,
  Language,
  MedicationForm,
  MedicationStatus,
  NoteType,
  ReadingContext,
  ScheduleType,
  ThemePreference,
  VariabilityIssue,
} from './enums';

// Columns whose names end in `At` or `Until` hold instants in epoch milliseconds.
// `utcOffsetMinutes` is the device's offset at the time of the record, in minutes east of UTC.

export type SqlBoolean = 0 | 1;

export const toSqlBoolean = (value: boolean): SqlBoolean => (value ? 1 : 0);

/** The table always has exactly one row. */
export type ProfileRow = {
  id: string;
  birthYear: number | null;
  disclaimerAcceptedAt: number | null;
  snoozeMinutes: number;
  onlineLookup: SqlBoolean;
  wasLookupOffered: SqlBoolean;
  /** The interval at which an unanswered reminder repeats. Null is never. */
  repeatMinutes: number | null;
  showsNamesInNotifications: SqlBoolean;
  theme: ThemePreference;
  /** Null follows the device's language. */
  language: Language | null;
  patientName: string | null;
  allergies: string | null;
  lastBackupAt: number | null;
  backupPromptDismissedAt: number | null;
};

export const MAX_NAME_LENGTH = 80;

export type MedicationRow = {
  id: string;
  name: string;
  form: MedicationForm;
  strength: string | null;
  doseAmount: number;
  doseUnit: DoseUnit;
  labelSetId: string | null;
  minGapHours: number | null;
  /** An amount in `doseUnit`. */
  maxPerDay: number | null;
  /** Null when stock is not tracked. */
  stockCount: number | null;
  refillThreshold: number | null;
  wasRefillNotified: SqlBoolean;
  notes: string | null;
  status: MedicationStatus;
  createdAt: number;
  /** The last date for which `doseEvent` rows were generated. */
  dosesGeneratedThrough: CalendarDate | null;
  /** The instant of a change that the pending `doseEvent` rows do not reflect yet. */
  dosesInvalidatedAt: number | null;
};

export type ScheduleRow = {
  id: string;
  medicationId: string;
  position: number;
  type: ScheduleType;
  /** A JSON array of `HH:mm` strings in ascending order. */
  times: string;
  /** A JSON array of ISO weekdays in ascending order. Monday is 1. */
  weekdays: string;
  intervalHours: number | null;
  /** The first dose of an interval that counts elapsed hours. */
  intervalStartAt: number | null;
  cycleOnDays: number | null;
  cycleOffDays: number | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  totalDoseCount: number | null;
  /** Overrides the medication's `doseAmount`. */
  amount: number | null;
};

export type DoseEventRow = {
  /** The occurrence key of a scheduled dose, so that it cannot exist twice; otherwise a UUID. */
  id: string;
  medicationId: string;
  /** The local date of `scheduledAt`, or of `actedAt` for an unscheduled dose. */
  date: CalendarDate;
  /** Null for an as-needed or extra dose. */
  scheduledAt: number | null;
  /** The intake time of a taken dose, or the instant at which a dose was skipped. */
  actedAt: number | null;
  amount: number;
  /** The amount that the schedule asked for. `amount` differs from it after an edit of the intake. */
  scheduledAmount: number | null;
  unit: DoseUnit;
  strength: string | null;
  state: DoseState;
  snoozedUntil: number | null;
  /** The last reminder for this dose that the notifier accepted. */
  notificationId: string | null;
  overdoseFlag: SqlBoolean;
  /** The amount that taking this dose subtracted from stock. */
  deductedStock: number;
  /** Set when `scheduledAt` had passed as the time was added. Such a dose never becomes missed. */
  isOptional: SqlBoolean;
};

/** A dose that an edit added or removed on `date`. A later edit on that date can make it a move. */
export type UnpairedEditRow = {
  doseId: string;
  medicationId: string;
  kind: 'added' | 'removed';
  date: CalendarDate;
  scheduledAt: number;
};

export type ReadingRow = {
  id: string;
  /** The local date of `takenAt`. */
  date: CalendarDate;
  takenAt: number;
  utcOffsetMinutes: number;
  bpm: number;
  rmssdMs: number | null;
  sdnnMs: number | null;
  /** The reason for which `rmssdMs` and `sdnnMs` were withheld. */
  variabilityIssue: VariabilityIssue | null;
  /** A JSON array of numbers. */
  beatIntervalsMs: string;
  quality: number;
  context: ReadingContext;
  zone: number | null;
  noteId: string | null;
};

export type NoteRow = {
  id: string;
  /** The local date of `createdAt`. */
  date: CalendarDate;
  createdAt: number;
  utcOffsetMinutes: number;
  type: NoteType;
  text: string;
  mood: number | null;
  medicationId: string | null;
};

/** A cache with exactly one row. Triggers set `staleFromDate` when doses or readings change. */
export type StreakStateRow = {
  current: number;
  best: number;
  lastCompleteDate: CalendarDate | null;
  staleFromDate: CalendarDate | null;
};

/** A cache with one row for each complete day. */
export type StreakDayRow = {
  date: CalendarDate;
  /** The number of consecutive complete days that end on `date`. */
  streakLength: number;
};

/** The table always has exactly one row. */
type SyncStateRow = {
  /** The time zone of the last sync. */
  timeZone: string | null;
  hasTimeZoneNotice: SqlBoolean;
};

export type DatabaseSchema = {
  profile: ProfileRow;
  medication: MedicationRow;
  schedule: ScheduleRow;
  doseEvent: DoseEventRow;
  unpairedEdit: UnpairedEditRow;
  reading: ReadingRow;
  note: NoteRow;
  streakState: StreakStateRow;
  streakDay: StreakDayRow;
  syncState: SyncStateRow;
};

/** The connection, or a transaction on it. */
export type Database = Kysely<DatabaseSchema>;
