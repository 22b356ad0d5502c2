import { clip, startBoard } from '@test/phrases';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { UNSORTED_ID } from '@/types/records';

import { blankPhrase, deletingCategory, deletingPhrases } from '.';

const DAY = 86_400_000;

async function withFood() {
  const app = await startBoard();
  const food = await app.addCategory('Food');
  const tea = await app.addPhrase(food, { text: 'Tea', audioKey: await app.media.add(clip('first')) });
  await app.addPhrase(food, { text: 'It’s "شاي" 🍵' });
  return { ...app, ...app.phrases.recentlyDeleted, tea };
}

test('a category comes back with the phrases deleted with it, but not those deleted before', async () => {
  const app = await withFood();
  await app.library.save(deletingPhrases([app.tea.id]));
  await app.clock.advance(DAY);
  await app.library.save(deletingCategory(app.board()[0], 'delete'));
  await app.restore((await app.groups())[0]);
  expect(app.outline()).toEqual([['Food', 'It’s "شاي" 🍵']]);
  expect(await app.list()).toMatchObject([{ record: { text: 'Tea' } }]);
});

test('a phrase comes back into its category, even if that was deleted too', async () => {
  const app = await withFood();
  await app.library.save(deletingCategory(app.board()[0], 'delete'));
  await app.restore((await app.list()).find(({ record }) => record.id === app.tea.id)!);
  expect(app.outline()).toEqual([['Food', 'Tea']]);
});

test('every replaced recording is kept, and restoring one keeps the one that it displaces', async () => {
  const app = await withFood();
  const [second, third] = [await app.media.add(clip('second')), await app.media.add(clip('third'))];
  await app.edit(await app.edit(app.tea, { audioKey: second }), { audioKey: third });
  await app.restore((await app.list()).find(({ record }) => record.audioKey === app.tea.audioKey)!);
  expect(app.phraseWith(app.tea.id)).toMatchObject({ audioKey: app.tea.audioKey });
  const kept = (await app.list()).map(({ record, fields }) => record[fields[0]]);
  expect(new Set(kept)).toEqual(new Set([second, third]));
});

test.each(['text', 'audioKey'])(
  'restoring the %s alone leaves no recording under other words',
  async (field) => {
    const app = await withFood();
    const audioKey = await app.media.add(clip('coffee'));
    await app.edit(app.tea, { text: 'Coffee', audioKey });
    await app.restore((await app.list()).filter(({ fields }) => fields.includes(field)));
    expect(app.phraseWith(app.tea.id)).toMatchObject({ text: 'Tea', audioKey: app.tea.audioKey });
    const kept = (await app.list()).map(({ record, fields }) => record[fields[0]]);
    expect(new Set(kept)).toEqual(new Set(['Coffee', audioKey]));
  },
);

test('a replaced photo outlives a sweep, and comes back without undoing a later change of the words', async () => {
  const before = await withFood();
  const photo = await before.media.add(clip('photo'));
  await before.edit(await before.edit(before.tea, { imageKey: photo }), {
    imageKey: null,
    text: 'Green tea',
  });
  await before.close();
  const app = await startBoard(before);
  await app.clock.advance(DAY);
  const { list, restore } = app.phrases.recentlyDeleted;
  await restore((await list()).filter(({ fields }) => fields.includes('imageKey')));
  expect(app.phraseWith(before.tea.id)).toMatchObject({ text: 'Green tea', imageKey: photo });
  expect(await app.media.keys()).toContain(photo);
});

test('1,200 phrases that were deleted together come back together', async () => {
  const app = await withFood();
  const ids = Array.from({ length: 1200 }, () => randomUUID());
  await app.library.save(ids.map((id) => ({ kind: 'phrase', id, fields: app.tea })));
  await app.library.save(deletingPhrases([app.tea.id]));
  await app.clock.advance(1000);
  await app.library.save(deletingPhrases(ids));
  const groups = await app.groups();
  expect(groups.map(({ length }) => length)).toEqual([1200, 1]);
  await app.restore(groups[0]);
  expect(app.board()[0].phrases).toHaveLength(1201);
});

test.each([
  [
    'erased by someone who misses Backspace',
    ['Call the doctor', 'Call the docm', 'Call the dl', 'Call th', null],
    ['Call the dl', 'Call the docm', 'Call the doctor'],
  ],
  ['erased with Backspace', ['Call the doctor', 'Call the', 'Ca', null], ['Call the doctor']],
  [
    'erased and written anew',
    ['Call the doctor', 'Ca', null, 'Buy milk', 'Bu', null],
    ['Buy milk', 'Call the doctor'],
  ],
  ['only added to', ['Call', 'Call doctor', 'Call the doctor'], []],
  [
    'written with typos',
    ['Cak', 'Ca', 'Call thw', 'Call th', 'Call the doctpr', 'Call the doctor'],
    ['Call the doctpr'],
  ],
])('a note that is %s keeps its fullest words, and not each step', async (_how, steps, kept) => {
  const app = await withFood();
  const id = randomUUID();
  for (const text of steps) {
    await app.library.save([
      { kind: 'note', id, fields: text ? { text, deleted: false } : { deleted: true } },
    ]);
    await app.clock.advance(30_000);
  }
  expect((await app.list()).map(({ record }) => record.text)).toEqual(kept);
});

test('a take whose editor was never saved survives a restart and a sweep, whatever else the form held', async () => {
  const before = await startBoard();
  const audioKey = await before.media.add(clip('take'));
  await before.phrases.recentlyDeleted.keepTake({
    ...blankPhrase(randomUUID(), UNSORTED_ID, 'en'),
    audioKey,
    link: 'half typ',
  });
  await before.close();
  const app = await startBoard(before);
  await app.clock.advance(DAY);
  await app.phrases.recentlyDeleted.restore((await app.phrases.recentlyDeleted.list())[0]);
  expect(app.board()[0].phrases).toMatchObject([{ audioKey }]);
  expect(await app.media.read(audioKey)).toEqual(clip('take'));
  expect(await app.phrases.recentlyDeleted.list()).toEqual([]);
});

test('a take that was saved is not listed', async () => {
  const app = await withFood();
  await app.keepTake(app.tea);
  expect(await app.list()).toEqual([]);
});

test('a deleted note can be restored for 30 days and no longer', async () => {
  const app = await withFood();
  const note = { kind: 'note', id: randomUUID() } as const;
  await app.library.save([{ ...note, fields: { text: 'Ask the doctor' } }]);
  await app.library.save([{ ...note, fields: { deleted: true } }, ...deletingPhrases([app.tea.id])]);
  await app.clock.advance(29.9 * DAY);
  await app.restore((await app.list())[0]);
  expect(app.library.store.getState().note.get(note.id)).toMatchObject({
    text: 'Ask the doctor',
    deleted: false,
  });
  expect(await app.list()).toHaveLength(1);
  await app.clock.advance(0.2 * DAY);
  expect(await app.list()).toEqual([]);
});
