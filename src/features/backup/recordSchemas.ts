import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import {
  DOSE_UNITS,
  MEDICATION_FORMS,
  MEDICATION_STATUSES,
  NOTE_TYPES,
  READING_CONTEXTS,
  THEME_PREFERENCES,
  VARIABILITY_ISSUES,
} from '../../shared/database/enums';
import type {
  NoteRow,
  ReadingRow,
  ScheduleRow,
  UnpairedEditRow,
} from '../../shared/database/schema';
import { HEART_RATE_ZONES } from '../heartRate/zones';
import { MAX_AMOUNT } from '../../shared/database/schema';
import { moodSchema } from '../notes/noteSchemas';
import { SNOOZE_MINUTE_OPTIONS } from '../profile/profile';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import type { DoseGroup } from './doseGroups';
import {
  createJsonTextSchema,
  dateSchema,
  doseAmountSchema,
  idSchema,
  instantSchema,
  labelSchema,
  sqlBooleanSchema,
  stockCountSchema,
  textSchema,
} from './valueSchemas';

const MIN_BIRTH_YEAR = 1850;
const MAX_BIRTH_YEAR = 2999;
const MAX_BPM = 400;
/** Smoothed beat intervals can add up to slightly more than the recording's duration. */
const MAX_QUALITY = 1.1;

const limitSchema = z.number().min(0).max(MAX_AMOUNT);
const beatDurationSchema = z.number().min(0).max(millisecondsInMinute);
const uncheckedRecordsSchema = z.array(z.unknown());

/** The top level of a file. Its lists are validated afterwards, one record at a time. */
export const envelopeSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  profile: z.object({
    birthYear: z.int().min(MIN_BIRTH_YEAR).max(MAX_BIRTH_YEAR).nullable(),
    disclaimerAcceptedAt: instantSchema.nullable(),
    snoozeMinutes: z.literal(SNOOZE_MINUTE_OPTIONS),
    onlineLookup: sqlBooleanSchema,
    wasLookupOffered: sqlBooleanSchema,
    repeatMinutes: z.int().positive().nullable().default(30),
    showsNamesInNotifications: sqlBooleanSchema,
    theme: z.enum(THEME_PREFERENCES),
  }),
  syncState: z.strictObject({ timeZone: labelSchema.nullable() }),
  medication: uncheckedRecordsSchema,
  schedule: uncheckedRecordsSchema,
  unpairedEdit: uncheckedRecordsSchema,
  note: uncheckedRecordsSchema,
  reading: uncheckedRecordsSchema,
  doseEvent: uncheckedRecordsSchema,
});

export const medicationRecordSchema = z.strictObject({
  id: idSchema,
  name: labelSchema.min(1),
  form: z.enum(MEDICATION_FORMS),
  strength: labelSchema.nullable(),
  doseAmount: doseAmountSchema,
  doseUnit: z.enum(DOSE_UNITS),
  labelSetId: textSchema.nullable(),
  minGapHours: limitSchema.nullable(),
  maxPerDay: limitSchema.nullable(),
  stockCount: stockCountSchema.nullable(),
  refillThreshold: limitSchema.nullable(),
  notes: textSchema.nullable(),
  status: z.enum(MEDICATION_STATUSES),
  createdAt: instantSchema,
});

export const unpairedEditRecordSchema = z.strictObject({
  doseId: labelSchema.min(1),
  medicationId: idSchema,
  kind: z.enum(['added', 'removed']),
  date: dateSchema,
  scheduledAt: instantSchema,
});

export const noteRecordSchema = z.strictObject({
  id: idSchema,
  date: dateSchema,
  createdAt: instantSchema,
  utcOffsetMinutes: z.int().default(0),
  type: z.enum(NOTE_TYPES),
  text: textSchema,
  mood: moodSchema,
  medicationId: idSchema.nullable(),
});

export const readingRecordSchema = z.strictObject({
  id: idSchema,
  date: dateSchema,
  takenAt: instantSchema,
  utcOffsetMinutes: z.int().default(0),
  variabilityIssue: z.enum(VARIABILITY_ISSUES).nullable().default(null),
  bpm: z.int().min(1).max(MAX_BPM),
  rmssdMs: beatDurationSchema.nullable(),
  sdnnMs: beatDurationSchema.nullable(),
  beatIntervalsMs: createJsonTextSchema(z.array(beatDurationSchema)),
  quality: z.number().min(0).max(MAX_QUALITY),
  context: z.enum(READING_CONTEXTS),
  zone: z.literal(HEART_RATE_ZONES).nullable(),
  noteId: idSchema.nullable(),
});

type BackupRecords = {
  medication: z.infer<typeof medicationRecordSchema>[];
  schedule: ScheduleRow[];
  unpairedEdit: UnpairedEditRow[];
  note: NoteRow[];
  reading: ReadingRow[];
  doseEvent: DoseGroup[];
};

/** The validated content of a backup file. */
export type Backup = Omit<z.infer<typeof envelopeSchema>, keyof BackupRecords> & BackupRecords;
