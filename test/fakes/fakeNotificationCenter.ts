import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Clock } from '../../src/shared/services/clock';
import type {
  LocalNotification,
  NotificationEvent,
  NotifierStatus,
} from '../../src/shared/services/notifier';
import { createEmitter } from './createEmitter';
import { createFakeAlarmQueue } from './fakeAlarmQueue';

export type FakePlatform = 'android' | 'ios';

export type NotifierSnapshot = {
  status: NotifierStatus;
  scheduled: LocalNotification[];
  displayed: LocalNotification[];
};

type NotificationCenterOptions = {
  clock: Clock;
  platform: FakePlatform;
  /** Called where the library emits `DELIVERED`. */
  onPost: (event: NotificationEvent) => void;
};

const QUEUE_CAPACITY = { android: Infinity, ios: 64 };
const MAX_OVERDUE_MS = hoursToMilliseconds(24);

const getInitialStatus = (platform: FakePlatform): NotifierStatus => ({
  isPermissionGranted: true,
  isChannelBlocked: false,
  isMuted: false,
  isAlarmMuted: false,
  canLoseAlarms: platform === 'android',
  areExactAlarmsAllowed: platform === 'android' ? true : null,
  isBatteryOptimized: platform === 'android' ? false : null,
});

/** The notifications that the system and react-native-notify-kit hold, outside the app's process. */
export const createFakeNotificationCenter = ({
  clock,
  platform,
  onPost,
}: NotificationCenterOptions) => {
  const changes = createEmitter();
  const displayed = new Map<string, LocalNotification>();
  const deliveries: LocalNotification[] = [];
  let status = getInitialStatus(platform);

  const isBlocked = ({ payload }: LocalNotification) =>
    !status.isPermissionGranted || (status.isChannelBlocked && !payload.isAlarm);

  const postNotification = (
    notification: LocalNotification,
    source: 'alarm' | 'display' | 'displaySilently',
  ) => {
    const { id, payload } = notification;
    if (!isBlocked(notification)) {
      displayed.set(id, notification);
      if (source !== 'displaySilently') {
        deliveries.push({ id, at: clock.getNow(), payload });
      }
    }
    // The library also reports a silent update and a post to a blocked channel.
    if (status.isPermissionGranted) {
      onPost({ type: source === 'alarm' ? 'deliver' : 'display', id, payload });
    }
    changes.emit();
  };

  const queue = createFakeAlarmQueue(clock, QUEUE_CAPACITY[platform], notification => {
    // Android keeps listing a trigger whose post failed for lack of the permission.
    if (platform === 'ios' || status.isPermissionGranted) {
      queue.removeNotification(notification.id);
    }
    postNotification(notification, 'alarm');
  });

  const listDisplayed = () => [...displayed.values()];

  const dismissNotification = (id: string) => {
    displayed.delete(id);
    changes.emit();
  };

  const cancelNotification = (id: string) => {
    queue.removeNotification(id);
    dismissNotification(id);
  };

  const cancelAll = () =>
    [...queue.listNotifications(), ...listDisplayed()].forEach(({ id }) => cancelNotification(id));

  return {
    deliveries,
    postNotification,
    dismissNotification,
    cancelNotification,
    cancelAll,
    listDisplayed,
    listScheduled: queue.listNotifications,
    setDeliveryDelay: queue.setDeliveryDelay,
    subscribe: changes.subscribe,
    getStatus: () => status,
    dismissAll: () => listDisplayed().forEach(({ id }) => dismissNotification(id)),

    scheduleNotification: (notification: LocalNotification) => {
      if (notification.at > clock.getNow()) {
        queue.addNotification(notification);
        changes.emit();
      } else {
        queue.removeNotification(notification.id);
        postNotification({ ...notification, at: clock.getNow() }, 'display');
      }
    },

    loseAlarms: (ids = queue.listNotifications().map(({ id }) => id)) =>
      ids.forEach(queue.clearAlarm),

    /** Sets every alarm again. Overdue triggers fire together, or are deleted after 24 hours. */
    restoreAlarms: () => {
      for (const notification of queue.listNotifications()) {
        const overdueMs = clock.getNow() - notification.at;
        queue.removeNotification(notification.id);
        if (overdueMs < 0) {
          queue.addNotification(notification);
        } else if (overdueMs <= MAX_OVERDUE_MS) {
          postNotification(notification, 'alarm');
        }
      }
      changes.emit();
    },

    /** Turning notifications or their channel off also removes those that are displayed. */
    setStatus: (statusChanges: Partial<NotifierStatus>) => {
      status = { ...status, ...statusChanges };
      listDisplayed()
        .filter(isBlocked)
        .forEach(({ id }) => displayed.delete(id));
      changes.emit();
    },

    getSnapshot: (): NotifierSnapshot => ({
      status,
      scheduled: queue.listNotifications(),
      displayed: listDisplayed(),
    }),

    restoreSnapshot: (snapshot: NotifierSnapshot) => {
      cancelAll();
      status = { ...status, ...snapshot.status };
      snapshot.scheduled.forEach(queue.addNotification);
      snapshot.displayed.forEach(notification => displayed.set(notification.id, notification));
      changes.emit();
    },
  };
};
