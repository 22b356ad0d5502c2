import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { living, restoring } from '@/services/library';
import { boardOf } from '@/services/phrases';
import { addingStarters, STARTER_SETS } from '@/services/phrases/starters';
import { THEME_NAMES } from '@/types/enums';
import { addCategory, anyCategory, anyWords, backUp, bring, everythingIn } from '@test/backup';
import { clip, picture, releasedBackup, zipOf } from '@test/packages';
import { startRuntime } from '@test/runtime';

import { writeBackup } from '.';

const phrasesIn = (app) => boardOf(app.library.store.getState()).flatMap(({ phrases }) => phrases);
const edit = (app, { id }, fields, options?) => app.library.save([{ kind: 'phrase', id, fields }], options);

async function say(app, text) {
  await app.history.add(text, 'en');
  await app.prediction.learn(text, 'en');
  await app.clock.advance(1);
}

async function withPhrases(...phrases) {
  const app = await startRuntime();
  await addCategory(app, { name: 'Food', phrases });
  return app;
}

test('backup then restore gives a fresh install the same data, and restoring twice changes nothing', async () => {
  const life = fc.record({
    categories: fc.array(anyCategory, { maxLength: 2 }),
    said: fc.array(fc.oneof(anyWords, fc.lorem()), { maxLength: 3 }),
    note: anyWords,
    theme: fc.constantFrom(...THEME_NAMES),
  });
  await fc.assert(
    fc.asyncProperty(life, async ({ categories, said, note, theme }) => {
      const [from, to] = [await startRuntime(), await startRuntime()];
      const { uuid } = from.device.crypto;
      for (const category of categories) await addCategory(from, category);
      for (const text of said) await say(from, text);
      const drawingKey = await from.media.add({ bytes: picture(note), type: 'image/png' });
      await from.library.save([
        { kind: 'note', id: uuid(), fields: { text: note, drawingKey } },
        {
          kind: 'substitution',
          id: uuid(),
          fields: { use: 'abbreviation', lang: 'en', from: 'n', to: note },
        },
        { kind: 'shortcut', id: 'draw', fields: { enabled: true, order: 1 } },
        { kind: 'appearance', id: 'appearance', fields: { theme } },
      ]);

      const file = await backUp(from);
      for (let time = 0; time < 2; time++) {
        await bring(to, file);
        expect(await everythingIn(to)).toEqual(await everythingIn(from));
      }
    }),
    { numRuns: 25 },
  );
});

