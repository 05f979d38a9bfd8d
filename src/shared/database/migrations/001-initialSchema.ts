import { executeStatements } from '../executeStatements';
import type { Database } from '../schema';

const TABLES = [
  `create table profile (
    id text primary key,
    birthYear integer,
    disclaimerAcceptedAt integer,
    snoozeMinutes integer not null default 10,
    onlineLookup integer not null default 0,
    wasLookupOffered integer not null default 0,
    repeatsReminders integer not null default 1,
    showsNamesInNotifications integer not null default 0,
    theme text not null default 'system'
  ) strict`,
  `create table medication (
    id text primary key,
    name text not null,
    form text not null,
    strength text,
    doseAmount real not null check (doseAmount > 0),
    doseUnit text not null,
    labelSetId text,
    minGapHours real,
    maxPerDay real,
    stockCount real check (stockCount >= 0),
    refillThreshold real,
    wasRefillNotified integer not null,
    notes text,
    status text not null,
    createdAt integer not null,
    dosesGeneratedThrough text,
    dosesInvalidatedAt integer
  ) strict`,
  `create table schedule (
    id text primary key,
    medicationId text not null references medication (id) on delete cascade,
    position integer not null,
    type text not null,
    times text not null,
    weekdays text not null,
    intervalHours integer,
    intervalStartAt integer,
    cycleOnDays integer,
    cycleOffDays integer,
    startDate text not null,
    endDate text,
    totalDoseCount integer,
    amount real check (amount > 0)
  ) strict`,
  `create table doseEvent (
    id text primary key,
    medicationId text not null references medication (id) on delete cascade,
    date text not null,
    scheduledAt integer,
    actedAt integer,
    amount real not null check (amount > 0),
    scheduledAmount real,
    unit text not null,
    strength text,
    state text not null,
    snoozedUntil integer,
    notificationId text,
    overdoseFlag integer not null,
    deductedStock real not null,
    isOptional integer not null
  ) strict`,
  `create table unpairedEdit (
    doseId text primary key,
    medicationId text not null references medication (id) on delete cascade,
    kind text not null,
    date text not null,
    scheduledAt integer not null
  ) strict`,
  `create table note (
    id text primary key,
    date text not null,
    createdAt integer not null,
    type text not null,
    text text not null,
    mood integer,
    medicationId text references medication (id) on delete set null
  ) strict`,
  `create table reading (
    id text primary key,
    date text not null,
    takenAt integer not null,
    bpm integer not null,
    rmssdMs real,
    sdnnMs real,
    beatIntervalsMs text not null,
    quality real not null,
    context text not null,
    zone integer,
    noteId text references note (id) on delete set null
  ) strict`,
  `create table streakState (
    current integer not null,
    best integer not null,
    lastCompleteDate text,
    staleFromDate text
  ) strict`,
  'create table streakDay (date text primary key, streakLength integer not null) strict',
  'create table syncState (timeZone text, hasTimeZoneNotice integer not null) strict',
];

const INDEXES = [
  'create index scheduleByMedication on schedule (medicationId, position)',
  'create index doseEventByDate on doseEvent (date, state, scheduledAt)',
  'create index doseEventByMedication on doseEvent (medicationId, date)',
  'create index doseEventByIntakeTime on doseEvent (medicationId, state, actedAt)',
  'create index doseEventByState on doseEvent (state, scheduledAt, snoozedUntil, isOptional)',
  'create index doseEventByOverdoseFlag on doseEvent (overdoseFlag, actedAt)',
  'create index noteByDate on note (date, createdAt)',
  'create index noteByMedication on note (medicationId)',
  'create index readingByDate on reading (date, takenAt)',
  'create index readingByContext on reading (context, takenAt)',
  'create index readingByNote on reading (noteId)',
  'create index streakDayByLength on streakDay (streakLength)',
];

/** Builds a trigger that marks the streak cache stale from `dateExpression` onwards. */
const buildStreakTrigger = (name: string, event: string, dateExpression: string): string =>
  `create trigger ${name} after ${event} begin
    update streakState set staleFromDate = ${dateExpression}
    where staleFromDate is null or staleFromDate > ${dateExpression};
  end`;

export const TRIGGERS = [
  buildStreakTrigger('doseEventInserted', 'insert on doseEvent', 'new.date'),
  buildStreakTrigger(
    'doseEventUpdated',
    'update of state, date on doseEvent',
    'min(old.date, new.date)',
  ),
  buildStreakTrigger('doseEventDeleted', 'delete on doseEvent', 'old.date'),
  buildStreakTrigger('readingInserted', 'insert on reading', 'new.date'),
  buildStreakTrigger('readingDeleted', 'delete on reading', 'old.date'),
];

const SINGLETON_ROWS = [
  "insert into profile (id) values ('profile')",
  'insert into streakState (current, best) values (0, 0)',
  'insert into syncState (hasTimeZoneNotice) values (0)',
];

export const createInitialSchema = (transaction: Database): Promise<void> =>
  executeStatements(transaction, [...TABLES, ...INDEXES, ...TRIGGERS, ...SINGLETON_ROWS]);
