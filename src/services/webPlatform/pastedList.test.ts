import fc from 'fast-check';
import { expect, test } from 'vitest';

import { phraseSchema } from '@/types/records';

import { MAX_LIST_PHRASES, readPastedList } from './pastedList';

test.each([
  ['a plain list', 'Tea, please\nI’m cold'],
  ['a column from a spreadsheet', '\uFEFFTea, please\t\r\n\r\nI’m cold\t\r\n'],
  ['bullets from Word', '\uF0B7\tTea, please\r\no\tI’m cold'],
  ['bullets from an email', '  • Tea, please\n- I’m cold\n- '],
  ['a numbered list', '9.\tTea, please\n\n10) I’m cold'],
  ['soft line breaks', 'Tea, please\vI’m cold\u2028'],
])('%s gives the clean list', (_, pasted) => {
  expect(readPastedList(pasted)).toEqual({ texts: ['Tea, please', 'I’m cold'], repeats: 0, problem: null });
});

test('what only looks like a marker stays', () => {
  const texts = [
    '3. Mai',
    '-5 outside',
    '2 sugars',
    '*sigh*',
    '=SUM(A1)',
    '<b>hi</b>',
    '"Yes," I said',
    'شكرًا 🙏',
  ];
  expect(readPastedList(texts.join('\n')).texts).toEqual(texts);
});

test('repeats, in the list or the category, are counted and left out', () => {
  expect(readPastedList('Yes\nNo\nYes\nMaybe', ['No'])).toMatchObject({
    texts: ['Yes', 'Maybe'],
    repeats: 2,
  });
});

test.each([
  ['tooLong', 'x'.repeat(501)],
  ['unstorable', 'a\0b'],
  ['columns', 'Tea\tA cup of tea'],
])('a line that is %s is named, and nothing is added', (reason, line) => {
  expect(readPastedList(`Yes\n\n${line}`)).toMatchObject({ texts: [], problem: { reason, line: 3 } });
});

test('a list may be as long as one request holds', () => {
  const list = (length: number) => Array.from({ length }, (_, index) => `Phrase ${index}`).join('\n');
  expect(readPastedList(list(MAX_LIST_PHRASES)).texts).toHaveLength(MAX_LIST_PHRASES);
  expect(readPastedList(list(MAX_LIST_PHRASES + 1)).problem?.reason).toBe('tooMany');
});

test('whatever is pasted gives phrases that can be saved, and pasting it again adds none', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '\r\n', '1. ', '2. ', '• ', ' '),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const { texts } = readPastedList(pieces.join(''));
      for (const text of texts) expect(phraseSchema.shape.text.parse(text).trim()).not.toBe('');
      expect(readPastedList(pieces.join(''), texts).texts).toEqual([]);
    }),
  );
});
