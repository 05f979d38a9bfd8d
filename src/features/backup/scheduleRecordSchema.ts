import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';

import {
  HOURS_PER_DAY,
  MAX_PERIOD_DAYS,
  MAX_SCHEDULES_PER_MEDICATION,
  MAX_TIMES_PER_SCHEDULE,
  MAX_TOTAL_DOSE_COUNT,
} from '../schedules/schedule';
import { createJsonTextSchema, doseAmountSchema, idSchema } from './valueSchemas';

// A date picker offers any year. The day after an end date must still have a four-digit year.
const MIN_SCHEDULE_DATE = '0001-01-01';
const MAX_SCHEDULE_DATE = '9998-12-31';

const isStrictlyAscending = (values: (string | number)[]): boolean =>
  values.every((value, index) => {
    const previousValue = values[index - 1];
    return previousValue === undefined || previousValue < value;
  });

const createCountSchema = (max: number) => z.int().min(1).max(max);

const createTimesSchema = (minCount: number, maxCount: number) =>
  createJsonTextSchema(
    z
      .array(z.iso.time({ precision: z.TimePrecision.Minute }))
      .min(minCount)
      .max(maxCount)
      .refine(isStrictlyAscending),
  );

const createWeekdaysSchema = (minCount: number, maxCount: number) =>
  createJsonTextSchema(
    z.array(z.int().min(1).max(daysInWeek)).min(minCount).max(maxCount).refine(isStrictlyAscending),
  );

const scheduleDateSchema = z.iso
  .date()
  .refine(date => date >= MIN_SCHEDULE_DATE && date <= MAX_SCHEDULE_DATE);

const dailySchema = z.strictObject({
  id: idSchema,
  medicationId: idSchema,
  position: z.int().min(0).lt(MAX_SCHEDULES_PER_MEDICATION),
  type: z.literal('daily'),
  times: createTimesSchema(1, MAX_TIMES_PER_SCHEDULE),
  weekdays: createWeekdaysSchema(0, 0),
  intervalHours: z.null(),
  intervalStartAt: z.null(),
  cycleOnDays: z.null(),
  cycleOffDays: z.null(),
  startDate: scheduleDateSchema,
  endDate: scheduleDateSchema.nullable(),
  totalDoseCount: createCountSchema(MAX_TOTAL_DOSE_COUNT).nullable(),
  amount: doseAmountSchema.nullable(),
});

export const scheduleRecordSchema = z
  .discriminatedUnion('type', [
    dailySchema,
    dailySchema.extend({
      type: z.literal('weekdays'),
      weekdays: createWeekdaysSchema(1, daysInWeek),
    }),
    dailySchema.extend({
      type: z.literal('cycle'),
      cycleOnDays: createCountSchema(MAX_PERIOD_DAYS),
      cycleOffDays: createCountSchema(MAX_PERIOD_DAYS),
    }),
    dailySchema.extend({
      type: z.literal('interval'),
      times: createTimesSchema(1, 1),
      intervalHours: createCountSchema(MAX_PERIOD_DAYS * HOURS_PER_DAY),
      intervalStartAt: z
        .int()
        .min(Date.parse(MIN_SCHEDULE_DATE))
        .max(Date.parse(MAX_SCHEDULE_DATE)),
    }),
    dailySchema.extend({ type: z.literal('prn'), times: createTimesSchema(0, 0) }),
  ])
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    'endDate must not be before startDate',
  );
