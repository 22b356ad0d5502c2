import { ORDER, SENTENCE_START } from '@/services/prediction/pack/format';

import type { Corpus } from './corpus';

/** Every n-gram of one length in the corpus, sorted by context and then by last word. */
export interface Grams {
  size: number;
  words: Uint32Array;
  /** Each one without its first word, as an index among those one shorter. */
  tails: Uint32Array;
  /** Where the followers of each shorter n-gram start, and where the last ones end. */
  firsts: Uint32Array;
  /** The n-gram that ends at each token, or -1 too near the start of a sentence. */
  at: Int32Array;
  /** How many begin with the start of a sentence. They come first. */
  opening: number;
}

/** A stable counting sort of token positions by the key of the token `back` places before. */
function sortPositions(
  positions: Uint32Array,
  keys: Int32Array,
  keyCount: number,
  back: number,
): Uint32Array {
  const next = new Uint32Array(keyCount + 2);
  const keyOf = positions.map((position) => keys[position - back] + 1);
  for (let index = 0; index < keyOf.length; index++) next[keyOf[index] + 1]++;
  const keyless = next[1];
  for (let key = 1; key < next.length; key++) next[key] += next[key - 1];
  const sorted = new Uint32Array(positions.length);
  for (let index = 0; index < keyOf.length; index++) sorted[next[keyOf[index]]++] = positions[index];
  return sorted.subarray(keyless);
}

function lengthen(shorter: Grams, tokens: Uint32Array, positionsByWord: Uint32Array): Grams {
  const positions = sortPositions(positionsByWord, shorter.at, shorter.size, 1);
  const words = new Uint32Array(positions.length);
  const tails = new Uint32Array(positions.length);
  const firsts = new Uint32Array(shorter.size + 1);
  const at = new Int32Array(tokens.length).fill(-1);
  let size = 0;
  let lastContext = -1;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    const context = shorter.at[position - 1];
    if (context !== lastContext || tokens[position] !== words[size - 1]) {
      words[size] = tokens[position];
      tails[size++] = shorter.at[position];
      firsts[context + 1]++;
      lastContext = context;
    }
    at[position] = size - 1;
  }
  for (let context = 0; context < shorter.size; context++) firsts[context + 1] += firsts[context];
  const opening = firsts[shorter.opening];
  return { size, words: words.slice(0, size), tails: tails.slice(0, size), firsts, at, opening };
}

/** Single words first. Their one context, and their one tail, is the empty n-gram. */
export function tabulate({ tokens, words: { length: size } }: Corpus): Grams[] {
  const singles: Grams = {
    size,
    words: new Uint32Array(size).map((_, id) => id),
    tails: new Uint32Array(size),
    firsts: Uint32Array.of(0, size),
    at: new Int32Array(tokens),
    opening: 1,
  };
  const everywhere = tokens.map((_, position) => position);
  const sorted = sortPositions(everywhere, singles.at, size, 0);
  const positionsByWord = sorted.subarray(
    sorted.findIndex((position) => tokens[position] !== SENTENCE_START),
  );
  const table = [singles];
  while (table.length < ORDER) table.push(lengthen(table[table.length - 1], tokens, positionsByWord));
  return table;
}

export function countIn(grams: Grams, starts: Uint32Array, sentences: Uint32Array): Uint32Array {
  const counts = new Uint32Array(grams.size);
  for (let index = 0; index < sentences.length; index++) {
    const end = starts[sentences[index] + 1];
    for (let position = starts[sentences[index]] + 1; position < end; position++) {
      if (grams.at[position] >= 0) counts[grams.at[position]]++;
    }
  }
  return counts;
}
