import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';

const NOW = Date.UTC(2027, 2, 1, 7);
const AT = NOW + 3_600_000;
const PAYLOAD = { category: 'singleDose', title: `"<b>" 5% 💊`, body: 'أسبرين', doseIds: ['a'] };

const { DISABLED, ENABLED } = IOSNotificationSetting;
const IOS_SETTINGS = { alert: ENABLED, lockScreen: ENABLED, sound: ENABLED };
const CHANNEL = { blocked: false, importance: AndroidImportance.HIGH, soundURI: 'content://sound' };

const createNativeModule = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.DISABLED },
    ios: IOS_SETTINGS,
  })),
  getChannel: jest.fn().mockResolvedValue(null),
  isBatteryOptimizationEnabled: jest.fn(async () => true),
  createChannels: jest.fn().mockResolvedValue(),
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
    i18n: jest.requireActual('../../shared/i18n/i18n').i18n,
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

    expect(await notifier.listDisplayed()).toEqual([{ id: 'id', at: NOW, payload: PAYLOAD }]);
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

  it('lists a silent notification with the given instant', async () => {
    const { notifier } = setUpNotifier(platform);

    await notifier.displaySilently('id', NOW - 1000, PAYLOAD);

    expect(await notifier.listDisplayed()).toEqual([
      { id: 'id', at: NOW - 1000, payload: PAYLOAD },
    ]);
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
  it('creates the Android channels once, with sound and high importance', async () => {
    const { notifier, nativeModule } = setUpNotifier('android');

    await notifier.schedule('first', AT, PAYLOAD);
    await notifier.schedule('second', AT, PAYLOAD);

    const options = { importance: AndroidImportance.HIGH, sound: 'default', vibration: true };
    const channels = ['reminders', 'alarms'].map(id => ({ id, ...options }));
    expect(nativeModule.createChannels.mock.calls).toMatchObject([[channels]]);
  });

  it.each([
    ['android', 'createChannels'],
    ['ios', 'setNotificationCategories'],
  ])('on %s calls %s again after the language has changed', async (platform, method) => {
    const { i18n, notifier, nativeModule } = setUpNotifier(platform);
    await notifier.schedule('first', AT, PAYLOAD);

    await i18n.changeLanguage('de');
    await notifier.schedule('second', AT, PAYLOAD);

    expect(nativeModule[method]).toHaveBeenCalledTimes(2);
  });

  it('schedules an alarm as an Android alarm clock', async () => {
    const { notifier, nativeModule } = setUpNotifier('android');

    await notifier.schedule('id', AT, { ...PAYLOAD, isAlarm: true });

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_ALARM_CLOCK });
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

    await notifier.displaySilently('id', NOW, { ...PAYLOAD, body: 'Updated' });

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      { id: 'id', body: 'Updated', [platform]: expectedOptions },
    ]);
  });

  it.each([
    ['android', { canLoseAlarms: true, areExactAlarmsAllowed: false, isBatteryOptimized: true }],
    ['ios', { canLoseAlarms: false, areExactAlarmsAllowed: null, isBatteryOptimized: null }],
  ])('reports the status of a new installation on %s', async (platform, expectedStatus) => {
    const { notifier } = setUpNotifier(platform);

    expect(await notifier.getStatus()).toEqual({
      isPermissionGranted: true,
      isChannelBlocked: false,
      isMuted: false,
      isAlarmMuted: false,
      ...expectedStatus,
    });
  });

  it.each([
    [
      'reminders',
      { blocked: true, importance: AndroidImportance.NONE },
      { isChannelBlocked: true },
    ],
    ['reminders', { importance: AndroidImportance.LOW }, { isMuted: true, isAlarmMuted: false }],
    ['reminders', { soundURI: undefined }, { isMuted: true, isChannelBlocked: false }],
    ['alarms', { importance: AndroidImportance.NONE }, { isMuted: false, isAlarmMuted: true }],
  ])('reports the Android channel %s with %j as %j', async (changedId, changes, expectedStatus) => {
    const { notifier, nativeModule } = setUpNotifier('android');
    nativeModule.getChannel.mockImplementation(async id =>
      id === changedId ? { ...CHANNEL, ...changes } : CHANNEL,
    );

    expect(await notifier.getStatus()).toMatchObject(expectedStatus);
  });

  it.each([
    [{ sound: DISABLED }, true],
    [{ alert: DISABLED, lockScreen: DISABLED }, true],
    [{ lockScreen: DISABLED }, false],
  ])('reports the iOS settings %j as muted: %s', async (changes, isMuted) => {
    const { notifier, nativeModule } = setUpNotifier('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
      ios: { ...IOS_SETTINGS, ...changes },
    });

    expect(await notifier.getStatus()).toMatchObject({ isMuted });
  });
});
