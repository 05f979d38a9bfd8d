import { AppRegistry } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';

import type { Logger } from '../../shared/services/logger';
import { listNotificationButtons } from '../../shared/services/notificationButtons';
import type { NotificationEvent, Notifier, SystemEvent } from '../../shared/services/notifier';
import { decodeNotificationData } from './notificationData';

/** SystemEventReceiver.kt starts this task. */
const SYSTEM_EVENT_TASK = 'SystemEvent';

const BLOCK_EVENT_TYPES = [EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

/** Returns null for an event that the app ignores, such as the creation of a trigger. */
const convertEvent = ({ type, detail }: Event): NotificationEvent | null => {
  const record = decodeNotificationData(detail.notification?.data);
  if (record === null) {
    return null;
  }
  const { id, at, payload } = record;
  if (type === EventType.DELIVERED) {
    return { type: at === undefined ? 'display' : 'deliver', id, payload };
  }
  if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
    const button = listNotificationButtons(payload.category).find(
      ({ action }) => action === detail.pressAction?.id,
    );
    return { type: button?.action ?? 'press', id, payload };
  }
  return null;
};

/** Passes the library's events and Android's broadcasts to the app's two handlers. */
export const createEventSource = (logger: Logger): Pick<Notifier, 'onAction' | 'onSystemEvent'> => {
  let systemEventHandler: ((event: SystemEvent) => Promise<void>) | undefined;

  const logEventError = (error: unknown) => logger.logError('A native event handler failed', error);

  const onSystemEvent: Notifier['onSystemEvent'] = handler => {
    systemEventHandler = handler;
    const runTask = ({ event }: { event: SystemEvent }) => handler(event).catch(logEventError);
    AppRegistry.registerHeadlessTask(SYSTEM_EVENT_TASK, () => runTask);
  };

  const onAction: Notifier['onAction'] = handler => {
    const handleEvent = async (nativeEvent: Event): Promise<void> => {
      if (BLOCK_EVENT_TYPES.includes(nativeEvent.type)) {
        return systemEventHandler?.('blockStateChange');
      }
      const event = convertEvent(nativeEvent);
      if (event === null) {
        return;
      }
      await handler(event);
      if (nativeEvent.type !== EventType.DELIVERED) {
        // The library keeps every press as the initial notification until that is read. Left
        // unread, it would be applied again when the runtime restarts, even after an undo.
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

  return { onAction, onSystemEvent };
};
