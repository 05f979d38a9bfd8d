import { noop } from 'es-toolkit';

import type { Clock } from '../../src/shared/services/clock';
import type {
  NotificationAction,
  NotificationEvent,
  Notifier,
  NotifierResult,
  NotifierStatus,
  SystemEvent,
} from '../../src/shared/services/notifier';
import { createCallTracker } from './createCallTracker';
import { createTaskRunner } from './createTaskRunner';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeNotificationCenter, type FakePlatform } from './fakeNotificationCenter';

export type { FakePlatform, NotifierSnapshot } from './fakeNotificationCenter';

export type FakeNotifier = ReturnType<typeof createFakeNotifier>;

type FakeNotifierOptions = { appLifecycle: FakeAppLifecycle; clock: Clock; platform: FakePlatform };

export const WRITE_METHODS = [
  'schedule',
  'display',
  'displaySilently',
  'cancel',
  'cancelAll',
] as const;

/**
 * Creates an in-memory notifier that behaves like react-native-notify-kit on `platform`. After
 * `forceStop` and `reboot` the caller replaces the app's runtime, because its process has ended.
 */
export const createFakeNotifier = ({ appLifecycle, clock, platform }: FakeNotifierOptions) => {
  const { startTask, admitCall, ...taskControls } = createTaskRunner();
  const { trackMethod, ...callControls } = createCallTracker<keyof Notifier>(admitCall);
  let actionHandler: ((event: NotificationEvent) => Promise<void>) | undefined;
  let systemEventHandler: ((event: SystemEvent) => Promise<void>) | undefined;
  let isForceStopped = false;

  const resumeFrozenTask = () => {
    if (taskControls.isFrozen()) {
      taskControls.resumeTask();
    }
  };

  appLifecycle.onChange(isForeground => {
    if (isForeground) {
      isForceStopped = false;
      resumeFrozenTask();
    }
  });

  const emitEvent = (event: NotificationEvent) => {
    resumeFrozenTask();
    return startTask(() => actionHandler?.(event));
  };

  const emitSystemEvent = async (event: SystemEvent) => {
    if (platform === 'android' && !isForceStopped) {
      resumeFrozenTask();
      await startTask(() => systemEventHandler?.(event));
    }
  };

  const center = createFakeNotificationCenter({
    clock,
    platform,
    onPost: event => {
      if (platform === 'android' || event.type === 'display' || appLifecycle.isForeground()) {
        void emitEvent(event);
      }
    },
  });

  const postIfGranted = (post: () => void): NotifierResult => {
    if (!center.getStatus().isPermissionGranted) {
      return 'denied';
    }
    post();
    return 'accepted';
  };

  const endProcess = () => {
    taskControls.killTask();
    appLifecycle.setForeground(false);
  };

  const notifier: Notifier = {
    schedule: trackMethod('schedule', (id, at, payload) =>
      postIfGranted(() => center.scheduleNotification({ id, at, payload })),
    ),
    display: trackMethod('display', (id, payload) =>
      postIfGranted(() => center.scheduleNotification({ id, at: clock.getNow(), payload })),
    ),
    displaySilently: trackMethod('displaySilently', (id, at, payload) =>
      postIfGranted(() => center.postNotification({ id, at, payload }, 'displaySilently')),
    ),
    cancel: trackMethod('cancel', center.cancelNotification),
    cancelAll: trackMethod('cancelAll', center.cancelAll),
    listScheduled: trackMethod('listScheduled', center.listScheduled),
    listDisplayed: trackMethod('listDisplayed', center.listDisplayed),
    getStatus: trackMethod('getStatus', center.getStatus),
    onAction: handler => {
      actionHandler = handler;
    },
    onSystemEvent: handler => {
      systemEventHandler = handler;
    },
  };

  return {
    ...notifier,
    ...taskControls,
    ...callControls,
    subscribe: center.subscribe,
    getSnapshot: center.getSnapshot,
    restoreSnapshot: center.restoreSnapshot,
    /** Every notification that sounded, in order. `at` is the instant at which it did. */
    deliveries: center.deliveries,
    /** Swipes the displayed notification `id` away. The app receives no event. */
    dismiss: center.dismissNotification,
    /** Makes pending and future alarms fire `delayMs` late. They stay listed until they fire. */
    setDeliveryDelay: center.setDeliveryDelay,
    /** On Android, `ids` stay listed but do not fire until they are scheduled again. */
    loseAlarms: platform === 'android' ? center.loseAlarms : noop,
    /** Sends `event` whatever is displayed, as for a duplicate action, and awaits the handler. */
    emitEvent,
    /** Sends an Android broadcast and awaits the handler. iOS and a force-stopped app get none. */
    emitSystemEvent,

    /** Taps the displayed notification `id` or one of its buttons, and awaits the handler. */
    performAction: async (id: string, type: NotificationAction | 'press') => {
      const notification = center.listDisplayed().find(displayed => displayed.id === id);
      if (!notification) {
        throw new Error(`No displayed notification has the id "${id}"`);
      }
      center.dismissNotification(id);
      if (type === 'press' || platform === 'ios') {
        appLifecycle.setForeground(true);
      }
      await emitEvent({ type, id, payload: notification.payload });
    },

    /** Changes system settings. Android reports a block, and restores alarms once they are exact. */
    setStatus: (statusChanges: Partial<NotifierStatus>) => {
      const previousStatus = center.getStatus();
      center.setStatus(statusChanges);
      const hasChanged = (key: keyof NotifierStatus) =>
        center.getStatus()[key] !== previousStatus[key];
      if (hasChanged('isPermissionGranted') || hasChanged('isChannelBlocked')) {
        void emitSystemEvent('blockStateChange');
      }
      const wereExactAlarmsGranted =
        hasChanged('areExactAlarmsAllowed') && statusChanges.areExactAlarmsAllowed;
      if (wereExactAlarmsGranted && !isForceStopped) {
        center.restoreAlarms();
      }
    },

    /** Android deletes the alarms and the displayed notifications. iOS keeps both. */
    forceStop: () => {
      endProcess();
      if (platform === 'android') {
        isForceStopped = true;
        center.loseAlarms();
        center.dismissAll();
      }
    },

    /** Turns the phone off, calls `onPowerOff`, which can move the clock, and boots and unlocks. */
    reboot: async (onPowerOff?: () => unknown) => {
      endProcess();
      center.loseAlarms();
      center.dismissAll();
      await onPowerOff?.();
      if (!isForceStopped) {
        center.restoreAlarms();
      }
      await emitSystemEvent('boot');
    },
  };
};
