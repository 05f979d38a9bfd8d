import type { DoseChange } from '../../../src/features/doses/commands/changeDose';
import * as stateCommands from '../../../src/features/doses/commands/stateCommands';
import * as takeCommands from '../../../src/features/doses/commands/takeCommands';
import {
  canSkip,
  canSnooze,
  canTake,
  isLogged,
  type ScheduledDose,
} from '../../../src/features/doses/dose';
import type { DataServices } from '../../../src/shared/services/services';
import type { StepOf } from '../stepArbitraries';

type DoseAction = {
  isOffered: (dose: ScheduledDose, now: number) => boolean;
  run: (services: DataServices, doseId: string) => Promise<DoseChange[]>;
};

export const listChanges = (result?: takeCommands.IntakeResult) =>
  result?.status === 'recorded' ? [result.change] : [];

/** The buttons of a dose card and of its sheet. */
export const DOSE_ACTIONS: Record<StepOf<'actOnDose'>['action'], DoseAction> = {
  take: {
    isOffered: (dose, now) => dose.state !== 'taken' && canTake(dose, now),
    run: (services, doseId) =>
      takeCommands.takeDose(services, { doseId, isWarningAccepted: true }).then(listChanges),
  },
  takeAll: {
    isOffered: (dose, now) => !isLogged(dose) && canTake(dose, now),
    run: async (services, doseId) => (await takeCommands.takeDoses(services, [doseId])).changes,
  },
  skip: {
    isOffered: (dose, now) => !isLogged(dose) && canSkip(dose, now),
    run: (services, doseId) => stateCommands.skipDoses(services, [doseId]),
  },
  snooze: {
    isOffered: canSnooze,
    run: (services, doseId) => stateCommands.snoozeDoses(services, [doseId]),
  },
  cancelSnooze: {
    isOffered: (dose, now) => dose.state === 'pending' && Number(dose.snoozedUntil) > now,
    run: stateCommands.cancelSnooze,
  },
  editIntake: {
    isOffered: dose => dose.state === 'taken',
    run: (services, doseId) =>
      takeCommands
        .editIntake(services, {
          doseId,
          amount: 1.5,
          isWarningAccepted: true,
          intakeAt: services.clock.getNow(),
        })
        .then(listChanges),
  },
  correctToSkipped: { isOffered: isLogged, run: stateCommands.correctDoseToSkipped },
  deleteEntry: { isOffered: isLogged, run: stateCommands.deleteDoseEntry },
};
