import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { parseLocalTime } from '../../test/support/builders';
import { insertDoses } from '../../test/support/insertHistory';
import { buildNoteInput, buildReadingInput } from '../../test/support/journalData';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { saveReading } from '../features/heartRate/readingCommands';
import { DEFAULT_CRITERIA } from '../features/journal/journalEntry';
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
    app.runtime.queryClient.getQueryState(['journal', DEFAULT_CRITERIA])?.dataUpdateCount;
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

  expect(app.runtime.queryClient.getQueryData(['journal', DEFAULT_CRITERIA])).toHaveProperty(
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

  expect(screen.getByLabelText('Headache, 6:00 AM, Symptom')).toBeOnTheScreen();
});

it('shows a dose and a note as Lisinopril 10 mg after a change to Losartan 50 mg', async () => {
  const medication = await runAndRender(() =>
    app.addMedication({ name: 'Lisinopril', strength: '10 mg' }),
  );
  await saveNote(app, buildNoteInput({ medicationId: medication.id }));
  await runAndRender(() => app.takeDosesOnTime('08:00'));

  await runAndRender(() =>
    app.editMedication(medication, { name: 'Losartan', strength: '50 mg', doseUnit: 'capsule' }),
  );

  expect(screen.getByLabelText(/^Lisinopril, 8:00 AM, .*, 1 tablet · 10 mg$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Headache, .*, Lisinopril 10 mg$/)).toBeOnTheScreen();
});

describe('entries from New York, opened in Berlin', () => {
  beforeEach(async () => {
    await saveNote(app, buildNoteInput());
    await saveReading(app, buildReadingInput());
    await runAndRender(async () => {
      await app.addMedication();
      await app.takeDose('08:00');
      await app.changeTimeZone('Europe/Berlin');
    });
  });

  it('show the times of New York', () => {
    expect(screen.getByLabelText(/^Metformin, 8:00 AM, Taken at 7:00 AM/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Headache, 6:00 AM/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^72 BPM, 5:00 AM/)).toBeOnTheScreen();
  });

  it('give a new note the local time of its reading', async () => {
    await pressControl(/^72 BPM/);
    await pressControl('Add a note');
    await typeText('Note', 'Coffee');
    await pressControl('Save');

    await pressControl('Notes', 'radio');

    expect(screen.getByLabelText(/^Coffee, 5:00 AM/)).toBeOnTheScreen();
  });
});

it('shows a corrected amount beside the scheduled one', async () => {
  await insertDoses(app.database, await runAndRender(() => app.addMedication()), [{ amount: 4 }]);

  await runAndRender(() => app.runtime.syncAppState());

  expect(screen.getByText('4 tablets instead of 1 tablet')).toBeOnTheScreen();
});

describe('an intake that a corrected clock leaves in the future', () => {
  beforeEach(() =>
    runAndRender(async () => {
      await app.addMedication();
      await app.advanceClock('09:30');
      await app.takeDose('08:00');
      app.clock.setNow(parseLocalTime('08:30'));
      await app.runtime.syncAppState();
    }),
  );

  it('is marked in its row', () => {
    expect(screen.getByText('Dated in the future')).toBeOnTheScreen();
  });

  it('has a banner that opens its sheet', async () => {
    await pressControl('Correct it');

    expect(screen.getByRole('button', { name: 'Delete entry' })).toBeOnTheScreen();
  });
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

  it('adds a mood and a medication, which the row then shows', async () => {
    await runAndRender(() => app.addMedication());
    await pressControl('Good, 4 of 5', 'radio');
    await pressControl(/^Medication \(optional\)/);
    await pressControl('Metformin', 'radio');

    await pressControl('Save');

    expect(screen.getByText(/“Coffee”\sFeeling: Good · Metformin$/)).toBeOnTheScreen();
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
