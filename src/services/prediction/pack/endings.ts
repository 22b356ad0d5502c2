import { readNumber } from './bits';
import { BITS, oddsOfLevel, UNKNOWN_WORD } from './format';

const ID_RANGE = 2 ** 20;

/** An entry is for a word after one other, or after any. */
export const endingKey = (id: number, previous = 0) => previous * ID_RANGE + id;

function readLevels(bits: Uint32Array): Map<number, number> {
  const cursor = { bits, at: 0 };
  const levels = new Map<number, number>();
  for (let left = readNumber(cursor, BITS.size), id = 0; left > 0; left--) {
    id += readNumber(cursor, BITS.endingGap);
    const previous = readNumber(cursor, BITS.size) ? readNumber(cursor, BITS.endingPrevious) : undefined;
    levels.set(endingKey(id, previous), readNumber(cursor, BITS.endingLevel));
  }
  return levels;
}

/** The odds that a sentence ends at a word: those listed for the pair, else for the word, else for the unknown word. */
export function openEndings(bits: Uint32Array): (id: number, previous: number) => number {
  let levels: Map<number, number> | undefined;
  const levelOf = (id: number, previous?: number) =>
    (levels ??= readLevels(bits)).get(endingKey(id, previous));
  return (id, previous) => oddsOfLevel(levelOf(id, previous) ?? levelOf(id) ?? levelOf(UNKNOWN_WORD)!);
}
