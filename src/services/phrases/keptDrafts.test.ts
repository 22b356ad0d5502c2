import { clip, startBoard } from '@test/phrases';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { blankTombstone } from '@/lib/records';
import { UNSORTED_ID } from '@/types/records';

import { blankCategory, blankPhrase } from '.';

const DAY = 86_400_000;

const blank = () => blankPhrase(randomUUID(), UNSORTED_ID, 'en');

type App = Awaited<ReturnType<typeof startBoard>>;

async function restart(app: App) {
  await app.close();
  return startBoard(app);
}

test('a draft comes back as it was typed, though it could not be saved, and its media outlasts the sweep', async () => {
  const before = await startBoard();
  const phrase = blank();
  const edited = {
    ...phrase,
    text: ' It’s "شاي" 🍵\0\ud83c'.repeat(50),
    link: 'half typ',
    imageKey: await before.media.add(clip('picture')),
    audioKey: await before.media.add(clip('take')),
  };
  await before.media.add(clip('unused'));
  before.keptDrafts.open(phrase).keep(edited);

  const app = await restart(before);
  await app.clock.advance(DAY);
  expect(app.keptDrafts.begun()).toEqual([phrase]);
  expect(app.keptDrafts.open(phrase).resumed).toEqual(edited);
  expect(await app.media.keys()).toEqual([edited.imageKey, edited.audioKey]);
});

test('a draft keeps the words of a phrase that has been deleted elsewhere', async () => {
  const app = await startBoard();
  const tea = await app.addPhrase(UNSORTED_ID, { text: 'Tea' });
  app.keptDrafts.open(tea).keep({ ...tea, label: 'Cuppa' });
  await app.library.exclusively(async (publish) => publish([blankTombstone({ ...tea, deleted: true })]));
  const [original] = app.keptDrafts.begun();
  const saved = await app.edit(original, app.keptDrafts.open(original).resumed);
  expect(saved).toMatchObject({ text: 'Tea', label: 'Cuppa', deleted: false });
});

test('a draft undoes no edit made elsewhere, and editing another phrase does not displace it', async () => {
  const before = await startBoard();
  const tea = await before.addPhrase(UNSORTED_ID, { text: 'Tea', waveform: { ms: 1, levels: [] } });
  before.keptDrafts.open(tea).keep({ ...tea, text: 'Green tea' });
  const other = blank();
  before.keptDrafts.open(other).keep({ ...other, text: 'Coffee' });
  const synced = await before.edit(tea, { label: 'T', waveform: { ms: 2, levels: [] } });

  const app = await restart(before);
  expect(app.keptDrafts.open(synced).resumed).toEqual({ ...synced, text: 'Green tea' });
});

test('nothing is kept of changes that were undone, nor of any that arrive after Discard', async () => {
  const { keptDrafts } = await startBoard();
  const phrase = blank();
  const keeper = keptDrafts.open(phrase);
  for (const text of ['T', '']) keeper.keep({ ...phrase, text });
  expect(keptDrafts.begun()).toEqual([]);
  keeper.keep({ ...phrase, text: 'Tea' });
  await keeper.forget();
  keeper.keep({ ...phrase, text: 'Late' });
  expect(keptDrafts.begun()).toEqual([]);
});

test('the user is told of a draft once, and not at all if its editor is open already', async () => {
  let app = await startBoard();
  const phrase = blank();
  app.keptDrafts.open(phrase).keep({ ...phrase, text: 'Tea' });
  const told = [];
  for (const inEditor of [true, false, false]) {
    app = await restart(app);
    if (inEditor) app.keptDrafts.open(phrase);
    await app.clock.advance(5000);
    told.push(app.dialogs.store.getState().open.map(({ title }) => title));
  }
  expect(told).toEqual([[], ['Your unsaved phrase was kept'], []]);
});

test('a draft and its picture go 30 days after the user was told of them, but not from under their editor', async () => {
  const before = await startBoard();
  const phrase = blank();
  before.keptDrafts.open(phrase).keep({ ...phrase, imageKey: await before.media.add(clip('picture')) });
  await before.clock.advance(90 * DAY);
  const told = await restart(before);
  await told.clock.advance(30 * DAY);
  expect(told.keptDrafts.begun()).toEqual([phrase]);

  const editing = await restart(told);
  editing.keptDrafts.open(phrase);
  await editing.clock.advance(DAY);
  expect(await editing.media.keys()).toHaveLength(1);

  const app = await restart(editing);
  await app.clock.advance(DAY);
  expect([app.keptDrafts.begun(), await app.media.keys()]).toEqual([[], []]);
});

test('an unsaved category comes back after a restart, until it is discarded', async () => {
  const before = await startBoard();
  const category = blankCategory(randomUUID(), '#F8E9A0');
  before.keptDrafts.categories.open(category).keep({ ...category, name: 'Drin', columns: 3, place: 0 });

  const { categories } = (await restart(before)).keptDrafts;
  const keeper = categories.open(categories.begun()[0]);
  expect(keeper.resumed).toEqual({ ...category, name: 'Drin', columns: 3, place: 0 });
  await keeper.forget();
  expect(categories.begun()).toEqual([]);
});
