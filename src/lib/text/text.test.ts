import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadLanguageNames } from '@/lib/languages/names';
import { LANGUAGE_TAGS } from '@/types/enums';

import {
  capitalise,
  endsSentence,
  fitsTyped,
  fold,
  graphemeAfter,
  graphemeBefore,
  graphemes,
  isLearnable,
  lowerCase,
  runsByScript,
  searchFold,
  snapToGrapheme,
  splitSentences,
  tokenise,
  upperCase,
  wordAtCaret,
  wordSpans,
  wordsOf,
} from '.';

const anyText = fc.string({ unit: fc.constantFrom(...'ab .!?\n3अ्ि水。مЖ', '👨‍👩‍👧', '🇸🇪', 'g\u0306') });

describe('words', () => {
  test.each([
    ['en', "It’s 3.5 ml at 10:30, isn't it?", "It's|3.5|ml|at|10:30|isn't|it"],
    ['en', "She said 'no' - well-meant 🙂", 'She|said|no|well|meant'],
    ['ca', "Col·loca'm bé", "Col·loca'm|bé"],
    ['uk', 'мʼязи', "м'язи"],
    ['he', 'ד״ר כהן', 'ד״ר|כהן'],
    ['fa', 'می\u200cخواهم كمك', 'می\u200cخواهم|کمک'],
    ['hi', 'मुझे दर्द है।', 'मुझे|दर्द|है'],
    ['ro', 'Mulţumesc', 'Mulțumesc'],
    ['tr', 'ag\u0306rı', 'ağrı'],
    ['zh', '我要iPad，谢谢', '我要|iPad|谢谢'],
    ['th', 'ขอน้ำ หน่อย', 'ขอน้ำ|หน่อย'],
  ])('%s: %s', (lang, text, words) => expect(wordsOf(text, lang).join('|')).toBe(words));

  test.each([
    ['en', 'Ask Dr. Lee. Is 3.5 right? "Yes!" Good\nBye', 5],
    ['en', 'I have MS. Ask Ms. Lee', 2],
    ['el', 'Τι κάνεις; Καλά.', 2],
    ['en', 'Wait; I am typing.', 1],
    ['ur', 'کیا ہوا؟ کچھ نہیں۔ چلو', 3],
    ['hi', 'हाँ। ठीक है', 2],
    ['ja', 'はい。水をください', 2],
  ])('sentences in %s: %s', (lang, text, count) => expect(tokenise(text, lang)).toHaveLength(count));

  test('a sentence has ended once its mark is there', () => {
    expect(['Hi.', 'Hi. ', '好。', 'Hi', 'Hi, ', ''].map((text) => endsSentence(text, 'en'))).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test.each([
    ['', [], ''],
    ['I want', ['I'], 'want'],
    ['I want ', ['I', 'want'], ''],
    ["Hello. I don'", ['I'], "don'"],
    ["say 'no'", ['say', 'no'], ''],
    ['Hello. ', [], ''],
  ])('at the end of "%s"', (before, context, prefix) =>
    expect(wordAtCaret(before, 'en')).toEqual({ context, prefix }),
  );

  test('a segmenter cuts only the scripts that have no spaces', () => {
    expect(wordAtCaret('ok 我想', 'zh', graphemes)).toEqual({ context: ['ok', '我'], prefix: '想' });
  });

  test('words shorter than 2 letters are not learned, but for Han, kana and Hangul', () => {
    expect(['I', 'в', 'و', 'e\u0301', '42', 'ㅋ'].filter(isLearnable)).toEqual([]);
    expect(['to', "I'm", 'है', '水', 'を', '물'].every(isLearnable)).toBe(true);
  });

  test('sentences join up again, and spans point at their words', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(splitSentences(text, 'en').join('')).toBe(text);
        for (const word of wordSpans(text, graphemes))
          expect(text.slice(word.start, word.end)).toBe(word.text);
      }),
    );
  });
});

test('capitals follow the language', () => {
  expect(lowerCase('IŞIK İyi', 'tr')).toBe('ışık iyi');
  expect(lowerCase('İstanbul I', 'en')).toBe('istanbul i');
  expect([capitalise('iyi', 'tr'), capitalise('ijs', 'nl'), capitalise("'s", 'nl')]).toEqual([
    'İyi',
    'IJs',
    "'s",
  ]);
  expect(upperCase('ß', 'de')).toBe('ẞ');
});

