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

/** Counts the doses of each date in `range`, for `medicationId` or for every medication. */
export const countDosesByDate = async (
  { clock, database }: DataServices,
  range: DateRange,
  medicationId?: string,
): Promise<Record<CalendarDate, DayCounts>> => {
  const now = clock.getNow();
  const query = database
    .selectFrom('doseEvent')
    .select(({ fn }) => ['date', 'state', fn.countAll<number>().as('count')])
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate)
    .where('scheduledAt', 'is not', null)
    .where('state', 'in', HISTORY_STATES)
    .groupBy(['date', 'state'])
    .$narrowType<{ state: keyof DayCounts }>();
  const historyCounts = await (
    medicationId ? query.where('medicationId', '=', medicationId) : query
  ).execute();
  const allFacts = await loadDoseFacts(database, now, medicationId ? [medicationId] : undefined);
  const pendingCounts = allFacts
    .flatMap(facts => projectDoses(facts, now, { end: toInstantRange(range).end }))
    .filter(isRequired)
    .map(({ date }) => ({ date, state: 'pending', count: 1 }) as const);

  const countsByDate: Record<CalendarDate, DayCounts> = Object.fromEntries(
    listDates(range).map(date => [date, { taken: 0, skipped: 0, missed: 0, pending: 0 }]),
  );
  for (const { date, state, count } of [...historyCounts, ...pendingCounts]) {
    const counts = countsByDate[date];
    if (counts) {
      counts[state] += count;
    }
  }
  return countsByDate;
};
