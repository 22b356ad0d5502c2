import fc from 'fast-check';
import { expect, test } from 'vitest';

import { THEME_NAMES } from '@/types/enums';

import { contrast } from './contrast';
import { fittedSize, legibleSize, longestWordInEms, widthInEms } from './fitting';
import { buildTheme } from './theme';

const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('no choice of theme and colours makes text unreadable', () => {
  const choices = fc.record({
    theme: fc.constantFrom(...THEME_NAMES),
    keyColor: fc.option(color),
    bgColor: fc.option(color),
  });
  fc.assert(
    fc.property(choices, color, (chosen, tileColor) => {
      const { colors, plain, surface } = buildTheme({ ...chosen, fontScale: 1 });
      const tile = surface(tileColor);
      const pairs = [
        ...[colors.ground, colors.paper, colors.raised].flatMap((fill) =>
          [colors.ink, colors.softInk, colors.accent].map((ink) => [fill, ink]),
        ),
        [colors.functionKey, colors.ink],
        [colors.accentWash, colors.ink],
        [colors.key, colors.onKey],
        [colors.accent, colors.onAccent],
        [colors.chip, colors.onChip],
        [colors.scanFill, colors.onScanFill],
        [tile.fill, tile.ink],
      ];
      for (const [fill, ink] of pairs)
        expect(contrast(fill, ink), `${ink} on ${fill}`).toBeGreaterThanOrEqual(plain ? 7 : 4.5);
    }),
    { numRuns: 400 },
  );
});

test('a colour that reads well is used as it was chosen', () => {
  const { colors } = buildTheme({ theme: 'light', fontScale: 1, keyColor: '#16294a', bgColor: '#ffffff' });
  expect([colors.key, colors.ground]).toEqual(['#16294a', '#ffffff']);
});

test('a word is shrunk until it fits its box, and no further than it has to be', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Za-zåäö]{1,12}$/),
      fc.integer({ min: 100, max: 400 }),
      (word, width) => {
        const size = fittedSize(word, { width, height: 100, largest: 22, leading: 1.36, maxLines: 1 });
        expect(size * widthInEms(word)).toBeLessThanOrEqual(width + 0.001);
        if (size < 22) expect((size + 1) * widthInEms(word)).toBeGreaterThan(width - 0.001);
      },
    ),
  );
});

test('a suggestion too long to be read on one line takes two, if its chip has the height', () => {
  const chip = { width: 68, height: 52, largest: 18, leading: 1.36, maxLines: Infinity };
  expect(legibleSize('Medikamentenabhängig', chip)).toBe(12);
  expect(legibleSize('Medikamentenabhängig', { ...chip, height: 20 })).toBe(8);
  expect(legibleSize('Schmerzen', chip)).toBe(fittedSize('Schmerzen', chip));
});

test('a Thai sentence, which has no spaces, is not taken for one long word', () => {
  expect(longestWordInEms('การสแกนจะเลื่อนกรอบไปตามหน้าจอ')).toBeLessThan(8);
});

test('a sentence wraps before it shrinks', () => {
  const box = { width: 120, height: 120, largest: 18, leading: 1.36 };
  expect(fittedSize('Smaller bites, and slower', { ...box, maxLines: 4 })).toBe(18);
  expect(fittedSize('Smaller bites, and slower', { ...box, maxLines: 1 })).toBeLessThan(12);
});
