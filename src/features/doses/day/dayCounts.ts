import { countBy, keyBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import {
  listDates,
  toInstantRange,
  type CalendarDate,
  type DateRange,
} from '../../../shared/time/calendarDate';
import { HISTORY_STATES, isRequired } from '../dose';
import { loadDoseFacts } from '../projection/loadDoseFacts';
import { projectDoses } from '../projection/projectDoses';

/** The numbers of the scheduled doses of one date, by state. */
export type DayCounts = Record<(typeof HISTORY_STATES)[number] | 'pending', number>;

/** The state that stands for a whole date. `taken` means that every dose was taken. */
export type DayMark = keyof DayCounts;

const MARKS_BY_PRIORITY: DayMark[] = ['missed', 'pending', 'skipped', 'taken'];

/** Returns null for a date without doses. */
export const getDayMark = (counts: DayCounts | undefined): DayMark | null =>
  MARKS_BY_PRIORITY.find(mark => counts?.[mark]) ?? null;

/**
 * Counts the scheduled doses of `range`, with one column for each of `HISTORY_STATES`. A condition
 * on `state` would make SQLite read the whole history through the index of that column.
 */
export const selectDoseCounts = (database: Database, { firstDate, lastDate }: DateRange) =>
  database
    .selectFrom('doseEvent')
    .select(HISTORY_STATES.map(state => sql<number>`total(state = ${state})`.as(state)))
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .where('scheduledAt', 'is not', null);

/** Counts the doses of each date in `range`. */
export const countDosesByDate = async (
  { clock, database }: DataServices,
  range: DateRange,
): Promise<Record<CalendarDate, DayCounts>> => {
  const now = clock.getNow();
  const history = await selectDoseCounts(database, range).select('date').groupBy('date').execute();
  const historyByDate = keyBy(history, ({ date }) => date);
  const { end } = toInstantRange(range);
  const pendingDoses = (await loadDoseFacts(database, now))
    .flatMap(facts => projectDoses(facts, now, { end }))
    .filter(isRequired);
  const pendingCountByDate = countBy(pendingDoses, ({ date }) => date);

  return Object.fromEntries(
    listDates(range).map(date => {
      const { taken = 0, skipped = 0, missed = 0 } = historyByDate[date] ?? {};
      return [date, { taken, skipped, missed, pending: pendingCountByDate[date] ?? 0 }];
    }),
  );
};
