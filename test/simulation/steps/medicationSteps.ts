import { remove } from 'es-toolkit';

import {
  deleteMedication,
  saveMedication,
  setMedicationStatus,
} from '../../../src/features/medications/medicationCommands';
import { refillStock } from '../../../src/features/medications/stock';
import type { Schedule } from '../../../src/features/schedules/schedule';
import { buildMedication } from '../../support/builders';
import type { MedicationTemplate, ScheduleTemplate } from '../medicationArbitraries';
import { getLocalDate, toInstant } from '../oracle';
import type { MedicationModel } from '../simulationState';
import type { StepOf } from '../stepArbitraries';
import { openAppAndRun, selectByIndex, type Simulation } from './appControl';

const buildSchedule = ({ clock, timeZone }: Simulation, id: string, template: ScheduleTemplate) => {
  const { recurrence, startDayOffset, durationDays, totalDoseCount, amount } = template;
  const getDate = (dayOffset: number) => getLocalDate(clock.getNow(), timeZone, dayOffset);
  const startDate = getDate(startDayOffset);
  const [firstTime] = template.times;
  return {
    ...recurrence,
    id,
    times: recurrence.type === 'prn' ? [] : [...template.times].sort(),
    startDate,
    endDate: durationDays === null ? null : getDate(startDayOffset + durationDays),
    totalDoseCount,
    amount,
    ...(recurrence.type === 'interval' && {
      times: [firstTime],
      intervalStartAt: toInstant(startDate, firstTime, timeZone),
    }),
  } as Schedule;
};

export const selectMedication = (simulation: Simulation, index: number, status = 'active') =>
  selectByIndex(
    simulation.medications.filter(medication => medication.status === status),
    index,
  );

export const saveSchedules = (
  simulation: Simulation,
  medication: MedicationModel,
  schedules: Schedule[],
) =>
  openAppAndRun(simulation, services => {
    const { input } = medication;
    medication.input = { ...input, schedules, initialStockCount: input.stockCount };
    medication.editDates.push(getLocalDate(services.clock.getNow(), simulation.timeZone));
    return saveMedication(services, medication.input);
  });

export const medicationSteps = {
  addMedication: (simulation: Simulation, { template }: { template: MedicationTemplate }) =>
    openAppAndRun(simulation, services => {
      const id = `medication${simulation.medications.length}`;
      const schedules = template.schedules.map((scheduleTemplate, position) =>
        buildSchedule(simulation, `${id}-${position}`, scheduleTemplate),
      );
      const input = buildMedication({ ...template, id, name: id, schedules });
      simulation.medications.push({ input, status: 'active', refilledAmount: 0, editDates: [] });
      return saveMedication(services, input);
    }),

  /** Keeps the first `keptCount` schedules, and replaces or removes the others. */
  editSchedules: async (simulation: Simulation, step: StepOf<'editSchedules'>) => {
    const medication = selectMedication(simulation, step.index);
    if (medication && step.keptCount + step.templates.length > 0) {
      const { id, schedules } = medication.input;
      const keptSchedules = schedules.slice(0, step.keptCount);
      const newSchedules = step.templates.map((template, offset) =>
        buildSchedule(simulation, `${id}-${keptSchedules.length + offset}`, template),
      );
      await saveSchedules(simulation, medication, [...keptSchedules, ...newSchedules]);
    }
  },

  setStatus: async (simulation: Simulation, { index, status }: StepOf<'setStatus'>) => {
    const medication = selectMedication(
      simulation,
      index,
      status === 'active' ? 'archived' : 'active',
    );
    if (medication) {
      const medicationId = medication.input.id;
      await openAppAndRun(simulation, services => {
        medication.status = status;
        if (status !== 'deleted') {
          return setMedicationStatus(services, { medicationId, status });
        }
        remove(simulation.loggedDoses, dose => dose.medicationId === medicationId);
        return deleteMedication(services, medicationId);
      });
    }
  },

  refill: async (simulation: Simulation, { index, amount }: StepOf<'refill'>) => {
    const medication = selectMedication(simulation, index);
    if (medication && medication.input.stockCount !== null) {
      medication.refilledAmount += amount;
      const input = { medicationId: medication.input.id, amount };
      await openAppAndRun(simulation, services => refillStock(services, input));
    }
  },
};
