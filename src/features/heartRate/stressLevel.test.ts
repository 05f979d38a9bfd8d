import { getStressLevel } from './stressLevel';

it.each([
  [19, 'high'],
  [19.6, 'moderate'],
  [20, 'moderate'],
  [50, 'moderate'],
  [50.4, 'moderate'],
  [51, 'low'],
])('labels an RMSSD of %d ms as %s', (rmssdMs, expected) => {
  expect(getStressLevel(rmssdMs)).toBe(expected);
});
