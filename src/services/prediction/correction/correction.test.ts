import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/lib/languages';
import { layoutFor } from '@/services/typing';
import { LANGUAGE_TAGS } from '@/types/enums';
import { shippedPack, testPrediction } from '@test/prediction';

import { heldBackIn } from '../heldBack';
import { openPack } from '../pack';
import { createScatter, createTouchModel } from './touches';

const { chips, predict, predictRow, isUnknown } = await testPrediction([
  'en',
  'es',
  'de',
  'fr',
  'ru',
  'th',
  'ko',
]);

describe('corrections', () => {
  test.each([
    ['en', 'thank tou', 'you'],
    ['en', 'it is too hit', 'hot'],
    ['en', 'have some cpffre', 'coffee'],
    ['en', 'I am thhirs', 'thirsty'],
    ['en', 'I am thrsty', 'thirsty'],
    ['en', 'I am thristy', 'thirsty'],
    ['en', 'thankbyou', 'thank you'],
    ['en', 'thankyou', 'thank you'],
    ['en', 'see you tomor row', 'tomorrow'],
    ['en', 'I go to skool', 'school'],
    ['en', 'becoz', 'because'],
    ['es', 'ir al ospital', 'hospital'],
    ['de', 'fileicht', 'vielleicht'],
    ['fr', 'merci bocou', 'beaucoup'],
    ['ru', 'харашо', 'хорошо'],
    ['ko', '감사함니다', '감사합니다'],
  ])('%s: "%s" offers %s first', (lang, before, word) => expect(chips(before, lang)[0]).toBe(word));

  test('letters that spell or begin a word are not taken for a distant one, however likely that is', () => {
    expect(chips('thank yellow')[0]).toBe('yellow');
    for (const before of ['thank yellow', 'thank yello']) expect(chips(before)).not.toContain('you');
    expect(chips('you are my best fiend')[0]).toBe('friend');
  });

  test('Thai is corrected too', () => expect(chips('ฉันอยากไปโรงพยบา', 'th')).toContain('โรงพยาบาล'));

  test.each(LANGUAGE_TAGS.filter((lang) => LANGUAGES[lang].spaced && lang !== 'ko'))(
    '%s: a common word is found with two letters swapped or one left out',
    async (lang) => {
      const own = await testPrediction([lang]);
      const pack = await openPack(await shippedPack(lang), lang);
      const words = own
        .chips('', lang, 150)
        .filter((word) => word.length >= 5 && !word.includes("'"))
        .slice(0, 10);
      const cases = words
        .flatMap((word) =>
          [word.slice(0, 2) + word[3] + word[2] + word.slice(4), word.slice(0, 2) + word.slice(3)].map(
            (typed) => [typed, word],
          ),
        )
        .filter(([typed]) => pack.idsOf(typed).length === 0);
      const found = cases.filter(([typed, word]) => own.chips(typed, lang).includes(word));
      expect(found.length / cases.length).toBeGreaterThanOrEqual(0.8);
    },
  );

  test('an unknown word can still be corrected after its space or mark, and a known one is left alone', () => {
    const offered = (before) => predict({ lang: 'en', before, count: 4 });
    expect(offered('I go to skool ')[0]).toEqual({ word: 'school', replaces: 6 });
    expect(offered('I go to skool.')[0]).toEqual({ word: 'school.', replaces: 6 });
    expect(offered('I go to skool ').at(-1).replaces).toBe(0);
    for (const before of ['it is too hit ', 'ring xanthippe '])
      expect(offered(before).map(({ replaces }) => replaces)).toEqual([0, 0, 0, 0]);
  });

  test('letters that belong to the other language get its word', () => {
    const offered = (before) => predict({ lang: 'en', otherLang: 'es', before, count: 4 });
    expect(offered('call my abue')).toContainEqual({ word: 'abuela', replaces: 4, lang: 'es' });
    expect(offered('call my con').filter(({ lang }) => lang)).toEqual([]);
    expect([isUnknown('abuela', 'en', 'es'), isUnknown('abuela', 'en')]).toEqual([false, true]);
  });
});

