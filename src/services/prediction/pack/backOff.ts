import type { Span } from '../lexicon';
import type { Shortlist } from '../shortlist';
import { NGRAMS_PER_BLOCK, PROBABILITY_OF_COST, type Level } from './format';

/** The words that the pack lists after one context. */
interface Followers {
  level: Level;
  start: number;
  end: number;
  /** The probability of falling back this far. */
  share: number;
}

/** The followers of the longest context that the pack knows, then of each shorter one, then all words. */
export type Outlook = Followers[];

/** Where a word stands among the followers, or would stand. */
function placeOf(words: Uint16Array, id: number, start: number, end: number): number {
  if (words.length === 0) return id;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (words[middle] < id) start = middle + 1;
    else end = middle;
  }
  return start;
}

function indexOf({ level: { words }, start, end }: Followers, id: number): number {
  const place = placeOf(words, id, start, end);
  return words.length === 0 || (place < end && words[place] === id) ? place : -1;
}

/** Here `share` is what this context leaves to the next shorter one. */
function followersOf(levels: readonly Level[], context: readonly number[]): Followers | null {
  let found: Followers = { level: levels[0], start: 0, end: levels[0].costs.length, share: 0 };
  for (let depth = 0; depth < context.length; depth++) {
    const index = indexOf(found, context[depth]);
    if (index < 0) return null;
    const { links, sizes, backOffs } = found.level;
    const link = Math.floor(index / NGRAMS_PER_BLOCK) * 3;
    const bit = 1 << (index % NGRAMS_PER_BLOCK);
    if ((links[link] & bit) === 0) return null;
    let rank = links[link + 1];
    let start = links[link + 2];
    for (let earlier = links[link] & (bit - 1); earlier !== 0; earlier &= earlier - 1) start += sizes[rank++];
    const share = PROBABILITY_OF_COST[backOffs[rank]];
    found = { level: levels[depth + 1], start, end: start + sizes[rank], share };
  }
  return found;
}

export function outlookAfter(levels: readonly Level[], ids: readonly number[]): Outlook {
  const outlook: Outlook = [];
  let share = 1;
  for (let length = Math.min(ids.length, levels.length - 1); length >= 0; length--) {
    const followers = followersOf(levels, ids.slice(ids.length - length));
    if (!followers) continue;
    outlook.push({ ...followers, share });
    share *= followers.share;
  }
  return outlook;
}

export function probabilityIn(outlook: Outlook, id: number): number {
  for (const followers of outlook) {
    const index = indexOf(followers, id);
    if (index >= 0) return followers.share * PROBABILITY_OF_COST[followers.level.costs[index]];
  }
  return 0;
}

/** A pack lists a word only where that raises its probability, so the longest context's is the highest. */
export function addLikeliest(
  list: Shortlist<number>,
  outlook: Outlook,
  spans: readonly Span[],
  weigh: (id: number) => number,
): void {
  for (const { level, start, end, share } of outlook) {
    const { words, costs, floors } = level;
    for (const span of spans) {
      const scale = share * span.weight;
      const first = placeOf(words, span.start, start, end);
      const last = placeOf(words, span.end, first, end);
      let needed = list.bar / scale;
      for (
        let block = Math.floor(first / NGRAMS_PER_BLOCK), stop = last / NGRAMS_PER_BLOCK;
        block < stop;
        block++
      ) {
        if (PROBABILITY_OF_COST[floors[block]] <= needed) continue;
        const blockEnd = Math.min(last, (block + 1) * NGRAMS_PER_BLOCK);
        for (let index = Math.max(first, block * NGRAMS_PER_BLOCK); index < blockEnd; index++) {
          const probability = PROBABILITY_OF_COST[costs[index]];
          if (probability <= needed) continue;
          const id = words.length === 0 ? index : words[index];
          list.add(id, share * probability, span.weight * weigh(id));
          needed = list.bar / scale;
        }
      }
    }
  }
}
