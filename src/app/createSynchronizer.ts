import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { isLogged } from '../features/doses/dose';
import { getNextSyncAt } from '../features/doses/sync/getNextSyncAt';
import { syncDoseEvents } from '../features/doses/sync/syncDoseEvents';
import { syncStreak } from '../features/insights/streak';
import { createLocaleSync } from '../features/profile/createLocaleSync';
import { createNotificationSync } from '../features/reminders/createNotificationSync';
import type { ReminderStore } from '../features/reminders/reminderStore';
import { migrateDatabase } from '../shared/database/migrateDatabase';
import { isDeferredQuery } from '../shared/services/deferredQuery';
import type { Services } from '../shared/services/services';

const RETRY_DELAY_MS = minutesToMilliseconds(1);

export type Synchronizer = {
  /** Migrates the database when needed, and updates the doses and the streak in it. */
  syncDatabase: () => Promise<void>;
  /**
   * Updates the database, then the screens, then the notifications. It never rejects: a failure is
   * logged, sets `hasSyncFailed` and is retried. `onQueriesRefreshed` runs before the notifier is called.
   */
  syncAppState: (onQueriesRefreshed?: () => void) => Promise<void>;
};

/** Also syncs when a dose changes state in the foreground, and on each of Android's broadcasts. */
export const createSynchronizer = (
  services: Services,
  queryClient: QueryClient,
  reminderStore: ReminderStore,
): Synchronizer => {
  const { appLifecycle, clock, database, logger, notifier } = services;
  const syncLocale = createLocaleSync(services);
  const { syncNotifications, handleBoot } = createNotificationSync(services);
  const databaseMutex = new Mutex();
  let isMigrated = false;
  let cancelSyncTimer: (() => void) | undefined;

  const scheduleSync = (at: number) => {
    cancelSyncTimer?.();
    cancelSyncTimer = clock.setTimer(at, () => {
      if (appLifecycle.isForeground()) {
        void syncAppState();
      }
    });
  };

  const migrateOnce = async () => {
    if (!isMigrated) {
      await migrateDatabase(database);
      isMigrated = true;
    }
  };

  const syncDatabase = () =>
    databaseMutex.runExclusive(async () => {
      clock.refreshTimeZone();
      await migrateOnce().finally(syncLocale);
      await syncDoseEvents(services);
      await syncStreak(services);
    });

  const syncAppState = async (onQueriesRefreshed?: () => void) => {
    const startedAt = clock.getNow();
    const refreshQueries = async () => {
      await queryClient.invalidateQueries({ predicate: query => !isDeferredQuery(query) });
      onQueriesRefreshed?.();
    };
    try {
      await syncDatabase().finally(refreshQueries);
      const { now, timeline } = await syncNotifications();
      const unloggedDoses = timeline.filter(dose => !isLogged(dose));
      // A dose that changed state during this sync makes the next one start at once.
      scheduleSync(getNextSyncAt(unloggedDoses, Math.min(startedAt, now)));
      reminderStore.setState({ hasSyncFailed: false });
    } catch (error) {
      logger.logError('The sync failed', error);
      reminderStore.setState({ hasSyncFailed: true });
      scheduleSync(clock.getNow() + RETRY_DELAY_MS);
    }
    await queryClient.invalidateQueries({ predicate: isDeferredQuery });
  };

  notifier.onSystemEvent(event => {
    if (event === 'boot') {
      handleBoot();
    }
    return syncAppState();
  });

  return { syncDatabase, syncAppState };
};
