import type { JournalEntry } from '../../features/journal/journalEntry';
import type { CalendarDate } from '../../shared/time/calendarDate';

export type JournalItem = { key: string } & (
  | { kind: 'dateHeader'; date: CalendarDate }
  | { kind: JournalEntry['kind']; entry: JournalEntry; isFirst: boolean; isLast: boolean }
);

/** Inserts a header before each date's entries. `entries` must be sorted by date. */
export const buildJournalItems = (entries: JournalEntry[]): JournalItem[] =>
  entries.flatMap((entry, index): JournalItem[] => {
    const { id, kind, date } = entry;
    const isFirst = entries[index - 1]?.date !== date;
    const isLast = entries[index + 1]?.date !== date;
    const row = { key: `${kind}:${id}`, kind, entry, isFirst, isLast };
    return isFirst ? [{ key: date, kind: 'dateHeader', date }, row] : [row];
  });
