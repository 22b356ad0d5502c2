import { startBoard } from '@test/phrases';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { UNSORTED_ID } from '@/types/records';

import {
  blankCategory,
  blankPhrase,
  checkCategory,
  checkPhrase,
  deletingCategory,
  deletingPhrases,
  findCategories,
  movingPhrases,
} from '.';

test('a new install is empty, and what is added keeps its order after a restart', async () => {
  const app = await startBoard();
  expect(app.outline()).toEqual([]);
  const food = await app.addCategory('Food');
  await app.addCategory('Home');
  await app.addCategory('Care', 1);
  for (const text of ['Tea', 'Soup', 'Apple']) await app.addPhrase(food, { text });
  await app.close();
  expect((await startBoard(app)).outline()).toEqual([['Food', 'Tea', 'Soup', 'Apple'], ['Care'], ['Home']]);
});

test('phrases that move, alone or together, go to the end of their new category', async () => {
  const app = await startBoard();
  const [from, to] = [await app.addCategory('From'), await app.addCategory('To')];
  const [a, b, c] = [
    await app.addPhrase(from, { text: 'a' }),
    await app.addPhrase(from, { text: 'b' }),
    await app.addPhrase(from, { text: 'c' }),
  ];
  await app.addPhrase(to, { text: 'z' });
  await app.library.save(movingPhrases(app.board(), [b.id, c.id], to));
  await app.edit(a, { categoryId: to });
  expect(app.outline()).toEqual([['From'], ['To', 'z', 'b', 'c', 'a']]);
});

test.each([
  ['keep', ['Unsorted', 'Seen', 'Added meanwhile']],
  ['delete', ['Unsorted', 'Added meanwhile']],
] as const)(
  'deleting a category and choosing to %s its phrases never deletes one unseen',
  async (choice, left) => {
    const app = await startBoard();
    const food = await app.addCategory('Food');
    await app.addPhrase(food, { text: 'Seen' });
    const [seen] = app.board();
    await app.addPhrase(food, { text: 'Added meanwhile' });
    await app.library.save(deletingCategory(seen, choice));
    expect(app.outline()).toEqual([left]);
  },
);

test('a stale editor saves only what it changed, and brings back a phrase deleted meanwhile', async () => {
  const app = await startBoard();
  const opened = await app.addPhrase(UNSORTED_ID, { text: 'Tea' });
  await app.edit(opened, { text: 'Tea, please' });
  await app.library.save(deletingPhrases([opened.id]));
  expect(await app.edit(opened, { label: 'T' })).toMatchObject({
    text: 'Tea, please',
    label: 'T',
    deleted: false,
  });
});

test('drafts are tidied, and each problem is named at its field', () => {
  const blank = blankPhrase(randomUUID(), UNSORTED_ID, 'en');
  expect(checkPhrase({ ...blank, text: ' Tea ', label: ' ', link: 'example.com' }).record).toMatchObject({
    text: 'Tea',
    label: null,
    link: 'https://example.com/',
  });
  expect(checkPhrase({ ...blank, text: ' ', link: 'tel:112' }).problems).toEqual({
    text: 'textOrRecording',
    link: 'badLink',
  });
  expect(checkPhrase({ ...blank, audioKey: 'a'.repeat(64) }).problems).toBeUndefined();
  expect(checkPhrase({ ...blank, text: '😀'.repeat(500) }).problems).toBeUndefined();
  expect(checkPhrase({ ...blank, text: 'a'.repeat(501) }).problems).toEqual({ text: 'tooLong' });
  const named = (name: string) =>
    checkCategory({ ...blankCategory(randomUUID(), '#F8E9A0'), name }).problems?.name;
  expect([' ', 'a'.repeat(40), 'a'.repeat(41)].map(named)).toEqual(['required', undefined, 'tooLong']);
});

test('search covers every category and label, ignoring case, accents and word order', async () => {
  const app = await startBoard();
  const coffee = await app.addPhrase(await app.addCategory('Food'), { text: 'Un CAFÉ, s’il vous plaît' });
  await app.addPhrase(UNSORTED_ID, { text: 'Let us go out (soon)', label: 'Cafe' });
  const found = (query: string) => app.phrases.search(app.board(), query).length;
  expect(['cafe', 'plait café', "s'il", '(soon', '.*'].map(found)).toEqual([2, 1, 1, 1, 0]);
  await app.edit(coffee, { text: 'Un thé' });
  expect(['cafe', 'the'].map(found)).toEqual([1, 1]);
});

test('a second category cannot take a name, but two that share one can still be saved', async () => {
  const app = await startBoard();
  for (const name of ['Food', 'Food', 'Kar']) await app.addCategory(name);
  const categories = app.board().map(({ category }) => category!);
  const named = (name: string) =>
    checkCategory({ ...blankCategory(randomUUID(), '#F8E9A0'), name }, categories);
  expect(named(' food ').problems).toEqual({ name: 'nameTaken' });
  expect(named('Kår').problems).toBeUndefined();
  expect(checkCategory(categories[1], categories).problems).toBeUndefined();
});

test('search finds a category by its name', async () => {
  const app = await startBoard();
  const cafe = await app.addCategory('At the café');
  await app.addCategory('Food');
  expect(findCategories(app.board(), 'CAFE', 'Unsorted')).toMatchObject([{ id: cafe }]);
});
