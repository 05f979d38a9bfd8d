import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../../test/support/builders';
import {
  confirmPicker,
  pressControl,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../../test/support/renderApp';

const openTakenDose = async () => {
  const { app, medication } = await renderWithMedication({ stockCount: 30 });
  await runAndRender(() => app.takeDose('08:00'));
  await pressControl(/^Metformin, 8:00 AM/);
  return { app, medication };
};

it('corrects a taken dose to skipped', async () => {
  const { app } = await openTakenDose();

  await pressControl('Skipped', 'radio');

  expect((await app.getDose('08:00')).state).toBe('skipped');
});

it('deletes the entry', async () => {
  const { app } = await openTakenDose();

  await pressControl('Delete entry');

  expect((await app.getDose('08:00')).state).toBe('pending');
});

it('edits the amount', async () => {
  const { app, medication } = await openTakenDose();
  await pressControl('Edit time or amount');
  await typeText('Amount', '1 1/2');

  await pressControl('Save');

  expect(await app.getStockCount(medication)).toBe(28.5);
});

it('refuses an intake time in the future', async () => {
  await openTakenDose();
  await pressControl('Edit time or amount');
  await pressControl(/^Time taken/);
  await confirmPicker(parseLocalTime('07:30'));

  await pressControl('Save');

  expect(screen.getByText(/This time is still ahead/)).toBeOnTheScreen();
});

it('logs an extra dose', async () => {
  const { app } = await openTakenDose();
  await pressControl('Log an extra dose');

  await pressControl('Save');

  expect(await app.listDoses('taken')).toMatchObject([
    { scheduledAt: null },
    { scheduledAt: parseLocalTime('08:00') },
  ]);
});

it('offers no state for a dose of a later day', async () => {
  await renderWithMedication();
  await pressControl('Next week');
  await pressControl('Next week');

  await pressControl(/^Metformin, 8:00 AM/);

  expect(
    await screen.findByText('You can take this from Mon, Mar 15 at 6:00 AM.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
