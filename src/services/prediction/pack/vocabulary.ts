import type { LanguageTag } from '@/types/enums';

import type { Lexicon } from '../lexicon';
import { keyOf } from '../spelling';
import {
  AFTER_READING,
  FIRST_LETTER_BYTE,
  FIRST_WIDE_BYTE,
  FIRST_WORD,
  NARROW_LETTERS,
  WORDS_PER_BLOCK,
  type WordData,
} from './format';

export interface Vocabulary extends Lexicon {
  spellingAt(id: number): string;
  /** The spelling again, in a language without readings. */
  readingAt(id: number): string;
}

export const spellingIn = (entry: string) => entry.slice(entry.indexOf(AFTER_READING) + 1);
export const readingIn = (entry: string) => entry.split(AFTER_READING, 1)[0];

/** Decodes a word when it is first asked for, so that opening a pack costs nothing. */
export function openVocabulary(
  { alphabet, text, blocks }: WordData,
  size: number,
  lang: LanguageTag,
): Vocabulary {
  const entries = new Map<number, string>();
  const keys = new Array<string | undefined>(size);

  function decode(id: number): string {
    const units: number[] = [];
    let length = 0;
    let wordsLeft = (id % WORDS_PER_BLOCK) + 1;
    for (let at = blocks[Math.floor(id / WORDS_PER_BLOCK)], end = text.length; at < end; at++) {
      const byte = text[at];
      if (byte < FIRST_LETTER_BYTE) {
        if (wordsLeft-- === 0) break;
        length = byte;
      } else if (byte < FIRST_WIDE_BYTE) units[length++] = alphabet[byte - FIRST_LETTER_BYTE];
      else units[length++] = alphabet[NARROW_LETTERS + (byte - FIRST_WIDE_BYTE) * 256 + text[++at]];
    }
    units.length = length;
    const entry = String.fromCharCode(...units);
    entries.set(id, entry);
    return entry;
  }

  const entryAt = (id: number) => entries.get(id) ?? decode(id);
  return {
    all: () => ({ prefix: '', start: FIRST_WORD, end: size, weight: 1 }),
    keyAt: (id) => (keys[id] ??= keyOf(readingIn(entryAt(id)), lang)),
    spellingAt: (id) => spellingIn(entryAt(id)),
    readingAt: (id) => readingIn(entryAt(id)),
  };
}
