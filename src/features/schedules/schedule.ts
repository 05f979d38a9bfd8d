import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  monthsInYear,
} from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_AMOUNT } from '../../shared/database/schema';
import { addCalendarDays, type CalendarDate } from '../../shared/time/calendarDate';

export const HOURS_PER_DAY = 24;
export const MAX_DAYS_PER_MONTH = 31;
export const MAX_TIMES_PER_SCHEDULE = 24;
/** Also the limit of the steps of a taper. */
export const MAX_SCHEDULES_PER_MEDICATION = 50;
/** The limit of an interval, of a step of a taper, and of each of the two phases of a cycle. */
export const MAX_PERIOD_DAYS = 366;
export const MAX_TOTAL_DOSE_COUNT = 5000;

const isStrictlyAscending = (values: (string | number)[]): boolean =>
  values.every((value, index) => index === 0 || (values[index - 1] ?? value) < value);

const createCountSchema = (max: number) => z.int().min(1).max(max);

const createDaysSchema = (max: number) =>
  z.array(createCountSchema(max)).min(1).refine(isStrictlyAscending);

const amountSchema = z.number().positive().max(MAX_AMOUNT);
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
const timesSchema = z
  .array(timeSchema)
  .min(1)
  .max(MAX_TIMES_PER_SCHEDULE)
  .refine(isStrictlyAscending);

const taperStepSchema = z.object({
  amount: amountSchema,
  times: timesSchema,
  /** Null for a last step that never ends. */
  dayCount: createCountSchema(MAX_PERIOD_DAYS).nullable(),
});

const baseSchema = z.object({
  /** Stays the same in every regimen that continues the schedule. */
  id: z.string().min(1).max(200),
  /** Overrides the regimen's `doseAmount`. */
  amount: amountSchema.nullable().default(null),
  startDate: z.iso.date(),
  /** Inclusive. */
  endDate: z.iso.date().nullable().default(null),
  /** The schedule ends after this many doses since `startDate`, whatever their outcome. */
  totalDoseCount: createCountSchema(MAX_TOTAL_DOSE_COUNT).nullable().default(null),
  /** Doses that follow `totalDoseCount`, in place of those that were not taken. */
  addedDoseCount: z.int().min(0).default(0),
});

/** The one definition of a schedule, for the editor, the database and the backup. */
export const scheduleSchema = z
  .discriminatedUnion('type', [
    baseSchema.extend({ type: z.literal('daily'), times: timesSchema }),
    baseSchema.extend({
      type: z.literal('weekdays'),
      times: timesSchema,
      /** Monday is 1. */
      weekdays: createDaysSchema(daysInWeek),
    }),
    baseSchema.extend({
      type: z.literal('hourInterval'),
      intervalHours: createCountSchema(MAX_PERIOD_DAYS * HOURS_PER_DAY),
      firstDoseAt: z.int(),
      /** The instant from which the interval counts since its length changed. */
      anchorAt: z.int().nullable().default(null),
      countsFromLastDose: z.boolean().default(false),
    }),
    baseSchema.extend({
      type: z.literal('dayInterval'),
      intervalDays: createCountSchema(MAX_PERIOD_DAYS),
      time: timeSchema,
      /** The date from which the interval counts since its length changed. */
      anchorDate: z.iso.date().nullable().default(null),
      countsFromLastDose: z.boolean().default(false),
    }),
    baseSchema.extend({
      type: z.literal('cycle'),
      times: timesSchema,
      cycleOnDays: createCountSchema(MAX_PERIOD_DAYS),
      cycleOffDays: createCountSchema(MAX_PERIOD_DAYS),
    }),
    baseSchema.extend({
      type: z.literal('monthly'),
      times: timesSchema,
      /** A day that a month lacks falls on its last day. */
      monthDays: createDaysSchema(MAX_DAYS_PER_MONTH),
      /** Counted from the month of the first dose. */
      intervalMonths: createCountSchema(monthsInYear),
    }),
    baseSchema.extend({
      type: z.literal('taper'),
      steps: z
        .array(taperStepSchema)
        .min(1)
        .max(MAX_SCHEDULES_PER_MEDICATION)
        .refine(steps => steps.slice(0, -1).every(step => step.dayCount !== null)),
    }),
    baseSchema.extend({ type: z.literal('prn') }),
  ])
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    'endDate must not be before startDate',
  );

export type Schedule = z.output<typeof scheduleSchema>;
export type ScheduleType = Schedule['type'];
export type ScheduleOf<Type extends ScheduleType> = Extract<Schedule, { type: Type }>;
export type IntervalSchedule = ScheduleOf<'hourInterval' | 'dayInterval'>;

export const isInterval = (schedule: Schedule): schedule is IntervalSchedule =>
  schedule.type === 'hourInterval' || schedule.type === 'dayInterval';

export const countsFromLastDose = (schedule: Schedule): boolean =>
  isInterval(schedule) && schedule.countsFromLastDose;

/** Returns the time after which the dose times of `schedule` recur. No usual gap is longer. */
export const getPeriodMs = (schedule: Schedule): number => {
  switch (schedule.type) {
    case 'daily':
    case 'taper':
    case 'prn':
      return millisecondsInDay;
    case 'weekdays':
      return daysInWeek * millisecondsInDay;
    case 'hourInterval':
      return schedule.intervalHours * millisecondsInHour;
    case 'dayInterval':
      return schedule.intervalDays * millisecondsInDay;
    case 'cycle':
      return (schedule.cycleOnDays > 1 ? 1 : schedule.cycleOffDays + 1) * millisecondsInDay;
    case 'monthly':
      return schedule.intervalMonths * MAX_DAYS_PER_MONTH * millisecondsInDay;
  }
};

/** Returns `endDate` or the last date of a taper. Null when no date ends `schedule`. */
export const getEndDate = (schedule: Schedule): CalendarDate | null =>
  schedule.type === 'taper' && schedule.steps.every(step => step.dayCount !== null)
    ? addCalendarDays(schedule.startDate, sumBy(schedule.steps, step => step.dayCount ?? 0) - 1)
    : schedule.endDate;

/** Returns false when the user has given the series another first dose. */
export const hasSameStart = (first: Schedule, second: Schedule): boolean =>
  first.type === 'hourInterval' && second.type === 'hourInterval'
    ? first.firstDoseAt === second.firstDoseAt
    : first.startDate === second.startDate;
