import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { getTimelineAt, HISTORY_STATES } from '../doses/dose';
import { selectNamedDoses } from '../doses/doseRows';
import { getZone } from '../heartRate/zones';
import { selectNamedNotes } from '../notes/noteQueries';
import { getAge } from '../profile/profile';
import type { JournalCursor, JournalEntry } from './journalEntry';

/** The first `limit` entries that are older than `cursor`. A null `cursor` starts at the newest. */
type KeysetRange = { cursor: JournalCursor | null; limit: number };

export type ListEntries = (database: Database, range: KeysetRange) => Promise<JournalEntry[]>;

/** Follows every entry. Without a bound on the date, SQLite ignores its index and sorts all doses. */
const MAX_CURSOR: JournalCursor = { date: '9999-12-31', timelineAt: 0, id: '' };

/**
 * SQLite seeks to `cursor.date` in the date index of `table` and sorts one date at a time, so the
 * cost depends on neither the length of the history nor the depth of `cursor`.
 */
const executeKeysetQuery = <Schema, Tables extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  table: Tables & string,
  timelineAt: RawBuilder<unknown>,
  { cursor, limit }: KeysetRange,
) => {
  const date = sql.ref(`${table}.date`);
  const id = sql.ref(`${table}.id`);
  const bound = cursor ?? MAX_CURSOR;
  return query
    .where(
      sql<boolean>`(${date}, ${timelineAt}, ${id}) < (${bound.date}, ${bound.timelineAt}, ${bound.id})`,
    )
    .orderBy(date, 'desc')
    .orderBy(timelineAt, 'desc')
    .orderBy(id, 'desc')
    .limit(limit)
    .execute();
};

export const listDoseEntries: ListEntries = async (database, range) => {
  const query = selectNamedDoses(database).where('state', 'in', HISTORY_STATES);
  const doses = await executeKeysetQuery(
    query,
    'doseEvent',
    sql`coalesce(scheduledAt, actedAt)`,
    range,
  );
  return doses.map(dose => ({
    kind: 'dose',
    id: dose.id,
    date: dose.date,
    timelineAt: getTimelineAt(dose),
    dose,
  }));
};

export const listReadingEntries: ListEntries = async (database, range) => {
  const query = database
    .selectFrom('reading')
    .leftJoin('note', 'note.id', 'reading.noteId')
    .select(['reading.id', 'reading.date', 'takenAt', 'reading.utcOffsetMinutes'])
    .select(['bpm', 'rmssdMs', 'variabilityIssue', 'context'])
    .select(['note.type as noteType', 'note.text as noteText'])
    .select(builder => builder.selectFrom('profile').select('birthYear').as('birthYear'));
  const readings = await executeKeysetQuery(query, 'reading', sql.ref('takenAt'), range);
  return readings.map(({ birthYear, ...reading }) => {
    const age = getAge({ birthYear }, reading.takenAt);
    return {
      kind: 'reading',
      id: reading.id,
      date: reading.date,
      timelineAt: reading.takenAt,
      reading: { ...reading, zone: age === null ? null : getZone(reading.bpm, age) },
    };
  });
};

export const listNoteEntries: ListEntries = async (database, range) => {
  const query = selectNamedNotes(database)
    .leftJoin('reading', 'reading.noteId', 'note.id')
    .select('reading.bpm as readingBpm');
  const notes = await executeKeysetQuery(query, 'note', sql.ref('note.createdAt'), range);
  return notes.map(note => ({
    kind: 'note',
    id: note.id,
    date: note.date,
    timelineAt: note.createdAt,
    note,
  }));
};
