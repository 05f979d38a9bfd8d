import { pick } from 'es-toolkit';
import { z } from 'zod';

import { DOSE_UNITS } from '../../shared/database/enums';
import { convertSchedule } from '../../shared/database/migrations/version1/convertSchedule';
import { toSqlBoolean } from '../../shared/database/schema';
import { scheduleSchema } from '../schedules/schedule';
import { createDoseGroupSchema, doseColumnsSchema, sharedDoseSchema } from './doseGroups';
import { profileSchema, RECORD_SCHEMAS, syncStateSchema } from './recordSchemas';
import {
  allowNull,
  counterSchema,
  createJsonTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  textSchema,
} from './valueSchemas';

// These records fill the tables of database version 1, and the migration converts them from there.

const { medication, regimen, note, reading } = RECORD_SCHEMAS;

const medicationSchema = z
  .object({
    ...pick(medication.shape, [
      'id',
      'form',
      'labelSetId',
      'stockCount',
      'refillThreshold',
      'createdAt',
    ]),
    ...pick(regimen.shape, [
      'name',
      'strength',
      'doseAmount',
      'doseUnit',
      'minGapHours',
      'maxPerDay',
    ]),
    notes: allowNull(textSchema),
    status: z.enum(['active', 'archived']),
  })
  .transform(record => ({
    ...record,
    // Low stock crossed its threshold before the backup, and each crossing is notified once.
    wasRefillNotified: toSqlBoolean(
      (record.stockCount ?? Infinity) <= (record.refillThreshold ?? -1),
    ),
  }));

const scheduleRecordSchema = z
  .object({
    id: idSchema,
    medicationId: idSchema,
    position: counterSchema,
    type: z.enum(['daily', 'weekdays', 'interval', 'cycle', 'prn']),
    times: createJsonTextSchema(z.array(z.string())),
    weekdays: createJsonTextSchema(z.array(z.int())).default('[]'),
    intervalHours: allowNull(z.int()),
    intervalStartAt: allowNull(instantSchema),
    cycleOnDays: allowNull(z.int()),
    cycleOffDays: allowNull(z.int()),
    startDate: dateSchema,
    endDate: allowNull(dateSchema),
    totalDoseCount: allowNull(z.int().positive()),
    amount: allowNull(z.number()),
  })
  .refine(record => scheduleSchema.safeParse(convertSchedule(record)).success, {
    error: 'The record must convert to a valid schedule',
    when: ({ issues }) => issues.length === 0,
  });

export const VERSION_1_SCHEMAS = {
  profile: profileSchema
    .omit({ repeatMinutes: true, language: true, patientName: true, allergies: true })
    .extend({ repeatsReminders: z.literal([0, 1]).default(1) }),
  syncState: syncStateSchema.pick({ timeZone: true }),
  records: {
    medication: medicationSchema,
    schedule: scheduleRecordSchema,
    note: note.omit({ utcOffsetMinutes: true }),
    reading: reading.omit({ utcOffsetMinutes: true, variabilityIssue: true }),
  },
  doseGroup: createDoseGroupSchema(
    sharedDoseSchema
      .omit({ regimenId: true, scheduleId: true, utcOffsetMinutes: true, stockRevision: true })
      .extend({ unit: z.enum(DOSE_UNITS), strength: allowNull(labelSchema) }),
    doseColumnsSchema.extend({ snoozedUntil: doseColumnsSchema.shape.actedAt }),
  ),
};
