import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { check, openSettings, request, requestNotifications } from 'react-native-permissions';

import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-notify-kit', () => ({
  openNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  openBatteryOptimizationSettings: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('the camera permission on %s', (platform, permission) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('is requested by its platform name', async () => {
    expect(await nativePermissions.requestCamera()).toBe(true);
    expect(request).toHaveBeenCalledWith(permission);
  });

  it('is not granted when blocked', async () => {
    check.mockResolvedValueOnce('blocked');

    expect(await nativePermissions.isCameraGranted()).toBe(false);
    expect(check).toHaveBeenCalledWith(permission);
  });
});

describe('nativePermissions', () => {
  it.each([
    ['granted', true],
    ['blocked', false],
  ])('requests alerts with sound and maps %s to %s', async (status, expectedResult) => {
    requestNotifications.mockResolvedValueOnce({ status });

    expect(await nativePermissions.requestNotifications()).toBe(expectedResult);
    expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
  });

  it.each([
    ['app', openSettings, ['application']],
    ['notifications', openSettings, ['notifications']],
    ['reminderChannel', notifee.openNotificationSettings, ['reminders']],
    ['alarmChannel', notifee.openNotificationSettings, ['alarms']],
    ['exactAlarms', notifee.openAlarmPermissionSettings, []],
    ['batteryOptimization', notifee.openBatteryOptimizationSettings, []],
  ])('opens the %s settings page', async (page, openPage, expectedArguments) => {
    await nativePermissions.openSystemSettings(page);

    expect(openPage.mock.calls).toEqual([expectedArguments]);
  });
});
