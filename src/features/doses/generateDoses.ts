import type { InstantRange } from '../../shared/time/calendarDate';
import { getDoseAmount, type Medication } from '../medications/medication';
import { generateOccurrences } from '../schedules/generateOccurrences';
import type { NamedScheduledDose, ScheduledDose } from './dose';

export type Regimen = Pick<Medication, 'id' | 'schedules' | 'doseAmount' | 'doseUnit' | 'strength'>;

/** Returns the pending doses that the schedules of `regimen` ask for in `range`, by schedule. */
export const generateDoses = (
  regimen: Regimen,
  range: InstantRange,
  maxCountPerSchedule?: number,
): ScheduledDose[] =>
  regimen.schedules.flatMap(schedule => {
    const amount = getDoseAmount(regimen, schedule);
    return generateOccurrences(schedule, range, maxCountPerSchedule).map(occurrence => ({
      id: occurrence.key,
      medicationId: regimen.id,
      date: occurrence.date,
      scheduledAt: occurrence.scheduledAt,
      actedAt: null,
      amount,
      scheduledAmount: amount,
      unit: regimen.doseUnit,
      strength: regimen.strength,
      state: 'pending',
      snoozedUntil: null,
      notificationId: null,
      overdoseFlag: 0,
      deductedStock: 0,
      isOptional: 0,
    }));
  });

export const generateNamedDoses = (
  medication: Medication,
  range: InstantRange,
  maxCountPerSchedule?: number,
): NamedScheduledDose[] =>
  generateDoses(medication, range, maxCountPerSchedule).map(dose => ({
    name: medication.name,
    form: medication.form,
    ...dose,
  }));
