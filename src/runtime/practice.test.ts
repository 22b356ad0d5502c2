import { startRuntime } from '@test/runtime';
import { expect, test } from 'vitest';

import { createTutorial, TUTORIAL_NAMES } from '@/services/help';
import { living } from '@/services/library';
import type { Writer } from '@/services/talk';

import { startPractice } from './practice';

type App = Awaited<ReturnType<typeof startRuntime>>;

const clip = (byte: number) => ({ bytes: Uint8Array.of(byte), type: 'audio/wav' });
const type = (writer: Writer, text: string) =>
  [...text].forEach((text) => writer.edit({ type: 'physical', text }));
const pickFirst = (writer: Writer) => writer.pick(writer.store.getState().offers[0]);

async function everythingOf({ db, history, languages, library, media, talk }: App) {
  const tables = await db.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table'`,
    [],
  );
  const rows = await Promise.all(
    tables.map(({ name }) => db.getAllAsync<{ name?: string }>(`SELECT * FROM ${name}`, [])),
  );
  talk.writer.refresh();
  return structuredClone({
    rows: rows.flat().filter(({ name }) => name !== 'tutorialsDone'),
    files: await media.keys(),
    inMemory: [library, languages, history, talk.writer].map(({ store }) => store.getState()),
  });
}

test('a tutorial leaves the database, the media, the draft and the suggestions as they were', async () => {
  const app = await startRuntime();
  await app.library.saveSettings('profile', { secondaryLang: 'sv' });
  await app.media.add(clip(1));
  type(app.talk.writer, 'half a thought about zq');
  await app.clock.advance(1000);
  // Lets the app's own tidying after a start go by.
  await app.clock.advance(2 * 60_000);
  const before = await everythingOf(app);

  const { runtime } = await startPractice(app, 'recording');
  expect(runtime.talk.writer.store.getState().message.text).toBe('');
  type(runtime.talk.writer, 'zqxly');
  void runtime.talk.speak();
  runtime.languages.toggle();
  const [{ id }] = living(runtime.library.store.getState().phrase);
  // The same bytes as the user's own file, and so the same key.
  await runtime.library.save([
    { kind: 'phrase', id, fields: { audioKey: await runtime.media.add(clip(1)) } },
  ]);
  await runtime.library.saveSettings('appearance', { theme: 'dark' });
  await app.clock.advance(120_000);
  await runtime.close();
  await runtime.media.add(clip(2));
  await app.clock.advance(0);

  expect(app.device.sound.said).toMatchObject([{ text: 'Zqxly' }]);
  expect(await everythingOf(app)).toEqual(before);
  expect(await app.device.media.folder('practice').keys()).toEqual([]);
  expect(app.device.media.world.storageKept).toBe(false);
});

test('practice has the language, voice, keyboard, look and access method that the user has', async () => {
  const app = await startRuntime();
  await app.library.saveSettings('profile', { secondaryLang: 'sv', speechRate: 1.5 });
  await app.library.saveSettings('appearance', { keySpacing: 12 });
  await app.keyboardType.set('bluetooth');
  app.languages.toggle();

  const { runtime } = await startPractice(app, 'message');
  type(runtime.talk.writer, 'hej');
  void runtime.talk.speak();
  await app.clock.advance(1000);
  expect(app.device.sound.said).toMatchObject([{ text: 'Hej', voice: { id: 'sv-voice' }, rate: 1.5 }]);
  expect(runtime.languages.store.getState()).toEqual({ active: 'sv', other: 'en' });
  expect(runtime.keyboardType.getState()).toBe('bluetooth');
  expect(runtime.library.settings('appearance').keySpacing).toBe(12);
  expect(runtime.access).toBe(app.access);
});

