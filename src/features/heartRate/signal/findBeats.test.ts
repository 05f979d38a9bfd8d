import { generatePulseWindow } from '../../../../test/fakes/syntheticPulse';
import { findBeats } from './findBeats';
import { computeIntervals } from './selectIntervals';

it('times every interval of a clean pulse within 5 ms, a fraction of a frame', () => {
  const { samples, beatIntervalsMs } = generatePulseWindow({ seed: 1, noiseLevel: 0 });
  const [beats] = findBeats([samples.slice(12).map(sample => sample.red)]);
  const errorsMs = computeIntervals(beats).map((intervalMs, index) =>
    Math.abs(intervalMs - beatIntervalsMs[index + 1]),
  );
  expect(errorsMs.length).toBeGreaterThan(32);
  expect(Math.max(...errorsMs)).toBeLessThan(5);
});
