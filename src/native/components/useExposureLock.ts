import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { VisionCamera, type CameraController } from 'react-native-vision-camera';

const lockExposure = async (controller: CameraController): Promise<void> => {
  const { device } = controller;
  if (device.supportsExposureLocking) {
    await Promise.all([
      controller.lockCurrentExposure(),
      device.supportsFocusLocking && controller.lockCurrentFocus(),
      device.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
    ]);
  } else if (device.supportsExposureMetering) {
    // Android locks only at the end of a metering action.
    await controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
      modes: device.supportsWhiteBalanceMetering ? ['AE', 'AWB'] : ['AE'],
      adaptiveness: 'locked',
      autoResetAfter: null,
    });
  }
};

/**
 * Keeps automatic exposure from compensating for the pulse while `isLocked`. Rejections are
 * ignored: an unlock cancels a pending lock, and a measurement also works without the lock.
 */
export const useExposureLock = (
  controller: CameraController | undefined,
  isLocked: boolean,
): void => {
  useEffect(() => {
    if (controller === undefined || !isLocked) {
      return undefined;
    }
    lockExposure(controller).catch(noop);
    return () => {
      controller.resetFocus().catch(noop);
    };
  }, [controller, isLocked]);
};
