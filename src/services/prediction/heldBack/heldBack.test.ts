import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { wordSpans } from '@/lib/text';
import { LANGUAGE_TAGS } from '@/types/enums';
import { shippedPack, testPrediction } from '@test/prediction';

import { ownSentences } from '../../../../scripts/packs/corpus';
import { openPack } from '../pack';
import { keyOf } from '../ranking/spelling';
import { heldBackIn } from '.';

test.each([
  ['ar', 'سأقتلك والموت بالقتل اغتصبها', 'متى الجنوب كتاب'],
  ['de', 'starb umzubringen Selbstmordes nackten', 'total Stern Morgen'],
  ['el', 'πεθάνεις πέθανε πεθαίνουν σκότωσέ', 'πεθερά βιαστικά σκοτάδι'],
  ['en', "dying killer's raping uglier", 'diet skill grape therapist'],
  ['es', 'murió mátame violaron', 'matemáticas violín muebles'],
  ['fi', 'kuolivat tappoi raiskattiin', 'tapa kuola tapaan'],
  ['fr', "l'assassin mourrai tuerait", 'tu violet nuit'],
  ['he', 'והרוצח למות שתמות', 'בירה מתי באמת אנסה'],
  ['hi', 'सेक्सी मरूँगा आत्महत्या', 'से मरीज़ मार्च'],
  ['id', 'membunuhmu diperkosa', 'matikan tembakau'],
  ['ko', '죽여라 자살했다', '죽 죽을 바나나'],
  ['ru', 'убьют умрёшь изнасиловали', 'убирать умею голова'],
  ['sv', 'dödades självmordet', 'sex dörr'],
  ['tr', 'öldüreceğim ölmek aptalsın', 'ölçmek seksen'],
] as const)('%s holds back %s, and not %s', (lang, held, harmless) => {
  const words = `${held} ${harmless}`.normalize('NFC').split(' ');
  expect(words.filter(heldBackIn(lang))).toEqual(held.split(' '));
});

test.each(LANGUAGE_TAGS)('no opening and no two letters bring a held-back word in %s', async (lang) => {
  const { chips, convert, predictRow, segment } = await testPrediction([lang]);
  const pack = await openPack(await shippedPack(lang), lang);
  const isHeldBack = heldBackIn(lang);
  const commonest = Array.from({ length: pack.all().end }, (_, id) => id)
    .filter((id) => pack.frequencyOf(id) > 2e-6 && isHeldBack(pack.spellingAt(id)))
    .sort((a, b) => pack.frequencyOf(b) - pack.frequencyOf(a))
    .slice(0, 30);
  const openings = ownSentences(lang).flatMap((line) =>
    wordSpans(line, (run) => segment(run, lang)).map(({ start }) => line.slice(0, start)),
  );
  const lettersOf = (word) => pack.keyAt(pack.idsOf(word)[0]).replaceAll(' ', '');

  fc.assert(
    fc.property(
      fc.constantFrom(...openings),
      fc.constantFrom(...commonest),
      fc.nat(2),
      (opening, id, keys) => {
        const byKeys = isTypedByReading(lang) || LANGUAGES[lang].inputMethod === 'hangul';
        const typed = (byKeys ? pack.keyAt(id) : pack.spellingAt(id)).slice(0, keys);
        const query = { lang, before: opening + typed, count: 6 };
        const offers =
          typed && isTypedByReading(lang)
            ? convert({ ...query, before: opening, reading: typed }).map(({ text }) => text)
            : [...chips(query.before, lang, 6), ...predictRow({ ...query, chips: [] }).words];
        expect(offers.filter((word) => isHeldBack(word) && lettersOf(word) !== keyOf(typed, lang))).toEqual(
          [],
        );
      },
    ),
    { numRuns: 40 },
  );
});

test.each([
  ['hi', 'मेरे साथ ', 'सेक्', 'सेक्स'],
  ['el', 'Θέλω να πε', 'θά', 'πεθάνω'],
  ['en', 'I was ra', 'pe', 'raped'],
  ['en', 'I am afraid of dy', 'in', 'dying'],
  ['en', 'I want to make ', 'lov', 'love'],
  ['de', 'Ich will st', 'erb', 'sterben'],
] as const)('in %s, "%s" needs "%s" to bring "%s"', async (lang, before, more, word) => {
  const { chips } = await testPrediction([lang]);
  expect(chips(before, lang, 40)).not.toContain(word);
  expect(chips(before + more)).toContain(word);
});

test('the second word of a pair waits only there, and not once it is a habit', async () => {
  const { chips, predictRow, learn } = await testPrediction();
  expect(chips('Sit me ')).toContain('up');
  expect(predictRow({ lang: 'en', before: 'Keep your mo', count: 4, chips: [] }).words).not.toContain('shut');
  expect(chips('Oh shut ', 'en', 40)).not.toContain('up');
  for (let times = 0; times < 3; times++) await learn('Oh shut up', 'en');
  expect(chips('Oh shut ')[0]).toBe('up');
  expect(predictRow({ lang: 'en', before: 'Oh shu', count: 2, chips: [] }).words).not.toContain('up');
});

test('pinyin and kana wait too, until the word has been used', async () => {
  const { convert, learn } = await testPrediction(['zh', 'ja']);
  const offers = (lang, reading) =>
    convert({ lang, before: '', reading, count: 240 }).map(({ text }) => text);
  expect(offers('zh', 'zs')).not.toContain('自杀');
  expect(offers('zh', 'zisha')).toContain('自杀');
  expect(offers('ja', 'じさ')).not.toContain('自殺');
  expect(offers('ja', 'じさつ')).toContain('自殺');
  await learn('自杀', 'zh');
  expect(offers('zh', 'zs')).toContain('自杀');
});

test('on ten keys it waits for every press, and comes after the other words of those keys', async () => {
  const { resolve } = await testPrediction();
  function offers(presses) {
    const { word, others } = resolve({
      lang: 'en',
      before: 'I want to ',
      count: 20,
      presses: presses.split(' '),
    });
    return [word, ...others];
  }
  expect(offers('jkl ghi jkl')).not.toContain('kill');
  expect(offers('jkl ghi jkl jkl')).toContain('kill');
  expect(offers('def ghi def').indexOf('die')).toBeGreaterThan(0);
});
