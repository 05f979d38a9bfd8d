import type { Notification } from 'react-native-notify-kit';

import type { DisplayedNotification } from '../../shared/services/notifier';

/** What a system notification carries for the app. Only a scheduled one has `at`. */
export type NotificationRecord = DisplayedNotification & { at?: number };

/** Uses one JSON string, because `data` accepts no arrays. */
export const encodeNotificationData = (record: NotificationRecord): Notification['data'] => ({
  record: JSON.stringify(record),
});

/** Returns null for a notification that the app did not create, such as Android's group summary. */
export const decodeNotificationData = (data: Notification['data']): NotificationRecord | null =>
  typeof data?.record === 'string' ? (JSON.parse(data.record) as NotificationRecord) : null;
