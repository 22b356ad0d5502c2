import { expect, test } from 'vitest';

import { encodeWav } from '@/lib/wav';

import { barsOf, waveformOf } from './waveform';

test('an imported WAV shows its length and where its sound is', () => {
  const bytes = encodeWav(new Float32Array(24_000).fill(1, 12_000), 8000);
  expect(waveformOf({ bytes, type: 'audio/wav' })).toEqual({
    ms: 3000,
    levels: [...Array(8).fill(0), ...Array(8).fill(100)],
  });
});

test.each([3, 17, 600])('no peak among %i readings is lost from the bars', (length) => {
  for (let peak = 0; peak < length; peak++)
    expect(barsOf(Array(length).fill(0).with(peak, 90))).toContain(90);
});
