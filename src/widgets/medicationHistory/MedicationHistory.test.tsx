import { screen } from '@testing-library/react-native';

import { createBackupText, restoreBackupText } from '../../../test/support/backupHelpers';
import { pressMenuRow, renderMedicationList } from '../../../test/support/medicationListActions';
import { pressControl, runAndRender } from '../../../test/support/renderApp';
import { pauseMedication } from '../../features/prescriptions/pauseCommands';

/** Opens the history on March 3, with the dose of March 2 missed and the other two taken. */
const renderHistory = async () => {
  const { app, medication } = await renderMedicationList();
  await runAndRender(() => app.takeDosesOnTime('08:00', '2027-03-03 08:00'));
  await pressMenuRow('History');
  return { app, medication };
};

it('shows the last intake and the adherence', async () => {
  await renderHistory();

  expect(await screen.findByText('8:00 AM · 1 tablet')).toBeOnTheScreen();
  expect(screen.getByText('66%')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 doses taken')).toBeOnTheScreen();
});

it('corrects a dose that is opened from its day', async () => {
  await renderHistory();
  await pressControl('Tuesday, March 2, doses missed', 'radio');

  await pressControl(/^Metformin, 8:00 AM, Missed/);
  await pressControl(/^Skip/);

  expect(screen.getByRole('radio', { name: 'Tuesday, March 2, doses skipped' })).toBeChecked();
});

it('pages to another month', async () => {
  await renderHistory();

  await pressControl('Previous month');

  expect(screen.getByRole('radio', { name: 'Wednesday, February 3' })).toBeChecked();
  expect(screen.getByText('No doses on this day.')).toBeOnTheScreen();
});

it('lists changes and pauses, latest first', async () => {
  const { app, medication } = await renderHistory();
  const pause = { medicationId: medication.id, firstDate: '2027-03-08', lastDate: '2027-03-09' };

  await runAndRender(() => app.editMedication(medication, { doseAmount: 2 }));
  await runAndRender(() => app.runCommand(pauseMedication, pause));

  expect(screen.getByText('Changes and pauses').parent).toHaveTextContent(
    /Coming pause.*Mar 8 – Tue, Mar 9.*Changed.*Mar 3.*2 tablets.*Added.*Mar 1.*1 tablet/,
  );
});

it('says that a day between a backup and its restore has no record', async () => {
  const { app } = await renderMedicationList();
  const backupText = await createBackupText(app);
  await runAndRender(() => app.advanceClock('2027-03-04 06:00'));
  await runAndRender(() => restoreBackupText(app, backupText));
  await pressMenuRow('History');

  await pressControl('Tuesday, March 2', 'radio');

  expect(screen.getByText('There is no record of this day’s doses.')).toBeOnTheScreen();
});
