import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndRender } from '../../test/support/renderApp';
import { getProfile, updateProfile } from '../features/profile/profile';

/** Opens Settings at 06:00 with Metformin due daily at 08:00. */
const openSettings = async ({ status = {}, ...options } = {}) => {
  const app = await renderApp(options);
  app.notifier.setStatus(status);
  await runAndRender(() => app.addMedication());
  await pressControl('Settings');
  return app;
};

const queryButton = (name: RegExp) => screen.queryByRole('button', { name });

describe('reminders', () => {
  it('saves the snooze length on one press of an option', async () => {
    const app = await openSettings();

    await pressControl('Snooze length, 10 minutes');
    await pressControl('30 minutes', 'radio');

    expect(queryButton(/Snooze length, 30 minutes/)).toBeOnTheScreen();
    expect((await getProfile(app.database)).snoozeMinutes).toBe(30);
  });

  it.each([
    ['Never', 1],
    ['Every 10 minutes', 7],
  ])('with the repeat option %s sounds %i times in an hour', async (option, expectedCount) => {
    const app = await openSettings();

    await pressControl('Repeat reminder, Every 30 minutes');
    await pressControl(option, 'radio');
    await runAndRender(() => app.advanceClock('09:00'));

    expect(app.listDeliveryTimes()).toHaveLength(expectedCount);
  });

  it('adds names to the scheduled reminders when the switch is on', async () => {
    const app = await openSettings();

    await pressControl('Show medication names', 'switch');

    expect((await app.notifier.listScheduled())[0].payload.body).toContain('Metformin');
  });
});

describe('reminder status', () => {
  it('states until when reminders are scheduled', async () => {
    await openSettings();

    expect(screen.getByText(/^Reminders are scheduled until Sat, Apr 24./)).toBeOnTheScreen();
  });

  it.each([
    ['notifications', {}, /^Notifications, Allowed/],
    ['notifications', { isPermissionGranted: false }, /^Notifications, Off/],
    ['reminderChannel', { isChannelBlocked: true }, /^Medication reminders, Blocked/],
    ['reminderSound', { isMuted: true }, /^Reminder sound, Muted/],
    ['alarmChannel', { isAlarmMuted: true }, /^Medication alarms, Off/],
    ['exactAlarms', { areExactAlarmsAllowed: false }, /^Exact alarms, Off/],
    ['batteryOptimization', { isBatteryOptimized: true }, /^Battery optimization, On/],
  ])('opens the system page %s for the status %j', async (expectedPage, status, rowName) => {
    const app = await openSettings({ status });

    await pressControl(rowName);

    expect(app.permissions.openedPages).toEqual([expectedPage]);
  });

  it('schedules reminders without a system page when the prompt is accepted', async () => {
    const app = await openSettings({ status: { isPermissionGranted: false } });
    jest.spyOn(app.permissions, 'requestNotifications').mockImplementation(async () => {
      app.notifier.setStatus({ isPermissionGranted: true });
      return true;
    });

    await pressControl(/^Notifications, Off/);

    expect(app.permissions.openedPages).toEqual([]);
    expect(await screen.findByText(/^Reminders are scheduled until/)).toBeOnTheScreen();
  });

  it('hides the Android rows on iOS', async () => {
    await openSettings({ platform: 'ios' });

    expect(queryButton(/^Notifications/)).toBeOnTheScreen();
    expect(queryButton(/^(Exact alarms|Battery optimization)/)).toBeNull();
  });

  it.each([
    ['Send a test reminder', { title: 'Test reminder', isAlarm: false }],
    ['Send a test alarm', { title: 'Test alarm', isAlarm: true }],
  ])('delivers a notification on %j', async (label, payload) => {
    const app = await openSettings();

    await pressControl(label);
    await runAndRender(() => app.advanceClock('06:01'));

    expect(app.notifier.deliveries).toMatchObject([{ payload }]);
  });

  it.each([{ isPermissionGranted: false }, { isChannelBlocked: true }])(
    'promises no test reminder for the status %j',
    async status => {
      await openSettings({ status });

      await pressControl('Send a test reminder');

      expect(screen.getByText(/^Turn reminders on first/)).toBeOnTheScreen();
    },
  );
});

describe('birth year', () => {
  it('saves a typed year', async () => {
    await openSettings();

    await pressControl('Birth year, Not set');
    await fireEvent.changeText(screen.getByDisplayValue(''), '1980');
    await pressControl('Save');

    expect(queryButton(/Birth year, 1980/)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const app = await openSettings();
    await runAndRender(() => app.runCommand(updateProfile, { birthYear: 1980 }));

    await pressControl('Birth year, 1980');
    await pressControl('Remove birth year');

    expect(queryButton(/Birth year, Not set/)).toBeOnTheScreen();
  });
});

describe('theme', () => {
  it('applies the chosen theme to native dialogs', async () => {
    const app = await openSettings();

    await pressControl('Theme, System');
    await pressControl('Dark', 'radio');

    expect(app.appearance.getTheme()).toBe('dark');
  });

  it('removes the override when System is chosen again', async () => {
    const app = await openSettings();
    await pressControl('Theme, System');
    await pressControl('Dark', 'radio');

    await pressControl('Theme, Dark');
    await pressControl('System', 'radio');

    expect(app.appearance.getTheme()).toBe('system');
  });
});

it('counts the lookup switch as the offer of the lookup', async () => {
  const app = await openSettings();

  await pressControl('Look up names online', 'switch');

  expect(await getProfile(app.database)).toMatchObject({ onlineLookup: 1, wasLookupOffered: 1 });
});

it('shows the disclaimer', async () => {
  await openSettings();

  await pressControl(/^Medical disclaimer/);

  expect(screen.getByText(/does not diagnose or treat/)).toBeOnTheScreen();
});
