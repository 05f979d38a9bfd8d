import { z } from 'zod';

import { i18n } from '../../../shared/i18n/i18n';
import { quantitySchema } from '../amountInput';

/** Parses blank text as null, and any other text with `schema`. */
export const allowBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());

export const createTextSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) =>
        i18n.t('editor:errors.tooLong', { max: maxLength, length: String(input).length }),
    });

/** Parses typed text as an integer from 1 to `max`. */
export const createIntegerSchema = (
  max: number,
  message: string = i18n.t('editor:errors.wholeNumber', { max }),
) =>
  z
    .string()
    .transform(text => quantitySchema.safeParse(text).data)
    .pipe(z.int(message).min(1, message).max(max, message));
