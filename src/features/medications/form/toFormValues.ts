import { range as listIntegers } from 'es-toolkit';

import { type Schedule } from '../../schedules/schedule';
import { formatAmountInput } from '../amountInput';
import { roundAmount } from '../amounts';
import type { Medication } from '../medication';
import { createScheduleValues, type MedicationValues, type ScheduleValues } from './formValues';

const DENOMINATORS = listIntegers(2, 100);

/** Formats an amount that decimals cannot express as a fraction, so "1/3" is saved unchanged. */
const formatExactAmount = (amount: number): string => {
  if (roundAmount(amount) === amount) {
    return formatAmountInput(amount);
  }
  const whole = Math.floor(amount);
  for (const denominator of DENOMINATORS) {
    const numerator = Math.round((amount - whole) * denominator);
    if (whole + numerator / denominator === amount) {
      return whole === 0 ? `${numerator}/${denominator}` : `${whole} ${numerator}/${denominator}`;
    }
  }
  return formatAmountInput(amount);
};

const formatOptionalAmount = (amount: number | null): string =>
  amount === null ? '' : formatExactAmount(amount);

const toRecurrenceValues = (schedule: Schedule): Partial<ScheduleValues> => {
  const times = 'times' in schedule ? schedule.times : [];
  switch (schedule.type) {
    case 'daily':
      return { times };
    case 'weekdays':
      return { times, weekdays: schedule.weekdays };
    case 'cycle':
      return {
        times,
        cycleOnDays: String(schedule.cycleOnDays),
        cycleOffDays: String(schedule.cycleOffDays),
      };
    case 'dayInterval':
      return {
        times: [schedule.time],
        intervalUnit: 'days',
        intervalLength: String(schedule.intervalDays),
      };
    default:
      return {};
  }
};

const toEndValues = ({ endDate, totalDoseCount }: Schedule): Partial<ScheduleValues> => {
  if (totalDoseCount !== null) {
    return { endKind: 'count', totalDoseCount: String(totalDoseCount) };
  }
  return endDate === null ? { endKind: 'never' } : { endKind: 'date', endDate };
};

export const toScheduleValues = (schedule: Schedule): ScheduleValues => ({
  ...createScheduleValues(schedule.startDate),
  ...toRecurrenceValues(schedule),
  ...toEndValues(schedule),
  scheduleId: schedule.id,
  type: schedule.type,
  amount: formatOptionalAmount(schedule.amount),
});

export const toMedicationValues = (medication: Medication): MedicationValues => {
  const stockCount = medication.stockCount === null ? null : roundAmount(medication.stockCount);
  return {
    id: medication.id,
    name: medication.name,
    labelSetId: medication.labelSetId,
    strength: medication.strength ?? '',
    form: medication.form,
    doseAmount: formatExactAmount(medication.doseAmount),
    doseUnit: medication.doseUnit,
    schedules: medication.schedules.map(toScheduleValues),
    minGapHours: formatOptionalAmount(medication.minGapHours),
    maxPerDay: formatOptionalAmount(medication.maxPerDay),
    stockCount: formatOptionalAmount(stockCount),
    initialStockCount: stockCount,
    refillThreshold: formatOptionalAmount(medication.refillThreshold),
    notes: medication.instructions ?? '',
  };
};