describe('restoring merges', () => {
  test('deleted phrases revive, later edits and additions stay, and the larger count wins', async () => {
    const app = await withPhrases(
      { text: 'Tea', audio: 1 },
      { text: 'Toast', useCount: 5 },
      { text: 'Jam', useCount: 1 },
    );
    await say(app, 'tea');
    const file = await backUp(app);
    const [tea, toast, jam] = phrasesIn(app);
    await edit(app, tea, { deleted: true });
    await edit(app, toast, { text: 'Brown toast', useCount: 2 });
    await edit(app, jam, { useCount: 8 }, { keepStamp: true });
    await say(app, 'more tea');
    const deletedAt = app.library.store.getState().phrase.get(tea.id).updatedAt;

    await bring(app, file);
    expect(phrasesIn(app)).toMatchObject([
      { text: 'Tea', audioKey: tea.audioKey },
      { text: 'Brown toast', useCount: 5 },
      { text: 'Jam', useCount: 8 },
    ]);
    expect(phrasesIn(app)[0].updatedAt).toBeGreaterThan(deletedAt);
    const { history, learned } = await everythingIn(app);
    expect(history).toHaveLength(2);
    expect(learned).toContainEqual(expect.objectContaining({ context: '', word: 'tea', count: 2 }));
  });

  test('a phrase edited since is left and listed, and the backup’s can be taken without losing it', async () => {
    const app = await withPhrases({ text: 'Tea' }, { text: 'Toast' });
    const file = await backUp(app);
    await edit(app, phrasesIn(app)[0], { text: 'Coffee' });
    await edit(app, phrasesIn(app)[1], { order: 9 });

    const { differences } = (await bring(app, file)).report;
    expect(differences).toMatchObject([{ record: { text: 'Tea' }, fields: ['text'] }]);
    await app.library.save(restoring(differences, app.library.store.getState(), app.device.crypto.uuid));
    expect(phrasesIn(app)[0].text).toBe('Tea');
    expect(await app.phrases.recentlyDeleted.list()).toMatchObject([{ record: { text: 'Coffee' } }]);
  });

  test('words that a later backup replaces can be restored, and other edits here stay', async () => {
    const [from, to] = [await withPhrases({ text: 'Tea' }), await startRuntime()];
    await bring(to, await backUp(from));
    await edit(to, phrasesIn(to)[0], { text: 'Mint tea', label: 'Cuppa' });
    await from.clock.advance(1000);
    await edit(from, phrasesIn(from)[0], { text: 'Green tea' });

    await bring(to, await backUp(from));
    expect(phrasesIn(to)).toMatchObject([{ text: 'Green tea', label: 'Cuppa' }]);
    expect((await to.phrases.recentlyDeleted.list()).map(({ record }) => record.text)).toContain('Mint tea');
  });

  test('starter phrases that were added on both devices do not double, and gain their recordings', async () => {
    const [from, to] = [await startRuntime(), await startRuntime()];
    for (const { library, i18n } of [from, to])
      await library.save(addingStarters([], [STARTER_SETS[0]], { lang: 'en', t: i18n.t, uuid: randomUUID }));
    const audioKey = await from.media.add({ bytes: clip(1), type: 'audio/wav' });
    await edit(from, phrasesIn(from)[0], { audioKey });
    const file = await backUp(from);

    for (const phrases of [1, 0])
      expect((await bring(to, file)).report).toMatchObject({ phrases, differences: [] });
    const shown = (app) => phrasesIn(app).map(({ text, audioKey }) => [text, audioKey]);
    expect([shown(to), to.library.store.getState().category.size]).toEqual([shown(from), 1]);
  });

  test.each(['a backup', 'Recently deleted'])(
    'a tile from %s takes no other tile’s place',
    async (source) => {
      const [first, second] = [0, 1].map((column) => ({ row: 0, column }));
      const app = await withPhrases(
        { text: 'Tea', position: first },
        { text: 'Jam', position: second },
        { text: 'Egg' },
      );
      const file = await backUp(app);
      const [tea, jam, egg] = phrasesIn(app);
      for (const phrase of [tea, jam]) await edit(app, phrase, { deleted: true });
      await edit(app, egg, { position: first });

      const { restore, list } = app.phrases.recentlyDeleted;
      await (source === 'a backup' ? bring(app, file) : restore(await list()));
      expect(phrasesIn(app).map(({ position }) => position)).toEqual([null, second, first]);
    },
  );

  test('a pinned reply stays one when the backup has its twin', async () => {
    const [from, to] = [
      await withPhrases({ text: 'Aye' }),
      await withPhrases({ text: 'Aye', reply: 'yes', pinOrder: 1 }),
    ];
    await bring(to, await backUp(from));
    expect(phrasesIn(to)).toMatchObject([{ reply: 'yes', pinOrder: 1 }]);
  });

  test('the same words in another tone of voice are added beside those here', async () => {
    const [warm, cross] = ['warm', 'cross'].map((label, audio) => ({ text: 'Thank you', label, audio }));
    const [from, to] = [await withPhrases(warm, cross), await withPhrases(cross)];
    expect((await bring(to, await backUp(from))).report).toMatchObject({ differences: [] });
    expect(
      phrasesIn(to)
        .map(({ label }) => label)
        .sort(),
    ).toEqual(['cross', 'warm']);
  });

  test('of two backups the later edit wins, in either order', async () => {
    const from = await withPhrases({ text: 'Tea' });
    const early = await backUp(from);
    await edit(from, phrasesIn(from)[0], { text: 'Green tea' });
    const late = await backUp(from);
    for (const files of [
      [early, late],
      [late, early],
    ]) {
      const to = await startRuntime();
      await to.clock.advance(60_000);
      for (const file of files) await bring(to, file);
      expect(phrasesIn(to)).toEqual(phrasesIn(from));
    }
  });

  test("the backup's languages replace those chosen while onboarding the new device", async () => {
    const [from, to] = [await startRuntime(), await startRuntime()];
    await from.library.saveSettings('profile', { secondaryLang: 'sv' }, { keepStamp: true });
    await to.library.saveSettings('profile', { secondaryLang: null }, { keepStamp: true });
    await bring(to, await backUp(from));
    expect(to.library.settings('profile').secondaryLang).toBe('sv');
  });

  test.each([
    [true, 'dark'],
    [false, 'lowVision'],
  ])('settings changed since the backup are replaced only if the user says so: %s', async (answer, theme) => {
    const app = await startRuntime();
    await app.library.saveSettings('appearance', { theme: 'dark' });
    const file = await backUp(app);
    await app.library.saveSettings('appearance', { theme: 'lowVision' });
    await bring(app, file, { wantsOlderSettings: async () => answer });
    expect(app.library.settings('appearance').theme).toBe(theme);
  });
});

