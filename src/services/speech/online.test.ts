import { expect, it, vi } from 'vitest';

import { apiError, createApi } from '@/services/api';
import { DEFAULT_SETTINGS } from '@/types/records';
import { settle } from '@test/fakes/clock';
import { deviceVoice } from '@test/fakes/sound';
import { startRuntime } from '@test/runtime';

const wav = new Uint8Array([1, 2, 3]);

async function start() {
  const api = {
    ...createApi(''),
    voices: vi.fn(async () => [
      { id: 'piper:en', lang: 'en', name: 'Alba' },
      { id: 'espeak:so', lang: 'so', name: 'eSpeak', approximate: true },
    ]),
    tts: vi.fn(async () => ({ bytes: wav, type: 'audio/wav' })),
  };
  const app = await startRuntime({ api });
  app.device.sound.setVoices([deviceVoice('Anna', 'en-GB')]);
  await settle();
  async function choose(lang) {
    await app.speech.voices.refreshOnline();
    await app.speech.voices.choose(lang, app.speech.voices.bestOnline(lang).id);
  }
  return { ...app, api, choose };
}

async function questionOf({ dialogs }) {
  await settle();
  return dialogs.store.getState().open[0];
}

it('leaves the server alone until an online voice is chosen', async () => {
  const { speech, api, choose, device, clock } = await start();
  void speech.speak('Private', 'en');
  await clock.advance(500);
  expect(api.voices).not.toHaveBeenCalled();
  await choose('en');
  await Promise.all([speech.speak('Hello', 'en'), clock.advance(500)]);
  await Promise.all([speech.cue('a', 'en', DEFAULT_SETTINGS.access), clock.advance(500)]);
  expect(api.tts.mock.calls.map(([request]) => request)).toEqual([
    { text: 'Hello', voiceId: 'piper:en', rate: 1 },
  ]);
  expect(device.sound.played).toMatchObject([{ wav }]);
});

it('acceptance check 8: started offline, an online voice says so and offers an offline one', async () => {
  const { choose, device, clock } = await start();
  await choose('en');
  device.online.set(false);
  const app = await startRuntime({ device, clock });

  const declined = app.speech.speak('Hello', 'en');
  (await questionOf(app)).answer(null);
  expect([await declined, device.sound.said]).toEqual(['unspoken', []]);

  const accepted = app.speech.speak('Hello', 'en');
  const question = await questionOf(app);
  expect(question).toMatchObject({
    title: 'This voice needs internet',
    choices: [{ label: 'Use offline voice' }],
  });
  question.answer('yes');
  await clock.advance(500);
  expect([await accepted, device.sound.said]).toMatchObject(['spoken', [{ voice: { id: 'Anna' } }]]);
  expect(app.speech.voices.voiceFor('en').name).toBe('Alba');
});

it('speaks nothing offline when the language has no offline voice', async () => {
  const app = await start();
  await app.choose('so');
  app.device.online.set(false);
  const outcome = app.speech.speak('Haa', 'so');
  const question = await questionOf(app);
  expect([question.title, question.choices]).toEqual(['This voice needs internet', undefined]);
  question.answer(null);
  expect([await outcome, app.device.sound.said, app.device.sound.played]).toEqual(['unspoken', [], []]);
});

it('offers an online voice when the device has none, and keeps it once accepted', async () => {
  const app = await start();
  const outcome = app.speech.speak('Haa', 'so');
  const question = await questionOf(app);
  expect(question.body).toContain('text is sent to the Sayleaf server');
  expect(app.api.tts).not.toHaveBeenCalled();
  question.answer('yes');
  await app.clock.advance(500);
  expect(await outcome).toBe('spoken');
  expect(app.speech.voices.voiceFor('so')).toMatchObject({ source: 'server', approximate: true });
});

it('offers an offline voice when the server fails', async () => {
  const app = await start();
  await app.choose('en');
  app.api.tts.mockRejectedValue(apiError('noEngine'));
  void app.speech.speak('Hello', 'en');
  expect(await questionOf(app)).toMatchObject({
    title: 'The voice did not respond',
    body: expect.stringContaining('Anna'),
  });
});

it('plays nothing that arrives after Stop', async () => {
  const { speech, choose, device } = await start();
  await choose('en');
  const outcome = speech.speak('Hello', 'en');
  speech.stop();
  expect([await outcome, device.sound.played]).toEqual(['stopped', []]);
});

it('shows that it waits for a server that hangs, and offers the offline voice after 6 s', async () => {
  const app = await start();
  await app.choose('en');
  app.api.tts.mockImplementation(
    (_request, { signal }) => new Promise((_, reject) => (signal.onabort = reject)),
  );
  void app.speech.speak('Hello', 'en');
  await app.clock.advance(1000);
  expect([app.speech.waiting.getState(), await questionOf(app)]).toEqual([true, undefined]);
  await app.clock.advance(5000);
  expect(app.speech.waiting.getState()).toBe(false);
  expect((await questionOf(app)).body).toContain('Anna');
});

it('gives up after 4 s on an online voice of the device that never starts, however long the text', async () => {
  const app = await start();
  app.device.sound.setVoices([
    deviceVoice('Anna', 'en-GB'),
    deviceVoice('Cloud', 'en-GB', { network: true }),
  ]);
  await app.speech.voices.choose('en', 'Cloud');
  app.device.sound.behaviourOf = () => 'stuck';
  void app.speech.speak('I would like to go out into the garden. '.repeat(4), 'en');
  await app.clock.advance(1000);
  expect(app.speech.waiting.getState()).toBe(true);
  await app.clock.advance(3000);
  expect((await questionOf(app)).body).toContain('Anna');
  expect([app.speech.waiting.getState(), await app.device.sound.isSpeaking()]).toEqual([false, false]);
});
