import { sentencesOf, type Corpus } from './corpus';
import { dampTopics } from './damping';
import { expertsOf } from './experts';
import { fitGates, mix, type Example } from './gates';
import { byLikeness } from './likeness';
import { liftOpeners } from './openers';
import { shuffled } from './random';
import { SPOKEN_SOURCES, tuningShares } from './recipe';
import type { Grams } from './table';

const HELD_OUT_SENTENCES = 8000;
const MOST_HELD_OUT = 0.25;
/** The best sentences by likeness, as shares of all. Each tier is a part with experts of its own. */
const TIERS = [0.01, 0.03, 0.1, 0.3];

/** Sets aside sentences of each source, in proportion to its part in what users are expected to say. */
function holdOut({ sources, starts }: Corpus): { sentences: Set<number>; examples: Example[] } {
  const shares = tuningShares(sources);
  const sentences = new Set<number>();
  const examples = sources.flatMap((source, index) => {
    const wanted = Math.min(MOST_HELD_OUT * source.sentences, shares[index] * HELD_OUT_SENTENCES);
    const positions = [...shuffled(sentencesOf(source)).subarray(0, wanted)].flatMap((sentence) => {
      sentences.add(sentence);
      return Array.from(
        { length: starts[sentence + 1] - starts[sentence] - 1 },
        (_, at) => starts[sentence] + at + 1,
      );
    });
    return positions.map((position) => ({ position, weight: shares[index] / positions.length }));
  });
  const order = shuffled(Uint32Array.from(examples.keys()));
  return { sentences, examples: Array.from(order, (index) => examples[index]) };
}

function joined(lists: Uint32Array[]): Uint32Array {
  const all = new Uint32Array(lists.reduce((length, list) => length + list.length, 0));
  let offset = 0;
  for (const list of lists) {
    all.set(list, offset);
    offset += list.length;
  }
  return all;
}

const sentencesFrom = ({ sources }: Corpus, wanted: (name: string) => boolean) =>
  joined(sources.filter(({ name }) => wanted(name)).map(sentencesOf));

const isSpoken = (name: string) => SPOKEN_SOURCES.includes(name);

/** Each source, each tier and the whole. */
function partsOf(corpus: Corpus, table: Grams[], without: Set<number>): Uint32Array[] {
  const usable = (sentences: Uint32Array) => sentences.filter((sentence) => !without.has(sentence));
  const bySource = corpus.sources.map((source) => usable(sentencesOf(source)));
  const spoken = usable(sentencesFrom(corpus, isSpoken));
  const others = byLikeness(
    table,
    corpus.starts,
    spoken,
    usable(sentencesFrom(corpus, (it) => !isSpoken(it))),
  );
  const tiers = TIERS.map((share) => joined([spoken, others.subarray(0, share * others.length)]).sort());
  return [...bySource, ...tiers, joined(bySource)];
}

/** Learns how far to trust each part on held-out sentences, then counts again with those put back. */
export function estimate(corpus: Corpus, table: Grams[]): Float32Array[] {
  const { sentences, examples } = holdOut(corpus);
  const experts = (without: Set<number>) => expertsOf(table, corpus.starts, partsOf(corpus, table, without));
  const probabilities = mix(experts(new Set()), table, fitGates(experts(sentences), table, examples));
  dampTopics(corpus, table, probabilities);
  liftOpeners(table[1], probabilities[1], corpus.starts, sentencesFrom(corpus, isSpoken));
  return probabilities;
}
