import { setImmediate } from 'node:timers/promises';

import { mapValues, pick } from 'es-toolkit';

import type { NativeComponents } from '../../src/shared/services/nativeComponents';
import type { NotificationEvent, SystemEvent } from '../../src/shared/services/notifier';
import { WRITE_METHODS, type FakePlatform } from '../fakes/fakeNotifier';
import { createFakeServices } from '../fakes/fakeServices';
import { startAppRuntime, type AppRuntime } from './appAdapter';
import { createCachingDatabase } from './createCachingDatabase';

/** More events than this without a pause mean that the app's handler triggers itself. */
const MAX_CONSECUTIVE_EVENT_COUNT = 300;

const NATIVE_METHODS = [...WRITE_METHODS, 'listScheduled', 'listDisplayed', 'getStatus'] as const;

export class InjectedError extends Error {}

export const ignoreInjectedError = (error: unknown): undefined => {
  if (!(error instanceof InjectedError)) {
    throw error;
  }
};

export type SyncOutcome = 'none' | 'completed' | 'interrupted';

/** Creates a phone whose database, clock and notifications outlive the app's process. */
export const createDevice = async (platform: FakePlatform, now: number) => {
  const services = await createFakeServices({ now, platform });
  const { appLifecycle, clock, logger, notifier } = services;
  let runtime: AppRuntime | null = null;
  let handleAction: (event: NotificationEvent) => Promise<void>;
  let handleSystemEvent: (event: SystemEvent) => Promise<void>;
  let timerCancellers: (() => void)[] = [];
  let interruption: { remainingCallCount: number; run: () => void } | null = null;
  let hasCrashed = false;
  let wasNotifierCalled = false;
  let eventCount = 0;

  const throwIfCrashed = () => {
    if (hasCrashed) {
      throw new InjectedError('The process has crashed');
    }
  };

  const interceptCall = () => {
    wasNotifierCalled = true;
    throwIfCrashed();
    if (interruption && interruption.remainingCallCount-- === 0) {
      const { run } = interruption;
      interruption = null;
      run();
    }
  };

  const nativeMethods = pick(notifier, NATIVE_METHODS);
  const interceptedMethods = mapValues(
    nativeMethods,
    method =>
      async (...parameters: unknown[]) => {
        interceptCall();
        return Reflect.apply(method, undefined, parameters);
      },
  ) as typeof nativeMethods;

  /** Starts a process when none is running. */
  const getRuntime = () =>
    (runtime ??= startAppRuntime({
      ...services,
      components: {} as NativeComponents,
      clock: {
        ...clock,
        setTimer: (at, callback) => {
          const cancelTimer = clock.setTimer(at, callback);
          timerCancellers.push(cancelTimer);
          return cancelTimer;
        },
      },
      notifier: {
        ...interceptedMethods,
        onAction: handler => void (handleAction = handler),
        onSystemEvent: handler => void (handleSystemEvent = handler),
      },
    }));

  const killProcess = () => {
    timerCancellers.forEach(cancelTimer => cancelTimer());
    timerCancellers = [];
    runtime = null;
    hasCrashed = false;
    notifier.killTask();
    appLifecycle.setForeground(false);
  };

  const runHandler = async (handleEvent: () => Promise<void>) => {
    if (++eventCount <= MAX_CONSECUTIVE_EVENT_COUNT) {
      getRuntime();
      await handleEvent().catch(ignoreInjectedError);
    }
  };

  // SQLite rolls back the open transaction of a crashed process.
  services.database = createCachingDatabase(
    services.sqlJsHandle,
    sql => sql === 'rollback' || throwIfCrashed(),
  );
  notifier.onAction(event => runHandler(() => handleAction(event)));
  notifier.onSystemEvent(event => runHandler(() => handleSystemEvent(event)));
  appLifecycle.setForeground(false);

  return {
    services,
    getRuntime,
    killProcess,
    hasCrashed: () => hasCrashed,
    /** Fails every further statement and notifier call of the running process. */
    crashProcess: () => {
      hasCrashed = true;
    },
    /** Runs `run` before the notifier call with the index `callIndex`. Returns the cancel function. */
    interruptCall: (callIndex: number, run: () => void) => {
      interruption = { remainingCallCount: callIndex, run };
      return () => {
        interruption = null;
      };
    },
    /** Waits until the app has no work left, and reports how its last sync since then ended. */
    waitUntilIdle: async (): Promise<SyncOutcome> => {
      // The fakes use no real timer, so one turn of the event loop completes all pending work.
      await setImmediate();
      if (eventCount > MAX_CONSECUTIVE_EVENT_COUNT) {
        throw new Error(`More than ${MAX_CONSECUTIVE_EVENT_COUNT} consecutive notification events`);
      }
      for (const { message, cause } of logger.entries.splice(0)) {
        // A button of an outdated notification is refused with a RangeError.
        if (!(message.includes('notification action') && cause instanceof RangeError)) {
          ignoreInjectedError(cause);
        }
      }
      const isInterrupted =
        hasCrashed || notifier.isFrozen() || runtime?.reminderStore.getState().hasSyncFailed;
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
