import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import type { ClockRollbackRow, Database } from '../../../shared/database/schema';
import { LOGGED_STATES, MISSED_TIMEOUT_MS, type Dose } from '../dose';
import { insertNewDoses } from '../doseRows';
import { MAX_ZONE_SHIFT_MS } from '../projection/doseFacts';
import {
  getLastSavedAt,
  shiftInstants,
  writeInstants,
  type ShiftedInstant,
} from './actionInstants';

// When the clock goes back, either the old or the new time is wrong. The sync trusts the new one,
// and records what that changes. If the clock later jumps to the old time again, it was the new
// one that was wrong, and the record restores the history.

/** A user who sets the clock by hand can miss the right time by this much. */
const CORRECTION_TOLERANCE_MS = millisecondsInHour;

const deleteMissesAfter = (transaction: Database, instant: number): Promise<unknown> =>
  transaction
    .deleteFrom('doseEvent')
    .where('state', '=', 'missed')
    .where('scheduledAt', '>', instant)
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
  // An edit or a journey under the wrong clock can also replace a miss from before `toAt`.
  const missedDoses = await transaction
    .selectFrom('doseEvent')
    .selectAll()
    .where('state', '=', 'missed')
    .where('scheduledAt', '>', toAt - MAX_ZONE_SHIFT_MS)
    .execute();
  await deleteMissesAfter(transaction, toAt - MISSED_TIMEOUT_MS);
  const laterAnswer = await transaction
    .selectFrom('doseEvent')
    .select('id')
    .where('state', 'in', LOGGED_STATES)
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

/** Restores what `rollback` changed, and dates the actions since then at `syncedAt`. */
const revertRollback = async (
  transaction: Database,
  rollback: ClockRollbackRow,
  syncedAt: number,
): Promise<void> => {
  const { fromAt, toAt } = rollback;
  await shiftInstants(transaction, { start: toAt, end: fromAt, target: syncedAt });
  await writeInstants(transaction, JSON.parse(rollback.shiftedInstants) as ShiftedInstant[]);

  await deleteMissesAfter(transaction, toAt - MAX_ZONE_SHIFT_MS);
  // An older miss that was snoozed under the wrong clock is not in the record.
  await transaction
    .updateTable('doseEvent')
    .set({ state: 'missed' })
    .where('state', '=', 'pending')
    .where('isOptional', '=', 0)
    .where('scheduledAt', '<=', toAt - MAX_ZONE_SHIFT_MS)
    .execute();
  await transaction.deleteFrom('doseEvent').where('state', '=', 'pending').execute();
  const regimens = await transaction.selectFrom('regimen').select('id').execute();
  const regimenIds = new Set(regimens.map(({ id }) => id));
  await insertNewDoses(
    transaction,
    (JSON.parse(rollback.missedDoses) as Dose[]).filter(dose => regimenIds.has(dose.regimenId)),
  );
  await transaction.updateTable('syncState').set({ syncedAt }).execute();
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
  let voidFrom = Infinity;
  for (const { id, fromAt, toAt } of rollbacks) {
    const skippedMs = Math.min(now, fromAt) - syncedAt;
    const wasClockBehind = toAt < voidFrom && skippedMs > (fromAt - toAt) / 2;
    const deletion = transaction.deleteFrom('clockRollback');
    if (wasClockBehind) {
      // The actions under the wrong clock follow all that preceded the rollback.
      syncedAt = fromAt + millisecondsInSecond;
      await revertRollback(
        transaction,
        await deletion.where('id', '=', id).returningAll().executeTakeFirstOrThrow(),
        syncedAt,
      );
    } else if (fromAt <= now) {
      // The new time was right, so the earlier records of the time that it repeats are void too.
      await deletion.where('id', '<=', id).where('toAt', '>=', toAt).execute();
      voidFrom = Math.min(voidFrom, toAt);
    }
  }

  if (now < syncedAt) {
    await applyRollback(transaction, Math.max(syncedAt, await getLastSavedAt(transaction)), now);
  }
};
