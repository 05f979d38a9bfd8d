import { Platform } from 'react-native';
import { AndroidCategory, AndroidStyle, AndroidVisibility } from 'react-native-notify-kit';

import { lightPalette } from '../../shared/theme/palette';
import { buildNotification } from './buildNotification';

const PAYLOAD = { category: 'doseGroup', title: '<b>A & B', body: 'A\nB', doseIds: ['a', 'b'] };
const RECORD = { id: 'reminder', payload: PAYLOAD };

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
        onlyAlertOnce: false,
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

  it('does not alert again when silent', () => {
    expect(buildNotification(RECORD, 'silent').android.onlyAlertOnce).toBe(true);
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

  it('has no sound and no banner when silent', () => {
    expect(buildNotification(RECORD, 'silent').ios).toEqual({
      categoryId: 'doseGroup',
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true, sound: false },
    });
  });
});
