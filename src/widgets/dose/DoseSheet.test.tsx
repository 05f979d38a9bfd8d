import { screen } from '@testing-library/react-native';

import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import {
  confirmPicker,
  pressControl,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../../test/support/renderApp';

const TWICE_DAILY = { stockCount: 30, schedules: [buildSchedule({ times: ['08:00', '20:00'] })] };

describe('a taken dose', () => {
  const openTakenDose = async (time = '07:30') => {
    const { app, medication } = await renderWithMedication({ stockCount: 30 });
    await runAndRender(() => app.takeDose('08:00'));
    await runAndRender(() => app.advanceClock(time));
    await pressControl(/^Earlier today/);
    await pressControl(/^Metformin, 8:00 AM/);
    return { app, medication };
  };

  it('is corrected to skipped', async () => {
    const { app } = await openTakenDose();

    await pressControl('Change to skipped');

    expect((await app.getDose('08:00')).state).toBe('skipped');
  });

  it.each([
    ['09:00', 'Entry deleted. Metformin is pending again.'],
    ['11:00', 'Entry deleted. Metformin now counts as missed.'],
  ])('that is deleted at %s says "%s"', async (time, expectedText) => {
    await openTakenDose(time);

    await pressControl('Delete entry');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gets another amount', async () => {
    const { app, medication } = await openTakenDose();
    await pressControl('Edit time or amount');
    await typeText('Amount', '1 1/2');

    await pressControl('Save');

    expect(await app.getStockCount(medication)).toBe(28.5);
  });

  it('that is dated after now is corrected to now', async () => {
    const { app } = await openTakenDose();
    app.clock.setNow(parseLocalTime('06:30'));
    await runAndRender(() => app.advanceClock('06:30'));
    await pressControl('Correct the time');

    await pressControl('Save');

    expect((await app.getDose('08:00')).actedAt).toBe(parseLocalTime('06:30'));
  });
});

it('takes the 20:00 dose early at 17:00, and nothing sounds', async () => {
  const { app } = await renderWithMedication({ schedules: [buildSchedule({ times: ['20:00'] })] });
  await runAndRender(() => app.advanceClock('17:00'));
  await pressControl(/^Metformin, 8:00 PM/);

  await pressControl('Take early');
  await runAndRender(() => app.advanceClock('21:00'));

  expect(await app.listDoses('taken')).toMatchObject([{ actedAt: parseLocalTime('17:00') }]);
  expect(app.notifier.deliveries).toEqual([]);
});

describe('a missed dose', () => {
  const openMissedDose = async (time: string) => {
    const { app } = await renderWithMedication(TWICE_DAILY);
    await runAndRender(() => app.advanceClock(time));
    await pressControl(/^Metformin, 8:00 AM/);
    return app;
  };

  it('is reminded again after a snooze of 2 hours', async () => {
    const app = await openMissedDose('11:00');

    await pressControl('Snooze for 2 h');
    await runAndRender(() => app.advanceClock('13:00'));

    expect(app.listDeliveryTimes().at(-1)).toBe('2027-03-01 13:00');
  });

  it.each([
    ['15:45', 'Metformin snoozed to 3:45 PM'],
    ['20:00', /^Your next dose is today at 8:00 PM/],
    ['10:00', /^Your next dose is today at 8:00 PM/],
  ])('that is snoozed until %s shows %s', async (time, expectedText) => {
    await openMissedDose('11:00');
    await pressControl('Choose a time');

    await confirmPicker(parseLocalTime(time));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no snooze that reaches the next dose', async () => {
    await openMissedDose('18:30');

    expect(await screen.findAllByRole('button', { name: /^Snooze for/ })).toHaveLength(1);
  });
});

it('offers no answer for a dose past the stored days', async () => {
  await renderWithMedication();
  await pressControl('Choose a date');
  await confirmPicker(parseLocalTime('2027-03-15 00:00'));

  await pressControl(/^Metformin, Mon, Mar 15/);

  expect(await screen.findByText('Scheduled Mon, Mar 15 at 8:00 AM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Take|Skip)/ })).toBeNull();
});
