import notifee, { EventType, type Event } from 'react-native-notify-kit';

import { listNotificationButtons } from '../../shared/services/notificationButtons';
import type { NotificationEvent, Notifier } from '../../shared/services/notifier';
import { decodeNotificationData } from './notificationData';

/** Returns null for an event that the app ignores, such as the creation of a trigger. */
const convertEvent = ({ type, detail }: Event): NotificationEvent | null => {
  const record = decodeNotificationData(detail.notification?.data);
  if (record === null) {
    return null;
  }
  const { id, payload } = record;
  if (type === EventType.DELIVERED) {
    return { type: 'deliver', id, payload };
  }
  if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
    const button = listNotificationButtons(payload.category).find(
      ({ action }) => action === detail.pressAction?.id,
    );
    return { type: button?.action ?? 'press', id, payload };
  }
  return null;
};

const logEventError = (error: unknown): void =>
  console.error('Failed to handle a notification event', error);

export const registerEventHandler: Notifier['onAction'] = handler => {
  const handleEvent = async (nativeEvent: Event): Promise<void> => {
    const event = convertEvent(nativeEvent);
    if (event === null) {
      return;
    }
    await handler(event);
    if (event.type !== 'deliver') {
      // The library keeps every press as the initial notification until that is read. Left unread,
      // it would be applied again when the runtime restarts, even after an undo.
      await notifee.getInitialNotification();
    }
  };

  const handleInitialNotification = async (): Promise<void> => {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  };

  notifee.onBackgroundEvent(event => handleEvent(event).catch(logEventError));
  notifee.onForegroundEvent(event => void handleEvent(event).catch(logEventError));
  handleInitialNotification().catch(logEventError);
};