test('restored access settings and switch keys are on trial, and go back unless confirmed', async () => {
  const [from, to] = [await startRuntime(), await startRuntime()];
  await from.library.saveSettings('access', { scanEnabled: true });
  await from.access.propose({ keys: { ...from.access.method.getState().keys, first: 'Digit1' } });
  from.access.keep();

  await bring(to, await backUp(from));
  expect(to.access.method.getState()).toMatchObject({
    options: { scanEnabled: true },
    keys: { first: 'Digit1' },
  });
  await to.clock.advance(60_000);
  expect(to.access.method.getState()).toMatchObject({
    options: { scanEnabled: false },
    keys: { first: 'Space' },
  });
});

test('a backup brings the method in force, and not a change that was turned down', async () => {
  const [from, to] = [await startRuntime(), await startRuntime()];
  from.access.adopt({ scanEnabled: true, callBy: 'hold' });
  await from.clock.advance(1000);
  await from.library.saveSettings('access', { scanEnabled: false, pointerEnabled: true });
  from.access.goBack();

  await bring(to, await backUp(from));
  to.access.keep();
  await to.clock.advance(1000);
  await to.close();
  const { access, library } = await startRuntime(to);
  expect([access.method.getState(), access.trial.getState()]).toEqual([from.access.method.getState(), null]);
  expect(library.settings('access')).toEqual(from.library.settings('access'));
});

test('a backup holds no secret', async () => {
  const app = await withPhrases({ text: 'Toast' });
  await app.device.secrets.set('token', 'a-secret-token');
  const written = await (await backUp(app)).text();
  expect(written).toContain('Toast');
  expect(written).not.toContain('a-secret-token');
});

test('a recording that has not reached the device is counted, and its phrase is kept', async () => {
  const [from, to] = [await withPhrases({ text: 'Tea' }), await startRuntime()];
  await edit(from, phrasesIn(from)[0], { audioKey: 'a'.repeat(64) });
  expect(await writeBackup({ ...from, ...from.backup }, {})).toMatchObject({ missingMedia: 1 });
  expect(await bring(to, await backUp(from))).toMatchObject({ report: { phrases: 1, missingMedia: 1 } });
});

test('a backup from a newer release is refused, and says why', async () => {
  const file = await zipOf({ 'unzipped/sayleaf-backup.json': '{"format":"sayleaf-backup","version":3}' });
  expect(await bring(await startRuntime(), file)).toEqual({
    kind: 'refused',
    refusal: { reason: 'newer_backup' },
  });
});

