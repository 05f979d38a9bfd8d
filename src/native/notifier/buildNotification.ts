import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';

import { listNotificationButtons } from '../../shared/services/notificationButtons';
import { NOTIFICATION_LIFETIME_MS, type NotificationPayload } from '../../shared/services/notifier';
import { lightPalette } from '../../shared/theme/palette';
import { encodeNotificationData, type NotificationRecord } from './notificationData';
import { ALARM_CHANNEL_ID, REMINDER_CHANNEL_ID } from './registerNotificationTypes';

type AlertMode = 'audible' | 'silent';
type AlertStyle = AlertMode | 'alarm';

const ANDROID_ALERT_OPTIONS: Record<AlertStyle, NotificationAndroid> = {
  audible: { category: AndroidCategory.REMINDER },
  alarm: { category: AndroidCategory.ALARM, loopSound: true },
  // Like NotificationCompat's setSilent: the alert is left to a group summary that does not exist.
  silent: {
    category: AndroidCategory.REMINDER,
    onlyAlertOnce: true,
    groupId: 'silent',
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  },
};

const IOS_ALERT_OPTIONS: Record<AlertStyle, NotificationIOS> = {
  audible: { sound: 'default', interruptionLevel: 'timeSensitive' },
  alarm: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
  silent: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, list: true, sound: false },
  },
};

// Android parses a notification's text as HTML.
const convertToHtml = (text: string): string => escape(text).replaceAll('\n', '<br>');

const buildAndroidContent = (
  payload: NotificationPayload,
  alertStyle: AlertStyle,
): Notification => {
  const body = convertToHtml(payload.body);
  return {
    title: convertToHtml(payload.title),
    body,
    android: {
      ...ANDROID_ALERT_OPTIONS[alertStyle],
      channelId: payload.isAlarm ? ALARM_CHANNEL_ID : REMINDER_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      timeoutAfter: NOTIFICATION_LIFETIME_MS,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Without `launchActivity`, an action runs in the background.
      actions: listNotificationButtons(payload.category).map(({ action, title }) => ({
        title,
        pressAction: { id: action },
      })),
      // The library rejects this style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
};

const buildIosContent = (payload: NotificationPayload, alertStyle: AlertStyle): Notification => ({
  title: payload.title,
  body: payload.body,
  ios: { categoryId: payload.category, ...IOS_ALERT_OPTIONS[alertStyle] },
});

export const buildNotification = (
  record: NotificationRecord,
  alertMode: AlertMode,
): Notification => {
  const buildContent = Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  const alertStyle = alertMode === 'audible' && record.payload.isAlarm ? 'alarm' : alertMode;
  return {
    id: record.id,
    data: encodeNotificationData(record),
    ...buildContent(record.payload, alertStyle),
  };
};
