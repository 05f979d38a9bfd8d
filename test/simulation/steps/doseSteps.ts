import { sortBy } from 'es-toolkit';

import { getChangedDose, takeUnscheduledDose, undoDoseChanges } from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { roundDown } from '../oracle/localTime';
import { isLogged } from '../oracle/model';
import { openApp, openAppAndRun, runCommand, selectByIndex, type Simulation } from './appControl';
import { DOSE_ACTIONS, listChanges } from './doseActions';
import { selectMedication } from './medicationSteps';

type ActionStep = StepOf<'actOnDose' | 'actOnNotification'>;

const SNOOZE_DURATION_MS = 600_000;

const recordSnooze = ({ clock, snoozeEndByDoseId }: Simulation, doseId: string) =>
  snoozeEndByDoseId.set(doseId, roundDown(clock.getNow() + SNOOZE_DURATION_MS, 1000));

/** Chooses among the doses nearest to now, and returns the function that taps the button. */
const prepareDoseAction = async (simulation: Simulation, step: StepOf<'actOnDose'>) => {
  await openApp(simulation);
  const now = simulation.clock.getNow();
  const { isOffered, run } = DOSE_ACTIONS[step.action];
  const doses = sortBy(simulation.observation.doses, [
    dose => Math.abs(Number(dose.scheduledAt ?? dose.actedAt) - now),
  ]);
  const offeredDoses = doses.filter(dose => isOffered(dose, now));
  const dose = selectByIndex(offeredDoses, step.index);
  return async () => {
    if (!dose) {
      return;
    }
    simulation.userActions[isLogged(dose) ? 'correctedDoseIds' : 'loggedDoseIds'].add(dose.id);
    if (step.action === 'snooze') {
      recordSnooze(simulation, dose.id);
    } else if (step.action === 'cancelSnooze') {
      simulation.snoozeEndByDoseId.delete(dose.id);
    }
    const changes = await runCommand(simulation, () => run(simulation, dose.id));
    simulation.undoableChanges = changes ?? [];
  };
};

/** Chooses among the displayed notifications, newest first, and returns the function that taps it. */
const prepareNotificationAction = (simulation: Simulation, step: StepOf<'actOnNotification'>) => {
  const { notifier } = simulation;
  const { action: type, index, isDuplicated } = step;
  const notification = selectByIndex(notifier.getSnapshot().displayed.reverse(), index);
  return async () => {
    if (!notification) {
      return;
    }
    notifier.dismiss(notification.id);
    if (type === 'dismiss') {
      return;
    }
    const hasButtons = notification.payload.category !== 'message';
    const event = { ...notification, type: hasButtons ? type : 'press' } as const;
    if (simulation.platform === 'ios' || event.type === 'press') {
      simulation.appLifecycle.setForeground(true);
    }
    for (const doseId of event.payload.doseIds) {
      if (event.type === 'snooze') {
        recordSnooze(simulation, doseId);
      } else if (event.type !== 'press') {
        simulation.userActions.loggedDoseIds.add(doseId);
      }
    }
    // A cold start reports its action both as an event and as the initial notification.
    await Promise.all((isDuplicated ? [event, event] : [event]).map(notifier.emitEvent));
  };
};

export const prepareAction = async (simulation: Simulation, step: ActionStep) =>
  step.type === 'actOnDose'
    ? prepareDoseAction(simulation, step)
    : prepareNotificationAction(simulation, step);

export const performAction = async (simulation: Simulation, step: ActionStep) => {
  const runAction = await prepareAction(simulation, step);
  await runAction();
};

export const doseSteps = {
  actOnDose: performAction,
  actOnNotification: performAction,

  /** Starts the second action `tickCount` microtasks into the first. */
  actConcurrently: async (simulation: Simulation, step: StepOf<'actConcurrently'>) => {
    const runFirst = await prepareAction(simulation, step.first);
    const runSecond = await prepareAction(simulation, step.second);
    const firstRun = runFirst();
    for (let tick = 0; tick < step.tickCount; tick++) {
      await Promise.resolve();
    }
    await Promise.all([firstRun, runSecond()]);
  },

  takeExtraDose: async (simulation: Simulation, { index }: StepOf<'takeExtraDose'>) => {
    const medication = selectMedication(simulation, index);
    if (medication) {
      const input = { medicationId: medication.id, isWarningAccepted: true };
      await openApp(simulation);
      const changes = await runCommand(simulation, services =>
        takeUnscheduledDose(services, input),
      ).then(listChanges);
      changes.forEach(change =>
        simulation.userActions.loggedDoseIds.add(getChangedDose(change).id),
      );
      simulation.undoableChanges = changes;
    }
  },

  undo: async (simulation: Simulation) => {
    await openApp(simulation);
    const changes = simulation.undoableChanges;
    for (const { id } of changes.map(getChangedDose)) {
      simulation.userActions.correctedDoseIds.add(id);
      simulation.snoozeEndByDoseId.delete(id);
    }
    await openAppAndRun(simulation, services => undoDoseChanges(services, changes));
  },
};
