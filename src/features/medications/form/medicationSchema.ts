import { z } from 'zod';

import { DOSE_UNITS, MEDICATION_FORMS } from '../../../shared/database/enums';
import { MAX_NAME_LENGTH } from '../../../shared/database/schema';
import { i18n } from '../../../shared/i18n/i18n';
import { HOURS_PER_DAY, MAX_PERIOD_DAYS } from '../../schedules/schedule';
import { amountSchema, quantitySchema } from '../amountInput';
import { roundAmount } from '../amounts';
import { allowBlank, createTextSchema } from './fieldSchemas';
import { scheduleSchema } from './scheduleSchema';

const MAX_STRENGTH_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;

export const dosageSchema = z.object({
  doseAmount: amountSchema,
  doseUnit: z.enum(DOSE_UNITS),
  schedules: z.array(scheduleSchema),
});

export const minGapSchema = allowBlank(
  amountSchema.refine(
    hours => hours <= MAX_PERIOD_DAYS * HOURS_PER_DAY,
    i18n.t('editor:errors.gapTooLong', { maxDays: MAX_PERIOD_DAYS }),
  ),
);

export const maxPerDaySchema = allowBlank(amountSchema);

/** Parses `MedicationValues` as a `MedicationInput`. */
export const medicationSchema = dosageSchema
  .extend({
    id: z.string(),
    name: createTextSchema(MAX_NAME_LENGTH).min(1, i18n.t('editor:errors.nameRequired')),
    labelSetId: z.string().nullable(),
    strength: allowBlank(createTextSchema(MAX_STRENGTH_LENGTH)),
    form: z.enum(MEDICATION_FORMS),
    minGapHours: minGapSchema,
    maxPerDay: maxPerDaySchema,
    stockCount: allowBlank(quantitySchema.transform(roundAmount)),
    initialStockCount: z.number().nullable(),
    refillThreshold: allowBlank(quantitySchema),
    notes: allowBlank(createTextSchema(MAX_NOTES_LENGTH)),
  })
  .refine(({ stockCount, refillThreshold }) => refillThreshold === null || stockCount !== null, {
    path: ['refillThreshold'],
    error: i18n.t('editor:errors.stockRequired'),
  });
