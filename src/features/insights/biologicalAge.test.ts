import { estimateBiologicalAge } from './biologicalAge';

const REFERENCE_INPUTS = { age: 47, restingBpm: 70, adherencePercent: 80 };

it.each([
  ['equals the age at the reference values', {}, 47],
  ['adds a year for every 5 BPM', { restingBpm: 80 }, 49],
  ['subtracts a year for every 10 points of adherence', { adherencePercent: 100 }, 45],
  ['is at most ten years above the age', { restingBpm: 120, adherencePercent: 0 }, 57],
  ['is at most ten years below the age', { restingBpm: 20, adherencePercent: 100 }, 37],
  ['is never negative', { age: 1, adherencePercent: 100 }, 0],
  ['is null without an age', { age: null }, null],
  ['is null without a resting average', { restingBpm: null }, null],
  ['is null without adherence', { adherencePercent: null }, null],
])('%s', (_title, overrides, expected) => {
  expect(estimateBiologicalAge({ ...REFERENCE_INPUTS, ...overrides })).toBe(expected);
});
