import { clip, startBoard } from '@test/phrases';
import { expect, test } from 'vitest';

import { UNSORTED_ID, type Phrase } from '@/types/records';

async function tap({ phrases, clock }: Awaited<ReturnType<typeof startBoard>>, phrase: Phrase) {
  const outcome = phrases.say(phrase);
  await clock.advance(1000);
  return outcome;
}

test('a tile speaks in its own language, and use counts without moving it or beating an edit', async () => {
  const app = await startBoard();
  await app.addPhrase(UNSORTED_ID, { text: 'First' });
  const tack = await app.addPhrase(UNSORTED_ID, { text: 'Tack', label: 'T', lang: 'sv' });
  await Promise.all([app.phrases.say(tack), tap(app, tack)]);
  expect(app.device.sound.said.at(-1)).toMatchObject({ text: 'Tack', voice: { id: 'sv-voice' } });
  expect(app.phraseWith(tack.id)).toEqual({ ...tack, useCount: 2 });
  expect(app.outline()).toEqual([['Unsorted', 'First', 'Tack']]);
});

test('a recording plays in place of the voice, and one that cannot play gives way to the text', async () => {
  const app = await startBoard();
  const { sound } = app.device;
  const phrase = await app.addPhrase(UNSORTED_ID, {
    text: 'Tea',
    audioKey: await app.media.add(clip('tea')),
  });
  await tap(app, phrase);
  expect([sound.played.length, sound.said.length]).toEqual([1, 0]);
  sound.behaviourOf = (what) => ('uri' in what ? 'fails' : 'works');
  expect(await tap(app, phrase)).toBe('spoken');
  expect(sound.said).toMatchObject([{ text: 'Tea' }]);
});

test.each([
  ['Tea', 'spoken'],
  ['', 'unspoken'],
])('before its recording has arrived, the text %j is %s and the user is told why', async (text, outcome) => {
  const app = await startBoard();
  expect(await tap(app, await app.addPhrase(UNSORTED_ID, { text, audioKey: 'a'.repeat(64) }))).toBe(outcome);
  expect(app.notices.store.getState().latest?.text).toBe('Recording not downloaded yet');
});

test('a saved phrase is offered as the sentence suggestion', async () => {
  const app = await startBoard();
  await app.addPhrase(UNSORTED_ID, { text: 'Please open the window' });
  expect(app.history.suggest('Please op', 'en')).toMatchObject({ text: 'open the window', replaces: 2 });
});

test('Stop silences a recording that is still being looked up', async () => {
  const app = await startBoard();
  const phrase = await app.addPhrase(UNSORTED_ID, { text: '', audioKey: await app.media.add(clip('no')) });
  const outcome = tap(app, phrase);
  app.speech.stop();
  expect(await outcome).toBe('stopped');
  expect(app.device.sound.played).toEqual([]);
});
