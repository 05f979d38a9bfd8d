import { sql, type RawBuilder } from 'kysely';

import { selectValues } from '../../shared/database/selectValues';
import { HISTORY_STATES } from '../doses/dose';
import { isOlderThan, type JournalCursor } from './journalEntry';
import type { SearchMatches } from './journalSearch';

/** The first `limit` entries that are older than `cursor`. With `matches`, only those. */
export type PageRange = { cursor: JournalCursor; limit: number; matches?: SearchMatches };

type IdsQuery = RawBuilder<string>;

const IS_HISTORY = sql`state in (${sql.join(HISTORY_STATES)})`;

/**
 * `entries` selects the fields of `JournalCursor`. SQLite seeks to `cursor.date` in its index and
 * sorts one date at a time, so the cost depends on neither the length of the history nor `cursor`.
 */
const selectPage = (entries: RawBuilder<unknown>, { cursor, limit }: PageRange): IdsQuery => sql`(
  select id from (${entries})
  where (date, timelineAt, id) < (${cursor.date}, ${cursor.timelineAt}, ${cursor.id})
  order by date desc, timelineAt desc, id desc
  limit ${limit})`;

/** `matches` must be sorted newest first. */
const selectMatchPage = (matches: JournalCursor[], { cursor, limit }: PageRange): IdsQuery => {
  const startIndex = matches.findIndex(match => isOlderThan(match, cursor));
  const page = startIndex < 0 ? [] : matches.slice(startIndex, startIndex + limit);
  return selectValues(page.map(({ id }) => id));
};

/**
 * The doses of `regimenIds` down to the oldest date that the page can reach. Without that bound,
 * SQLite would sort all of their doses. To find it, it leaves each regimen at the first older date.
 */
const buildRegimenSource = (regimenIds: number[], { cursor, limit }: PageRange) => {
  const source = sql`
    doseEvent indexed by doseEventByRegimen
    where regimenId in ${selectValues(regimenIds)} and ${IS_HISTORY}`;
  const firstDate = sql`
    select date from ${source} and date < ${cursor.date}
    order by date desc limit 1 offset ${limit}`;
  return sql`${source} and date between coalesce((${firstDate}), '') and ${cursor.date}`;
};

export const selectDoseIds = (range: PageRange): IdsQuery => {
  const source = range.matches
    ? buildRegimenSource(range.matches.regimenIds, range)
    : sql`doseEvent indexed by doseEventByDate where ${IS_HISTORY}`;
  return selectPage(
    sql`select id, date, coalesce(scheduledAt, actedAt) as timelineAt from ${source}`,
    range,
  );
};

export const selectReadingIds = (range: PageRange): IdsQuery =>
  range.matches
    ? selectMatchPage(range.matches.readings, range)
    : selectPage(sql`select id, date, takenAt as timelineAt from reading`, range);

export const selectNoteIds = (range: PageRange): IdsQuery =>
  range.matches
    ? selectMatchPage(range.matches.notes, range)
    : selectPage(sql`select id, date, createdAt as timelineAt from note`, range);
