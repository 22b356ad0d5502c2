import { costOf, FIRST_WORD, SENTENCE_START } from '@/services/prediction/pack/format';

import type { Grams } from './table';

/** About one word in six opens a sentence. */
const OPENINGS = 0.17;
/** A word this likely is on a chip already, and gains little from being likelier. */
const ON_A_CHIP = 0.05;

/** What listing a word is worth: how often it is wanted, times about how many letters sooner it shows. */
function gainOf(listed: number, unlisted: number): number {
  return (
    (listed - unlisted) * Math.log((listed * (unlisted + ON_A_CHIP)) / (unlisted * (listed + ON_A_CHIP)))
  );
}

/** How often each n-gram comes up in the text that the model expects. */
function frequenciesOf(table: Grams[], probabilities: Float32Array[]): Float32Array[] {
  const frequencies = probabilities.slice(0, -1).map((level) => level.slice());
  frequencies[0][SENTENCE_START] = OPENINGS;
  for (let depth = 1; depth < frequencies.length; depth++) {
    const { firsts } = table[depth];
    frequencies[depth - 1].forEach((frequency, context) => {
      for (let gram = firsts[context]; gram < firsts[context + 1]; gram++)
        frequencies[depth][gram] *= frequency;
    });
  }
  return frequencies;
}

interface Pruned {
  kept: Uint8Array;
  /** What the pruned model gives each n-gram, listed or not. */
  given: Float32Array;
  /** What each n-gram, as a context, leaves to the next shorter one. 0 where it lists no follower. */
  backOffs: Float32Array;
}

/** Lists the n-grams that improve on the shorter ones, as already pruned, by more than `price` each. */
function pruneLevel(
  grams: Grams,
  wanted: Float32Array,
  frequencies: Float32Array,
  shorter: Pruned,
  price: number,
) {
  const { size, firsts, tails } = grams;
  const kept = new Uint8Array(size);
  const given = new Float32Array(size);
  for (let gram = 0; gram < size; gram++) given[gram] = shorter.given[tails[gram]];

  for (let context = 0; context < frequencies.length; context++) {
    const least = price / frequencies[context];
    const first = firsts[context];
    const end = firsts[context + 1];
    let backOff = 1;
    let profit = 0;
    // Listing some words takes from the rest, so the choice is made twice.
    for (let round = 0; round < 2 && (round === 0 || profit > 0); round++) {
      let listed = 0;
      let replaced = 0;
      profit = 0;
      for (let gram = first; gram < end; gram++) {
        const unlisted = backOff * given[gram];
        const helps = wanted[gram] > unlisted && wanted[gram] * 20 > least && grams.words[gram] >= FIRST_WORD;
        const gain = helps ? gainOf(wanted[gram], unlisted) : 0;
        kept[gram] = gain > least ? 1 : 0;
        if (gain <= least) continue;
        profit += gain - least;
        listed += wanted[gram];
        replaced += given[gram];
      }
      backOff = Math.min(1, Math.max(1e-4, 1 - listed) / Math.max(1e-4, 1 - replaced));
    }
    if (profit === 0) continue;
    // A context takes as much room as an n-gram, and must be listed itself.
    if (profit <= least * (2 - shorter.kept[context])) kept.fill(0, first, end);
    else {
      shorter.backOffs[context] = backOff;
      for (let gram = first; gram < end; gram++)
        given[gram] = kept[gram] ? wanted[gram] : backOff * given[gram];
    }
  }
  return { kept, given, backOffs: new Float32Array(size) };
}

/** The words that a pack lists after a context. */
export interface Listing {
  backOff: number;
  entries: { id: number; cost: number; next: Listing | undefined }[];
}

/** Gathers the listing of each context. An n-gram that is a context itself is listed even if it gains nothing. */
function listingsOf(grams: Grams, { kept, given }: Pruned, shorter: Pruned, longer: Map<number, Listing>) {
  const listings = new Map<number, Listing>();
  for (const gram of longer.keys()) kept[gram] = 1;
  for (let gram = 0, context = 0; gram < grams.size; gram++) {
    if (!kept[gram]) continue;
    while (grams.firsts[context + 1] <= gram) context++;
    const listing = listings.get(context) ?? { backOff: costOf(shorter.backOffs[context] || 1), entries: [] };
    listing.entries.push({ id: grams.words[gram], cost: costOf(given[gram]), next: longer.get(gram) });
    listings.set(context, listing);
  }
  return listings;
}

/** Answers with a function from the price of an n-gram to the listing of the empty context, less the last word. */
export function pruner(table: Grams[], probabilities: Float32Array[]): (price: number) => Listing {
  const frequencies = frequenciesOf(table, probabilities);
  return (price) => {
    const { size } = table[0];
    const pruned: Pruned[] = [
      { kept: new Uint8Array(size).fill(1), given: probabilities[0], backOffs: new Float32Array(size) },
    ];
    for (let depth = 1; depth < table.length; depth++) {
      pruned.push(
        pruneLevel(table[depth], probabilities[depth], frequencies[depth - 1], pruned[depth - 1], price),
      );
    }
    let listings = new Map<number, Listing>();
    for (let depth = table.length - 1; depth > 0; depth--) {
      listings = listingsOf(table[depth], pruned[depth], pruned[depth - 1], listings);
    }
    const entryOf = (probability: number, id: number) => ({
      id,
      cost: costOf(probability),
      next: listings.get(id),
    });
    return { backOff: 0, entries: Array.from(probabilities[0].subarray(0, -1), entryOf) };
  };
}
