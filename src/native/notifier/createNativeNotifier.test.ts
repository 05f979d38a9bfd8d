import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

const NOW = Date.UTC(2027, 2, 1, 7);
const AT = NOW + 3_600_000;
const PAYLOAD = { category: 'singleDose', title: `"<b>" 5% 💊`, body: 'أسبرين', doseIds: ['a'] };

const createNativeModule = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.DISABLED },
  })),
  isChannelBlocked: jest.fn(async channelId => channelId === 'reminders'),
  isBatteryOptimizationEnabled: jest.fn(async () => true),
  createChannel: jest.fn().mockResolvedValue(),
  setNotificationCategories: jest.fn().mockResolvedValue(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelNotification: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  async getTriggerNotifications() {
    return this.createTriggerNotification.mock.calls.map(([notification]) => ({ notification }));
  },
  async getDisplayedNotifications() {
    const groupSummary = [{ id: 'summary', data: {} }];
    return [...this.displayNotification.mock.calls, groupSummary].map(([notification]) => ({
      notification,
    }));
  },
});

// Only the native module is replaced, so the library's validators check every argument.
const setUpNotifier = platform => {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = createNativeModule();
  const { createNativeNotifier } = jest.requireActual('./createNativeNotifier');
  return {
    notifier: createNativeNotifier({ getNow: () => NOW }),
    notifee: jest.requireActual('react-native-notify-kit').default,
    nativeModule: NativeModules.NotifeeApiModule,
  };
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('the notifier on %s', platform => {
  it('schedules an exact alarm that also fires while the phone is idle', async () => {
    const { notifier, nativeModule } = setUpNotifier(platform);

    expect(await notifier.schedule('id', AT, PAYLOAD)).toBe('accepted');
    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: AT,
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it.each([
    [1, 1000],
    [60_001, 61_000],
  ])('rounds a delay of %i ms up to %i ms', async (delayMs, expectedDelayMs) => {
    const { notifier, nativeModule } = setUpNotifier(platform);

    await notifier.schedule('id', NOW + delayMs, PAYLOAD);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBe(NOW + expectedDelayMs);
  });

  it('lists a scheduled notification exactly as it was given', async () => {
    const { notifier } = setUpNotifier(platform);

    await notifier.schedule('id', AT + 123, PAYLOAD);

    expect(await notifier.listScheduled()).toEqual([{ id: 'id', at: AT + 123, payload: PAYLOAD }]);
  });

  it('displays a notification whose instant has come, in place of its trigger', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    jest.spyOn(notifee, 'cancelTriggerNotification');

    await notifier.schedule('id', NOW, PAYLOAD);

    expect(await notifier.listDisplayed()).toEqual([{ id: 'id', payload: PAYLOAD }]);
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('id');
  });

  it('displays a message that has no body and no buttons', async () => {
    const { notifier } = setUpNotifier(platform);
    const message = { category: 'message', title: 'Title', body: '', doseIds: [] };

    expect(await notifier.display('id', message)).toBe('accepted');
  });

  it('schedules nothing without permission', async () => {
    const { notifier, nativeModule } = setUpNotifier(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await notifier.schedule('id', AT, PAYLOAD)).toBe('denied');
    expect(await notifier.listScheduled()).toEqual([]);
  });

  it('does not update a notification that is no longer displayed', async () => {
    const { notifier, nativeModule } = setUpNotifier(platform);

    await notifier.updateDisplayed('id', PAYLOAD);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['cancel', 'cancelNotification', ['id']],
    ['cancelAll', 'cancelAllNotifications', []],
  ])('maps %s to %s', async (method, libraryMethod, methodArguments) => {
    const { notifier, notifee } = setUpNotifier(platform);
    jest.spyOn(notifee, libraryMethod);

    await notifier[method](...methodArguments);

    expect(notifee[libraryMethod].mock.calls).toEqual([methodArguments]);
  });
});

describe('the notifier', () => {
  it('creates the Android channel once, with sound and high importance', async () => {
    const { notifier, nativeModule } = setUpNotifier('android');

    await notifier.schedule('first', AT, PAYLOAD);
    await notifier.schedule('second', AT, PAYLOAD);

    expect(nativeModule.createChannel.mock.calls).toMatchObject([
      [{ id: 'reminders', importance: AndroidImportance.HIGH, sound: 'default', vibration: true }],
    ]);
  });

  it('registers iOS actions that open the app', async () => {
    const { notifier, nativeModule } = setUpNotifier('ios');

    await notifier.schedule('id', AT, PAYLOAD);

    const actions = ['take', 'skip', 'snooze'].map(id => ({ id, foreground: true }));
    expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: 'singleDose', actions },
      { id: 'doseGroup', actions },
      { id: 'message', actions: [] },
    ]);
  });

  it.each([
    ['android', { onlyAlertOnce: true }],
    ['ios', { interruptionLevel: 'passive' }],
  ])('updates a displayed notification silently on %s', async (platform, expectedOptions) => {
    const { notifier, nativeModule } = setUpNotifier(platform);
    await notifier.display('id', PAYLOAD);

    await notifier.updateDisplayed('id', { ...PAYLOAD, body: 'Updated' });

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      { id: 'id', body: 'Updated', [platform]: expectedOptions },
    ]);
  });

  it.each([
    ['android', { isChannelBlocked: true, areExactAlarmsAllowed: false, isBatteryOptimized: true }],
    ['ios', { isChannelBlocked: false, areExactAlarmsAllowed: null, isBatteryOptimized: null }],
  ])('reports the status on %s', async (platform, expectedStatus) => {
    const { notifier } = setUpNotifier(platform);

    expect(await notifier.getStatus()).toEqual({ isPermissionGranted: true, ...expectedStatus });
  });
});
