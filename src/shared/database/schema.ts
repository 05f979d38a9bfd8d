import type { Generated, Kysely } from 'kysely';

import type { CalendarDate } from '../time/calendarDate';
import type {
  DoseState,
  DoseUnit,
  Language,
  MedicationColor,
  MedicationForm,
  NoteType,
  PauseKind,
  ReadingContext,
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
export const MAX_AMOUNT = 1_000_000;

/** What history does not keep of a medication. The rest is in its regimens. */
export type MedicationRow = {
  id: string;
  form: MedicationForm;
  color: MedicationColor | null;
  /** What the medication is for. */
  purpose: string | null;
  instructions: string | null;
  labelSetId: string | null;
  /** In the unit of the current regimen. Null when stock is not tracked. */
  stockCount: number | null;
  /** Increases each time that the user counts the stock. */
  stockRevision: number;
  /** Null until the user counts the stock of an existing medication. */
  stockCountedAt: number | null;
  refillThreshold: number | null;
  wasRefillNotified: SqlBoolean;
  ringsAsAlarm: SqlBoolean;
  alwaysKeepsHomeTime: SqlBoolean;
  /** The zone whose time the doses keep. Null while they follow the device's zone. */
  homeTimeZone: string | null;
  /** Set together with `homeTimeZone`. */
  homeUtcOffsetMinutes: number | null;
  /** The user has asked to be notified at this instant that the limits allow a dose. */
  limitReminderAt: number | null;
  createdAt: number;
};

/** One version of a prescription. Once it has taken effect, only a correction changes it. */
export type RegimenRow = {
  id: number;
  medicationId: string;
  savedAt: number;
  /** Equals `savedAt`, or is the start of a later day that the user chose. */
  effectiveFrom: number;
  utcOffsetMinutes: number;
  /**
   * Set for a regimen of database version 1, whose earlier schedules are not known. Before this
   * instant, only the stored doses count.
   */
  trackedFrom: number | null;
  name: string;
  strength: string | null;
  doseAmount: number;
  doseUnit: DoseUnit;
  minGapHours: number | null;
  /** An amount in `doseUnit`. */
  maxPerDay: number | null;
  /** A JSON array of `Schedule`. */
  schedules: string;
};

/** A period without doses. */
export type PauseRow = {
  id: string;
  medicationId: string;
  kind: PauseKind;
  savedAt: number;
  firstDate: CalendarDate;
  /** Inclusive. Null until resumed. */
  lastDate: CalendarDate | null;
  resumedAt: number | null;
};

/** The clock times of a medication moved to another UTC offset. */
export type ZoneChangeRow = {
  id: number;
  medicationId: string;
  changedAt: number;
  previousTimeZone: string;
  previousUtcOffsetMinutes: number;
};

/** The outcome of a dose. Rows in the state `pending` are only a cache of `projectDoses`. */
export type DoseEventRow = {
  /** From `getDoseId` for a scheduled dose, so that it cannot exist twice; otherwise a UUID. */
  id: string;
  medicationId: string;
  /** The regimen that gives the dose its name, strength and unit. */
  regimenId: number;
  /** Null for an as-needed or extra dose. */
  scheduleId: string | null;
  /** The local date of `scheduledAt`, or of `actedAt` for an unscheduled dose. */
  date: CalendarDate;
  utcOffsetMinutes: number;
  /** Null for an as-needed or extra dose. */
  scheduledAt: number | null;
  /** The intake time of a taken dose, or the instant at which a dose was skipped. */
  actedAt: number | null;
  amount: number;
  /** The amount that the schedule asked for. `amount` differs from it after an edit of the intake. */
  scheduledAmount: number | null;
  state: DoseState;
  overdoseFlag: SqlBoolean;
  /** The amount that taking this dose subtracted from stock. */
  deductedStock: number;
  /** The medication's `stockRevision` when the dose was taken. */
  stockRevision: number;
  /** Set when `scheduledAt` had passed as the time was added. Such a dose never becomes missed. */
  isOptional: SqlBoolean;
};

/** The last snooze of a dose. It stays after the dose is logged, so that Undo restores it. */
export type SnoozeRow = {
  doseId: string;
  medicationId: string;
  /** The date of the dose, which a journey that keeps home time must not change. */
  date: CalendarDate;
  savedAt: number;
  snoozedUntil: number;
};

/** The reminder of a pending dose was scheduled or displayed for `dueAt`. Backups omit it. */
export type ReminderDeliveryRow = {
  doseId: string;
  dueAt: number;
};

/** What the sync changed when the clock went back, kept in case that the new time is wrong. */
export type ClockRollbackRow = {
  id: number;
  /** The last sync before the rollback. */
  fromAt: number;
  /** The first sync after the rollback. */
  toAt: number;
  /** A JSON array of `ShiftedInstant`. */
  shiftedInstants: string;
  /** A JSON array of `DoseEventRow`. */
  missedDoses: string;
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
export type SyncStateRow = {
  syncedAt: number;
  /** The time zone of the last sync. Null before the first one. */
  timeZone: string | null;
  utcOffsetMinutes: number;
  hasTimeZoneNotice: SqlBoolean;
  /** The `createdAt` of a restored backup, until the doses since then are stored as unknown. */
  restoredBackupAt: number | null;
};

type WithGeneratedId<Row> = Omit<Row, 'id'> & { id: Generated<number> };

export type DatabaseSchema = {
  profile: ProfileRow;
  medication: MedicationRow;
  regimen: WithGeneratedId<RegimenRow>;
  pause: PauseRow;
  zoneChange: WithGeneratedId<ZoneChangeRow>;
  doseEvent: DoseEventRow;
  snooze: SnoozeRow;
  reminderDelivery: ReminderDeliveryRow;
  clockRollback: WithGeneratedId<ClockRollbackRow>;
  reading: ReadingRow;
  note: NoteRow;
  streakState: StreakStateRow;
  streakDay: StreakDayRow;
  syncState: SyncStateRow;
};

/** The connection, or a transaction on it. */
export type Database = Kysely<DatabaseSchema>;
