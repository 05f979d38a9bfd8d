import { buildReadingInput } from '../../../test/support/journalData';
import { startTestApp } from '../../../test/support/startTestApp';
import { deleteNote } from '../notes/noteCommands';
import { editReading, saveReading } from './readingCommands';

let app: Awaited<ReturnType<typeof startTestApp>>;

const listReadings = () => app.database.selectFrom('reading').selectAll().execute();
const selectNotes = () => app.database.selectFrom('note').selectAll();

beforeEach(async () => {
  app = await startTestApp();
});

it('stores the rounded rate', async () => {
  await saveReading(app, buildReadingInput({ bpm: 129.6 }));

  expect(await listReadings()).toMatchObject([{ bpm: 130 }]);
});

it('stores one reading and one note when the same input is saved twice', async () => {
  const input = buildReadingInput({ noteText: 'Coffee' });

  await Promise.all([saveReading(app, input), saveReading(app, input)]);

  expect(await listReadings()).toHaveLength(1);
  expect(await selectNotes().execute()).toHaveLength(1);
});

it('deletes the note when its text is cleared', async () => {
  const input = buildReadingInput({ noteText: 'Coffee' });
  await saveReading(app, input);

  await editReading(app, { ...input, context: 'resting', note: { ...input.note, text: '' } });

  expect(await selectNotes().execute()).toEqual([]);
});

it('keeps a note that has a mood and no text', async () => {
  const input = buildReadingInput({ noteText: 'Coffee' });
  await saveReading(app, input);

  await editReading(app, {
    ...input,
    context: 'resting',
    note: { ...input.note, text: '', mood: 4 },
  });

  expect(await selectNotes().execute()).toMatchObject([{ text: '', mood: 4 }]);
});

it('keeps a reading when its note is deleted', async () => {
  await saveReading(app, buildReadingInput({ noteText: 'Coffee' }));
  const note = await selectNotes().executeTakeFirstOrThrow();

  await deleteNote(app, note.id);

  expect(await listReadings()).toMatchObject([{ noteId: null }]);
});
