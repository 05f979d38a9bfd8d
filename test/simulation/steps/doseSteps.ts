import { minutesToMilliseconds } from 'date-fns';
import { sortBy } from 'es-toolkit';

import * as app from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { isReminderOrRepeat, listRemindedDoses } from '../properties/currentNotifications';
import { discardRequestedSnoozes } from '../simulationState';
import {
  openApp,
  runCommand,
  selectByIndex,
  selectMedication,
  startCommand,
  waitUntilIdle,
  type Simulation,
} from './appControl';
import { getTimeToNextReminder, waitFor } from './deviceSteps';
import {
  DEFAULT_SNOOZE_MS,
  DOSE_ACTIONS,
  listChanges,
  recordSnooze,
  takeAndConfirm,
} from './doseActions';

type ActionStep = StepOf<'actOnDose' | 'actOnNotification'>;

const offerUndo = (simulation: Simulation, changes: app.DoseChange[]) => {
  simulation.undo = {
    before: simulation.observation,
    run: () => {
      changes.forEach(change =>
        simulation.userActions.correctedDoseIds.add(app.getChangedDose(change).id),
      );
      return app.undoDoseChanges(simulation, changes);
    },
  };
};

/** Chooses among the doses nearest to now, and returns the function that taps the button. */
const prepareDoseAction = async (simulation: Simulation, step: StepOf<'actOnDose'>) => {
  await openApp(simulation);
  const now = simulation.clock.getNow();
  const { isOffered, run } = DOSE_ACTIONS[step.action];
  const offeredDoses = sortBy(
    simulation.observation.doses.filter(dose => isOffered(dose, simulation)),
    [dose => Math.abs(Number(dose.scheduledAt ?? dose.actedAt) - now)],
  );
  const dose = selectByIndex(offeredDoses, step.index);
  return async () =>
    dose &&
    startCommand(simulation, async () => offerUndo(simulation, await run(simulation, dose)));
};

/** Chooses among the displayed notifications, newest first, and returns the function that taps it. */
const prepareNotificationAction = (
  simulation: Simulation,
  step: Omit<StepOf<'actOnNotification'>, 'type'>,
) => {
  const { notifier } = simulation;
  const { action, index, isDuplicated } = step;
  const notification = selectByIndex(notifier.getSnapshot().displayed.reverse(), index);
  return async () => {
    if (!notification) {
      return;
    }
    const { id, payload } = notification;
    simulation.undo = null;
    notifier.dismiss(id);
    if (action === 'dismiss') {
      return;
    }
    const type = payload.category === 'message' ? 'press' : action;
    if (simulation.platform === 'ios' || type === 'press') {
      simulation.appLifecycle.setForeground(true);
    }
    for (const doseId of payload.doseIds) {
      if (type === 'snooze') {
        recordSnooze(simulation, doseId, DEFAULT_SNOOZE_MS);
      } else if (type !== 'press') {
        simulation.userActions.loggedDoseIds.add(doseId);
      }
    }
    const event = { id, payload, type };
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
  await waitUntilIdle(simulation);
};

/** Taps Take on the newest reminder, and then in the app on each dose that is still due. */
const takeDueDoses = async (simulation: Simulation) => {
  const index = simulation.notifier.getSnapshot().displayed.reverse().findIndex(isReminderOrRepeat);
  if (index === -1) {
    return;
  }
  await performAction(simulation, {
    type: 'actOnNotification',
    action: 'take',
    index,
    isDuplicated: false,
  });
  for (const { dueAt, listedDose } of listRemindedDoses(simulation.observation)) {
    if (listedDose && dueAt <= simulation.clock.getNow()) {
      await runCommand(simulation, () => takeAndConfirm(simulation, listedDose.id));
    }
  }
};

export const doseSteps = {
  actOnDose: performAction,
  actOnNotification: performAction,

  /** The patient takes whatever the next `count` reminders ask for. */
  followReminders: async (
    simulation: Simulation,
    { count, delayMinutes }: StepOf<'followReminders'>,
  ) => {
    const delayMs = simulation.alarmDelayMs + minutesToMilliseconds(delayMinutes);
    for (let index = 0; index < count; index++) {
      await waitFor(simulation, getTimeToNextReminder(simulation) + delayMs);
      await takeDueDoses(simulation);
    }
  },

  /** Starts the second action `tickCount` microtasks into the first. */
  actConcurrently: async (simulation: Simulation, step: StepOf<'actConcurrently'>) => {
    const runFirst = await prepareAction(simulation, step.first);
    const runSecond = await prepareAction(simulation, step.second);
    const firstRun = runFirst();
    for (let tick = 0; tick < step.tickCount; tick++) {
      await Promise.resolve();
    }
    await Promise.all([firstRun, runSecond()]);
    simulation.undo = null;
    if (simulation.device.hasCrashed()) {
      // The crash that followed one action can have prevented the other.
      discardRequestedSnoozes(simulation);
    }
  },

  takeExtraDose: async (simulation: Simulation, { index }: StepOf<'takeExtraDose'>) => {
    const medicationId = selectMedication(simulation, index)?.id;
    if (medicationId) {
      await runCommand(simulation, async services => {
        const changes = listChanges(
          await app.takeUnscheduledDose(services, { medicationId, isWarningAccepted: true }),
        );
        changes.forEach(change =>
          simulation.userActions.loggedDoseIds.add(app.getChangedDose(change).id),
        );
        offerUndo(simulation, changes);
      });
    }
  },
};
