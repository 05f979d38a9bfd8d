import { differenceBy } from 'es-toolkit';

import type { Database } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import { addCalendarDays, getStartOfDate, toCalendarDate } from '../../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import type { Dose } from '../dose';
import { deleteDoses, insertNewDoses } from '../doseRows';
import { isRevisableMiss, type DoseFacts } from '../projection/doseFacts';
import { loadDoseFacts } from '../projection/loadDoseFacts';
import { projectTimeline, type ProjectionRange } from '../projection/projectDoses';
import { handleClockChange } from './handleClockChange';
import { handleZoneChange } from './handleZoneChange';

const STORED_DAY_COUNT = 7;

const COMPARED_COLUMNS = [
  'id',
  'state',
  'regimenId',
  'date',
  'scheduledAt',
  'amount',
  'isOptional',
] as const;

/** Returns the range of the stored pending doses: a week, and the first dose after it. */
export const getStoredRange = (now: number): ProjectionRange => ({
  end: getStartOfDate(addCalendarDays(toCalendarDate(now), STORED_DAY_COUNT + 1)),
  extraCount: 1,
});

const getComparisonKey = (dose: Pick<Dose, (typeof COMPARED_COLUMNS)[number]>): string =>
  COMPARED_COLUMNS.map(column => dose[column]).join();

const listRevisableMisses = (facts: DoseFacts): Dose[] =>
  [...facts.outcomeById.values()].filter(outcome => isRevisableMiss(outcome, facts));

/** Stores the pending doses, and the elapsed ones in `elapsedState`. */
const storeProjection = async (
  transaction: Database,
  now: number,
  elapsedState: 'missed' | 'unknown',
): Promise<void> => {
  const pendingRows = await transaction
    .selectFrom('doseEvent')
    .select(COMPARED_COLUMNS)
    .where('state', '=', 'pending')
    .execute();

  const expectedDoses: Dose[] = [];
  const replacedMisses: Dose[] = [];
  for (const facts of await loadDoseFacts(transaction, now)) {
    const timeline = projectTimeline(facts, now, getStoredRange(now));
    replacedMisses.push(...differenceBy(listRevisableMisses(facts), timeline, dose => dose.id));
    for (const dose of timeline.filter(({ id }) => !facts.outcomeById.has(id))) {
      expectedDoses.push(dose.state === 'missed' ? { ...dose, state: elapsedState } : dose);
    }
  }

  const obsoleteRows = differenceBy(pendingRows, expectedDoses, getComparisonKey);
  await deleteDoses(transaction, [...obsoleteRows, ...replacedMisses]);
  await insertNewDoses(transaction, differenceBy(expectedDoses, pendingRows, getComparisonKey));
};

/** Records changes of the clock and the time zone, then the missed and the pending doses. */
export const syncDoseEvents = ({ clock, database }: DataServices): Promise<void> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const zone = { timeZone: clock.getTimeZone(), utcOffsetMinutes: getUtcOffsetMinutes(now) };
    const { hasRollback, ...lastSync } = await transaction
      .selectFrom('syncState')
      .selectAll()
      .select(({ exists, selectFrom }) =>
        exists(selectFrom('clockRollback').select('id')).as('hasRollback'),
      )
      .executeTakeFirstOrThrow();

    if (hasRollback || now < lastSync.syncedAt) {
      await handleClockChange(transaction, lastSync.syncedAt, now);
    }
    await handleZoneChange(transaction, { lastSync, zone, now });

    const followsRestore = now >= (lastSync.restoredBackupAt ?? Infinity);
    await storeProjection(transaction, now, followsRestore ? 'unknown' : 'missed');
    await transaction
      .updateTable('syncState')
      .set({ ...zone, syncedAt: now, ...(followsRestore && { restoredBackupAt: null }) })
      .execute();
  });
