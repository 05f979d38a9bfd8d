import { sql } from 'kysely';

import { isUnevenRhythm } from '../../pulse/unevenRhythm';
import { getUtcOffsetMinutes } from '../../time/utcOffset';
import { dropIndexes } from '../dropIndexes';
import { executeStatements } from '../executeStatements';
import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { TRIGGERS } from './001-initialSchema';
import { DOSE_INDEXES, DOSE_TABLES } from './002-doseTables';
import { convertMedications } from './version1/convertMedications';
import { listMedications } from './version1/listMedications';
import { createOffsetTable, findSyncOffset, selectOffset } from './version1/offsetTable';

const MAX_VERSION_1_SNOOZE_MS = 30 * 60_000;

const COLUMN_STATEMENTS = [
  'alter table profile add column repeatMinutes integer default 30',
  'update profile set repeatMinutes = null where repeatsReminders = 0',
  'alter table profile drop column repeatsReminders',
  'alter table profile add column language text',
  'alter table profile add column patientName text',
  'alter table profile add column allergies text',
  'alter table profile add column lastBackupAt integer',
  'alter table profile add column backupPromptDismissedAt integer',
  'alter table reading drop column zone',
  'alter table reading add column variabilityIssue text',
  'alter table reading add column utcOffsetMinutes integer not null default 0',
  `update reading set utcOffsetMinutes = ${selectOffset('takenAt')}`,
  'alter table note add column utcOffsetMinutes integer not null default 0',
  `update note set utcOffsetMinutes = ${selectOffset('createdAt')}`,
  'alter table syncState add column syncedAt integer not null default 0',
  'alter table syncState add column utcOffsetMinutes integer not null default 0',
  'alter table syncState add column restoredBackupAt integer',
];

const DOSE_STATEMENTS = [
  `insert into doseEvent (
    id, medicationId, date, scheduledAt, actedAt, amount, scheduledAmount, state, overdoseFlag,
    deductedStock, isOptional, stockRevision, scheduleId, utcOffsetMinutes, regimenId)
  select
    id, medicationId, date, scheduledAt, actedAt, amount, scheduledAmount, state, overdoseFlag,
    deductedStock, isOptional, 0,
    nullif(substr(id, 1, instr(id, '/') - 1), ''),
    ${selectOffset('coalesce(scheduledAt, actedAt)')},
    coalesce(
      (select id from regimen
       where medicationId = dose.medicationId and strength is dose.strength and doseUnit = dose.unit
         and effectiveFrom <= coalesce(scheduledAt, actedAt)
       order by id desc limit 1),
      (select min(id) from regimen where medicationId = dose.medicationId))
  from version1Dose as dose`,
  // A snooze until its own time keeps a dose required that is pending from before `trackedFrom`.
  `insert into snooze (doseId, medicationId, date, savedAt, snoozedUntil)
  select id, medicationId, date,
    coalesce(max(scheduledAt, snoozedUntil - ${MAX_VERSION_1_SNOOZE_MS}), scheduledAt),
    coalesce(snoozedUntil, scheduledAt)
  from version1Dose as dose
  where state = 'pending' and not isOptional
    and (snoozedUntil is not null
      or scheduledAt < (select trackedFrom from regimen where medicationId = dose.medicationId))`,
  `insert into reminderDelivery (doseId, dueAt)
  select id, replace(notificationId, 'reminder:', '') from version1Dose
  where state = 'pending' and notificationId like 'reminder:%'`,
];

const convertDoseTables = async (transaction: Database): Promise<void> => {
  const syncOffsetMinutes = await findSyncOffset(transaction);
  const medications = await listMedications(transaction, syncOffsetMinutes);
  const rows = await convertMedications(transaction, medications, syncOffsetMinutes);

  await executeStatements(transaction, [
    ...['unpairedEdit', 'schedule', 'medication'].map(table => `drop table ${table}`),
    ...DOSE_TABLES,
  ]);
  await insertRows(transaction, 'medication', rows.medications);
  await insertRows(transaction, 'regimen', rows.regimens);
  await insertRows(transaction, 'pause', rows.archives);
  await executeStatements(transaction, DOSE_STATEMENTS);
  await insertRows(transaction, 'doseEvent', rows.unknownDoses, { onDuplicate: 'replace' });

  const syncedAt = Math.max(0, ...medications.map(({ trackedFrom }) => trackedFrom));
  await transaction
    .updateTable('syncState')
    .set({ syncedAt, utcOffsetMinutes: syncOffsetMinutes ?? getUtcOffsetMinutes(syncedAt) })
    .execute();
};

/** Withholds the variability that version 1 computed from an uneven pulse. */
const markUnevenReadings = async (transaction: Database): Promise<void> => {
  const readings = await transaction
    .selectFrom('reading')
    .select(['id', 'beatIntervalsMs'])
    .where('rmssdMs', 'is not', null)
    .execute();
  const unevenIds = readings
    .filter(({ beatIntervalsMs }) => isUnevenRhythm([JSON.parse(beatIntervalsMs) as number[]]))
    .map(({ id }) => id);
  await sql`
    update reading set variabilityIssue = 'unevenPulse', rmssdMs = null, sdnnMs = null
    where id in (select value from json_each(${JSON.stringify(unevenIds)}))
  `.execute(transaction);
};

/** It reads no clock, because the clock can be wrong at the first launch after an update. */
export const migrateToDoseFacts = async (transaction: Database): Promise<void> => {
  // The new rows reuse the pages of the old indexes.
  await dropIndexes(transaction, 'doseEvent');
  await executeStatements(transaction, ['alter table doseEvent rename to version1Dose']);
  await createOffsetTable(transaction);
  await executeStatements(transaction, COLUMN_STATEMENTS);
  await convertDoseTables(transaction);
  await markUnevenReadings(transaction);
  await executeStatements(transaction, [
    'drop table version1Dose',
    'drop table offsetByInstant',
    ...DOSE_INDEXES,
    ...TRIGGERS.filter(trigger => trigger.includes('doseEvent')),
  ]);
};
