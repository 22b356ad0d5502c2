import { expect, test } from 'vitest';

import { encodeWav, readWav } from '@/lib/wav';
import { boardOf } from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';
import { backUp, bring } from '@test/backup';
import { clip, startBoard } from '@test/phrases';

import { createBanking } from './banking';
import { createSources } from './sources';

async function start(earlier?) {
  await earlier?.close();
  const app = await startBoard(earlier);
  const [banking, sources] = [createBanking(app), createSources(app)];
  return {
    ...app,
    banking,
    sources,
    begin: (...texts) => banking.begin('list', sources.list(texts, 'en')),
    /** A second of voice between two of silence. */
    async record(peak = 0.4) {
      const file = {
        type: 'audio/wav',
        bytes: encodeWav(new Float32Array(3000).fill(peak, 1000, 2000), 1000),
      };
      const take = { file, waveform: { ms: 3000, levels: [] }, readings: [] };
      return banking.saveTake(banking.draft(), await app.media.add(file), take);
    },
    async hear(saying) {
      await Promise.all([saying, app.clock.advance(3000)]);
      const played = app.device.sound.played.at(-1)!;
      return 'wav' in played ? readWav(played.wav)?.length : 'the whole file';
    },
    tiles: () =>
      boardOf(app.library.store.getState()).map(({ category, phrases }) => [
        category?.name,
        ...phrases.map(({ text }) => text),
      ]),
  };
}

const textsOf = (lines) => lines.map(({ text }) => text);

test('each take is a phrase at once, and a sitting goes on after a restart with the lines that were skipped', async () => {
  const before = await start();
  await before.begin('One', 'Two', 'Three');
  await before.record();
  await before.banking.goTo(2);
  const app = await start(before);
  expect(app.banking.progress()).toMatchObject({ at: 2, left: 2, next: null });
  await app.record(0.5);
  await app.banking.finish();
  expect(app.banking.draft().text).toBe('Two');
  await app.record(0.6);
  await app.banking.finish();
  expect(app.tiles()).toEqual([['My voice', 'One', 'Three', 'Two']]);
  expect(app.banking.progress().lines).toEqual([]);
});

test('a tile and a message play the trimmed take, from a whole file, until the recording is changed', async () => {
  const app = await start();
  await app.begin('I love you');
  await app.record();
  const phrase = app.banking.draft();
  expect(readWav((await app.media.read(phrase.audioKey!))!.bytes)?.length).toBe(3000);
  expect(await app.hear(app.phrases.say(phrase))).toBe(1500);
  expect(await app.hear(app.talk.say({ text: 'Sit down. I love you.', lang: 'en' }))).toBe(1500);

  // Release 1.0.0 knows of no trim, and leaves it where it is.
  const audioKey = await app.media.add({ type: 'audio/wav', bytes: encodeWav(new Float32Array(4000), 1000) });
  await app.library.save([{ kind: 'phrase', id: phrase.id, fields: { audioKey } }]);
  expect(await app.hear(app.phrases.say(app.phraseWith(phrase.id)))).toBe('the whole file');
});

test('a silent take replaces nothing, and a replaced take can be restored with its trim', async () => {
  const app = await start();
  await app.begin('Hello');
  await app.record();
  const { audioKey, trim } = app.banking.draft();
  expect(await app.record(0)).toBe('silent');
  expect(app.banking.draft().audioKey).toBe(audioKey);
  expect(await app.record(0.02)).toBe('quiet');
  await app.phrases.recentlyDeleted.restore(await app.phrases.recentlyDeleted.list());
  expect(app.banking.draft()).toMatchObject({ audioKey, trim });
});

test('words that are a phrase already are recorded into it, and are then offered no more', async () => {
  const app = await start();
  const own = await app.addPhrase(UNSORTED_ID, { text: 'i love you!' });
  await app.addPhrase(UNSORTED_ID, { text: 'Tea', useCount: 9 });
  await app.addPhrase(UNSORTED_ID, { text: 'Good morning.', audioKey: await app.media.add(clip('morning')) });
  expect(textsOf(app.sources.unrecorded())).toEqual(['Tea', 'i love you!']);
  await app.banking.begin('script', await app.sources.script('en'));
  expect(app.banking.progress().left).toBe(39);
  await app.record();
  expect(app.phraseWith(own.id).audioKey).not.toBeNull();
  expect(textsOf(app.sources.unrecorded())).toEqual(['Tea']);
  expect(await app.sources.script('en')).toHaveLength(38);
});

test('what is said most often comes first, and leaves the sitting when it is deleted from History', async () => {
  const app = await start();
  for (const text of ['Private', 'Suction', 'Once', 'Suction', 'Private', 'Suction'])
    await app.history.add(text, 'en');
  await app.banking.begin('frequent', await app.sources.frequent());
  expect(textsOf(app.banking.progress().lines)).toEqual(['Suction', 'Private']);
  await app.history.remove((await app.history.list({ wording: 'Private' }))[0]);
  expect(textsOf(app.banking.progress().lines)).toEqual(['Suction']);
});

test('a line can be reworded before and after its take', async () => {
  const app = await start();
  await app.begin('Hello');
  await app.banking.reword(app.banking.draft().id, { text: 'Hiya', lang: 'en' });
  await app.record();
  expect(app.tiles()).toEqual([['My voice', 'Hiya']]);
  const rewording = app.banking.reword(app.banking.draft().id, { text: 'Hiya, love', lang: 'en' });
  await app.clock.advance(0);
  app.dialogs.store.getState().open[0].answer(null);
  await rewording;
  expect(app.talk.isRecorded({ text: 'Hiya, love', lang: 'en' })).toBe(true);
});

test('a take that a kill cut short is kept with its words, and does not come back over the next one', async () => {
  const before = await start();
  await before.begin('Good night');
  const take = await before.phrases.takes.start(before.banking.draft);
  await before.clock.advance(2000);
  if (take !== 'denied') take.decibels();
  const app = await start(before);
  await app.clock.advance(5000);
  expect(app.keptDrafts.store.getState()).toMatchObject([
    { edited: { text: 'Good night', waveform: { ms: 2000 } } },
  ]);
  await app.record();
  expect(app.keptDrafts.store.getState()).toEqual([]);
  expect(await app.phrases.recentlyDeleted.list()).toMatchObject([{ record: { waveform: { ms: 2000 } } }]);
});

test('a pasted list is in a backup with its place, and a restore adds it once to a list under way', async () => {
  const [lost, fresh, busy] = [await start(), await start(), await start()];
  await lost.begin('One', 'Two');
  await lost.record();
  await lost.banking.goTo(1);
  await busy.begin('Mine');
  for (const app of [fresh, busy, busy]) await bring(app, await backUp(lost));
  expect(fresh.banking.progress()).toMatchObject({
    lines: [{ text: 'One' }, { text: 'Two' }],
    at: 1,
    left: 1,
  });
  expect(busy.banking.progress()).toMatchObject({
    lines: [{ text: 'Mine' }, { text: 'One' }, { text: 'Two' }],
    at: 0,
  });
});
