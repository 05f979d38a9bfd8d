import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, type CameraController, type CameraRef } from 'react-native-vision-camera';

import type { PulseCameraProps } from '../../shared/services/nativeComponents';
import { useExposureLock } from './useExposureLock';
import { useSampleOutput } from './useSampleOutput';

const CONSTRAINTS = [{ fps: 30 }];

/** Resolves to false when the phone has no torch or refuses it, as an overheated phone does. */
const enableTorch = async (controller: CameraController): Promise<boolean> =>
  controller.device.hasTorch &&
  controller.setTorchMode('on').then(
    () => true,
    () => false,
  );

/** Shows the live image, from which the user can tell which lens to cover. */
export const NativePulseCamera = ({
  isExposureLocked,
  onStart,
  onSample,
  onError,
  style,
}: PulseCameraProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const [startedController, setStartedController] = useState<CameraController>();
  const sampleOutput = useSampleOutput({ onSample, onError });
  useExposureLock(startedController, isExposureLocked);
  useKeepAwake();

  // Android can reject the `torchMode` prop before the session has started, and an interruption
  // turns the torch off.
  const handleStarted = () => {
    const controller = cameraRef.current?.controller;
    if (controller !== undefined) {
      setStartedController(controller);
      void enableTorch(controller).then(hasTorch => onStart({ hasTorch }));
    }
  };

  return (
    <View style={[styles.container, style]}>
      <Camera
        ref={cameraRef}
        device="back"
        isActive
        outputs={[sampleOutput]}
        constraints={CONSTRAINTS}
        orientationSource="interface"
        // Android's default SurfaceView ignores the container's rounded corners.
        implementationMode="compatible"
        resizeMode="cover"
        onStarted={handleStarted}
        onInterruptionEnded={handleStarted}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
