import type { FrameSample } from '../../shared/services/nativeComponents';
import { assessLiveQuality, type QualityLevel } from './assessLiveQuality';
import { computeWaveform } from './computeWaveform';
import { estimateHeartRate, type HeartRateEstimate } from './estimateHeartRate';
import { createFingerDetector } from './fingerDetector';
import { getDurationMs, MAX_FRAME_GAP_MS } from './signal/splitAtPauses';
import { isFiniteSample } from './signal/validateSamples';

export type MeasurementState = {
  /** A finger is present while `settling` and `measuring`. Only `measuring` counts down. */
  phase: 'waitingForFinger' | 'settling' | 'measuring' | 'complete';
  remainingSeconds: number;
  qualityLevel: QualityLevel;
  /** Null until `complete`, and then also when the quality was too poor for a result. */
  estimate: HeartRateEstimate | null;
};

export type MeasurementSession = {
  /** Returns the same object until a field changes, so most frames cause no render. */
  addSample: (sample: FrameSample) => MeasurementState;
  /** Computes the points on each call; see `computeWaveform`. */
  getWaveform: () => number[];
};

export const MEASUREMENT_DURATION_SECONDS = 30;
/** Lets the finger and the camera's automatic exposure become steady. */
const SETTLING_DURATION_MS = 1500;
const LIVE_WINDOW_MS = 8000;

export const INITIAL_MEASUREMENT_STATE: MeasurementState = {
  phase: 'waitingForFinger',
  remainingSeconds: MEASUREMENT_DURATION_SECONDS,
  qualityLevel: 'unknown',
  estimate: null,
};

/** One measurement, timed by its frames alone. A retry needs a new session. */
export const createMeasurementSession = (): MeasurementSession => {
  const detectFinger = createFingerDetector();
  const recordedSamples: FrameSample[] = [];
  let liveSamples: FrameSample[] = [];
  let state = INITIAL_MEASUREMENT_STATE;
  let previousTimestampMs = -Infinity;
  // Monotonic, unlike the camera's timestamps, which can start again when the camera does.
  let sessionTimeMs = 0;
  let contactDurationMs = 0;
  let recordedDurationMs = 0;

  const pauseRecording = (phase: 'waitingForFinger' | 'settling'): MeasurementState => {
    liveSamples = [];
    return state.phase === phase ? state : { ...state, phase, qualityLevel: 'unknown' };
  };

  const recordSample = (sample: FrameSample, elapsedMs: number): MeasurementState => {
    recordedSamples.push(sample);
    liveSamples.push(sample);
    while (getDurationMs(liveSamples) > LIVE_WINDOW_MS) {
      liveSamples.shift();
    }
    recordedDurationMs += elapsedMs;

    const remainingSeconds = MEASUREMENT_DURATION_SECONDS - Math.floor(recordedDurationMs / 1000);
    if (remainingSeconds === 0) {
      const estimate = estimateHeartRate(recordedSamples);
      return { ...state, phase: 'complete', remainingSeconds, estimate };
    }
    if (state.phase === 'measuring' && state.remainingSeconds === remainingSeconds) {
      return state;
    }
    const qualityLevel = assessLiveQuality(liveSamples);
    return { ...state, phase: 'measuring', remainingSeconds, qualityLevel };
  };

  const addSample = (frame: FrameSample): MeasurementState => {
    const gapMs = frame.timestampMs - previousTimestampMs;
    if (state.phase === 'complete' || !isFiniteSample(frame) || gapMs === 0) {
      return state;
    }
    previousTimestampMs = frame.timestampMs;

    const isContinuous = gapMs > 0 && gapMs <= MAX_FRAME_GAP_MS;
    if (isContinuous) {
      sessionTimeMs += gapMs;
    }
    const sample = { ...frame, timestampMs: sessionTimeMs };
    const isFingerPresent = detectFinger(sample);
    contactDurationMs = isFingerPresent && isContinuous ? contactDurationMs + gapMs : 0;

    state =
      contactDurationMs > SETTLING_DURATION_MS
        ? recordSample(sample, gapMs)
        : pauseRecording(isFingerPresent ? 'settling' : 'waitingForFinger');
    return state;
  };

  return { addSample, getWaveform: () => computeWaveform(liveSamples) };
};
