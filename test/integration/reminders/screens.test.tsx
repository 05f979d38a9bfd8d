import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndRender } from '../../support/renderApp';

const renderWithMedication = async (status = {}) => {
  const app = await renderApp();
  app.notifier.setStatus(status);
  await runAndRender(() => app.addMedication());
  return app;
};

it('shows no toast for a background Take when the app is opened later', async () => {
  const app = await renderWithMedication();
  await runAndRender(() => app.advanceClockWhileClosed('08:10'));
  await runAndRender(() => app.tapNotification('take'));

  await runAndRender(() => app.advanceClock('08:20'));

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('links to the system settings from a banner on Today when reminders are muted', async () => {
  const app = await renderWithMedication({ isMuted: true });

  await pressControl('Open settings');

  expect(screen.getByText('Reminders are muted')).toBeOnTheScreen();
  expect(app.permissions.openedPages).toEqual(['reminderSound']);
});
