import { alignBeats, type Beat } from './alignBeats';
import { applyZeroPhaseBandPass, PULSE_BAND, type FrequencyBand } from './bandPassFilter';
import { computePulseSlope } from './computePulseSlope';
import { detectUpstrokes } from './detectUpstrokes';

/** Wider than the pulse band, because the harmonics make an upstroke sharp enough to time. */
const TIMING_BAND: FrequencyBand = { lowHz: 0.5, highHz: 5 };

/** Returns the beats of each segment of one evenly sampled colour channel. */
export const findBeats = (brightnessSegments: number[][]): Beat[][] =>
  alignBeats(
    brightnessSegments.map(computePulseSlope).map(slope => ({
      slope: applyZeroPhaseBandPass(slope, TIMING_BAND),
      upstrokeIndexes: detectUpstrokes(applyZeroPhaseBandPass(slope, PULSE_BAND)),
    })),
  );
