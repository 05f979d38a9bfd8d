import { getMaxHeartRate, getZone } from './zones';

it('subtracts the age from 220', () => {
  expect(getMaxHeartRate(47)).toBe(173);
});

it.each([
  [89, null],
  [90, 1],
  [107, 1],
  [108, 2],
  [125, 2],
  [126, 3],
  [143, 3],
  [144, 4],
  [161, 4],
  [162, 5],
  [195, 5],
])('puts %i bpm at age 40 in zone %s', (bpm, expected) => {
  expect(getZone(bpm, 40)).toBe(expected);
});

it('uses the rounded rate', () => {
  expect(getZone(89.6, 40)).toBe(1);
});
