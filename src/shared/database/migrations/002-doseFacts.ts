import { executeStatements } from '../executeStatements';
import type { Database } from '../schema';
import { TRIGGERS } from './001-initialSchema';
import { DOSE_INDEXES, DOSE_TABLES } from './002-doseTables';

const STATEMENTS = [
  'alter table profile add column repeatMinutes integer default 30',
  'update profile set repeatMinutes = null where repeatsReminders = 0',
  'alter table profile drop column repeatsReminders',
  'alter table profile add column language text',
  'alter table profile add column patientName text',
  'alter table profile add column allergies text',
  'alter table profile add column lastBackupAt integer',
  'alter table profile add column backupPromptDismissedAt integer',
  'alter table reading add column utcOffsetMinutes integer not null default 0',
  'alter table reading add column variabilityIssue text',
  'alter table note add column utcOffsetMinutes integer not null default 0',
  ...['unpairedEdit', 'doseEvent', 'schedule', 'medication'].map(table => `drop table ${table}`),
  ...DOSE_TABLES,
  ...DOSE_INDEXES,
  ...TRIGGERS.filter(trigger => trigger.includes('doseEvent')),
  'alter table syncState add column syncedAt integer not null default 0',
  'alter table syncState add column utcOffsetMinutes integer not null default 0',
  'alter table syncState add column restoredBackupAt integer',
];

export const migrateToDoseFacts = (transaction: Database): Promise<void> =>
  executeStatements(transaction, STATEMENTS);
