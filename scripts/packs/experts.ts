import { countIn, type Grams } from './table';

/** What one part of the corpus says about n-grams of one length. */
export interface Expert {
  /** The length of its contexts, which is its index in the table. */
  depth: number;
  /** An n-gram's count, less its Kneser-Ney discount. */
  evidenceFor(gram: number): number;
  /** Fills in what its weight depends on. Answers with all its evidence after the context, which may be 0. */
  describe(context: number, features: Float64Array): number;
}

export const FEATURES = 4;

/** Chen and Goodman's discounts for counts of 0, 1, 2 and more. */
function discountsFor(counts: Uint32Array): number[] {
  const times = [0, 1, 1, 1, 1];
  for (let gram = 0; gram < counts.length; gram++)
    if (counts[gram] > 0 && counts[gram] < 5) times[counts[gram]]++;
  const base = times[1] / (times[1] + 2 * times[2]);
  const discountOf = (count: number) => count - ((count + 1) * base * times[count + 1]) / times[count];
  return [0, 1, 2, 3].map((count) => count && Math.min(0.9 * count, Math.max(0.3, discountOf(count))));
}

function expertOf(table: Grams[], depth: number, counts: Uint32Array): Expert {
  const { firsts } = table[depth];
  const discounts = discountsFor(counts);
  const opening = depth > 0 ? table[depth - 1].opening : 0;
  return {
    depth,
    evidenceFor: (gram) => counts[gram] - discounts[Math.min(counts[gram], 3)],
    describe(context, features) {
      let total = 0;
      let doubt = 0;
      for (let gram = firsts[context]; gram < firsts[context + 1]; gram++) {
        total += counts[gram];
        doubt += discounts[Math.min(counts[gram], 3)];
      }
      if (total === 0) return 0;
      features[0] = 1;
      features[1] = Math.log((total - doubt) / doubt);
      features[2] = Math.log(doubt);
      features[3] = Number(context < opening);
      return total - doubt;
    },
  };
}

/** After how many different words each n-gram was seen. One that opens a sentence keeps its count. */
function continuations(grams: Grams, counts: Uint32Array, longer: Grams, longerCounts: Uint32Array) {
  const kinds = new Uint32Array(grams.size);
  kinds.set(counts.subarray(0, grams.opening));
  for (let gram = 0; gram < longer.size; gram++) if (longerCounts[gram] > 0) kinds[longer.tails[gram]]++;
  return kinds;
}

/** One at a time, because together they would not fit in memory. */
export function* expertsOf(table: Grams[], starts: Uint32Array, parts: Uint32Array[]): Generator<Expert> {
  for (const sentences of parts) {
    const counts = table.map((grams) => countIn(grams, starts, sentences));
    for (const [depth, grams] of table.entries()) {
      yield expertOf(table, depth, counts[depth]);
      if (depth + 1 === table.length) break;
      yield expertOf(table, depth, continuations(grams, counts[depth], table[depth + 1], counts[depth + 1]));
    }
  }
}
