import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TILE_SIZES } from '@/types/enums';

import { fitCaption, gridIn, idealWidthOf } from './geometry';

test('tiles of any size fit any window, and stay large enough to hit', () => {
  const windows = fc.record({
    width: fc.integer({ min: 260, max: 2000 }),
    height: fc.integer({ min: 60, max: 1400 }),
  });
  const scales = fc.double({ min: 0.8, max: 3.25, noNaN: true });
  fc.assert(
    fc.property(windows, fc.constantFrom('symbol' as const, ...TILE_SIZES), scales, (page, size, scale) => {
      const { columns, rows, tile } = gridIn(page, idealWidthOf(size, scale), 12);
      expect(columns * (tile.width + 12)).toBeCloseTo(page.width);
      expect(rows * (tile.height + 12)).toBeLessThanOrEqual(page.height);
      expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(48);
    }),
  );
});

test('a caption shrinks before it is shortened, and is shortened only between words', () => {
  const box = { width: 150, height: 70, largest: 18, leading: 1.36 };
  const sentence = 'Please move my left arm a little higher on the pillow';
  expect(fitCaption(sentence, box).text).toBe(sentence);
  const long = fitCaption('comfortable '.repeat(40), box);
  expect(long.text).toMatch(/^(comfortable )+comfortable…$/);
  expect(long.size).toBeGreaterThanOrEqual(11);
});
