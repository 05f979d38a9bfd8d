import { createStore } from 'zustand/vanilla';

import type { FrameSample } from '../../shared/services/nativeComponents';
import {
  createMeasurementSession,
  INITIAL_MEASUREMENT_STATE,
  type MeasurementState,
} from './measurementSession';

type LiveMeasurementState = MeasurementState & {
  waveform: number[];
  addSample: (sample: FrameSample) => void;
};

export type MeasurementStore = ReturnType<typeof createMeasurementStore>;

/** Publishes one measurement session. Components select single fields, since `waveform` changes on every frame. */
export const createMeasurementStore = () => {
  const session = createMeasurementSession();
  return createStore<LiveMeasurementState>(setState => ({
    ...INITIAL_MEASUREMENT_STATE,
    waveform: session.getWaveform(),
    addSample: sample =>
      setState({ ...session.addSample(sample), waveform: session.getWaveform() }),
  }));
};
