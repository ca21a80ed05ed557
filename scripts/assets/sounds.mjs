import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const RATE = 22_050;
const PEAK = 0.97;

/** A struck bar: each partial's ratio to the note, its strength, and how much faster than the note it dies away. */
const PARTIALS = [
  [1, 1, 1],
  [2, 0.45, 1.6],
  [3, 0.2, 2.6],
  [4.07, 0.1, 5],
];

// Small speakers are loudest, and old ears still good, between 700 and 2,000 Hz.
const [G5, C6, E6, G6] = [783.99, 1046.5, 1318.51, 1567.98];

const rising = (start) => [G5, C6, E6, G6].map((pitch, index) => [start + index * 0.14, pitch]);

/** Notes are [seconds, Hz]. `drive` squeezes the peaks, which makes the whole louder. */
const SOUNDS = {
  alarm: { seconds: 4, decay: 4.5, drive: 2, notes: [0, 0.84, 2, 2.84].flatMap(rising) },
  chime: {
    seconds: 1.5,
    decay: 4,
    drive: 0.5,
    notes: [
      [0, E6],
      [0.28, C6],
    ],
  },
};

function strike(time, pitch, decay) {
  if (time < 0) return 0;
  const attack = Math.min(time / 0.004, 1);
  return PARTIALS.reduce(
    (sum, [ratio, strength, damping]) =>
      sum + attack * strength * Math.exp(-decay * damping * time) * Math.sin(2 * Math.PI * pitch * ratio * time),
    0,
  );
}

function synthesise({ seconds, decay, drive, notes }) {
  const raw = Array.from({ length: seconds * RATE }, (_, index) => {
    const time = index / RATE;
    // Ending in silence lets the sound loop without a click.
    const fade = Math.min((seconds - (index + 1) / RATE) / 0.2, 1);
    return fade * notes.reduce((sum, [start, pitch]) => sum + strike(time - start, pitch, decay), 0);
  });
  const peak = raw.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return raw.map((value) => (PEAK * Math.tanh((drive * value) / peak)) / Math.tanh(drive));
}

/** Mono 16-bit PCM, which both platforms accept as a notification's sound. */
function wav(samples) {
  const bytes = Buffer.alloc(44 + samples.length * 2);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16);
  bytes.writeUInt16LE(1, 20);
  bytes.writeUInt16LE(1, 22);
  bytes.writeUInt32LE(RATE, 24);
  bytes.writeUInt32LE(RATE * 2, 28);
  bytes.writeUInt16LE(2, 32);
  bytes.writeUInt16LE(16, 34);
  bytes.write('data', 36);
  bytes.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((value, index) => bytes.writeInt16LE(Math.round(value * 32_767), 44 + index * 2));
  return bytes;
}

/** Writes alarm.wav and chime.wav, the same bytes every time, and answers their paths. Run it from the project's root. */
export function makeSounds(folder = 'assets/sounds') {
  mkdirSync(folder, { recursive: true });
  return Object.entries(SOUNDS).map(([name, sound]) => {
    const path = join(folder, `${name}.wav`);
    writeFileSync(path, wav(synthesise(sound)));
    return path;
  });
}
