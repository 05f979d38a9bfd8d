import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationIOS,
} from 'react-native-notify-kit';

import { listNotificationButtons } from '../../shared/services/notificationButtons';
import type { NotificationPayload } from '../../shared/services/notifier';
import { lightPalette } from '../../shared/theme/palette';
import { encodeNotificationData, type NotificationRecord } from './notificationData';
import { REMINDER_CHANNEL_ID } from './registerNotificationTypes';

type AlertMode = 'audible' | 'silent';

const IOS_ALERT_OPTIONS: Record<AlertMode, NotificationIOS> = {
  audible: { sound: 'default', interruptionLevel: 'timeSensitive' },
  silent: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, list: true, sound: false },
  },
};

// Android parses a notification's text as HTML.
const convertToHtml = (text: string): string => escape(text).replaceAll('\n', '<br>');

const buildAndroidContent = (payload: NotificationPayload, alertMode: AlertMode): Notification => {
  const body = convertToHtml(payload.body);
  return {
    title: convertToHtml(payload.title),
    body,
    android: {
      channelId: REMINDER_CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      onlyAlertOnce: alertMode === 'silent',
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

const buildIosContent = (payload: NotificationPayload, alertMode: AlertMode): Notification => ({
  title: payload.title,
  body: payload.body,
  ios: { categoryId: payload.category, ...IOS_ALERT_OPTIONS[alertMode] },
});

export const buildNotification = (
  record: NotificationRecord,
  alertMode: AlertMode,
): Notification => {
  const buildContent = Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  return {
    id: record.id,
    data: encodeNotificationData(record),
    ...buildContent(record.payload, alertMode),
  };
};
