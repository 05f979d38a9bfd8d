import { range } from 'es-toolkit';

import { hasPulse } from './hasPulse';

const createSegments = ({ similarity, delayMs, beatCount = 30 }) => [
  range(beatCount).map(index => ({ timeMs: index * 900 + (index % 2) * delayMs, similarity })),
];

it('accepts a repeated shape with an uneven rhythm', () => {
  expect(hasPulse(createSegments({ similarity: 0.95, delayMs: 100 }))).toBe(true);
});

it('accepts a distorted shape with an even rhythm', () => {
  expect(hasPulse(createSegments({ similarity: 0.65, delayMs: 20 }))).toBe(true);
});

it('rejects a distorted shape with an uneven rhythm', () => {
  expect(hasPulse(createSegments({ similarity: 0.65, delayMs: 100 }))).toBe(false);
});

it('rejects a distorted shape when too few beats show the rhythm', () => {
  expect(hasPulse(createSegments({ similarity: 0.65, delayMs: 20, beatCount: 8 }))).toBe(false);
});
