import { snoozeDoses } from '../../../src/features/doses/commands/stateCommands';
import { takeUnscheduledDose } from '../../../src/features/doses/commands/takeCommands';
import { updateProfile } from '../../../src/features/profile/profile';
import { sendTestReminder } from '../../../src/features/reminders/reminderStatus';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startReminderApp } from '../../support/startReminderApp';

const INSTRUCTIONS = 'Skip if your weight is under 70 kg';

const getNextPayload = app => app.notifier.getSnapshot().scheduled[0].payload;

const showNames = app => app.runCommand(updateProfile, { showsNamesInNotifications: 1 });

describe('with names off', () => {
  it('no reminder, repeat, snooze, refill or warning has a name or an instruction', async () => {
    const app = await startReminderApp({
      instructions: INSTRUCTIONS,
      maxPerDay: 1,
      stockCount: 6,
      refillThreshold: 5,
    });
    await app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id });
    await app.advanceClockWhileClosed('08:30');
    await app.tapNotification('snooze');
    await app.advanceClockWhileClosed('08:40');

    await app.tapNotification('take');

    expect(app.notifier.deliveries).toHaveLength(5);
    expect(JSON.stringify(app.notifier.deliveries)).not.toMatch(/Metformin|weight/);
  });

  it.each([
    [null, 'Open Dosebeat to see what to take.'],
    [INSTRUCTIONS, 'There are instructions. Open Dosebeat to read them first.'],
  ])('the instructions %j give the body %j', async (instructions, expectedBody) => {
    const app = await startReminderApp({ instructions });

    expect(getNextPayload(app).body).toBe(expectedBody);
  });
});

describe('with names on', () => {
  it('a reminder lists each dose by name, with its amount and instructions', async () => {
    const app = await startReminderApp({ strength: '500 mg' });
    await app.addMedication({ name: 'Furosemide', doseAmount: 2, instructions: INSTRUCTIONS });

    await showNames(app);

    expect(getNextPayload(app).body).toBe(
      `Furosemide: 2 tablets\n– ${INSTRUCTIONS}\nMetformin 500 mg: 1 tablet`,
    );
  });

  it('a reminder that the system would cut off first says to read the instructions', async () => {
    const app = await startReminderApp({ instructions: INSTRUCTIONS.repeat(10) });

    await showNames(app);

    expect(getNextPayload(app).body).toMatch(/^Open Dosebeat to read all instructions first\.\n/);
  });

  it('a name that looks like a placeholder stays text', async () => {
    const app = await startReminderApp({ name: '{{amount}} $t(save)' });

    await showNames(app);

    expect(getNextPayload(app).body).toBe('{{amount}} $t(save): 1 tablet');
  });
});

it('gives the time of the last intake when a dose is too close to it', async () => {
  const app = await startReminderApp({ schedules: [buildSchedule({ times: ['08:00', '20:00'] })] });
  await app.advanceClock('19:50');

  await app.takeDose('08:00');

  expect(getNextPayload(app).body).toMatch(/^Last dose taken today at 7:50 PM\./);
});

describe('an alarm', () => {
  const listAlarmFlags = app => app.notifier.deliveries.map(({ payload }) => payload.isAlarm);

  it('rings for a group with one such medication, repeats included', async () => {
    const app = await startReminderApp();
    await app.addMedication({ name: 'Insulin', ringsAsAlarm: 1 });

    await app.advanceClockWhileClosed('08:30');

    expect(listAlarmFlags(app)).toEqual([true, true]);
  });

  it('stops ringing for the group once that medication is taken', async () => {
    const app = await startReminderApp();
    const insulin = await app.addMedication({ name: 'Insulin', ringsAsAlarm: 1 });
    await app.advanceClock('08:05');

    await app.takeDose('08:00', insulin);
    await app.advanceClockWhileClosed('08:30');

    expect(listAlarmFlags(app)).toEqual([true, false]);
  });

  it('becomes an ordinary reminder while its channel is muted', async () => {
    const app = await startReminderApp({ ringsAsAlarm: 1 });
    app.notifier.setStatus({ isAlarmMuted: true });

    await app.runtime.syncAppState();

    expect(getNextPayload(app).isAlarm).toBe(false);
  });

  it('is not updated by the sync after its delivery, which would end its loop', async () => {
    const app = await startReminderApp({ ringsAsAlarm: 1 });

    await app.advanceClockWhileClosed('08:30');

    expect(app.notifier.getCallCount('displaySilently')).toBe(0);
  });

  it('can be tested', async () => {
    const app = await startReminderApp();

    await app.runCommand(sendTestReminder, { isAlarm: true });
    await app.advanceClockWhileClosed('06:01');

    expect(app.notifier.deliveries).toMatchObject([
      { payload: { title: 'Test alarm', isAlarm: true } },
    ]);
  });
});

it.each([
  ['2027-03-01 20:00', '1 medication due at 8:00 AM'],
  ['2027-03-04 20:00', '1 medication due at 8:00 AM (Mon, Mar 1)'],
])('a weekly dose that is snoozed until %s has the title %j', async (time, expectedTitle) => {
  const app = await startReminderApp({
    schedules: [buildSchedule({ type: 'weekdays', weekdays: [1] })],
  });
  await app.advanceClock('08:00');
  const { id } = await app.getDose('08:00');

  await app.runCommand(snoozeDoses, { doseIds: [id], snoozedUntil: parseLocalTime(time) });

  expect(getNextPayload(app).title).toBe(expectedTitle);
});
