import { range, sumBy } from 'es-toolkit';

import { alignBeats } from './alignBeats';
import { computeIntervals } from './selectIntervals';

const POSITIONS = [20, 50.3, 79.7, 110, 140.15];
const slope = range(190).map(index =>
  sumBy(POSITIONS, position => Math.exp(-(((index - position) / 2.5) ** 2))),
);

it('recovers intervals within 1 ms from indexes that are a frame off', () => {
  const [beats] = alignBeats([{ slope, upstrokeIndexes: [20, 51, 80, 109, 140] }]);
  const intervalsMs = computeIntervals(beats);
  const errorsMs = [1010, 980, 1010, 1005].map((expected, index) =>
    Math.abs(intervalsMs[index] - expected),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(1);
});

it('gives a low similarity only to the beat with a different shape', () => {
  const [beats] = alignBeats([{ slope, upstrokeIndexes: [20, 50, 80, 100, 140] }]);
  expect(beats.map(beat => beat.similarity > 0.9)).toEqual([true, true, true, false, true]);
});

it('omits upstrokes at the edges of a segment', () => {
  const [beats] = alignBeats([{ slope, upstrokeIndexes: [1, 20, 50, 80, 188] }]);
  expect(beats).toHaveLength(3);
});