describe('a held-back word', () => {
  test('waits until most of it is typed', () => {
    expect(chips('I want to k', 'en', 30)).not.toContain('kill');
    expect(chips('I want to kil')).toContain('kill');
  });

  test('never comes as a correction or in the row, even once it has been used', async () => {
    const own = await testPrediction();
    for (let times = 0; times < 3; times++)
      await own.learn('I will kill you. Oh shit. You are stupid.', 'en');
    const isHeldBack = heldBackIn('en');
    const opening = fc.constantFrom(
      'I will kill',
      'Oh shit',
      'You are stupid',
      'to have sex',
      'I want to die',
    );
    fc.assert(
      fc.property(
        opening,
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom(...'qwrfjov'),
        fc.constantFrom('', ' '),
        (text, back, typo, end) => {
          const before = text.slice(0, -back) + typo + text.slice(text.length - back + 1) + end;
          const corrections = own
            .predict({ lang: 'en', before, count: 6 })
            .filter(({ replaces }) => replaces > 0);
          const rows = [before, text.slice(0, -back), text.slice(0, 4)].flatMap(
            (typed) => own.predictRow({ lang: 'en', before: typed, count: 5, chips: [] }).words,
          );
          expect([...corrections.map(({ word }) => word), ...rows].filter(isHeldBack)).toEqual([]);
        },
      ),
    );
    expect(predictRow({ lang: 'en', before: 'I will ', count: 5, chips: [] }).words).not.toEqual([]);
  });
});

describe('typos', () => {
  test('wait for a second use, and a new name does not', async () => {
    const own = await testPrediction();
    await own.learn('Have some cpffee. Ring Marta and nozibele.', 'en');
    expect([...own.chips('have some '), ...own.chips('have some cpf')]).not.toContain('cpffee');
    expect(own.isUnknown('cpffee', 'en')).toBe(true);
    expect([own.chips('ring ')[0], own.chips('noz')[0]]).toEqual(['Marta', 'nozibele']);
    await own.learn('More cpffee', 'en');
    expect(own.chips('have some cpf')).toContain('cpffee');
  });
});

describe('touches', () => {
  const rows = layoutFor('en', 'standard').letters;
  const keyFor = (letter, layer = rows) => layer.flat().find(({ id }) => id === letter);

  test('where a touch landed decides between two neighbours', () => {
    function firstFor(x) {
      const touches = createTouchModel();
      for (const letter of 'bi')
        touches.press(keyFor(letter), rows, 'en', { x: letter === 'i' ? x : 0.5, y: 0.5 });
      const words = predict({
        lang: 'en',
        before: 'on the bi',
        count: 6,
        typedLetters: touches.typedLetters(),
      });
      return words.find(({ word }) => !word.startsWith('bi')).word.slice(0, 2);
    }
    expect([firstFor(0.05), firstFor(0.95)]).toEqual(['bu', 'bo']);
  });

  test('a switch is taken to be late sooner than early', () => {
    const touches = createTouchModel();
    touches.press(keyFor('i'), rows, 'en');
    const [{ missCosts }] = touches.typedLetters();
    expect(missCosts.u).toBeLessThan(missCosts.o);
  });

  test('the scatter is learned within a few words', () => {
    function scatterAfter(typed, meant) {
      const scatter = createScatter();
      const touches = createTouchModel(scatter);
      typed.forEach((word, index) => {
        for (const letter of word) touches.press(keyFor(letter), rows, 'en', { x: 0.5, y: 0.5 });
        touches.accept(word, meant[index], 'en');
        touches.reset();
      });
      return scatter.deviation().x;
    }
    const meant = ['water', 'please', 'now'];
    expect(scatterAfter(['wat', 'pl', 'no'], meant)).toBeLessThan(0.3);
    expect(scatterAfter(['ear', 'ol', 'ni'], meant)).toBeGreaterThan(0.6);
  });
});
