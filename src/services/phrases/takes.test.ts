import { clip, startBoard } from '@test/phrases';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { openDatabase, unsavedDatabase } from '@/db/database';
import { createRuntime } from '@/runtime/createRuntime';
import type { GuardedTake } from '@/services/media';
import { UNSORTED_ID, type Phrase } from '@/types/records';

import { blankPhrase } from '.';

type App = Awaited<ReturnType<typeof startBoard>>;

const blank = () => blankPhrase(randomUUID(), UNSORTED_ID, 'en');
const told = ({ dialogs }: App) => dialogs.store.getState().open.map(({ title }) => title);

async function recordFor(ms: number, app: Pick<App, 'phrases' | 'clock'>, phrase: Phrase = blank()) {
  const take = (await app.phrases.takes.start(() => phrase)) as GuardedTake;
  await app.clock.advance(ms);
  take.decibels();
  return take;
}

/** Closing the runtime does not stop a take. */
async function restart(before: App) {
  await before.close();
  const app = await startBoard(before);
  await app.clock.advance(120_000);
  return app;
}

test('a take that was cut short is back in its draft and in Recently deleted, and the user is told once', async () => {
  const before = await startBoard();
  const phrase = blank();
  const keeper = before.keptDrafts.open(phrase);
  keeper.keep({ ...phrase, text: 'Good' });
  await recordFor(3000, before, { ...phrase, text: 'Good' });
  keeper.keep({ ...phrase, text: 'Good night' });

  const app = await restart(before);
  expect(told(app)).toEqual(['Your interrupted recording was kept']);
  const { resumed } = app.keptDrafts.open(app.keptDrafts.begun()[0]);
  expect(resumed).toMatchObject({ text: 'Good night', waveform: { ms: 3000 } });
  expect(await app.media.keys()).toEqual([resumed.audioKey]);
  expect(await app.phrases.recentlyDeleted.list()).toMatchObject([
    { record: { audioKey: resumed.audioKey } },
  ]);
  expect(app.device.media.world.remnants.size).toBe(0);
  expect(told(await restart(app))).toEqual([]);
});

test('a rescued take changes a stored phrase only once it is saved', async () => {
  const before = await startBoard();
  const tea = await before.addPhrase(UNSORTED_ID, { text: 'Tea' });
  await recordFor(3000, before, tea);
  const app = await restart(before);
  expect(app.phraseWith(tea.id)).toEqual(tea);
  expect(app.keptDrafts.open(tea).resumed.waveform?.ms).toBe(3000);
});

test('a take that failed does not come back over the one that replaced it', async () => {
  const before = await startBoard();
  const tea = await before.addPhrase(UNSORTED_ID, { text: 'Tea' });
  await recordFor(3000, before, tea);
  const audioKey = await before.media.add(clip('the good take'));
  await before.library.save([{ kind: 'phrase', id: tea.id, fields: { audioKey } }]);
  const app = await restart(before);
  expect(app.keptDrafts.open(app.phraseWith(tea.id)).resumed.audioKey).toBe(audioKey);
  expect(await app.phrases.recentlyDeleted.list()).toHaveLength(1);
});

test('a take that was finished leaves no remnant, and the next start does not touch the recorder', async () => {
  const before = await startBoard();
  const take = await recordFor(3000, before);
  await take.close?.({ audioKey: await before.media.add(await take.stop()) });
  expect(before.device.media.world.remnants.size).toBe(0);
  const read = vi.spyOn(before.device.media, 'readRemnant');
  const app = await restart(before);
  expect(read).not.toHaveBeenCalled();
  expect(await app.phrases.recentlyDeleted.list()).toHaveLength(1);
});

test('a remnant that holds no sound is reported once and removed', async () => {
  const before = await startBoard();
  const { remnants } = before.device.media.world;
  remnants.set((await recordFor(100, before)).remnant!, () => null);
  const app = await restart(before);
  expect(told(app)).toEqual(['The interrupted recording could not be kept']);
  expect(remnants.size).toBe(0);
  expect(told(await restart(app))).toEqual([]);
});

test('with the disk full, a remnant waits for a later start and does not hold up the editor', async () => {
  const before = await startBoard();
  const { world } = before.device.media;
  await recordFor(3000, before);
  world.diskFull = true;
  const full = await restart(before);
  expect(full.storageProblem.getState()).not.toBeNull();
  expect(full.phrases.takes.rescuing.getState()).toBe(false);
  world.diskFull = false;
  expect(told(await restart(full))).toEqual(['Your interrupted recording was kept']);
});

test('another space neither gets nor removes the take, and one that saves nothing leaves no remnant', async () => {
  const app = await startBoard();
  await recordFor(3000, app);
  const db = await openDatabase(await app.device.sqlite.open('other.db'));
  const other = await createRuntime(app, { ...app.space, name: 'other', db });
  const unsaved = await createRuntime(app, {
    ...app.space,
    name: 'unsaved',
    db: unsavedDatabase(),
    durable: false,
  });
  await recordFor(120_000, { ...unsaved, clock: app.clock });
  expect([await other.media.keys(), told(app)]).toEqual([[], []]);
  expect(app.device.media.world.remnants.size).toBe(1);
  expect(await (await restart(app)).media.keys()).toHaveLength(1);
});
