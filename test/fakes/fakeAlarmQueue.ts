import { sortBy } from 'es-toolkit';

import type { Clock } from '../../src/shared/services/clock';
import type { LocalNotification } from '../../src/shared/services/notifier';

/** The system's store of scheduled notifications and the alarms that deliver them. */
export const createFakeAlarmQueue = (
  clock: Clock,
  capacity: number,
  onAlarm: (notification: LocalNotification) => void,
) => {
  const notifications = new Map<string, LocalNotification>();
  // A notification without an entry here has lost its alarm.
  const timerCancellers = new Map<string, () => void>();
  let deliveryDelayMs = 0;

  const listNotifications = () => sortBy([...notifications.values()], ['at']);

  const clearAlarm = (id: string) => {
    timerCancellers.get(id)?.();
    timerCancellers.delete(id);
  };

  const removeNotification = (id: string) => {
    clearAlarm(id);
    notifications.delete(id);
  };

  const setAlarm = (notification: LocalNotification) => {
    clearAlarm(notification.id);
    const cancelTimer = clock.setTimer(notification.at + deliveryDelayMs, () => {
      timerCancellers.delete(notification.id);
      onAlarm(notification);
    });
    timerCancellers.set(notification.id, cancelTimer);
  };

  return {
    listNotifications,
    removeNotification,
    clearAlarm,
    addNotification: (notification: LocalNotification) => {
      notifications.set(notification.id, notification);
      setAlarm(notification);
      if (notifications.size > capacity) {
        const overflow = listNotifications().slice(capacity);
        overflow.forEach(({ id }) => removeNotification(id));
      }
    },
    setDeliveryDelay: (delayMs: number) => {
      deliveryDelayMs = delayMs;
      listNotifications()
        .filter(({ id }) => timerCancellers.has(id))
        .forEach(setAlarm);
    },
  };
};
