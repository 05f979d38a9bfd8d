// Writes the sound of an alarm on iOS: a repeated rising chime, as 16-bit mono PCM.
// Usage: node scripts/generateAlarmSound.mjs
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(import.meta.dirname, '../ios/Dosebeat/alarm.wav');

// iOS plays the default sound in place of one that lasts 30 seconds or more.
const DURATION_SECONDS = 28;
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 31_000;

const CHIME_PERIOD_SECONDS = 1.4;
const NOTE_FREQUENCIES_HZ = [1047, 1319, 1568, 2093];
const NOTE_SECONDS = 0.2;
const ATTACK_SECONDS = 0.005;

/** Returns the signal at `seconds`, from -1 to 1. */
const computeSample = seconds => {
  const chimeSeconds = seconds % CHIME_PERIOD_SECONDS;
  const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(chimeSeconds / NOTE_SECONDS)] ?? 0;
  const noteSeconds = chimeSeconds % NOTE_SECONDS;
  const envelope = Math.min(noteSeconds / ATTACK_SECONDS, 1 - (noteSeconds / NOTE_SECONDS) ** 2);
  return envelope * Math.sin(2 * Math.PI * frequencyHz * noteSeconds);
};

const encodeInteger = (value, byteCount) => {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeIntLE(value, 0, byteCount);
  return buffer;
};

const encodeChunk = (id, parts) => {
  const content = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(id), encodeInteger(content.length, 4), content]);
};

const formatChunk = encodeChunk('fmt ', [
  encodeInteger(1, 2), // Linear PCM
  encodeInteger(1, 2), // One channel
  encodeInteger(SAMPLE_RATE_HZ, 4),
  encodeInteger(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 4),
  encodeInteger(BYTES_PER_SAMPLE, 2),
  encodeInteger(BYTES_PER_SAMPLE * 8, 2),
]);

const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
  encodeInteger(
    Math.round(PEAK_AMPLITUDE * computeSample(index / SAMPLE_RATE_HZ)),
    BYTES_PER_SAMPLE,
  ),
);

writeFileSync(
  OUTPUT_PATH,
  encodeChunk('RIFF', [Buffer.from('WAVE'), formatChunk, encodeChunk('data', samples)]),
);
