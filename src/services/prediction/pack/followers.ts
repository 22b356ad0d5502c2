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
  /** The probability left to the next shorter context. */
  backOff: number;
  /** By a follower's index, the bit at which its own followers start. */
  links: Map<number, number>;
}

function floorsOf(costs: Uint8Array): Uint8Array {
  return new Uint8Array(Math.ceil(costs.length / WORDS_PER_BLOCK)).map((_, block) =>
    Reflect.apply(Math.min, null, costs.subarray(block * WORDS_PER_BLOCK, (block + 1) * WORDS_PER_BLOCK)),
  );
}

/** Each list comes after the number of words passed that have none, and its length in bits. */
function readLinks(cursor: Cursor, size: number): Map<number, number> {
  const links = new Map<number, number>();
  const { passed: passedBits, length: lengthBits } = BITS;
  for (let index = 0; index < size; index++) {
    index += readNumber(cursor, passedBits);
    if (index === size) break;
    const length = readNumber(cursor, lengthBits);
    links.set(index, cursor.at);
    cursor.at += length;
  }
  return links;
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
  return { ids, costs, floors: floorsOf(costs), backOff, links: readLinks(cursor, size) };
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
  const everyWord: Followers = { ids: null, costs, floors: floorsOf(costs), backOff: 0, links: new Map() };
  const blockLinks = new Array<Followers['links'] | undefined>(blocks.length);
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
    const links = (blockLinks[block] ??= readLinks({ bits, at: blocks[block] }, WORDS_PER_BLOCK));
    let list = listAt(links.get(context[0] % WORDS_PER_BLOCK));
    for (let depth = 1; list && depth < context.length; depth++) {
      list = listAt(list.links.get(indexOf(list, context[depth])));
    }
    return list;
  };
}
