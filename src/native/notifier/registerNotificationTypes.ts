import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';

import { i18n } from '../../shared/i18n/i18n';
import { listNotificationButtons } from '../../shared/services/notificationButtons';
import type { NotificationCategory } from '../../shared/services/notifier';

// Android fixes a channel's sound and importance at creation. Changing them takes a new id.
export const REMINDER_CHANNEL_ID = 'reminders';
// MainApplication.kt creates this channel, because the library cannot select the alarm volume.
export const ALARM_CHANNEL_ID = 'alarms';

const CHANNEL_IDS = [REMINDER_CHANNEL_ID, ALARM_CHANNEL_ID] as const;
const CATEGORIES: NotificationCategory[] = ['singleDose', 'doseGroup', 'message'];

/**
 * Registers the Android channels and the iOS categories with their text in the current language.
 * Each call is a no-op on the other system, and only renames a channel that exists.
 */
export const registerNotificationTypes = async (): Promise<void> => {
  await notifee.createChannels(
    CHANNEL_IDS.map(id => ({
      id,
      name: i18n.t(`notifications:channels.${id}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
      visibility: AndroidVisibility.PUBLIC,
    })),
  );
  await notifee.setNotificationCategories(
    CATEGORIES.map(category => ({
      id: category,
      // iOS can suspend the app before it has saved a background action, so each one opens the app.
      actions: listNotificationButtons(category).map(({ action, title }) => ({
        id: action,
        title,
        foreground: true,
      })),
    })),
  );
};
