import fc from 'fast-check';
import { expect, test } from 'vitest';

import { passageOf } from '@/lib/text';
import { UNSORTED_ID } from '@/types/records';
import { clip, startBoard } from '@test/phrases';
import { startScanning } from '@test/scanning';

import { createPresenter } from './presenter';
import { findPlace, placeAt, sentencesIn } from './sentences';

const SPEECH = 'Good evening. I will be brief.\n\nThis year was hard. You carried me.\nCheers!';
const split = (text) => sentencesIn({ text, lang: 'en' }, (passage) => [passage]);

async function present(passage = {}, runtime?) {
  const app = runtime ?? (await startBoard());
  const presenter = createPresenter(app, 'speech', { text: SPEECH, lang: 'en', ...passage });
  return {
    app,
    presenter,
    choose: (action, ms = 10_000) => (void presenter[action](), app.clock.advance(ms)),
    heard: () => app.device.sound.said.splice(0).map(({ text }) => text.trim()),
    coming: () => presenter.sentences.at(presenter.store.getState().at)?.text.trim(),
  };
}

test('Next says a sentence, Again repeats it, Previous is silent, and the end leads back to the start', async () => {
  const { choose, heard, coming } = await present();
  for (const action of ['next', 'next', 'again', 'previous']) await choose(action);
  expect(heard()).toEqual(['Good evening.', 'I will be brief.', 'I will be brief.']);
  await choose('speakTheRest');
  expect(heard()).toEqual(['I will be brief.', 'This year was hard.', 'You carried me.', 'Cheers!']);
  await choose('next');
  expect([heard(), coming()]).toEqual([[], 'Good evening.']);
});

test('a paragraph at a time', async () => {
  const { app, choose, heard, coming } = await present();
  await app.presenting.byParagraph.set(true);
  await choose('next');
  expect(heard()).toEqual(['Good evening.', 'I will be brief.']);
  await choose('again');
  expect(heard()).toEqual(['Good evening.', 'I will be brief.']);
  for (const action of ['next', 'previous']) await choose(action);
  expect(coming()).toBe('This year was hard.');
});

test.each([
  [0, 500],
  [600, 200],
  [1500, 2000],
])('a second Next after %i ms skips nothing, when the sentence takes %i ms', async (gapMs, durationMs) => {
  const { app, choose, heard, coming } = await present();
  app.device.sound.durationMs = durationMs;
  await choose('next', gapMs);
  await choose('next');
  expect([heard(), coming()]).toEqual([['Good evening.'], 'I will be brief.']);
});

test('a press that comes too late for Stop does not speak the rest', async () => {
  const { choose, heard } = await present();
  await choose('next', 900);
  await choose('speakTheRest');
  expect(heard()).toEqual(['Good evening.']);
});

test.each([
  [{}, 100, []],
  [{}, 700, []],
  [{}, 900, ['I will be brief.']],
  [{ advanceSource: 'switch', selectSource: 'dwell' }, 300, []],
])('scanning with %o, a press %i ms after a sentence says %o', async (options, afterMs, said) => {
  const app = await startScanning({ scanPattern: 'linear', ...options }, [['next', 'again']]);
  const { presenter, choose, heard } = await present({}, app);
  app.controls.next.onSelect = presenter.next;
  app.device.sound.durationMs = 2000;
  await choose('next', 2000 + afterMs);
  await app.press('Space', 0, 10_000);
  expect(heard()).toEqual(['Good evening.', ...said]);
});

test('the sentence that Stop cut short comes next, also after a restart and an edit', async () => {
  const { app, choose, coming } = await present();
  await choose('speakTheRest', 1200);
  app.speech.stop();
  await app.clock.advance(5000);
  expect(coming()).toBe('This year was hard.');
  await app.close();
  const edited = await present({ text: `Hello. Can you hear me? ${SPEECH}` }, await startBoard(app));
  expect(edited.coming()).toBe('This year was hard.');
});

test.each([
  ['One. Two. New. Three. Four.', 'New.'],
  ['One. Two. Third. Four.', 'Third.'],
  ['Nought. One. Second. Three. Four.', 'Three.'],
  ['One. Two. Four.', 'Four.'],
  ['Three. Four.', 'Three.'],
  ['One. Second. Third. Four.', 'Third.'],
])('stopped before "Three.", and edited to "%s", it goes on with "%s"', (text, expected) => {
  const place = placeAt(split('One. Two. Three. Four.'), 2);
  expect(split(text)[findPlace(split(text), place)].text.trim()).toBe(expected);
});

test('every place in an unchanged text is found again, among repeated sentences too', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('Yes. ', 'Why? ', 'Well\n', '\n')), fc.nat(), (pieces, pick) => {
      const sentences = split(pieces.join(''));
      const at = pick % (sentences.length + 1);
      expect(findPlace(sentences, placeAt(sentences, at))).toBe(at);
    }),
  );
});

test('each question of a numbered list is one step', () => {
  const steps = split('1. Is it safe?\n---\n2. Can I ask Dr. Lee\n\n- When?\n42');
  expect(steps.map(({ text, paragraph }) => [paragraph, text.trim()])).toEqual([
    [0, '1. Is it safe?'],
    [1, '2. Can I ask Dr. Lee'],
    [2, '- When?'],
    [3, '42'],
  ]);
});

test('each sentence keeps its language, and a recording of two sentences is one step', async () => {
  const app = await startBoard();
  const audioKey = await app.media.add(clip('night'));
  await app.addPhrase(UNSORTED_ID, { text: 'Good night. Sleep well.', audioKey });
  const passage = passageOf([
    { text: 'Good night. Sleep well. ', lang: 'en' },
    { text: 'Tack så mycket.', lang: 'sv' },
  ]);
  const { choose } = await present(passage, app);
  for (const action of ['next', 'next']) await choose(action);
  expect(app.device.sound.played).toMatchObject([{ uri: await app.media.uri(audioKey) }]);
  expect(app.device.sound.said).toMatchObject([{ text: 'Tack så mycket.', voice: { id: 'sv-voice' } }]);
});
