import { createPulseGenerator } from '../../../test/fakes/syntheticPulse';
import { createMeasurementSession, INITIAL_MEASUREMENT_STATE } from './measurementSession';

const FRAME_INTERVAL_MS = 40;

const createFixture = () => {
  const session = createMeasurementSession();
  const generator = createPulseGenerator({ seed: 1 });
  let timeMs = 0;
  const addFrames = (durationMs, { timestampOffsetMs = 0, ...overrides } = {}) => {
    const conditions = { bpm: 72, noiseLevel: 0.1, isFingerPresent: true, ...overrides };
    const endMs = timeMs + durationMs;
    let state;
    for (; timeMs < endMs; timeMs += FRAME_INTERVAL_MS) {
      const sample = generator.generateSample(timeMs, conditions);
      state = session.addSample({ ...sample, timestampMs: timeMs + timestampOffsetMs });
    }
    return state;
  };
  return { session, addFrames };
};

describe('countdown', () => {
  it('does not start while the lens is uncovered', () => {
    const { addFrames } = createFixture();
    expect(addFrames(40_000, { isFingerPresent: false })).toBe(INITIAL_MEASUREMENT_STATE);
  });

  it('waits for the finger to settle', () => {
    const { addFrames } = createFixture();
    expect(addFrames(1400)).toMatchObject({ phase: 'settling', remainingSeconds: 30 });
  });

  it('runs once the finger has settled', () => {
    const { addFrames } = createFixture();
    expect(addFrames(12_000)).toMatchObject({ phase: 'measuring', remainingSeconds: 20 });
  });

  it('pauses when the finger is lifted', () => {
    const { addFrames } = createFixture();
    addFrames(12_000);
    expect(addFrames(5000, { isFingerPresent: false })).toMatchObject({
      phase: 'waitingForFinger',
      remainingSeconds: 20,
      qualityLevel: 'unknown',
    });
  });

  it.each([60_000, -60_000])('does not count a timestamp jump of %i ms', timestampOffsetMs => {
    const { addFrames } = createFixture();
    addFrames(12_000);
    expect(addFrames(1000, { timestampOffsetMs })).toMatchObject({
      phase: 'settling',
      remainingSeconds: 20,
    });
  });

  it('ignores a frame that is not finite', () => {
    const { session, addFrames } = createFixture();
    const state = addFrames(12_000);
    expect(session.addSample({ timestampMs: NaN, red: 200, green: 0, blue: 0 })).toBe(state);
  });

  it('keeps the same state object within one second', () => {
    const { addFrames } = createFixture();
    const state = addFrames(11_800);
    expect(addFrames(400)).toBe(state);
  });
});

describe('completion', () => {
  it('gives the estimate after 30 s of measuring', () => {
    const { addFrames } = createFixture();
    const state = addFrames(31_600);
    expect(state).toMatchObject({ phase: 'complete', remainingSeconds: 0 });
    expect(Math.abs(state.estimate.bpm - 72)).toBeLessThan(2);
  });

  it('joins the parts before and after a pause', () => {
    const { addFrames } = createFixture();
    addFrames(17_000);
    addFrames(5000, { isFingerPresent: false });
    expect(addFrames(17_000).estimate.quality).toBeGreaterThan(0.85);
  });

  it('gives the estimate after the camera restarts its timestamps', () => {
    const { addFrames } = createFixture();
    addFrames(17_000);
    expect(addFrames(17_000, { timestampOffsetMs: -17_000 }).estimate).not.toBeNull();
  });

  it('gives no estimate for a noisy run', () => {
    const { addFrames } = createFixture();
    expect(addFrames(32_000, { noiseLevel: 1 })).toMatchObject({
      phase: 'complete',
      estimate: null,
    });
  });

  it('ignores later frames', () => {
    const { addFrames } = createFixture();
    const state = addFrames(32_000);
    expect(addFrames(2000, { isFingerPresent: false })).toBe(state);
  });
});

describe('live feedback', () => {
  it('rates only the recent signal', () => {
    const { addFrames } = createFixture();
    expect(addFrames(10_000, { noiseLevel: 1 }).qualityLevel).toBe('poor');
    expect(addFrames(10_000).qualityLevel).toBe('good');
  });

  it('flattens the waveform when the finger is lifted', () => {
    const { session, addFrames } = createFixture();
    addFrames(10_000);
    expect(Math.max(...session.getWaveform())).toBeGreaterThan(0.5);
    addFrames(100, { isFingerPresent: false });
    expect(new Set(session.getWaveform())).toEqual(new Set([0]));
  });
});
