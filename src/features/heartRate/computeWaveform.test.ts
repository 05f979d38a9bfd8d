import { generateFrames, generatePulseWindow } from '../../../test/fakes/syntheticPulse';
import { computeWaveform, WAVEFORM_POINT_COUNT } from './computeWaveform';

const { samples } = generatePulseWindow({ seed: 1, durationMs: 8000 });

it.each([0, 1, 30, 240])('has a fixed number of finite points for %i samples', sampleCount => {
  const points = computeWaveform(samples.slice(0, sampleCount));
  expect(points.filter(Number.isFinite)).toHaveLength(WAVEFORM_POINT_COUNT);
});

it('reaches full height when red is saturated', () => {
  const points = computeWaveform(samples.map(sample => ({ ...sample, red: 255 })));
  expect(Math.max(...points.map(Math.abs))).toBe(1);
});

it('rises when the image darkens', () => {
  const frames = generateFrames(timeMs => (timeMs > 29_850 ? -2 : 0));
  expect(computeWaveform(frames).at(-1)).toBeGreaterThan(0.5);
});

it('does not magnify a nearly flat signal', () => {
  const frames = generateFrames(timeMs => 0.001 * Math.sin(timeMs / 130));
  expect(Math.max(...computeWaveform(frames))).toBeLessThan(0.05);
});
