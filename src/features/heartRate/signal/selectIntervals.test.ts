import { selectIntervals } from './selectIntervals';

const LIMITS = { maxDeviation: 0.25, minSimilarity: 0.8 };

const createBeats = timesMs => timesMs.map(timeMs => ({ timeMs, similarity: 1 }));

it.each([
  ['under 300 ms', [0, 300, 599, 909], [[300], [310]]],
  ['over 1500 ms', [0, 1500, 3001, 4401], [[1500], [1400]]],
  ['far from the median', [0, 700, 1400, 2800, 3500], [[700, 700], [700]]],
])('ends a run at an interval %s', (_, timesMs, expected) => {
  expect(selectIntervals([createBeats(timesMs)], LIMITS)).toEqual(expected);
});

it('rejects both intervals of a distorted beat', () => {
  const beats = createBeats([0, 800, 1600, 2400, 3210]);
  beats[2].similarity = 0.5;
  expect(selectIntervals([beats], LIMITS)).toEqual([[800], [810]]);
});

it('ends a run at a pause', () => {
  const segments = [createBeats([0, 800]), createBeats([1600, 2410])];
  expect(selectIntervals(segments, LIMITS)).toEqual([[800], [810]]);
});
