import { pick } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import {
  compareNewestFirst,
  CURSOR_FIELDS,
  type JournalCursor,
  type JournalEntry,
  type JournalFilter,
} from './journalEntry';
import {
  listDoseEntries,
  listNoteEntries,
  listReadingEntries,
  type ListEntries,
} from './journalQueries';
import type { SearchMatches } from './journalSearch';

const PAGE_SIZE = 50;

/** Newer than every entry. */
const MAX_CURSOR: JournalCursor = { date: '9999-12-31', timelineAt: 0, id: '' };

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

/**
 * Returns the entries that follow `cursor`, newest first. A null `cursor` gives the first page.
 * With `matches`, only those entries are listed.
 */
export const getJournalPage = async (
  database: Database,
  filter: JournalFilter,
  cursor: JournalCursor | null,
  matches?: SearchMatches,
): Promise<JournalPage> => {
  // The extra row tells whether another page exists.
  const range = { cursor: cursor ?? MAX_CURSOR, limit: PAGE_SIZE + 1, matches };
  const sourceEntries = await Promise.all(
    ENTRY_SOURCES[filter].map(listEntries => listEntries(database, range)),
  );
  const candidates = sourceEntries.flat().sort(compareNewestFirst);
  const entries = candidates.slice(0, PAGE_SIZE);
  const lastEntry = entries.at(-1);

  return {
    // A reading's entry includes its note. Excluding such notes in SQL could scan all of them.
    entries: filter === 'all' ? entries.filter(entry => !isReadingNote(entry)) : entries,
    nextCursor: lastEntry && candidates.length > PAGE_SIZE ? pick(lastEntry, CURSOR_FIELDS) : null,
  };
};
