import { SAMPLE_RATE_HZ } from './resampleEvenly';

export type FrequencyBand = { lowHz: number; highHz: number };

export const PULSE_BAND: FrequencyBand = { lowHz: 0.7, highHz: 3.5 };

/** Applies one second-order Butterworth section, designed by the bilinear transform. */
const applyBiquad = (values: number[], type: 'lowPass' | 'highPass', cutoffHz: number) => {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const a0 = 1 + Math.SQRT2 * warped + warped ** 2;
  const a1 = (2 * (warped ** 2 - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * warped + warped ** 2) / a0;
  const b0 = (type === 'lowPass' ? warped ** 2 : 1) / a0;
  const b1 = (type === 'lowPass' ? 2 : -2) * b0;

  const filtered = values.slice();
  let firstDelay = 0;
  let secondDelay = 0;
  for (let index = 0; index < values.length; index++) {
    const input = values[index] ?? 0;
    const output = b0 * input + firstDelay;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b0 * input - a2 * output;
    filtered[index] = output;
  }
  return filtered;
};

/** Causal: an output depends on no later input. The filter assumes zeros before `values`. */
export const applyBandPass = (values: number[], { lowHz, highHz }: FrequencyBand): number[] =>
  applyBiquad(applyBiquad(values, 'highPass', lowHz), 'lowPass', highHz);

/** Filters forward and backward, so that no feature moves in time. */
export const applyZeroPhaseBandPass = (values: number[], band: FrequencyBand): number[] =>
  applyBandPass(applyBandPass(values, band).reverse(), band).reverse();
