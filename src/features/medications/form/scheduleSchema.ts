import { z } from 'zod';

import { i18n } from '../../../shared/i18n/i18n';
import { getStartOfDate } from '../../../shared/time/calendarDate';
import { setClockTime, type ClockTime } from '../../../shared/time/clockTime';
import {
  HOURS_PER_DAY,
  MAX_PERIOD_DAYS,
  MAX_TOTAL_DOSE_COUNT,
  type Recurrence,
  type Schedule,
} from '../../schedules/schedule';
import { amountSchema } from '../amountInput';
import { allowBlank, createIntegerSchema } from './fieldSchemas';
import { DEFAULT_TIME, type ScheduleValues } from './formValues';

/** Parses one field. A failure adds an issue to that field, which fails the whole schedule. */
type ParseField = <Output>(name: keyof ScheduleValues, schema: z.ZodType<Output>) => Output;

const intervalMessage = i18n.t('editor:errors.interval', { maxDays: MAX_PERIOD_DAYS });
const intervalHoursSchemas = {
  hours: createIntegerSchema(MAX_PERIOD_DAYS * HOURS_PER_DAY, intervalMessage),
  days: createIntegerSchema(MAX_PERIOD_DAYS, intervalMessage).transform(
    dayCount => dayCount * HOURS_PER_DAY,
  ),
};
const weekdaysSchema = z.array(z.number()).min(1, i18n.t('editor:errors.weekdaysRequired'));
const cycleDaysSchema = createIntegerSchema(MAX_PERIOD_DAYS);
const doseCountSchema = createIntegerSchema(MAX_TOTAL_DOSE_COUNT);
const optionalAmountSchema = allowBlank(amountSchema);

const createEndDateSchema = ({ startDate }: ScheduleValues) =>
  z
    .string(i18n.t('editor:errors.endDateRequired'))
    .refine(endDate => endDate >= startDate, i18n.t('editor:errors.endBeforeStart'));

const parseRecurrence = (
  { type, times, startDate, intervalUnit }: ScheduleValues,
  parseField: ParseField,
): Recurrence & { times: ClockTime[] } => {
  switch (type) {
    case 'daily':
      return { type, times };
    case 'weekdays':
      return { type, times, weekdays: parseField('weekdays', weekdaysSchema) };
    case 'cycle':
      return {
        type,
        times,
        cycleOnDays: parseField('cycleOnDays', cycleDaysSchema),
        cycleOffDays: parseField('cycleOffDays', cycleDaysSchema),
      };
    case 'interval': {
      const [firstTime = DEFAULT_TIME] = times;
      return {
        type,
        times: [firstTime],
        intervalHours: parseField('intervalLength', intervalHoursSchemas[intervalUnit]),
        intervalStartAt: setClockTime(getStartOfDate(startDate), firstTime),
      };
    }
    case 'prn':
      return { type, times: [] };
  }
};

/** Validates only the fields that `type` and `endKind` show, so a hidden field never blocks Save. */
export const scheduleSchema = z.custom<ScheduleValues>().transform((values, context): Schedule => {
  const parseField: ParseField = (name, schema) => {
    const result = schema.safeParse(values[name]);
    if (result.success) {
      return result.data;
    }
    context.addIssue({ code: 'custom', path: [name], message: result.error.issues[0]?.message });
    return z.NEVER;
  };
  const { scheduleId, startDate } = values;
  const endKind = values.type === 'prn' ? 'never' : values.endKind;
  return {
    ...parseRecurrence(values, parseField),
    id: scheduleId,
    startDate,
    endDate: endKind === 'date' ? parseField('endDate', createEndDateSchema(values)) : null,
    totalDoseCount: endKind === 'count' ? parseField('totalDoseCount', doseCountSchema) : null,
    amount: parseField('amount', optionalAmountSchema),
  };
});
