import { z } from 'zod';

import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDate } from '../../../shared/locale/formatDateTime';
import { isDateAllowed, MAX_DATE, MIN_DATE } from '../../../shared/time/calendarDate';
import { quantitySchema } from '../amountInput';
import { removeInvisibleCharacters } from '../invisibleCharacters';

/** Parses one field. A failure adds its issues to that field, which fails the whole parse. */
export type FieldParser<Values> = <Output>(
  name: keyof Values & string,
  schema: z.ZodType<Output>,
) => Output;

/** For a transform that validates only the fields that `values` shows, so none hidden blocks Save. */
export const createFieldParser =
  <Values>(values: Values, context: z.RefinementCtx): FieldParser<Values> =>
  (name, schema) => {
    const result = schema.safeParse(values[name]);
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: [name, ...path], message });
    }
    return result.success ? result.data : z.NEVER;
  };

export const isBlank = (text: string): boolean => removeInvisibleCharacters(text) === '';

/** Parses blank text as null, and any other text with `schema`. */
export const allowBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform(text => (isBlank(text) ? null : text))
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
export const createIntegerSchema = (max: number) => {
  const options = { error: () => i18n.t('editor:errors.wholeNumber', { max }) };
  return z
    .string()
    .transform(text => quantitySchema.safeParse(text).data)
    .pipe(z.int(options).min(1, options).max(max, options));
};

const DATE_RANGE_OPTIONS = {
  abort: true,
  error: () =>
    i18n.t('editor:errors.dateRange', {
      minDate: formatFullDate(MIN_DATE),
      maxDate: formatFullDate(MAX_DATE),
    }),
};

export const dateSchema = z
  .string({ error: () => i18n.t('editor:errors.dateRequired') })
  .pipe(z.iso.date(DATE_RANGE_OPTIONS))
  .refine(isDateAllowed, DATE_RANGE_OPTIONS);
