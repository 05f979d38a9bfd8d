import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';

import {
  displaySaveFailure,
  handleNotificationAction,
} from '../features/reminders/handleNotificationAction';
import { handleNotificationPress } from '../features/reminders/handleNotificationPress';
import { createReminderStore, type ReminderStore } from '../features/reminders/reminderStore';
import { isCommand } from '../shared/services/commandMutation';
import type { NotificationAction } from '../shared/services/notifier';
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

  const handleAction = async (action: NotificationAction, doseIds: string[]) => {
    const [error] = await attemptAsync(async () => {
      await synchronizer.syncDatabase();
      await handleNotificationAction(services, reminderStore, { action, doseIds });
    });
    if (error) {
      services.logger.logError(`The notification action ${action} failed`, error);
    }
    await synchronizer.syncAppState();
    const isSnoozeUnscheduled = action === 'snooze' && reminderStore.getState().hasSyncFailed;
    if (error || isSnoozeUnscheduled) {
      await displaySaveFailure(services, doseIds);
    }
  };

  services.notifier.onAction(async event => {
    switch (event.type) {
      case 'display':
        return;
      case 'deliver':
        return synchronizer.syncAppState();
      case 'press':
        handleNotificationPress(reminderStore, event, services.clock.getNow());
        return synchronizer.syncAppState();
      default:
        return handleAction(event.type, event.payload.doseIds);
    }
  });

  return { ...synchronizer, services, queryClient, reminderStore };
};
