import { refillStock } from '../../../src/features/medications/medicationCommands';
import { buildSchedule } from '../../support/builders';
import { startReminderApp } from '../../support/startReminderApp';

const REFILL_TITLE = 'Time to refill';

const startAboveThreshold = () =>
  startReminderApp({
    stockCount: 6,
    refillThreshold: 5,
    schedules: [buildSchedule({ times: ['07:00', '09:00'] })],
  });

const startBelowThreshold = async () => {
  const app = await startAboveThreshold();
  await app.takeDose('07:00');
  await app.advanceClock('08:30');
  return app;
};

it('is not repeated while the stock stays low', async () => {
  const app = await startBelowThreshold();

  await app.takeDose('09:00');

  expect(app.listSoundTitles()).toEqual([REFILL_TITLE]);
});

it('is not repeated by a save that leaves the stock untouched', async () => {
  const app = await startBelowThreshold();

  await app.editMedication(app.medication, { instructions: 'With food' });

  expect(app.listSoundTitles()).toEqual([REFILL_TITLE]);
});

it('is sent again at the next crossing', async () => {
  const app = await startBelowThreshold();
  await app.runCommand(refillStock, { medicationId: app.medication.id, amount: 1 });

  await app.takeDose('09:00');

  expect(app.listSoundTitles()).toEqual([REFILL_TITLE, REFILL_TITLE]);
});

it('is removed by a refill', async () => {
  const app = await startBelowThreshold();

  await app.runCommand(refillStock, { medicationId: app.medication.id, amount: 30 });

  expect(app.listDisplayedTitles()).toEqual([]);
});

it('is sent when the channel is unblocked, if the stock ran low while it was blocked', async () => {
  const app = await startAboveThreshold();
  app.notifier.setStatus({ isChannelBlocked: true });
  await app.takeDose('07:00');

  app.notifier.setStatus({ isChannelBlocked: false });
  await app.notifier.waitForHandlers();

  expect(app.listSoundTitles()).toEqual([REFILL_TITLE]);
});
