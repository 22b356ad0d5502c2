import { Router } from 'express';
import { describe, expect, test } from 'vitest';

import { encodeWav } from '@/lib/wav';
import { outcome, serve } from '@test/contract/support';
import { engineStandIn } from '@test/engineStandIn';

import { createLog } from '../log';
import { openEngines } from '.';

const serveWith = async (settings) => serve({ engines: await openEngines(settings, createLog('silent')) });

const completion = (answer, finish_reason = 'stop') => ({
  choices: [
    { finish_reason, message: { content: typeof answer === 'string' ? answer : JSON.stringify(answer) } },
  ],
});
const chatServer = (handler) => engineStandIn(Router().post('/v1/chat/completions', handler));
const chatAnswering = (answer) => chatServer((_request, response) => response.json(completion(answer)));

describe('the chat engine', () => {
  test.each(['', '/', '/v1', '/v1/'])(
    'is asked at "%s" with the words in a message of their own',
    async (path) => {
      const chat = await chatAnswering({ suggestions: ['Jag fryser.', ' Jag fryser. ', 'Stäng fönstret.'] });
      const { api, token } = await serveWith({
        CHAT_URL: chat.url + path,
        CHAT_MODEL: 'small',
        CHAT_API_KEY: 'key',
      });
      expect(await api.assist(token, { prompt: 'kall "fönster"', lang: 'sv' })).toEqual([
        'Jag fryser.',
        'Stäng fönstret.',
      ]);
      expect(chat.posts).toMatchObject([
        {
          authorization: 'Bearer key',
          body: {
            model: 'small',
            messages: [
              { role: 'system', content: expect.stringContaining('in Swedish') },
              { role: 'user', content: 'kall "fönster"' },
            ],
            response_format: {
              json_schema: { schema: { required: ['suggestions'], additionalProperties: false } },
            },
          },
        },
      ]);
    },
  );

  test.each([
    ['an answer that was cut short', 200, completion('{"suggestions":["I am', 'length')],
    ['prose', 200, completion('Sure! Here are some ideas.')],
    ['blank suggestions', 200, completion({ suggestions: [' '] })],
    ['no choices', 200, { choices: [] }],
    ['a refused key', 401, { error: { message: 'Invalid API Key' } }],
  ])('fails on %s, and makes nothing up', async (_name, status, body) => {
    const chat = await chatServer((_request, response) => response.status(status).json(body));
    const { api, token } = await serveWith({ CHAT_URL: chat.url, CHAT_MODEL: 'small' });
    expect(await outcome(api.assist(token, { prompt: 'tea' }))).toBe('engineFailed');
  });

  test('has the whole 20 seconds to answer', async () => {
    let answer;
    const chat = await chatServer(
      (_request, response) => (answer = () => response.json(completion({ suggestions: ['Tea, please.'] }))),
    );
    const { api, clock, token } = await serveWith({ CHAT_URL: chat.url, CHAT_MODEL: 'small' });
    const asked = api.assist(token, { prompt: 'tea' });
    await expect.poll(() => answer, { timeout: 30_000 }).toBeDefined();
    await clock.advance(19_999);
    answer();
    expect(await asked).toEqual(['Tea, please.']);
  });

  test.each(['engineTimeout', 'cancelled'])('is hung up on when the call ends as %s', async (ending) => {
    let hungUp = false;
    const chat = await chatServer((_request, response) => response.once('close', () => (hungUp = true)));
    const { api, clock, token } = await serveWith({ CHAT_URL: chat.url, CHAT_MODEL: 'small' });
    const cancel = new AbortController();
    const asked = outcome(api.assist(token, { prompt: 'tea' }, { signal: cancel.signal }));
    await expect.poll(() => chat.posts, { timeout: 30_000 }).toHaveLength(1);

    if (ending === 'cancelled') cancel.abort();
    else await clock.advance(20_000);
    expect(await asked).toBe(ending);
    await expect.poll(() => hungUp, { timeout: 30_000 }).toBe(true);
  });
});

describe('translation', () => {
  const libreServer = (status = 200) =>
    engineStandIn(
      Router()
        .get('/languages', (_request, response) =>
          response.json([{ code: 'en', name: 'English', targets: ['sv', 'zh-Hans'] }]),
        )
        .post('/translate', (_request, response) => response.status(status).json({ translatedText: '你好' })),
    );
  const hello = (to) => ({ text: '<b>Hello', from: 'en', to });

  test("goes to LibreTranslate as plain text, in LibreTranslate's language codes", async () => {
    const libre = await libreServer();
    const { api, token } = await serveWith({ LIBRETRANSLATE_URL: libre.url, LIBRETRANSLATE_API_KEY: 'key' });
    expect(await api.translate(token, hello('zh'))).toBe('你好');
    expect(await outcome(api.translate(token, hello('so')))).toBe('unsupportedLanguages');
    expect(libre.posts.map(({ body }) => body)).toEqual([
      { q: '<b>Hello', source: 'en', target: 'zh-Hans', format: 'text', api_key: 'key' },
    ]);
  });

  test.each([
    ['has the pair', 200, 'zh', '你好'],
    ['lacks the pair', 200, 'so', 'From chat'],
    ['fails', 500, 'zh', 'From chat'],
  ])('turns to the chat engine only if it must: LibreTranslate %s', async (_name, status, to, expected) => {
    const [libre, chat] = [await libreServer(status), await chatAnswering({ translation: 'From chat' })];
    const { api, token } = await serveWith({
      LIBRETRANSLATE_URL: libre.url,
      CHAT_URL: chat.url,
      CHAT_MODEL: 'small',
    });
    expect(await api.translate(token, hello(to))).toBe(expected);
  });
});

describe('Piper', () => {
  const wav = encodeWav(new Float32Array(100), 22_050);
  const piperServer = (audio) =>
    engineStandIn(
      Router()
        .get('/voices', (_request, response) =>
          response.json({ 'sv_SE-nst-medium': {}, 'no_NO-talesyntese-medium': {}, 'is_IS-ugla-medium': {} }),
        )
        .post('/synthesize', (_request, response) => response.type('html').send(Buffer.from(audio))),
    );
  const voiceId = 'piper:sv_SE-nst-medium';

  test('is listed first, and asked only for voices that it has', async () => {
    const piper = await piperServer(wav);
    const { api } = await serveWith({ PIPER_URL: piper.url });
    const voices = await api.voices();
    expect(voices.slice(0, 2)).toMatchObject([{ id: voiceId, lang: 'sv' }, { lang: 'nb' }]);
    expect(voices.filter(({ id }) => id.startsWith('piper:'))).toHaveLength(2);

    expect(await api.tts({ text: 'Hej [[a]]', voiceId, rate: 2 })).toEqual({ bytes: wav, type: 'audio/wav' });
    expect(await outcome(api.tts({ text: 'Hej', voiceId: 'piper:de_DE-thorsten-high' }))).toBe(
      'unsupportedVoice',
    );
    expect(piper.posts.map(({ body }) => body)).toEqual([
      { text: 'Hej ((a))', voice: 'sv_SE-nst-medium', length_scale: 0.5 },
    ]);
  });

  test('fails if it answers with anything but audio', async () => {
    const { api } = await serveWith({ PIPER_URL: (await piperServer('<html>')).url });
    expect(await outcome(api.tts({ text: 'Hej', voiceId }))).toBe('engineFailed');
  });
});
