import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { listUnreadable, listUploaded, readPosition } from '@/db/repos/sync';
import { fingerprint } from '@/lib/records';
import { stretchesOf } from '@/lib/text';
import { everyRecord, living } from '@/services/library';
import { recordSchema } from '@/types/records';
import { fakeClock } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { clip, FIXTURES, picture } from '@test/packages';
import { startBoard } from '@test/phrases';
import { scratchFile } from '@test/scratchFile';
import { connect } from '@test/sqlite';

const WORDS = `It's "tea" 🍵 أريد شاي`;

/** The whole app on a copy of the file, which is never to be rewritten. */
async function startOn(release: string) {
  const copy = scratchFile('sayleaf.db');
  copyFileSync(join(FIXTURES, 'databases', `${release}.db`), copy);
  const clock = fakeClock();
  const device = fakeDevice(clock);
  device.sqlite.open = async () => connect(copy);
  const app = await startBoard({ clock, device });
  onTestFinished(app.close);
  expect([app.storageProblem.getState(), app.damage.getState()]).toEqual([null, null]);
  return app;
}

describe('the database that release 1.0.0 wrote', () => {
  test('gives back every kind of record, in the shape that the schemas now give', async () => {
    const { library, board } = await startOn('1.0.0');
    const tables = library.store.getState();
    expect(board()).toMatchObject([
      {
        category: { name: WORDS, icon: null },
        phrases: [
          { text: WORDS, label: null, audioKey: null, link: null, useCount: 3 },
          { text: '', label: WORDS, lang: 'ar', symbol: '1F375', color: '#C4DFF0', waveform: { ms: 1200 } },
        ],
      },
    ]);
    expect(living(tables.note)).toMatchObject([
      { text: `${WORDS}\n\\ second line`, drawingKey: null },
      { text: `Unsent: ${WORDS}`, lang: 'ar' },
    ]);
    expect(living(tables.substitution)).toMatchObject([{ from: 'tt', to: WORDS }]);
    expect(living(tables.shortcut)).toMatchObject([{ id: 'notes', enabled: true }]);
    expect(library.settings('profile')).toMatchObject({
      secondaryLang: 'ar',
      primaryVoiceId: null,
      speechRate: 0.8,
    });
    expect(library.settings('appearance')).toMatchObject({ theme: 'dark', fontScale: 2, keyColor: null });
    expect(library.settings('typing')).toMatchObject({ speakAsTyped: 'sentence' });
    // Phrases and notes are not parsed as they load, so a new field of theirs needs a migration.
    for (const record of everyRecord(tables)) expect(record).toEqual(recordSchema.parse(record));
  });

  test('is worked as its user left it, with the message that they were writing', async () => {
    const app = await startOn('1.0.0');
    expect(app.talk.current()).toEqual({ text: WORDS, lang: 'ar' });
    expect(app.access.method.getState()).toMatchObject({
      options: { scanEnabled: true, intervalMs: 2500 },
      keys: { first: 'KeyA', back: null },
    });
    expect(app.access.trial.getState()).toBeNull();
    expect(app.onboarded.getState()).toBe(true);
    expect(app.languages.interfaceLang.getState()).toBe('en');
    expect(app.keyboardType.getState()).toBe('bluetooth');
    expect(app.speech.voices.choices.getState()).toEqual({ ar: 'ar-voice' });
    expect(app.lock.status.getState()).toMatchObject({ enabled: true, pausedUntil: null });
    expect(app.drawing.getState().sheet?.strokes).toHaveLength(1);
    expect(app.help.tutorialsDone.getState()).toEqual(['recording']);
  });

  test('gives back history, learned words and a request for training', async () => {
    const { history, prediction, help } = await startOn('1.0.0');
    expect(await history.list({ search: 'شاي' })).toMatchObject([
      { text: 'أريد شاي', lang: 'ar', taught: false },
      { text: WORDS, lang: 'en', taught: true },
    ]);
    const learned = (await prediction.listWords('en')).map(({ word }) => word);
    expect(learned.sort()).toEqual(['"🍵"', "It's", 'tea', 'أريد', 'شاي']);
    await help.trainingRequests.load();
    expect(help.trainingRequests.store.getState().current).toMatchObject({
      topic: WORDS,
      preferredDate: null,
    });
  });

  test('gives back an unsaved phrase, with the take that was cut short', async () => {
    const { clock, device, keptDrafts } = await startOn('1.0.0');
    const bytes = clip('cut short');
    device.media.readRemnant = async () => ({ bytes, type: 'audio/wav' });
    await clock.advance(5000);
    expect(keptDrafts.open(keptDrafts.begun()[0]).resumed).toMatchObject({
      text: `Unsaved: ${WORDS}`,
      link: 'exam',
      audioKey: await device.crypto.sha256(bytes),
    });
  });

  test('knows its account, and how it stands with the server', async () => {
    const { account, db } = await startOn('1.0.0');
    expect(account.store.getState()).toMatchObject({
      email: "o'brien.أمل@example.com",
      status: 'idle',
      unsent: 2,
    });
    expect((await readPosition(db))?.query.since).toMatch(/^2027-01-15/);
    expect(await listUnreadable(db)).toMatchObject([{ text: WORDS, label: null }]);
    expect(await listUploaded(db)).toHaveLength(2);
  });

  test('keeps what was recently deleted, and every file that it needs, through the sweep', async () => {
    const { clock, device, media, phrases } = await startOn('1.0.0');
    const keys = [];
    const clips = ['unused', 'tea', 'first take'].map((mark) =>
      new TextEncoder().encode(`RIFF....WAVEfmt ${mark}`),
    );
    for (const bytes of [...clips, picture('cup')]) {
      keys.push(await device.crypto.sha256(bytes));
      await device.media.folder('sayleaf').write(keys.at(-1), { bytes, type: '' });
    }
    await clock.advance(2 * 60_000);
    expect(await media.keys()).toEqual(keys.slice(1));
    expect(await phrases.recentlyDeleted.list()).toMatchObject([
      { lost: 'replaced', fields: ['audioKey'], record: { label: WORDS, audioKey: keys[2] } },
      { lost: 'deleted', record: { text: `Deleted: ${WORDS}`, label: null } },
    ]);
  });
});

