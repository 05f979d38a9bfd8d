import { screen } from '@testing-library/react-native';

import { insertDoses, insertReadings } from '../../test/support/insertHistory';
import { pressControl, renderApp, runAndRender } from '../../test/support/renderApp';
import { updateProfile } from '../features/profile/profile';

it('says what each card needs when there is no data', async () => {
  await renderApp();

  await pressControl('Insights', 'tab');

  expect(screen.getByText(/No scheduled doses to count/)).toBeOnTheScreen();
  expect(screen.getByText(/No pulse readings in this period/)).toBeOnTheScreen();
  expect(screen.getByText(/This needs a clear pulse reading/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Take 3 more pulse readings while resting/)).toHaveLength(2);
  expect(screen.getByText('Add your birth year in Settings.')).toBeOnTheScreen();
  expect(screen.getByText(/Log a scheduled dose/)).toBeOnTheScreen();
});

it('updates the streak when a dose is taken', async () => {
  const app = await renderApp();
  await runAndRender(() => app.addMedication());
  await pressControl('Insights', 'tab');

  await runAndRender(() => app.takeDose('08:00'));

  expect(screen.getByLabelText('Best streak, 1 day')).toBeOnTheScreen();
});

it.each([
  ['yesterday', '2027-02-28', 1],
  ['today', '2027-03-01', 0],
])(
  'without scheduled doses, prompts for a reading only if none is from today: %s',
  async (_title, date, expectedCount) => {
    const app = await renderApp();
    await insertReadings(app.database, [{ date }]);
    await runAndRender(() => app.runtime.syncAppState());

    await pressControl('Insights', 'tab');

    expect(screen.queryAllByText(/A pulse reading keeps your streak/)).toHaveLength(expectedCount);
  },
);

it('says how old the readings of the resting average are', async () => {
  const app = await renderApp();
  await insertReadings(
    app.database,
    ['2026-11-01', '2026-11-15', '2026-12-01'].map(date => ({ date })),
  );

  await pressControl('Insights', 'tab');

  expect(screen.getByLabelText('Newest reading, 90 days ago')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oldest reading, 120 days ago')).toBeOnTheScreen();
});

it('shows the latest reading at the local time at which it was taken', async () => {
  const app = await renderApp();
  await insertReadings(app.database, [{ rmssdMs: null }]);
  await runAndRender(() => app.changeTimeZone('Europe/Berlin'));

  await pressControl('Insights', 'tab');

  expect(screen.getByText('Latest reading Resting · today at 5:00 AM')).toBeOnTheScreen();
});

it('lists the medication with the lowest adherence first', async () => {
  const app = await renderApp();
  const aspirin = await runAndRender(() => app.addMedication({ name: 'Aspirin' }));
  const warfarin = await runAndRender(() => app.addMedication({ name: 'Warfarin' }));
  await insertDoses(app.database, aspirin, [{}]);
  await insertDoses(app.database, warfarin, [{}, { state: 'skipped' }]);

  await pressControl('Insights', 'tab');

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /doses? taken$/ });
  expect(firstRow).toHaveAccessibleName('Warfarin, 50%, 1 of 2 doses taken');
  expect(secondRow).toHaveAccessibleName('Aspirin, 100%, 1 of 1 dose taken');
});

describe('with a dose taken today and one missed 20 days ago', () => {
  beforeEach(async () => {
    const app = await renderApp();
    const medication = await runAndRender(() => app.addMedication());
    await insertDoses(app.database, medication, [{}, { date: '2027-02-09', state: 'missed' }]);
    await insertReadings(app.database, [
      { bpm: 58 },
      { bpm: 60 },
      { bpm: 62 },
      { bpm: 130, context: 'exercise', takenAt: app.clock.getNow() },
    ]);
    await updateProfile(app, { birthYear: 1980 });
    await pressControl('Insights', 'tab');
  });

  it('shows the adherence of the selected period', async () => {
    expect(screen.getByText('1 of 2 scheduled doses taken')).toBeOnTheScreen();

    await pressControl('7 days', 'radio');

    expect(screen.getByText('1 of 1 scheduled dose taken')).toBeOnTheScreen();
  });

  it('describes the chart of the days to a screen reader', () => {
    expect(screen.getByRole('img', { name: /Every dose taken on 1 of 2 days/ })).toBeOnTheScreen();
  });

  it('leads both trends with the latest reading and its context', () => {
    expect(screen.getByText('130 BPM')).toBeOnTheScreen();
    expect(screen.getAllByText('Latest reading After exercise · today at 6:00 AM')).toHaveLength(2);
  });

  it('summarizes resting and exercise readings separately', () => {
    expect(screen.getByLabelText('Resting, Average 60 BPM')).toBeOnTheScreen();
    expect(screen.getByLabelText('After exercise, Average 130 BPM')).toBeOnTheScreen();
  });

  it('estimates biological age from 30 days of adherence in every period', async () => {
    await pressControl('7 days', 'radio');

    expect(screen.getByText('48 years')).toBeOnTheScreen();
    expect(screen.getByText(/estimate for motivation only/)).toBeOnTheScreen();
  });
});
