import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readPdfText, REPORT_TIMEOUT_MS } from '../../../test/support/readPdfText';
import { pressControl, renderApp, runAndRender } from '../../../test/support/renderApp';
import { failStatements } from '../../../test/support/statementHooks';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp();
  await runAndRender(() => app.addMedication());
  await pressControl('Medications', 'tab');
  await pressControl('Share medication list');
});

const getAllergiesField = () => screen.getByLabelText('Allergies (optional)');

const enterAllergies = (text: string) =>
  runAndRender(() => fireEvent.changeText(getAllergiesField(), text));

const createAndReadPdf = async () => {
  await pressControl('Create PDF');
  await waitFor(() => expect(app.fileSystem.sharedFiles).toHaveLength(1), {
    timeout: REPORT_TIMEOUT_MS,
  });
  return (await runAndRender(() => readPdfText(app.fileSystem.sharedFiles[0].content))).join(' ');
};

it('shares the list with the second tap', async () => {
  expect(await createAndReadPdf()).toMatch(/^Medication list .*Metformin/);
});

it('prints the allergies that the user has just typed', async () => {
  await enterAllergies('Penicillin');

  expect(await createAndReadPdf()).toContain('Allergies: Penicillin');
});

it('triggers no sync', async () => {
  const refreshTimeZone = jest.spyOn(app.clock, 'refreshTimeZone');
  await enterAllergies('Penicillin');

  await createAndReadPdf();

  expect(refreshTimeZone).not.toHaveBeenCalled();
});

it('keeps typed text when the sheet is closed', async () => {
  await enterAllergies('Penicillin');

  await pressControl('Close');
  await pressControl('Share medication list');

  expect(getAllergiesField()).toHaveDisplayValue('Penicillin');
});

it('refuses allergies that are too long, instead of cutting them', async () => {
  await enterAllergies('a'.repeat(302));

  expect(screen.getByText(/Remove 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

it('shares no list with outdated allergies when the save fails', async () => {
  failStatements(app, 'update "profile"');
  await enterAllergies('Penicillin');

  await pressControl('Create PDF');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
  expect(app.fileSystem.sharedFiles).toEqual([]);
});
