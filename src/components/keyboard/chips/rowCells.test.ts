import { expect, test } from 'vitest';

import { rowCells } from './rowCells';

const LARGE_TEXT = { width: 374, height: 48, largest: 32, leading: 1.4 };

function rowOf(text, { saved = false, corrects = false }) {
  const faces = text.split(' ').map((_, last, words) => words.slice(0, last + 1).join(' '));
  return { saved, offers: faces.map((face) => ({ face, chip: { text: face }, caret: 0, corrects })) };
}

test('the rest of a saved sentence gets the spare room, so that it stays large', () => {
  const [first, rest] = rowCells(rowOf('help me change position', { saved: true }), LARGE_TEXT);
  expect([first.size, rest.text]).toEqual([32, 'me change position']);
  expect(rest.size).toBeGreaterThan(22);
  expect(first.width + rest.width).toBeCloseTo(LARGE_TEXT.width);
});

test('only the word that replaces an ended one is marked as a correction', () => {
  const cells = rowCells(rowOf('school today', { corrects: true }), LARGE_TEXT);
  expect(cells.map(({ corrects }) => corrects)).toEqual([true, false]);
});
