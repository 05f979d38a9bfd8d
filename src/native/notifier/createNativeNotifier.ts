import notifee, { AlarmType, TriggerType, type TimestampTrigger } from 'react-native-notify-kit';

import type { Clock } from '../../shared/services/clock';
import type { Notifier, NotifierResult } from '../../shared/services/notifier';
import { buildNotification } from './buildNotification';
import { getNotifierStatus, isAuthorized } from './getNotifierStatus';
import { decodeNotificationData } from './notificationData';
import { registerEventHandler } from './registerEventHandler';
import { registerNotificationTypes } from './registerNotificationTypes';

const SECOND_MS = 1000;

/**
 * Rounds `at` up to a whole second, because iOS truncates it and would deliver early, and keeps it
 * a second ahead, so that it is still in the future when the system receives it.
 */
const buildTrigger = (at: number, now: number): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Math.ceil(Math.max(at, now + SECOND_MS) / SECOND_MS) * SECOND_MS,
  // The library sets an inexact alarm when Android denies exact ones.
  alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
});

const listScheduled: Notifier['listScheduled'] = async () =>
  (await notifee.getTriggerNotifications()).flatMap(({ notification }) => {
    const record = decodeNotificationData(notification.data);
    return record?.at === undefined ? [] : [{ ...record, at: record.at }];
  });

const listDisplayed: Notifier['listDisplayed'] = async () =>
  (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => {
    const record = decodeNotificationData(notification.data);
    return record === null ? [] : [{ id: record.id, payload: record.payload }];
  });

const updateDisplayed: Notifier['updateDisplayed'] = async (id, payload) => {
  // Posting an id that the user has dismissed would bring it back, on Android with sound.
  if ((await listDisplayed()).some(notification => notification.id === id)) {
    await notifee.displayNotification(buildNotification({ id, payload }, 'silent'));
  }
};

export const createNativeNotifier = (clock: Clock): Notifier => {
  let areTypesRegistered = false;

  const postIfAuthorized = async (post: () => Promise<unknown>): Promise<NotifierResult> => {
    if (!isAuthorized(await notifee.getNotificationSettings())) {
      return 'denied';
    }
    if (!areTypesRegistered) {
      await registerNotificationTypes();
      areTypesRegistered = true;
    }
    await post();
    return 'accepted';
  };

  const display: Notifier['display'] = (id, payload) =>
    postIfAuthorized(async () => {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(buildNotification({ id, payload }, 'audible'));
    });

  const schedule: Notifier['schedule'] = (id, at, payload) =>
    at <= clock.getNow()
      ? display(id, payload)
      : postIfAuthorized(() =>
          notifee.createTriggerNotification(
            buildNotification({ id, at, payload }, 'audible'),
            buildTrigger(at, clock.getNow()),
          ),
        );

  return {
    schedule,
    display,
    updateDisplayed,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduled,
    listDisplayed,
    getStatus: getNotifierStatus,
    onAction: registerEventHandler,
  };
};