describe('folding', () => {
  test.each([
    ['fr', 'ete', 'Été'],
    ['fr', 'soeu', 'sœur'],
    ['pl', 'lozk', 'łóżko'],
    ['vi', 'duo', 'đường'],
    ['tr', 'isik', 'Işık'],
    ['de', 'heiss', 'heiß'],
    ['ru', 'еще', 'ещё'],
    ['el', 'πωσ', 'πώς'],
    ['ar', 'اري', 'أُرِيد'],
    ['fa', 'میخو', 'می\u200cخواهم'],
    ['he', 'שלומ', 'שלום'],
    ['hi', 'जरा', 'ज़रा'],
    ['ko', '괜ㅊ', '괜찮아'],
    ['ko', '앞', '아파요'],
    ['ja', 'てれひ', 'テレビ'],
    ['zh', "nv'er", 'nǚér'],
  ])('%s: %s finds %s', (lang, typed, word) =>
    expect(fold(word, lang).startsWith(fold(typed, lang))).toBe(true),
  );

  test.each([
    ['sv', 'har', 'här'],
    ['ru', 'мои', 'мой'],
    ['hi', 'कम', 'काम'],
    ['th', 'ไม่', 'ไม้'],
    ['ur', 'بہ', 'بھ'],
    ['ta', 'கெ', 'கொ'],
  ])('%s: %s does not find %s', (lang, typed, word) =>
    expect(fold(word, lang).startsWith(fold(typed, lang))).toBe(false),
  );

  test('an accent that was typed must be in the word', () => {
    expect([fitsTyped('été', 'e', 'fr'), fitsTyped('été', 'É', 'fr'), fitsTyped('et', 'é', 'fr')]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('a search ignores case and accents in any language', () => {
    expect(searchFold('Smörgås  İçin\nCAFÉ')).toBe('smorgas icin cafe');
  });
});

test('a position snaps to the characters that a reader sees', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      let start = 0;
      for (const character of graphemes(text)) {
        const end = start + character.length;
        expect([
          snapToGrapheme(text, end - 1),
          graphemeAfter(text, start),
          graphemeBefore(text, end),
        ]).toEqual([start, character, character]);
        start = end;
      }
    }),
  );
});

describe('runs by script', () => {
  test('each run goes to the language that can read it', () => {
    expect(runsByScript('2 أريد Coca Cola, 3 الآن', 'ar', 'en')).toEqual([
      { text: '2 أريد ', lang: 'ar' },
      { text: 'Coca Cola, 3 ', lang: 'en' },
      { text: 'الآن', lang: 'ar' },
    ]);
    expect(runsByScript('Hej there', 'sv', 'en')).toEqual([{ text: 'Hej there', lang: 'sv' }]);
    expect(runsByScript('你好', 'en', 'zh')).toEqual([{ text: '你好', lang: 'zh' }]);
  });

  test('a word that changes script halfway is cut there', () => {
    expect(runsByScript('TV를 켜', 'en', 'ko').map((run) => run.text)).toEqual(['TV', '를 켜']);
  });

  test('kanji beside kana are Japanese, though Chinese has them too', () => {
    expect(runsByScript('你好，水をください', 'zh', 'ja')).toEqual([
      { text: '你好，', lang: 'zh' },
      { text: '水をください', lang: 'ja' },
    ]);
  });

  test('nothing is skipped', () => {
    const tag = fc.constantFrom(...LANGUAGE_TAGS);
    fc.assert(
      fc.property(anyText, tag, fc.option(tag), (text, main, other) => {
        expect(
          runsByScript(text, main, other)
            .map((run) => run.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });
});

test('every language has a different name for each of the 43', async () => {
  expect((await loadLanguageNames('sv')).de).toBe('Tyska');
  for (const lang of LANGUAGE_TAGS) {
    expect(new Set(Object.values(await loadLanguageNames(lang))).size).toBe(LANGUAGE_TAGS.length);
  }
});
