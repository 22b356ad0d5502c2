import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toPinyin } from './chinese';
import { createKanaReader } from './japanese';
import { somaliPhonemes, spellSomaliNumbers } from './somali';

test('Chinese is read by the word, with its tones', async () => {
  expect(await toPinyin('我的女儿去银行。')).toBe('wo3 de5 nv3 er2 qu4 yin2 hang2 。');
});

test('Japanese is written as it is said, and no kanji is left', async () => {
  const read = createKanaReader();
  expect(await read('私は病院へ行って')).toBe('ワタシワ ビョーインエ イッテ');
  expect(await read('𠮷野家の魑魅')).not.toMatch(/\p{Script=Han}/u);
});

test("Somali's own letters get their sounds", () => {
  expect(somaliPhonemes('Waxaan rabaa shaah, caano iyo lo’?')).toBe(
    '[[waHa:n]] [[Raba:]] [[Sa:h]], [[Aa:no]] [[ijo]] [[lo?]]?',
  );
});

test.each([
  ['10', 'toban'],
  ['25', 'labaatan iyo shan'],
  ['2,103', 'laba kun iyo boqol iyo saddex'],
  ['061', 'eber lix kow'],
])('%s is spelt out in Somali', (digits, words) => {
  expect(spellSomaliNumbers(digits).trim()).toBe(words);
});

test('no text gets a phoneme or a command of its own past the Somali voice', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' })), (text) => {
      expect(somaliPhonemes(text)).toMatch(/^(\[\[[a-zAHRSZ:?]+\]\]|[ .,?!;:])*$/);
    }),
  );
});
