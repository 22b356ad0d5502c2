import { clip, startBoard } from '@test/phrases';
import { expect, test } from 'vitest';

import type { Phrase } from '@/types/records';

import { deletingCategory } from './edits';

async function start() {
  const app = await startBoard();
  const { tiles, trail } = app.phrases;
  const [core, drinks] = [await app.addCategory('Core'), await app.addCategory('Drinks')];
  await app.library.save([{ kind: 'category', id: core, fields: { addsToMessage: true } }]);
  async function tap(...phrases: Phrase[]) {
    for (const phrase of phrases) {
      tiles.select(phrase, trail.current() ?? undefined);
      await app.clock.advance(1000);
    }
  }
  return {
    ...app,
    ...{ tiles, trail, core, drinks, tap },
    link: (from: string, to: string) =>
      app.addPhrase(from, { text: 'Go', opensCategoryId: to, opensOnly: true }),
    remove: (id: string) =>
      app.library.save(
        deletingCategory(
          app.board().find((it) => it.id === id)!,
          'keep',
        ),
      ),
    message: () => app.talk.writer.store.getState().message.text,
    said: () => app.device.sound.said.map(({ text }) => text),
  };
}

test('"I want more juice" takes its words, one tile to open Drinks, and Speak', async () => {
  const app = await start();
  await app.library.save([{ kind: 'category', id: app.drinks, fields: { addsToMessage: true } }]);
  app.trail.showing(app.core);
  for (const text of ['I', 'want', 'more']) await app.tap(await app.addPhrase(app.core, { text }));
  await app.tap(await app.link(app.core, app.drinks), await app.addPhrase(app.drinks, { text: 'juice' }));
  await Promise.all([app.talk.speak(), app.clock.advance(2000)]);
  expect(app.said()).toEqual(['I want more juice']);
});

test('a category that speaks still does within a sentence, and leaves the message alone outside one', async () => {
  const app = await start();
  const help = await app.addPhrase(app.drinks, { text: 'Help' });
  app.trail.showing(app.drinks);
  await app.tap(help);
  expect([app.said(), app.message()]).toEqual([['Help'], '']);
  app.trail.showing(app.core);
  await app.tap(await app.link(app.core, app.drinks), help);
  expect([app.said(), app.message()]).toEqual([['Help', 'Help'], 'Help ']);
});

test('words that lead to a category of words begin the sentence', async () => {
  const app = await start();
  app.trail.showing(app.drinks);
  await app.tap(await app.addPhrase(app.drinks, { text: 'It hurts in my', opensCategoryId: app.core }));
  await app.tap(await app.addPhrase(app.core, { text: 'arm' }));
  expect(app.message()).toBe('It hurts in my arm ');
});

test('a word found by search speaks, and a recording without words plays in a sentence', async () => {
  const app = await start();
  await app.tap(await app.addPhrase(app.core, { text: 'more' }));
  app.trail.showing(app.core);
  await app.tap(await app.addPhrase(app.core, { audioKey: await app.media.add(clip('laugh')) }));
  expect([app.said(), app.device.sound.played.length, app.message()]).toEqual([['more'], 1, '']);
});

test('a bounce adds a word once, and Delete takes back whole tiles and then typed words', async () => {
  const app = await start();
  const [hurts, arm] = [
    await app.addPhrase(app.core, { text: 'it hurts in my' }),
    await app.addPhrase(app.core, { text: 'left arm' }),
  ];
  app.talk.insert('Mum today');
  for (const phrase of [hurts, arm, arm]) app.tiles.select(phrase, app.core);
  const messages = [app.message()];
  for (let presses = 0; presses < 3; presses++) {
    app.tiles.deleteLast();
    messages.push(app.message());
  }
  expect(messages).toEqual([
    'Mum today it hurts in my left arm ',
    'Mum today it hurts in my ',
    'Mum today ',
    'Mum ',
  ]);
});

test('Back retraces the way past a deleted category, and a loop does not lengthen it', async () => {
  const app = await start();
  const hot = await app.addCategory('Hot');
  const round = [
    await app.link(app.core, app.drinks),
    await app.link(app.drinks, hot),
    await app.link(hot, app.core),
  ];
  app.trail.showing(app.core);
  await app.tap(...round, ...round.slice(0, 2));
  expect([hot, app.drinks, app.core].map(app.trail.before)).toEqual([app.drinks, app.core, null]);
  await app.remove(app.drinks);
  expect(app.trail.before(hot)).toBe(app.core);
});

test('a tile whose category is deleted keeps its own words, and never says its name for them', async () => {
  const app = await start();
  const worded = await app.addPhrase(app.drinks, { text: 'It hurts', opensCategoryId: app.core });
  const wordless = await app.link(app.drinks, app.core);
  await app.remove(app.core);
  app.trail.showing(app.drinks);
  await app.tap(worded, wordless);
  expect([app.said(), app.trail.current()]).toEqual([['It hurts'], app.drinks]);
  expect(app.notices.store.getState().latest?.text).toBe('This tile’s category is not on the board.');
});
