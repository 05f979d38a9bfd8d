import { Mutex } from 'async-mutex';

import type { Services } from '../../shared/services/services';
import { OutdatedPlanError } from './applyNotificationPlan';
import { loadNotificationContext, type NotificationContext } from './notificationContext';
import type { RestoreMode } from './planDueReminders';
import { syncMessages } from './syncMessages';
import { syncRefillAlerts } from './syncRefillAlerts';
import { syncReminders } from './syncReminders';

type NotificationSync = {
  /** Derives every notification from the database, and returns what it read. Runs are serialised. */
  syncNotifications: () => Promise<NotificationContext>;
  /** Makes the next sync sound the due reminders that a reboot has removed. */
  handleBoot: () => void;
};

export const createNotificationSync = (services: Services): NotificationSync => {
  const { appLifecycle } = services;
  const mutex = new Mutex();
  // Each of these is cleared by the first complete sync that acts on it.
  const pendingEvents = new Set<'launch' | 'resume' | 'boot'>(['launch', 'resume']);

  appLifecycle.onChange(() => pendingEvents.add('resume'));

  const runSync = async (): Promise<NotificationContext> => {
    // A background task can be frozen within seconds, so it changes only the difference.
    const events = [...pendingEvents].filter(
      event => event === 'boot' || appLifecycle.isForeground(),
    );
    const context = await loadNotificationContext(services);
    const { canLoseAlarms, isPermissionGranted } = context.state.status;
    // Opening the app from a ringing notification must not make it ring again.
    const resumeMode: RestoreMode = events.includes('resume') ? 'silent' : 'none';
    try {
      await syncReminders(services, context, {
        shouldRecreateAlarms: canLoseAlarms && events.includes('launch'),
        restoreMode: events.includes('boot') ? 'audible' : resumeMode,
      });
      await syncRefillAlerts(services, context);
      await syncMessages(services, context);
    } catch (error) {
      if (error instanceof OutdatedPlanError) {
        return runSync();
      }
      throw error;
    }
    if (isPermissionGranted) {
      events.forEach(event => pendingEvents.delete(event));
    }
    return context;
  };

  return {
    syncNotifications: () => mutex.runExclusive(runSync),
    handleBoot: () => void pendingEvents.add('boot'),
  };
};
