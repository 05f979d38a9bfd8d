import { screen } from '@testing-library/react-native';

import { fakeComponents } from '../../test/fakes/fakeComponents';
import {
  FULL_MEASUREMENT_SECONDS,
  getCameraProps,
  getRemainingSeconds,
  queryCamera,
  startMeasurement,
} from '../../test/support/pulseCamera';
import { pressControl, renderApp, runAndRender } from '../../test/support/renderApp';

const getWaveformPath = () =>
  screen.getByLabelText('Your pulse wave').queryAll(node => 'd' in node.props)[0]?.props.d;

afterEach(() => jest.restoreAllMocks());

describe('with the camera permission denied', () => {
  const renderDeniedState = async () => {
    const app = await renderApp();
    app.permissions.setCameraGranted(false);
    await startMeasurement();
    return app;
  };

  it('links to the system settings and leaves the camera off', async () => {
    const app = await renderDeniedState();

    await pressControl('Open settings');

    expect(app.permissions.openedPages).toEqual(['app']);
    expect(queryCamera()).toBeNull();
  });

  it('offers Start on resume once the permission is granted', async () => {
    const app = await renderDeniedState();

    app.permissions.setCameraGranted(true);
    await runAndRender(() => app.advanceClock('06:01'));

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

it('restarts the camera when the user retries after a camera error', async () => {
  await renderApp();
  await startMeasurement();

  await runAndRender(() => getCameraProps().onError(new Error('Camera is in use')));
  expect(queryCamera()).toBeNull();

  await pressControl('Try again');
  expect(queryCamera()).not.toBeNull();
});

it('warns and keeps counting when the camera restarts without a torch', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();
  await emitFrames(7);

  await runAndRender(() => getCameraProps().onStart({ hasTorch: false }));
  await emitFrames(5);

  expect(screen.getByText(/try in daylight/)).toBeOnTheScreen();
  expect(getRemainingSeconds()).toBe(20);
});

it('pauses the countdown when the finger is lifted', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();
  await emitFrames(12);
  expect(screen.getByText('Signal: good')).toBeOnTheScreen();

  await emitFrames(40, { isFingerPresent: false });

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getRemainingSeconds()).toBe(20);
});

it('locks the exposure only while a finger covers the lens', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();

  await emitFrames(2);
  expect(getCameraProps().isExposureLocked).toBe(true);

  await emitFrames(1, { isFingerPresent: false });
  expect(getCameraProps().isExposureLocked).toBe(false);
});

it('updates the waveform without rendering the screen or the camera again', async () => {
  const renderCamera = jest.spyOn(fakeComponents, 'PulseCamera' as never);
  const renderBackground = jest.spyOn(fakeComponents, 'LinearGradient' as never);
  await renderApp();
  const emitFrames = await startMeasurement();
  await emitFrames(3);
  const initialPath = getWaveformPath();
  expect(renderCamera).toHaveBeenCalled();
  jest.clearAllMocks();

  await emitFrames(5);

  expect(getWaveformPath()).not.toBe(initialPath);
  expect(renderCamera).not.toHaveBeenCalled();
  expect(renderBackground).not.toHaveBeenCalled();
});

it('shows no number for a noisy signal, and measures again on retry', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();

  await emitFrames(FULL_MEASUREMENT_SECONDS, { noiseLevel: 1 });
  expect(screen.getByText('No clear pulse was found')).toBeOnTheScreen();
  expect(screen.queryByText('BPM')).not.toBeOnTheScreen();
  expect(queryCamera()).toBeNull();

  await pressControl('Try again');
  await emitFrames(FULL_MEASUREMENT_SECONDS);
  expect(screen.getByText('BPM')).toBeOnTheScreen();
});

it('unmounts the camera on cancel', async () => {
  await renderApp();
  await startMeasurement();

  await pressControl('Cancel');

  expect(queryCamera()).toBeNull();
});

it('unmounts the camera on completion', async () => {
  await renderApp();
  const emitFrames = await startMeasurement();

  await emitFrames(FULL_MEASUREMENT_SECONDS);

  expect(queryCamera()).toBeNull();
});

it('unmounts the camera in the background and restarts the countdown on resume', async () => {
  const app = await renderApp();
  const emitFrames = await startMeasurement();
  await emitFrames(12);

  await runAndRender(() => app.appLifecycle.setForeground(false));
  expect(queryCamera()).toBeNull();

  await runAndRender(() => app.appLifecycle.setForeground(true));
  expect(getRemainingSeconds()).toBe(30);
});