// The fixture was written by release 1.0. Never write it again: add another for each new version.
test('a backup of format version 1 restores whole', async () => {
  const app = await startRuntime();
  const file = releasedBackup('version-1.zip');
  expect(await bring(app, file)).toMatchObject({ kind: 'restored', report: { missingMedia: 0 } });

  const all = await everythingIn(app);
  expect(living(all.category)).toMatchObject([{ name: 'Mum’s "best" 🍵', icon: '1F37D' }]);
  expect(phrasesIn(app)).toMatchObject([
    { text: 'I\'d say "yes" 👍🏽', label: 'Yes', useCount: 3, audioKey: expect.any(String) },
    { text: 'أريد ماء، من فضلك', label: null, lang: 'ar', imageKey: expect.any(String) },
    { text: '', label: 'Laugh' },
  ]);
  expect(living(all.note)).toMatchObject([{ text: "Ask about 'the dose'\nسؤال 💊" }]);
  expect(living(all.substitution)).toMatchObject([{ from: 'ily', to: 'I love you ❤️' }]);
  expect(living(all.shortcut)).toMatchObject([{ id: 'notes', enabled: true }]);
  expect(Object.keys(all.media)).toHaveLength(4);
  expect(all.history).toMatchObject([{ text: "I'm thirsty 🥛" }]);
  expect(all.learned).toContainEqual(expect.objectContaining({ word: 'thirsty', count: 1 }));
  expect(app.library.settings('profile').secondaryLang).toBe('ar');
  expect(app.library.settings('appearance').theme).toBe('dark');
  expect(app.library.settings('typing').clearAfterSpeaking).toBe(true);
  expect(app.library.settings('access').repeatGuardMs).toBe(500);
});

test('a backup of format version 2 restores whole', async () => {
  const app = await startRuntime();
  const file = releasedBackup('version-2.zip');
  expect(await bring(app, file)).toMatchObject({ kind: 'restored', report: { missingMedia: 0 } });

  const all = await everythingIn(app);
  const mixed = { text: 'Please call mormor', stretches: expect.stringContaining('en:12 sv:6') };
  const tea = phrasesIn(app).at(-1);
  expect(phrasesIn(app)).toMatchObject([
    { opensCategoryId: tea.categoryId, opensOnly: true, position: { row: 0, column: 2 } },
    { ...mixed, urgent: 'help' },
    { label: 'Och aye', reply: 'yes' },
    { pinOrder: 0, trim: { audioKey: tea.audioKey, startMs: 200, endMs: 900 } },
  ]);
  expect(living(all.shortcut)).toMatchObject([{ id: 'loudness' }]);
  expect(all.history).toMatchObject([mixed, { text: 'Tea', phraseId: tea.id }]);
  expect(app.talk.held.store.getState()).toMatchObject([{ message: { text: 'I was saying ' } }]);
  expect(app.prediction.isWithheld('Zebulon', 'en')).toBe(true);
  expect(app.library.settings('profile')).toMatchObject({
    languageRates: { sv: 0.7 },
    speechPitch: 1.2,
    speechVolume: 0.6,
  });
  expect(app.access.method.getState()).toMatchObject({
    options: { pointerEnabled: true, pointerSelect: 'switch', callBy: 'hold', callHoldMs: 4000 },
    keys: { first: 'KeyA' },
  });
});

test('a pasted NUL costs a message no words, and does not spoil the backup', async () => {
  const app = await startRuntime();
  await app.history.add('\0Call\0 the nurse', 'en');
  await app.history.add('\0', 'en');
  const fresh = await startRuntime();
  expect(await bring(fresh, await backUp(app))).toMatchObject({ kind: 'restored' });
  expect(await fresh.history.list()).toMatchObject([{ text: 'Call the nurse' }]);
});

test('a held message is backed up without its Undo, and is not doubled by a restore', async () => {
  const app = await startRuntime();
  app.talk.insert('A secret');
  app.talk.writer.edit({ type: 'clear' });
  app.talk.insert('I was saying');
  app.talk.held.hold();
  expect(JSON.stringify(await app.backup.personal.collect())).not.toContain('secret');
  for (const device of [app, await startRuntime()]) {
    await bring(device, await backUp(app));
    expect(device.talk.held.store.getState()).toMatchObject([{ message: { text: 'I was saying ' } }]);
  }
});
