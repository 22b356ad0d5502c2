import { AFTER_READING, FIRST_WORD } from '@/services/prediction/pack/format';
import { readingIn, spellingIn } from '@/services/prediction/pack/vocabulary';

import { votesOf, type Corpus } from './corpus';

const FEWEST_TOGETHER = 8;
/** Of the uses of the rarer part, and of the commoner, the share that must be with the other. */
const RARER_SHARE = 0.3;
const COMMONER_SHARE = 0.08;

function joinedEntry(first: string, second: string): string | undefined {
  const withReadings = [first, second].filter((entry) => entry.includes(AFTER_READING)).length;
  if (withReadings === 0) return first + second;
  if (withReadings === 1) return undefined;
  return readingIn(first) + readingIn(second) + AFTER_READING + spellingIn(first) + spellingIn(second);
}

/**
 * Splitters cut too finely: โรง|พยาบาล, 吸|痰, ありがとう|ございます. This joins the pairs that mostly come
 * together. It does so every other time, so that the whole is one chip and each part still leads to the next.
 */
export function withCompounds(corpus: Corpus): Corpus {
  const { tokens, starts } = corpus;
  const words = [...corpus.words];
  const pairAt = (position: number) => tokens[position] * corpus.words.length + tokens[position + 1];
  const counts = new Uint32Array(words.length);
  const together = new Map<number, number>();
  for (let sentence = 0; sentence + 1 < starts.length; sentence++) {
    const votes = votesOf(corpus, sentence);
    for (let position = starts[sentence] + 1; position < starts[sentence + 1]; position++) {
      counts[tokens[position]] += votes;
      if (tokens[position + 1] >= FIRST_WORD)
        together.set(pairAt(position), (together.get(pairAt(position)) ?? 0) + votes);
    }
  }

  const ids = new Map(words.map((word, id) => [word, id]));
  const joinedLast = new Set<string>();
  function compoundAt(position: number): number | undefined {
    const times = together.get(pairAt(position)) ?? 0;
    if (times < FEWEST_TOGETHER) return undefined;
    const [first, second] = tokens.subarray(position, position + 2);
    const [rarer, commoner] = [counts[first], counts[second]].sort((a, b) => a - b);
    if (times < RARER_SHARE * rarer || times < COMMONER_SHARE * commoner) return undefined;
    const entry = joinedEntry(words[first], words[second]);
    if (!entry || joinedLast.delete(entry)) return undefined;
    joinedLast.add(entry);
    if (!ids.has(entry)) ids.set(entry, words.push(entry) - 1);
    return ids.get(entry);
  }

  const joined: number[] = [];
  const joinedStarts = starts.map((start, sentence) => {
    const { length } = joined;
    for (let position = start; position < starts[sentence + 1]; position++) {
      const compound = compoundAt(position);
      joined.push(compound ?? tokens[position]);
      if (compound) position++;
    }
    return length;
  });
  return { ...corpus, words, tokens: Uint32Array.from(joined), starts: joinedStarts };
}
