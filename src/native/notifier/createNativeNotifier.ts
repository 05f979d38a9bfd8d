import notifee, {
  AlarmType,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from 'react-native-notify-kit';

import { i18n } from '../../shared/i18n/i18n';
import type { Clock } from '../../shared/services/clock';
import type { Logger } from '../../shared/services/logger';
import type { LocalNotification, Notifier, NotifierResult } from '../../shared/services/notifier';
import { buildNotification } from './buildNotification';
import { createEventSource } from './createEventSource';
import { getNotifierStatus, isAuthorized } from './getNotifierStatus';
import { decodeNotificationData } from './notificationData';
import { registerNotificationTypes } from './registerNotificationTypes';

const SECOND_MS = 1000;

/**
 * Rounds `at` up to a whole second, because iOS truncates it and would deliver early, and keeps it
 * a second ahead, so that it is still in the future when the system receives it.
 */
const buildTrigger = ({ at, payload }: LocalNotification, now: number): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Math.ceil(Math.max(at, now + SECOND_MS) / SECOND_MS) * SECOND_MS,
  // The library sets an inexact alarm when Android denies exact ones.
  alarmManager: {
    type: payload.isAlarm ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  },
});

const convertNotifications = (entries: { notification: Notification }[]): LocalNotification[] =>
  entries
    .flatMap(({ notification }) => decodeNotificationData(notification.data) ?? [])
    .map(({ id, at, displayedAt = 0, payload }) => ({ id, at: at ?? displayedAt, payload }));

export const createNativeNotifier = (clock: Clock, logger: Logger): Notifier => {
  let registeredLanguage: string | undefined;

  const postIfAuthorized = async (post: () => Promise<unknown>): Promise<NotifierResult> => {
    if (!isAuthorized(await notifee.getNotificationSettings())) {
      return 'denied';
    }
    const { language } = i18n;
    if (language !== registeredLanguage) {
      await registerNotificationTypes();
      registeredLanguage = language;
    }
    await post();
    return 'accepted';
  };

  const display: Notifier['display'] = (id, payload) =>
    postIfAuthorized(async () => {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(
        buildNotification({ id, displayedAt: clock.getNow(), payload }, 'audible'),
      );
    });

  const displaySilently: Notifier['displaySilently'] = (id, displayedAt, payload) =>
    postIfAuthorized(() =>
      notifee.displayNotification(buildNotification({ id, displayedAt, payload }, 'silent')),
    );

  const schedule: Notifier['schedule'] = (id, at, payload) =>
    at <= clock.getNow()
      ? display(id, payload)
      : postIfAuthorized(() =>
          notifee.createTriggerNotification(
            buildNotification({ id, at, payload }, 'audible'),
            buildTrigger({ id, at, payload }, clock.getNow()),
          ),
        );

  return {
    schedule,
    display,
    displaySilently,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduled: async () => convertNotifications(await notifee.getTriggerNotifications()),
    listDisplayed: async () => convertNotifications(await notifee.getDisplayedNotifications()),
    getStatus: getNotifierStatus,
    ...createEventSource(logger),
  };
};
