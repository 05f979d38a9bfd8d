import { range } from 'es-toolkit';

import { computeVariability } from './computeVariability';

const createAlternatingRun = length => range(length).map(index => 800 + (index % 2) * 40);

it('computes RMSSD and the sample standard deviation from 20 intervals', () => {
  expect(computeVariability([createAlternatingRun(20)])).toEqual({
    rmssdMs: 40,
    sdnnMs: expect.closeTo(20.52, 2),
  });
});

it('gives null for 19 intervals', () => {
  expect(computeVariability([createAlternatingRun(19)])).toEqual({ rmssdMs: null, sdnnMs: null });
});

it('takes no difference between runs', () => {
  expect(computeVariability([Array(10).fill(800), Array(10).fill(900)]).rmssdMs).toBe(0);
});

it('gives null when no intervals are adjacent', () => {
  expect(computeVariability(range(20).map(() => [800])).rmssdMs).toBeNull();
});
