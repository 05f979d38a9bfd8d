import { sql } from 'kysely';

import { insertRows } from '../../shared/database/insertRows';
import type { Database, StreakDayRow, StreakStateRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../../shared/time/calendarDate';

/**
 * Returns the dates in `range` on which every scheduled dose was taken, or on which none was
 * scheduled and a reading was taken, in ascending order.
 */
const listCompleteDates = async (
  database: Database,
  { firstDate, lastDate }: DateRange,
): Promise<CalendarDate[]> => {
  const doseDays = await database
    .selectFrom('doseEvent')
    .select(['date', sql<number>`sum(state != 'taken')`.as('untakenCount')])
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .where('scheduledAt', 'is not', null)
    .where(builder =>
      builder.or([builder('state', '!=', 'pending'), builder('isOptional', '=', 0)]),
    )
    .groupBy('date')
    .execute();
  const readingDays = await database
    .selectFrom('reading')
    .select('date')
    .distinct()
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .execute();
  const doseDates = new Set(doseDays.map(({ date }) => date));
  return [
    ...doseDays.filter(({ untakenCount }) => untakenCount === 0),
    ...readingDays.filter(({ date }) => !doseDates.has(date)),
  ]
    .map(({ date }) => date)
    .sort();
};

const findLastStreakDay = (
  database: Database,
  lastDate: CalendarDate,
): Promise<StreakDayRow | undefined> =>
  database
    .selectFrom('streakDay')
    .selectAll()
    .where('date', '<=', lastDate)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

const rebuildStreakDays = async (transaction: Database, range: DateRange): Promise<void> => {
  await transaction.deleteFrom('streakDay').where('date', '>=', range.firstDate).execute();
  let previousDay = await findLastStreakDay(transaction, range.firstDate);
  const days: StreakDayRow[] = [];
  for (const date of await listCompleteDates(transaction, range)) {
    const previousLength =
      previousDay?.date === addCalendarDays(date, -1) ? previousDay.streakLength : 0;
    previousDay = { date, streakLength: previousLength + 1 };
    days.push(previousDay);
  }
  await insertRows(transaction, 'streakDay', days);
};

export const getStreak = (database: Database): Promise<StreakStateRow> =>
  database.selectFrom('streakState').selectAll().executeTakeFirstOrThrow();

/** Updates the cached streak from the earliest changed date. Today adds to it but cannot reset it. */
export const syncStreak = ({ clock, database }: DataServices): Promise<void> =>
  database.transaction().execute(async transaction => {
    const today = toCalendarDate(clock.getNow());
    const { staleFromDate } = await getStreak(transaction);
    // Later days are cached when the clock or the time zone has moved the date back.
    await transaction.deleteFrom('streakDay').where('date', '>', today).execute();
    if (staleFromDate !== null && staleFromDate <= today) {
      await rebuildStreakDays(transaction, { firstDate: staleFromDate, lastDate: today });
    }
    const lastDay = await findLastStreakDay(transaction, today);
    const { best } = await transaction
      .selectFrom('streakDay')
      .select(({ fn }) => fn.max<number | null>('streakLength').as('best'))
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('streakState')
      .set({
        current: lastDay && lastDay.date >= addCalendarDays(today, -1) ? lastDay.streakLength : 0,
        best: best ?? 0,
        lastCompleteDate: lastDay?.date ?? null,
        staleFromDate: addCalendarDays(today, 1),
      })
      .execute();
  });
