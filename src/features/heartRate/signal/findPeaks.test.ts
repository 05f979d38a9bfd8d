import { range } from 'es-toolkit';

import { findPeaks } from './findPeaks';

it('finds the vertex of a parabola between samples', () => {
  const values = range(6).map(index => 7 - (index - 2.3) ** 2);
  expect(findPeaks(values)).toEqual([
    { position: expect.closeTo(2.3, 9), height: expect.closeTo(7, 9) },
  ]);
});

it('finds no peak at an edge or in a constant stretch', () => {
  expect(findPeaks([3, 1, 1, 1, 3])).toEqual([]);
});
