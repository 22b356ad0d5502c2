import { createHash } from 'node:crypto';

import checksums from '@assets/packs/checksums.json';
import { expect, test } from 'vitest';

import { lowerCase, tokenise } from '@/lib/text';
import { scanLetters } from '@/services/typing';
import { LANGUAGE_TAGS } from '@/types/enums';
import { shippedPack, testPrediction } from '@test/prediction';

import { ownSentences } from '../../../../scripts/packs/corpus';
import { corpusWordsIn } from '../../../../scripts/packs/names';
import { swearingIn } from '../heldBack';
import { lettersByUse } from '../letterOrder';
import { segmenterFor } from '../segment';
import { openPack } from '.';

test('English is within 4 MB, and all 43 within 32 MB', async () => {
  const files = await Promise.all(LANGUAGE_TAGS.map(shippedPack));
  expect((await shippedPack('en')).length).toBeLessThanOrEqual(4_000_000);
  expect(files.reduce((bytes, file) => bytes + file.length, 0)).toBeLessThanOrEqual(32_000_000);
});

test.each(LANGUAGE_TAGS)('the %s pack has the checksum that the app expects', async (lang) => {
  expect(
    createHash('sha256')
      .update(await shippedPack(lang))
      .digest('hex'),
  ).toBe(checksums[lang]);
});

// A failure here means that folding, the keys or a list of words has changed: build the pack again.
test.each(LANGUAGE_TAGS)('the %s pack agrees with the code', async (lang) => {
  const pack = await openPack(await shippedPack(lang), lang);
  const { start, end } = pack.all();
  const ids = Array.from({ length: end - start }, (_, index) => start + index);
  expect(ids.filter((id) => pack.keyAt(id) < pack.keyAt(id - 1)).map(pack.spellingAt)).toEqual([]);
  expect(ids.map(pack.spellingAt).filter(swearingIn(lang))).toEqual([]);
  const own = ownSentences(lang).join(' ');
  const corpusWords = ids.map(pack.spellingAt).filter(corpusWordsIn(lang));
  expect(corpusWords.filter((word) => !own.includes(word))).toEqual([]);
  expect(lettersByUse(lang).sort()).toEqual(scanLetters(lang).sort());
});

test.each(LANGUAGE_TAGS)('an empty %s message offers words that open everyday sentences', async (lang) => {
  const { chips } = await testPrediction([lang]);
  const sentences = ownSentences(lang).map((sentence) => lowerCase(sentence, lang));
  const opens = (word) =>
    sentences.some((sentence) => sentence.replace(/^[¿¡]/, '').startsWith(lowerCase(word, lang)));
  expect(chips('', lang, 4).filter(opens)).toHaveLength(4);
});

test.each(LANGUAGE_TAGS)('the %s pack tells the words that end sentences from the others', async (lang) => {
  const pack = await openPack(await shippedPack(lang), lang);
  const sentences = tokenise(ownSentences(lang).join('\n'), lang, segmenterFor(lang, pack));
  function meanChance(from, to) {
    const odds = sentences.flatMap((words) =>
      words
        .map((_, at) => pack.oddsOfEnding(words.slice(0, at + 1)))
        .slice(1)
        .slice(from, to),
    );
    return odds.reduce((sum, it) => sum + it / (1 + it), 0) / odds.length;
  }
  expect(meanChance(-1)).toBeGreaterThan(1.3 * meanChance(0, -1));
});

test.each([
  ['ar', 'توم زيري تتويبا ماقزوي الإنفصاليون'],
  ['el', 'Τομ Νοζιμπέλε Μαγκόζουε'],
  ['en', 'Tom Tatoeba xxx abut'],
  ['es', 'queTom gustarÃa Wangari'],
  ['he', 'טום לטום טטואבה'],
  ['hi', 'टॉम मगोज़वे'],
  ['hu', 'Tomnak Tatoebán Wangari'],
  ['ja', 'トム メアリー'],
  ['ko', '톰은 마고즈위는'],
  ['ru', 'Зири Татоэба Нозибеле'],
  ['uk', 'Магозве Фадль'],
  ['ur', 'ٹام نوزیبیلے ہےکہ ہےاور ہےصدر ہےے'],
] as const)('the %s pack has none of: %s', async (lang, words) => {
  const { idsOf } = await openPack(await shippedPack(lang), lang);
  expect(words.split(' ').filter((word) => idsOf(word.normalize('NFC')).length > 0)).toEqual([]);
});
