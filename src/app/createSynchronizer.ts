import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getNextSyncAt } from '../features/doses/sync/getNextSyncAt';
import { syncDoseEvents } from '../features/doses/sync/syncDoseEvents';
import { syncStreak } from '../features/insights/streak';
import { createLocaleSync } from '../features/profile/createLocaleSync';
import type { ReminderStore } from '../features/reminders/reminderStore';
import { syncReminders } from '../features/reminders/syncReminders';
import { migrateDatabase } from '../shared/database/migrateDatabase';
import { isDeferredQuery } from '../shared/services/deferredQuery';
import type { Services } from '../shared/services/services';

const RETRY_DELAY_MS = minutesToMilliseconds(1);

export type Synchronizer = {
  /** Migrates the database when needed, applies the locale, and updates the doses and the streak. */
  syncDatabase: () => Promise<void>;
  /**
   * Updates the database, then the screens, then the notifications. It never rejects: a failure
   * sets `hasSyncFailed` and is retried. `onQueriesRefreshed` runs before the notifier is called.
   */
  syncAppState: (onQueriesRefreshed?: () => void) => Promise<void>;
};

export const createSynchronizer = (
  services: Services,
  queryClient: QueryClient,
  reminderStore: ReminderStore,
): Synchronizer => {
  const { clock, database } = services;
  const syncLocale = createLocaleSync(services);
  const notifierMutex = new Mutex();
  // Android can list alarms that it has deleted, so the first sync of a process renews all of them.
  let recreatesAlarms = true;
  let cancelSyncTimer: (() => void) | undefined;

  const scheduleSync = (at: number) => {
    cancelSyncTimer?.();
    cancelSyncTimer = clock.setTimer(at, () => {
      if (services.appLifecycle.isForeground()) {
        void syncAppState();
      }
    });
  };

  const syncDatabase = async () => {
    clock.refreshTimeZone();
    await migrateDatabase(database).finally(syncLocale);
    await syncDoseEvents(services);
    await syncStreak(services);
  };

  const syncNotifications = () =>
    notifierMutex.runExclusive(async () => {
      if ((await syncReminders(services, { recreatesAlarms })) === 'accepted') {
        recreatesAlarms = false;
      }
      scheduleSync(await getNextSyncAt(services));
    });

  const syncAppState = async (onQueriesRefreshed?: () => void) => {
    const refreshQueries = async () => {
      await queryClient.invalidateQueries({ predicate: query => !isDeferredQuery(query) });
      onQueriesRefreshed?.();
    };
    try {
      await syncDatabase().finally(refreshQueries);
      await syncNotifications();
      reminderStore.setState({ hasSyncFailed: false });
    } catch (error) {
      services.logger.logError('The sync failed', error);
      reminderStore.setState({ hasSyncFailed: true });
      scheduleSync(clock.getNow() + RETRY_DELAY_MS);
    }
    await queryClient.invalidateQueries({ predicate: isDeferredQuery });
  };

  return { syncDatabase, syncAppState };
};
