/** Synthesizes the timer chime: a rising major arpeggio on a bell, played twice. */
import { writeFile } from 'node:fs/promises';

/** Android resource names allow underscores but not hyphens. */
const OUTPUT_URL = new URL('../../apps/mobile/assets/sounds/timer_chime.wav', import.meta.url);
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
const DURATION_SECONDS = 3.2;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.5;

/** A5, C♯6, E6 and A6, which phone speakers reproduce well. */
const ARPEGGIO_FREQUENCIES = [880, 1108.73, 1318.51, 1760];
const NOTES = [0, 1.1].flatMap((phraseSeconds) =>
  ARPEGGIO_FREQUENCIES.map((frequency, index) => ({
    frequency,
    startSeconds: phraseSeconds + index * 0.14,
  })),
);
const PARTIALS = [
  { ratio: 1, gain: 1, decaySeconds: 0.42 },
  { ratio: 2, gain: 0.25, decaySeconds: 0.2 },
  { ratio: 4.01, gain: 0.08, decaySeconds: 0.07 },
];

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function sampleBell(frequency: number, seconds: number): number {
  if (seconds < 0) return 0;
  const partials = PARTIALS.map(
    ({ ratio, gain, decaySeconds }) =>
      gain *
      Math.exp(-seconds / decaySeconds) *
      Math.sin(2 * Math.PI * frequency * ratio * seconds),
  );
  return Math.min(1, seconds / ATTACK_SECONDS) * sumValues(partials);
}

function sampleChime(seconds: number): number {
  const notes = NOTES.map(({ frequency, startSeconds }) =>
    sampleBell(frequency, seconds - startSeconds),
  );
  return Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS) * sumValues(notes);
}

/** Encodes `samples` as mono 16-bit PCM, normalized to `PEAK_AMPLITUDE`. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  samples.forEach((sample, index) =>
    file.writeInt16LE(
      Math.round((sample / peak) * PEAK_AMPLITUDE),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return file;
}

const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE }, (_, index) =>
  sampleChime(index / SAMPLE_RATE),
);
await writeFile(OUTPUT_URL, encodeWav(samples));
