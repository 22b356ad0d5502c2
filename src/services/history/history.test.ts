import { millisecondsInDay as DAY } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { historyEntrySchema } from '@/types/history';
import { UNSORTED_ID } from '@/types/records';
import { settle } from '@test/fakes/clock';
import { startRuntime } from '@test/runtime';

async function startWith(...texts) {
  const app = await startRuntime();
  for (const text of texts) await app.history.add(text, 'en');
  const found = async (search?) => (await app.history.list({ search })).map(({ text }) => text);
  const learned = async () =>
    (await app.prediction.listWords('en')).map(({ word }) => word.toLowerCase()).sort();
  return { ...app, found, learned };
}

describe('history', () => {
  it('lists the newest first, in pages, and knows the last message after a restart', async () => {
    const app = await startWith('One', '  ', 'Two ', 'Three');
    const { history } = await startRuntime(app);
    expect(history.store.getState().last.text).toBe('Three');
    expect(await history.list({ limit: 2, offset: 1 })).toMatchObject([{ text: 'Two' }, { text: 'One' }]);
  });

  it('groups a page by day, and falls back to the last page when asked for one that has gone', async () => {
    const { history, clock } = await startWith('One', 'Two');
    await clock.advance(DAY);
    for (const text of ['Three', 'Four']) await history.add(text, 'en');
    expect([await history.count(), await history.count('t')]).toEqual([4, 2]);
    const first = await history.page({ search: '', page: 0, pageSize: 3 });
    expect(first).toMatchObject({ days: [[{ text: 'Four' }, { text: 'Three' }], [{ text: 'Two' }]] });
    expect(await history.page({ search: '', page: 5, pageSize: 3 })).toMatchObject({
      page: 1,
      days: [[{ text: 'One' }]],
    });
  });

  it('searches for every word, whatever its capitals and accents, and takes no character as a wildcard', async () => {
    const { found, history } = await startWith('Un CAFÉ noir', 'Привет', "100% it's_me", '我要喝水');
    expect(await found('noir cafe')).toEqual(['Un CAFÉ noir']);
    expect(await found('привет')).toEqual(['Привет']);
    expect(await found('喝')).toEqual(['我要喝水']);
    for (const search of ['%', '_', 'it’s']) expect(await found(search)).toEqual(["100% it's_me"]);
    expect(await history.page({ search: 'x '.repeat(5000), page: 0, pageSize: 5 })).toMatchObject({
      days: [],
      empty: false,
    });
  });

  it('gives back any text through a backup, however often it is merged', async () => {
    const texts = fc
      .sample(fc.string({ unit: 'grapheme' }), 200)
      .map((text) => `"${text.replaceAll('\0', '')}'`);
    const entries = await (await startWith(...texts, '007', 'null')).history.exportAll();
    expect(entries.map(({ text }) => text)).toEqual([...texts, '007', 'null']);
    const { history } = await startWith();
    await history.merge(historyEntrySchema.array().parse(JSON.parse(JSON.stringify(entries))));
    await history.merge(entries);
    expect(await history.exportAll()).toEqual(entries);
  });

  it('stores and suggests nothing while paused, but can still repeat the message', async () => {
    const app = await startWith('Before');
    await app.library.saveSettings('typing', { learningPaused: true });
    await app.history.add('A secret', 'en');
    expect(app.history.store.getState().last.text).toBe('A secret');
    expect([await app.found(), app.history.suggest('A s', 'en')]).toEqual([['Before'], null]);
    expect((await startRuntime(app)).history.store.getState().last.text).toBe('Before');
  });

  it('forgets what a deleted message taught only when asked to', async () => {
    const { history, prediction, learned } = await startWith('kept words', 'secret words');
    for (const text of ['kept words', 'secret words']) await prediction.learn(text, 'en');
    const [secret, kept] = await history.list();
    await history.remove(secret, { forget: true });
    await history.remove(secret, { forget: true });
    expect([history.store.getState().last, history.suggest('sec', 'en')]).toEqual([kept, null]);
    await history.remove(kept);
    await history.add('kept words', 'en', { taught: false });
    await history.remove(history.store.getState().last, { forget: true });
    await history.clear();
    expect(await learned()).toEqual(['kept', 'words']);
    await history.clear({ forget: true });
    expect([await learned(), history.store.getState().last]).toEqual([[], null]);
  });
});

describe('the sentence suggestion', () => {
  it('needs something typed and something to add, in the same language', async () => {
    const { history, library } = await startWith('I want tea.', 'I want tea.');
    expect(history.suggest('i  W', 'en')).toMatchObject({ text: 'want tea.', replaces: 1 });
    for (const typed of ['', ' ', 'want', 'I want tea']) expect(history.suggest(typed, 'en')).toBeNull();
    expect(history.suggest('I', 'sv')).toBeNull();
    await library.saveSettings('typing', { suggestSentences: false });
    expect(history.suggest('I w', 'en')).toBeNull();
  });

  it('goes by frequency, then lets old habits fade, also after a restart', async () => {
    const app = await startWith('I want tea', 'I want tea', 'I want tea', 'I want coffee', 'I want coffee');
    expect(app.history.suggest('I', 'en').text).toBe('want tea');
    await app.clock.advance(30 * DAY);
    for (let times = 0; times < 2; times++) await app.history.add('I want juice', 'en');
    for (const { history } of [app, await startRuntime(app)]) {
      // The first question starts the reading of earlier messages.
      history.suggest('', 'en');
      await settle();
      expect(['I', 'I want c'].map((typed) => history.suggest(typed, 'en').text)).toEqual([
        'want juice',
        'coffee',
      ]);
    }
  });

  it('keeps apart the letters that the language keeps apart', async () => {
    const { history } = await startWith();
    for (let times = 0; times < 2; times++) {
      await history.add('Är du här?', 'sv');
      await history.add('Écoute-moi', 'fr');
    }
    expect([
      history.suggest('a', 'sv'),
      history.suggest('ä', 'sv').text,
      history.suggest('ec', 'fr').text,
    ]).toEqual([null, 'Är du här?', 'Écoute-moi']);
  });

  it('offers saved phrases until they are deleted', async () => {
    const { history, library, device } = await startWith();
    const phrase = { kind: 'phrase', id: device.crypto.uuid() };
    await library.save([
      { ...phrase, fields: { categoryId: UNSORTED_ID, text: 'Please turn me', lang: 'en', order: 0 } },
    ]);
    expect(history.suggest('Pl', 'en').text).toBe('Please turn me');
    await library.save([{ ...phrase, fields: { deleted: true } }]);
    expect(history.suggest('Pl', 'en')).toBeNull();
  });
});
