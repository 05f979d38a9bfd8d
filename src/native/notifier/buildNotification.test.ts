import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AndroidVisibility,
} from 'react-native-notify-kit';

import { lightPalette } from '../../shared/theme/palette';
import { buildNotification } from './buildNotification';

const PAYLOAD = { category: 'doseGroup', title: '<b>A & B', body: 'A\nB', doseIds: ['a', 'b'] };
const RECORD = { id: 'reminder', payload: PAYLOAD };
const ALARM_RECORD = { id: 'alarm', payload: { ...PAYLOAD, isAlarm: true } };

describe('buildNotification on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('builds a lock-screen notification with escaped text and background actions', () => {
    expect(buildNotification(RECORD, 'audible')).toEqual({
      id: 'reminder',
      data: { record: JSON.stringify(RECORD) },
      title: '&lt;b&gt;A &amp; B',
      body: 'A<br>B',
      android: {
        channelId: 'reminders',
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: lightPalette.primary,
        visibility: AndroidVisibility.PUBLIC,
        showTimestamp: true,
        timeoutAfter: 12 * 3_600_000,
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: [
          { title: 'Take all', pressAction: { id: 'take' } },
          { title: 'Skip all', pressAction: { id: 'skip' } },
          { title: 'Snooze', pressAction: { id: 'snooze' } },
        ],
        style: { type: AndroidStyle.BIGTEXT, text: 'A<br>B' },
      },
    });
  });

  it('loops the sound of an alarm on the alarm channel', () => {
    expect(buildNotification(ALARM_RECORD, 'audible').android).toMatchObject({
      channelId: 'alarms',
      category: AndroidCategory.ALARM,
      loopSound: true,
    });
  });

  it('alerts neither for an update nor for a new notification when silent', () => {
    expect(buildNotification(ALARM_RECORD, 'silent').android).toMatchObject({
      onlyAlertOnce: true,
      groupId: 'silent',
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    });
  });
});

describe('buildNotification on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('builds a time-sensitive notification with sound and unescaped text', () => {
    expect(buildNotification(RECORD, 'audible')).toEqual({
      id: 'reminder',
      data: { record: JSON.stringify(RECORD) },
      title: '<b>A & B',
      body: 'A\nB',
      ios: { categoryId: 'doseGroup', sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  });

  it('plays the bundled sound for an alarm', () => {
    expect(buildNotification(ALARM_RECORD, 'audible').ios.sound).toBe('alarm.wav');
  });

  it('has no sound and no banner when silent', () => {
    expect(buildNotification(RECORD, 'silent').ios).toEqual({
      categoryId: 'doseGroup',
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true, sound: false },
    });
  });
});
