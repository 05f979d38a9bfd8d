import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import { fromWallTime } from '../../../time/wallTime';
import type { Database } from '../../schema';
import type { Version1Medication } from './rows';

const STORED_PERIOD_MS = 7 * millisecondsInDay;

type DoseBounds = {
  /** Of the pending doses that are not optional. */
  firstPendingAt: number | null;
  /** Of the missed and the optional pending doses, which must not be asked for again. */
  lastElapsedAt: number | null;
  lastActedAt: number | null;
};

export type TrackedMedication = Version1Medication &
  DoseBounds & {
    /** At or before the medication's last sync. */
    syncedAt: number;
    /** From this instant on, version 1 asked for every dose time of the current schedules. */
    trackedFrom: number;
  };

const getSyncedAt = (row: Version1Medication, utcOffsetMinutes: number | null): number =>
  row.dosesInvalidatedAt ??
  (row.dosesGeneratedThrough === null
    ? row.createdAt
    : fromWallTime(Date.parse(row.dosesGeneratedThrough) - STORED_PERIOD_MS, utcOffsetMinutes));

const getTrackedFrom = (row: Version1Medication & DoseBounds, syncedAt: number): number => {
  // An active medication tracks the day before its last answer, so that Undo asks for it again.
  const undoPeriodMs = row.status === 'active' ? millisecondsInDay : 0;
  return Math.max(
    Math.min(syncedAt, row.firstPendingAt ?? Infinity),
    (row.lastElapsedAt ?? -Infinity) + 1,
    (row.lastActedAt ?? -Infinity) - undoPeriodMs,
  );
};

/** Lists the medications of version 1, whose last sync ran at `utcOffsetMinutes`. */
export const listMedications = async (
  transaction: Database,
  utcOffsetMinutes: number | null,
): Promise<TrackedMedication[]> => {
  const { rows } = await sql<Version1Medication & DoseBounds>`
    select medication.*, firstPendingAt, lastElapsedAt, lastActedAt
    from medication left join (
      select medicationId,
        min(scheduledAt) filter (where state = 'pending' and not isOptional) as firstPendingAt,
        max(scheduledAt) filter (where state = 'missed' or (state = 'pending' and isOptional))
          as lastElapsedAt,
        max(actedAt) as lastActedAt
      from version1Dose group by medicationId
    ) on medicationId = medication.id
  `.execute(transaction);
  return rows.map(row => {
    const syncedAt = getSyncedAt(row, utcOffsetMinutes);
    return { ...row, syncedAt, trackedFrom: getTrackedFrom(row, syncedAt) };
  });
};
