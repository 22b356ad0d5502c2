import { expect, test, vi } from 'vitest';

import { failureOf } from '@/services/api';
import { createAssistant, sendProblemOf } from '@/services/assistant';
import { UNSORTED_ID } from '@/types/records';
import { fakeClock, settle } from '@test/fakes/clock';
import { startTalking } from '@test/talk';

const notice = (app) => app.notices.store.getState().latest?.text;
const hear = (app, saying: Promise<unknown>) => Promise.all([saying, app.clock.advance(2000)]);

test('sharing teaches the predictor once, while cancelling, failing and copying teach nothing', async () => {
  const app = await startTalking();
  const { sharing } = app.device;
  await app.shortcuts.shareMessage();
  expect([notice(app), sharing.offered]).toEqual(['Type a message first', []]);

  app.type('more rooibos');
  await app.shortcuts.copyMessage();
  expect([notice(app), sharing.clipboard]).toEqual(['Copied', 'More rooibos']);
  sharing.ending = () => 'cancelled';
  await app.shortcuts.shareMessage();
  sharing.ending = () => {
    throw new Error('No sheet');
  };
  await app.shortcuts.shareMessage();
  expect(notice(app)).toBe('That did not work. Please try again.');
  await settle();
  expect(await app.timesLearned('rooibos')).toBe(0);

  sharing.ending = () => 'shared';
  await app.shortcuts.shareMessage();
  await app.shortcuts.shareMessage();
  await settle();
  expect(await app.timesLearned('rooibos')).toBe(1);
  expect(app.text()).toBe('More rooibos');
});

test('a respelling for the voice never reaches what is shared', async () => {
  const app = await startTalking();
  const fields = { use: 'pronunciation', lang: 'en', from: 'Siobhan', to: 'Shivawn' } as const;
  await app.library.save([{ kind: 'substitution', id: app.device.crypto.uuid(), fields }]);
  app.type('Siobhan');
  await app.speak();
  await app.shortcuts.shareMessage();
  expect([app.said(), app.device.sharing.offered]).toEqual([['Shivawn'], ['Siobhan']]);
});

test('a quick reply is said in the active language, and leaves the draft alone', async () => {
  const app = await startTalking({ langs: ['en', 'sv'] });
  app.i18n.addResource('sv', 'translation', 'shortcuts.names.yes', 'Ja');
  app.languages.toggle();
  app.type('jag vil');
  const { message } = app.writer.store.getState();
  await hear(app, app.shortcuts.reply('yes'));
  expect(app.device.sound.said).toMatchObject([{ text: 'Ja', voice: { id: 'sv-voice' } }]);
  expect(app.writer.store.getState()).toMatchObject({ message, finished: false });
  expect(await app.history.list()).toMatchObject([{ text: 'Ja', lang: 'sv', taught: false }]);
});

test('Say again repeats whatever was last heard, quick replies aside', async () => {
  const app = await startTalking();
  const { shortcuts, library } = app;
  async function repeated(saying: Promise<unknown>) {
    await hear(app, saying);
    await hear(app, shortcuts.reply('no'));
    await hear(app, shortcuts.sayAgain());
    return app.said().at(-1);
  }
  await shortcuts.sayAgain();
  expect(notice(app)).toBe('Nothing said yet');

  app.type('one');
  await app.speak();
  app.type('two');
  expect(await repeated(Promise.resolve(await app.speak()))).toBe('Two');

  const id = app.device.crypto.uuid();
  await library.save([
    { kind: 'phrase', id, fields: { text: 'Tea', lang: 'en', categoryId: UNSORTED_ID, order: 1 } },
  ]);
  expect(await repeated(app.phrases.say(library.store.getState().phrase.get(id)!))).toBe('Tea');
  expect(await repeated(shortcuts.readOut({ text: 'Hej', lang: 'sv' }))).toBe('Hej');
  const older = (await app.history.list()).at(-1)!;
  expect(await repeated(app.talk.say(older, { tag: older.id }))).toBe('One');

  await app.history.clear();
  expect(await repeated(Promise.resolve())).toBe('No');
});

test('a message of more than 1,000 characters is not sent, and an emoji counts as one', () => {
  expect(sendProblemOf('🍵'.repeat(1000), true)).toBeNull();
  expect(sendProblemOf('a'.repeat(1001), true)).toBe('tooLong');
  expect(sendProblemOf('', true)).toBe('empty');
  expect(sendProblemOf('Tea', false)).toBe('signedOut');
});

test('a question is given up after 20 s, or at once when cancelled, and its request is ended', async () => {
  const clock = fakeClock();
  const hang = vi.fn((..._call: unknown[]) => new Promise<never>(() => {}));
  const assistant = createAssistant({
    clock,
    api: { assist: hang, translate: hang },
    withToken: (call) => call('token'),
  });
  const failed = vi.fn();
  const message = { text: 'Cold window', lang: 'en' } as const;
  const leaving = new AbortController();
  assistant.suggest(message).catch((error) => failed(failureOf(error)));
  assistant.translate(message, 'sv', leaving.signal).catch(() => undefined);
  leaving.abort();

  await clock.advance(19_999);
  expect(failed).not.toHaveBeenCalled();
  expect(hang.mock.calls).toMatchObject([
    ['token', { prompt: 'Cold window', lang: 'en' }, { signal: { aborted: false } }],
    ['token', { text: 'Cold window', from: 'en', to: 'sv' }, { signal: { aborted: true } }],
  ]);
  await clock.advance(1);
  expect(failed).toHaveBeenCalledWith('timeout');
  expect(hang.mock.calls[0][2]).toMatchObject({ signal: { aborted: true } });
});

test('an empty answer counts as a failure, so that it can be asked for again', async () => {
  const api = { assist: async () => [], translate: async () => '' };
  const { suggest } = createAssistant({ clock: fakeClock(), api, withToken: (call) => call('token') });
  expect(await suggest({ text: 'Tea', lang: 'en' }).catch(failureOf)).toBe('engineFailed');
});

test('without a language’s strings, Yes is said by the English voice, and a voice’s sample is the language’s name', async () => {
  const app = await startTalking({ langs: ['en', 'sv'] });
  vi.spyOn(app.i18n, 'reloadResources').mockResolvedValue();
  app.languages.toggle();
  await hear(app, app.shortcuts.reply('yes'));
  await hear(app, app.speech.sample(app.speech.voices.voiceFor('sv'), 'sv'));
  expect(app.device.sound.said).toMatchObject([
    { text: 'Yes', voice: { id: 'en-voice' } },
    { text: 'Svenska', voice: { id: 'sv-voice' } },
  ]);
});
