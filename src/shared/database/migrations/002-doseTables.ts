const MEDICATION_ID = 'medicationId text not null references medication (id) on delete cascade';

export const DOSE_TABLES = [
  `create table medication (
    id text primary key,
    form text not null,
    color text,
    purpose text,
    instructions text,
    labelSetId text,
    stockCount real check (stockCount >= 0),
    stockRevision integer not null,
    stockCountedAt integer,
    refillThreshold real,
    wasRefillNotified integer not null,
    ringsAsAlarm integer not null,
    alwaysKeepsHomeTime integer not null,
    homeTimeZone text,
    homeUtcOffsetMinutes integer,
    limitReminderAt integer,
    createdAt integer not null
  ) strict`,
  `create table regimen (
    id integer primary key autoincrement,
    ${MEDICATION_ID},
    savedAt integer not null,
    effectiveFrom integer not null,
    utcOffsetMinutes integer not null,
    trackedFrom integer,
    name text not null,
    strength text,
    doseAmount real not null check (doseAmount > 0),
    doseUnit text not null,
    minGapHours real,
    maxPerDay real,
    schedules text not null,
    unique (medicationId, id)
  ) strict`,
  `create table pause (
    id text primary key,
    ${MEDICATION_ID},
    kind text not null,
    savedAt integer not null,
    firstDate text not null,
    lastDate text,
    resumedAt integer
  ) strict`,
  `create table zoneChange (
    id integer primary key autoincrement,
    ${MEDICATION_ID},
    changedAt integer not null,
    previousTimeZone text not null,
    previousUtcOffsetMinutes integer not null
  ) strict`,
  // The key of the regimen includes `medicationId`, so that SQLite checks it through an index.
  `create table doseEvent (
    id text primary key,
    ${MEDICATION_ID},
    regimenId integer not null,
    scheduleId text,
    date text not null,
    utcOffsetMinutes integer not null,
    scheduledAt integer,
    actedAt integer,
    amount real not null check (amount > 0),
    scheduledAmount real,
    state text not null,
    overdoseFlag integer not null,
    deductedStock real not null,
    stockRevision integer not null,
    isOptional integer not null,
    foreign key (medicationId, regimenId) references regimen (medicationId, id)
  ) strict`,
  `create table snooze (
    doseId text primary key,
    ${MEDICATION_ID},
    date text not null,
    savedAt integer not null,
    snoozedUntil integer not null
  ) strict`,
  `create table reminderDelivery (
    doseId text primary key,
    dueAt integer not null
  ) strict, without rowid`,
  `create table clockRollback (
    id integer primary key,
    fromAt integer not null,
    toAt integer not null,
    shiftedInstants text not null,
    missedDoses text not null
  ) strict`,
];

export const DOSE_INDEXES = [
  'create index regimenByMedication on regimen (medicationId, effectiveFrom)',
  'create index pauseByMedication on pause (medicationId, firstDate)',
  'create index zoneChangeByMedication on zoneChange (medicationId, changedAt)',
  'create index snoozeByMedication on snooze (medicationId, snoozedUntil)',
  'create index doseEventByDate on doseEvent (date, state, scheduledAt)',
  'create index doseEventByMedication on doseEvent (medicationId, scheduledAt)',
  'create index doseEventByIntakeTime on doseEvent (state, medicationId, actedAt)',
  'create index doseEventByRegimen on doseEvent (regimenId, date)',
];
