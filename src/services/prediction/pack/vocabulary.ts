import type { LanguageTag } from '@/types/enums';

import type { Lexicon } from '../ranking/lexicon';
import { keyOf } from '../ranking/spelling';
import { readNumber } from './bits';
import {
  AFTER_READING,
  BITS,
  FIRST_WORD,
  PROBABILITY_OF_COST,
  WORDS_PER_BLOCK,
  type PackData,
} from './format';

export interface Vocabulary extends Lexicon {
  spellingAt(id: number): string;
  /** The spelling again, in a language without readings. */
  readingAt(id: number): string;
}

export const spellingIn = (entry: string) => entry.slice(entry.indexOf(AFTER_READING) + 1);
export const readingIn = (entry: string) => entry.split(AFTER_READING, 1)[0];

/** Decodes a word when it is first asked for, so that opening a pack costs nothing. */
export function openVocabulary({ alphabet, spellings, costs }: PackData, lang: LanguageTag): Vocabulary {
  const entries = new Array<string | undefined>(costs.length);
  const keys = new Array<string | undefined>(costs.length);
  const readUpTo = spellings.blocks.slice();
  const letterBits = BITS.letter(alphabet.length);

  /** A word is the one before it in its block, with some letters dropped from the end and some added. */
  function decode(id: number): string {
    const previous = id % WORDS_PER_BLOCK === 0 ? '' : entryAt(id - 1);
    const block = Math.floor(id / WORDS_PER_BLOCK);
    const cursor = { bits: spellings.bits, at: readUpTo[block] };
    let entry = previous.slice(0, previous.length - readNumber(cursor, BITS.dropped));
    for (let added = readNumber(cursor, BITS.added); added > 0; added--) {
      entry += String.fromCharCode(alphabet[readNumber(cursor, letterBits)]);
    }
    readUpTo[block] = cursor.at;
    return entry;
  }

  const entryAt = (id: number): string => (entries[id] ??= decode(id));
  return {
    all: () => ({ prefix: '', start: FIRST_WORD, end: costs.length, weight: 1 }),
    keyAt: (id) => (keys[id] ??= keyOf(readingIn(entryAt(id)), lang)),
    rarityOf(start, end) {
      let least = costs[start];
      for (let id = start + 1; id < end; id++) if (costs[id] < least) least = costs[id];
      return -Math.log(PROBABILITY_OF_COST[least]);
    },
    places: new Map(),
    spellingAt: (id) => spellingIn(entryAt(id)),
    readingAt: (id) => readingIn(entryAt(id)),
  };
}
