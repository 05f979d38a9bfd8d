import { snoozeDoses } from '../../../src/features/doses/commands/stateCommands';
import { archiveMedication } from '../../../src/features/prescriptions/pauseCommands';
import { updateProfile } from '../../../src/features/profile/profile';
import { getNotificationKind } from '../../../src/features/reminders/notificationIds';
import { buildIntervalSchedule, buildSchedule, parseLocalTime } from '../../support/builders';
import { startReminderApp } from '../../support/startReminderApp';

const startWithWeeklyDose = (options = {}) =>
  startReminderApp({ ...options, schedules: [buildSchedule({ type: 'weekdays', weekdays: [1] })] });

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it('repeats a reminder every 30 minutes until its dose is missed', async () => {
    const app = await startReminderApp({ platform });

    await app.advanceClockWhileClosed('23:00');

    expect(app.listSoundTimes()).toEqual(['08:00', '08:30', '09:00', '09:30']);
  });

  it.each([
    [5, 24],
    [10, 12],
    [15, 8],
    [null, 1],
  ])(
    'with a repeat interval of %s minutes sounds %i times',
    async (repeatMinutes, expectedCount) => {
      const app = await startReminderApp({ platform });
      await app.runCommand(updateProfile, { repeatMinutes });

      await app.advanceClockWhileClosed('23:00');

      expect(app.listSoundTimes()).toHaveLength(expectedCount);
    },
  );

  it('repeats after a snooze', async () => {
    const app = await startReminderApp({ platform });
    await app.advanceClockWhileClosed('08:00');

    await app.tapNotification('snooze');
    await app.advanceClockWhileClosed('23:00');

    expect(app.listSoundTimes()).toEqual(['08:00', '08:10', '08:40', '09:10', '09:40']);
  });

  it('stops repeating and removes every notification when a repeat is answered', async () => {
    const app = await startReminderApp({ platform });
    await app.advanceClockWhileClosed('08:35');

    await app.tapNotification('take');
    await app.advanceClockWhileClosed('23:00');

    expect(app.listSoundTimes()).toEqual(['08:00', '08:30']);
    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('reminds of a missed dose at the time that it was snoozed to, also after a restart', async () => {
    const app = await startReminderApp({ platform });
    await app.advanceClock('11:00');
    const doseIds = [(await app.getDose('08:00')).id];
    await app.runCommand(snoozeDoses, { doseIds, snoozedUntil: parseLocalTime('17:15') });

    await app.launchApp();
    await app.advanceClockWhileClosed('17:45');

    expect(app.listSoundTimes().slice(-3)).toEqual(['09:30', '17:15', '17:45']);
  });

  it('mentions a missed weekly dose once more on the next day', async () => {
    const app = await startWithWeeklyDose({ platform });

    await app.advanceClockWhileClosed('2027-03-07 08:00');

    expect(app.listSoundTimes().slice(-2)).toEqual(['09:30', '2027-03-02 08:00']);
    expect(app.listSoundTitles().at(-1)).toBe('1 medication missed yesterday at 8:00 AM');
  });
});

it('does not mention a weekly dose that was taken late', async () => {
  const app = await startWithWeeklyDose();
  await app.advanceClock('18:00');

  await app.takeDose('08:00');
  await app.advanceClockWhileClosed('2027-03-07 08:00');

  expect(app.listSoundTimes().at(-1)).toBe('09:30');
});

it('asks for no missed dose of an archived medication', async () => {
  const app = await startWithWeeklyDose();
  await app.advanceClock('11:00');

  await app.runCommand(archiveMedication, app.medication.id);

  expect(app.notifier.getSnapshot()).toMatchObject({ displayed: [], scheduled: [] });
});

it('does not mention a missed dose once it is halfway to the next', async () => {
  const app = await startReminderApp({
    schedules: [buildIntervalSchedule(48, '2027-03-01 08:00')],
  });

  expect(app.listScheduledTimes('missed').filter(time => time < '2027-03-13')).toEqual([]);
});

it('leaves two notifications on Android when two reminders are ignored', async () => {
  const app = await startReminderApp({ schedules: [buildSchedule({ times: ['08:00', '14:00'] })] });

  await app.advanceClockWhileClosed('17:00');

  expect(app.listDisplayedTitles()).toEqual([
    '1 medication still due from 8:00 AM',
    '1 medication still due from 2:00 PM',
  ]);
});

it('removes the predecessors of a repeat on iOS when the app is opened', async () => {
  const app = await startReminderApp({ platform: 'ios' });

  await app.advanceClock('09:05');

  expect(app.listDisplayedTitles()).toEqual(['1 medication still due from 8:00 AM']);
});

it.each([
  ['21:29', 1],
  ['21:30', 0],
])('at %s displays %i reminder that last sounded at 09:30', async (time, expectedCount) => {
  const app = await startReminderApp();

  await app.advanceClock(time);

  expect(app.listDisplayedTitles()).toHaveLength(expectedCount);
});

it('reminds at the end of the minimum gap, with that time', async () => {
  const app = await startReminderApp({
    minGapHours: 4,
    schedules: [buildSchedule({ times: ['08:00', '12:00'] })],
  });
  await app.advanceClock('09:50');

  await app.takeDose('08:00');
  await app.advanceClockWhileClosed('14:00');

  expect(app.listSoundTimes().slice(-2)).toEqual(['09:30', '13:50']);
  expect(app.listDisplayedTitles()).toEqual(['1 medication due at 1:50 PM']);
});

it('removes a displayed repeat that is ahead again after the clock has gone back', async () => {
  const app = await startReminderApp();
  await app.advanceClock('09:35');

  await app.advanceClock('08:45');

  const displayed = await app.notifier.listDisplayed();
  expect(displayed.map(({ id }) => getNotificationKind(id))).toEqual(['reminder']);
});
