import { setImmediate } from 'node:timers/promises';

import { startAppRuntime, type AppRuntime } from '../../../src/app/appRuntime';
import type { NativeComponents } from '../../../src/shared/services/nativeComponents';
import type { NotificationEvent } from '../../../src/shared/services/notifier';
import type { FakePlatform } from '../../fakes/fakeNotifier';
import { createFakeServices } from '../../fakes/fakeServices';
import { interceptNotifier } from './interceptNotifier';

/** More events than this without a pause mean that the app's handler triggers itself. */
const MAX_CONSECUTIVE_EVENT_COUNT = 300;

export class InjectedError extends Error {}

export type SyncOutcome = 'none' | 'completed' | 'interrupted';

/** Creates a phone whose database, clock and notifications outlive the app's process. */
export const createDevice = async (platform: FakePlatform, now: number) => {
  const services = await createFakeServices({ now, platform });
  const { interruptCall, bindMethods } = interceptNotifier(services, platform);
  let runtime: AppRuntime | null = null;
  let handleEvent: (event: NotificationEvent) => Promise<void>;
  let timerCancellers: (() => void)[] = [];
  let hasCrashed = false;
  let wasNotifierCalled = false;
  let eventCount = 0;

  const throwIfCrashed = () => {
    if (hasCrashed) {
      throw new InjectedError('The process has crashed');
    }
  };

  const startRuntime = () =>
    startAppRuntime({
      ...services,
      components: {} as NativeComponents,
      clock: {
        ...services.clock,
        setTimer: (at, callback) => {
          const cancelTimer = services.clock.setTimer(at, callback);
          timerCancellers.push(cancelTimer);
          return cancelTimer;
        },
      },
      notifier: {
        ...bindMethods(() => {
          wasNotifierCalled = true;
          throwIfCrashed();
        }),
        onAction: handler => {
          handleEvent = handler;
        },
      },
    });

  /** Starts a process when none is running. */
  const getRuntime = () => (runtime ??= startRuntime());

  const killProcess = () => {
    timerCancellers.forEach(cancelTimer => cancelTimer());
    timerCancellers = [];
    runtime = null;
    hasCrashed = false;
    services.appLifecycle.setForeground(false);
  };

  // SQLite rolls back the open transaction of a crashed process.
  services.setStatementHook(sql => sql === 'rollback' || throwIfCrashed());

  services.notifier.onAction(async event => {
    if (++eventCount > MAX_CONSECUTIVE_EVENT_COUNT) {
      return;
    }
    getRuntime();
    await handleEvent(event).catch(ignoreInjectedError);
  });

  return {
    services,
    interruptCall,
    getRuntime,
    killProcess,
    /** Fails every further statement and notifier call of the running process. */
    crashProcess: () => {
      hasCrashed = true;
    },
    /** Waits until the app has no work left, and reports how its last sync since then ended. */
    waitUntilIdle: async (): Promise<SyncOutcome> => {
      // The fakes use no real timer, so one turn of the event loop completes all pending work.
      await setImmediate();
      if (eventCount > MAX_CONSECUTIVE_EVENT_COUNT) {
        throw new Error(`More than ${MAX_CONSECUTIVE_EVENT_COUNT} consecutive notification events`);
      }
      const isInterrupted = hasCrashed || runtime?.reminderStore.getState().hasSyncFailed;
      const hasSynced = wasNotifierCalled;
      eventCount = 0;
      wasNotifierCalled = false;
      if (hasCrashed) {
        killProcess();
      }
      if (!hasSynced) {
        return 'none';
      }
      return isInterrupted ? 'interrupted' : 'completed';
    },
  };
};

export const ignoreInjectedError = (error: unknown): undefined => {
  if (!(error instanceof InjectedError)) {
    throw error;
  }
};
