import { daysInWeek, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { i18n } from '../../../shared/i18n/i18n';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { hasSlack } from '../../schedules/doseFrequency';
import {
  HOURS_PER_DAY,
  MAX_PERIOD_DAYS,
  MAX_TOTAL_DOSE_COUNT,
  scheduleSchema,
  type Schedule,
} from '../../schedules/schedule';
import { amountSchema } from '../amountInput';
import {
  createFieldParser,
  createIntegerSchema,
  dateSchema,
  type FieldParser,
} from './fieldSchemas';
import type { ScheduleValues, StepValues } from './formValues';
import { getFirstDoseAt, getIntervalTime, getStartDate } from './scheduleStart';

type ScheduleContext = { changeDate: CalendarDate; minGapMs: number };
type ParseField = FieldParser<ScheduleValues>;

const HOURS_BY_UNIT = { hours: 1, days: HOURS_PER_DAY, weeks: daysInWeek * HOURS_PER_DAY };

export const dayCountSchema = createIntegerSchema(MAX_PERIOD_DAYS);
const doseCountSchema = createIntegerSchema(MAX_TOTAL_DOSE_COUNT);
const intervalLengthSchemas = {
  hours: createIntegerSchema(MAX_PERIOD_DAYS * HOURS_PER_DAY),
  days: dayCountSchema,
  weeks: createIntegerSchema(Math.floor(MAX_PERIOD_DAYS / daysInWeek)),
};
const daysSchema = z.array(z.int()).min(1, { error: () => i18n.t('editor:errors.daysRequired') });
const stepsSchema = z.array(
  z.object({
    amount: amountSchema,
    times: z.array(z.string()),
    dayCount: dayCountSchema.nullable(),
  }),
);
const openEndedStepsSchema = z.preprocess(
  (steps: StepValues[]) =>
    steps.map((step, index) => (index === steps.length - 1 ? { ...step, dayCount: null } : step)),
  stepsSchema,
);

const parseInterval = (
  values: ScheduleValues,
  parseField: ParseField,
  { changeDate, minGapMs }: ScheduleContext,
): Partial<Schedule> => {
  const { intervalUnit } = values;
  const intervalHours =
    parseField('intervalLength', intervalLengthSchemas[intervalUnit]) * HOURS_BY_UNIT[intervalUnit];
  const frequency = {
    dailyCount: HOURS_PER_DAY / intervalHours,
    usualGapMs: intervalHours * millisecondsInHour,
  };
  const countsFromLastDose = values.countsFromLastDose ?? !hasSlack(minGapMs, frequency);
  if (intervalHours % HOURS_PER_DAY === 0) {
    const intervalDays = intervalHours / HOURS_PER_DAY;
    return { type: 'dayInterval', intervalDays, time: getIntervalTime(values), countsFromLastDose };
  }
  const firstDoseAt = getFirstDoseAt(values, changeDate);
  return { type: 'hourInterval', intervalHours, firstDoseAt, countsFromLastDose };
};

const parseRecurrence = (
  values: ScheduleValues,
  parseField: ParseField,
  context: ScheduleContext,
): Partial<Schedule> => {
  const { kind: type, times, intervalMonths } = values;
  switch (type) {
    case 'daily':
      return { type, times };
    case 'weekdays':
      return { type, times, weekdays: parseField('weekdays', daysSchema) };
    case 'interval':
      return parseInterval(values, parseField, context);
    case 'monthly':
      return { type, times, intervalMonths, monthDays: parseField('monthDays', daysSchema) };
    case 'cycle':
      return {
        type,
        times,
        cycleOnDays: parseField('cycleOnDays', dayCountSchema),
        cycleOffDays: parseField('cycleOffDays', dayCountSchema),
      };
    case 'taper':
      return {
        type,
        steps: parseField('steps', values.continuesLastStep ? openEndedStepsSchema : stepsSchema),
      };
    case 'prn':
      return { type };
  }
};

const createEndDateSchema = (startDate: CalendarDate) =>
  dateSchema.refine(endDate => endDate >= startDate, i18n.t('editor:errors.endBeforeStart'));

/** Parses `ScheduleValues` as a `Schedule`, which has an `amount` unless it is a taper. */
export const createScheduleSchema = (scheduleContext: ScheduleContext) =>
  z.custom<ScheduleValues>().transform((values, context): Schedule => {
    const parseField = createFieldParser(values, context);
    const { kind } = values;
    const startDate = getStartDate(values, scheduleContext.changeDate);
    if (startDate === values.startDate) {
      parseField('startDate', dateSchema);
    }
    const endKind = kind === 'prn' || kind === 'taper' ? 'never' : values.endKind;
    const fields = {
      ...values.storedSchedule,
      ...parseRecurrence(values, parseField, scheduleContext),
      id: values.scheduleId,
      amount: kind === 'taper' ? null : parseField('amount', amountSchema),
      startDate,
      endDate: endKind === 'date' ? parseField('endDate', createEndDateSchema(startDate)) : null,
      totalDoseCount: endKind === 'count' ? parseField('totalDoseCount', doseCountSchema) : null,
    };
    return context.issues.length > 0 ? z.NEVER : scheduleSchema.parse(fields);
  });
