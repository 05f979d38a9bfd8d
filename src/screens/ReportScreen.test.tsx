import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseLocalTime } from '../../test/support/builders';
import { insertDoses, insertNotes } from '../../test/support/insertHistory';
import { readPdfText, REPORT_TIMEOUT_MS } from '../../test/support/readPdfText';
import { confirmPicker, pressControl, renderApp, runAndRender } from '../../test/support/renderApp';

const PROGRESS_TEXT = 'Creating your PDF…';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Insights', 'tab');
  await pressControl('Report for your doctor');
});

const createPdf = async () => {
  await pressControl('Create PDF');
  await waitFor(() => expect(screen.queryByText(PROGRESS_TEXT)).not.toBeOnTheScreen(), {
    timeout: REPORT_TIMEOUT_MS,
  });
  await runAndRender(() => {});
};

const readSharedText = async () =>
  (await readPdfText(app.fileSystem.sharedFiles[0].content)).join(' ');

it('leaves notes out by default', async () => {
  await insertNotes(app.database, [{ text: 'Headache' }]);

  await createPdf();

  expect(await readSharedText()).not.toContain('Headache');
});

it('includes notes when their switch is on', async () => {
  await insertNotes(app.database, [{ text: 'Headache' }]);
  await pressControl('Notes', 'switch');

  await createPdf();

  expect(await readSharedText()).toContain('Headache');
});

it('sets the dates from a quick range', async () => {
  await pressControl('Last 7 days', 'radio');

  expect(screen.getByRole('button', { name: 'From, Feb 23, 2027' })).toBeOnTheScreen();
});

it('refuses a reversed range with a message', async () => {
  await pressControl('To, Mar 1, 2027');

  await confirmPicker(parseLocalTime('2027-01-01 12:00'));

  expect(screen.getByText(/is before the “From” date/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

it('refuses a report without sections with a message', async () => {
  for (const label of ['Medications', 'As-needed doses', 'Warnings', 'Heart rate']) {
    await pressControl(label, 'switch');
  }

  expect(screen.getByText('Turn on at least one part to include.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

it('shows progress while the report is being created', async () => {
  jest.spyOn(app.fileSystem, 'readFont').mockReturnValue(new Promise(() => {}));

  await pressControl('Create PDF');

  expect(screen.getByRole('progressbar', { name: PROGRESS_TEXT })).toBeOnTheScreen();
});

it('ignores a second press while the report is being created', async () => {
  const readFont = jest.spyOn(app.fileSystem, 'readFont').mockReturnValue(new Promise(() => {}));
  const createButton = screen.getByRole('button', { name: 'Create PDF' });
  await pressControl('Create PDF');

  await runAndRender(() => fireEvent.press(createButton));

  expect(readFont).toHaveBeenCalledTimes(1);
});

it('ignores a second press while the share sheet opens', async () => {
  const shareFile = jest.spyOn(app.fileSystem, 'shareFile').mockReturnValue(new Promise(() => {}));
  await createPdf();

  await createPdf();

  expect(shareFile).toHaveBeenCalledTimes(1);
});

it.each([
  ['readFont', /could not be created/],
  ['shareFile', /could not be shared/],
])('shows an error when %s fails', async (methodName, message) => {
  jest.spyOn(app.fileSystem, methodName).mockRejectedValue(new Error('EIO'));

  await createPdf();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('prints the name that the user has typed', async () => {
  await runAndRender(() =>
    fireEvent.changeText(screen.getByLabelText('Your name (optional)'), ' Ana Souza '),
  );

  await createPdf();

  expect(await readSharedText()).toContain('Patient: Ana Souza');
});

it('triggers no sync', async () => {
  const refreshTimeZone = jest.spyOn(app.clock, 'refreshTimeZone');

  await createPdf();
  await pressControl('Export CSV');

  expect(refreshTimeZone).not.toHaveBeenCalled();
});

describe('Export CSV', () => {
  const addTakenDose = () =>
    runAndRender(async () => insertDoses(app.database, await app.addMedication(), [{}]));

  it('shares the doses of the chosen dates', async () => {
    await addTakenDose();
    await pressControl('Last 7 days', 'radio');

    await pressControl('Export CSV');

    await waitFor(() => expect(app.fileSystem.sharedFiles).toHaveLength(1));
    expect(app.fileSystem.sharedFiles[0]).toMatchObject({
      name: 'dosebeat-doses-2027-02-23-to-2027-03-01.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('Metformin'),
    });
  });

  it('says that the dates have no doses', async () => {
    await pressControl('Export CSV');

    expect(await screen.findByText(/No doses were recorded in these dates/)).toBeOnTheScreen();
  });

  it('shows an error when the file cannot be written', async () => {
    await addTakenDose();
    jest.spyOn(app.fileSystem, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Export CSV');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('with a name that the font cannot print', () => {
  beforeEach(async () => {
    await runAndRender(() => app.addMedication({ name: '阿司匹林' }));
    await createPdf();
  });

  it('shows the name before it shares anything', () => {
    expect(screen.getByText('Some characters can’t be printed')).toBeOnTheScreen();
    expect(screen.getByText('阿司匹林')).toBeOnTheScreen();
    expect(app.fileSystem.sharedFiles).toHaveLength(0);
  });

  it.each([
    ['Share anyway', 1],
    ['Cancel', 0],
  ])('after %s has shared %i files', async (buttonLabel, fileCount) => {
    await pressControl(buttonLabel);

    expect(app.fileSystem.sharedFiles).toHaveLength(fileCount);
  });
});
