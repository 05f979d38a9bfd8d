import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../../shared/database/schema';
import { selectJsonArray } from '../../../shared/database/selectJsonArray';
import { selectValues } from '../../../shared/database/selectValues';
import type { DataServices } from '../../../shared/services/services';
import { addCalendarDays, getStartOfDate, toCalendarDate } from '../../../shared/time/calendarDate';
import { roundAmount } from '../../medications/amounts';
import type { Dose } from '../dose';
import { deleteDoses, insertNewDoses } from '../doseRows';
import { getDeviceZone } from '../homeTime';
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

type ComparedRow = Pick<Dose, (typeof COMPARED_COLUMNS)[number]>;

/** Returns the range of the stored pending doses: a week, and the first dose after it. */
const getStoredRange = (now: number): ProjectionRange => ({
  end: getStartOfDate(addCalendarDays(toCalendarDate(now), STORED_DAY_COUNT + 1)),
  extraCount: 1,
});

/** Reads the rows as one JSON text, which is several times as fast as reading them one by one. */
const listPendingRows = async (transaction: Database): Promise<ComparedRow[]> => {
  const query = sql`select * from doseEvent where state = 'pending'`;
  const { rows } = await transaction
    .selectNoFrom(selectJsonArray<ComparedRow>(COMPARED_COLUMNS, query).as('rows'))
    .executeTakeFirstOrThrow();
  return (JSON.parse(rows) as ComparedRow[]).map(row => ({
    ...row,
    amount: roundAmount(row.amount),
  }));
};

/** Returns those of `rows` that `otherRows` lack, or hold with other values. */
const subtractRows = <Row extends ComparedRow>(rows: Row[], otherRows: ComparedRow[]): Row[] => {
  const otherRowById = new Map(otherRows.map(row => [row.id, row]));
  return rows.filter(row => {
    const otherRow = otherRowById.get(row.id);
    return COMPARED_COLUMNS.some(column => row[column] !== otherRow?.[column]);
  });
};

const listRevisableMisses = (facts: DoseFacts): Dose[] =>
  [...facts.outcomeById.values()].filter(outcome => isRevisableMiss(outcome, facts));

/** A dose that is missed while a wrong clock suspends its snooze stays missed. */
const deleteSuspendedSnoozes = async (transaction: Database, missedDoses: Dose[], now: number) => {
  if (missedDoses.length > 0) {
    await transaction
      .deleteFrom('snooze')
      .where('doseId', 'in', selectValues(missedDoses.map(({ id }) => id)))
      .where('savedAt', '>', now)
      .execute();
  }
};

/** Stores the pending doses, and the elapsed ones in `elapsedState`. */
const storeProjection = async (
  transaction: Database,
  now: number,
  elapsedState: 'missed' | 'unknown',
): Promise<void> => {
  const pendingRows = await listPendingRows(transaction);

  const expectedDoses: Dose[] = [];
  const replacedMisses: Dose[] = [];
  for (const facts of await loadDoseFacts(transaction, now)) {
    const timeline = projectTimeline(facts, now, getStoredRange(now));
    replacedMisses.push(...differenceBy(listRevisableMisses(facts), timeline, dose => dose.id));
    for (const dose of timeline) {
      if (!facts.outcomeById.has(dose.id)) {
        expectedDoses.push(dose.state === 'missed' ? { ...dose, state: elapsedState } : dose);
      } else if (dose.state === 'pending') {
        replacedMisses.push(dose);
        expectedDoses.push(dose);
      }
    }
  }

  const obsoleteRows = subtractRows(pendingRows, expectedDoses);
  await deleteDoses(transaction, [...obsoleteRows, ...replacedMisses]);
  await insertNewDoses(transaction, subtractRows(expectedDoses, pendingRows));
  await deleteSuspendedSnoozes(
    transaction,
    expectedDoses.filter(({ state }) => state === 'missed'),
    now,
  );
};

/** Records changes of the clock and the time zone, then the missed and the pending doses. */
export const syncDoseEvents = ({ clock, database }: DataServices): Promise<void> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const zone = getDeviceZone({ clock, database });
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
