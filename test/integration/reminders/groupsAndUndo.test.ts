import {
  skipDoses,
  snoozeDoses,
  undoDoseChanges,
} from '../../../src/features/doses/commands/stateCommands';
import { takeDoses } from '../../../src/features/doses/commands/takeCommands';
import { buildSchedule } from '../../support/builders';
import { startReminderApp } from '../../support/startReminderApp';

const startWithTwoMedications = async () => {
  const app = await startReminderApp();
  return { app, aspirin: await app.addMedication({ name: 'Aspirin' }) };
};

describe('doses that share a time', () => {
  it('share one notification', async () => {
    const { app } = await startWithTwoMedications();

    await app.advanceClockWhileClosed('08:00');

    expect(app.listSoundTitles()).toEqual(['2 medications due at 8:00 AM']);
  });

  it('leave the scheduled notification when they are taken early', async () => {
    const { app, aspirin } = await startWithTwoMedications();

    await app.takeDose('08:00', aspirin);
    await app.advanceClockWhileClosed('08:00');

    expect(app.listSoundTitles()).toEqual(['1 medication due at 8:00 AM']);
  });

  it('leave the displayed notification without a sound', async () => {
    const { app, aspirin } = await startWithTwoMedications();
    await app.advanceClock('08:05');

    await app.takeDose('08:00', aspirin);

    expect(app.listDisplayedTitles()).toEqual(['1 medication due at 8:00 AM']);
    expect(app.listSoundTimes()).toEqual(['08:00']);
  });

  it('remove the notification when the last is taken', async () => {
    const { app, aspirin } = await startWithTwoMedications();
    await app.advanceClock('08:05');
    await app.takeDose('08:00', aspirin);

    await app.takeDose('08:00', app.medication);

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('sound again when the displayed notification gains one of them', async () => {
    const { app, aspirin } = await startWithTwoMedications();
    const { changes } = await app.takeDose('08:00', aspirin);
    await app.advanceClock('08:05');

    await app.runCommand(undoDoseChanges, changes);

    expect(app.listDisplayedTitles()).toEqual(['2 medications due at 8:00 AM']);
    expect(app.listSoundTimes()).toEqual(['08:00', '08:05']);
  });
});

it('sounds nothing for a dose that is taken hours early', async () => {
  const app = await startReminderApp({
    now: '17:00',
    schedules: [buildSchedule({ times: ['20:00'] })],
  });

  await app.takeDose('20:00');
  await app.advanceClockWhileClosed('23:00');

  expect(app.listSoundTimes()).toEqual([]);
});

describe.each(['android', 'ios'] as const)('Undo on %s', platform => {
  const ANSWERS = {
    Take: async (services, doseIds) => (await takeDoses(services, { doseIds })).changes,
    Skip: skipDoses,
    Snooze: (services, doseIds) =>
      snoozeDoses(services, { doseIds, snoozedUntil: services.clock.getNow() + 3_600_000 }),
  };

  it.each([
    ['Take', '07:45', []],
    ['Skip', '07:45', []],
    ['Take', '08:05', ['08:00']],
    ['Snooze', '08:05', ['08:00']],
  ])('of a %s at %s reminds at once, and repeats', async (answer, time, earlierTimes) => {
    const app = await startReminderApp({ platform });
    await app.advanceClock(time);
    const changes = await app.runCommand(ANSWERS[answer], [(await app.getDose('08:00')).id]);
    await app.advanceClock('08:45');

    await app.runCommand(undoDoseChanges, changes);
    await app.advanceClockWhileClosed('12:00');

    expect(app.listSoundTimes()).toEqual([...earlierTimes, '08:45', '09:00', '09:30']);
  });

  it('of Take all on a notification displays the whole group again', async () => {
    const app = await startReminderApp({ platform });
    await app.addMedication({ name: 'Aspirin' });
    await app.advanceClock('08:05');
    await app.tapNotification('take');

    await app.runCommand(undoDoseChanges, app.runtime.reminderStore.getState().lastResult.changes);

    expect(app.listDisplayedTitles()).toEqual(['2 medications due at 8:00 AM']);
  });

  it('before the dose is due reminds at its time', async () => {
    const app = await startReminderApp({ platform });
    const { changes } = await app.takeDose('08:00');

    await app.runCommand(undoDoseChanges, changes);
    await app.advanceClockWhileClosed('08:00');

    expect(app.listSoundTimes()).toEqual(['08:00']);
  });
});
