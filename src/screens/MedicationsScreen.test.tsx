import { screen } from '@testing-library/react-native';

import { buildMedication, buildSchedule } from '../../test/support/builders';
import { openMedications, selectOption } from '../../test/support/editorActions';
import {
  pressControl,
  renderApp,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { saveMedication, type MedicationInput } from '../features/medications/medicationCommands';

const renderList = async (overrides?: Partial<MedicationInput>) => {
  const app = await renderApp();
  await runAndRender(() => app.addMedication(overrides));
  await openMedications();
  return app;
};

const pressAction = async (label: string) => {
  await pressControl('More for Metformin');
  await pressControl(label);
};

it('shows the strength, the schedule, the stock and the run-out date', async () => {
  await renderList({ strength: '500 mg', stockCount: 10 });

  await screen.findByText('Runs out Thu, Mar 11');
  expect(screen.getByRole('button', { name: /^Metformin/ })).toHaveTextContent(
    /500 mg.*1 tablet · Every day at 8:00 AM.*10 tablets left/,
  );
});

it('marks a course whose last dose has passed as finished', async () => {
  await renderList({ schedules: [buildSchedule({ startDate: '2027-02-26', totalDoseCount: 3 })] });

  expect(screen.getByText('Course finished')).toBeOnTheScreen();
});

it('adds a refill to the stock', async () => {
  await renderList({ stockCount: 4, refillThreshold: 5 });
  expect(screen.getByText('Low: 4 tablets left')).toBeOnTheScreen();

  await pressAction('Refill');
  await typeText('Amount to add', '30');
  await pressControl('Add to stock');

  expect(screen.getByText('34 tablets left')).toBeOnTheScreen();
});

it('logs an extra dose', async () => {
  const app = await renderList();

  await pressAction('Log an extra dose');
  await pressControl('Save');

  expect(await app.listDoses('taken')).toMatchObject([{ scheduledAt: null, amount: 1 }]);
});

it('restores a medication from Archived', async () => {
  await renderList();
  await pressAction('Archive');
  await selectOption('Archived');

  await pressAction('Restore');

  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

it('leads to a search match that is archived', async () => {
  await renderList();
  await pressAction('Archive');
  await typeText('Search medications', 'met');

  await pressControl('Show 1 match in Archived');

  expect(screen.getByText('Metformin')).toBeOnTheScreen();
});

it('finds one of 500 medications without rendering them all', async () => {
  const app = await renderList();
  await runAndRender(async () => {
    for (let index = 1; index < 500; index++) {
      const schedules = [buildSchedule({ startDate: '2028-01-01' })];
      await saveMedication(app.services, buildMedication({ name: `Drug ${index}`, schedules }));
    }
    await app.runtime.syncAppState();
  });
  expect(screen.getAllByText(/^Drug /).length).toBeLessThan(50);

  await typeText('Search medications', 'drug 499');

  expect(screen.getByText(/^Drug /)).toHaveTextContent('Drug 499');
});

it('closes the action sheet when a tap on a notification opens Today', async () => {
  const { app } = await renderWithMedication();
  await runAndRender(() => app.advanceClock('08:00'));
  await pressControl('Medications', 'tab');
  await pressControl('More for Metformin');

  await runAndRender(() => app.tapNotification('press'));

  expect(screen.queryByRole('button', { name: 'Archive' })).toBeNull();
});
