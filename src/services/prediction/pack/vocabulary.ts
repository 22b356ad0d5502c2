import type { LanguageTag } from '@/types/enums';

import type { Lexicon } from '../ranking/lexicon';
import { keyOf } from '../ranking/spelling';
import { readNumber, type Cursor } from './bits';
import type { Followers } from './followers';
import { AFTER_READING, BITS, COSTS_PER_NAT, FIRST_WORD, WORDS_PER_BLOCK, type PackData } from './format';

export interface Vocabulary extends Lexicon {
  spellingAt(id: number): string;
  /** The spelling again, in a language without readings. */
  readingAt(id: number): string;
}

/** How far a block has been decoded. */
interface BlockCursor extends Cursor {
  /** The id of the word to come. */
  next: number;
  /** The word before it, and how many of its first letters its key has as they are. */
  entry: string;
  plain: number;
}

export const spellingIn = (entry: string) => entry.slice(entry.indexOf(AFTER_READING) + 1);
export const readingIn = (entry: string) => entry.split(AFTER_READING, 1)[0];

/** Decodes a word when it is first asked for, so that opening a pack costs nothing. */
export function openVocabulary(
  { alphabet, spellings, costs }: PackData,
  { floors }: Followers,
  lang: LanguageTag,
): Vocabulary {
  const entries = new Array<string | undefined>(costs.length);
  const keys = new Array<string | undefined>(costs.length);
  const letterBits = BITS.letter(alphabet.length);
  // Imports are slow to read in an interpreter's inner loop.
  const [droppedBits, addedBits, blockSize] = [BITS.dropped, BITS.added, WORDS_PER_BLOCK];
  /** By a letter's code, whether a key has it as it is. */
  const isPlain = new Array<boolean | undefined>(alphabet.length);
  const cursors = new Array<BlockCursor | undefined>(spellings.blocks.length);

  /** A word is the one before it in its block, with some letters dropped from the end and some added. */
  function decodeUpTo(id: number): string {
    const block = Math.floor(id / blockSize);
    const cursor = (cursors[block] ??= {
      bits: spellings.bits,
      at: spellings.blocks[block],
      next: block * blockSize,
      entry: '',
      plain: 0,
    });
    let { next, entry, plain } = cursor;
    for (; next <= id; next++) {
      let length = entry.length - readNumber(cursor, droppedBits);
      entry = entry.slice(0, length);
      if (plain > length) plain = length;
      for (const end = length + readNumber(cursor, addedBits); length < end; length++) {
        const code = readNumber(cursor, letterBits);
        const letter = String.fromCharCode(alphabet[code]);
        if (plain === length && (isPlain[code] ??= keyOf(readingIn(letter), lang) === letter)) plain++;
        entry += letter;
      }
      entries[next] = entry;
      // Most words are their own key, and folding one costs more than decoding it.
      if (plain === length) keys[next] = entry;
    }
    cursor.next = next;
    cursor.plain = plain;
    return (cursor.entry = entry);
  }

  const entryAt = (id: number): string => entries[id] ?? decodeUpTo(id);
  return {
    all: () => ({ prefix: '', start: FIRST_WORD, end: costs.length, weight: 1 }),
    keyAt(id) {
      const entry = entries[id] ?? decodeUpTo(id);
      return (keys[id] ??= keyOf(readingIn(entry), lang));
    },
    rarityOf(start, end) {
      let least = costs[start];
      for (let id = start + 1; id < end;) {
        const wholeBlock = id % blockSize === 0 && id + blockSize <= end;
        const cost = wholeBlock ? floors[id / blockSize] : costs[id];
        if (cost < least) least = cost;
        id += wholeBlock ? blockSize : 1;
      }
      return least / COSTS_PER_NAT;
    },
    places: new Map(),
    spellingAt: (id) => spellingIn(entryAt(id)),
    readingAt: (id) => readingIn(entryAt(id)),
  };
}
