import { readNumber, type Cursor } from './bits';
import { BITS, PROBABILITY_OF_COST, WORDS_PER_BLOCK, type PackData } from './format';

/** A shorter list is quicker to decode again than it is worth keeping. */
const SHORTEST_KEPT = 12;

/** The words that a pack lists after one context. */
export interface Followers {
  /** In rising order. Null for the empty context, which lists every word. */
  ids: Uint32Array | null;
  costs: Uint8Array;
  /** The lowest cost in each block, so that a search can pass over it. */
  floors: Uint8Array;
  /** That of the likeliest. */
  highest: number;
  /** The probability left to the next shorter context. */
  backOff: number;
  /** By a follower's index, the bit at which its own followers start. */
  linkOf(index: number): number | undefined;
}

const lowest = (costs: Uint8Array): number => Reflect.apply(Math.min, null, costs);

function boundsOf(costs: Uint8Array) {
  const floors = new Uint8Array(Math.ceil(costs.length / WORDS_PER_BLOCK)).map((_, block) =>
    lowest(costs.subarray(block * WORDS_PER_BLOCK, (block + 1) * WORDS_PER_BLOCK)),
  );
  return { floors, highest: PROBABILITY_OF_COST[lowest(floors)] };
}

/** Each list comes after the number of words passed that have none, and its length in bits. Reads as far as it is asked. */
function openLinks(cursor: Cursor, size: number): Followers['linkOf'] {
  const links = new Map<number, number>();
  const { passed: passedBits, length: lengthBits } = BITS;
  let next = readNumber(cursor, passedBits);
  return (index) => {
    while (next <= index) {
      const length = readNumber(cursor, lengthBits);
      links.set(next, cursor.at);
      cursor.at += length;
      next = next + 1 < size ? next + 1 + readNumber(cursor, passedBits) : size;
    }
    return links.get(index);
  };
}

function readFollowers(cursor: Cursor, words: number): Followers {
  const size = readNumber(cursor, BITS.size) + 1;
  const backOff = PROBABILITY_OF_COST[readNumber(cursor, BITS.backOff)];
  const highestCost = readNumber(cursor, BITS.highestCost);
  const [gapBits, costBits] = [BITS.gap(words, size), BITS.costBelow];
  const ids = new Uint32Array(size);
  const costs = new Uint8Array(size);
  for (let index = 0, id = -1; index < size; index++) {
    ids[index] = id += readNumber(cursor, gapBits) + 1;
    costs[index] = size === 1 ? highestCost : highestCost - readNumber(cursor, costBits);
  }
  return { ids, costs, ...boundsOf(costs), backOff, linkOf: openLinks(cursor, size) };
}

/** Where a word stands among the followers, or would stand. */
export function placeOf({ ids }: Followers, id: number): number {
  if (!ids) return id;
  let start = 0;
  let end = ids.length;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (ids[middle] < id) start = middle + 1;
    else end = middle;
  }
  return start;
}

export function indexOf(followers: Followers, id: number): number {
  const place = placeOf(followers, id);
  return !followers.ids || followers.ids[place] === id ? place : -1;
}

export type FollowersOf = (context: readonly number[]) => Followers | undefined;

/** Decodes a list when it is first asked for. */
export function openFollowers({ costs, followers: { bits, blocks } }: PackData): FollowersOf {
  const everyWord: Followers = { ids: null, costs, ...boundsOf(costs), backOff: 0, linkOf: () => undefined };
  const blockLinks = new Array<Followers['linkOf'] | undefined>(blocks.length);
  const decoded = new Map<number, Followers>();

  function listAt(at: number | undefined): Followers | undefined {
    if (at === undefined) return undefined;
    const list = decoded.get(at) ?? readFollowers({ bits, at }, costs.length);
    if (list.costs.length >= SHORTEST_KEPT) decoded.set(at, list);
    return list;
  }

  return (context) => {
    if (context.length === 0) return everyWord;
    const block = Math.floor(context[0] / WORDS_PER_BLOCK);
    const linkOf = (blockLinks[block] ??= openLinks({ bits, at: blocks[block] }, WORDS_PER_BLOCK));
    let list = listAt(linkOf(context[0] % WORDS_PER_BLOCK));
    for (let depth = 1; list && depth < context.length; depth++) {
      list = listAt(list.linkOf(indexOf(list, context[depth])));
    }
    return list;
  };
}
