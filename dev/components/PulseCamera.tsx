import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PulseCameraProps } from '../../src/shared/services/nativeComponents';
import { createPulseGenerator } from '../../test/fakes/syntheticPulse';
import { getSettings, useSettings } from '../previewSettings';

const FRAME_INTERVAL_MS = 1000 / 30;
const COVERED_LENS_COLOR = '#c62d1f';
const UNCOVERED_LENS_COLOR = '#6b6f76';

export const PulseCamera = ({ onStart, onSample, style }: PulseCameraProps) => {
  const { isFingerPresent } = useSettings();
  const emitStart = useEffectEvent(onStart);
  const emitSample = useEffectEvent(onSample);

  useEffect(() => {
    const generator = createPulseGenerator({ seed: 1 });
    let previousTickMs = performance.now();
    let cameraTimeMs = 0;
    let nextFrameMs = 0;

    // Frames follow the elapsed time, so a late timer does not lower the frame rate.
    const emitDueSamples = () => {
      const tickMs = performance.now();
      cameraTimeMs += (tickMs - previousTickMs) * getSettings().cameraSpeed;
      previousTickMs = tickMs;
      for (; nextFrameMs <= cameraTimeMs; nextFrameMs += FRAME_INTERVAL_MS) {
        emitSample(generator.generateSample(nextFrameMs, getSettings()));
      }
    };

    emitStart({ hasTorch: getSettings().hasTorch });
    const interval = setInterval(emitDueSamples, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const backgroundColor = isFingerPresent ? COVERED_LENS_COLOR : UNCOVERED_LENS_COLOR;
  return <View style={[style, { backgroundColor }]} />;
};
