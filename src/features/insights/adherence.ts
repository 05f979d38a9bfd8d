import { sql } from 'kysely';

import type { Database, RegimenRow } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatPercent } from '../../shared/locale/formatPercent';
import type { CalendarDate, DateRange } from '../../shared/time/calendarDate';
import { selectDoseCounts } from '../doses/day/dayCounts';
import { HISTORY_STATES } from '../doses/dose';

export type DoseCounts = Record<(typeof HISTORY_STATES)[number], number>;

export type DayAdherence = DoseCounts & { date: CalendarDate };

export type MedicationAdherence = DoseCounts &
  Pick<RegimenRow, 'medicationId' | 'name' | 'strength'>;

const HAS_COUNTED_DOSE = sql<boolean>`taken + skipped + missed > 0`;

/** Counts the scheduled doses whose date is in `range`. Pending and unknown doses count nowhere. */
export const countDoses = (database: Database, range: DateRange): Promise<DoseCounts> =>
  selectDoseCounts(database, range).executeTakeFirstOrThrow();

/** Like `countDoses`, with one row for each date that has a counted dose. */
export const countDosesByDay = (database: Database, range: DateRange): Promise<DayAdherence[]> =>
  selectDoseCounts(database, range)
    .select('date')
    .groupBy('date')
    .having(HAS_COUNTED_DOSE)
    .execute();

/**
 * Like `countDoses`, with one row for each medication that has a counted dose. The name and strength
 * are those of its last regimen with a dose in `range`.
 */
export const countDosesByMedication = (
  database: Database,
  range: DateRange,
): Promise<MedicationAdherence[]> => {
  const counts = selectDoseCounts(database, range)
    .select(({ fn }) => fn.max('regimenId').as('regimenId'))
    .groupBy('medicationId')
    .having(HAS_COUNTED_DOSE);
  return database
    .selectFrom(counts.as('counts'))
    .innerJoin('regimen', 'regimen.id', 'counts.regimenId')
    .select(['medicationId', 'name', 'strength', ...HISTORY_STATES])
    .execute();
};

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
