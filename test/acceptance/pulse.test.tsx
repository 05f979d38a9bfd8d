import { screen } from '@testing-library/react-native';

import { updateProfile } from '../../src/features/profile/profile';
import {
  FULL_MEASUREMENT_SECONDS,
  getRemainingSeconds,
  startMeasurement,
} from '../support/pulseCamera';
import { renderApp, runAndRender } from '../support/renderApp';

it('acceptance 9: pauses the countdown with guidance while the lens is uncovered', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();

  await emitFrames(10, { isFingerPresent: false });

  expect(screen.getByText('Cover the lens and flash')).toBeOnTheScreen();
  expect(getRemainingSeconds()).toBe(30);
});

it('acceptance 9: shows BPM, RMSSD and a zone once the lens is covered for 30 s', async () => {
  const app = await renderApp();
  await runAndRender(() => app.runCommand(updateProfile, { birthYear: 1980 }));
  const emitFrames = await startMeasurement();
  await emitFrames(10, { isFingerPresent: false });

  await emitFrames(FULL_MEASUREMENT_SECONDS, { bpm: 96 });

  expect(screen.getByLabelText(/^9[5-7] beats per minute$/)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ ms$/)).toBeOnTheScreen();
  expect(screen.getByText('High stress')).toBeOnTheScreen();
  expect(screen.getByText('Zone 1')).toBeOnTheScreen();
});

it('acceptance 10: hides the zone and asks for the age when no birth year is set', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();

  await emitFrames(FULL_MEASUREMENT_SECONDS, { bpm: 96 });

  expect(screen.getByRole('button', { name: 'Add your age' })).toBeOnTheScreen();
  expect(screen.queryByText(/Zone \d/)).not.toBeOnTheScreen();
});
