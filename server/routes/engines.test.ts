import { expect, test } from 'vitest';

import { outcome, serve } from '@test/contract/support';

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
