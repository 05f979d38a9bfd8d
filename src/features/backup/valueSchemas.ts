import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { MAX_AMOUNT } from '../../shared/database/schema';

// The bounds are wider than those of the forms: a wrong clock, or version 1, can write any year.
const MIN_INSTANT = Date.parse('0000-12-30');
const MAX_INSTANT = Date.UTC(10_000, 0, 2);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_LABEL_LENGTH = 1000;
const MAX_TEXT_LENGTH = 100_000;
/** Undoing doses after a refill takes the stock above `MAX_AMOUNT`. */
const MAX_STOCK_COUNT = MAX_AMOUNT * MAX_AMOUNT;

/** Printable ASCII, which every SQLite binding stores unchanged. */
export const idSchema = z.string().regex(/^[ -~]{1,200}$/);
export const counterSchema = z.int32().min(0);
export const labelSchema = z.string().max(MAX_LABEL_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const flagSchema = z.literal([0, 1]).default(0);
export const instantSchema = z.int().min(MIN_INSTANT).max(MAX_INSTANT);
export const dateSchema = z.iso.date();
export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);
export const doseAmountSchema = z.number().positive().max(MAX_AMOUNT);
export const limitSchema = z.number().min(0).max(MAX_AMOUNT);
export const stockCountSchema = z.number().min(0).max(MAX_STOCK_COUNT);

/** Also accepts null, and reads a missing value as null. */
export const allowNull = <Value>(schema: z.ZodType<Value>) => schema.nullable().default(null);

/** Accepts JSON text whose value matches `schema`. The result is text with the defaults filled in. */
export const createJsonTextSchema = (schema: z.ZodType) =>
  z
    .string()
    .transform(text => attempt((): unknown => JSON.parse(text))[1])
    .pipe(schema)
    .transform(value => JSON.stringify(value));
