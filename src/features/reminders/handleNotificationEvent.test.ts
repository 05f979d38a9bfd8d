import { buildSchedule } from '../../../test/support/builders';
import { startTestApp } from '../../../test/support/startTestApp';
import { failStatements } from '../../../test/support/statementHooks';
import { takeUnscheduledDose } from '../doses/commands/takeCommands';

const listDisplayedTitles = async app =>
  (await app.notifier.listDisplayed()).map(({ payload }) => payload.title);

it.each([
  ['take', 'taken'],
  ['skip', 'skipped'],
])('applies %s to every dose of a group, with no screen mounted', async (action, state) => {
  const app = await startTestApp();
  await app.addMedication();
  await app.addMedication({ name: 'Aspirin' });
  await app.advanceClockWhileClosed('08:00');

  await app.tapNotification(action);

  expect(await app.listDoseTimes(state)).toEqual(['2027-03-01 08:00', '2027-03-01 08:00']);
});

it('records a dose whose reminder was scheduled past the stored days', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication();
  await app.advanceClockWhileClosed('2027-03-25 08:00');

  await app.tapNotification('take');

  expect(await app.listDoseTimes('taken')).toEqual(['2027-03-25 08:00']);
});

it('ignores Skip for a dose that was taken in the app', async () => {
  const app = await startTestApp();
  await app.addMedication();
  await app.advanceClock('08:00');
  const [notification] = await app.notifier.listDisplayed();
  await app.takeDose('08:00');

  await app.notifier.emitEvent({ ...notification, type: 'skip' });

  expect((await app.getDose('08:00')).state).toBe('taken');
});

it('replaces an earlier snooze', async () => {
  const app = await startTestApp();
  await app.addMedication();
  await app.advanceClockWhileClosed('08:00');
  const [notification] = await app.notifier.listDisplayed();
  await app.tapNotification('snooze');
  await app.advanceClockWhileClosed('08:05');

  await app.notifier.emitEvent({ ...notification, type: 'snooze' });
  await app.advanceClockWhileClosed('12:00');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00', '2027-03-01 08:15']);
});

describe('Take on a missed dose', () => {
  const tapTakeAt = async time => {
    const app = await startTestApp();
    await app.addMedication({ schedules: [buildSchedule({ times: ['08:00', '14:00'] })] });
    await app.advanceClockWhileClosed(time);
    await app.tapNotification('take');
    return app;
  };

  it('records it before the next dose can be taken', async () => {
    const app = await tapTakeAt('11:59');

    expect((await app.getDose('08:00')).state).toBe('taken');
  });

  it('queues a question instead once the next dose can be taken', async () => {
    const app = await tapTakeAt('12:00');

    const { id, state } = await app.getDose('08:00');
    expect(state).toBe('missed');
    expect(app.runtime.reminderStore.getState().doseIdsToReview).toEqual([id]);
  });
});

describe('Take in the background on a dose that needs a warning', () => {
  const tapTakeAfterExtraDose = async () => {
    const app = await startTestApp();
    const { id } = await app.addMedication({ minGapHours: 4 });
    await app.runCommand(takeUnscheduledDose, { medicationId: id });
    await app.advanceClockWhileClosed('08:00');
    await app.tapNotification('take');
    return app;
  };

  it('leaves the dose pending', async () => {
    const app = await tapTakeAfterExtraDose();

    expect((await app.getDose('08:00')).state).toBe('pending');
  });

  it('says in a notification that the dose is not logged', async () => {
    const app = await tapTakeAfterExtraDose();

    expect(await listDisplayedTitles(app)).toEqual(['A dose is not logged yet']);
  });
});

it('says in a notification that an action could not be saved', async () => {
  const app = await startTestApp();
  await app.addMedication();
  await app.advanceClockWhileClosed('08:00');
  failStatements(app, 'insert');

  await app.tapNotification('take');

  expect(await listDisplayedTitles(app)).toEqual(['Your answer may not have been saved']);
});
