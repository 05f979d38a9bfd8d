import type { ReadingRow } from '../../shared/database/schema';
import type { CalendarDate } from '../../shared/time/calendarDate';
import type { NamedDose } from '../doses/dose';
import type { HeartRateZone } from '../heartRate/zones';
import type { NamedNote } from '../notes/noteQueries';

export const JOURNAL_FILTERS = ['all', 'doses', 'readings', 'notes'] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

/** An entry is listed when it meets all three. */
export type JournalCriteria = {
  filter: JournalFilter;
  medicationId: string | null;
  searchText: string;
};

export const DEFAULT_CRITERIA: JournalCriteria = {
  filter: 'all',
  medicationId: null,
  searchText: '',
};

/** Returns true when `criteria` has a medication or a search text. */
export const isSearch = ({ medicationId, searchText }: JournalCriteria): boolean =>
  medicationId !== null || searchText.trim() !== '';

/** The sort key of an entry. The Journal is in descending order of these fields. */
export type JournalCursor = { date: CalendarDate; timelineAt: number; id: string };

export const CURSOR_FIELDS: (keyof JournalCursor)[] = ['date', 'timelineAt', 'id'];

/** Returns true when the Journal lists `entry` after `cursor`. */
export const isOlderThan = (entry: JournalCursor, cursor: JournalCursor): boolean => {
  const field = CURSOR_FIELDS.find(name => entry[name] !== cursor[name]);
  return field !== undefined && entry[field] < cursor[field];
};

export const compareNewestFirst = (first: JournalCursor, second: JournalCursor): number =>
  isOlderThan(first, second) ? 1 : -1;

export type JournalReading = Pick<
  ReadingRow,
  'id' | 'takenAt' | 'utcOffsetMinutes' | 'bpm' | 'rmssdMs' | 'variabilityIssue' | 'context'
> & {
  /** From the current birth year. Null without one, and below Zone 1. */
  zone: HeartRateZone | null;
  note: NamedNote | null;
};

export type JournalNote = NamedNote & {
  /** Null unless the note belongs to a reading. */
  readingBpm: number | null;
};

/** A taken dose whose `actedAt` is after the current time. */
export type FutureIntake = NamedDose & { actedAt: number };

export type JournalEntry = JournalCursor &
  (
    | { kind: 'dose'; dose: NamedDose }
    | { kind: 'reading'; reading: JournalReading }
    | { kind: 'note'; note: JournalNote }
  );
