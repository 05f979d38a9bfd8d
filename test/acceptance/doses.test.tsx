import { screen } from '@testing-library/react-native';

import { buildSchedule } from '../support/builders';
import { pressControl, renderWithMedication, runAndRender } from '../support/renderApp';

const AS_NEEDED = { name: 'Paracetamol', schedules: [buildSchedule({ type: 'prn' })] };

it('acceptance 3: taking a dose early cancels its notification and lowers the stock', async () => {
  const { app } = await renderWithMedication({ stockCount: 30 });

  await pressControl('Take Metformin, 8:00 AM');
  await runAndRender(() => app.advanceClock('09:00'));

  expect(screen.getByRole('button', { name: 'Earlier today · 1 taken' })).toBeOnTheScreen();
  expect(app.notifier.deliveries).toEqual([]);
  await pressControl('Medications', 'tab');
  expect(await screen.findByText(/29 tablets/)).toBeOnTheScreen();
});

it('acceptance 4: snoozing a notification gives a new alert 10 minutes later', async () => {
  const { app } = await renderWithMedication();
  await runAndRender(() => app.advanceClock('08:00'));

  await runAndRender(() => app.tapNotification('snooze'));

  expect(screen.getByText('Snoozed to 8:10 AM')).toBeOnTheScreen();
  await runAndRender(() => app.advanceClock('08:15'));
  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00', '2027-03-01 08:10']);
});

it('acceptance 5: a dose inside the minimum gap warns, and Take anyway flags it', async () => {
  const { app } = await renderWithMedication({ ...AS_NEEDED, minGapHours: 4 });
  await pressControl('Take now, Paracetamol');
  await runAndRender(() => app.advanceClock('08:00'));

  await pressControl('Take now, Paracetamol');

  expect(screen.getByText('Your last dose of Paracetamol was today at 7:00 AM.')).toBeOnTheScreen();
  expect(
    screen.getByText('This dose would be 1 h after it. Your minimum gap is 4 h.'),
  ).toBeOnTheScreen();
  await pressControl('Take anyway');
  expect(await app.listDoses('taken')).toMatchObject([{ overdoseFlag: 0 }, { overdoseFlag: 1 }]);
});

it('acceptance 6: an as-needed dose above the daily maximum warns', async () => {
  const { app } = await renderWithMedication({ ...AS_NEEDED, maxPerDay: 2 });
  await pressControl('Take now, Paracetamol');
  await runAndRender(() => app.advanceClock('11:00'));
  await pressControl('Take now, Paracetamol');
  await runAndRender(() => app.advanceClock('15:00'));

  await pressControl('Take now, Paracetamol');

  expect(screen.getByRole('heading', { name: 'Over your daily limit' })).toBeOnTheScreen();
  expect(
    screen.getByText(
      'This dose makes 3 tablets of Paracetamol in one day. Your limit is 2 tablets.',
    ),
  ).toBeOnTheScreen();
});

it('acceptance 8: reaching the refill threshold shows a banner and sends one notification', async () => {
  const { app } = await renderWithMedication({ stockCount: 6, refillThreshold: 5 });

  await pressControl('Take Metformin, 8:00 AM');

  expect(screen.getByText('Time to refill Metformin')).toBeOnTheScreen();
  expect(app.notifier.deliveries).toMatchObject([{ payload: { title: 'Time to refill' } }]);
});
