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

  it('leaves the camera off', async () => {
    await renderDeniedState();

    expect(queryCamera()).toBeNull();
  });

  it('links to the system settings', async () => {
    const app = await renderDeniedState();

    await pressControl('Open settings');

    expect(app.permissions.openedPages).toEqual(['app']);
  });

  it('offers Start on resume once the permission is granted', async () => {
    const app = await renderDeniedState();

    app.permissions.setCameraGranted(true);
    await runAndRender(() => app.advanceClock('06:01'));

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('during a measurement', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;
  let emitFrames: Awaited<ReturnType<typeof startMeasurement>>;

  const failCamera = () =>
    runAndRender(() => getCameraProps().onError(new Error('Camera is in use')));
  const restartWithoutTorch = () =>
    runAndRender(() => getCameraProps().onStart({ hasTorch: false }));
  const setForeground = isForeground =>
    runAndRender(() => app.appLifecycle.setForeground(isForeground));
  const emitNoise = () => emitFrames(FULL_MEASUREMENT_SECONDS, { noiseLevel: 1 });

  beforeEach(async () => {
    app = await renderApp();
    emitFrames = await startMeasurement();
  });

  it('shows the signal quality', async () => {
    await emitFrames(12);

    expect(screen.getByText('Signal: good')).toBeOnTheScreen();
  });

  it('pauses the countdown when the finger is lifted', async () => {
    await emitFrames(12);

    await emitFrames(40, { isFingerPresent: false });

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(getRemainingSeconds()).toBe(20);
  });

  it('restarts the countdown on resume', async () => {
    await emitFrames(12);
    await setForeground(false);

    await setForeground(true);

    expect(getRemainingSeconds()).toBe(30);
  });

  it('locks the exposure once a finger covers the lens', async () => {
    await emitFrames(2);

    expect(getCameraProps().isExposureLocked).toBe(true);
  });

  it('unlocks the exposure when the finger is lifted', async () => {
    await emitFrames(2);

    await emitFrames(1, { isFingerPresent: false });

    expect(getCameraProps().isExposureLocked).toBe(false);
  });

  it('suggests daylight when the camera has no torch', async () => {
    await restartWithoutTorch();

    expect(screen.getByText(/try in daylight/)).toBeOnTheScreen();
  });

  it('continues the countdown when the camera restarts without a torch', async () => {
    await emitFrames(7);
    await restartWithoutTorch();

    await emitFrames(5);

    expect(getRemainingSeconds()).toBe(20);
  });

  it('logs a camera error with its cause', async () => {
    await failCamera();

    expect(app.logger.entries).toMatchObject([{ cause: new Error('Camera is in use') }]);
  });

  it('gives the measurable range instead of a result for a noisy signal', async () => {
    await emitNoise();

    expect(screen.getByText(/from 40 to 200 beats per minute/)).toBeOnTheScreen();
    expect(screen.queryByText('BPM')).not.toBeOnTheScreen();
  });

  it.each([
    ['a camera error', failCamera],
    ['a noisy signal', emitNoise],
  ])('measures again on retry after %s', async (_, failMeasurement) => {
    await failMeasurement();

    await pressControl('Try again');
    await emitFrames(FULL_MEASUREMENT_SECONDS);

    expect(screen.getByText('BPM')).toBeOnTheScreen();
  });

  it.each([
    ['on cancel', () => pressControl('Cancel')],
    ['on completion', () => emitFrames(FULL_MEASUREMENT_SECONDS)],
    ['after a noisy signal', emitNoise],
    ['after a camera error', failCamera],
    ['in the background', () => setForeground(false)],
  ])('unmounts the camera %s', async (_, endMeasurement) => {
    await endMeasurement();

    expect(queryCamera()).toBeNull();
  });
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
