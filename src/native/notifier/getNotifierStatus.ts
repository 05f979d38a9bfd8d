import { Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { NotifierStatus } from '../../shared/services/notifier';
import { REMINDER_CHANNEL_ID } from './registerNotificationTypes';

export const isAuthorized = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED;

export const getNotifierStatus = async (): Promise<NotifierStatus> => {
  const settings = await notifee.getNotificationSettings();
  const isAndroid = Platform.OS === 'android';
  return {
    isPermissionGranted: isAuthorized(settings),
    isChannelBlocked: await notifee.isChannelBlocked(REMINDER_CHANNEL_ID),
    areExactAlarmsAllowed: isAndroid
      ? settings.android.alarm !== AndroidNotificationSetting.DISABLED
      : null,
    isBatteryOptimized: isAndroid ? await notifee.isBatteryOptimizationEnabled() : null,
  };
};
