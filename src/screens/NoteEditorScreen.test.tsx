import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildMedication, buildSchedule, parseLocalTime } from '../../test/support/builders';
import { buildNoteInput } from '../../test/support/journalData';
import {
  confirmPicker,
  pressControl,
  renderApp,
  runAndRender,
  typeText,
} from '../../test/support/renderApp';
import { failStatements } from '../../test/support/statementHooks';
import { saveNote } from '../features/notes/noteCommands';
import { archiveMedication } from '../features/prescriptions/pauseCommands';
import { saveMedication } from '../features/prescriptions/saveMedication';

let app: Awaited<ReturnType<typeof renderApp>>;

const listNotes = () => app.database.selectFrom('note').selectAll().execute();

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Journal', 'tab');
});

it('saves a note with its mood and medication, and lists it in the Journal', async () => {
  await runAndRender(() => app.addMedication());
  await pressControl('Add note');
  await typeText('Note', ' Dizzy ');
  await pressControl('Low, 2 of 5', 'radio');
  await pressControl(/^Medication \(optional\)/);
  await pressControl('Metformin', 'radio');

  await pressControl('Save');

  expect(
    screen.getByLabelText('Dizzy, 6:00 AM, Symptom, Feeling: Low · Metformin'),
  ).toBeOnTheScreen();
});

it('clears the mood on a second tap', async () => {
  await pressControl('Add note');
  await pressControl('Low, 2 of 5', 'radio');

  await pressControl('Low, 2 of 5', 'radio');

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

it('rejects a blank note', async () => {
  await pressControl('Add note');
  await typeText('Note', ' \n ');

  await pressControl('Save');

  expect(screen.getByText('Write a few words, or choose how you feel.')).toBeOnTheScreen();
  expect(await listNotes()).toEqual([]);
});

it('saves a mood without text', async () => {
  await pressControl('Add note');
  await pressControl('Good, 4 of 5', 'radio');

  await pressControl('Save');

  expect(screen.getByLabelText('Feeling: Good, 6:00 AM, Mood')).toBeOnTheScreen();
});

it('moves a stored note to another date and time', async () => {
  await runAndRender(() => app.runCommand(saveNote, buildNoteInput()));
  await pressControl(/^Headache/);
  await pressControl('Date, Today');
  await confirmPicker(parseLocalTime('2027-02-27 06:00'));
  await pressControl('Time, 6:00 AM');
  await confirmPicker(parseLocalTime('2027-02-27 23:30'));

  await pressControl('Save');

  expect(await listNotes()).toMatchObject([
    { date: '2027-02-27', createdAt: parseLocalTime('2027-02-27 23:30') },
  ]);
});

it('rejects a time in the future', async () => {
  await pressControl('Add note');
  await typeText('Note', 'Dizzy');
  await pressControl('Time, 6:00 AM');
  await confirmPicker(parseLocalTime('06:01'));

  await pressControl('Save');

  expect(screen.getByText(/^That time is still ahead/)).toBeOnTheScreen();
  expect(await listNotes()).toEqual([]);
});

it('edits the text of a note that a wrong clock dated in the future', async () => {
  const note = buildNoteInput({ createdAt: parseLocalTime('2028-03-01 06:00') });
  await runAndRender(() => app.runCommand(saveNote, note));
  await pressControl(/^Headache/);
  await typeText('Note', 'Migraine');

  await pressControl('Save');

  expect(await listNotes()).toMatchObject([{ ...note, text: 'Migraine' }]);
});

it('accepts exactly 2,000 characters', async () => {
  await pressControl('Add note');
  await typeText('Note', 'a'.repeat(2000));

  await pressControl('Save');

  expect(await listNotes()).toMatchObject([{ text: 'a'.repeat(2000) }]);
});

it('rejects longer text without truncating it', async () => {
  await pressControl('Add note');
  await typeText('Note', 'a'.repeat(2005));

  await pressControl('Save');

  expect(screen.getByText('This note is too long. Remove 5 characters.')).toBeOnTheScreen();
  expect(screen.getByText('2005 / 2000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  expect(await listNotes()).toEqual([]);
});

it('keeps the text when the save fails', async () => {
  await pressControl('Add note');
  await typeText('Note', 'Dizzy');
  failStatements(app, 'insert into "note"');

  await pressControl('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dizzy')).toBeOnTheScreen();
});

it('asks before leaving with unsaved changes', async () => {
  await pressControl('Add note');
  await typeText('Note', 'Dizzy');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Dizzy')).toBeOnTheScreen();
});

it('keeps the time and the archived medication of an edited note', async () => {
  const { id: medicationId } = await runAndRender(() => app.addMedication());
  await runAndRender(async () => {
    await app.runCommand(saveNote, buildNoteInput({ medicationId }));
    await app.runCommand(archiveMedication, medicationId);
    await app.advanceClock('07:00');
  });
  await pressControl(/^Headache/);
  expect(screen.getByText('Metformin (archived)')).toBeOnTheScreen();

  await typeText('Note', 'Migraine');
  await pressControl('Save');

  expect(screen.getByLabelText('Migraine, 6:00 AM, Symptom, Metformin')).toBeOnTheScreen();
});

it('shows the edited text when a note is reopened', async () => {
  await runAndRender(() => app.runCommand(saveNote, buildNoteInput()));
  await pressControl(/^Headache/);
  await typeText('Note', 'Migraine');
  await pressControl('Save');

  await pressControl(/^Migraine/);

  expect(screen.getByDisplayValue('Migraine')).toBeOnTheScreen();
});

it('deletes a note after confirmation', async () => {
  await runAndRender(() => app.runCommand(saveNote, buildNoteInput()));
  await pressControl(/^Headache/);

  await pressControl('Delete note');
  await pressControl('Delete');

  expect(screen.getByText('Your journal is empty')).toBeOnTheScreen();
});

it('finds one of 500 medications by name', async () => {
  for (const index of range(500)) {
    const schedules = [buildSchedule({ type: 'prn' })];
    await saveMedication(app.services, buildMedication({ name: `Medication ${index}`, schedules }));
  }
  await pressControl('Add note');
  await pressControl(/^Medication \(optional\)/);
  expect(screen.getByText('Search by name to find 480 more.')).toBeOnTheScreen();

  await typeText('Search medications', 'TION 499');
  await pressControl('Medication 499', 'radio');

  expect(screen.getByLabelText('Medication (optional), Medication 499')).toBeOnTheScreen();
});
