import { sql } from 'kysely';

import { getUtcOffsetMinutes } from '../../../time/utcOffset';
import type { Database } from '../../schema';
import { estimateUtcOffsets, type TimeSample } from './estimateUtcOffsets';

/** Creates the table `offsetByInstant`, with a row for the time of each dose, reading and note. */
export const createOffsetTable = async (transaction: Database): Promise<void> => {
  const { rows: samples } = await sql<TimeSample>`
    select coalesce(scheduledAt, actedAt) as instant, date, state = 'pending' as isPending,
      iif(id glob '*/*T??:??', (unixepoch(substr(id, -16)) - scheduledAt / 1000) / 60, null)
        as idOffsetMinutes
    from version1Dose
    union select takenAt, date, 0, null from reading
    union select createdAt, date, 0, null from note
    order by instant
  `.execute(transaction);

  await sql`
    create table offsetByInstant (instant integer primary key, offsetMinutes integer not null)
  `.execute(transaction);
  await sql`
    insert into offsetByInstant
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify([...estimateUtcOffsets(samples)])})
  `.execute(transaction);
};

/** Builds an expression for the offset at `instantExpression`. */
export const selectOffset = (instantExpression: string): string =>
  `(select offsetMinutes from offsetByInstant where instant = ${instantExpression})`;

/** Returns the offset of the last sync, which the pending doses follow. Null is the device's zone. */
export const findSyncOffset = async (transaction: Database): Promise<number | null> => {
  const { rows } = await sql<{ instant: number; offsetMinutes: number }>`
    select instant, offsetMinutes from version1Dose join offsetByInstant on instant = scheduledAt
    where state = 'pending' order by scheduledAt limit 1
  `.execute(transaction);
  return (
    rows.find(row => row.offsetMinutes !== getUtcOffsetMinutes(row.instant))?.offsetMinutes ?? null
  );
};
