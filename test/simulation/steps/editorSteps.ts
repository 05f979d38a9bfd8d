import { minutesToMilliseconds } from 'date-fns';
import { isEqual, partition, pickBy, uniq, without } from 'es-toolkit';

import * as app from '../appAdapter';
import type { MedicationTemplate } from '../arbitraries/medicationArbitraries';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { formatTime, getDayNumber, getStartOfDay, parseTime } from '../oracle/localTime';
import {
  isLogged,
  type MedicationModel,
  type RegimenModel,
  type RegimenVersion,
} from '../oracle/model';
import { getVersionAt, updateTimeline } from '../oracle/timeline';
import { checkMovedTime } from '../properties/scheduledDoses';
import {
  advanceClock,
  isSynced,
  openApp,
  runCommand,
  selectByIndex,
  selectMedication,
  TAP_INTERVAL_MS,
  type Simulation,
} from './appControl';
import { buildSchedule, reviseSchedule, type Change } from './buildSchedules';

type Edit = (regimen: RegimenModel, change: Change) => Partial<RegimenModel>;

/** Removes the coming change. One with a dose that was logged in advance applies for an instant. */
const removeComingVersion = (
  { clock, createId, observation }: Simulation,
  medication: MedicationModel,
) => {
  const now = clock.getNow();
  const [regimens, [coming]] = partition(medication.regimens, ({ start }) => start <= now);
  const hasLoggedDose =
    coming &&
    observation.doses.some(
      dose =>
        dose.medicationId === medication.id &&
        isLogged(dose) &&
        Number(dose.scheduledAt) >= coming.start &&
        Number(dose.actedAt) >= coming.savedAt &&
        !dose.isMisdated,
    );
  if (hasLoggedDose) {
    const { regimen } = getVersionAt(regimens, now);
    regimens.push({ ...coming, start: now }, { id: createId(), savedAt: now, start: now, regimen });
  }
  updateTimeline(medication, { regimens });
};

/**
 * A medication has at most one coming change. Another one replaces it, and an edit from now on
 * also applies to the fields that it leaves as they are.
 */
const addVersion = (medication: MedicationModel, version: RegimenVersion) => {
  const pastVersions = medication.regimens.filter(({ start }) => start <= version.savedAt);
  const current = pastVersions.at(-1)?.regimen;
  const comingVersions = medication.regimens.slice(pastVersions.length).map(coming => {
    const changedFields = pickBy(coming.regimen, (value, key) => !isEqual(value, current?.[key]));
    return { ...coming, regimen: { ...version.regimen, ...changedFields } };
  });
  const newVersions = isEqual(version.regimen, current) ? [] : [version];
  updateTimeline(medication, { regimens: [...pastVersions, ...newVersions, ...comingVersions] });
};

/** Saves a regimen, and checks that the editor announced the dose that then comes next. */
const saveRegimen = async (
  simulation: Simulation,
  medication: MedicationModel,
  {
    buildRegimen,
    dayOffset = 0,
  }: { buildRegimen: (change: Change) => RegimenModel; dayOffset?: number },
) => {
  const { redatedPeriods } = medication;
  const announcedDose = await runCommand(simulation, services => {
    const { clock, timeZone: zone } = simulation;
    const savedAt = clock.getNow();
    const plannedDay = dayOffset > 0 ? getDayNumber(savedAt, zone) + dayOffset : undefined;
    const start = plannedDay ? getStartOfDay(plannedDay, zone) : savedAt;
    const regimen = buildRegimen({ savedAt, start, zone });
    const version = { id: simulation.createId(), savedAt, start, plannedDay, regimen };
    if (medication.zones.length === 0) {
      medication.zones = [{ id: simulation.createId(), start, zone, timeZone: zone }];
      simulation.medications.push(medication);
    }
    if (plannedDay) {
      removeComingVersion(simulation, medication);
    }
    addVersion(medication, version);
    return app.saveRegimen(services, medication, version);
  });
  const nextDose = simulation.observation.doses.find(
    dose => dose.medicationId === medication.id && dose.state === 'pending' && !dose.isOptional,
  );
  const isClockSteady = medication.redatedPeriods === redatedPeriods;
  if (
    isSynced(simulation) &&
    isClockSteady &&
    nextDose?.scheduledAt !== announcedDose?.scheduledAt
  ) {
    const message = `The editor announced ${announcedDose?.id}, but the next dose is ${nextDose?.id}`;
    simulation.reportViolation('nextDosePreview', message);
  }
};

const getCurrentRegimen = ({ clock }: Simulation, { regimens }: MedicationModel) =>
  getVersionAt(regimens, clock.getNow()).regimen;

