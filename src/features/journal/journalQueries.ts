import { compact } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { getTimelineAt } from '../doses/dose';
import { selectNamedDoses } from '../doses/doseRows';
import { getZone } from '../heartRate/zones';
import { selectNamedNotes } from '../notes/noteQueries';
import { getAge } from '../profile/profile';
import type { FutureIntake, JournalEntry } from './journalEntry';
import { selectDoseIds, selectNoteIds, selectReadingIds, type PageRange } from './pageIds';

/** Returns the entries of one kind in `range`, in any order. */
export type ListEntries = (database: Database, range: PageRange) => Promise<JournalEntry[]>;

export const listDoseEntries: ListEntries = async (database, range) => {
  const doses = await selectNamedDoses(database)
    .where('doseEvent.id', 'in', selectDoseIds(range))
    .execute();
  return doses.map(dose => ({
    kind: 'dose',
    id: dose.id,
    date: dose.date,
    timelineAt: getTimelineAt(dose),
    dose,
  }));
};

export const listReadingEntries: ListEntries = async (database, range) => {
  const readings = await database
    .selectFrom('reading')
    .select(['id', 'date', 'takenAt', 'utcOffsetMinutes', 'noteId'])
    .select(['bpm', 'rmssdMs', 'variabilityIssue', 'context'])
    .select(builder => builder.selectFrom('profile').select('birthYear').as('birthYear'))
    .where('id', 'in', selectReadingIds(range))
    .execute();
  const noteIds = compact(readings.map(reading => reading.noteId));
  const notes =
    noteIds.length > 0
      ? await selectNamedNotes(database).where('note.id', 'in', noteIds).execute()
      : [];

  return readings.map(({ birthYear, noteId, ...reading }) => {
    const age = getAge({ birthYear }, reading.takenAt);
    return {
      kind: 'reading',
      id: reading.id,
      date: reading.date,
      timelineAt: reading.takenAt,
      reading: {
        ...reading,
        zone: age === null ? null : getZone(reading.bpm, age),
        note: notes.find(note => note.id === noteId) ?? null,
      },
    };
  });
};

export const listNoteEntries: ListEntries = async (database, range) => {
  const notes = await selectNamedNotes(database)
    .leftJoin('reading', 'reading.noteId', 'note.id')
    .select('reading.bpm as readingBpm')
    .where('note.id', 'in', selectNoteIds(range))
    .execute();
  return notes.map(note => ({
    kind: 'note',
    id: note.id,
    date: note.date,
    timelineAt: note.createdAt,
    note,
  }));
};

/** Returns the first dose whose intake is after `now`, because it was logged with a wrong clock. */
export const findFutureIntake = (
  database: Database,
  now: number,
): Promise<FutureIntake | undefined> =>
  selectNamedDoses(database)
    .where(
      'doseEvent.id',
      '=',
      sql<string>`(
        select id from doseEvent indexed by doseEventByIntakeTime
        where medicationId in (select id from medication) and state = 'taken' and actedAt > ${now}
        order by actedAt limit 1)`,
    )
    .$narrowType<{ actedAt: number }>()
    .executeTakeFirst();
