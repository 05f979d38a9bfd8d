import { sql } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { BackupError } from './backupFormat';

/** Two days on either side of a date cover every time zone. */
const buildDateMismatch = (instantExpression: string): string =>
  `julianday(${instantExpression} / 1000, 'unixepoch') - julianday(date) not between -2 and 3`;

/** Maps each requirement to the rows that violate it. The tables enforce keys and references. */
const VIOLATIONS = {
  'The last regimen of each medication must have a schedule': `medication where coalesce(
    (select schedules from regimen where medicationId = medication.id
     order by effectiveFrom desc, id desc limit 1), '[]') = '[]'`,
  'The times, date and state of a dose must agree': `doseEvent
    where (state in ('taken', 'skipped')) = (actedAt is null)
      or (state != 'taken' and (scheduledAt is null or overdoseFlag or deductedStock > 0))
      or ${buildDateMismatch('coalesce(scheduledAt, actedAt)')}`,
  'note.date must match createdAt': `note where ${buildDateMismatch('createdAt')}`,
  'reading.date must match takenAt': `reading where ${buildDateMismatch('takenAt')}`,
};

/** Rejects restored rows that are each valid but contradict each other. */
export const checkConsistency = async (transaction: Database): Promise<void> => {
  for (const [requirement, violatingRows] of Object.entries(VIOLATIONS)) {
    const { rows } = await sql.raw(`select 1 from ${violatingRows} limit 1`).execute(transaction);
    if (rows.length > 0) {
      throw new BackupError('inconsistent', requirement);
    }
  }
};
