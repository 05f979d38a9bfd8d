import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildNoteInput, buildReadingInput } from '../../test/support/journalData';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { saveReading } from '../features/heartRate/readingCommands';
import { deleteMedication } from '../features/medications/medicationCommands';
import { saveNote } from '../features/notes/noteCommands';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp({ now: '07:00' });
  await pressControl('Journal', 'tab');
});

it.each([
  ['All', 'Your journal is empty'],
  ['Doses', 'No doses yet'],
  ['Readings', 'No readings yet'],
  ['Notes', 'No notes yet'],
])('shows the empty state of the %s filter', async (filterName, expectedTitle) => {
  await pressControl(filterName, 'radio');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('defers its refetch until it is visible, then shows the intake time', async () => {
  const getFetchCount = () =>
    app.runtime.queryClient.getQueryState(['journal', 'all'])?.dataUpdateCount;
  await runAndRender(() => app.addMedication());
  await pressControl('Today', 'tab');
  const initialFetchCount = getFetchCount() ?? NaN;

  await pressControl('Take Metformin, 8:00 AM');
  expect(getFetchCount()).toBe(initialFetchCount);

  await pressControl('Journal', 'tab');
  expect(screen.getByLabelText('Metformin, 8:00 AM, Taken at 7:00 AM, 1 tablet')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  for (const index of range(51)) {
    await saveNote(app, buildNoteInput({ text: `Note ${index}` }));
  }
  await runAndRender(() => app.runtime.syncAppState());

  await runAndRender(() => fireEvent(screen.getByTestId('journal-list'), 'endReached'));

  expect(app.runtime.queryClient.getQueryData(['journal', 'all'])).toHaveProperty(
    'pages.length',
    2,
  );
});

it('restores the stock when a taken dose is deleted', async () => {
  const medication = await runAndRender(() => app.addMedication({ stockCount: 30 }));
  await runAndRender(() => app.takeDose('08:00'));
  await pressControl(/^Metformin/);

  await pressControl('Delete entry');

  expect(await app.getStockCount(medication)).toBe(30);
  expect(screen.getByText('Your journal is empty')).toBeOnTheScreen();
});

it('keeps the text of a note when its medication is deleted', async () => {
  const { id: medicationId } = await runAndRender(() => app.addMedication());
  await runAndRender(() => app.runCommand(saveNote, buildNoteInput({ medicationId })));

  await runAndRender(() => app.runCommand(deleteMedication, medicationId));

  expect(screen.getByLabelText('Headache, 7:00 AM, Symptom')).toBeOnTheScreen();
});

describe('the sheet of a reading with a note', () => {
  beforeEach(async () => {
    await runAndRender(() =>
      app.runCommand(saveReading, buildReadingInput({ noteText: 'Coffee' })),
    );
    await pressControl(/^72 BPM/);
  });

  it('edits the context and the note', async () => {
    await pressControl('Other', 'radio');
    await typeText('Note', 'Tea');

    await pressControl('Save');

    expect(screen.getByLabelText(/^72 BPM, 5:00 AM, Pulse · Other, .*“Tea”$/)).toBeOnTheScreen();
  });

  it('asks before closing with unsaved changes', async () => {
    await typeText('Note', 'Tea');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
  });

  it('deletes the reading and its note after confirmation', async () => {
    await pressControl('Delete reading');
    await pressControl('Delete');

    expect(screen.getByText('Your journal is empty')).toBeOnTheScreen();
  });
});
