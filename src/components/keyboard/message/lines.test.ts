import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitLines, lineOf, positionIn } from './lines';

const lines = [
  { text: 'nnnn\n', x: 0, y: 0, width: 80, height: 40 },
  { text: 'n👍🏽', x: 0, y: 40, width: 60, height: 40 },
];

test.each([
  ['between two letters', 42, 10, 2],
  ['past the end of a line', 300, 10, 4],
  ['on an emoji, which is never split', 50, 50, 10],
  ['under the text', 0, 200, 10],
])('a touch %s', (_, x, y, position) => {
  expect(positionIn(lines, { x, y }, 'ltr')).toBe(position);
});

test('right-to-left text starts at the right', () => {
  expect(positionIn(lines, { x: 62, y: 10 }, 'rtl')).toBe(1);
});

test('the caret is found on its line', () => {
  expect([0, 4, 5, 10].map((position) => lineOf(lines, position))).toEqual([0, 0, 1, 1]);
});

test('a larger font size never makes the message smaller, and a whole line always shows', () => {
  const papers = fc.record({
    leading: fc.double({ min: 1.2, max: 2.2, noNaN: true }),
    oneWord: fc.integer({ min: 10, max: 200 }),
    room: fc.integer({ min: 44, max: 500 }),
  });
  fc.assert(
    fc.property(papers, (paper) => {
      const fits = Array.from({ length: 100 }, (_, step) => fitLines(16 + step, paper));
      const sizes = fits.map(({ fontSize }) => fontSize);
      expect(sizes).toEqual(sizes.toSorted((a, b) => a - b));
      expect(fits.at(-1).lineHeight).toBeLessThanOrEqual(paper.room);
    }),
    { seed: 1, numRuns: 500 },
  );
});
