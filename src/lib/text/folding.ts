import { disassemble } from 'es-hangul';

import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import { lowerCase } from './casing';

const BEYOND_ASCII = /[^ -~]/gu;
const KATAKANA_OFFSET = 0x60;

/**
 * What writers leave out: accents, Hebrew points, Arabic vowels, hamza and tatweel, the Indic nukta, joiners
 * and kana voicing. Indic and Thai vowel signs are letters in their own right, so they stay.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\u09bc|\u0a3c|\u200c|\u200d|\u3099|\u309a/g;

/** Letters that decomposing leaves alone, and what is typed in their place. */
// prettier-ignore
const LOOK_ALIKES: Record<string, string> = {
  '’': "'", 'ʼ': "'", '׳': "'", '״': '"', '·': '',
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', ґ: 'г',
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ',
  ی: 'ي', ى: 'ي', ک: 'ك', ہ: 'ه', ە: 'ه', ة: 'ه', ۃ: 'ه', ٱ: 'ا',
  '\u0901': '\u0902',
  ぁ: 'あ', ぃ: 'い', ぅ: 'う', ぇ: 'え', ぉ: 'お', っ: 'つ', ゃ: 'や', ゅ: 'ゆ', ょ: 'よ', ゎ: 'わ',
};

const shifted = (by: number) => (kana: string) => String.fromCharCode(kana.charCodeAt(0) + by);
export const toHiragana = (text: string) => text.replace(/[ァ-ヶ]/g, shifted(-KATAKANA_OFFSET));
export const toKatakana = (text: string) => text.replace(/[ぁ-ゖ]/g, shifted(KATAKANA_OFFSET));

const isHangul = (character: string) => /[ㄱ-ㅣ가-힣]/.test(character);

/** On Android each `normalize` is a call into Java, and one key press can fold thousands of letters. */
const plainLetters = new Map<string, string>();

function plainLetter(character: string): string {
  let plain = plainLetters.get(character);
  if (plain === undefined) {
    const bare = toHiragana(character.normalize('NFD').replace(OPTIONAL_MARKS, '').normalize('NFC'));
    plain = LOOK_ALIKES[bare] ?? bare;
    plainLetters.set(character, plain);
  }
  return plain;
}

/**
 * The form in which a typed prefix is compared with a word: lower case, without the accents that the
 * language lets a writer skip, katakana as hiragana, Hangul as its keys and pinyin without tones.
 * The fold of a prefix is always a prefix of the word's fold.
 */
export function fold(text: string, lang: LanguageTag): string {
  const { ownLetters, inputMethod } = LANGUAGES[lang];
  let lower = lowerCase(text, lang);
  if (inputMethod === 'pinyin') lower = lower.replace(/[üǖǘǚǜ]/g, 'v').replaceAll("'", '');
  if (lower.search(BEYOND_ASCII) < 0) return lower;
  return lower.normalize('NFC').replace(BEYOND_ASCII, (character) => {
    if (ownLetters.includes(character)) return character;
    return isHangul(character) ? disassemble(character) : plainLetter(character);
  });
}

/** For searching text of any language: a query matches when its fold occurs in the text's fold. */
export const searchFold = (text: string): string => fold(text, 'en').replace(/\s+/g, ' ');

/** The words of a query, each of which must occur. */
export const searchTermsOf = (query: string) => searchFold(query).split(' ').filter(Boolean);

/**
 * Whether a word whose fold matches also has each accent that was typed:
 * "e" may become "été", but "é" may not become "et".
 */
export function fitsTyped(word: string, typed: string, lang: LanguageTag): boolean {
  if (typed.search(BEYOND_ASCII) < 0) return true;
  const marksOf = (text: string): string[] =>
    lowerCase(text, lang)
      .normalize('NFD')
      .match(/[đłıøßæœґ]|[\u0300-\u036f]|[\u0653-\u0655]|\u3099|\u309a/g) ?? [];
  const present = marksOf(word.slice(0, typed.length + 1));
  return marksOf(typed).every((mark) => present.includes(mark));
}
