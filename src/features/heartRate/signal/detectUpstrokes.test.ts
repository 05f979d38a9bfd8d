import { range } from 'es-toolkit';

import { detectUpstrokes } from './detectUpstrokes';

const UPSTROKE_INDEXES = range(10, 300, 30);

const createSlope = heightsByPhase => range(300).map(index => heightsByPhase[index % 30] ?? 0);

it('ignores the dicrotic wave after each upstroke', () => {
  expect(detectUpstrokes(createSlope({ 10: 1, 22: 0.6 }))).toEqual(UPSTROKE_INDEXES);
});

it('follows an amplitude that falls tenfold', () => {
  const slope = createSlope({ 10: 1 }).map((value, index) => value * 0.1 ** (index / 300));
  expect(detectUpstrokes(slope)).toEqual(UPSTROKE_INDEXES);
});

it('finds nothing in rounding error', () => {
  expect(detectUpstrokes(createSlope({ 10: 1e-9 }))).toEqual([]);
});
