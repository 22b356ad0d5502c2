import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { unsavedDatabase } from '@/db/database';
import { ngramSchema } from '@/types/ngram';
import { settle } from '@test/fakes/clock';
import { shippedPack, testPrediction } from '@test/prediction';
import { startRuntime } from '@test/runtime';

describe('learning', () => {
  test('acceptance check 2: a habit goes first, with or without the space', async () => {
    const { learn, predict } = await testPrediction();
    const first = (before) => predict({ lang: 'en', before, count: 4 })[0];
    await learn('I want tea', 'en');
    await learn('I want tea', 'en');
    expect(first('I want').word).not.toBe('tea');
    await learn('I want tea', 'en');
    expect(first('I want ')).toEqual({ word: 'tea', replaces: 0 });
    expect(first('I want')).toEqual({ word: 'tea', replaces: 0 });
    expect(first('I want t')).toEqual({ word: 'tea', replaces: 1 });
    expect(first('I want s').word).toMatch(/^s/);
  });

  test('a word with only half of the share is no habit', async () => {
    const { learn, chips } = await testPrediction();
    for (let times = 0; times < 3; times++) await learn('I want tea. I want soup.', 'en');
    expect(chips('I want')).not.toContain('tea');
    expect(chips('I want ')).toEqual(expect.arrayContaining(['to', 'tea', 'soup']));
  });

  test('a name that ends a message is offered after a restart, until it is forgotten', async () => {
    const before = await testPrediction();
    await before.learn('Please ring Xanthippe', 'en');
    const { chips, forget, db } = await testPrediction(['en'], { db: before.db });
    expect(chips('Where is xa')[0]).toBe('Xanthippe');
    await forget('Xanthippe', 'en');
    expect(chips('Please ring xa')).not.toContain('Xanthippe');
    expect((await testPrediction(['en'], { db })).chips('xa')).not.toContain('Xanthippe');
  });

  test('a forgotten word is not kept as context either', async () => {
    const { learn, forget, exportNGrams } = await testPrediction();
    await learn('Ask Zorba about lunch', 'en');
    await forget('zorba', 'en');
    const kept = JSON.stringify(await exportNGrams());
    expect(kept).toContain('lunch');
    expect(kept).not.toMatch(/zorba/i);
  });

  test('nothing leaks between languages', async () => {
    const { learn, chips, listWords, forgetAll } = await testPrediction(['en', 'sv']);
    const english = ['', 'jag vill ', 'kanel'].map((before) => chips(before));
    for (let times = 0; times < 3; times++) await learn('Jag vill kanelbulle', 'sv');
    expect(['', 'jag vill ', 'kanel'].map((before) => chips(before))).toEqual(english);
    expect(await listWords('en')).toEqual([]);
    await forgetAll('en');
    expect(chips('Jag vill ', 'sv')[0]).toBe('kanelbulle');
    await forgetAll();
    expect(chips('Jag vill ', 'sv')).not.toContain('kanelbulle');
  });

  test('a capital is kept where it made a name, and not from a shout or an opening', async () => {
    const { learn, chips } = await testPrediction();
    await learn('Please ask Will. Water now. I said STOP', 'en');
    expect(chips('Please ask wi')[0]).toBe('Will');
    expect(chips('I wi')[0]).toBe('will');
    expect(chips('some wat')[0]).toBe('water');
    expect(chips('I said sto')[0]).toBe('stop');
  });

  test('swearing is offered once it has been said', async () => {
    const { learn, chips } = await testPrediction();
    expect(chips('oh shi')).not.toContain('shit');
    await learn('Oh shit', 'en');
    expect(chips('oh shi')[0]).toBe('shit');
  });

  test('words are listed by use, and found whatever their accents', async () => {
    const { learn, listWords } = await testPrediction();
    await learn('Tea with Zoë. More tea.', 'en');
    expect((await listWords('en'))[0]).toMatchObject({ word: 'tea', count: 2 });
    expect(await listWords('en', 'OE')).toMatchObject([{ word: 'Zoë', count: 1 }]);
  });

  test('taking messages back leaves the counts and chips as they were', async () => {
    const { learn, unlearn, exportNGrams, chips } = await testPrediction();
    const part = fc.constantFrom('I', 'want', 'tea', 'Zorba', "don't", '.', '7', '🙂', 'x'.repeat(70));
    const messages = fc.array(fc.array(part).map((words) => words.join(' ')));
    const state = async () => [
      (await exportNGrams()).map(({ context, word, count }) => [context, word, count]),
      ['', 'I want', 'I want ', 'zor'].map((before) => chips(before)),
    ];
    await learn('I want tea', 'en');
    const before = await state();
    await fc.assert(
      fc.asyncProperty(messages, async (texts) => {
        for (const text of texts) await learn(text, 'en');
        ngramSchema.array().parse(await exportNGrams());
        await unlearn(texts.map((text) => ({ text, lang: 'en' })));
        expect(await state()).toEqual(before);
      }),
      { numRuns: 30 },
    );
  });

  test('a backup keeps the larger count, however often it is restored', async () => {
    const old = await testPrediction();
    await old.learn('Ring Zorba. Ring Zorba. Tea.', 'en');
    const { learn, mergeNGrams, listWords, chips } = await testPrediction();
    await learn('Tea. Tea. Tea. Ring.', 'en');
    await mergeNGrams(await old.exportNGrams());
    await mergeNGrams(await old.exportNGrams());
    const counts = Object.fromEntries((await listWords('en')).map(({ word, count }) => [word, count]));
    expect(counts).toEqual({ tea: 3, ring: 2, Zorba: 2 });
    expect(chips('Ring ')[0]).toBe('Zorba');
  });

  test('without storage, words are learned until the app closes', async () => {
    const { learn, chips } = await testPrediction(['en'], { db: unsavedDatabase() });
    await learn('Ring Zorba', 'en');
    expect(chips('zo')[0]).toBe('Zorba');
  });

  test('a failure to store or to read is not hidden', async () => {
    const broken = () => Promise.reject(new Error('disk full'));
    const db = { ...unsavedDatabase(), write: broken, getAllAsync: broken };
    const { learn, failures, chips } = await testPrediction(['en'], { db });
    await expect(learn('Ring Zorba', 'en')).rejects.toThrow('disk full');
    expect(failures).toHaveLength(1);
    expect(chips('')).toContain('I');
  });
});

