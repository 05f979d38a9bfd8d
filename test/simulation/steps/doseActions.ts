import * as app from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { isLogged, type ListedDose } from '../oracle/model';
import type { Simulation } from './appControl';

type DoseAction = {
  isOffered: (dose: ListedDose, now: number) => boolean;
  run: (simulation: Simulation, doseId: string) => Promise<app.DoseChange[]>;
};

const EARLY_TAKE_WINDOW_MS = 7_200_000;

const canTake = (dose: ListedDose, now: number) =>
  Number(dose.scheduledAt) - EARLY_TAKE_WINDOW_MS <= now;

export const listChanges = (result?: app.IntakeResult) =>
  result?.status === 'recorded' ? [result.change] : [];

/** The buttons of a dose card and of its sheet. */
export const DOSE_ACTIONS: Record<StepOf<'actOnDose'>['action'], DoseAction> = {
  take: {
    isOffered: (dose, now) => dose.state !== 'taken' && canTake(dose, now),
    run: async (simulation, doseId) => {
      const result = await app.takeDose(simulation, { doseId });
      if (result.status !== 'warning') {
        return listChanges(result);
      }
      simulation.userActions.questionedDoseIds.add(doseId);
      return listChanges(await app.takeDose(simulation, { doseId, isWarningAccepted: true }));
    },
  },
  takeAll: {
    isOffered: (dose, now) => !isLogged(dose) && canTake(dose, now),
    run: async (services, doseId) => (await app.takeDoses(services, [doseId])).changes,
  },
  skip: {
    isOffered: (dose, now) => !isLogged(dose) && canTake(dose, now),
    run: (services, doseId) => app.skipDoses(services, [doseId]),
  },
  snooze: {
    isOffered: (dose, now) => dose.state === 'pending' && Number(dose.scheduledAt) <= now,
    run: (services, doseId) => app.snoozeDoses(services, [doseId]),
  },
  cancelSnooze: {
    isOffered: (dose, now) => dose.state === 'pending' && Number(dose.snoozedUntil) > now,
    run: app.cancelSnooze,
  },
  editIntake: {
    isOffered: dose => dose.state === 'taken',
    run: (services, doseId) =>
      app
        .editIntake(services, {
          doseId,
          amount: 1.5,
          isWarningAccepted: true,
          intakeAt: services.clock.getNow(),
        })
        .then(listChanges),
  },
  correctToSkipped: { isOffered: isLogged, run: app.correctDoseToSkipped },
  deleteEntry: { isOffered: isLogged, run: app.deleteDoseEntry },
};
