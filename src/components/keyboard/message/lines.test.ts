import { expect, test } from 'vitest';

import { lineOf, positionIn } from './lines';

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
