import { isEqual, pick } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import { insertRows } from '../../shared/database/insertRows';
import type { Database, StreakDayRow, StreakStateRow } from '../../shared/database/schema';
import { selectJsonArray } from '../../shared/database/selectJsonArray';
import type { DataServices } from '../../shared/services/services';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';

/** True for a row of `doseEvent` that must be taken for its day to be complete. */
const IS_STREAK_DOSE = sql<boolean>`
  scheduledAt is not null and state != 'unknown' and (state != 'pending' or isOptional = 0)`;

/**
 * Selects the dates on which every scheduled dose was taken, or on which none was scheduled and a
 * reading was taken. Both bounds are inclusive.
 */
const selectCompleteDates = (firstDate: RawBuilder<CalendarDate>, lastDate: CalendarDate) => sql`
  select date from doseEvent
  where date between ${firstDate} and ${lastDate} and ${IS_STREAK_DOSE}
  group by date having sum(state != 'taken') = 0
  union
  select date from reading
  where date between ${firstDate} and ${lastDate}
    and not exists (select 1 from doseEvent where date = reading.date and ${IS_STREAK_DOSE})
  order by date`;

/** Reads the cached state, the complete dates from `firstDate` on, and the last day before them. */
const loadStaleDays = async (database: Database, today: CalendarDate) => {
  const tomorrow = addCalendarDays(today, 1);
  // Days after `today` are cached when the clock or the time zone has moved the date back.
  const firstDate = sql<CalendarDate>`coalesce(min(staleFromDate, ${tomorrow}), ${tomorrow})`;
  const previousDayQuery = sql`
    select * from streakDay where date < ${firstDate} order by date desc limit 1`;
  const { previousDays, completeDays, ...state } = await database
    .selectFrom('streakState')
    .selectAll()
    .select([
      firstDate.as('firstDate'),
      selectJsonArray<StreakDayRow>(['date', 'streakLength'], previousDayQuery).as('previousDays'),
      selectJsonArray<StreakDayRow>(['date'], selectCompleteDates(firstDate, today)).as(
        'completeDays',
      ),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...state,
    previousDay: (JSON.parse(previousDays) as StreakDayRow[]).at(0),
    completeDates: (JSON.parse(completeDays) as { date: CalendarDate }[]).map(({ date }) => date),
  };
};

/** `completeDates` must be in ascending order, and later than `lastCachedDay`. */
const buildStreakDays = (completeDates: CalendarDate[], lastCachedDay?: StreakDayRow) => {
  const days: StreakDayRow[] = [];
  for (const date of completeDates) {
    const previousDay = days.at(-1) ?? lastCachedDay;
    const previousLength =
      previousDay?.date === addCalendarDays(date, -1) ? previousDay.streakLength : 0;
    days.push({ date, streakLength: previousLength + 1 });
  }
  return days;
};

/**
 * Updates the cached streak from the earliest changed date. Today adds to it but cannot reset it.
 *
 * It needs no transaction, which would add two statements to every sync: holding the only
 * connection excludes other writers, and the cache stays marked as stale until the last statement.
 */
export const syncStreak = ({ clock, database }: DataServices): Promise<void> =>
  database.connection().execute(async connection => {
    const today = toCalendarDate(clock.getNow());
    const cache = await loadStaleDays(connection, today);
    const days = buildStreakDays(cache.completeDates, cache.previousDay);
    const lastDay = days.at(-1) ?? cache.previousDay;
    const state = {
      current: lastDay && lastDay.date >= addCalendarDays(today, -1) ? lastDay.streakLength : 0,
      lastCompleteDate: lastDay?.date ?? null,
      staleFromDate: addCalendarDays(today, 1),
    };
    if (isEqual(state, pick(cache, ['current', 'lastCompleteDate', 'staleFromDate']))) {
      return;
    }
    await connection.deleteFrom('streakDay').where('date', '>=', cache.firstDate).execute();
    await insertRows(connection, 'streakDay', days);
    await connection
      .updateTable('streakState')
      .set({ ...state, best: sql`(select coalesce(max(streakLength), 0) from streakDay)` })
      .execute();
  });

export const getStreak = (database: Database): Promise<StreakStateRow> =>
  database.selectFrom('streakState').selectAll().executeTakeFirstOrThrow();

/** Returns false when `date` has no scheduled dose, so that a reading completes it. */
export const hasStreakDoses = async (database: Database, date: CalendarDate): Promise<boolean> => {
  const dose = await database
    .selectFrom('doseEvent')
    .select('id')
    .where('date', '=', date)
    .where(IS_STREAK_DOSE)
    .limit(1)
    .executeTakeFirst();
  return dose !== undefined;
};
