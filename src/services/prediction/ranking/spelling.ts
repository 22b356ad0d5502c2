import { LANGUAGES } from '@/lib/languages';
import { fitsTyped, fold, lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import type { Presses } from '../types';

/** How much less likely a word is when its accent or apostrophe was not typed. */
const MARK_LEFT_OUT = 0.15;

/** What words are sorted and found by. It has no apostrophes, so "dont" finds "don't". */
export const keyOf = (text: string, lang: LanguageTag): string => fold(text, lang).replace(/['"]/g, '');

/** What each press may add to a word's key. */
export const alternativesOf = (presses: Presses | string, lang: LanguageTag): string[][] =>
  Array.from(presses, (letters) => [...new Set(Array.from(letters, (letter) => keyOf(letter, lang)))]);

/** `reading` is given in Chinese and Japanese. */
export type Weigh = (word: string, reading?: string) => number;

/** Weighs a word whose key matches, from 0 to 1, by the marks that the key leaves out. Undefined if all weigh 1. */
export function agreementWith(typed: string, lang: LanguageTag): Weigh | undefined {
  const { inputMethod } = LANGUAGES[lang];
  if (typed === '' || inputMethod === 'hangul') return undefined;
  const lower = lowerCase(typed, lang).replaceAll('’', "'");
  // These add a letter's mark after it, so the last letter may not be finished.
  const settled = inputMethod === 'kana' || inputMethod === 'vietnamese' ? lower.slice(0, -1) : lower;
  const apostrophe = lower.indexOf("'");
  return (spelling, word = spelling) => {
    const written = lowerCase(word, lang);
    if (written.startsWith(lower)) return 1;
    if (!fitsTyped(word, typed, lang) || (apostrophe >= 0 && written[apostrophe] !== "'")) return 0;
    return written.startsWith(settled) ? Math.sqrt(MARK_LEFT_OUT) : MARK_LEFT_OUT;
  };
}
