import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useFrameOutput } from 'react-native-vision-camera';

import { NativePulseCamera } from './NativePulseCamera';

jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useFrameOutput: jest.fn(() => 'frameOutput'),
  VisionCamera: { createNormalizedMeteringPoint: (x, y) => ({ x, y }) },
}));

const IPHONE = {
  supportsExposureLocking: true,
  supportsFocusLocking: true,
  supportsWhiteBalanceLocking: true,
};
const ANDROID_PHONE = { supportsExposureMetering: true, supportsWhiteBalanceMetering: true };

const renderCamera = async (device = {}) => {
  jest.clearAllMocks();
  const controller = {
    device: { hasTorch: true, ...device },
    setTorchMode: jest.fn().mockResolvedValue(),
    resetFocus: jest.fn().mockResolvedValue(),
    focusTo: jest.fn(),
    lockCurrentExposure: jest.fn(),
    lockCurrentFocus: jest.fn(),
    lockCurrentWhiteBalance: jest.fn(),
  };
  const callbacks = { onStart: jest.fn(), onSample: jest.fn(), onError: jest.fn() };
  const { rerender } = await render(<NativePulseCamera isExposureLocked={false} {...callbacks} />);
  const [cameraProps] = Camera.mock.lastCall;
  cameraProps.ref.current = { controller };
  return {
    ...callbacks,
    cameraProps,
    controller,
    outputOptions: useFrameOutput.mock.lastCall[0],
    startSession: () => act(async () => cameraProps.onStarted()),
    setExposureLock: isLocked =>
      rerender(<NativePulseCamera isExposureLocked={isLocked} {...callbacks} />),
  };
};

const createFrame = (pixelFormat, timestamp) => ({
  width: 1,
  height: 1,
  bytesPerRow: 4,
  pixelFormat,
  timestamp,
  getPixelBuffer: () => new Uint8Array([1, 2, 3, 255]).buffer,
  dispose: jest.fn(),
});

describe('NativePulseCamera', () => {
  it('runs the back camera at 30 fps with RGB frames and keeps the screen awake', async () => {
    const { cameraProps, outputOptions, onError } = await renderCamera();

    expect(cameraProps).toMatchObject({
      device: 'back',
      isActive: true,
      outputs: ['frameOutput'],
      constraints: [{ fps: 30 }],
      onError,
    });
    expect(outputOptions.pixelFormat).toBe('rgb');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('turns the torch on only after the session has started', async () => {
    const { controller, onStart, startSession } = await renderCamera();
    expect(controller.setTorchMode).not.toHaveBeenCalled();

    await startSession();

    expect(controller.setTorchMode).toHaveBeenCalledWith('on');
    expect(onStart).toHaveBeenCalledWith({ hasTorch: true });
  });

  it('reports a phone without a torch', async () => {
    const { controller, onStart, startSession } = await renderCamera({ hasTorch: false });

    await startSession();

    expect(controller.setTorchMode).not.toHaveBeenCalled();
    expect(onStart).toHaveBeenCalledWith({ hasTorch: false });
  });

  it('reports no torch when the phone refuses it', async () => {
    const { controller, onStart, startSession } = await renderCamera();
    controller.setTorchMode.mockRejectedValue(new Error('overheated'));

    await startSession();

    expect(onStart).toHaveBeenCalledWith({ hasTorch: false });
  });

  it('locks the current exposure, focus and white balance on an iPhone', async () => {
    const { controller, startSession, setExposureLock } = await renderCamera(IPHONE);
    await startSession();

    await setExposureLock(true);

    expect(controller.lockCurrentExposure).toHaveBeenCalledTimes(1);
    expect(controller.lockCurrentFocus).toHaveBeenCalledTimes(1);
    expect(controller.lockCurrentWhiteBalance).toHaveBeenCalledTimes(1);
  });

  it('locks through a metering action without a timeout on Android', async () => {
    const { controller, startSession, setExposureLock } = await renderCamera(ANDROID_PHONE);
    await startSession();

    await setExposureLock(true);

    expect(controller.focusTo).toHaveBeenCalledWith(
      { x: 0.5, y: 0.5 },
      { modes: ['AE', 'AWB'], adaptiveness: 'locked', autoResetAfter: null },
    );
    expect(controller.lockCurrentExposure).not.toHaveBeenCalled();
  });

  it('returns to automatic exposure when the lock ends', async () => {
    const { controller, startSession, setExposureLock } = await renderCamera(IPHONE);
    await startSession();
    await setExposureLock(true);

    await setExposureLock(false);

    expect(controller.resetFocus).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['android', createFrame('rgb-rgba-8-bit', 2e9), { red: 1, green: 2, blue: 3 }],
    ['ios', createFrame('rgb-bgra-8-bit', 2), { red: 3, green: 2, blue: 1 }],
  ])('reports a sample and disposes of its frame on %s', async (platform, frame, expectedColor) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { outputOptions, onSample } = await renderCamera();

    outputOptions.onFrame(frame);

    expect(onSample).toHaveBeenCalledWith({ timestampMs: 2000, ...expectedColor });
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('reports an error and disposes of a frame that cannot be read', async () => {
    const { outputOptions, onError } = await renderCamera();
    const frame = createFrame('unknown', 0);

    outputOptions.onFrame(frame);

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });
});
