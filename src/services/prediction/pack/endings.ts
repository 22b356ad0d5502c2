import { readNumber } from './bits';
import { BITS, oddsOfLevel, UNKNOWN_WORD } from './format';

function readLevels(bits: Uint32Array): Map<number, number> {
  const cursor = { bits, at: 0 };
  const levels = new Map<number, number>();
  for (let left = readNumber(cursor, BITS.size), id = 0; left > 0; left--) {
    id += readNumber(cursor, BITS.endingGap);
    levels.set(id, readNumber(cursor, BITS.endingLevel));
  }
  return levels;
}

/** The odds that a sentence ends at a word. One that is not listed has those of the unknown word. */
export function openEndings(bits: Uint32Array): (id: number) => number {
  let levels: Map<number, number> | undefined;
  return (id) => {
    levels ??= readLevels(bits);
    return oddsOfLevel(levels.get(id) ?? levels.get(UNKNOWN_WORD)!);
  };
}
