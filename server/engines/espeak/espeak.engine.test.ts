import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { LANGUAGES } from '@/lib/languages';
import { LANGUAGE_TAGS } from '@/types/enums';
import { outcome } from '@test/contract/support';
import { startServer } from '@test/server';

import { openEngines } from '..';
import { createLog } from '../../log';
import { plainText } from '../plainText';
import { runEspeak } from './run';
import { espeakVoices } from './voices';

const log = createLog('silent');
const voices = espeakVoices();
let server;
beforeAll(async () => {
  server = await startServer({ engines: await openEngines({ ESPEAK_PATH: 'espeak-ng' }, log) });
});
afterAll(() => server?.close());

async function say(text, voiceId = 'espeak:en-gb', rate = 1) {
  const { buffer } = (await server.api.tts({ text, voiceId, rate })).bytes;
  const header = new DataView(buffer);
  const samples = new Int16Array(buffer, 44);
  expect([header.getUint32(4, true), header.getUint32(40, true)]).toEqual([
    buffer.byteLength - 8,
    samples.byteLength,
  ]);
  return {
    seconds: samples.length / header.getUint32(24, true),
    peak: samples.reduce((peak, sample) => Math.max(peak, sample), 0),
  };
}

async function phonemes(text, lang) {
  const { voice, spell } = voices.find(({ listing }) => listing.lang === lang);
  return String(
    await runEspeak(
      'espeak-ng',
      ['-b', '1', '-q', '-x', '-v', voice, '--stdin'],
      `${await spell(plainText(text))}\n`,
    ),
  );
}

test('every language has a voice but the two that are garbled, and the approximate ones say so', async () => {
  const listed = await server.api.voices();
  expect(LANGUAGE_TAGS.filter((tag) => !listed.some(({ lang }) => lang === tag))).toEqual(['he', 'th']);
  expect(listed.filter(({ approximate }) => approximate).map(({ lang }) => lang)).toEqual(['ar', 'so']);
});

test.each(voices.map(({ listing }) => listing))('$id gives sound', async ({ id, lang }) => {
  const { seconds, peak } = await say(LANGUAGES[lang].ownName, id);
  expect(seconds).toBeGreaterThan(0.3);
  expect(peak).toBeGreaterThan(3000);
});

test.each(['--version', '-q', '--help', '$(true); `true`'])('%s is only read aloud', async (text) => {
  expect((await say(text)).peak).toBeGreaterThan(3000);
});

test('markup is read aloud and not obeyed', async () => {
  const { seconds } = await say('tea <break time="20s"/> now');
  expect(seconds).toBeGreaterThan((await say('tea now')).seconds + 1);
  expect(seconds).toBeLessThan(10);
});

test('phonemes are spelt out and not obeyed', async () => {
  expect((await say("[[h@l'oU]]")).seconds).toBeGreaterThan((await say('hello')).seconds + 0.3);
  expect(await phonemes("[[h@l'oU]]", 'en')).not.toContain("h@l'oU");
});

test('control characters neither end the speech nor command the voice', async () => {
  const plain = await say('one two 0A three');
  expect((await say('one\0two\x010A three')).seconds).toBeCloseTo(plain.seconds, 1);
});

test('the rate sets the speed', async () => {
  const [slow, fast] = await Promise.all(
    [0.5, 2].map((rate) => say('I would like some tea', undefined, rate)),
  );
  expect(slow.seconds).toBeGreaterThan(fast.seconds * 3);
});

test('a text that a voice can say nothing of is refused, and not answered with silence', async () => {
  expect(await outcome(say('水', 'espeak:so'))).toBe('unsupportedVoice');
  expect(await outcome(say('tea', 'espeak:th'))).toBe('unsupportedVoice');
});

test('Chinese gets the reading that its word calls for, and no English', async () => {
  const spoken = await phonemes('我去银行', 'zh');
  expect(spoken).toContain((await phonemes('航', 'zh')).trim());
  expect(spoken).not.toContain('(en)');
});

test('Japanese never turns into English names of letters', async () => {
  const pieces = fc.constantFrom(...'私は病院魑々ー〜んっあなてふしきぁぃぅぇぉゃゅょヴ！、');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: pieces, minLength: 8 }), async (text) => {
      expect(await phonemes(text, 'ja')).not.toContain('(en)');
    }),
    { examples: [['お願いしまーす'], ['わーー、いいなぁ']] },
  );
});

test('Somali keeps its throat sounds, to the end of a long message', async () => {
  const spoken = (await phonemes('xanuun caano '.repeat(70), 'so')).replace(/[',]/g, '');
  expect(spoken.match(/Hanu:n\s+Aa:no/g)).toHaveLength(70);
});
