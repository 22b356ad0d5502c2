import { sentencesOf, type Corpus } from './corpus';
import { expertsOf } from './experts';
import { fitGates, mix, type Example } from './gates';
import { byLikeness } from './likeness';
import { shuffled } from './random';
import { MODEL_SOURCES, tuningShares } from './recipe';
import type { Grams } from './table';

const HELD_OUT_SENTENCES = 8000;
const MOST_HELD_OUT = 0.25;
/** The best sentences by likeness, as shares of all. Each tier is a part with experts of its own. */
const TIERS = [0.01, 0.03, 0.1, 0.3];

/** Sets aside sentences of each source, in proportion to its part in what users are expected to say. */
export function holdOut({ sources, starts }: Corpus): { sentences: Set<number>; examples: Example[] } {
  const shares = tuningShares(sources);
  const sentences = new Set<number>();
  const examples = sources.flatMap((source, index) => {
    const wanted = Math.min(MOST_HELD_OUT * source.sentences, shares[index] * HELD_OUT_SENTENCES);
    const positions = [...shuffled(sentencesOf(source)).subarray(0, wanted)].flatMap((sentence) => {
      sentences.add(sentence);
      return Array.from({ length: starts[sentence + 1] - starts[sentence] - 1 }, (_, at) => starts[sentence] + at + 1);
    });
    return positions.map((position) => ({ position, weight: shares[index] / positions.length }));
  });
  const order = shuffled(Uint32Array.from(examples.keys()));
  return { sentences, examples: Array.from(order, (index) => examples[index]) };
}

function joined(lists: Uint32Array[]): Uint32Array {
  const all = new Uint32Array(lists.reduce((length, list) => length + list.length, 0));
  lists.reduce((offset, list) => (all.set(list, offset), offset + list.length), 0);
  return all;
}

/** Each source, each tier and the whole. */
export function partsOf({ sources, starts }: Corpus, table: Grams[], without: Set<number>): Uint32Array[] {
  const bySource = sources.map((source) => sentencesOf(source).filter((sentence) => !without.has(sentence)));
  const isModel = (index: number) => MODEL_SOURCES.includes(sources[index].name);
  const examples = joined(bySource.filter((_, index) => isModel(index)));
  const others = byLikeness(table, starts, examples, joined(bySource.filter((_, index) => !isModel(index))));
  const tiers = TIERS.map((share) => joined([examples, others.subarray(0, share * others.length)]).sort());
  return [...bySource, ...tiers, joined(bySource)];
}

/** Learns how far to trust each part on held-out sentences, then counts again with those put back. */
export function estimate(corpus: Corpus, table: Grams[]): Float32Array[] {
  const { sentences, examples } = holdOut(corpus);
  const experts = (without: Set<number>) => expertsOf(table, corpus.starts, partsOf(corpus, table, without));
  return mix(experts(new Set()), table, fitGates(experts(sentences), table, examples));
}
