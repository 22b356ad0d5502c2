import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mediaTypeOf } from './mediaType';
import { encodeWav, finishWav, readWav } from './wav';

test('samples come back as they went in, and overloud ones are clipped rather than wrapped', () => {
  fc.assert(
    fc.property(fc.float32Array({ min: -2, max: 2, noNaN: true }), (samples) => {
      const bytes = encodeWav(samples, 44_100);
      const wav = readWav(bytes)!;
      expect([mediaTypeOf(bytes), wav.sampleRate, wav.length]).toEqual(['audio/wav', 44_100, samples.length]);
      samples.forEach((sample, index) =>
        expect(wav.sampleAt(index)).toBeCloseTo(Math.max(-1, Math.min(1, sample)), 3),
      );
    }),
  );
});

test('a damaged or cut file is read as far as it goes, or not at all', () => {
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), fc.nat(84), (at, value, length) => {
      const bytes = encodeWav(new Float32Array(20), 8000).fill(value, at, at + 1);
      const wav = readWav(bytes.subarray(0, length));
      if (wav?.length) expect(wav.sampleAt(wav.length - 1)).toBe(0);
    }),
    { numRuns: 1000 },
  );
});

test('a WAV file that was never closed gets its lengths, and a closed one is left alone', () => {
  const closed = encodeWav(new Float32Array([0.5, -0.5, 0.25]), 8000);
  const unclosed = Uint8Array.from([...closed, 7])
    .fill(0, 4, 8)
    .fill(0, 40, 44);
  expect(finishWav(unclosed)).toEqual(closed);
  expect(finishWav(closed)).toBe(closed);
  for (const length of [0, 20, 44, 45]) expect(finishWav(unclosed.subarray(0, length))).toBeNull();
});
