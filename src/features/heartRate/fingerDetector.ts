import type { FrameSample } from '../../shared/services/nativeComponents';

/** Half of the darkest finger recorded under a torch, which allows an attempt in daylight. */
const MIN_RED = 60;
const MIN_RED_DOMINANCE = 1.5;
const SATURATED_RED = 250;
const MIN_RED_CHANGE = 0.05;
/** The longest valid beat interval. */
const STATIC_IMAGE_TIMEOUT_MS = 1500;

const hasFingerColor = ({ red, green, blue }: FrameSample): boolean =>
  red >= MIN_RED && red >= MIN_RED_DOMINANCE * Math.max(green, blue);

/**
 * Returns a function that takes each frame in order and tells whether a finger covers the lens.
 * A finger is red and its brightness varies, unless the torch saturates the red channel.
 */
export const createFingerDetector = (): ((sample: FrameSample) => boolean) => {
  let lastChange: FrameSample | undefined;
  return sample => {
    if (!lastChange || Math.abs(sample.red - lastChange.red) >= MIN_RED_CHANGE) {
      lastChange = sample;
    }
    const isVarying = sample.timestampMs - lastChange.timestampMs < STATIC_IMAGE_TIMEOUT_MS;
    return hasFingerColor(sample) && (isVarying || sample.red >= SATURATED_RED);
  };
};
