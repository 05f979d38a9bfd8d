import { sql } from 'kysely';

import { getChangedDose } from '../../../src/features/doses/commands/changeDose';
import { undoDoseChanges } from '../../../src/features/doses/commands/stateCommands';
import { takeUnscheduledDose } from '../../../src/features/doses/commands/takeCommands';
import { isLogged, type ScheduledDose } from '../../../src/features/doses/dose';
import { checkLoggedDoses } from '../properties/doseIntegrity';
import { listActiveMedications, selectDoses } from '../simulationState';
import type { StepOf } from '../stepArbitraries';
import { openApp, openAppAndRun, runCommand, selectByIndex, type Simulation } from './appControl';
import { DOSE_ACTIONS, listChanges } from './doseActions';

type ActionStep = StepOf<'actOnDose' | 'actOnNotification'>;

const NEARBY_DOSE_COUNT = 50;

/** Chooses among the doses nearest to now, and returns the function that taps the button. */
const prepareDoseAction = async (simulation: Simulation, step: StepOf<'actOnDose'>) => {
  await openApp(simulation);
  // That sync can give a logged dose the id under which the user now corrects it.
  await checkLoggedDoses(simulation);
  const now = simulation.clock.getNow();
  const { isOffered, run } = DOSE_ACTIONS[step.action];
  const doses = (await selectDoses(simulation)
    .orderBy(sql`abs(coalesce(scheduledAt, actedAt) - ${now})`)
    .limit(NEARBY_DOSE_COUNT)
    .execute()) as ScheduledDose[];
  const offeredDoses = doses.filter(dose => isOffered(dose, now));
  const dose = selectByIndex(offeredDoses, step.index);
  return async () => {
    if (!dose) {
      return;
    }
    simulation.userChanges[isLogged(dose) ? 'correctedIds' : 'loggedIds'].add(dose.id);
    if (step.action === 'snooze' || step.action === 'cancelSnooze') {
      simulation.ledger.recordSnoozeChange(dose.id);
    }
    const changes = await runCommand(simulation, services => run(services, dose.id));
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
        simulation.ledger.recordSnoozeChange(doseId);
      } else if (event.type !== 'press') {
        simulation.userChanges.loggedIds.add(doseId);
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
    const medication = selectByIndex(listActiveMedications(simulation), index);
    if (medication) {
      const input = { medicationId: medication.id, isWarningAccepted: true };
      const changes = await openAppAndRun(simulation, services =>
        takeUnscheduledDose(services, input),
      ).then(listChanges);
      changes.forEach(change => simulation.userChanges.loggedIds.add(getChangedDose(change).id));
      simulation.undoableChanges = changes;
    }
  },

  undo: async (simulation: Simulation) => {
    await openApp(simulation);
    const changes = simulation.undoableChanges;
    for (const { id } of changes.map(getChangedDose)) {
      simulation.userChanges.correctedIds.add(id);
      simulation.ledger.recordSnoozeChange(id);
    }
    await openAppAndRun(simulation, services => undoDoseChanges(services, changes));
  },
};
