import { generateFrames, generatePulseWindow } from '../../../test/fakes/syntheticPulse';
import { assessLiveQuality } from './assessLiveQuality';

it.each([
  ['unknown', { durationMs: 3000 }],
  ['good', { bpm: 50 }],
  ['good', { bpm: 180 }],
  ['poor', { noiseLevel: 1 }],
])('is %s for %j', (expected, options) => {
  const { samples } = generatePulseWindow({ seed: 1, durationMs: 8000, ...options });
  expect(assessLiveQuality(samples)).toBe(expected);
});

it('is fair when the pulse covers 60 % of the time', () => {
  const frames = generateFrames(timeMs => (timeMs < 19_000 ? Math.sin(timeMs / 130) : 0));
  expect(assessLiveQuality(frames)).toBe('fair');
});
