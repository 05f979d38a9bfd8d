import { sumBy } from 'es-toolkit';

import { startAppRuntime } from '../../src/app/appRuntime';
import type { MedicationInput } from '../../src/features/prescriptions/saveMedication';
import {
  getNotificationKind,
  type NotificationKind,
} from '../../src/features/reminders/notificationIds';
import { WRITE_METHODS } from '../fakes/fakeNotifier';
import { DEFAULT_DATE } from './builders';
import { formatLocalTime, startTestApp, type TestAppOptions } from './startTestApp';

/** Formats `instant` as `parseLocalTime` reads it: without the date when that is `DEFAULT_DATE`. */
const formatShortTime = (instant: number): string =>
  formatLocalTime(instant).replace(`${DEFAULT_DATE} `, '');

/** Starts the test app with one medication, by default daily at 08:00, and notification helpers. */
export const startReminderApp = async ({
  now,
  platform,
  ...fields
}: Pick<TestAppOptions, 'now' | 'platform'> & Partial<MedicationInput> = {}) => {
  const app = await startTestApp({ now, platform });
  const medication = await app.addMedication(fields);
  const { appLifecycle, notifier, services } = app;

  return {
    ...app,
    medication,
    /** Gives the notification handlers to a new runtime, which has no screen and has not synced. */
    restartProcess: () => {
      appLifecycle.setForeground(false);
      startAppRuntime(services);
    },
    /** Starts a new runtime in the foreground. */
    launchApp: () => {
      appLifecycle.setForeground(true);
      return startAppRuntime(services).syncAppState();
    },
    listSoundTimes: () => notifier.deliveries.map(({ at }) => formatShortTime(at)),
    listSoundTitles: () => notifier.deliveries.map(({ payload }) => payload.title),
    listDisplayedTitles: () => notifier.getSnapshot().displayed.map(({ payload }) => payload.title),
    listScheduledTimes: (kind: NotificationKind) =>
      notifier
        .getSnapshot()
        .scheduled.filter(({ id }) => getNotificationKind(id) === kind)
        .map(({ at }) => formatShortTime(at)),
    /** Returns the number of notifier calls by which `action` changes notifications. */
    countWriteCalls: async (action: () => Promise<unknown>) => {
      notifier.resetCallCounts();
      await action();
      return sumBy(WRITE_METHODS, notifier.getCallCount);
    },
  };
};