test('a step waits for its own event, even for someone whose messages clear themselves', async () => {
  const app = await startRuntime();
  await app.library.saveSettings('typing', { clearAfterSpeaking: true });
  const { runtime, tutorial } = await startPractice(app, 'message');
  const { writer, speak, held } = runtime.talk;
  const step = () => tutorial.store.getState().step;

  type(writer, 'hi there');
  writer.edit({ type: 'undo' });
  expect(step()).toBe('speak');
  void speak();
  await app.clock.advance(1000);
  expect(step()).toBe('clear');
  writer.edit({ type: 'clear' });
  writer.edit({ type: 'undo' });
  expect(step()).toBe('hold');
  held.hold();
  expect(step()).toBe('resume');
  expect(app.help.tutorialsDone.getState()).toEqual([]);
  held.resume(held.store.getState()[0]);
  expect(step()).toBeNull();
  expect(app.help.tutorialsDone.getState()).toEqual(['message']);
});

test('a second Hold is no Resume, a Resume over an unsaid answer is, and the user’s own held message stays', async () => {
  const app = await startRuntime();
  type(app.talk.writer, 'mine');
  app.talk.held.hold();
  const { runtime, tutorial } = await startPractice(app, 'message');
  const { writer, held } = runtime.talk;
  tutorial.steps.slice(0, tutorial.steps.indexOf('hold')).forEach(tutorial.skip);

  for (const text of ['one', 'two', 'two']) {
    type(writer, text);
    held.hold();
    expect(tutorial.store.getState().step).toBe('resume');
  }
  type(writer, 'unsaid');
  held.resume(held.store.getState()[1]);
  expect(tutorial.store.getState().step).toBeNull();
  await runtime.close();
  expect(app.talk.held.store.getState()).toMatchObject([{ message: { text: 'Mine' } }]);
});

test.each([
  ['ar', 'م'],
  ['ko', 'ㅇ'],
  ['th', 'ข'],
  ['zh', 'wo'],
] as const)('the prediction tutorial can be done in %s, with no voice for it', async (primaryLang, start) => {
  const app = await startRuntime();
  await app.library.saveSettings('profile', { primaryLang });
  app.device.sound.setVoices([]);
  const { runtime, tutorial } = await startPractice(app, 'prediction');
  await runtime.prediction.use([primaryLang]);

  type(runtime.talk.writer, start);
  pickFirst(runtime.talk.writer);
  pickFirst(runtime.talk.writer);
  pickFirst(runtime.talk.writer);
  void runtime.talk.speak();
  expect(tutorial.store.getState().done).toEqual([true, true, true, true, true]);
});

test('a later word of the dashed row takes several words, and passes its step', async () => {
  const { runtime, tutorial } = await startPractice(await startRuntime(), 'prediction');
  const { writer } = runtime.talk;
  await runtime.prediction.use(['en']);
  type(writer, 'could you ');
  tutorial.steps.slice(0, tutorial.steps.indexOf('row')).forEach(tutorial.skip);

  writer.pick(writer.rowOf(writer.store.getState()).offers[1]);
  expect(writer.store.getState().message.text).toMatch(/^Could you \S+ \S+/);
  expect(tutorial.store.getState().step).toBe('teach');
});

test('someone with one language who skips the choice still has a second to toggle to', async () => {
  const { runtime, tutorial } = await startPractice(await startRuntime(), 'languages');
  tutorial.skip();
  runtime.languages.toggle();
  expect(tutorial.store.getState().step).toBe('write');
});

test('saving the phrase early goes on to its tile', () => {
  const { notice, store } = createTutorial('recording');
  notice('saved');
  expect(store.getState()).toEqual({ done: [false, false, true], step: 'tile', scene: 'tile' });
});

test.each(TUTORIAL_NAMES)('every step of "%s" can be skipped, which earns no tick', async (name) => {
  const app = await startRuntime();
  const { tutorial } = await startPractice(app, name);
  tutorial.steps.forEach(tutorial.skip);
  expect(tutorial.store.getState().step).toBeNull();
  expect(app.help.tutorialsDone.getState()).toEqual([]);
});
