import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startRuntime } from '@test/runtime';

const category = (name) => ({
  kind: 'category',
  id: randomUUID(),
  fields: { name, color: '#F8E9A0', order: 1 },
});

test('what is saved comes back after a restart, with fields from a newer app', async () => {
  const app = await startRuntime();
  const food = category(`"Mum's" 🍵 شاي`);
  await app.library.save([{ ...food, fields: { ...food.fields, fromNewerApp: 7 } }]);
  await app.library.save([{ ...food, fields: { order: 2 } }]);
  await app.close();

  const { library } = await startRuntime(app);
  expect(library.store.getState().category.get(food.id)).toMatchObject({
    name: `"Mum's" 🍵 شاي`,
    order: 2,
    fromNewerApp: 7,
  });
});

test('one invalid change stops the whole save', async () => {
  const { library } = await startRuntime();
  await expect(library.save([category('Food'), category('')])).rejects.toThrow('required');
  expect(library.store.getState().category.size).toBe(0);
});

test('each edit is stamped later than the last, even within a millisecond', async () => {
  const { library } = await startRuntime();
  await library.saveSettings('appearance', { fontScale: 2 });
  const first = library.settings('appearance');
  await library.saveSettings('appearance', { theme: 'dark' });
  expect(library.settings('appearance')).toMatchObject({
    fontScale: 2,
    theme: 'dark',
    updatedAt: first.updatedAt + 1,
  });
});

test('a choice made during onboarding carries the epoch', async () => {
  const { library } = await startRuntime();
  await library.saveSettings('profile', { primaryLang: 'sv' }, { keepStamp: true });
  expect(library.settings('profile')).toMatchObject({ primaryLang: 'sv', updatedAt: 0 });
});

test('changes that are given as a function see the saves that were still under way', async () => {
  const { library } = await startRuntime();
  const numbered = (tables) => [category(`Number ${tables.category.size + 1}`)];
  await Promise.all([library.save(numbered), library.save(numbered)]);
  const names = Array.from(library.store.getState().category.values(), ({ name }) => name);
  expect(names).toEqual(['Number 1', 'Number 2']);
});
