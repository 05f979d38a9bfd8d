import type { NoteType } from '../../shared/database/enums';
import type { NoteRow, ReadingRow } from '../../shared/database/schema';
import type { CalendarDate } from '../../shared/time/calendarDate';
import type { NamedDose } from '../doses/dose';
import type { HeartRateZone } from '../heartRate/zones';

export const JOURNAL_FILTERS = ['all', 'doses', 'readings', 'notes'] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

/** The sort key of an entry. The Journal is in descending order of these fields. */
export type JournalCursor = { date: CalendarDate; timelineAt: number; id: string };

export type JournalReading = Pick<
  ReadingRow,
  'id' | 'takenAt' | 'utcOffsetMinutes' | 'bpm' | 'rmssdMs' | 'variabilityIssue' | 'context'
> & {
  /** From the current birth year. Null without one, and below Zone 1. */
  zone: HeartRateZone | null;
  noteType: NoteType | null;
  noteText: string | null;
};

export type JournalNote = NoteRow & {
  medicationName: string | null;
  /** Null unless the note belongs to a reading. */
  readingBpm: number | null;
};

export type JournalEntry = JournalCursor &
  (
    | { kind: 'dose'; dose: NamedDose }
    | { kind: 'reading'; reading: JournalReading }
    | { kind: 'note'; note: JournalNote }
  );
