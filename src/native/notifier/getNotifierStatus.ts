import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NativeAndroidChannel,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { NotifierStatus } from '../../shared/services/notifier';
import { ALARM_CHANNEL_ID, REMINDER_CHANNEL_ID } from './registerNotificationTypes';

export const isAuthorized = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED;

/** `channel` is null until the first notification creates it. */
const isChannelMuted = (channel: NativeAndroidChannel | null): boolean => {
  if (!channel) {
    return false;
  }
  const { importance = AndroidImportance.DEFAULT, soundURI } = channel;
  return importance < AndroidImportance.DEFAULT || !soundURI;
};

const getAndroidStatus = async (settings: NotificationSettings): Promise<NotifierStatus> => {
  const reminderChannel = await notifee.getChannel(REMINDER_CHANNEL_ID);
  return {
    isPermissionGranted: isAuthorized(settings),
    isChannelBlocked: reminderChannel?.blocked ?? false,
    isMuted: isChannelMuted(reminderChannel),
    isAlarmMuted: isChannelMuted(await notifee.getChannel(ALARM_CHANNEL_ID)),
    canLoseAlarms: true,
    areExactAlarmsAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
  };
};

const isDisabled = (setting: IOSNotificationSetting): boolean =>
  setting === IOSNotificationSetting.DISABLED;

const getIosStatus = (settings: NotificationSettings): NotifierStatus => {
  const { alert, lockScreen, sound } = settings.ios;
  return {
    isPermissionGranted: isAuthorized(settings),
    isChannelBlocked: false,
    isMuted: isDisabled(sound) || (isDisabled(alert) && isDisabled(lockScreen)),
    isAlarmMuted: false,
    canLoseAlarms: false,
    areExactAlarmsAllowed: null,
    isBatteryOptimized: null,
  };
};

export const getNotifierStatus = async (): Promise<NotifierStatus> => {
  const settings = await notifee.getNotificationSettings();
  return Platform.OS === 'android' ? getAndroidStatus(settings) : getIosStatus(settings);
};
