import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { parseLocalTime } from '../../test/support/builders';
import { insertNotes } from '../../test/support/insertHistory';
import { buildNoteInput } from '../../test/support/journalData';
import {
  confirmPicker,
  pressControl,
  renderApp,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { DEFAULT_CRITERIA } from '../features/journal/journalEntry';
import { saveNote } from '../features/notes/noteCommands';

let app: Awaited<ReturnType<typeof renderApp>>;

const searchFor = async (text: string) => {
  await pressControl('Search the Journal');
  await typeText('Medication or note', text);
};

const filterByMetformin = async () => {
  await pressControl('Filter by medication');
  await pressControl('Metformin', 'radio');
};

const writeNote = async () => {
  await pressControl('Add note');
  await typeText('Note', 'Dizzy');
};

/** Sorts the titles, because the list recycles its rows in any order. */
const listRowTitles = () =>
  screen
    .queryAllByRole('button', { name: /, \d:00 AM, / })
    .map(row => row.props.accessibilityLabel.split(',')[0])
    .sort();

beforeEach(async () => {
  app = await renderApp({ now: '07:00' });
  await runAndRender(async () => {
    await app.addMedication();
    await app.takeDose('08:00');
    await app.runCommand(saveNote, buildNoteInput());
  });
  await pressControl('Journal', 'tab');
});

it('lists only the entries that match the search', async () => {
  await searchFor('HEAD');

  expect(listRowTitles()).toEqual(['Headache']);
});

it('lists only the entries of the selected medication', async () => {
  await filterByMetformin();

  expect(listRowTitles()).toEqual(['Metformin']);
});

it.each([
  ['Close search', () => searchFor('head')],
  ['Show all entries', () => searchFor('absent')],
  ['Remove Metformin', filterByMetformin],
])('lists every entry again after "%s"', async (buttonName, applyCriteria) => {
  await applyCriteria();

  await pressControl(buttonName);

  expect(listRowTitles()).toEqual(['Headache', 'Metformin']);
});

it.each([
  ['the Doses filter', () => pressControl('Doses', 'radio')],
  ['a search', () => searchFor('head')],
  ['a medication', filterByMetformin],
])('shows a saved note that %s would hide', async (_title, applyCriteria) => {
  await applyCriteria();
  await writeNote();

  await pressControl('Save');

  expect(await screen.findByLabelText(/^Dizzy/)).toBeOnTheScreen();
});

it('keeps a search that the saved note matches', async () => {
  await searchFor('dizzy');
  await writeNote();

  await pressControl('Save');

  expect(listRowTitles()).toEqual(['Dizzy']);
});

it('loads the pages down to a saved note with an old date', async () => {
  await insertNotes(
    app.database,
    range(60).map(() => ({})),
  );
  await writeNote();
  await pressControl('Date, Today');
  await confirmPicker(parseLocalTime('2020-01-01 07:00'));

  await pressControl('Save');

  const queryKey = ['journal', { ...DEFAULT_CRITERIA, filter: 'notes' }];
  await waitFor(() =>
    expect(app.runtime.queryClient.getQueryData(queryKey)).toHaveProperty('pages.length', 2),
  );
});
