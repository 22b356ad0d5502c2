import type { Span } from '../ranking/lexicon';
import type { Shortlist } from '../ranking/shortlist';
import { indexOf, placeOf, type Followers, type FollowersOf } from './followers';
import { ORDER, PROBABILITY_OF_COST, WORDS_PER_BLOCK } from './format';

/**
 * The followers of the longest context that the pack knows, then of each shorter one, then all words.
 * `share` is the probability of falling back that far.
 */
export type BackOffChain = { followers: Followers; share: number }[];

export function backOffChainAfter(followersOf: FollowersOf, ids: readonly number[]): BackOffChain {
  const chain: BackOffChain = [];
  let share = 1;
  for (let length = Math.min(ids.length, ORDER - 1); length >= 0; length--) {
    const followers = followersOf(ids.slice(ids.length - length));
    if (!followers) continue;
    chain.push({ followers, share });
    share *= followers.backOff;
  }
  return chain;
}

export function probabilityIn(chain: BackOffChain, id: number): number {
  for (const { followers, share } of chain) {
    const index = indexOf(followers, id);
    if (index >= 0) return share * PROBABILITY_OF_COST[followers.costs[index]];
  }
  return 0;
}

/** A pack lists a word only where that raises its probability, so the longest context's is the highest. */
export function addLikeliest(
  list: Shortlist<number>,
  chain: BackOffChain,
  spans: readonly Span[],
  weigh: (id: number) => number,
): void {
  // Imports are slow to read in an interpreter's inner loop.
  const [probabilities, blockSize] = [PROBABILITY_OF_COST, WORDS_PER_BLOCK];
  const highest = Math.max(...chain.map(({ followers, share }) => share * followers.highest));
  for (let place = 0; place < spans.length; place++) {
    const span = spans[place];
    if (span.weight * highest <= list.bar) continue;
    for (let level = 0; level < chain.length; level++) {
      const { followers, share } = chain[level];
      const scale = share * span.weight;
      if (scale * followers.highest <= list.bar) continue;
      const { ids, costs, floors } = followers;
      const first = placeOf(followers, span.start);
      if (ids && !(ids[first] < span.end)) continue;
      const last = placeOf(followers, span.end);
      let needed = list.bar / scale;
      for (let block = Math.floor(first / blockSize); block * blockSize < last; block++) {
        if (probabilities[floors[block]] <= needed) continue;
        const blockEnd = Math.min(last, (block + 1) * blockSize);
        for (let index = Math.max(first, block * blockSize); index < blockEnd; index++) {
          const probability = probabilities[costs[index]];
          if (probability <= needed) continue;
          const id = ids ? ids[index] : index;
          list.add(id, share * probability, span.weight * weigh(id));
          needed = list.bar / scale;
        }
      }
    }
  }
}
