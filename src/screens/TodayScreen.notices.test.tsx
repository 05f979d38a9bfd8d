import { screen } from '@testing-library/react-native';

import {
  pressControl,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { takeUnscheduledDose } from '../features/doses/commands/takeCommands';
import { pauseMedication } from '../features/prescriptions/pauseCommands';

it.each([
  [{ isPermissionGranted: false }, 'notifications'],
  [{ isChannelBlocked: true }, 'reminderChannel'],
  [{ areExactAlarmsAllowed: false }, 'exactAlarms'],
])('links the status %j to the %s page', async (status, expectedPage) => {
  const { app } = await renderWithMedication();
  app.notifier.setStatus(status);
  await runAndRender(() => app.advanceClock('07:01'));

  await pressControl('Open settings');

  expect(app.permissions.openedPages).toEqual([expectedPage]);
});

it.each([
  ['2027-03-02 06:59', 1],
  ['2027-03-02 07:00', 0],
])(
  'at %s shows a dose that was flagged at 07:00 the day before %i times',
  async (time, expectedCount) => {
    const { app, medication } = await renderWithMedication({ maxPerDay: 1 });
    await runAndRender(() =>
      app.runCommand(takeUnscheduledDose, {
        medicationId: medication.id,
        amount: 2,
        isWarningAccepted: true,
      }),
    );

    await runAndRender(() => app.advanceClock(time));

    expect(screen.queryAllByText('Metformin: taken despite a warning')).toHaveLength(expectedCount);
  },
);

describe('the refill banner', () => {
  it('refills the stock', async () => {
    const { app, medication } = await renderWithMedication({ stockCount: 4, refillThreshold: 5 });
    await pressControl('Refill Metformin');
    await typeText('Amount to add', '30');

    await pressControl('Add to stock');

    expect(await app.getStockCount(medication)).toBe(34);
  });

  it('appears below the dose whose Take causes it', async () => {
    await renderWithMedication({ stockCount: 6, refillThreshold: 5 });

    await pressControl('Take Metformin, 8:00 AM');

    const texts = screen.getAllByText(/^(Time to refill|Taken at)/);
    expect(texts.map(text => text.props.children)).toEqual([
      'Taken at 7:00 AM',
      'Time to refill Metformin',
    ]);
  });

  it('is one line while a dose is due', async () => {
    const { app } = await renderWithMedication({ stockCount: 4, refillThreshold: 5 });

    await runAndRender(() => app.advanceClock('08:00'));

    expect(screen.getByRole('button', { name: 'Time to refill Metformin' })).toBeCollapsed();
  });
});

it('shows a coming change', async () => {
  const { app, medication } = await renderWithMedication();

  await runAndRender(() =>
    app.editMedication(medication, { doseAmount: 2, effectiveDate: '2027-03-08' }),
  );

  expect(screen.getByText(/Mon, Mar 8: 2 tablets/)).toBeOnTheScreen();
});

it('shows a pause', async () => {
  const { app, medication } = await renderWithMedication();
  const pause = { medicationId: medication.id, firstDate: '2027-03-01', lastDate: '2027-03-05' };

  await runAndRender(() => app.runCommand(pauseMedication, pause));

  expect(screen.getByText('Paused through Fri, Mar 5')).toBeOnTheScreen();
});

describe('after a journey of six hours east', () => {
  const renderInBerlin = async () => {
    const { app } = await renderWithMedication();
    await runAndRender(() => app.takeDosesOnTime('08:00'));
    await runAndRender(() => app.changeTimeZone('Europe/Berlin'));
  };

  it('gives the gap to the next dose', async () => {
    await renderInBerlin();

    expect(await screen.findByText('18 h after the last one')).toBeOnTheScreen();
  });

  it('restores the usual gap with Keep home time', async () => {
    await renderInBerlin();

    await pressControl('Keep home time, Metformin');

    expect(screen.getByText('24 h after the last one')).toBeOnTheScreen();
  });

  it('turns home time off after the notice is dismissed', async () => {
    await renderInBerlin();
    await pressControl('Keep home time, Metformin');
    await pressControl('Dismiss this notice');

    await pressControl('Follow local time, Metformin');

    expect(screen.getByText('Tomorrow at 8:00 AM')).toBeOnTheScreen();
  });
});
