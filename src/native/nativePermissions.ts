import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type { Permissions, SystemSettingsPage } from '../shared/services/permissions';
import { ALARM_CHANNEL_ID, REMINDER_CHANNEL_ID } from './notifier/registerNotificationTypes';

const SETTINGS_PAGE_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  app: () => openSettings('application'),
  notifications: () => openSettings('notifications'),
  reminderChannel: () => notifee.openNotificationSettings(REMINDER_CHANNEL_ID),
  reminderSound: () =>
    SETTINGS_PAGE_OPENERS[Platform.OS === 'android' ? 'reminderChannel' : 'notifications'](),
  alarmChannel: () => notifee.openNotificationSettings(ALARM_CHANNEL_ID),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  batteryOptimization: () => notifee.openBatteryOptimizationSettings(),
};

const getCameraPermission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const nativePermissions: Permissions = {
  requestCamera: async () => (await request(getCameraPermission())) === RESULTS.GRANTED,
  requestNotifications: async () =>
    (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED,
  isCameraGranted: async () => (await check(getCameraPermission())) === RESULTS.GRANTED,
  openSystemSettings: page => SETTINGS_PAGE_OPENERS[page](),
};
