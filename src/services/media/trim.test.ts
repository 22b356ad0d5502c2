import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sliceAdts } from '@/lib/adts';
import { encodeWav, readWav, sliceWav } from '@/lib/wav';

import { judgeTake } from './trim';

/** Stretches of [milliseconds, amplitude], at one sample a millisecond. */
const judge = (...stretches) =>
  judgeTake({
    file: {
      type: 'audio/wav',
      bytes: encodeWav(Float32Array.from(stretches.flatMap(([ms, peak]) => Array(ms).fill(peak))), 1000),
    },
    waveform: { ms: 0, levels: [] },
    readings: [],
  });

test('the trim leaves a margin round the words, keeps a pause, and passes over the taps at either end', () => {
  const take = judge([50, 0.9], [950, 0.002], [500, 0.4], [1000, 0.002], [500, 0.4], [950, 0.002], [50, 0.9]);
  expect(take).toMatchObject({ startMs: 800, endMs: 3300, level: 'good', waveform: { ms: 4000 } });
});

test('a faint last word is kept, and a weak voice in a noisy room is left whole', () => {
  expect(judge([500, 0], [500, 0.5], [1000, 0.01], [1000, 0]).endMs).toBe(2300);
  expect(judge([1000, 0.02], [500, 0.06], [1000, 0.02])).toMatchObject({ startMs: 0, endMs: 2500 });
});

test.each([
  [0, 'silent'],
  [0.02, 'quiet'],
  [0.9, 'good'],
  [1, 'clipped'],
])('a peak of %d is %s', (peak, level) => {
  expect(judge([500, 0], [1000, peak], [500, 0]).level).toBe(level);
});

test('the clicks of a double press are no take', () => {
  expect(judge([200, 0.5], [300, 0.01]).level).toBe('silent');
});

test('the trim never cuts into the words', () => {
  const ms = (min) => fc.integer({ min, max: 1500 });
  fc.assert(
    fc.property(ms(0), ms(300), ms(0), (before, words, after) => {
      const { startMs, endMs } = judge([before, 0.001], [words, 0.3], [after, 0.001]);
      expect(startMs).toBeLessThanOrEqual(before);
      expect(endMs).toBeGreaterThanOrEqual(before + words);
    }),
  );
});

test('a compressed take is judged by the meter', () => {
  const readings = [...Array(10).fill(5), ...Array(10).fill(80), ...Array(10).fill(5)];
  const file = { type: 'audio/aac', bytes: new Uint8Array() };
  expect(judgeTake({ file, waveform: { ms: 3000, levels: [] }, readings })).toMatchObject({
    startMs: 800,
    endMs: 2300,
    level: 'good',
  });
});

test('a slice of a WAV file is a whole file, and the original is untouched', () => {
  const samples = Float32Array.from({ length: 1000 }, (_, index) => index / 1000);
  const bytes = Buffer.from(encodeWav(samples, 1000));
  expect(sliceWav(bytes, 10, 700)).toEqual(encodeWav(samples.slice(10, 700), 1000));
  expect(readWav(sliceWav(bytes, 900, 5000)!)?.length).toBe(100);
  expect(sliceWav(bytes, 2000, 3000)).toBeNull();
  expect(new Uint8Array(bytes)).toEqual(encodeWav(samples, 1000));
});

test('an AAC file is cut between frames', () => {
  // At 16 kHz a frame lasts 64 ms.
  const frames = (...marks) =>
    Uint8Array.from(marks.flatMap((mark) => [0xff, 0xf1, 0x60, 0x40, 1, 0x1f, 0xfc, mark]));
  expect(sliceAdts(frames(0, 1, 2, 3, 4), 100, 200)).toEqual(frames(1, 2, 3));
  expect(sliceAdts(frames(0, 1), 500, 900)).toBeNull();
  expect(sliceAdts(new Uint8Array(100), 0, 100)).toBeNull();
});
