import { fakeSystem } from '@test/fakes/system';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test, vi } from 'vitest';

import { STARTER_SETS, topicsOf } from '@/services/phrases/starters';
import { LANGUAGE_TAGS } from '@/types/enums';
import { symbolId } from '@/types/records/fields';

import { createSymbols, searchSymbols, SYMBOL_GROUPS } from '.';

function setUp() {
  const readAsset = vi.fn(fakeSystem().readAsset);
  return {
    readAsset,
    symbols: createSymbols(readAsset),
    packsRead: () => readAsset.mock.calls.map(([path]) => basename(String(path))),
  };
}

const search = async (lang, query) => searchSymbols((await setUp().symbols.list([lang])).entries, query);

test('there are over 1,000 symbols, in every group, each with a drawing, and the starter sets use only those', async () => {
  const { symbols } = setUp();
  const { catalogue, entries } = await symbols.list(['en']);
  const ids = new Set(entries.map(({ id }) => symbolId.parse(id)));
  expect(ids.size).toBeGreaterThan(1000);
  expect(SYMBOL_GROUPS.filter((group) => catalogue[group].length > 50)).toEqual(SYMBOL_GROUPS);
  for (const id of ids) expect(await symbols.draw(id)).toMatch(/^<svg [^>]+>(<[^>]+>){2,}$/);
  const sets = [...STARTER_SETS, ...STARTER_SETS.flatMap(topicsOf)];
  const used = sets.flatMap(({ icon, tiles }) => [icon, ...tiles.flatMap((tile) => tile?.symbol ?? [])]);
  expect(used.filter((id) => !ids.has(id))).toEqual([]);
});

test('every language has its own names for nearly all of them', async () => {
  const { symbols } = setUp();
  const { entries: english } = await symbols.list(['en']);
  for (const lang of LANGUAGE_TAGS.filter((tag) => tag !== 'en')) {
    const own = (await symbols.list([lang])).entries.filter(
      ({ name }, index) => name && name !== english[index].name,
    );
    expect(own.length / english.length, lang).toBeGreaterThan(0.85);
  }
});

test.each([
  ['en', 'tea', '2615'],
  ['en', 'TOILET', '1F6BD'],
  ['en', 'headache', 'E31D'],
  ['sv', 'apple', '1F34E'],
  ['ar', 'تفاح', '1F34E'],
  ['zh', '苹果', '1F34E'],
  ['hi', 'सेब', '1F34E'],
  ['so', 'tufaax', '1F34E'],
  ['nb', 'eple', '1F34E'],
] as const)('in %s, %s is among the first found', async (lang, query, id) => {
  const found = await search(lang, query);
  expect(found.slice(0, 6).map((entry) => entry.id)).toContain(id);
});

test('every symbol of release 1.0.0 is still there', async () => {
  const released = readFileSync('test/fixtures/symbols-1.0.0.txt', 'utf8').trim().split(/\s+/);
  const ids = new Set((await setUp().symbols.list(['en'])).entries.map(({ id }) => id));
  expect([released.length, released.filter((id) => !ids.has(id))]).toEqual([1409, []]);
});

test.each(['want', 'more', 'finished', 'different', 'mum', 'suction', 'go', 'I', 'no', 'mask'])(
  'searching for %s finds that word first',
  async (word) => expect((await search('en', ` ${word} `))[0].name).toBe(word),
);

test('a short word does not find every symbol that has those letters in a keyword', async () => {
  expect((await search('en', 'go')).map(({ name }) => name).join()).not.toMatch(/blood|crown|dragon/);
});

test('in every language, each of 250 core and care words has a name that finds it', async () => {
  const { symbols } = setUp();
  for (const lang of LANGUAGE_TAGS) {
    const { entries } = await symbols.list([lang]);
    const words = entries.filter(({ meanings }) => meanings.length > 0);
    const missed = words.filter((word) => !searchSymbols(words, word.name).slice(0, 3).includes(word));
    expect([words.length >= 250, missed.map(({ name }) => name)], lang).toEqual([true, []]);
  }
});

test.each([
  ['en', 'A cup of tea, please', 'tea'],
  ['en', 'I need SUCTION now!', 'suction'],
  ['en', 'I’m short of breath', 'short of breath'],
  ['en', 'Where are my pillows?', 'pillow'],
  ['en', 'Thank you', 'thank you'],
  ['en', 'Zxq … 😀', undefined],
  ['fr', "De l'eau, s'il vous plaît", 'eau'],
  ['sv', 'Jag behöver medicinen', 'medicin'],
  ['ko', '물을 주세요', '물'],
  ['zh', '我需要吸痰', '吸痰'],
  ['th', 'ฉันอยากดื่มน้ำผลไม้', 'น้ำผลไม้'],
  ['ar', 'أريد ماء', 'ماء'],
] as const)('in %s, "%s" suggests %s', async (lang, text, name) => {
  expect((await setUp().symbols.loadLookup(lang)).forText(text).at(0)?.name).toBe(name);
});

test('a chip gets the symbol of its very word, or none', async () => {
  const { symbols } = setUp();
  const [en, es] = [await symbols.loadLookup('en'), await symbols.loadLookup('es')];
  const names = (lookup, words) => words.map((word) => lookup.forWord(word)?.name);
  expect(names(en, ['Wanted', "don't", 'the', 'wanton'])).toEqual(['want', 'not', undefined, undefined]);
  expect(names(es, ['sí', 'si'])).toEqual(['sí', undefined]);
});

test('a tile reads one pack, and the picker only the languages in use', async () => {
  const { symbols, packsRead } = setUp();
  await Promise.all([symbols.draw('2615'), symbols.draw('2615')]);
  expect(packsRead()).toHaveLength(1);
  await symbols.list(['en', 'sv', 'en']);
  expect(packsRead().slice(1)).toEqual(['catalogue.pack', 'en.pack', 'sv.pack']);
});

test('a pack that failed to load is tried again, and an unknown symbol draws nothing', async () => {
  const { symbols, readAsset } = setUp();
  readAsset.mockRejectedValueOnce(new Error('offline'));
  await expect(symbols.draw('2615')).rejects.toThrow('offline');
  expect(await symbols.draw('2615')).toContain('<svg');
  expect([await symbols.draw('FFFF'), await symbols.draw('----')]).toEqual([null, null]);
});
