import { range } from 'es-toolkit';

import { resampleEvenly, SAMPLE_INTERVAL_MS } from './resampleEvenly';

const computeSine = timeMs => Math.sin((2 * Math.PI * timeMs) / 1000);

it.each([24, 30, 60])('rebuilds a sine within 2 %% from %i fps with dropped frames', frameRate => {
  const timestampsMs = range(3 * frameRate + 1)
    .filter(index => index % 7 !== 3)
    .map(index => (index * 1000) / frameRate);
  const errors = resampleEvenly(timestampsMs, timestampsMs.map(computeSine)).map((value, index) =>
    Math.abs(value - computeSine(index * SAMPLE_INTERVAL_MS)),
  );
  expect(errors).toHaveLength(90);
  expect(Math.max(...errors)).toBeLessThan(0.02);
});
