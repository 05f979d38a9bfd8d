import { mapValues, pick } from 'es-toolkit';

import type { Notifier } from '../../../src/shared/services/notifier';
import type { FakePlatform } from '../../fakes/fakeNotifier';
import type { FakeServices } from '../../fakes/fakeServices';

export const WRITE_METHODS = [
  'schedule',
  'display',
  'updateDisplayed',
  'cancel',
  'cancelAll',
] as const;

/** Adds the timing and the events of a phone to the fake notifier, and lets a step interrupt it. */
export const interceptNotifier = (
  { notifier, appLifecycle }: FakeServices,
  platform: FakePlatform,
) => {
  let interruption: { remainingCallCount: number; run: () => void } | null = null;
  // An alarm that fires during a sync is neither scheduled nor displayed for the rest of that sync.
  let visibleDeliveryCount = 0;
  let reportedDeliveryCount = 0;

  // iOS reports a delivery in the foreground only. The fake reports those of Android itself.
  notifier.subscribe(() => {
    const newDeliveries = notifier.deliveries.slice(reportedDeliveryCount);
    reportedDeliveryCount = notifier.deliveries.length;
    if (platform === 'ios' && appLifecycle.isForeground()) {
      newDeliveries.forEach(({ id, payload }) =>
        notifier.emitEvent({ type: 'deliver', id, payload }),
      );
    }
  });

  const methods: Omit<Notifier, 'onAction'> = {
    ...pick(notifier, [...WRITE_METHODS, 'listScheduled', 'getStatus']),
    listDisplayed: async () => {
      const hiddenIds = notifier.deliveries.slice(visibleDeliveryCount).map(({ id }) => id);
      return (await notifier.listDisplayed()).filter(({ id }) => !hiddenIds.includes(id));
    },
    updateDisplayed: async (id, payload) => {
      await notifier.updateDisplayed(id, payload);
      if (platform === 'android' || appLifecycle.isForeground()) {
        void notifier.emitEvent({ type: 'deliver', id, payload });
      }
    },
  };

  const handleCall = (name: keyof Notifier) => {
    if (name === 'listScheduled') {
      visibleDeliveryCount = notifier.deliveries.length;
    }
    if (interruption && interruption.remainingCallCount-- === 0) {
      const { run } = interruption;
      interruption = null;
      run();
    }
  };

  return {
    /** Runs `run` before the notifier call with the index `callIndex`. Returns the cancel function. */
    interruptCall: (callIndex: number, run: () => void) => {
      interruption = { remainingCallCount: callIndex, run };
      return () => {
        interruption = null;
      };
    },
    /** Returns the methods for one process. An error that `onCall` throws fails the call. */
    bindMethods: (onCall: () => void) =>
      mapValues(methods, (method, name) => async (...parameters: unknown[]) => {
        onCall();
        handleCall(name);
        return Reflect.apply(method, undefined, parameters);
      }) as typeof methods,
  };
};
