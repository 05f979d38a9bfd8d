import type { NotificationEvent } from '../../src/shared/services/notifier';

type EventHandler = (event: NotificationEvent) => Promise<void>;

/** Passes notification events to the app's handler asynchronously, as the system does. */
export const createEventDispatcher = () => {
  const pendingRuns = new Set<Promise<void>>();
  let handler: EventHandler | undefined;

  return {
    onAction: (newHandler: EventHandler) => {
      handler = newHandler;
    },
    /** Sends `event` whatever is displayed, as for a duplicate action, and awaits the handler. */
    emitEvent: (event: NotificationEvent): Promise<void> => {
      const run: Promise<void> = Promise.resolve()
        .then(() => handler?.(event))
        .finally(() => pendingRuns.delete(run));
      pendingRuns.add(run);
      return run;
    },
    /** Resolves when no handler is running, including the handlers that other handlers cause. */
    waitForHandlers: async () => {
      while (pendingRuns.size > 0) {
        await Promise.all(pendingRuns);
      }
    },
  };
};
