import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useFrameOutput, type CameraFrameOutput, type Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { PulseCameraProps } from '../../shared/services/nativeComponents';
import { averageFrame } from './averageFrame';

// A new object on each render would recreate the output.
const TARGET_RESOLUTION = { width: 480, height: 640 };

/** Creates a camera output that reduces each frame to a sample and then releases the frame. */
export const useSampleOutput = ({
  onSample,
  onError,
}: Pick<PulseCameraProps, 'onSample' | 'onError'>): CameraFrameOutput => {
  const timestampUnit = Platform.OS === 'ios' ? 'seconds' : 'nanoseconds';
  const handleFrameError = useCallback((message: string) => onError(new Error(message)), [onError]);

  const handleFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        scheduleOnRN(onSample, averageFrame(frame, timestampUnit));
      } catch (error) {
        scheduleOnRN(handleFrameError, String(error));
      } finally {
        frame.dispose();
      }
    },
    [handleFrameError, onSample, timestampUnit],
  );

  return useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: TARGET_RESOLUTION,
    onFrame: handleFrame,
    // Samples carry timestamps, so a dropped frame needs no warning.
    onFrameDropped: noop,
  });
};
