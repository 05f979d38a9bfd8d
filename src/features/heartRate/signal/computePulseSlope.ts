import { chunk } from 'es-toolkit';

import { SAMPLE_RATE_HZ } from './resampleEvenly';
import { computeDifferences, computeMedian } from './statistics';

/** Long enough to hold one upstroke at the lowest supported rate. */
const BLOCK_LENGTH = 1.5 * SAMPLE_RATE_HZ;
const MAX_STEP_TO_UPSTROKE_RATIO = 2;

/**
 * Returns the change in blood volume per sample: blood absorbs light, so the sign is inverted.
 * Steps far steeper than the typical upstroke are exposure changes, and are clipped.
 */
export const computePulseSlope = (brightness: number[]): number[] => {
  const steps = computeDifferences(brightness);
  const blockMaxima = chunk(steps.map(Math.abs), BLOCK_LENGTH).map(block => Math.max(...block));
  const limit = MAX_STEP_TO_UPSTROKE_RATIO * computeMedian(blockMaxima);
  return steps.map(step => Math.max(-limit, Math.min(limit, -step)));
};
