import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../../test/support/builders';
import { pressMenuRow, renderMedicationList } from '../../../test/support/medicationListActions';
import { confirmPicker, pressControl } from '../../../test/support/renderApp';
import { failStatements } from '../../../test/support/statementHooks';

const renderFiveDayDraft = async () => {
  const { app } = await renderMedicationList();
  await pressMenuRow('Pause');
  await pressControl('5 days', 'radio');
  return app;
};

const pickDate = async (label: RegExp, date: string) => {
  await pressControl(label);
  await confirmPicker(parseLocalTime(`${date} 00:00`));
};

it('pauses for five days, until the dose that it announces', async () => {
  const app = await renderFiveDayDraft();
  await screen.findByText('Next dose: Sat, Mar 6 at 8:00 AM');

  await pressControl('Pause');

  expect(screen.getByText('Paused through Fri, Mar 5')).toBeOnTheScreen();
  expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-06 08:00');
});

it('keeps the number of days when the first day moves', async () => {
  await renderFiveDayDraft();

  await pickDate(/^First day/, '2027-03-10');

  expect(await screen.findByText('Next dose: Mon, Mar 15 at 8:00 AM')).toBeOnTheScreen();
});

it('refuses a last day before the first', async () => {
  await renderFiveDayDraft();

  await pickDate(/^Last day/, '2027-02-27');

  expect(screen.getByText('The last day is before the first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
});

it('brings the doses back on Undo', async () => {
  const app = await renderFiveDayDraft();
  await pressControl('Pause');

  await pressControl('Undo');

  expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-01 08:00');
});

it('resumes before the last day', async () => {
  const app = await renderFiveDayDraft();
  await pressControl('Pause');

  await pressMenuRow('Resume now');

  expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-01 08:00');
});

it('changes the end of the current pause', async () => {
  await renderFiveDayDraft();
  await pressControl('Pause');

  await pressMenuRow(/^Change the pause/);
  await pressControl('Until I resume', 'radio');
  await pressControl('Save');

  expect(screen.getByText(/^Paused/)).toHaveTextContent('Paused until you resume');
});

it('keeps the entered pause when saving fails', async () => {
  const app = await renderFiveDayDraft();
  failStatements(app, 'insert');

  await pressControl('Pause');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '5 days' })).toBeChecked();
});
