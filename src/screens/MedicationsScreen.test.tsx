import { screen } from '@testing-library/react-native';

import { buildMedication, buildSchedule } from '../../test/support/builders';
import { pressMenuRow, renderMedicationList } from '../../test/support/medicationListActions';
import {
  pressControl,
  renderWithMedication,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { keepHomeTime } from '../features/doses/homeTime';
import { saveMedication } from '../features/prescriptions/saveMedication';

it('shows the strength, the purpose, the schedule, the stock and the run-out date', async () => {
  await renderMedicationList({ strength: '500 mg', purpose: 'Diabetes', stockCount: 10 });

  await screen.findByText('Runs out Thu, Mar 11');
  expect(screen.getByRole('button', { name: /^Metformin/ })).toHaveTextContent(
    /500 mg.*Diabetes.*1 tablet · Every day at 8:00 AM.*10 tablets left/,
  );
});

it('shows the stock that a dose taken on another tab has left', async () => {
  const { app } = await renderMedicationList({ stockCount: 30 });
  await pressControl('Today', 'tab');
  await runAndRender(() => app.takeDose('08:00'));

  await pressControl('Medications', 'tab');

  expect(await screen.findByText('29 tablets left')).toBeOnTheScreen();
});

it('marks less than a week of stock as low without a refill level', async () => {
  await renderMedicationList({ stockCount: 6 });

  expect(await screen.findByText('Low: 6 tablets left')).toBeOnTheScreen();
});

it('continues a finished course by the doses that were not taken', async () => {
  const { app } = await renderMedicationList({ schedules: [buildSchedule({ totalDoseCount: 3 })] });
  await runAndRender(() => app.takeDosesOnTime('08:00', '2027-03-03 08:00'));
  await screen.findByText('Course finished');

  await pressControl('Add at the end');
  await pressControl('Add 1 dose');

  expect(await app.listDoseTimes('pending')).toEqual(['2027-03-04 08:00']);
  expect(screen.queryByText('Course finished')).toBeNull();
});

it('cancels a coming change', async () => {
  const { app, medication } = await renderMedicationList();
  await runAndRender(() =>
    app.editMedication(medication, { doseAmount: 2, effectiveDate: '2027-03-03' }),
  );
  await screen.findByText('From Wed, Mar 3: 2 tablets · Every day at 8:00 AM');

  await pressMenuRow(/^Cancel the coming change/);
  await pressControl('Cancel the change');

  expect(screen.queryByText(/2 tablets/)).toBeNull();
  expect(await app.getDose('2027-03-03 08:00')).toMatchObject({ amount: 1 });
});

it('returns a medication that keeps home time to local time', async () => {
  const { app, medication } = await renderMedicationList();
  await runAndRender(() => app.changeTimeZone('America/Chicago'));
  await runAndRender(() => app.runCommand(keepHomeTime, medication.id));
  await screen.findByText('Keeps home time');

  await pressMenuRow('Follow local time again');

  expect(await app.listDoseTimes('pending')).toContain('2027-03-02 08:00');
});

it('adds a refill to the stock', async () => {
  await renderMedicationList({ stockCount: 4, refillThreshold: 5 });
  await screen.findByText('Low: 4 tablets left');

  await pressMenuRow('Refill');
  await typeText('Amount to add', '30');
  await pressControl('Add to stock');

  expect(screen.getByText('34 tablets left')).toBeOnTheScreen();
});

it('logs a dose of an as-needed medication', async () => {
  const { app } = await renderMedicationList({ schedules: [buildSchedule({ type: 'prn' })] });

  await pressMenuRow('Log a dose');
  await pressControl('Save');

  expect(await app.listDoses('taken')).toMatchObject([{ scheduledAt: null, amount: 1 }]);
});

it('restores a medication from Archived', async () => {
  await renderMedicationList();
  await pressMenuRow('Archive');
  await pressControl('Archived', 'radio');

  await pressMenuRow('Restore');

  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

it('cautions before it restores a medication whose name is active again', async () => {
  const { app } = await renderMedicationList();
  await pressMenuRow('Archive');
  await runAndRender(() => app.addMedication({ name: 'metformin', strength: '850 mg' }));
  await pressControl('Archived', 'radio');

  await pressMenuRow('Restore');
  expect(screen.getByText(/^metformin 850 mg is already in your list/)).toBeOnTheScreen();
  await pressControl('Restore anyway');

  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

it('leads to a search match that is archived', async () => {
  await renderMedicationList();
  await pressMenuRow('Archive');
  await typeText('Search medications', 'met');

  await pressControl('Show 1 match in Archived');

  expect(screen.getByText('Metformin')).toBeOnTheScreen();
});

it('finds one of 500 medications without rendering them all', async () => {
  const { app } = await renderMedicationList();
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
