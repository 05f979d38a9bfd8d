import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { handleNotificationEvent } from '../features/reminders/handleNotificationEvent';
import { SAVE_FAILURE_ID } from '../features/reminders/notificationIds';
import { buildMessagePayload } from '../features/reminders/notificationPayloads';
import { createReminderStore, type ReminderStore } from '../features/reminders/reminderStore';
import { isCommand } from '../shared/services/commandMutation';
import type { NotificationEvent } from '../shared/services/notifier';
import type { Services } from '../shared/services/services';
import { createSynchronizer, type Synchronizer } from './createSynchronizer';

// The default, a zero timeout, delays each screen update by a frame.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

export type AppRuntime = Synchronizer & {
  services: Services;
  queryClient: QueryClient;
  reminderStore: ReminderStore;
};

/** Starts the part of the app that needs no screen, and registers the notification handler. */
export const startAppRuntime = (services: Services): AppRuntime => {
  const reminderStore = createReminderStore();
  const queryClient = new QueryClient({
    // Queries read the local database, and every sync invalidates them.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // A mutation settles once the screens have its data. It does not wait for the notifier.
      onSuccess: (_result, _input, _context, { meta }) =>
        isCommand(meta) && new Promise<void>(resolve => void synchronizer.syncAppState(resolve)),
      onError: error => services.logger.logError('A command failed', error),
    }),
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        services.logger.logError(`The query ${String(queryKey[0])} failed`, error),
    }),
  });
  const synchronizer = createSynchronizer(services, queryClient, reminderStore);

  /** Resolves to false when the event could not be applied to the database. */
  const tryHandleEvent = async (event: NotificationEvent): Promise<boolean> => {
    try {
      await synchronizer.syncDatabase();
      await handleNotificationEvent(services, reminderStore, event);
      return true;
    } catch (error) {
      services.logger.logError(`The notification event ${event.type} failed`, error);
      return false;
    }
  };

  services.notifier.onSystemEvent(() => synchronizer.syncAppState());

  services.notifier.onAction(async event => {
    if (event.type === 'display') {
      return;
    }
    const wasHandled = await tryHandleEvent(event);
    await synchronizer.syncAppState();

    const isAction = event.type !== 'deliver' && event.type !== 'press';
    const isSnoozeUnscheduled = event.type === 'snooze' && reminderStore.getState().hasSyncFailed;
    if ((isAction && !wasHandled) || isSnoozeUnscheduled) {
      await services.notifier.display(SAVE_FAILURE_ID, buildMessagePayload('saveFailure'));
    }
  });

  return { ...synchronizer, services, queryClient, reminderStore };
};
