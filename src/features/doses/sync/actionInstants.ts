import { uniq } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../../shared/database/schema';

/** The instants that date a user's action. */
const ACTION_INSTANTS = [
  { table: 'regimen', column: 'effectiveFrom' },
  { table: 'regimen', column: 'savedAt' },
  { table: 'regimen', column: 'trackedFrom' },
  { table: 'pause', column: 'savedAt' },
  { table: 'pause', column: 'resumedAt' },
  { table: 'zoneChange', column: 'changedAt' },
  { table: 'medication', column: 'createdAt' },
  { table: 'medication', column: 'stockCountedAt' },
] as const;

/** The value that a column had before it was shifted. */
export type ShiftedInstant = { table: string; column: string; id: string | number; value: number };

export const writeInstants = async (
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

/**
 * Moves the actions from `start` through `end` to the last milliseconds until `target`, in their
 * order. Returns their old instants.
 */
export const shiftInstants = async (
  transaction: Database,
  { start, end, target }: { start: number; end: number; target: number },
): Promise<ShiftedInstant[]> => {
  // A change that was saved earlier for a later day keeps that day, unless another one follows it.
  const isRegimenShifted = sql`savedAt >= ${start} or exists (
    select 1 from regimen as later
    where later.medicationId = regimen.medicationId and later.effectiveFrom > regimen.effectiveFrom)`;
  const instants: ShiftedInstant[] = [];
  for (const { table, column } of ACTION_INSTANTS) {
    const { rows } = await sql<Pick<ShiftedInstant, 'id' | 'value'>>`
      select id, ${sql.ref(column)} as value from ${sql.table(table)}
      where ${sql.ref(column)} between ${start} and ${end}
        and (${column === 'effectiveFrom' ? isRegimenShifted : sql`true`})
    `.execute(transaction);
    instants.push(...rows.map(row => ({ table, column, ...row })));
  }
  const latestFirst = uniq(instants.map(({ value }) => value)).sort(
    (first, second) => second - first,
  );
  await writeInstants(
    transaction,
    instants.map(instant => ({ ...instant, value: target - latestFirst.indexOf(instant.value) })),
  );
  return instants;
};

/** Returns the instant of the last save. After a crash, it can be later than the last sync. */
export const getLastSavedAt = async (transaction: Database): Promise<number> => {
  const maxima = ACTION_INSTANTS.filter(({ column }) => column !== 'effectiveFrom').map(
    ({ table, column }) =>
      sql`(select coalesce(max(${sql.ref(column)}), 0) from ${sql.table(table)})`,
  );
  const { savedAt } = await transaction
    .selectNoFrom(sql<number>`max(${sql.join(maxima)})`.as('savedAt'))
    .executeTakeFirstOrThrow();
  return savedAt;
};
