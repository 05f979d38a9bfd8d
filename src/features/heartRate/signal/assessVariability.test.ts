import { range, sum } from 'es-toolkit';

import { createGaussianSource } from '../../../../test/fakes/syntheticPulse';
import { assessVariability } from './assessVariability';

const BEAT_COUNT = 36;

const createSegments = (intervalsMs, similarity = 0.98) => [
  intervalsMs.map((_, index) => ({ timeMs: sum(intervalsMs.slice(0, index)), similarity })),
];

const createAlternatingIntervals = rmssdMs =>
  range(BEAT_COUNT).map(index => 800 + (index % 2) * rmssdMs);

const createRandomIntervals = (meanMs, deviationMs) => {
  const generateGaussian = createGaussianSource(1);
  return range(BEAT_COUNT).map(() => meanMs + deviationMs * generateGaussian());
};

it('returns the RMSSD of a clear, steady pulse', () => {
  const segments = createSegments(createAlternatingIntervals(25));

  expect(assessVariability(segments)).toMatchObject({ rmssdMs: 25, variabilityIssue: null });
});

it('returns an RMSSD that is well above the timing noise', () => {
  expect(assessVariability(createSegments(createAlternatingIntervals(60), 0.93)).rmssdMs).toBe(60);
});

it.each([
  ['clear beats at random intervals', 'unevenPulse', createRandomIntervals(750, 130), 0.98],
  ['distorted beats at random intervals', 'weakSignal', createRandomIntervals(750, 130), 0.88],
  ['distorted beats at steady intervals', 'weakSignal', createAlternatingIntervals(60), 0.91],
  ['an RMSSD near the timing noise', 'weakSignal', createAlternatingIntervals(25), 0.93],
  ['a slow pulse that varies at random', null, createRandomIntervals(1250, 150), 0.98],
  ['an early beat after each normal beat', null, createAlternatingIntervals(300), 0.98],
])(
  'withholds the variability of %s, with issue %s',
  (_, expectedIssue, intervalsMs, similarity) => {
    expect(assessVariability(createSegments(intervalsMs, similarity))).toEqual({
      rmssdMs: null,
      sdnnMs: null,
      variabilityIssue: expectedIssue,
    });
  },
);
