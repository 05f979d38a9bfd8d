import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';

export type MeasureFailure = 'permissionDenied' | 'cameraError' | 'poorQuality';

type MeasureStep = 'setup' | 'measuring' | MeasureFailure;

/** Holds the step of the Measure screen, including the camera permission that gates it. */
export const useMeasureStep = () => {
  const { appLifecycle, logger, permissions } = useServices();
  const [step, setStep] = useState<MeasureStep>('setup');

  // Stable, because the camera recreates its frame processor when a callback changes.
  const reportCameraError = useCallback(
    (cause: unknown) => {
      logger.logError('Pulse camera failed', cause);
      setStep('cameraError');
    },
    [logger],
  );

  useEffect(() => {
    if (step !== 'permissionDenied') {
      return undefined;
    }
    const recheckPermission = async () => {
      if (await permissions.isCameraGranted()) {
        setStep('setup');
      }
    };
    return appLifecycle.onChange(isForeground => {
      if (isForeground) {
        recheckPermission().catch(reportCameraError);
      }
    });
  }, [appLifecycle, permissions, reportCameraError, step]);

  const startMeasurement = () => {
    permissions
      .requestCamera()
      .then(isGranted => setStep(isGranted ? 'measuring' : 'permissionDenied'), reportCameraError);
  };

  return {
    step,
    startMeasurement,
    reportCameraError,
    reportPoorQuality: () => setStep('poorQuality'),
  };
};
