import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TILE_SIZES } from '@/types/enums';

import { fitCaption, fixedGridIn, gridIn, grownGridIn, idealWidthOf, pagingOf } from './geometry';

const windows = fc.record({
  width: fc.integer({ min: 260, max: 2000 }),
  height: fc.integer({ min: 60, max: 1400 }),
});

test('fixed columns show every tile once, under the same neighbour and large enough to hit, in any window', () => {
  fc.assert(
    fc.property(
      windows,
      fc.integer({ min: 1, max: 16 }),
      fc.integer({ min: 1, max: 20 }),
      (page, columns, allRows) => {
        const count = columns * allRows;
        const grid = fixedGridIn(page, columns, count, 12);
        const { pages, pageOf, spanOf } = pagingOf(grid, count, columns);
        const all = Array.from({ length: count }, (_, index) => index);
        const rows = Array.from({ length: pages * grid.rows }, (_, row) => all.slice(...spanOf(row)));
        expect(rows.flat().sort((a, b) => a - b)).toEqual(all);
        const inPlace = rows.every((cells, row) =>
          cells.every(
            (cell, column) =>
              pageOf(cell) === Math.floor(row / grid.rows) &&
              (row % grid.rows === 0 || rows[row - 1][column] === cell - columns),
          ),
        );
        expect(inPlace).toBe(true);
        expect(Math.min(grid.tile.width, grid.tile.height)).toBeGreaterThanOrEqual(48);
      },
    ),
  );
});

test('five fixed columns close their gaps on a small phone, and keep three rows on a phone on its side', () => {
  const small = fixedGridIn({ width: 300, height: 264 }, 5, 40, 12);
  expect(small).toMatchObject({ columns: 5, rows: 4, gap: 4 });
  expect(5 * small.tile.width + 4 * small.gap).toBeCloseTo(288);
  expect(fixedGridIn({ width: 824, height: 207 }, 5, 40, 12)).toMatchObject({ rows: 3, gap: 12 });
});

test('eight tiles fill a tablet either way up, and keep the usual size on a phone', () => {
  expect(grownGridIn({ width: 1160, height: 630 }, 170, 8, 12)).toMatchObject({ columns: 5, rows: 2 });
  expect(grownGridIn({ width: 800, height: 990 }, 170, 8, 12)).toMatchObject({ columns: 3, rows: 3 });
  const phone = { width: 370, height: 650 };
  expect(grownGridIn(phone, 170, 2, 12)).toEqual(gridIn(phone, 170, 12));
});

test('however many tiles there are, each has the same row, column and page', () => {
  fc.assert(
    fc.property(windows, fc.nat(60), (page, count) => {
      const [usual, grown] = [gridIn(page, 170, 12), grownGridIn(page, 170, count, 12)];
      expect(grown.columns).toBe(usual.columns);
      expect(grown.rows === usual.rows || grown.rows * grown.columns >= count).toBe(true);
    }),
  );
});

test('tiles of any size fit any window, and stay large enough to hit', () => {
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

test('a word that would be tiny on a tile of Core words takes two lines', () => {
  const box = { width: 52, height: 34, largest: 14, leading: 1.36 };
  expect(fitCaption('Beschreiben', box)).toEqual({ text: 'Beschreiben', size: 12 });
});
