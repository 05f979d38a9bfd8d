import { screen, waitFor } from '@testing-library/react-native';

import { skipDoses } from '../../src/features/doses/commands/stateCommands';
import { listDates } from '../../src/shared/time/calendarDate';
import { buildSchedule } from '../support/builders';
import { insertReadings } from '../support/insertHistory';
import { readPdfText, REPORT_TIMEOUT_MS } from '../support/readPdfText';
import { pressControl, renderApp, runAndRender } from '../support/renderApp';

/** Eight daily doses are taken, the ninth is skipped, and the tenth is missed on March 1. */
const renderWithTenDoses = async () => {
  const startDate = '2027-02-20';
  const takenDates = listDates({ firstDate: startDate, lastDate: '2027-02-27' });
  const app = await renderApp({ now: `${startDate} 07:00` });
  await runAndRender(async () => {
    await app.addMedication({ strength: '500 mg', schedules: [buildSchedule({ startDate })] });
    await app.takeDosesOnTime(...takenDates.map(date => `${date} 08:00`));
    await app.advanceClock('2027-02-28 08:00');
    await app.runCommand(skipDoses, [(await app.getDose('2027-02-28 08:00')).id]);
    await app.advanceClock('10:00');
  });
  return app;
};

it('acceptance 11: eight of ten doses taken shows 80% adherence in Insights', async () => {
  await renderWithTenDoses();

  await pressControl('Insights', 'tab');

  // The total, and the row of the only medication.
  expect(await screen.findAllByText('80%')).toHaveLength(2);
  expect(screen.getByLabelText('Taken, 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missed, 1')).toBeOnTheScreen();
});

it('acceptance 12: the report for the last 30 days shares a PDF with adherence and a chart', async () => {
  const { database, fileSystem } = await renderWithTenDoses();
  await insertReadings(database, [
    { date: '2027-02-10', bpm: 65 },
    { date: '2027-02-20', bpm: 85 },
  ]);
  await pressControl('Insights', 'tab');
  await pressControl('Report for your doctor');

  await pressControl('Create PDF');

  await waitFor(() => expect(fileSystem.sharedFiles).toHaveLength(1), {
    timeout: REPORT_TIMEOUT_MS,
  });
  const [file] = fileSystem.sharedFiles;
  expect(file).toMatchObject({
    name: 'dosebeat-report-2027-01-31-to-2027-03-01.pdf',
    mimeType: 'application/pdf',
  });
  const [firstPage] = await runAndRender(() => readPdfText(file.content));
  expect(firstPage).toContain('Jan 31, 2027 – Mar 1, 2027');
  expect(firstPage).toContain('Overall adherence 80%');
  expect(firstPage).toMatch(/Metformin 500 mg 1 tablet · Every day at 8:00 AM.* 8 1 1 80%/);
  // The axis labels of the chart, and its legend.
  expect(firstPage).toMatch(/BPM 60 70 80 90 Jan 31 .* Mar 1 .* Resting 2 75 65–85/);
});
