import { FIRST_WORD } from '@/services/prediction/pack/format';

import { tokensOf, type Corpus } from './corpus';
import { genreOf, SPOKEN_SOURCES, tuningShares, type Genre } from './recipe';
import type { Grams } from './table';

/** Requests are about few things, so it says little that they lack a word. */
const REQUESTS_WEIGHT = 0.15;

interface Tally extends Genre {
  size: number;
  counts: Uint32Array;
  /** What the genre adds to each word's share of the text that users are expected to say. */
  importance: Float64Array;
}

function talliesOf(corpus: Corpus): Tally[] {
  const { sources, words, tokens } = corpus;
  const shares = tuningShares(sources);
  const tallies = new Map<string, Tally>();
  for (const [index, source] of sources.entries()) {
    const genre = genreOf(source.name);
    const tally = tallies.get(genre.name) ?? {
      ...genre,
      size: 0,
      counts: new Uint32Array(words.length),
      importance: new Float64Array(words.length),
    };
    const own = tokensOf(corpus, source);
    const weight = shares[index] / own.length + 1 / tokens.length;
    for (let position = 0; position < own.length; position++) {
      tally.counts[own[position]]++;
      tally.importance[own[position]] += weight;
    }
    tally.size += own.length;
    tallies.set(genre.name, tally);
  }
  return [...tallies.values()];
}

/** The part of each word's uses that the other genres bear out, from 0 to 1. */
function credibilityIn(corpus: Corpus): Float64Array {
  const tallies = talliesOf(corpus);
  const [credible, claimed] = [0, 1].map(() => new Float64Array(corpus.words.length));
  for (const tally of tallies) {
    const others = tallies.filter((it) => it !== tally && (it.isConversation || !tally.isRequests));
    const scale =
      (tally.leeway * tally.size) /
      others.reduce((size, it) => size + it.size * (it.isRequests ? REQUESTS_WEIGHT : 1), 0);
    tally.counts.forEach((count, id) => {
      if (count === 0) return;
      const elsewhere = others.reduce((sum, { counts }) => sum + counts[id], 0);
      claimed[id] += tally.importance[id];
      credible[id] += tally.importance[id] * Math.min(1, (1 + scale * (elsewhere + 1)) / count);
    });
  }
  const credibility = claimed.map((all, id) => (all > 0 && id >= FIRST_WORD ? credible[id] / all : 1));
  for (const source of corpus.sources.filter(({ name }) => SPOKEN_SOURCES.includes(name)))
    for (const id of tokensOf(corpus, source)) credibility[id] = 1;
  return credibility;
}

/**
 * Every source has words that it uses far more than people do: ministers in news, hyenas in stories, one writer's
 * politics. This makes them less likely after every context, in any script and with no list. They can still be
 * completed. The corpus's last word, which stands for the names that were left out, gets no probability at all.
 */
export function dampTopics(corpus: Corpus, table: Grams[], probabilities: Float32Array[]) {
  const credibility = credibilityIn(corpus).fill(0, -1);
  for (const [depth, { size, words }] of table.entries())
    for (let gram = 0; gram < size; gram++) probabilities[depth][gram] *= credibility[words[gram]];
}
