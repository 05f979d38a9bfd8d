import { fireEvent, screen } from '@testing-library/react-native';

import { createFrameEmitter, FULL_MEASUREMENT_SECONDS } from '../../test/support/pulseCamera';
import { pressControl, renderApp, runAndRender, typeText } from '../../test/support/renderApp';
import { failStatements } from '../../test/support/statementHooks';
import { updateProfile } from '../features/profile/profile';

const renderResult = async (conditions = {}) => {
  const app = await renderApp();
  await pressControl('Measure your pulse');
  await pressControl('After exercise', 'radio');
  await pressControl('Start');
  await createFrameEmitter()(FULL_MEASUREMENT_SECONDS, conditions);
  const listReadings = () =>
    app.database
      .selectFrom('reading')
      .leftJoin('note', 'note.id', 'noteId')
      .select(['bpm', 'context', 'text'])
      .execute();
  return { ...app, listReadings };
};

const expectTodayScreen = () => expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();

it('saves the reading with its context and note, and returns to Today', async () => {
  const app = await renderResult();
  await pressControl('Add a note');
  await typeText('Note', 'Climbed the stairs');

  await pressControl('Save');

  expect(await app.listReadings()).toEqual([
    { bpm: 72, context: 'exercise', text: 'Climbed the stairs' },
  ]);
  expectTodayScreen();
});

it('saves one reading on a double tap', async () => {
  const app = await renderResult();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runAndRender(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });

  expect(await app.listReadings()).toHaveLength(1);
  expectTodayScreen();
});

it('stores nothing and keeps the note when the save fails', async () => {
  const app = await renderResult();
  await pressControl('Add a note');
  await typeText('Note', 'Climbed the stairs');
  failStatements(app, 'insert into "note"');

  await pressControl('Save');

  expect(await app.listReadings()).toEqual([]);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Climbed the stairs')).toBeOnTheScreen();
});

it('stores nothing on Discard', async () => {
  const app = await renderResult();

  await pressControl('Discard');

  expect(await app.listReadings()).toEqual([]);
  expectTodayScreen();
});

it('asks before Discard drops a typed note', async () => {
  await renderResult();
  await pressControl('Add a note');
  await typeText('Note', 'Climbed the stairs');

  await pressControl('Discard');

  expect(screen.getByText('Discard this reading?')).toBeOnTheScreen();
});

it('asks before leaving by Back', async () => {
  await renderResult();

  await pressControl('Back');

  expect(screen.getByText('Discard this reading?')).toBeOnTheScreen();
});

it('returns to Today when leaving by Back is confirmed', async () => {
  await renderResult();
  await pressControl('Back');

  await pressControl('Discard');

  expectTodayScreen();
});

it('reads "Below Zone 1" under half of the maximum heart rate', async () => {
  const app = await renderResult();

  await runAndRender(() => app.runCommand(updateProfile, { birthYear: 1980 }));

  expect(screen.getByText('Below Zone 1')).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await renderResult();

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

it.each([
  ['a slow pulse', { bpm: 41 }, /too few steady beats/],
  ['a weak signal', { bpm: 90, noiseLevel: 0.3 }, /signal was too weak/],
  ['an uneven pulse', { isPulseUneven: true }, /from an uneven pulse/],
])('replaces the stress label with the reason for %s', async (_, conditions, expectedText) => {
  await renderResult(conditions);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/^\w+ stress$/)).not.toBeOnTheScreen();
});

it('warns that the rate of an uneven pulse may be wrong', async () => {
  await renderResult({ isPulseUneven: true });

  expect(screen.getByText(/may be wrong.*measure again.*tell your doctor/)).toBeOnTheScreen();
});

it('marks a saved uneven reading in the Journal', async () => {
  await renderResult({ isPulseUneven: true });

  await pressControl('Save');

  await pressControl('Journal', 'tab');
  expect(screen.getByText('Uneven pulse: the rate may be wrong')).toBeOnTheScreen();
});

it('shows the zone of the same reading after the birth year is added in Settings', async () => {
  await renderResult({ bpm: 130 });

  await pressControl('Add your age');
  await pressControl(/^Birth year/);
  await fireEvent.changeText(screen.getByDisplayValue(''), '1980');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByLabelText('130 beats per minute')).toBeOnTheScreen();
  expect(screen.getByText('Zone 3')).toBeOnTheScreen();
});
