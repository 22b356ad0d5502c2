import { expect, test } from 'vitest';

import { outcome, serve } from '@test/contract/support';

import { createMemoryStore } from '../../dev/memoryStore';
import { SPEECH_GATE } from './engines';

const askAll = ({ api, token }, text) =>
  Promise.all(
    [
      api.assist(token, { prompt: text }),
      api.translate(token, { text, from: 'en', to: 'sv' }),
      api.tts({ text, voiceId: 'stand-in:en' }),
    ].map(outcome),
  );

test('an engine that is not set says so', async () => {
  const server = await serve({ engines: {} });
  expect(await askAll(server, 'tea')).toEqual(Array(3).fill('noEngine'));
  expect(await server.api.voices()).toEqual([]);
});

test('a text may have 1,000 characters, with an emoji counting as one', async () => {
  const server = await serve();
  expect(await askAll(server, '🍵'.repeat(1000))).toEqual(Array(3).fill('ok'));
  expect(await askAll(server, 'a'.repeat(1001))).toEqual(Array(3).fill('invalid'));
  expect(await askAll(server, ' ')).toEqual(Array(3).fill('invalid'));
});

test('only a few voices speak at once, and a crowd is turned away', async () => {
  let finish;
  let started = 0;
  const finished = new Promise((resolve) => (finish = resolve));
  const speak = () => {
    started++;
    return finished;
  };
  const { api } = await serve({ engines: { speech: { voices: async () => [], speak } } });

  const room = SPEECH_GATE.running + SPEECH_GATE.waiting;
  const calls = Array.from({ length: room + 1 }, () => outcome(api.tts({ text: 'tea', voiceId: 'any' })));
  expect(await Promise.race(calls)).toBe('unavailable');
  expect(started).toBe(SPEECH_GATE.running);
  finish(Buffer.from('RIFF'));
  expect((await Promise.all(calls)).filter((result) => result === 'ok')).toHaveLength(room);
});

test.each([
  ['refuses', () => Promise.reject(Object.assign(new Error(), { code: 'ECONNREFUSED' }))],
  ['never answers', () => new Promise(() => {})],
])('online voices go on speaking while the database %s', async (_how, fail) => {
  const store = createMemoryStore();
  const { api, clock } = await serve({ store });
  store.rates.count = () => {
    void clock.advance(1000);
    return fail();
  };
  expect(await outcome(api.tts({ text: 'tea', voiceId: 'stand-in:en' }))).toBe('ok');
});
