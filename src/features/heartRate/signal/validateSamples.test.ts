import { generateFrames } from '../../../../test/fakes/syntheticPulse';
import { validateSamples } from './validateSamples';

const frames = generateFrames(() => 0);

it('removes an isolated duplicate', () => {
  expect(validateSamples([frames[0], ...frames])).toEqual(frames);
});

it('rejects a decreasing timestamp', () => {
  expect(validateSamples([frames[1], ...frames])).toBeNull();
});

it.each(['timestampMs', 'red', 'green', 'blue'])('rejects NaN in %s', field => {
  expect(validateSamples([{ ...frames[0], [field]: NaN }])).toBeNull();
});
