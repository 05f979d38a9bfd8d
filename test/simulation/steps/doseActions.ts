import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';

import * as app from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { EARLY_TAKE_WINDOW_MS } from '../oracle/dueTimes';
import { getDayPeriod, roundDown } from '../oracle/localTime';
import { isLogged, type ListedDose } from '../oracle/model';
import type { Simulation } from './appControl';

type DoseAction = {
  isOffered: (dose: ListedDose, simulation: Simulation) => boolean;
  run: (simulation: Simulation, dose: ListedDose) => Promise<app.DoseChange[]>;
};

export const DEFAULT_SNOOZE_MS = minutesToMilliseconds(10);
const LONG_SNOOZE_MS = hoursToMilliseconds(2);
const INTAKE_CORRECTION_MS = minutesToMilliseconds(45);

const ACCEPTED_QUESTIONS = { isWarningAccepted: true, isCloseIntakeAccepted: true };

const getTimeUntil = ({ scheduledAt }: ListedDose, { clock }: Simulation) =>
  Number(scheduledAt) - clock.getNow();

const canTake = (dose: ListedDose, simulation: Simulation) =>
  !isLogged(dose) && getTimeUntil(dose, simulation) <= EARLY_TAKE_WINDOW_MS;

/** Returns true when `dose` is due or missed, and the next one is over `durationMs` away. */
const canSnooze = (dose: ListedDose, simulation: Simulation, durationMs: number) =>
  !isLogged(dose) &&
  !dose.isOptional &&
  getTimeUntil(dose, simulation) <= 0 &&
  simulation.observation.doses.findLast(
    other =>
      other.medicationId === dose.medicationId && getTimeUntil(other, simulation) <= durationMs,
  )?.scheduledAt === dose.scheduledAt;

export const listChanges = (result: app.IntakeResult) =>
  result.status === 'recorded' ? result.changes : [];

export const recordSnooze = (
  { clock, userActions }: Simulation,
  doseId: string,
  durationMs: number,
) => {
  const snoozedUntil = roundDown(clock.getNow() + durationMs, millisecondsInSecond);
  userActions.snoozeEndByDoseId.set(doseId, snoozedUntil);
  return snoozedUntil;
};

/** Taps Take, and confirms the question or the warning that it raises. */
export const takeAndConfirm = async (simulation: Simulation, doseId: string, intakeAt?: number) => {
  const { loggedDoseIds, questionedDoseIds } = simulation.userActions;
  loggedDoseIds.add(doseId);
  const result = await app.takeDose(simulation, { doseId, intakeAt });
  if (result.status !== 'warning' && result.status !== 'tooClose') {
    return listChanges(result);
  }
  questionedDoseIds.add(doseId);
  return listChanges(await app.takeDose(simulation, { doseId, intakeAt, ...ACCEPTED_QUESTIONS }));
};

const createCorrection =
  (correct: DoseAction['run']): DoseAction['run'] =>
  async (simulation, dose) => {
    const changes = await correct(simulation, dose);
    const createdIds = changes
      .filter(({ before }) => !before)
      .map(change => app.getChangedDose(change).id);
    [dose.id, ...createdIds].forEach(id => simulation.userActions.correctedDoseIds.add(id));
    return changes;
  };

/** The buttons of a dose's row and of its sheet. */
export const DOSE_ACTIONS: Record<StepOf<'actOnDose'>['action'], DoseAction> = {
  take: { isOffered: canTake, run: (simulation, { id }) => takeAndConfirm(simulation, id) },
  takeEarly: {
    isOffered: (dose, simulation) => dose.state === 'pending' && !canTake(dose, simulation),
    run: async (simulation, { id }) =>
      (await app.isTakeEarlyOffered(simulation, id)) ? takeAndConfirm(simulation, id) : [],
  },
  takeOnTime: {
    isOffered: dose => dose.state === 'missed' || dose.isOptional === 1,
    run: (simulation, { id, scheduledAt }) => takeAndConfirm(simulation, id, Number(scheduledAt)),
  },
  skip: {
    isOffered: (dose, { clock, timeZone }) =>
      !isLogged(dose) && Number(dose.scheduledAt) < getDayPeriod(clock.getNow(), timeZone).end,
    run: (simulation, { id }) => {
      simulation.userActions.loggedDoseIds.add(id);
      return app.skipDoses(simulation, [id]);
    },
  },
  snooze: {
    isOffered: (dose, simulation) => canSnooze(dose, simulation, DEFAULT_SNOOZE_MS),
    run: (simulation, { id }) => {
      recordSnooze(simulation, id, DEFAULT_SNOOZE_MS);
      return app.snoozeDoses(simulation, { doseIds: [id] });
    },
  },
  snoozeForHours: {
    isOffered: (dose, simulation) => canSnooze(dose, simulation, LONG_SNOOZE_MS),
    run: (simulation, { id }) =>
      app.snoozeDoses(simulation, {
        doseIds: [id],
        snoozedUntil: recordSnooze(simulation, id, LONG_SNOOZE_MS),
      }),
  },
  cancelSnooze: {
    isOffered: (dose, { clock }) =>
      dose.state === 'pending' && Number(dose.snoozedUntil) > clock.getNow(),
    run: createCorrection((simulation, { id }) => app.cancelSnooze(simulation, id)),
  },
  editIntake: {
    isOffered: dose => dose.state === 'taken',
    run: createCorrection(async (simulation, { id, actedAt }) => {
      const intakeAt = Math.min(simulation.clock.getNow(), Number(actedAt) + INTAKE_CORRECTION_MS);
      if (!(await app.isIntakeTimeAccepted(simulation, id, intakeAt))) {
        return [];
      }
      return listChanges(
        await app.editIntake(simulation, {
          doseId: id,
          amount: 1.5,
          intakeAt,
          ...ACCEPTED_QUESTIONS,
        }),
      );
    }),
  },
  correctToSkipped: {
    isOffered: isLogged,
    run: createCorrection((simulation, { id }) => app.correctDoseToSkipped(simulation, id)),
  },
  deleteEntry: {
    isOffered: isLogged,
    run: createCorrection((simulation, { id }) => app.deleteDoseEntry(simulation, id)),
  },
};
