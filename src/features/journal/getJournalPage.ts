import { orderBy, pick } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { JournalCursor, JournalEntry, JournalFilter } from './journalEntry';
import {
  listDoseEntries,
  listNoteEntries,
  listReadingEntries,
  type ListEntries,
} from './journalQueries';

const PAGE_SIZE = 50;

const CURSOR_FIELDS: (keyof JournalCursor)[] = ['date', 'timelineAt', 'id'];

const ENTRY_SOURCES: Record<JournalFilter, ListEntries[]> = {
  all: [listDoseEntries, listReadingEntries, listNoteEntries],
  doses: [listDoseEntries],
  readings: [listReadingEntries],
  notes: [listNoteEntries],
};

type JournalPage = {
  entries: JournalEntry[];
  /** Null on the last page. */
  nextCursor: JournalCursor | null;
};

const isReadingNote = (entry: JournalEntry): boolean =>
  entry.kind === 'note' && entry.note.readingBpm !== null;

/** Returns the entries that follow `cursor`, newest first. A null `cursor` gives the first page. */
export const getJournalPage = async (
  database: Database,
  filter: JournalFilter,
  cursor: JournalCursor | null,
): Promise<JournalPage> => {
  // The extra row tells whether another page exists.
  const range = { cursor, limit: PAGE_SIZE + 1 };
  const sourceEntries = await Promise.all(
    ENTRY_SOURCES[filter].map(listEntries => listEntries(database, range)),
  );
  const candidates = orderBy(sourceEntries.flat(), CURSOR_FIELDS, ['desc', 'desc', 'desc']);
  const entries = candidates.slice(0, PAGE_SIZE);
  const lastEntry = entries.at(-1);

  return {
    // A reading's entry includes its note. Excluding such notes in SQL could scan all of them.
    entries: filter === 'all' ? entries.filter(entry => !isReadingNote(entry)) : entries,
    nextCursor: lastEntry && candidates.length > PAGE_SIZE ? pick(lastEntry, CURSOR_FIELDS) : null,
  };
};
