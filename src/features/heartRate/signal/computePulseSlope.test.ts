import { range } from 'es-toolkit';

import { computePulseSlope } from './computePulseSlope';

it('is positive where the image darkens', () => {
  expect(computePulseSlope([200, 198, 199])).toEqual([2, -1]);
});

it('clips an exposure jump to twice the typical upstroke', () => {
  const brightness = range(300).map(index => (index % 2) + (index < 150 ? 200 : 120));
  expect(Math.max(...computePulseSlope(brightness))).toBe(2);
});
