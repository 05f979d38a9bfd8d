import { executeStatements } from '../executeStatements';
import type { Database } from '../schema';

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
];

export const migrateToDoseFacts = (transaction: Database): Promise<void> =>
  executeStatements(transaction, STATEMENTS);
