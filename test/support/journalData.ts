import { v4 as generateUuid } from 'uuid';

import { getJournalPage } from '../../src/features/journal/getJournalPage';
import {
  DEFAULT_CRITERIA,
  isSearch,
  type JournalCriteria,
} from '../../src/features/journal/journalEntry';
import { findMatches, loadSearchIndex } from '../../src/features/journal/journalSearch';
import { EMPTY_NOTE_CONTENT } from '../../src/features/notes/noteSchemas';
import { createNoteTime } from '../../src/features/notes/noteTime';
import type { Database, NoteRow } from '../../src/shared/database/schema';
import type { Measurement } from '../../src/shared/navigation/routes';
import { parseLocalTime } from './builders';

/** Builds the input of `saveNote`. The default is a symptom at 06:00. */
export const buildNoteInput = (overrides: Partial<NoteRow> = {}) => ({
  id: generateUuid(),
  ...EMPTY_NOTE_CONTENT,
  ...createNoteTime(parseLocalTime('06:00')),
  text: 'Headache',
  ...overrides,
});

/** Builds the input of `saveReading`. The default is a resting 72 bpm at 05:00 without a note. */
export const buildReadingInput = ({
  noteText = '',
  ...overrides
}: Partial<Measurement> & { noteText?: string } = {}) => ({
  readingId: generateUuid(),
  note: { ...EMPTY_NOTE_CONTENT, text: noteText },
  measurement: {
    takenAt: parseLocalTime('05:00'),
    context: 'resting' as const,
    bpm: 72,
    rmssdMs: 42,
    sdnnMs: 50,
    variabilityIssue: null,
    beatIntervalsMs: [820, 845],
    quality: 0.9,
    ...overrides,
  },
});

/** Returns the entries of every page of the Journal. */
export const listJournalEntries = async (
  database: Database,
  overrides?: Partial<JournalCriteria>,
) => {
  const criteria = { ...DEFAULT_CRITERIA, ...overrides };
  const matches = isSearch(criteria)
    ? findMatches(await loadSearchIndex(database), criteria)
    : undefined;
  let page = await getJournalPage(database, criteria.filter, null, matches);
  const entries = [...page.entries];
  while (page.nextCursor) {
    page = await getJournalPage(database, criteria.filter, page.nextCursor, matches);
    entries.push(...page.entries);
  }
  return entries;
};
