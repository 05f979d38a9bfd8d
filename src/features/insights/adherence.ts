import { sql } from 'kysely';

import type { Database } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatPercent } from '../../shared/locale/formatPercent';
import type { DateRange } from '../../shared/time/calendarDate';

export const COUNTED_STATES = ['taken', 'skipped', 'missed'] as const;

export type DoseCounts = Record<(typeof COUNTED_STATES)[number], number>;

const selectDoseCounts = (database: Database, { firstDate, lastDate }: DateRange) =>
  database
    .selectFrom('doseEvent')
    .select(COUNTED_STATES.map(state => sql<number>`total(state = ${state})`.as(state)))
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .where('scheduledAt', 'is not', null)
    .where('state', '!=', 'pending');

/** Counts the scheduled doses whose date is in `range`. Pending doses count nowhere. */
export const countDoses = (database: Database, range: DateRange): Promise<DoseCounts> =>
  selectDoseCounts(database, range).executeTakeFirstOrThrow();

/** Like `countDoses`, with one row for each medication that has a counted dose. */
export const countDosesByMedication = (
  database: Database,
  range: DateRange,
): Promise<(DoseCounts & { medicationId: string })[]> =>
  selectDoseCounts(database, range).select('medicationId').groupBy('medicationId').execute();

export const sumDoseCounts = ({ taken, skipped, missed }: DoseCounts): number =>
  taken + skipped + missed;

/** Rounds down, so that 100 means every dose. Returns null when no dose is counted. */
export const getAdherencePercent = (counts: DoseCounts): number | null => {
  const totalCount = sumDoseCounts(counts);
  return totalCount === 0 ? null : Math.floor((100 * counts.taken) / totalCount);
};

/** Formats the adherence as "80%", or as a dash when no dose is counted. */
export const formatAdherence = (counts: DoseCounts): string => {
  const percent = getAdherencePercent(counts);
  return percent === null ? i18n.t('insights:noValue') : formatPercent(percent);
};
