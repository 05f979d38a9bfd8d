import { screen } from '@testing-library/react-native';

import { buildSchedule } from '../../test/support/builders';
import { pressControl, renderWithMedication, runAndRender } from '../../test/support/renderApp';

const renderTwiceDailyAt = async (time: string) => {
  const { app } = await renderWithMedication({
    schedules: [buildSchedule({ times: ['08:00', '20:00'] })],
  });
  await runAndRender(() => app.advanceClock(time));
  return app;
};

describe('a tap on a notification', () => {
  it.each([
    ['sheet', /^Metformin, 8:00 AM/, 'Metformin'],
    ['time question', 'Take Metformin, 8:00 AM', 'When did you take Metformin?'],
  ])('closes the %s of an earlier dose', async (_, controlName, title) => {
    const app = await renderTwiceDailyAt('20:00');
    await pressControl(/^1 missed/);
    await pressControl(controlName);
    const heading = await screen.findByRole('heading', { name: title });

    await runAndRender(() => app.tapNotification('press'));

    expect(heading).not.toBeOnTheScreen();
  });

  it('opens the sheet of a dose that Today no longer lists', async () => {
    const app = await renderTwiceDailyAt('2027-03-02 03:00');

    await runAndRender(() => app.tapNotification('press'));

    expect(await screen.findByText('Scheduled yesterday at 8:00 PM')).toBeOnTheScreen();
  });

  it('opens the entry whose time it offers to correct', async () => {
    const app = await renderTwiceDailyAt('08:00');
    await runAndRender(() => app.advanceClockWhileClosed('11:00'));
    await runAndRender(() => app.tapNotification('take'));

    await runAndRender(() => app.tapNotification('press'));

    expect(await screen.findByRole('button', { name: 'Edit time or amount' })).toBeOnTheScreen();
  });

  it('opens the refill of its medication from another tab', async () => {
    const { app } = await renderWithMedication({ stockCount: 6, refillThreshold: 5 });
    await pressControl('Take Metformin, 8:00 AM');
    await pressControl('Journal', 'tab');

    await runAndRender(() => app.tapNotification('press'));

    expect(await screen.findByRole('heading', { name: 'Refill Metformin' })).toBeOnTheScreen();
  });
});

it.each(['take', 'skip', 'snooze'])(
  'offers Undo after the notification action %s',
  async action => {
    const app = await renderTwiceDailyAt('08:00');
    await runAndRender(() => app.tapNotification(action));

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Snooze Metformin, 8:00 AM' })).toBeOnTheScreen();
  },
);
