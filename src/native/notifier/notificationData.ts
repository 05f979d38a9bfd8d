import type { Notification } from 'react-native-notify-kit';

import type { LocalNotification } from '../../shared/services/notifier';

/** What a system notification carries for the app. */
export type NotificationRecord = Omit<LocalNotification, 'at'> & {
  /** The instant of the trigger. Only a scheduled notification has it. */
  at?: number;
  /** The instant of a notification that the app displayed itself. Version 1 did not store it. */
  displayedAt?: number;
};

/** Uses one JSON string, because `data` accepts no arrays. */
export const encodeNotificationData = (record: NotificationRecord): Notification['data'] => ({
  record: JSON.stringify(record),
});

/** Returns null for a notification that the app did not create, such as Android's group summary. */
export const decodeNotificationData = (data: Notification['data']): NotificationRecord | null =>
  typeof data?.record === 'string' ? (JSON.parse(data.record) as NotificationRecord) : null;
