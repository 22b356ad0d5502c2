import { describe, expect, test } from 'vitest';

import { BACKSPACE, COMMIT, DELETE_WORD, shown, write } from '@test/edits';

import { inputOf } from '..';

const chip = (text, rest) => ({ type: 'chip', text, ...rest });
const physical = (keys) => Array.from(keys, (text) => ({ type: 'physical', text }));

describe('pinyin', () => {
  test('waits to be converted, a part at a time', () => {
    expect(inputOf(write('zh', "xi'an")).composing).toBe("xi'an");
    expect(shown(write('zh', "xi'an", chip('西', { consumes: 2 })))).toBe('西[an|');
    expect(shown(write('zh', 'woxiang', chip('我', { consumes: 2 }), chip('想'), '。'))).toBe('我想。|');
  });

  test('is deleted by the letter or as a whole', () => {
    expect(shown(write('zh', chip('我'), 'yao', BACKSPACE))).toBe('我[ya|');
    expect(shown(write('zh', chip('我'), 'yao', DELETE_WORD))).toBe('我|');
  });

  test('leaves the Latin layer alone, and gives a hardware keyboard Chinese punctuation', () => {
    expect(shown(write('zh', { type: 'key', text: 'a', latin: 'literal' }))).toBe('a|');
    expect(write('zh', chip('好'), ...physical(',3.5'), chip('度'), ...physical('.')).text).toBe(
      '好，3.5度。',
    );
  });
});

describe('kana', () => {
  test.each([
    ['みす゛', '[みず|'],
    ['は゛゜', '[ぱ|'],
    ['か゛゛', '[か|'],
    ['ちよ小つ小と', '[ちょっと|'],
    ['な゛小', '[な|'],
    ['゛小', '|'],
    ['はい ', 'はい|'],
  ])('%s', (keys, result) => expect(shown(write('ja', keys))).toBe(result));

  test('can be typed as romaji', () => {
    expect(shown(write('ja', ...physical('chottomat')))).toBe('[ちょっとまt|');
    expect(write('ja', ...physical('gohan'), COMMIT).text).toBe('ごはん');
    expect(write('ja', ...physical('ra-men.')).text).toBe('らーめん。');
  });
});

describe('Hangul', () => {
  test.each([
    ['ㄱㅗㅐㄴㅊㅏㄴㅎㅇㅏ', '괜찮아'],
    ['ㅇㅏㅍㅏㅇㅛ', '아파요'],
    ['ㅇㅓㅂㅅㅓ', '업서'],
    ['ㅋㅋ', 'ㅋㅋ'],
  ])('%s', (keys, text) => expect(write('ko', keys).text).toBe(text));

  test('Backspace takes one jamo from the syllable being built, then whole syllables', () => {
    const after = (count) => write('ko', 'ㅁㅜㄹㄷㅏㄹㄱ', ...Array(count).fill(BACKSPACE)).text;
    expect([1, 2, 3, 4, 5].map(after)).toEqual(['물달', '물다', '물ㄷ', '물', '']);
  });

  test('a hardware keyboard types it too', () => {
    expect(write('ko', ...physical('dlTdj')).text).toBe('있어');
  });
});

describe('Vietnamese tones', () => {
  test.each([
    ['ngươi\u0300', 'Người'],
    ['ngư\u0300ơi', 'Người'],
    ['hoa\u0300', 'Hòa'],
    ['hoa\u0300n', 'Hoàn'],
    ['qua\u0301', 'Quá'],
    ['gi\u0300', 'Gì'],
    ['gia\u0300', 'Già'],
    ['ngoai\u0300', 'Ngoài'],
    ['ma\u0301\u0323', 'Mạ'],
    ['ma\u0301\u0301', 'Ma'],
    ['m\u0301', 'M'],
  ])('%s', (keys, text) => expect(write('vi', keys).text).toBe(text));

  test('a tone mends the word of the last chip', () => {
    expect(write('vi', chip('ban'), '\u0323').text).toBe('Bạn ');
  });
});

test('a Greek accent waits for its vowel, and a consonant or a chip drops it', () => {
  expect(write('el', '΄οχι φα΄¨ι ΄κ').text).toBe('Όχι φαΐ κ');
  expect(inputOf(write('el', 'νερ΄')).before).toBe('Νερ');
  expect(write('el', 'νερ΄', chip('νερό', { replaces: 3 })).text).toBe('Νερό ');
});

test.each([
  ['hi', 'ाप कोी', 'आप कोई'],
  ['hi', 'अौर ज़ा', 'और ज़ा'],
  ['bn', 'ামি', 'আমি'],
  ['pa', 'ੲਿਹ', 'ਇਹ'],
  ['ta', 'க\u0bc6\u0bbe', 'க\u0bca'],
  ['te', 'ిది', 'ఇది'],
])('%s: a vowel sign finds its consonant or stands alone, in %s', (lang, keys, text) => {
  expect(write(lang, keys).text).toBe(text);
});

test.each([
  ['ท\u0e48\u0e35', 'ท\u0e35\u0e48'],
  ['นำ\u0e49', 'น\u0e49ำ'],
  ['เเม\u0e49\u0e48', 'แม\u0e48'],
])('Thai marks are put in order, in %s', (keys, text) => expect(write('th', keys).text).toBe(text));
