import { sumBy, zip } from 'es-toolkit';
import { z } from 'zod';

import { DOSE_STATES, DOSE_UNITS } from '../../shared/database/enums';
import type { Dose } from '../doses/dose';
import {
  dateSchema,
  doseAmountSchema,
  idSchema,
  instantSchema,
  labelSchema,
  sqlBooleanSchema,
  stockCountSchema,
} from './valueSchemas';

/** One group fits in one insert statement. */
export const MAX_DOSES_PER_GROUP = 1000;

/** Checks the length first, so that an oversized column produces one issue instead of millions. */
const createColumnSchema = <Value>(valueSchema: z.ZodType<Value>) =>
  z.array(z.unknown()).min(1).max(MAX_DOSES_PER_GROUP).pipe(z.array(valueSchema));

/**
 * Doses are nearly all of a backup. A group stores the values that its doses share once, and each
 * other column as an array with one element per dose.
 */
export const doseGroupSchema = z.strictObject({
  /** The start of every dose id in the group, up to and including the last slash. */
  idPrefix: z.literal('').or(idSchema.endsWith('/')),
  shared: z.strictObject({
    medicationId: idSchema,
    amount: doseAmountSchema,
    scheduledAmount: doseAmountSchema.nullable(),
    unit: z.enum(DOSE_UNITS),
    strength: labelSchema.nullable(),
    state: z.enum(DOSE_STATES),
    overdoseFlag: sqlBooleanSchema,
    deductedStock: stockCountSchema,
    isOptional: sqlBooleanSchema,
  }),
  columns: z
    .strictObject({
      id: createColumnSchema(idSchema.regex(/^[^/]+$/)),
      date: createColumnSchema(dateSchema),
      scheduledAt: createColumnSchema(instantSchema.nullable()),
      actedAt: createColumnSchema(instantSchema.nullable()),
      snoozedUntil: createColumnSchema(instantSchema.nullable()),
    })
    .refine(
      columns => Object.values(columns).every(column => column.length === columns.id.length),
      'All columns must have the same length',
    ),
});

export type DoseGroup = z.infer<typeof doseGroupSchema>;

/** Encodes at most `MAX_DOSES_PER_GROUP` doses, without their `notificationId`. */
export const encodeDoseGroups = (doses: Dose[]): DoseGroup[] => {
  const groupByKey = new Map<string, DoseGroup>();
  for (const { id, date, scheduledAt, actedAt, snoozedUntil, notificationId, ...shared } of doses) {
    const idPrefix = id.slice(0, id.lastIndexOf('/') + 1);
    const key = JSON.stringify([idPrefix, shared]);
    const group: DoseGroup = groupByKey.get(key) ?? {
      idPrefix,
      shared,
      columns: { id: [], date: [], scheduledAt: [], actedAt: [], snoozedUntil: [] },
    };
    group.columns.id.push(id.slice(idPrefix.length));
    group.columns.date.push(date);
    group.columns.scheduledAt.push(scheduledAt);
    group.columns.actedAt.push(actedAt);
    group.columns.snoozedUntil.push(snoozedUntil);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
};

export const decodeDoseGroup = ({ idPrefix, shared, columns }: DoseGroup): Dose[] =>
  zip(columns.id, columns.date).map(([idSuffix, date], index) => ({
    id: idPrefix + idSuffix,
    date,
    scheduledAt: columns.scheduledAt[index] ?? null,
    actedAt: columns.actedAt[index] ?? null,
    snoozedUntil: columns.snoozedUntil[index] ?? null,
    notificationId: null,
    ...shared,
  }));

export const countDoses = (groups: DoseGroup[]): number =>
  sumBy(groups, group => group.columns.id.length);
