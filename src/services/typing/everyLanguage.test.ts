import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { fold } from '@/lib/text';
import { LANGUAGE_TAGS, LETTER_ORDERS } from '@/types/enums';
import { conversionFor } from '@test/conversion';
import { routeTo, typeOut } from '@test/typist';

import { EMPTY_MESSAGE, layoutFor, START_KEYS, tenKeyGroups } from '.';

const ARRANGEMENTS = [...LETTER_ORDERS, 'tenKey'];
const MOST_SENTENCES = 30;
const COMPOSED = /[\p{Script=Han}가-힣]/u;

const sentencesOf = (lang) =>
  readFileSync(`scripts/packs/sentences/${lang}.txt`, 'utf8').trim().split('\n').slice(0, MOST_SENTENCES);

function cldrLetters(lang) {
  const locale = lang === 'nb' ? 'no' : lang;
  const { main } = JSON.parse(
    readFileSync(`node_modules/cldr-misc-full/main/${locale}/characters.json`, 'utf8'),
  );
  return [...new Set(main[locale].characters.exemplarCharacters.replace(/[[\]{} ]/g, '').replace('ʼ', "'"))];
}

describe.each(LANGUAGE_TAGS)('%s', { timeout: 300_000 }, (lang) => {
  let conversion;
  beforeAll(async () => {
    conversion = await conversionFor(lang);
  });
  const typistFor = (arrangement) => ({ lang, layout: layoutFor(lang, arrangement), ...conversion });

  test.each(ARRANGEMENTS)('sentences typed on the %s keys come back exactly', (arrangement) => {
    const typist = typistFor(arrangement);
    const sentences = sentencesOf(lang);
    expect(sentences.map((sentence) => typeOut(sentence, typist).typed)).toEqual(sentences);
  });

  test.each(ARRANGEMENTS)('plain selections reach every CLDR letter on the %s keys', (arrangement) => {
    const typist = { ...typistFor(arrangement), plain: true };
    const reachable = (letter) =>
      typeOut(letter, typist).typed === letter || routeTo(letter, START_KEYS, EMPTY_MESSAGE, typist);
    // Han and Hangul come from a few keys. One arrangement types all their thousands, the others a sample.
    const letters = cldrLetters(lang).filter(
      (letter, index) => arrangement === 'standard' || !COMPOSED.test(letter) || index % 29 === 0,
    );
    expect(letters.filter((letter) => !reachable(letter)).join('')).toBe('');
  });

  test('each letter of a word is on exactly one ten-key key', () => {
    const groups = tenKeyGroups(lang);
    const letters = new Set(
      fold(sentencesOf(lang).join(' ') + cldrLetters(lang).join(' '), lang).match(/[\p{L}\p{M}]/gu),
    );
    const pressed = [...letters].filter((letter) => !COMPOSED.test(letter) && !'ゝヽ'.includes(letter));
    expect(pressed.filter((letter) => groups.filter((group) => group.includes(letter)).length !== 1)).toEqual(
      [],
    );
  });
});
