import { fakeSystem } from '@test/fakes/system';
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

test('there are over 1,000 symbols, in every group, each with a drawing, and the starter sets use only those', async () => {
  const { symbols } = setUp();
  const entries = await symbols.list(['en']);
  const ids = new Set(entries.map(({ id }) => symbolId.parse(id)));
  expect(ids.size).toBeGreaterThan(1000);
  expect([...new Set(entries.map(({ group }) => group))]).toEqual(SYMBOL_GROUPS);
  for (const id of ids) expect(await symbols.draw(id)).toMatch(/^<svg [^>]+>(<[^>]+>){2,}$/);
  const sets = [...STARTER_SETS, ...STARTER_SETS.flatMap(topicsOf)];
  const used = sets.flatMap(({ icon, tiles }) => [icon, ...tiles.flatMap((tile) => tile?.symbol ?? [])]);
  expect(used.filter((id) => !ids.has(id))).toEqual([]);
});

test('every language has its own names for nearly all of them', async () => {
  const { symbols } = setUp();
  const english = await symbols.list(['en']);
  for (const lang of LANGUAGE_TAGS.filter((tag) => tag !== 'en')) {
    const own = (await symbols.list([lang])).filter(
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
  const found = searchSymbols(await setUp().symbols.list([lang]), query);
  expect(found.slice(0, 6).map((entry) => entry.id)).toContain(id);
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
