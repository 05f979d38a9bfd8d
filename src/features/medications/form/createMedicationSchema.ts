import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { MAX_NAME_LENGTH, toSqlBoolean } from '../../../shared/database/schema';
import { i18n } from '../../../shared/i18n/i18n';
import { addCalendarDays, type CalendarDate } from '../../../shared/time/calendarDate';
import { HOURS_PER_DAY, MAX_PERIOD_DAYS, type Schedule } from '../../schedules/schedule';
import { amountSchema, quantitySchema } from '../amountInput';
import { roundAmount } from '../amounts';
import { getDoseAmount, type Medication } from '../medication';
import { getMinGapMs } from '../regimen';
import { createScheduleSchema } from './createScheduleSchema';
import {
  allowBlank,
  createFieldParser,
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  isBlank,
} from './fieldSchemas';
import type { MedicationValues } from './formValues';
import { getChangeDate } from './scheduleStart';

const MAX_INSTRUCTIONS_LENGTH = 2000;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).refine(name => !isBlank(name), {
  error: () => i18n.t('editor:errors.nameRequired'),
});
const shortTextSchema = allowBlank(createTextSchema(MAX_NAME_LENGTH));
const instructionsSchema = allowBlank(createTextSchema(MAX_INSTRUCTIONS_LENGTH));
const optionalAmountSchema = allowBlank(amountSchema);
const optionalQuantitySchema = allowBlank(quantitySchema);
const thresholdWithoutStockSchema = optionalQuantitySchema.refine(value => value === null, {
  error: () => i18n.t('editor:errors.stockRequired'),
});
export const minGapHoursSchemas = {
  hours: allowBlank(
    amountSchema.refine(hours => hours <= MAX_PERIOD_DAYS * HOURS_PER_DAY, {
      error: () => i18n.t('editor:errors.gapTooLong', { maxDays: MAX_PERIOD_DAYS }),
    }),
  ),
  minutes: allowBlank(
    createIntegerSchema(MAX_PERIOD_DAYS * minutesInDay).transform(count => count / minutesInHour),
  ),
};

export const getMaxEffectiveDate = (today: CalendarDate): CalendarDate =>
  addCalendarDays(today, MAX_PERIOD_DAYS);

const createEffectiveDateSchema = (today: CalendarDate, hasNewUnit: boolean) =>
  dateSchema
    .refine(date => date <= getMaxEffectiveDate(today), i18n.t('editor:errors.changeTooLate'))
    .refine(() => !hasNewUnit, i18n.t('editor:errors.laterUnit'));

/**
 * Makes the first amount of `schedules` the regimen's `doseAmount`. While no amount is edited, the
 * stored split between the regimen and its schedules stays, so that Save adds no regimen.
 */
const extractDoseAmount = (
  schedules: Schedule[],
  stored: Medication | undefined,
): Pick<Medication, 'doseAmount' | 'schedules'> => {
  const amounts = schedules.map(({ amount }) => amount);
  const storedAmounts = stored?.schedules.map(schedule =>
    schedule.type === 'taper' ? null : roundAmount(getDoseAmount(stored, schedule)),
  );
  if (stored && isEqual(amounts, storedAmounts)) {
    return {
      doseAmount: stored.doseAmount,
      schedules: schedules.map((schedule, index) => ({
        ...schedule,
        amount: stored.schedules[index]?.amount ?? null,
      })),
    };
  }
  const doseAmount = amounts.find(amount => amount !== null) ?? stored?.doseAmount ?? 1;
  return {
    doseAmount,
    schedules: schedules.map(schedule =>
      schedule.amount === doseAmount ? { ...schedule, amount: null } : schedule,
    ),
  };
};

/** Parses `MedicationValues` as a `MedicationInput`. `stored` is what the editor opened with. */
export const createMedicationSchema = (today: CalendarDate, stored?: Medication) =>
  z.custom<MedicationValues>().transform((values, context) => {
    const parseField = createFieldParser(values, context);
    const { id, labelSetId, form, color, doseUnit } = values;
    const changeDate = getChangeDate(values.effectiveDate, today);
    const hasNewUnit = stored !== undefined && doseUnit !== stored.doseUnit;
    const storedStockCount = stored?.stockCount ?? null;
    const minGapHours = parseField('minGap', minGapHoursSchemas[values.minGapUnit]);
    const scheduleSchema = createScheduleSchema({
      changeDate,
      minGapMs: getMinGapMs({ minGapHours }),
    });
    const schedules = parseField('schedules', z.array(scheduleSchema));
    const fields = {
      id,
      labelSetId,
      form,
      color,
      doseUnit,
      minGapHours,
      name: parseField('name', nameSchema),
      strength: parseField('strength', shortTextSchema),
      purpose: parseField('purpose', shortTextSchema),
      instructions: parseField('instructions', instructionsSchema),
      maxPerDay: parseField('maxPerDay', optionalAmountSchema),
      stockCount: parseField('stockCount', optionalQuantitySchema),
      initialStockCount: storedStockCount === null ? null : roundAmount(storedStockCount),
      refillThreshold: parseField(
        'refillThreshold',
        isBlank(values.stockCount) ? thresholdWithoutStockSchema : optionalQuantitySchema,
      ),
      ringsAsAlarm: toSqlBoolean(values.ringsAsAlarm),
      alwaysKeepsHomeTime: toSqlBoolean(values.alwaysKeepsHomeTime),
      effectiveDate:
        changeDate === today
          ? null
          : parseField('effectiveDate', createEffectiveDateSchema(today, hasNewUnit)),
      isCorrection: false,
    };
    return context.issues.length > 0
      ? z.NEVER
      : { ...fields, ...extractDoseAmount(schedules, stored) };
  });
