import { minutesToMilliseconds } from 'date-fns';

import type { StepOf } from '../arbitraries/stepArbitraries';
import { InjectedError } from '../device/createDevice';
import { getDayNumber, getStartOfDay } from '../oracle/localTime';
import { checkCurrentNotifications } from '../properties/currentNotifications';
import { checkSecondSync } from '../properties/syncIndependence';
import { isSynced, openApp, syncApp, waitUntilIdle, type Simulation } from './appControl';
import { getTimeToNextAlarm, leaveApp, waitFor } from './deviceSteps';
import { performAction, prepareAction } from './doseSteps';

const BOUNDARY_MARGIN_MS = 100;

const getTimeToMidnight = ({ clock, timeZone }: Simulation) =>
  getStartOfDay(getDayNumber(clock.getNow(), timeZone) + 1, timeZone) - clock.getNow();

export const faultSteps = {
  delayAlarms: async (simulation: Simulation, { minutes }: StepOf<'delayAlarms'>) => {
    const delayMs = minutesToMilliseconds(minutes);
    simulation.notifier.setDeliveryDelay(delayMs);
    // Alarms that were waiting for a longer delay fire now, and are still measured against it.
    simulation.alarmDelayMs = Math.max(simulation.alarmDelayMs, delayMs);
    await waitFor(simulation, 0);
    simulation.alarmDelayMs = delayMs;
  },

  /** A force stop, or revoking the exact alarm permission, deletes alarms and ends the process. */
  loseAlarms: ({ device, notifier, deliveryTracker }: Simulation) => {
    device.killProcess();
    notifier.loseAlarms();
    deliveryTracker.recordLostAlarms();
  },

  /** The user turns notifications off, may use the app, and turns them on in the system settings. */
  revokePermission: async (simulation: Simulation, step: StepOf<'revokePermission'>) => {
    leaveApp(simulation);
    simulation.notifier.setStatus({ isPermissionGranted: false });
    await waitFor(simulation, minutesToMilliseconds(step.minutes));
    if (step.action) {
      await performAction(simulation, step.action);
      await waitUntilIdle(simulation);
    }
    if (isSynced(simulation)) {
      checkCurrentNotifications(simulation);
    }
    leaveApp(simulation);
    simulation.notifier.setStatus({ isPermissionGranted: true });
    simulation.syncedAt = null;
  },

  failNotifier: ({ device }: Simulation, { callIndex }: StepOf<'failNotifier'>) =>
    device.interruptCall(callIndex, () => {
      throw new InjectedError('The notifier has failed');
    }),

  /** The process ends directly after the notifier call `callIndex`. */
  crashDuringSync: ({ device }: Simulation, { callIndex }: StepOf<'crashDuringSync'>) =>
    device.interruptCall(callIndex, device.crashProcess),

  deletePendingRows: async (simulation: Simulation) => {
    await openApp(simulation);
    await syncApp(simulation);
    if (isSynced(simulation)) {
      await checkSecondSync(simulation, { deletesPendingRows: true });
    }
  },

  crashAfterCommand: (simulation: Simulation) => {
    simulation.crashesAfterCommand = true;
  },

  /** An alarm fires, or the date changes, while a sync is running. */
  syncAcrossBoundary: async (simulation: Simulation, step: StepOf<'syncAcrossBoundary'>) => {
    const getTimeToBoundary = step.boundary === 'alarm' ? getTimeToNextAlarm : getTimeToMidnight;
    await waitFor(simulation, getTimeToBoundary(simulation) - BOUNDARY_MARGIN_MS);
    const runAction = step.action && (await prepareAction(simulation, step.action));
    const cancelInterruption = simulation.device.interruptCall(step.callIndex, () =>
      simulation.clock.advanceBy(BOUNDARY_MARGIN_MS),
    );
    await (runAction ? runAction() : syncApp(simulation));
    await waitUntilIdle(simulation);
    cancelInterruption();
    if (isSynced(simulation)) {
      checkCurrentNotifications(simulation);
    }
    // The sync started before the boundary, so the next one may have work to do.
    simulation.syncedAt = null;
  },
};
