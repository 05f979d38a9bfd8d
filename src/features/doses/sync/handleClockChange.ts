import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';

import type { ClockRollbackRow, Database } from '../../../shared/database/schema';
import { LOGGED_STATES, MISSED_TIMEOUT_MS, type Dose } from '../dose';
import { insertNewDoses } from '../doseRows';

// When the clock goes back, either the old or the new time is wrong. The sync trusts the new one,
// and records what that changes. If the clock later jumps to the old time again, it was the new
// one that was wrong, and the record restores the history.

/** A user who sets the clock by hand can miss the right time by this much. */
const CORRECTION_TOLERANCE_MS = millisecondsInHour;

/**
 * The instants that date a user's action. `actionColumn` holds the time of that action, so a
 * change that was saved earlier for a later day keeps its date.
 */
export const ACTION_INSTANTS = [
  { table: 'regimen', column: 'effectiveFrom', actionColumn: 'savedAt' },
  { table: 'regimen', column: 'savedAt', actionColumn: 'savedAt' },
  { table: 'regimen', column: 'trackedFrom', actionColumn: 'trackedFrom' },
  { table: 'pause', column: 'savedAt', actionColumn: 'savedAt' },
  { table: 'pause', column: 'resumedAt', actionColumn: 'resumedAt' },
  { table: 'zoneChange', column: 'changedAt', actionColumn: 'changedAt' },
  { table: 'medication', column: 'createdAt', actionColumn: 'createdAt' },
  { table: 'medication', column: 'stockCountedAt', actionColumn: 'stockCountedAt' },
] as const;

/** The value that a column had before it was shifted. */
export type ShiftedInstant = { table: string; column: string; id: string | number; value: number };

/** Sets the instants of the actions from `start` through `end` to `target`. */
const shiftInstants = async (
  transaction: Database,
  { start, end, target }: { start: number; end: number; target: number },
): Promise<ShiftedInstant[]> => {
  const shiftedInstants: ShiftedInstant[] = [];
  for (const { table, column, actionColumn } of ACTION_INSTANTS) {
    const condition = sql`${sql.ref(actionColumn)} >= ${start} and ${sql.ref(column)} <= ${end}`;
    const { rows } = await sql<Pick<ShiftedInstant, 'id' | 'value'>>`
      select id, ${sql.ref(column)} as value from ${sql.table(table)} where ${condition}
    `.execute(transaction);
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = ${target} where ${condition}
    `.execute(transaction);
    shiftedInstants.push(...rows.map(row => ({ table, column, ...row })));
  }
  return shiftedInstants;
};

const restoreInstants = async (
  transaction: Database,
  instants: ShiftedInstant[],
): Promise<void> => {
  for (const { table, column } of ACTION_INSTANTS) {
    const columnInstants = instants.filter(item => item.table === table && item.column === column);
    for (const { id, value } of columnInstants) {
      await sql`
        update ${sql.table(table)} set ${sql.ref(column)} = ${value} where id = ${id}
      `.execute(transaction);
    }
  }
};

/** Deletes and returns the missed doses that are not missed yet at `instant`. */
const deleteLaterMisses = (transaction: Database, instant: number): Promise<Dose[]> =>
  transaction
    .deleteFrom('doseEvent')
    .where('state', '=', 'missed')
    .where('scheduledAt', '>', instant - MISSED_TIMEOUT_MS)
    .returningAll()
    .execute();

/** Applies the actions dated after `toAt` at once, and drops the misses dated after it. */
const applyRollback = async (
  transaction: Database,
  fromAt: number,
  toAt: number,
): Promise<void> => {
  const shiftedInstants = await shiftInstants(transaction, {
    start: toAt,
    end: fromAt,
    target: toAt,
  });
  const missedDoses = await deleteLaterMisses(transaction, toAt);
  const laterAnswer = await transaction
    .selectFrom('doseEvent')
    .select('id')
    .where('state', 'in', LOGGED_STATES)
    .where('scheduledAt', '>', toAt - MISSED_TIMEOUT_MS)
    .where('actedAt', '>', toAt)
    .limit(1)
    .executeTakeFirst();

  // Without an action of the user, nothing shows that the time after `toAt` has really passed.
  if (laterAnswer || shiftedInstants.some(({ value }) => value > toAt)) {
    await transaction
      .insertInto('clockRollback')
      .values({
        fromAt,
        toAt,
        shiftedInstants: JSON.stringify(shiftedInstants),
        missedDoses: JSON.stringify(missedDoses),
      })
      .execute();
  }
};

/** Restores what `rollback` changed, and dates the actions since then at its `fromAt`. */
const revertRollback = async (transaction: Database, rollback: ClockRollbackRow): Promise<void> => {
  const { fromAt, toAt } = rollback;
  await shiftInstants(transaction, { start: toAt, end: fromAt, target: fromAt });
  await restoreInstants(transaction, JSON.parse(rollback.shiftedInstants) as ShiftedInstant[]);

  await deleteLaterMisses(transaction, toAt);
  await transaction.deleteFrom('doseEvent').where('state', '=', 'pending').execute();
  const regimens = await transaction.selectFrom('regimen').select('id').execute();
  const regimenIds = new Set(regimens.map(({ id }) => id));
  await insertNewDoses(
    transaction,
    (JSON.parse(rollback.missedDoses) as Dose[]).filter(dose => regimenIds.has(dose.regimenId)),
  );
  await transaction.updateTable('syncState').set({ syncedAt: fromAt }).execute();
};

/** Handles a clock that has gone from `lastSyncAt` back to `now`, or past an earlier rollback. */
export const handleClockChange = async (
  transaction: Database,
  lastSyncAt: number,
  now: number,
): Promise<void> => {
  const rollbacks = await transaction
    .selectFrom('clockRollback')
    .select(['id', 'fromAt', 'toAt'])
    .where('fromAt', '<=', now + CORRECTION_TOLERANCE_MS)
    .orderBy('id', 'desc')
    .execute();

  let syncedAt = lastSyncAt;
  for (const { id, fromAt, toAt } of rollbacks) {
    const skippedMs = Math.min(now, fromAt) - syncedAt;
    const wasClockBehind = skippedMs > (fromAt - toAt) / 2;
    const deletion = transaction.deleteFrom('clockRollback').where('id', '=', id);
    if (wasClockBehind) {
      await revertRollback(transaction, await deletion.returningAll().executeTakeFirstOrThrow());
      syncedAt = fromAt;
    } else if (fromAt <= now) {
      await deletion.execute();
    }
  }

  if (now < syncedAt) {
    await applyRollback(transaction, syncedAt, now);
  }
};
