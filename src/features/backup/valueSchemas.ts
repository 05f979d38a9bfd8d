import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { MAX_AMOUNT } from '../../shared/database/schema';

// The bounds are wider than those of the forms, so that no backup the app wrote is rejected.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';
const MAX_LABEL_LENGTH = 1000;
const MAX_TEXT_LENGTH = 100_000;
/** Undoing doses after a refill takes the stock above `MAX_AMOUNT`. */
const MAX_STOCK_COUNT = MAX_AMOUNT * MAX_AMOUNT;

/** Printable ASCII, which every SQLite binding stores unchanged. */
export const idSchema = z.string().regex(/^[ -~]{1,200}$/);
export const labelSchema = z.string().max(MAX_LABEL_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const sqlBooleanSchema = z.literal([0, 1]);
export const instantSchema = z.int().min(Date.parse(MIN_DATE)).max(Date.parse(MAX_DATE));
export const dateSchema = z.iso.date().refine(date => date >= MIN_DATE && date <= MAX_DATE);
export const doseAmountSchema = z.number().positive().max(MAX_AMOUNT);
export const stockCountSchema = z.number().min(0).max(MAX_STOCK_COUNT);

/** Accepts JSON text whose value matches `schema`, and leaves it as text. */
export const createJsonTextSchema = (schema: z.ZodType) =>
  textSchema.pipe(
    z.string().refine(text => {
      const [, value] = attempt((): unknown => JSON.parse(text));
      return schema.safeParse(value).success;
    }),
  );
