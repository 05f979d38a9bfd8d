import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';

import { i18n } from '../../shared/i18n/i18n';
import { listNotificationButtons } from '../../shared/services/notificationButtons';
import type { NotificationCategory } from '../../shared/services/notifier';

// Android fixes a channel's sound and importance at creation. Changing them takes a new id.
export const REMINDER_CHANNEL_ID = 'reminders';

const CATEGORIES: NotificationCategory[] = ['singleDose', 'doseGroup', 'message'];

/** Registers the Android channel and the iOS categories. Each call is a no-op on the other system. */
export const registerNotificationTypes = async (): Promise<void> => {
  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: i18n.t('notifications:channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
    visibility: AndroidVisibility.PUBLIC,
  });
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
