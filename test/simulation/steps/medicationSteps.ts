import { minutesToMilliseconds } from 'date-fns';
import { uniq, without } from 'es-toolkit';

import * as app from '../appAdapter';
import type { MedicationTemplate, ScheduleTemplate } from '../arbitraries/medicationArbitraries';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { formatTime, getDayNumber, parseTime, toInstant } from '../oracle/localTime';
import { getSegmentAt } from '../oracle/model';
import type { MedicationModel, RegimenModel, ScheduleModel } from '../oracle/model';
import { isSynced, openAppAndRun, selectByIndex, type Simulation } from './appControl';

const buildSchedule = ({ clock, timeZone }: Simulation, id: string, template: ScheduleTemplate) => {
  const { recurrence, startDayOffset, durationDays, totalDoseCount, amount } = template;
  const firstDay = getDayNumber(clock.getNow(), timeZone) + startDayOffset;
  const [firstTime] = template.times;
  return {
    ...recurrence,
    id,
    times: recurrence.type === 'prn' ? [] : [...template.times].sort(),
    firstDay,
    lastDay: firstDay + (durationDays ?? Infinity),
    totalDoseCount,
    amount,
    ...(recurrence.type === 'interval' && {
      times: [firstTime],
      intervalStartAt: toInstant(firstDay, firstTime, timeZone),
    }),
  } as ScheduleModel;
};

export const selectMedication = (simulation: Simulation, index: number, status = 'active') =>
  selectByIndex(
    simulation.medications.filter(medication => medication.status === status),
    index,
  );

const getRegimen = ({ clock }: Simulation, medication: MedicationModel) =>
  getSegmentAt(medication, clock.getNow()).regimen;

/** Saves `regimen`, and checks that the editor announced the dose that then comes next. */
const saveRegimen = async (
  simulation: Simulation,
  medication: MedicationModel,
  regimen: RegimenModel,
) => {
  const { clock, timeZone: zone } = simulation;
  let dueDoseIds: string[] = [];
  const announcedAt = await openAppAndRun(simulation, async services => {
    const start = clock.getNow();
    const nextDoseAt = await app.previewRegimen(services, medication, regimen);
    dueDoseIds = simulation.observation.doses
      .filter(dose => Number(dose.scheduledAt) < start)
      .map(({ id }) => id);
    medication.segments = [...medication.segments, { start, cause: 'edit', regimen, zone }];
    simulation.medications = uniq([...simulation.medications, medication]);
    await app.saveRegimen(services, medication, regimen);
    return nextDoseAt;
  });
  const nextDose = simulation.observation.medications
    .find(({ id }) => id === medication.id)
    ?.doses.find(dose => dose.state === 'pending' && !dueDoseIds.includes(dose.id));
  if (isSynced(simulation) && nextDose && nextDose.scheduledAt !== announcedAt) {
    simulation.reportViolation(
      'nextDosePreview',
      `The editor announced ${announcedAt}, not ${nextDose.id}`,
    );
  }
};

export const medicationSteps = {
  addMedication: (simulation: Simulation, { template }: { template: MedicationTemplate }) => {
    const { stockCount, refillThreshold, minGapHours, maxPerDay } = template;
    const id = `medication${simulation.medications.length}`;
    const schedules = template.schedules.map((scheduleTemplate, index) =>
      buildSchedule(simulation, `${id}-${index}`, scheduleTemplate),
    );
    return saveRegimen(
      simulation,
      {
        id,
        status: 'active',
        segments: [],
        pauses: [],
        initialStockCount: stockCount,
        refillThreshold,
        refilledAmount: 0,
      },
      { name: id, doseAmount: 1, minGapHours, maxPerDay, schedules },
    );
  },

  /** Keeps the first `keptCount` schedules, and replaces or removes the others. */
  editSchedules: async (simulation: Simulation, step: StepOf<'editSchedules'>) => {
    const medication = selectMedication(simulation, step.index);
    if (medication && step.keptCount + step.templates.length > 0) {
      const regimen = getRegimen(simulation, medication);
      const newSchedules = step.templates.map((template, index) =>
        buildSchedule(
          simulation,
          `${medication.id}-${medication.segments.length}.${index}`,
          template,
        ),
      );
      const schedules = [...regimen.schedules.slice(0, step.keptCount), ...newSchedules];
      await saveRegimen(simulation, medication, { ...regimen, schedules });
    }
  },

  rename: async (simulation: Simulation, { index }: StepOf<'rename'>) => {
    const medication = selectMedication(simulation, index);
    if (medication) {
      const regimen = getRegimen(simulation, medication);
      await saveRegimen(simulation, medication, { ...regimen, name: `${regimen.name}+` });
    }
  },

  /** Moves one time of the first schedule. */
  moveTime: async (simulation: Simulation, { index, minutes }: StepOf<'moveTime'>) => {
    const medication = selectMedication(simulation, index);
    if (!medication) {
      return;
    }
    const regimen = getRegimen(simulation, medication);
    const [schedule, ...otherSchedules] = regimen.schedules;
    const oldTime = selectByIndex(schedule.times, index);
    if (oldTime && schedule.type !== 'interval') {
      const newTime = formatTime(parseTime(oldTime) + minutesToMilliseconds(minutes));
      const times = uniq([...without(schedule.times, oldTime), newTime]).sort();
      const schedules = [{ ...schedule, times }, ...otherSchedules];
      await saveRegimen(simulation, medication, { ...regimen, schedules });
    }
  },

  setStatus: async (simulation: Simulation, { index, status }: StepOf<'setStatus'>) => {
    const medication = selectMedication(
      simulation,
      index,
      status === 'active' ? 'archived' : 'active',
    );
    if (medication) {
      await openAppAndRun(simulation, services => {
        const now = services.clock.getNow();
        medication.status = status;
        medication.pauses =
          status === 'active'
            ? medication.pauses.map(({ start, end }) => ({ start, end: Math.min(end, now) }))
            : [...medication.pauses, { start: now, end: Infinity }];
        return status === 'deleted'
          ? app.deleteMedication(services, medication.id)
          : app.setMedicationStatus(services, { medicationId: medication.id, status });
      });
    }
  },

  refill: async (simulation: Simulation, { index, amount }: StepOf<'refill'>) => {
    const medication = selectMedication(simulation, index);
    if (medication && medication.initialStockCount !== null) {
      await openAppAndRun(simulation, services => {
        medication.refilledAmount += amount;
        return app.refillStock(services, { medicationId: medication.id, amount });
      });
    }
  },
};
