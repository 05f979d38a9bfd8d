import { minutesToMilliseconds } from 'date-fns';

import type { StepOf } from '../arbitraries/stepArbitraries';
import { InjectedError } from '../createDevice';
import { getDayPeriod } from '../oracle/localTime';
import { checkSecondSync } from '../properties/syncIndependence';
import {
  isSynced,
  openApp,
  syncApp,
  TAP_INTERVAL_MS,
  waitUntilIdle,
  type Simulation,
} from './appControl';
import { getTimeToNextReminder, leaveApp, waitFor } from './deviceSteps';
import { performAction, prepareAction } from './doseSteps';

const BOUNDARY_MARGIN_MS = 100;

export const faultSteps = {
  delayAlarms: async (simulation: Simulation, { minutes }: StepOf<'delayAlarms'>) => {
    const delayMs = minutesToMilliseconds(minutes);
    simulation.notifier.setDeliveryDelay(delayMs);
    // Alarms that were waiting for a longer delay fire now, and are still measured against it.
    simulation.alarmDelayMs = Math.max(simulation.alarmDelayMs, delayMs);
    await waitFor(simulation, 0);
    simulation.alarmDelayMs = delayMs;
  },

  forceStop: (simulation: Simulation) => {
    simulation.device.killProcess();
    simulation.notifier.forceStop();
    if (simulation.platform === 'android') {
      simulation.recordLostAlarms();
      simulation.recordClearedDisplay();
    }
  },

  reboot: (simulation: Simulation, { minutes }: StepOf<'reboot'>) => {
    simulation.device.killProcess();
    return simulation.notifier.reboot(async () => {
      const recordRestoredAlarms = simulation.recordLostAlarms();
      await waitFor(simulation, minutesToMilliseconds(minutes));
      recordRestoredAlarms();
      simulation.recordClearedDisplay();
    });
  },

  /** The user turns notifications off, may use the app, and turns them on in the system settings. */
  revokePermission: async (simulation: Simulation, step: StepOf<'revokePermission'>) => {
    const setPermission = (isPermissionGranted: boolean) => {
      leaveApp(simulation);
      simulation.syncedAt = null;
      simulation.notifier.setStatus({ isPermissionGranted });
      return waitUntilIdle(simulation);
    };
    await setPermission(false);
    simulation.recordClearedDisplay();
    await waitFor(simulation, minutesToMilliseconds(step.minutes));
    if (step.action) {
      await performAction(simulation, step.action);
    }
    await setPermission(true);
  },

  failNotifier: ({ device }: Simulation, { callIndex }: StepOf<'failNotifier'>) =>
    device.interruptCall(callIndex, () => {
      throw new InjectedError('The notifier has failed');
    }),

  /** The process ends directly after the notifier call `callIndex`. */
  crashDuringSync: ({ device }: Simulation, { callIndex }: StepOf<'crashDuringSync'>) =>
    device.interruptCall(callIndex, device.crashProcess),

  crashAfterCommand: (simulation: Simulation) => {
    simulation.crashesAfterCommand = true;
  },

  /** A background task stops at the call `callIndex`, until the next event or the process's end. */
  freezeTask: (
    { appLifecycle, device, notifier }: Simulation,
    { callIndex }: StepOf<'freezeTask'>,
  ) =>
    device.interruptCall(callIndex, () => {
      if (!appLifecycle.isForeground()) {
        notifier.freezeTask(0);
      }
    }),

  syncTwice: async (simulation: Simulation, step: StepOf<'syncTwice'>) => {
    await openApp(simulation);
    await syncApp(simulation);
    if (isSynced(simulation)) {
      await checkSecondSync(simulation, step);
    }
  },

  /** An alarm fires, or the date changes, while a sync is running. */
  syncAcrossBoundary: async (simulation: Simulation, step: StepOf<'syncAcrossBoundary'>) => {
    const { appLifecycle, clock, device, timeZone } = simulation;
    const boundaryAt =
      step.boundary === 'alarm'
        ? clock.getNow() + getTimeToNextReminder(simulation)
        : getDayPeriod(clock.getNow(), timeZone).end;
    await waitFor(simulation, boundaryAt - clock.getNow() - 2 * TAP_INTERVAL_MS);
    await openApp(simulation);
    await waitFor(simulation, boundaryAt - clock.getNow() - BOUNDARY_MARGIN_MS);
    if (!appLifecycle.isForeground()) {
      return;
    }
    const runAction = step.action
      ? await prepareAction(simulation, step.action)
      : device.getRuntime().syncAppState;
    const cancelInterruption = device.interruptCall(step.callIndex, () =>
      clock.advanceBy(BOUNDARY_MARGIN_MS),
    );
    await runAction();
    cancelInterruption();
    // The sync started before the boundary, so the next one may have work to do.
    await waitUntilIdle(simulation, { isPlanCurrent: false });
  },
};
