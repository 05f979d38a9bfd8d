import { daysInWeek, minutesInHour } from 'date-fns/constants';

import { isInterval, type Schedule } from '../../schedules/schedule';
import { formatAmountInput } from '../amountInput';
import { roundAmount } from '../amounts';
import { getDoseAmount, type Medication } from '../medication';
import {
  createScheduleValues,
  DEFAULT_TIME,
  getScheduleKind,
  type MedicationValues,
  type ScheduleValues,
} from './formValues';

const formatOptionalAmount = (amount: number | null): string =>
  amount === null ? '' : formatAmountInput(amount);

const toRecurrenceValues = (schedule: Schedule): Partial<ScheduleValues> => {
  switch (schedule.type) {
    case 'daily':
      return { times: schedule.times };
    case 'weekdays':
      return { times: schedule.times, weekdays: schedule.weekdays };
    case 'hourInterval':
      return { intervalUnit: 'hours', intervalLength: String(schedule.intervalHours) };
    case 'dayInterval': {
      const { intervalDays, time } = schedule;
      const isInWeeks = intervalDays % daysInWeek === 0;
      return {
        times: [time],
        intervalUnit: isInWeeks ? 'weeks' : 'days',
        intervalLength: String(isInWeeks ? intervalDays / daysInWeek : intervalDays),
      };
    }
    case 'monthly': {
      const { times, monthDays, intervalMonths } = schedule;
      return { times, monthDays, intervalMonths };
    }
    case 'cycle':
      return {
        times: schedule.times,
        cycleOnDays: String(schedule.cycleOnDays),
        cycleOffDays: String(schedule.cycleOffDays),
      };
    case 'taper': {
      const lastStep = schedule.steps.at(-1);
      return {
        times: lastStep?.times ?? [DEFAULT_TIME],
        continuesLastStep: lastStep?.dayCount === null,
        steps: schedule.steps.map(({ amount, times, dayCount }) => ({
          amount: formatAmountInput(amount),
          times,
          dayCount: formatOptionalAmount(dayCount),
        })),
      };
    }
    case 'prn':
      return {};
  }
};

const toEndValues = ({ endDate, totalDoseCount }: Schedule): Partial<ScheduleValues> => {
  if (totalDoseCount !== null) {
    return { endKind: 'count', totalDoseCount: String(totalDoseCount) };
  }
  return endDate === null ? { endKind: 'never' } : { endKind: 'date', endDate };
};

const toScheduleValues = (medication: Medication, schedule: Schedule): ScheduleValues => ({
  ...createScheduleValues(),
  ...toRecurrenceValues(schedule),
  ...toEndValues(schedule),
  scheduleId: schedule.id,
  storedSchedule: schedule,
  kind: getScheduleKind(schedule),
  amount: schedule.type === 'taper' ? '' : formatAmountInput(getDoseAmount(medication, schedule)),
  countsFromLastDose: isInterval(schedule) ? schedule.countsFromLastDose : null,
});

const toGapValues = (hours: number | null): Pick<MedicationValues, 'minGap' | 'minGapUnit'> => {
  const minutes = roundAmount((hours ?? 0) * minutesInHour);
  return Number.isInteger(minutes) && minutes % minutesInHour !== 0
    ? { minGap: String(minutes), minGapUnit: 'minutes' }
    : { minGap: formatOptionalAmount(hours), minGapUnit: 'hours' };
};

export const toMedicationValues = (medication: Medication): MedicationValues => ({
  id: medication.id,
  name: medication.name,
  labelSetId: medication.labelSetId,
  strength: medication.strength ?? '',
  purpose: medication.purpose ?? '',
  doseUnit: medication.doseUnit,
  schedules: medication.schedules.map(schedule => toScheduleValues(medication, schedule)),
  effectiveDate: null,
  instructions: medication.instructions ?? '',
  form: medication.form,
  color: medication.color,
  stockCount: formatOptionalAmount(medication.stockCount),
  refillThreshold: formatOptionalAmount(medication.refillThreshold),
  ...toGapValues(medication.minGapHours),
  maxPerDay: formatOptionalAmount(medication.maxPerDay),
  ringsAsAlarm: medication.ringsAsAlarm === 1,
  alwaysKeepsHomeTime: medication.alwaysKeepsHomeTime === 1,
});
