import { range } from 'es-toolkit';

import { applyBandPass, applyZeroPhaseBandPass, PULSE_BAND } from './bandPassFilter';
import { SAMPLE_RATE_HZ } from './resampleEvenly';
import { computeRootMeanSquare } from './statistics';

it.each([
  [0.1, 0.02],
  [0.7, Math.SQRT1_2],
  [1.6, 0.97],
  [3.5, Math.SQRT1_2],
  [12, 0.02],
])('at %d Hz has a gain within 0.01 of %d', (frequencyHz, expected) => {
  const sine = range(900).map(index =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
  const gain = Math.SQRT2 * computeRootMeanSquare(applyBandPass(sine, PULSE_BAND).slice(300));
  expect(Math.abs(gain - expected)).toBeLessThan(0.01);
});

it('keeps an impulse at its index when applied in both directions', () => {
  const impulse = range(301).map(index => (index === 150 ? 1 : 0));
  const response = applyZeroPhaseBandPass(impulse, PULSE_BAND);
  expect(response.indexOf(Math.max(...response))).toBe(150);
  expect(response[149]).toBeCloseTo(response[151], 6);
});