describe('loading', () => {
  test('a message spoken while many pages load counts once', async () => {
    const first = await testPrediction();
    const names = Array.from({ length: 1200 }, (_, index) => `zq${index.toString(26)}x`);
    await first.learn(`${names.join(' ')}. We want tea.`, 'en');
    const { use, learn, chips } = await testPrediction([], { db: first.db });
    await Promise.all([use(['en']), learn('We want tea', 'en')]);
    expect(chips(`${names[1198]} `, 'en')[0]).toBe(names[1199]);
    expect(chips('We want', 'en')).not.toContain('tea');
    await learn('We want tea', 'en');
    expect(chips('We want', 'en')[0]).toBe('tea');
  });

  test.each([
    ['cannot be fetched', () => Promise.reject(new Error('offline'))],
    ['is a web page', async () => new TextEncoder().encode('<!doctype html><title>Sign in</title>')],
    ['is cut short', async () => (await shippedPack('en')).subarray(0, 500_000)],
  ])('a pack that %s leaves the own words, and is tried again', async (_, bad) => {
    const reads = [bad, shippedPack];
    const { store, learn, chips, use } = await testPrediction(['en'], {
      readPack: (lang) => reads.shift()(lang),
    });
    await learn('Ring Zorba', 'en');
    expect(store.getState().packs).toEqual({ en: 'failed' });
    expect(chips('Ring ')[0]).toBe('Zorba');
    await use(['en']);
    expect(store.getState().packs).toEqual({ en: 'ready' });
    expect(chips('')).toContain('I');
  });

  test('the user is told of a pack that failed, and it loads once there is a connection', async () => {
    const { device, clock, close } = await startRuntime();
    await close();
    device.readAsset = () => Promise.reject(new Error('offline'));
    const { prediction, notices } = await startRuntime({ device, clock });
    await clock.advance(0);
    expect(notices.store.getState().latest).toEqual({
      tone: 'problem',
      text: expect.stringContaining('suggestions'),
    });
    const file = await shippedPack('en');
    device.readAsset = async () => file;
    device.online.set(true);
    await settle();
    expect(prediction.store.getState().packs).toEqual({ en: 'ready' });
  });

  test.each([
    ['is fetched again', true, 'ready'],
    ['is never opened', false, 'failed'],
  ])('a pack with one wrong bit %s', async (_, mendable, status) => {
    const { device, clock, close } = await startRuntime();
    await close();
    const file = await shippedPack('en');
    const damaged = Uint8Array.from(file);
    damaged[50_000] ^= 1;
    device.readAsset = async (_file, options) => (mendable && options?.afresh ? file : damaged);
    const { prediction } = await startRuntime({ device, clock });
    await clock.advance(0);
    expect(prediction.store.getState().packs).toEqual({ en: status });
  });

  test('the app starts without waiting for a pack, and reads only the chosen one', async () => {
    const { device, clock, close } = await startRuntime();
    await close();
    const asked = [];
    device.readAsset = (file) => new Promise(() => asked.push(file));
    const { prediction } = await startRuntime({ device, clock });
    await clock.advance(0);
    expect(asked.filter((file) => file.includes('/packs/'))).toEqual([expect.stringMatching(/en\.pack$/)]);
    expect(prediction.store.getState().packs).toEqual({ en: 'loading' });
    expect(prediction.predict({ lang: 'en', before: 'he', count: 4 })).toEqual([]);
  });
});
