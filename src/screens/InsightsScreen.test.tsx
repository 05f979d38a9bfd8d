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

  expect(screen.getByLabelText('Current streak, 1 day')).toBeOnTheScreen();
  await pressControl('Today', 'tab');
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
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
    expect(screen.getByText('50%')).toBeOnTheScreen();

    await pressControl('7 days', 'radio');

    expect(screen.getByText('100%')).toBeOnTheScreen();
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
