import { screen } from '@testing-library/react-native';

import { setTimeZone } from '../../test/setup/timeZone';
import { buildSchedule, parseLocalTime } from '../../test/support/builders';
import {
  pressControl,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { failStatements } from '../../test/support/statementHooks';
import { takeUnscheduledDose } from '../features/doses/commands/takeCommands';

const listCardActions = () =>
  ['Take', 'Snooze', 'Skip'].filter(action =>
    screen.queryByRole('button', { name: `${action} Metformin, 8:00 AM` }),
  );

describe('a dose card', () => {
  it.each([
    ['2027-03-02 05:59', ['Skip']],
    ['2027-03-02 06:00', ['Take', 'Skip']],
    ['2027-03-02 08:00', ['Take', 'Snooze', 'Skip']],
    ['2027-03-02 10:00', ['Take', 'Skip']],
  ])('at %s offers %j', async (time, expectedActions) => {
    const { app } = await renderWithMedication();

    await runAndRender(() => app.advanceClock(time));

    expect(listCardActions()).toEqual(expectedActions);
  });

  it('says from when it can be taken', async () => {
    await renderWithMedication({ schedules: [buildSchedule({ times: ['20:00'] })] });

    expect(screen.getByText('Take from 6:00 PM')).toBeOnTheScreen();
  });

  it('shows the strength apart from the amount', async () => {
    await renderWithMedication({ doseAmount: 2, strength: '500 mg' });

    expect(screen.getByText('500 mg')).toBeOnTheScreen();
    expect(screen.getByText('2 tablets')).toBeOnTheScreen();
  });

  it.each(['daily', 'prn'] as const)('shows the notes of a %s medication', async type => {
    await renderWithMedication({ notes: 'Take with food', schedules: [buildSchedule({ type })] });

    expect(screen.getByText('Take with food')).toBeOnTheScreen();
  });

  it('has no button once its dose is taken', async () => {
    await renderWithMedication();

    await pressControl('Take Metformin, 8:00 AM');

    expect(listCardActions()).toEqual([]);
  });

  it.each(['Take', 'Skip'])("is pending again after the toast's Undo of %s", async action => {
    await renderWithMedication();
    await pressControl(`${action} Metformin, 8:00 AM`);

    await pressControl('Undo');

    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  it('stays pending and reports a failed write', async () => {
    const { app } = await renderWithMedication();
    failStatements(app, 'insert');

    await pressControl('Take Metformin, 8:00 AM');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  it('follows a change to the 24-hour clock', async () => {
    const { app } = await renderWithMedication({
      schedules: [buildSchedule({ times: ['20:00'] })],
    });
    app.deviceLocale.updateSettings({ uses24HourClock: true });

    await runAndRender(() => app.advanceClock('07:01'));

    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });
});

describe('while the screen stays open', () => {
  it('a dose becomes missed', async () => {
    const { app } = await renderWithMedication();

    await runAndRender(() => app.clock.setNow(parseLocalTime('10:00')));

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('the day changes at midnight', async () => {
    const { app } = await renderWithMedication();

    await runAndRender(() => app.clock.setNow(parseLocalTime('2027-03-02 00:00')));

    expect(screen.getByRole('heading', { name: /Today, Mar 2/ })).toBeOnTheScreen();
  });
});

describe('Take all', () => {
  it('takes the doses that share its time', async () => {
    const { app } = await renderWithMedication();
    await runAndRender(() =>
      app.addMedication({
        name: 'Aspirin',
        schedules: [buildSchedule({ times: ['08:00', '08:30'] })],
      }),
    );

    await pressControl('Take all, 8:00 AM');

    expect(await app.listDoseTimes('taken')).toEqual(['2027-03-01 08:00', '2027-03-01 08:00']);
  });

  it('opens the warning of a dose that needs one', async () => {
    const { app, medication } = await renderWithMedication({ minGapHours: 4 });
    await runAndRender(() => app.addMedication({ name: 'Aspirin' }));
    await runAndRender(() => app.runCommand(takeUnscheduledDose, { medicationId: medication.id }));

    await pressControl('Take all, 8:00 AM');

    expect(
      await screen.findByRole('heading', { name: 'Too close to another dose' }),
    ).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  it.each([
    ['sheet', /^Metformin, 8:00 AM/, 'Metformin'],
    ['time question', 'Take Metformin, 8:00 AM', 'When did you take Metformin?'],
  ])('closes the %s of an earlier dose', async (_, controlName, title) => {
    const { app } = await renderWithMedication({
      schedules: [buildSchedule({ times: ['08:00', '20:00'] })],
    });
    await runAndRender(() => app.advanceClock('20:00'));
    await pressControl(controlName);
    const heading = await screen.findByRole('heading', { name: title });

    await runAndRender(() => app.tapNotification('press'));

    expect(heading).not.toBeOnTheScreen();
  });
});

describe('a refill banner caused by Take', () => {
  const takeDoseAtThreshold = async () => {
    await renderWithMedication({ stockCount: 6, refillThreshold: 5 });
    await pressControl('Take Metformin, 8:00 AM');
  };

  const listTextsInOrder = () =>
    screen.getAllByText(/^(Time to refill|Taken at)/).map(text => text.props.children);

  it('appears below the doses, so that no card moves', async () => {
    await takeDoseAtThreshold();

    expect(listTextsInOrder()).toEqual(['Taken at 7:00 AM', 'Time to refill Metformin']);
  });

  it('is above the doses on the next visit', async () => {
    await takeDoseAtThreshold();
    await pressControl('Medications', 'tab');

    await pressControl('Today', 'tab');

    expect(listTextsInOrder()).toEqual(['Time to refill Metformin', 'Taken at 7:00 AM']);
  });
});

describe('the week strip', () => {
  it('opens another day', async () => {
    await renderWithMedication();

    await pressControl('Wednesday, March 3, has doses', 'radio');

    expect(screen.getByRole('heading', { name: 'Wednesday, Mar 3 · 1 dose' })).toBeOnTheScreen();
  });

  it('returns to today when the app is resumed', async () => {
    const { app } = await renderWithMedication();
    await pressControl('Next week');

    await runAndRender(() => app.advanceClock('07:30'));

    expect(screen.getByRole('heading', { name: /Today, Mar 1/ })).toBeOnTheScreen();
  });
});

it('counts down to the next dose', async () => {
  await renderWithMedication({ schedules: [buildSchedule({ times: ['08:20'] })] });

  expect(screen.getByText('In 1 h 20 min')).toBeOnTheScreen();
});

it('names a next dose that is past the stored days', async () => {
  await renderWithMedication({ schedules: [buildSchedule({ startDate: '2027-04-01' })] });

  expect(screen.getByText('Thu, Apr 1 at 8:00 AM')).toBeOnTheScreen();
});

it('says that a reading keeps the streak on a day without doses', async () => {
  await renderWithMedication({ schedules: [buildSchedule({ type: 'prn' })] });

  expect(screen.getByText(/A pulse reading keeps your streak/)).toBeOnTheScreen();
});

describe('banners', () => {
  it.each([
    [{ isPermissionGranted: false }, 'notifications'],
    [{ isChannelBlocked: true }, 'reminderChannel'],
    [{ areExactAlarmsAllowed: false }, 'exactAlarms'],
  ])('link the status %j to the %s page', async (status, expectedPage) => {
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
    'at %s show a dose that was flagged at 07:00 the day before %i times',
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

      expect(screen.queryAllByText('Metformin: taken despite a warning')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('show a time zone change until it is dismissed', async () => {
    const { app } = await renderWithMedication();
    setTimeZone('America/Chicago');
    await runAndRender(() => app.runtime.syncAppState());

    await pressControl(/Dismiss, Your time zone changed/);

    expect(screen.queryByText(/Your time zone changed/)).toBeNull();
  });

  it('refill the stock', async () => {
    const { app, medication } = await renderWithMedication({ stockCount: 4, refillThreshold: 5 });
    await pressControl('Refill Metformin');
    await typeText('Amount to add', '30');

    await pressControl('Add to stock');

    expect(await app.getStockCount(medication)).toBe(34);
  });
});
