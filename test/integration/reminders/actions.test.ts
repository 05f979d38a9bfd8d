import { setLimitReminder } from '../../../src/features/doses/commands/limitReminder';
import { editIntake, takeUnscheduledDose } from '../../../src/features/doses/commands/takeCommands';
import { updateProfile } from '../../../src/features/profile/profile';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startReminderApp } from '../../support/startReminderApp';
import { failStatements } from '../../support/statementHooks';

const NOT_LOGGED_TITLE = 'A dose is not logged yet';
const NOT_SAVED_TITLE = 'Your answer may not have been saved';

const getStoreState = app => app.runtime.reminderStore.getState();

it.each([
  ['take', 'taken'],
  ['skip', 'skipped'],
] as const)(
  'applies %s to every dose of a group, with no screen mounted',
  async (action, state) => {
    const app = await startReminderApp();
    await app.addMedication({ name: 'Aspirin' });
    await app.advanceClockWhileClosed('08:00');

    await app.tapNotification(action);

    expect(await app.listDoseTimes(state)).toEqual(['2027-03-01 08:00', '2027-03-01 08:00']);
  },
);

it('records a dose whose reminder was scheduled past the stored days', async () => {
  const app = await startReminderApp({ platform: 'ios' });
  await app.advanceClockWhileClosed('2027-03-25 08:00');

  await app.tapNotification('take');

  expect(await app.listDoseTimes('taken')).toEqual(['2027-03-25 08:00']);
});

it('ignores Skip for a dose that was taken in the app', async () => {
  const app = await startReminderApp();
  await app.advanceClock('08:00');
  const [notification] = await app.notifier.listDisplayed();
  await app.takeDose('08:00');

  await app.notifier.emitEvent({ ...notification, type: 'skip' });

  expect((await app.getDose('08:00')).state).toBe('taken');
  expect(app.listDisplayedTitles()).toEqual([]);
});

it('replaces an earlier snooze', async () => {
  const app = await startReminderApp();
  await app.advanceClockWhileClosed('08:00');
  const [notification] = await app.notifier.listDisplayed();
  await app.tapNotification('snooze');
  await app.advanceClockWhileClosed('08:05');

  await app.notifier.emitEvent({ ...notification, type: 'snooze' });
  await app.advanceClockWhileClosed('08:40');

  expect(app.listSoundTimes()).toEqual(['08:00', '08:15']);
});

it('snoozes a missed dose although the next one can already be taken', async () => {
  const app = await startReminderApp({ schedules: [buildSchedule({ times: ['08:00', '12:00'] })] });
  await app.advanceClockWhileClosed('10:05');

  await app.tapNotification('snooze');

  expect(app.listScheduledTimes('reminder')[0]).toBe('10:15');
  expect(getStoreState(app).doseIdsToReview).toEqual([]);
});

it('does not log a Take that comes before the dose can be taken', async () => {
  const app = await startReminderApp({ now: '02:00', platform: 'ios' });
  const [notification] = await app.notifier.listScheduled();

  await app.notifier.emitEvent({ ...notification, type: 'take' });

  expect(await app.listDoses('taken')).toEqual([]);
  expect(getStoreState(app).doseIdsToReview).toEqual(notification.payload.doseIds);
});

