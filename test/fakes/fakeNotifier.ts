import type { Clock } from '../../src/shared/services/clock';
import type {
  DisplayedNotification,
  NotificationAction,
  NotificationPayload,
  Notifier,
  NotifierResult,
  NotifierStatus,
  ScheduledNotification,
} from '../../src/shared/services/notifier';
import { createCallTracker } from './createCallTracker';
import { createEmitter } from './createEmitter';
import { createEventDispatcher } from './createEventDispatcher';
import { createFakeAlarmQueue } from './fakeAlarmQueue';

export type FakePlatform = 'android' | 'ios';

export type NotifierSnapshot = {
  status: NotifierStatus;
  scheduled: ScheduledNotification[];
  displayed: DisplayedNotification[];
};

export type FakeNotifier = ReturnType<typeof createFakeNotifier>;

type FakeNotifierOptions = { clock: Clock; platform: FakePlatform };

const QUEUE_CAPACITY = { android: Infinity, ios: 64 };

const getInitialStatus = (platform: FakePlatform): NotifierStatus => ({
  isPermissionGranted: true,
  isChannelBlocked: false,
  areExactAlarmsAllowed: platform === 'android' ? true : null,
  isBatteryOptimized: platform === 'android' ? false : null,
});

/** Creates an in-memory notification system. Only Android runs the app's handler at delivery. */
export const createFakeNotifier = ({ clock, platform }: FakeNotifierOptions) => {
  const { trackMethod, ...callControls } = createCallTracker<keyof Notifier>();
  const events = createEventDispatcher();
  const changes = createEmitter();
  const displayed = new Map<string, DisplayedNotification>();
  const deliveries: ScheduledNotification[] = [];
  let status = getInitialStatus(platform);

  const deliverNotification = ({ id, payload }: DisplayedNotification) => {
    if (status.isPermissionGranted && !status.isChannelBlocked) {
      displayed.set(id, { id, payload });
      deliveries.push({ id, at: clock.getNow(), payload });
      if (platform === 'android') {
        void events.emitEvent({ type: 'deliver', id, payload });
      }
    }
    changes.emit();
  };

  const queue = createFakeAlarmQueue(clock, QUEUE_CAPACITY[platform], deliverNotification);

  const scheduleNotification = (
    id: string,
    at: number,
    payload: NotificationPayload,
  ): NotifierResult => {
    if (!status.isPermissionGranted) {
      return 'denied';
    }
    if (at > clock.getNow()) {
      queue.addNotification({ id, at, payload });
      changes.emit();
    } else {
      queue.removeNotification(id);
      deliverNotification({ id, payload });
    }
    return 'accepted';
  };

  const dismissNotification = (id: string) => {
    displayed.delete(id);
    changes.emit();
  };

  const cancelNotification = (id: string) => {
    queue.removeNotification(id);
    dismissNotification(id);
  };

  const listDisplayed = () => [...displayed.values()];

  const cancelAll = () =>
    [...queue.listNotifications(), ...listDisplayed()].forEach(({ id }) => cancelNotification(id));

  const notifier: Notifier = {
    schedule: trackMethod('schedule', scheduleNotification),
    display: trackMethod('display', (id, payload) =>
      scheduleNotification(id, clock.getNow(), payload),
    ),
    updateDisplayed: trackMethod('updateDisplayed', (id, payload) => {
      if (displayed.has(id)) {
        displayed.set(id, { id, payload });
        changes.emit();
      }
    }),
    cancel: trackMethod('cancel', cancelNotification),
    cancelAll: trackMethod('cancelAll', cancelAll),
    listScheduled: trackMethod('listScheduled', queue.listNotifications),
    listDisplayed: trackMethod('listDisplayed', listDisplayed),
    getStatus: trackMethod('getStatus', () => status),
    onAction: events.onAction,
  };

  return {
    ...notifier,
    ...events,
    ...callControls,
    /** Every notification that sounded, in order. `at` is the instant at which it did. */
    deliveries,
    /** Taps the displayed notification `id` or one of its buttons, and awaits the handler. */
    performAction: async (id: string, type: NotificationAction | 'press') => {
      const notification = displayed.get(id);
      if (!notification) {
        throw new Error(`No displayed notification has the id "${id}"`);
      }
      dismissNotification(id);
      await events.emitEvent({ ...notification, type });
    },
    /** Swipes the displayed notification `id` away. The app receives no event. */
    dismiss: dismissNotification,
    setStatus: (statusChanges: Partial<NotifierStatus>) => {
      status = { ...status, ...statusChanges };
      changes.emit();
    },
    /** Makes pending and future alarms fire `delayMs` late. They stay listed until they fire. */
    setDeliveryDelay: queue.setDeliveryDelay,
    /** The notifications `ids` stay listed but do not fire until they are scheduled again. */
    loseAlarms: (ids = queue.listNotifications().map(({ id }) => id)) =>
      ids.forEach(queue.clearAlarm),
    subscribe: changes.subscribe,
    getSnapshot: (): NotifierSnapshot => ({
      status,
      scheduled: queue.listNotifications(),
      displayed: listDisplayed(),
    }),
    restoreSnapshot: (snapshot: NotifierSnapshot) => {
      cancelAll();
      status = snapshot.status;
      snapshot.scheduled.forEach(queue.addNotification);
      snapshot.displayed.forEach(notification => displayed.set(notification.id, notification));
      changes.emit();
    },
  };
};
