import { sql } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { createSearchPredicate, toSearchKey } from '../../shared/locale/textSearch';
import { selectNamedNotes } from '../notes/noteQueries';
import { compareNewestFirst, type JournalCriteria, type JournalCursor } from './journalEntry';

type Searchable = { medicationId: string | null; searchKey: string };

type IndexedEntry = Searchable & JournalCursor;

/**
 * The searchable text, held in memory because SQLite folds neither accents nor non-ASCII case. It
 * has no doses: they are found through their regimens. Entries are sorted newest first.
 */
export type SearchIndex = {
  /** One for each name and strength that a medication has had. */
  labels: (Searchable & { regimenIds: number[] })[];
  notes: IndexedEntry[];
  /** The readings that have a note, with its text and medication. */
  readings: IndexedEntry[];
};

export type SearchMatches = {
  regimenIds: number[];
  notes: JournalCursor[];
  readings: JournalCursor[];
};

const loadLabels = async (database: Database): Promise<SearchIndex['labels']> => {
  const rows = await database
    .selectFrom('regimen')
    .select(['medicationId', 'name', 'strength', sql<string>`json_group_array(id)`.as('ids')])
    .groupBy(['medicationId', 'name', 'strength'])
    .execute();
  return rows.map(({ medicationId, name, strength, ids }) => ({
    medicationId,
    searchKey: toSearchKey([name, strength].join(' ')),
    regimenIds: JSON.parse(ids) as number[],
  }));
};

const loadNotes = async (database: Database) => {
  const rows = await selectNamedNotes(database)
    .leftJoin('reading', 'reading.noteId', 'note.id')
    .select('reading.id as readingId')
    .execute();
  return rows.map(row => ({
    id: row.id,
    date: row.date,
    timelineAt: row.createdAt,
    readingId: row.readingId,
    medicationId: row.medicationId,
    searchKey: toSearchKey([row.text, row.medicationName, row.medicationStrength].join(' ')),
  }));
};

export const loadSearchIndex = async (database: Database): Promise<SearchIndex> => {
  const [labels, notes] = await Promise.all([loadLabels(database), loadNotes(database)]);
  // A reading has the date and time of its note.
  const readings = notes.flatMap(note => (note.readingId ? { ...note, id: note.readingId } : []));
  return {
    labels,
    notes: notes.sort(compareNewestFirst),
    readings: readings.sort(compareNewestFirst),
  };
};

/** Matches doses by the name and strength that they had, and notes by those and by their text. */
export const findMatches = (
  { labels, notes, readings }: SearchIndex,
  { medicationId, searchText }: JournalCriteria,
): SearchMatches => {
  const matchesText = createSearchPredicate(searchText);
  const isMatch = (item: Searchable) =>
    (medicationId === null || item.medicationId === medicationId) && matchesText(item.searchKey);
  return {
    regimenIds: labels.filter(isMatch).flatMap(label => label.regimenIds),
    notes: notes.filter(isMatch),
    readings: readings.filter(isMatch),
  };
};
