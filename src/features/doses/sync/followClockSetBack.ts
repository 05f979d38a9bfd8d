import type { Database } from '../../../shared/database/schema';
import { getLastStoredDate, UNLOGGED_STATES } from '../dose';

/**
 * Makes missed, optional and snoozed doses ordinary pending ones when their time is ahead again.
 * Returns true when such a dose, or a stored date too far ahead, shows that the clock was set back.
 */
export const followClockSetBack = async (transaction: Database, now: number): Promise<boolean> => {
  const reopenedDoses = await transaction
    .selectFrom('doseEvent')
    .select('id')
    .where('state', 'in', UNLOGGED_STATES)
    .where('scheduledAt', '>', now)
    .where('date', '<=', getLastStoredDate(now))
    .where(builder =>
      builder.or({ state: 'missed', isOptional: 1 }).or('snoozedUntil', 'is not', null),
    )
    .where(
      ({ selectFrom }) =>
        selectFrom('medication').select('status').whereRef('id', '=', 'medicationId'),
      '=',
      'active',
    )
    .execute();
  for (const { id } of reopenedDoses) {
    await transaction
      .updateTable('doseEvent')
      .set({ state: 'pending', snoozedUntil: null, isOptional: 0 })
      .where('id', '=', id)
      .execute();
  }
  const medicationGeneratedAhead = await transaction
    .selectFrom('medication')
    .select('id')
    .where('status', '=', 'active')
    .where('dosesGeneratedThrough', '>', getLastStoredDate(now))
    .limit(1)
    .executeTakeFirst();
  return reopenedDoses.length > 0 || medicationGeneratedAhead !== undefined;
};
