import type { LanguageTag } from '@/types/enums';

import { EAST_ASIAN } from './eastAsian';
import { CYRILLIC_AND_GREEK } from './european';
import { INDIC } from './indic';
import { LATIN } from './latin';
import { RIGHT_TO_LEFT } from './rightToLeft';
import type { Alphabet } from './types';

export { FOREIGN_LETTERS, QWERTY } from './latin';

export const ALPHABETS: Record<LanguageTag, Alphabet> = {
  ...LATIN,
  ...CYRILLIC_AND_GREEK,
  ...RIGHT_TO_LEFT,
  ...INDIC,
  ...EAST_ASIAN,
};

/** Each key of a string once, in order. */
export const distinctKeys = (keys: string): string[] => [...new Set(keys.replaceAll(' ', ''))];

/** A language's letters in dictionary order: those of the first layer, and the rest. */
export function lettersOf(lang: LanguageTag) {
  const { rows, letters } = ALPHABETS[lang];
  const all = distinctKeys(letters + rows);
  return {
    all,
    main: all.filter((letter) => rows.includes(letter)),
    more: all.filter((letter) => !rows.includes(letter)),
  };
}

export function punctuationOf(lang: LanguageTag) {
  const [comma, stop, question, exclamation, ...own] = ALPHABETS[lang].punctuation ?? ',.?!';
  return { comma, stop, question, exclamation, own: own.join('') };
}
