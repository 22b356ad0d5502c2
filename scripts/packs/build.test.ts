import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lettersByUse } from '@/services/prediction/letterOrder';
import { openPack } from '@/services/prediction/pack';
import { addLikeliest, probabilityIn } from '@/services/prediction/pack/backOff';
import { readNumber } from '@/services/prediction/pack/bits';
import { readPackData } from '@/services/prediction/pack/format';
import { createModel } from '@/services/prediction/ranking/model';
import { createShortlist } from '@/services/prediction/ranking/shortlist';
import { predict } from '@/services/prediction/suggest/words';

import { buildPack } from './build';
import { ownSentences } from './corpus';
import { encodePack, encodeWords, writeBlocks } from './encode';
import { letterOrder } from './letterOrder';

const order = {
  lang: 'sv',
  texts: new Map([
    ['own', ownSentences('sv')],
    [
      'tatoeba',
      [
        ...ownSentences('sv'),
        'Tom ser Tom.',
        'Tom bor i Lund.',
        'Vi åker till Lund.',
        'Hon är från Lund.',
        'En tom jävla låda.',
      ],
    ],
  ]),
  stockNames: ['Tom'],
  budget: 9000,
};
const file = await buildPack(order);
const pack = await openPack(file, 'sv');
const everyId = Array.from({ length: pack.all().end }, (_, id) => id).slice(pack.all().start);
const packWith = async (texts) =>
  openPack(await buildPack({ ...order, texts: new Map([...order.texts, ...Object.entries(texts)]) }), 'sv');
/** Numbered, because a repeated line counts less. */
const times = (count, line) => Array.from({ length: count }, (_, index) => `${line} ${index}`);
const chips = (before, from = pack) =>
  predict(createModel('sv', from, Date.now), { lang: 'sv', before, count: 5 }).map(({ word }) => word);

test('a pack fits its budget, and the same text gives the same bytes', async () => {
  expect(file.length - readPackData(file).endings.byteLength).toBeLessThanOrEqual(order.budget);
  expect(await buildPack(order)).toEqual(file);
  await expect(buildPack({ ...order, budget: 100 })).rejects.toThrow('more than 100 bytes');
});

test('it predicts its text, with the capitals used inside a sentence', () => {
  expect(chips('Jag har ont ')[0]).toBe('i');
  expect(chips('')[0]).toBe('jag');
  expect(chips('till lun')).toContain('Lund');
});

test('stock names and swearing are left out, and a word spelled like a name is not', () => {
  const words = everyId.map(pack.spellingAt);
  expect(['tom', 'Tom', 'jävla', 'låda'].filter((word) => words.includes(word))).toEqual(['tom', 'låda']);
});

test('a character of the stories, a word of the corpus and two words run together are left out', async () => {
  const { idsOf } = await packWith({
    storybooks: times(4, 'Sedan gick Thandeka hem till geten.'),
    tatoeba: [...times(4, 'Vi gillar Tatoebas meningar.'), ...times(10, 'Vi vill inte.'), 'Vi villinte.'],
  });
  const kept = ['Thandeka', 'Tatoebas', 'villinte', 'geten'].filter((word) => idsOf(word).length > 0);
  expect(kept).toEqual(['geten']);
});

test('a word that only the news repeats falls behind one that people use, and can still be completed', async () => {
  const damped = await packWith({
    tatoeba: [...ownSentences('sv'), ...times(6, 'Sepia.')],
    ntrex: times(60, 'Separatisterna.'),
  });
  expect(chips('sep', damped).slice(0, 2)).toEqual(['sepia', 'separatisterna']);
});

test('an unknown word is not followed as a stock name is', async () => {
  const named = await packWith({ tatoeba: [...ownSentences('sv'), ...times(40, 'Nu när Tom nös.')] });
  const chanceAfter = (word) => probabilityIn(named.after([word]), named.idsOf('nös')[0]);
  expect(chanceAfter('okänt')).toBeLessThan(0.05);
});

test('the scanning letters keep their order, and a new letter goes last', async () => {
  const released = lettersByUse('sv').reverse();
  const orderFrom = (letters) => letterOrder(letters, file, new Map([['tatoeba', ['Jag har ont.']]]), 'sv');
  expect(await orderFrom(released)).toEqual(released);
  const withoutA = released.filter((letter) => letter !== 'a');
  expect(await orderFrom(['ж', ...withoutA])).toEqual([...withoutA, 'a']);
});

test('after any words the probabilities sum to about 1, and the search finds the highest', () => {
  const word = fc.constantFrom('jag', 'har', 'ont', 'kan', 'du', 'vill', 'okänt', '7');
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (context) => {
      const chain = pack.after(context);
      const all = everyId.map((id) => probabilityIn(chain, id)).sort((a, b) => b - a);
      const list = createShortlist(6);
      addLikeliest(list, chain, [pack.all()], () => 1);
      expect(list.entries.map(({ item }) => probabilityIn(chain, item))).toEqual(all.slice(0, 6));
      expect(Math.abs(1 - all.reduce((sum, probability) => sum + probability))).toBeLessThan(0.2);
    }),
  );
});

test('any numbers are read back as they were written', () => {
  const number = fc.tuple(fc.nat(2 ** 26), fc.nat(16));
  fc.assert(
    fc.property(fc.array(number, { maxLength: 80, size: 'max' }), (numbers) => {
      const { bits } = writeBlocks(numbers, (block, put) =>
        block.forEach(([value, width]) => put(value, width)),
      );
      const cursor = { bits, at: 0 };
      expect(numbers.map(([, width]) => [readNumber(cursor, width), width])).toEqual(numbers);
    }),
  );
});

test('any words are read back, in any order', async () => {
  const words = fc.array(fc.string({ unit: fc.constantFrom(...'abé水𠮷') }), { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(words, async (written) => {
      const entries = written.map((_, id) => ({ id, cost: 0 }));
      const { spellingAt } = await openPack(encodePack(encodeWords(written), { backOff: 0, entries }), 'en');
      expect([...written.keys()].reverse().map(spellingAt).reverse()).toEqual(written);
    }),
  );
});
