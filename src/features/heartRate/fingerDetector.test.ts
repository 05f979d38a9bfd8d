import { generateFrames } from '../../../test/fakes/syntheticPulse';
import { createFingerDetector } from './fingerDetector';

it.each([
  ['a bright finger', true, 255, 160, 37],
  ['a dim, pale finger', true, 118, 78, 77],
  ['a finger in daylight', true, 70, 10, 8],
  ['a room', false, 130, 115, 100],
  ['a white surface', false, 255, 255, 255],
  ['darkness', false, 12, 2, 2],
])('classifies %s as %s', (_, expected, red, green, blue) => {
  expect(createFingerDetector()({ timestampMs: 0, red, green, blue })).toBe(expected);
});

it('rejects a red surface that does not vary', () => {
  const frames = generateFrames(() => 0);
  expect(frames.map(createFingerDetector()).at(-1)).toBe(false);
});

it('accepts saturated red that does not vary', () => {
  const frames = generateFrames(() => 55);
  expect(frames.map(createFingerDetector())).not.toContain(false);
});

it('accepts a weak, slow pulse throughout', () => {
  const frames = generateFrames(timeMs => 0.1 * Math.sin((2 * Math.PI * timeMs) / 1450));
  expect(frames.map(createFingerDetector())).not.toContain(false);
});
