import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { tenKeyGroups } from '@/services/typing';
import { testPrediction } from '@test/prediction';

import { keyOf } from '../ranking/spelling';

const LANGS = ['en', 'sv', 'de', 'fr', 'es', 'tr', 'ko', 'th', 'zh', 'ja'];
const { chips, predict, resolve, convert, segment } = await testPrediction(LANGS);

const pressesFor = (word, lang) =>
  Array.from(keyOf(word, lang), (letter) => tenKeyGroups(lang).find((group) => group.includes(letter)));

describe('chips', () => {
  test.each([
    ['en', 'I need su', 'suction'],
    ['en', 'I need the com', 'commode'],
    ['en', 'Please repo', 'reposition'],
    ['en', 'my neb', 'nebuliser'],
    ['en', 'my neb', 'nebulizer'],
    ['en', 'see you on mo', 'Monday'],
    ['en', 'can i', 'I'],
    ['en', 'bring my blu', 'blue'],
    ['en', 'dont', "don't"],
    ['en', 'I don’', "don't"],
    ['sv', 'Jag behöver hj', 'hjälp'],
    ['de', 'Ich möchte ein Glas was', 'Wasser'],
    ['es', 'hasta mana', 'mañana'],
    ['fr', 'je suis tres', 'très'],
    ['fr', "appelle l'ambulanc", "l'ambulance"],
    ['tr', 'İy', 'iyi'],
    ['ko', '감사ㅎ', '감사합니다'],
    ['ko', '곰', '고마워요'],
  ])('%s: "%s" offers %s', (lang, before, word) => expect(chips(before, lang)).toContain(word));

  test.each(['whats', 'dont', 'thats', 'definately', 'monday', 'Tom', 'tom', 'Sami', 'fuck', 'retard'])(
    '"%s" is never offered',
    (word) => expect(chips(`and ${word}`, 'en', 200)).not.toContain(word),
  );

  test('a typed accent or apostrophe is respected', () => {
    for (const word of chips('é', 'fr')) expect(word).toMatch(/^[éÉ]/);
    for (const word of chips("we'", 'en', 4)) expect(word).toMatch(/^we'/);
  });

  test('an elided article takes no plural and no consonant', () => {
    expect(chips("L'infirmi", 'fr', 6)).toContain("l'infirmière");
    for (const word of [...chips("L'infirmi", 'fr', 6), ...chips("l'ampoul", 'fr', 6)])
      expect(word).not.toMatch(/^l'.*s$/);
    expect(chips("l'chais", 'fr')).not.toContain("l'chaise");
  });

  test('a word that was passed over is offered again', () => {
    for (const before of ['', 'I ', 'Can you ', 'I would like some ', 'Where is my ']) {
      for (const word of chips(before)) {
        for (let typed = 1; typed < word.length; typed++)
          expect(chips(before + word.slice(0, typed))).toContain(word);
      }
    }
  });

  test('a new sentence starts afresh', () => expect(chips('I am cold. ')).toEqual(chips('')));

  test('Thai finishes the word under way or offers the next, with no spaces to go by', () => {
    expect(predict({ lang: 'th', before: 'ฉันอยากไปโรงพ', count: 5 })[0]).toEqual({
      word: 'โรงพยาบาล',
      replaces: 4,
    });
    expect(predict({ lang: 'th', before: 'ฉันอยาก', count: 5 })).toContainEqual({ word: 'ได้', replaces: 0 });
  });

  test('any text gets at most so many different chips, which replace only what is there', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('the ', "l'", '我', 'ไป', 'みず', '물', '. '),
    );
    const text = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(''));
    fc.assert(
      fc.property(fc.constantFrom(...LANGS), text, fc.integer({ min: 3, max: 6 }), (lang, before, count) => {
        const found = predict({ lang, before, count });
        expect(found.length).toBeLessThanOrEqual(count);
        expect(new Set(found.map(({ word }) => word).filter(Boolean)).size).toBe(found.length);
        for (const { replaces } of found) expect(replaces).toBeLessThanOrEqual(before.length);
      }),
      { numRuns: 400 },
    );
  });
});

