import type { FrameSample } from '../../src/shared/services/nativeComponents';

export type PulseConditions = {
  bpm: number;
  /** From 0 (no sensor noise) to 1 (noise that hides the pulse). */
  noiseLevel: number;
  isFingerPresent: boolean;
  /** Varies each interval at random by about 16 %. */
  isPulseUneven: boolean;
};

type PulseGeneratorOptions = {
  seed: number;
  /** Height of the dicrotic wave as a fraction of the systolic wave. */
  dicroticRatio?: number;
};

const BREATH_PERIOD_MS = 4300;
/** Relative beat-to-beat variation at 60 bpm. It falls as the rate rises. */
const RESTING_VARIABILITY = 0.025;
const UNEVEN_VARIABILITY = 0.16;
const MAX_NOISE_TO_PULSE_RATIO = 3;

/** Returns a seeded source of standard normal values (Mulberry32 and Box-Muller). */
export const createGaussianSource = (seed: number) => {
  let state = seed;
  const generateUniform = () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
  return () =>
    Math.sqrt(-2 * Math.log(1 - generateUniform())) * Math.cos(2 * Math.PI * generateUniform());
};

/** A gamma-shaped wave that starts at 0 ms and reaches 1 at `riseMs`. */
const computeWave = (elapsedMs: number, riseMs: number) => {
  const progress = Math.max(0, elapsedMs / riseMs);
  return (progress * Math.exp(1 - progress)) ** 3;
};

/** Simulates a fingertip on a lit lens. `timestampMs` must not decrease between calls. */
export const createPulseGenerator = ({ seed, dicroticRatio = 0.3 }: PulseGeneratorOptions) => {
  const generateVariation = createGaussianSource(seed);
  const generateNoise = createGaussianSource(~seed);
  const beats: { startMs: number; durationMs: number }[] = [];

  const generateBeatDurationMs = (startMs: number, { bpm, isPulseUneven }: PulseConditions) => {
    if (isPulseUneven) {
      return (60_000 / bpm) * Math.exp(UNEVEN_VARIABILITY * generateVariation());
    }
    const breath = Math.sin((2 * Math.PI * startMs) / BREATH_PERIOD_MS);
    const variability = RESTING_VARIABILITY * Math.min(1, (60 / bpm) ** 1.5);
    return (60_000 / bpm) * (1 + variability * (breath + generateVariation()));
  };

  // A new rate applies from the next beat, which keeps the waveform continuous.
  const appendBeatsUntil = (timestampMs: number, conditions: PulseConditions) => {
    const lastBeat = beats.at(-1);
    let startMs = lastBeat ? lastBeat.startMs + lastBeat.durationMs : timestampMs;
    while (startMs <= timestampMs) {
      const durationMs = generateBeatDurationMs(startMs, conditions);
      beats.push({ startMs, durationMs });
      startMs += durationMs;
    }
  };

  const computeBloodVolume = (timestampMs: number) =>
    beats.slice(-3).reduce((volume, { startMs, durationMs }) => {
      const riseMs = 4.5 * Math.sqrt(durationMs);
      const elapsedMs = timestampMs - startMs;
      const dicroticWave = computeWave(elapsedMs - 1.9 * riseMs, 1.3 * riseMs);
      return volume + computeWave(elapsedMs, riseMs) + dicroticRatio * dicroticWave;
    }, 0);

  const generateSample = (timestampMs: number, conditions: PulseConditions): FrameSample => {
    const { noiseLevel, isFingerPresent } = conditions;
    appendBeatsUntil(timestampMs, conditions);
    const noiseAmplitude = MAX_NOISE_TO_PULSE_RATIO * noiseLevel ** 2;
    const baselineWander = 0.3 * Math.sin((2 * Math.PI * timestampMs) / BREATH_PERIOD_MS);
    const absorption = isFingerPresent ? computeBloodVolume(timestampMs) + baselineWander : 0;
    const generateChannel = (level: number, gain: number) =>
      Math.min(255, Math.max(0, level + gain * (noiseAmplitude * generateNoise() - absorption)));
    return {
      timestampMs,
      red: generateChannel(isFingerPresent ? 215 : 118, 3),
      green: generateChannel(isFingerPresent ? 38 : 112, 1.2),
      blue: generateChannel(isFingerPresent ? 18 : 104, 0.3),
    };
  };

  return { generateSample, getBeatIntervalsMs: () => beats.map(beat => beat.durationMs) };
};

type PulseWindowOptions = PulseGeneratorOptions &
  Partial<PulseConditions> & {
    durationMs?: number;
    framesPerSecond?: number;
    /** Drops about 5 % of the frames at random. */
    hasDroppedFrames?: boolean;
    /** Standard deviation of the error in the reported timestamps. */
    jitterMs?: number;
  };

const NORMAL_95TH_PERCENTILE = 1.645;

/** Returns one recording and the true beat intervals behind it. */
export const generatePulseWindow = ({
  bpm = 72,
  noiseLevel = 0.1,
  isFingerPresent = true,
  isPulseUneven = false,
  durationMs = 30_000,
  framesPerSecond = 30,
  hasDroppedFrames = false,
  jitterMs = 0,
  ...generatorOptions
}: PulseWindowOptions) => {
  const generator = createPulseGenerator(generatorOptions);
  const generateGaussian = createGaussianSource(generatorOptions.seed + 0x10000);
  const conditions = { bpm, noiseLevel, isFingerPresent, isPulseUneven };
  const samples: FrameSample[] = [];
  for (let index = 0; index <= (durationMs * framesPerSecond) / 1000; index++) {
    if (hasDroppedFrames && generateGaussian() > NORMAL_95TH_PERCENTILE) {
      continue;
    }
    const timestampMs = (index * 1000) / framesPerSecond;
    const sample = generator.generateSample(timestampMs, conditions);
    samples.push({ ...sample, timestampMs: timestampMs + jitterMs * generateGaussian() });
  }
  return { samples, beatIntervalsMs: generator.getBeatIntervalsMs() };
};

/** Returns 30 s of finger-coloured frames at 30 fps, whose brightness follows `computeOffset`. */
export const generateFrames = (computeOffset: (timestampMs: number) => number): FrameSample[] =>
  Array.from({ length: 901 }, (_, index) => {
    const timestampMs = (index * 1000) / 30;
    const offset = computeOffset(timestampMs);
    return { timestampMs, red: 200 + offset, green: 40 + offset / 3, blue: 15 };
  });
