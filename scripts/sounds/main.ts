// Writes the call sound and the scanner's tones to assets/sounds.
import { writeFileSync } from 'node:fs';

import { encodeWav } from '@/lib/wav';

const SAMPLE_RATE = 16_000;
const FADE_SECONDS = 0.005;

interface Tune {
  /** In hertz, struck one after the other. */
  notes: number[];
  stepSeconds: number;
  ringSeconds: number;
  /** The strength of each harmonic. */
  harmonics: number[];
  peak: number;
}

const blip = { stepSeconds: 0.07, ringSeconds: 0.1, harmonics: [1, 0.2], peak: 0.6 };

const TUNES: Record<string, Tune> = {
  // A door chime, with its energy where small loudspeakers and older ears both do well.
  call: {
    notes: [1047, 784, 1047, 784, 1047, 784],
    stepSeconds: 0.28,
    ringSeconds: 0.9,
    harmonics: [1, 0.6, 0.35],
    peak: 0.98,
  },
  wrap: { ...blip, notes: [880] },
  leave: { ...blip, notes: [784, 587] },
  pause: { ...blip, notes: [523, 440, 349], ringSeconds: 0.16 },
};

function render({ notes, stepSeconds, ringSeconds, harmonics, peak }: Tune): Float32Array {
  const step = Math.round(stepSeconds * SAMPLE_RATE);
  const ring = Math.round(ringSeconds * SAMPLE_RATE);
  const samples = new Float32Array(step * (notes.length - 1) + ring);
  notes.forEach((hertz, note) => {
    for (let i = 0; i < ring; i++) {
      const time = i / SAMPLE_RATE;
      // A note that starts or stops at once clicks.
      const fade = Math.min(1, time / FADE_SECONDS, (ringSeconds - time) / FADE_SECONDS);
      const wave = harmonics.reduce(
        (sum, gain, n) => sum + gain * Math.sin(2 * Math.PI * hertz * (n + 1) * time),
        0,
      );
      samples[note * step + i] += wave * fade * Math.exp((-3 * time) / ringSeconds);
    }
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

for (const [name, tune] of Object.entries(TUNES)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(render(tune), SAMPLE_RATE));
}