describe('ten-key', () => {
  const pressed = (before, word, lang = 'en') =>
    resolve({ lang, before, count: 4, presses: pressesFor(word, lang) });

  test('the context chooses between the words of the same keys, and the others are chips', () => {
    expect(pressed('I want to go ', 'good').word).toBe('home');
    expect(pressed('That is very ', 'home')).toMatchObject({ word: 'good', shown: 'good' });
    expect(pressed('That is very ', 'home').others).toContain('home');
  });

  test('an unfinished word shows its beginning and offers the whole', () => {
    expect(pressed('See you ', 'tomorr')).toMatchObject({ word: null, shown: 'tomorr' });
    expect(pressed('See you ', 'tom').others[0]).toBe('tomorrow');
  });

  test('apostrophes and accents take no press', () => {
    expect(pressed('I ', 'dont').word).toBe("don't");
    expect(pressed('hasta ', 'manana', 'es').word).toBe('mañana');
  });

  test('presses that spell nothing keep what was showing', () => {
    expect(pressed('See you ', 'tomorrowzz')).toEqual({ word: null, shown: 'tomorrowww', others: [] });
  });

  test('a learned name resolves', async () => {
    const own = await testPrediction();
    await own.learn('Ring Xanthippe', 'en');
    const presses = pressesFor('xanthippe', 'en');
    expect(own.resolve({ lang: 'en', before: '', count: 4, presses }).word).toBe('Xanthippe');
  });

  test('Chinese and Japanese show the reading', () => {
    expect(pressed('', 'xiexieni', 'zh').shown).toBe('xiexieni');
    expect(pressed('', 'ありがとう', 'ja').shown).toBe('ありがとう');
  });
});

describe('readings', () => {
  const candidates = (lang, reading, count = 5, before = '') => convert({ lang, before, reading, count });

  test.each([
    ['zh', 'xiexie', '谢谢'],
    ['zh', 'woxiangheshui', '我想喝水'],
    ['zh', 'woxianghesh', '我想喝水'],
    ['zh', 'wsm', '为什么'],
    ['zh', "xi'an", '西安'],
    ['zh', 'nver', '女儿'],
    ['zh', pressesFor('yisheng', 'zh'), '医生'],
    ['ja', 'びょういん', '病院'],
    ['ja', 'みずがのみたい', '水が飲みたい'],
    ['ja', 'といれ', 'トイレ'],
  ])('%s: %s is %s', (lang, reading, text) => {
    expect(candidates(lang, reading, 3)).toContainEqual({ text, consumes: reading.length });
  });

  test('the first word can be taken by itself', () => {
    expect(candidates('zh', 'xiexiedajia', 6)).toContainEqual({ text: '谢谢', consumes: 6 });
  });

  test('the context chooses between words that sound alike', () => {
    expect(candidates('zh', 'yao', 1, '我')[0].text).toBe('要');
    expect(candidates('zh', 'ma', 1, '你好')[0].text).toBe('吗');
  });

  test('the long list has rare characters, each reading of a character, and plain kana', () => {
    const texts = (lang, reading) => candidates(lang, reading, 200).map(({ text }) => text);
    expect(texts('zh', 'yi')).toContain('翊');
    expect([texts('zh', 'hang'), texts('zh', 'xing')].map((list) => list.includes('行'))).toEqual([
      true,
      true,
    ]);
    expect(texts('ja', 'ぬへもゆ')).toEqual(expect.arrayContaining(['ぬへもゆ', 'ヌヘモユ']));
  });

  test('a spoken choice rises, and is taken back even once its language is put away', async () => {
    const own = await testPrediction(['zh']);
    await own.learn('翊', 'zh');
    await own.learn('我想喝水', 'zh');
    expect(own.convert({ lang: 'zh', before: '', reading: 'yi', count: 3 })[0].text).toBe('翊');
    await own.use(['en']);
    await own.unlearn(['翊', '我想喝水'].map((text) => ({ text, lang: 'zh' })));
    expect(await own.exportNGrams()).toEqual([]);
  });

  test('splitting a run loses nothing', () => {
    const runs = { zh: '我想喝水𠮷谢', ja: '水が飲みたいョーヌ', th: 'ฉันอยากไปเ่ำ' };
    for (const [lang, letters] of Object.entries(runs)) {
      fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...letters), maxLength: 40 }), (run) => {
          const words = segment(run, lang);
          expect(words.join('')).toBe(run);
          expect(words.every((word) => word.isWellFormed())).toBe(true);
        }),
      );
    }
  });
});