/** Edits the medication `index`, from now or from the day `dayOffset` days after today. */
const editMedication = async (
  simulation: Simulation,
  { index, dayOffset }: { index: number; dayOffset?: number },
  createEdit: (medication: MedicationModel) => Edit,
) => {
  const medication = selectMedication(simulation, index);
  if (medication) {
    const buildRegimen = (change: Change) => {
      const regimen = getCurrentRegimen(simulation, medication);
      return { ...regimen, ...createEdit(medication)(regimen, change) };
    };
    await saveRegimen(simulation, medication, { buildRegimen, dayOffset });
  }
};

const createScheduleId = (simulation: Simulation, medicationId: string) =>
  `${medicationId}-${simulation.createId()}`;

const cancelComingChange = async (simulation: Simulation, { index }: { index: number }) => {
  const medication = selectMedication(simulation, index);
  if (medication) {
    await runCommand(simulation, services => {
      removeComingVersion(simulation, medication);
      return app.cancelComingChange(services, medication.id);
    });
  }
};

export const editorSteps = {
  addMedication: (simulation: Simulation, { template }: { template: MedicationTemplate }) => {
    const { stockCount, refillThreshold, minGapHours, maxPerDay, alwaysKeepsHomeTime } = template;
    const id = `medication${simulation.medications.length}`;
    const medication: MedicationModel = {
      id,
      isDeleted: false,
      regimens: [],
      zones: [],
      segments: [],
      pauses: [],
      redatedPeriods: [],
      keepsHomeTime: false,
      alwaysKeepsHomeTime,
      initialStockCount: stockCount,
      refillThreshold,
      refilledAmount: 0,
    };
    const buildRegimen = (change: Change) => {
      const schedules = template.schedules.map(each =>
        buildSchedule(createScheduleId(simulation, id), each, change),
      );
      return { name: id, doseAmount: 1, minGapHours, maxPerDay, schedules };
    };
    return saveRegimen(simulation, medication, { buildRegimen });
  },

  /** Changes everything but the schedules. */
  editDosage: (simulation: Simulation, step: StepOf<'editDosage'>) =>
    editMedication(simulation, step, () => ({ name, doseAmount }) => ({
      name: `${name}+`,
      doseAmount: doseAmount + 1,
      minGapHours: step.minGapHours,
    })),

  /** Keeps the first `keptCount` schedules, and replaces or removes the others. */
  replaceSchedules: (simulation: Simulation, step: StepOf<'replaceSchedules'>) =>
    editMedication(simulation, step, ({ id }) => ({ schedules }, change) => ({
      schedules: [
        ...schedules.slice(0, Math.max(step.keptCount, 1 - step.templates.length)),
        ...step.templates.map(each =>
          buildSchedule(createScheduleId(simulation, id), each, change),
        ),
      ],
    })),

  reviseSchedule: async (
    simulation: Simulation,
    { template, ...step }: StepOf<'reviseSchedule'>,
  ) => {
    if (step.dayOffset > 0 && template.recurrence.type === 'interval') {
      // The oracle finds the last dose among the listed ones, which a coming change would hide.
      await cancelComingChange(simulation, step);
    }
    await editMedication(simulation, step, ({ id }) => ({ schedules }, change) => {
      const [observed] = simulation.observation.medications.filter(each => each.id === id);
      return {
        schedules: schedules.with(0, reviseSchedule(observed, schedules[0], { template, change })),
      };
    });
  },

  /** Moves one time of the first schedule, in one save or in two. */
  moveTime: async (simulation: Simulation, step: StepOf<'moveTime'>) => {
    const medication = selectMedication(simulation, step.index);
    const schedule = medication && getCurrentRegimen(simulation, medication).schedules[0];
    if (!schedule || ['taper', 'prn', 'interval'].includes(schedule.type)) {
      return;
    }
    const oldTime = String(selectByIndex(schedule.times, step.index));
    const newTime = formatTime(parseTime(oldTime) + minutesToMilliseconds(step.minutes));
    const keptTimes = without(schedule.times, oldTime);
    const interimTimes = {
      together: [],
      addFirst: [...schedule.times, newTime],
      removeFirst: keptTimes,
    }[step.saveOrder];
    await openApp(simulation);
    const before = simulation.observation;
    for (const times of [interimTimes, [...keptTimes, newTime]].filter(
      ({ length }) => length > 0,
    )) {
      await advanceClock(simulation, TAP_INTERVAL_MS);
      await editMedication(simulation, step, () => ({ schedules }) => ({
        schedules: schedules.with(0, { ...schedule, times: uniq(times).sort() }),
      }));
    }
    if (isSynced(simulation)) {
      checkMovedTime(simulation, before, { scheduleId: schedule.id, time: oldTime });
    }
  },

  cancelComingChange,
};
