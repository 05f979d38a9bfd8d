import { computeCosineSimilarity, computeDotProduct, computeMedian } from './statistics';

it.each([
  [[10, 2, 9], 9],
  [[4, 1, 2, 3], 2.5],
  [[], NaN],
])('computes the median of %j as %d', (values, expected) => {
  expect(computeMedian(values)).toBe(expected);
});

it.each([
  [-1, 10],
  [0, 21],
  [2, 3],
])('multiplies only the overlap at offset %i', (offset, expected) => {
  expect(computeDotProduct([1, 10], [1, 2, 3], offset)).toBe(expected);
});

it.each([
  [[3, 6], 1],
  [[-1, -2], -1],
  [[0, 0], 0],
])('computes the similarity of [1,2] and %j as %d', (values, expected) => {
  expect(computeCosineSimilarity([1, 2], values)).toBeCloseTo(expected, 9);
});