describe('Take on a missed dose', () => {
  const tapTakeAt = async (time: string) => {
    const app = await startReminderApp({
      schedules: [buildSchedule({ times: ['08:00', '14:00'] })],
    });
    await app.advanceClockWhileClosed(time);
    await app.tapNotification('take');
    return app;
  };

  it('records it as taken now', async () => {
    const app = await tapTakeAt('11:59');

    expect((await app.getDose('08:00')).actedAt).toBe(parseLocalTime('11:59'));
  });

  it('silently offers to correct the time', async () => {
    const app = await tapTakeAt('11:59');

    expect(app.listDisplayedTitles()).toEqual(['Logged as taken at 11:59 AM']);
    expect(app.listSoundTimes().at(-1)).toBe('09:30');
  });

  it('withdraws that offer once the time is corrected', async () => {
    const app = await tapTakeAt('11:59');

    await app.runCommand(editIntake, {
      doseId: (await app.getDose('08:00')).id,
      intakeAt: parseLocalTime('08:10'),
    });

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('asks instead once the next dose can be taken', async () => {
    const app = await tapTakeAt('12:00');
    const { id, state } = await app.getDose('08:00');

    expect(state).toBe('missed');
    expect(getStoreState(app).doseIdsToReview).toEqual([id]);
  });
});

describe('Take all in the background, when one dose needs a warning', () => {
  const tapTakeAfterExtraDose = async (showsNamesInNotifications = 0) => {
    const app = await startReminderApp({ maxPerDay: 1 });
    const aspirin = await app.addMedication({ name: 'Aspirin' });
    await app.runCommand(updateProfile, { showsNamesInNotifications });
    await app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id });
    await app.advanceClockWhileClosed('08:00');
    await app.tapNotification('take');
    return { app, aspirin };
  };

  it('records only the other doses', async () => {
    const { app, aspirin } = await tapTakeAfterExtraDose();

    expect((await app.getDose('08:00', app.medication)).state).toBe('pending');
    expect((await app.getDose('08:00', aspirin)).state).toBe('taken');
  });

  it('says in a notification that the dose is not logged', async () => {
    const { app } = await tapTakeAfterExtraDose();

    expect(app.listDisplayedTitles()).toEqual([NOT_LOGGED_TITLE]);
  });

  it('removes the name from that notification when names are turned off', async () => {
    const { app } = await tapTakeAfterExtraDose(1);

    await app.runCommand(updateProfile, { showsNamesInNotifications: 0 });

    expect(app.listDisplayedTitles()).toEqual([NOT_LOGGED_TITLE]);
  });

  it('removes that notification once the dose is logged', async () => {
    const { app } = await tapTakeAfterExtraDose();
    await app.advanceClockWhileClosed('08:30');

    await app.tapNotification('skip');

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('removes that notification after 12 hours', async () => {
    const { app } = await tapTakeAfterExtraDose();

    await app.advanceClock('20:00');

    expect(app.listDisplayedTitles()).not.toContain(NOT_LOGGED_TITLE);
  });
});

describe('an action that cannot be saved', () => {
  const tapTakeOnFullDisk = async () => {
    const app = await startReminderApp();
    await app.advanceClockWhileClosed('08:00');
    failStatements(app, 'insert');
    await app.tapNotification('take');
    app.setStatementHook(null);
    return app;
  };

  it('is reported in a notification', async () => {
    const app = await tapTakeOnFullDisk();

    expect(app.listDisplayedTitles()).toEqual([NOT_SAVED_TITLE]);
  });

  it('is logged with its cause', async () => {
    const app = await tapTakeOnFullDisk();

    expect(app.logger.entries).toMatchObject([
      {
        message: 'The notification action take failed',
        cause: { message: 'database or disk is full' },
      },
    ]);
  });

  it('is no longer reported once the dose is logged', async () => {
    const app = await tapTakeOnFullDisk();

    await app.takeDose('08:00');

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it.each([
    ['19:59', true],
    ['20:00', false],
  ])('at %s is still reported: %s', async (time, isExpected) => {
    const app = await tapTakeOnFullDisk();

    await app.advanceClock(time);

    expect(app.listDisplayedTitles().includes(NOT_SAVED_TITLE)).toBe(isExpected);
  });

  it('includes one on a dose that no longer exists', async () => {
    const app = await startReminderApp();
    const [notification] = await app.notifier.listScheduled();
    await app.editSchedule(app.medication, { times: ['09:00'] });

    await app.notifier.emitEvent({ ...notification, type: 'take' });

    expect(app.listDisplayedTitles()).toEqual([NOT_SAVED_TITLE]);
  });
});

describe('a tap on a notification', () => {
  it('points at its missed dose, not at the next one', async () => {
    const app = await startReminderApp({
      schedules: [buildSchedule({ times: ['08:00', '14:00'] })],
    });
    await app.advanceClockWhileClosed('11:00');

    await app.tapNotification('press');

    expect(getStoreState(app).lastPress.subject).toEqual({
      kind: 'doses',
      doseIds: [(await app.getDose('08:00')).id],
    });
  });

  it('points at the medication to refill', async () => {
    const app = await startReminderApp({ stockCount: 2 });

    await app.tapNotification('press');

    expect(getStoreState(app).lastPress.subject).toEqual({
      kind: 'refill',
      medicationId: app.medication.id,
    });
  });

  it('does not sound the reminder again, also when its dose was not stored yet', async () => {
    const app = await startReminderApp({ platform: 'ios' });
    await app.advanceClockWhileClosed('2027-03-12 08:05');
    app.restartProcess();

    await app.tapNotification('press');

    expect(app.listSoundTimes().at(-1)).toBe('2027-03-12 08:00');
  });
});

describe('the notification that the limits allow a dose', () => {
  const startWithLimitReminder = async () => {
    const app = await startReminderApp({ schedules: [buildSchedule({ type: 'prn' })] });
    await app.runCommand(setLimitReminder, {
      medicationId: app.medication.id,
      remindAt: parseLocalTime('10:00'),
    });
    return app;
  };

  it('sounds once, at the requested time', async () => {
    const app = await startWithLimitReminder();

    await app.advanceClock('13:00');

    expect(app.listSoundTimes()).toEqual(['10:00']);
    expect(app.listDisplayedTitles()).toEqual(['Your limits allow a dose again']);
  });

  it('is cancelled by another intake', async () => {
    const app = await startWithLimitReminder();

    await app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id });
    await app.advanceClock('13:00');

    expect(app.listSoundTimes()).toEqual([]);
  });
});
