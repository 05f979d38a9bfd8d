import { screen } from '@testing-library/react-native';

import { buildIntervalSchedule, buildSchedule } from '../../../test/support/builders';
import { pressControl, renderWithMedication, runAndRender } from '../../../test/support/renderApp';
import { takeUnscheduledDose } from '../../features/doses/commands/takeCommands';

/**
 * Taps Take on the 08:00 notification with the app closed, an hour after an extra dose. The gap
 * leaves no slack, so the reminder does not wait for it.
 */
const tapTakeInsideGap = async () => {
  const { app, medication } = await renderWithMedication({
    minGapHours: 2,
    schedules: [buildIntervalSchedule(2, '2027-03-01 08:00')],
  });
  await runAndRender(() => app.runCommand(takeUnscheduledDose, { medicationId: medication.id }));
  await runAndRender(() => app.advanceClockWhileClosed('08:00'));
  await runAndRender(() => app.tapNotification('take'));
  return app;
};

it('records the dose with its flag after Take anyway', async () => {
  const app = await tapTakeInsideGap();
  await runAndRender(() => app.advanceClock('08:05'));

  await pressControl('Take anyway');

  expect(await app.getDose('08:00')).toMatchObject({ state: 'taken', overdoseFlag: 1 });
});

it('asks before it records a dose whose warning has lapsed', async () => {
  const app = await tapTakeInsideGap();

  await runAndRender(() => app.advanceClock('09:30'));

  expect(await screen.findByRole('button', { name: 'Take' })).toBeOnTheScreen();
});

it('asks for the intake time of a missed dose once the next dose can be taken', async () => {
  const { app } = await renderWithMedication({
    schedules: [buildSchedule({ times: ['08:00', '14:00'] })],
  });
  await runAndRender(() => app.advanceClock('12:30'));

  await runAndRender(() => app.tapNotification('take'));

  expect(
    await screen.findByRole('heading', { name: 'When did you take Metformin?' }),
  ).toBeOnTheScreen();
});

it('asks before it records a dose that closely follows the last', async () => {
  const { app } = await renderWithMedication({
    schedules: [buildSchedule({ times: ['08:00', '20:00'] })],
  });
  await runAndRender(() => app.advanceClock('19:50'));
  await runAndRender(() => app.takeDose('08:00'));
  await runAndRender(() => app.advanceClock('20:00'));

  await runAndRender(() => app.tapNotification('take'));

  expect(await screen.findByRole('heading', { name: 'Take Metformin again?' })).toBeOnTheScreen();
});
