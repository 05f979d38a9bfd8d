import { groupBy, sumBy, zip } from 'es-toolkit';
import { CompiledQuery } from 'kysely';
import { z } from 'zod';

import type { SqlValue } from '../../shared/database/createDatabase';
import type { DoseState } from '../../shared/database/enums';
import type { Database } from '../../shared/database/schema';
import { doseSchema } from './recordSchemas';
import { dateSchema, idSchema, instantSchema } from './valueSchemas';

export const MAX_DOSES_PER_GROUP = 1000;

/**
 * Doses are nearly all of a backup. A group stores the values that its doses share once, and each
 * other column as an array with one element per dose.
 */
export type DoseGroup = {
  /** The start of every dose id in the group, up to and including the last slash. */
  idPrefix: string;
  shared: { state: DoseState } & Record<string, SqlValue>;
  columns: { id: string[] } & Record<string, SqlValue[]>;
};

/** Checks the length first, so that an oversized column produces one issue instead of millions. */
const createColumnSchema = <Value>(valueSchema: z.ZodType<Value>) =>
  z.array(z.unknown()).min(1).max(MAX_DOSES_PER_GROUP).pipe(z.array(valueSchema));

export const doseColumnsSchema = z.object({
  id: createColumnSchema(z.string().regex(/^[\w:@.+-]{1,200}$/)),
  date: createColumnSchema(dateSchema),
  scheduledAt: createColumnSchema(instantSchema.nullable()),
  actedAt: createColumnSchema(instantSchema.nullable()),
});

export const sharedDoseSchema = doseSchema.omit({
  id: true,
  date: true,
  scheduledAt: true,
  actedAt: true,
});

export const createDoseGroupSchema = (
  sharedSchema: z.ZodType<DoseGroup['shared']>,
  columnsSchema: z.ZodType<DoseGroup['columns']>,
): z.ZodType<DoseGroup> =>
  z.object({
    idPrefix: z.literal('').or(idSchema).default(''),
    shared: sharedSchema,
    columns: columnsSchema.refine(
      columns => Object.values(columns).every(column => column.length === columns.id.length),
      'All columns must have the same length',
    ),
  });

const getIdPrefix = (id: string): string => id.slice(0, id.lastIndexOf('/') + 1);

export const encodeDoseGroups = (doses: z.output<typeof doseSchema>[]): DoseGroup[] => {
  const dosesByHeader = groupBy(doses, ({ id, date, scheduledAt, actedAt, ...shared }) =>
    JSON.stringify({ idPrefix: getIdPrefix(id), shared }),
  );
  return Object.entries(dosesByHeader).map(([header, members]) => ({
    ...(JSON.parse(header) as Omit<DoseGroup, 'columns'>),
    columns: {
      id: members.map(({ id }) => id.slice(getIdPrefix(id).length)),
      date: members.map(({ date }) => date),
      scheduledAt: members.map(({ scheduledAt }) => scheduledAt),
      actedAt: members.map(({ actedAt }) => actedAt),
    },
  }));
};

const buildPlaceholders = (count: number): string => Array(count).fill('?').join();

/** Uses raw SQL, because the query builder takes longer for each value than SQLite does. */
export const insertDoseGroup = async (
  transaction: Database,
  { idPrefix, shared, columns }: DoseGroup,
): Promise<void> => {
  const { id: idSuffixes, ...otherColumns } = columns;
  const names = [...Object.keys(shared), 'id', ...Object.keys(otherColumns)];
  const sharedValues = Object.values(shared);
  const rows = zip(
    idSuffixes.map(suffix => idPrefix + suffix),
    ...Object.values(otherColumns),
  );
  const rowPlaceholders = `(${buildPlaceholders(Object.keys(columns).length)})`;
  await transaction.executeQuery(
    CompiledQuery.raw(
      `insert into doseEvent (${names.join()})
      select ${buildPlaceholders(sharedValues.length)}, *
      from (values ${rows.map(() => rowPlaceholders).join()})`,
      [...sharedValues, ...rows.flat()],
    ),
  );
};

export const countDoses = (groups: DoseGroup[]): number =>
  sumBy(groups, group => group.columns.id.length);
