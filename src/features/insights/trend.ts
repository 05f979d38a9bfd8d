import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import { READING_CONTEXTS, type ReadingContext } from '../../shared/database/enums';
import type { Database, ReadingRow } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { countDaysBetween, type DateRange } from '../../shared/time/calendarDate';

const MAX_BUCKET_COUNT = 92;

export type TrendMetric = 'bpm' | 'rmssdMs';

/** Values are rounded to whole numbers. */
export type ReadingStatistics = { readingCount: number; average: number; min: number; max: number };

export type TrendSummary = ReadingStatistics & { context: ReadingContext };

type TrendPoint = TrendSummary & {
  /** The mean number of days from the first date of the range to the readings. */
  dayOffset: number;
};

export type Trend = {
  metric: TrendMetric;
  range: DateRange;
  /** The number of consecutive dates that one point covers. */
  bucketDayCount: number;
  /** One point for each bucket and context, in chronological order. */
  points: TrendPoint[];
  /** One summary for each context that has a reading. */
  summaries: TrendSummary[];
  /** Undefined when the range has no reading. */
  latestReading?: Pick<ReadingRow, 'context' | 'takenAt' | 'utcOffsetMinutes'> & { value: number };
};

const selectReadings = (database: Database, { firstDate, lastDate }: DateRange) =>
  database.selectFrom('reading').where('date', '>=', firstDate).where('date', '<=', lastDate);

const buildStatisticsColumns = (metric: TrendMetric) => [
  sql<number>`count(*)`.as('readingCount'),
  sql<number>`round(avg(${sql.ref(metric)}))`.as('average'),
  sql<number>`round(min(${sql.ref(metric)}))`.as('min'),
  sql<number>`round(max(${sql.ref(metric)}))`.as('max'),
];

/** Aggregates the rates of the readings that `getTrend` omits as uneven. Undefined without any. */
export const findUnevenStatistics = (
  database: Database,
  range: DateRange,
): Promise<ReadingStatistics | undefined> =>
  selectReadings(database, range)
    .where('variabilityIssue', '=', 'unevenPulse')
    .select(buildStatisticsColumns('bpm'))
    .groupBy('variabilityIssue')
    .executeTakeFirst();

/** Aggregates the readings in `range` that have an even pulse and a value for `metric`. */
export const getTrend = async (
  database: Database,
  metric: TrendMetric,
  range: DateRange,
): Promise<Trend> => {
  const { firstDate, lastDate } = range;
  const bucketDayCount = Math.ceil((countDaysBetween(firstDate, lastDate) + 1) / MAX_BUCKET_COUNT);
  const dayOffset = sql<number>`(julianday(date) - julianday(${firstDate}))`;
  const readingQuery = selectReadings(database, range)
    .where('variabilityIssue', 'is not', 'unevenPulse')
    .where(metric, 'is not', null);
  const latestReading = await readingQuery
    .select(['context', 'takenAt', 'utcOffsetMinutes'])
    .select(sql<number>`round(${sql.ref(metric)})`.as('value'))
    .orderBy('date', 'desc')
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const summaryQuery = readingQuery
    .select(['context', ...buildStatisticsColumns(metric)])
    .groupBy('context');
  const points = await summaryQuery
    .select(sql<number>`avg(${dayOffset})`.as('dayOffset'))
    .groupBy(sql`cast(${dayOffset} / ${bucketDayCount} as integer)`)
    .orderBy('dayOffset')
    .execute();
  const summaries = sortBy(await summaryQuery.execute(), [
    ({ context }) => READING_CONTEXTS.indexOf(context),
  ]);
  return { metric, range, bucketDayCount, points, summaries, latestReading };
};

/** Formats the lowest and highest value as "62–74", or as "62" when they are equal. */
export const formatExtent = ({ min, max }: ReadingStatistics): string =>
  min === max ? String(min) : i18n.t('insights:extent', { min, max });
