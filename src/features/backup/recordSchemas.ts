import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import {
  DOSE_STATES,
  DOSE_UNITS,
  LANGUAGES,
  MEDICATION_COLORS,
  MEDICATION_FORMS,
  NOTE_TYPES,
  PAUSE_KINDS,
  READING_CONTEXTS,
  THEME_PREFERENCES,
  VARIABILITY_ISSUES,
} from '../../shared/database/enums';
import { moodSchema } from '../notes/noteSchemas';
import { REPEAT_MINUTE_OPTIONS, SNOOZE_MINUTE_OPTIONS } from '../profile/profile';
import { MAX_SCHEDULES_PER_MEDICATION, scheduleSchema } from '../schedules/schedule';
import {
  allowNull,
  counterSchema,
  createJsonTextSchema,
  dateSchema,
  doseAmountSchema,
  flagSchema,
  idSchema,
  instantSchema,
  labelSchema,
  limitSchema,
  stockCountSchema,
  textSchema,
  utcOffsetSchema,
} from './valueSchemas';

// Each key is a column that a backup writes and restores. Other keys in a file are ignored.

const MAX_BPM = 400;
/** Smoothed beat intervals can add up to slightly more than the recording's duration. */
const MAX_QUALITY = 1.1;

const beatDurationSchema = z.number().min(0).max(millisecondsInMinute);

export const profileSchema = z.object({
  birthYear: allowNull(z.int().min(0).max(9999)),
  disclaimerAcceptedAt: allowNull(instantSchema),
  snoozeMinutes: z.literal(SNOOZE_MINUTE_OPTIONS).default(10),
  onlineLookup: flagSchema,
  wasLookupOffered: flagSchema,
  repeatMinutes: z.literal(REPEAT_MINUTE_OPTIONS).nullable().default(30),
  showsNamesInNotifications: flagSchema,
  theme: z.enum(THEME_PREFERENCES).default('system'),
  language: allowNull(z.enum(LANGUAGES)),
  patientName: allowNull(labelSchema),
  allergies: allowNull(textSchema),
});

export const syncStateSchema = z.object({
  syncedAt: instantSchema,
  timeZone: allowNull(labelSchema),
  utcOffsetMinutes: utcOffsetSchema,
});

const medicationSchema = z.object({
  id: idSchema,
  form: z.enum(MEDICATION_FORMS),
  color: allowNull(z.enum(MEDICATION_COLORS)),
  purpose: allowNull(textSchema),
  instructions: allowNull(textSchema),
  labelSetId: allowNull(textSchema),
  stockCount: allowNull(stockCountSchema),
  stockRevision: counterSchema.default(0),
  stockCountedAt: allowNull(instantSchema),
  refillThreshold: allowNull(limitSchema),
  wasRefillNotified: flagSchema,
  ringsAsAlarm: flagSchema,
  alwaysKeepsHomeTime: flagSchema,
  homeTimeZone: allowNull(labelSchema),
  homeUtcOffsetMinutes: allowNull(utcOffsetSchema),
  limitReminderAt: allowNull(instantSchema),
  createdAt: instantSchema,
});

const regimenSchema = z.object({
  id: counterSchema,
  medicationId: idSchema,
  savedAt: instantSchema,
  effectiveFrom: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  trackedFrom: allowNull(instantSchema),
  name: labelSchema.min(1),
  strength: allowNull(labelSchema),
  doseAmount: doseAmountSchema,
  doseUnit: z.enum(DOSE_UNITS),
  minGapHours: allowNull(limitSchema),
  maxPerDay: allowNull(limitSchema),
  schedules: createJsonTextSchema(z.array(scheduleSchema).max(MAX_SCHEDULES_PER_MEDICATION)),
});

const pauseSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  kind: z.enum(PAUSE_KINDS),
  savedAt: instantSchema,
  firstDate: dateSchema,
  lastDate: allowNull(dateSchema),
  resumedAt: allowNull(instantSchema),
});

const zoneChangeSchema = z.object({
  id: counterSchema,
  medicationId: idSchema,
  changedAt: instantSchema,
  previousTimeZone: labelSchema,
  previousUtcOffsetMinutes: utcOffsetSchema,
});

export const doseSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  regimenId: counterSchema,
  scheduleId: allowNull(idSchema),
  date: dateSchema,
  utcOffsetMinutes: utcOffsetSchema,
  scheduledAt: instantSchema.nullable(),
  actedAt: instantSchema.nullable(),
  amount: doseAmountSchema,
  scheduledAmount: allowNull(doseAmountSchema),
  state: z.enum(DOSE_STATES),
  overdoseFlag: flagSchema,
  deductedStock: stockCountSchema.default(0),
  stockRevision: z.int32().default(0),
  isOptional: flagSchema,
});

const snoozeSchema = z.object({
  doseId: idSchema,
  medicationId: idSchema,
  date: dateSchema,
  savedAt: instantSchema,
  snoozedUntil: instantSchema,
});

const shiftedInstantSchema = z.object({
  table: idSchema,
  column: idSchema,
  id: idSchema.or(counterSchema),
  value: instantSchema,
});

const clockRollbackSchema = z.object({
  id: counterSchema,
  fromAt: instantSchema,
  toAt: instantSchema,
  shiftedInstants: createJsonTextSchema(z.array(shiftedInstantSchema)),
  missedDoses: createJsonTextSchema(z.array(doseSchema)),
});

const noteSchema = z.object({
  id: idSchema,
  date: dateSchema,
  createdAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  type: z.enum(NOTE_TYPES),
  text: textSchema,
  mood: moodSchema.default(null),
  medicationId: allowNull(idSchema),
});

const readingSchema = z.object({
  id: idSchema,
  date: dateSchema,
  takenAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  bpm: z.int().min(1).max(MAX_BPM),
  rmssdMs: allowNull(beatDurationSchema),
  sdnnMs: allowNull(beatDurationSchema),
  variabilityIssue: allowNull(z.enum(VARIABILITY_ISSUES)),
  beatIntervalsMs: createJsonTextSchema(z.array(beatDurationSchema)),
  quality: z.number().min(0).max(MAX_QUALITY),
  context: z.enum(READING_CONTEXTS),
  noteId: allowNull(idSchema),
});

/** The tables that a backup holds as a list of records. */
export const RECORD_SCHEMAS = {
  medication: medicationSchema,
  regimen: regimenSchema,
  pause: pauseSchema,
  zoneChange: zoneChangeSchema,
  snooze: snoozeSchema,
  clockRollback: clockRollbackSchema,
  note: noteSchema,
  reading: readingSchema,
};
