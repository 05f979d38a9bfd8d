import { range } from 'es-toolkit';

import { smoothTimestamps } from './smoothTimestamps';

it('reduces 12 ms of jitter to under 1 ms away from the edges', () => {
  const jittered = range(100).map(index => index * 33 + (index % 3) * 12 - 12);
  const errorsMs = smoothTimestamps(jittered).map((timeMs, index) => Math.abs(timeMs - index * 33));
  expect(Math.max(...errorsMs.slice(15, -15))).toBeLessThan(1);
});

it('keeps exact timestamps around dropped frames', () => {
  const timestampsMs = range(0, 3300, 33).filter((_, index) => index % 10 !== 5);
  expect(smoothTimestamps(timestampsMs)).toEqual(timestampsMs);
});