describe('the database that release 2.0.0 wrote', () => {
  const languagesOf = (passage) => stretchesOf(passage).map(({ text, lang }) => `${lang}: ${text.trim()}`);

  test('gives back places, links, pins, replies, trims and the voice, with stamps that still fit', async () => {
    const { library, board } = await startOn('2.0.0');
    const [core, drinks] = board();
    expect(core).toMatchObject({
      category: { columns: 3, addsToMessage: true },
      phrases: [
        { opensCategoryId: drinks.id, opensOnly: true, position: { row: 0, column: 2 } },
        { urgent: 'help' },
        { label: 'Och aye', reply: 'yes' },
      ],
    });
    expect(drinks.phrases).toMatchObject([{ pinOrder: 0, trim: { startMs: 200, endMs: 900 } }]);
    expect(library.settings('profile')).toMatchObject({
      languageRates: { sv: 0.7 },
      speechPitch: 1.2,
      speechVolume: 0.6,
    });
    expect(drinks.phrases[0].edits.fields).toHaveProperty('trim');
    for (const record of everyRecord(library.store.getState())) {
      expect(record).toEqual(recordSchema.parse(record));
      for (const [field, { value }] of Object.entries(record.edits?.fields ?? {}))
        expect(fingerprint(record, field)).toBe(value);
    }
  });

  test('knows where each text changes language', async () => {
    const { board, history, library, talk } = await startOn('2.0.0');
    const [tile, said] = await history.list();
    for (const passage of [
      board()[0].phrases[1],
      living(library.store.getState().note)[0],
      said,
      talk.current(),
    ])
      expect(languagesOf(passage)).toEqual(['en: Please call', 'sv: mormor']);
    expect(tile.phraseId).toBe(board()[1].phrases[0].id);
  });

  test('is worked by pointer, and does not ask again about the change that was turned down', async () => {
    const { access, library } = await startOn('2.0.0');
    expect(access.method.getState()).toMatchObject({
      options: { pointerEnabled: true, pointerSelect: 'switch', callBy: 'hold', callHoldMs: 4000 },
      keys: { first: 'KeyA' },
    });
    expect(library.settings('access').pointerSelect).toBe('dwell');
    expect([access.trial.getState(), access.changeWaiting.getState()]).toEqual([null, false]);
  });

  test('gives back whatever was under way', async () => {
    const app = await startOn('2.0.0');
    const [note] = living(app.library.store.getState().note);
    expect(app.talk.held.store.getState()).toMatchObject([{ message: { text: 'I was saying ' } }]);
    expect(app.sitting.getState().lines).toMatchObject([{ text: 'Good night' }]);
    expect(app.presenting.placeOf(note.id)).toMatchObject({ at: 7 });
    expect(app.keptDrafts.categories.store.getState()).toMatchObject([{ edited: { name: 'Unsaved' } }]);
    expect(app.speech.loudness.level.getState()).toBe('quiet');
    expect(app.prediction.isWithheld('Zebulon', 'en')).toBe(true);
    expect(app.account.store.getState()).toMatchObject({ email: 'owner@example.com', unsent: 1 });
  });

  test('keeps what was overruled, deleted and replaced', async () => {
    const { phrases } = await startOn('2.0.0');
    expect(await phrases.recentlyDeleted.list()).toMatchObject([
      { lost: 'overruled', fields: ['label'], record: { label: 'Yes' } },
      { lost: 'deleted', record: { text: 'Milk' } },
      { lost: 'replaced', fields: ['audioKey'], record: { text: 'Tea' } },
    ]);
  });
});
