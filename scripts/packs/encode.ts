import {
  BITS,
  WORDS_PER_BLOCK,
  writePackData,
  type PackData,
  type Stream,
} from '@/services/prediction/pack/format';

import type { Listing } from './prune';

/** An n-gram that gains less is left out even when there is room. */
const LOWEST_PRICE = 1e-9;
const NEAR_ENOUGH = 0.99;
const MOST_TRIES = 40;

type Put = (value: number, width: number) => void;

const codeLength = (value: number, width: number) => 2 * (31 - Math.clz32(value + (1 << width))) - width + 1;

/** Codes the numbers of each block of items, for `readNumber` to read. */
export function writeBlocks<Item>(items: readonly Item[], write: (block: Item[], put: Put) => void): Stream {
  const bits = [0];
  const blocks: number[] = [];
  let at = 0;
  const put: Put = (value, width) => {
    const code = value + (1 << width);
    at += codeLength(value, width);
    const last = (at - 1) >>> 5;
    while (bits.length <= last) bits.push(0);
    bits[last] |= code << -at;
    if (at % 32 > 0 && last > 0) bits[last - 1] |= code >>> at;
  };
  for (let first = 0; first < items.length; first += WORDS_PER_BLOCK) {
    blocks.push(at);
    write(items.slice(first, first + WORDS_PER_BLOCK), put);
  }
  return { bits: Uint32Array.from([...bits, 0]), blocks: Uint32Array.from(blocks) };
}

export type EncodedWords = Pick<PackData, 'alphabet' | 'spellings'>;

export function encodeWords(words: readonly string[]): EncodedWords {
  const changes = words.map((word, id) => {
    const previous = id % WORDS_PER_BLOCK === 0 ? '' : words[id - 1];
    let shared = 0;
    while (shared < word.length && word[shared] === previous[shared]) shared++;
    return { dropped: previous.length - shared, added: word.slice(shared).split('') };
  });
  const uses = new Map<string, number>();
  for (const { added } of changes) for (const unit of added) uses.set(unit, (uses.get(unit) ?? 0) + 1);
  const alphabet = [...uses].sort((a, b) => b[1] - a[1]).map(([unit]) => unit);

  return {
    alphabet: Uint16Array.from(alphabet, (unit) => unit.charCodeAt(0)),
    spellings: writeBlocks(changes, (block, put) => {
      for (const { dropped, added } of block) {
        put(dropped, BITS.dropped);
        put(added.length, BITS.added);
        for (const unit of added) put(alphabet.indexOf(unit), BITS.letter(alphabet.length));
      }
    }),
  };
}

function encodeFollowers({ entries: words }: Listing): Stream {
  const lengths = new Map<Listing, number>();

  function lengthOf(listing: Listing): number {
    let length = lengths.get(listing) ?? 0;
    if (length === 0) putListing(listing, (value, width) => (length += codeLength(value, width)));
    lengths.set(listing, length);
    return length;
  }

  function putLinks(entries: Listing['entries'], size: number, put: Put) {
    let done = 0;
    entries.forEach(({ next }, index) => {
      if (!next) return;
      put(index - done, BITS.passed);
      put(lengthOf(next), BITS.length);
      putListing(next, put);
      done = index + 1;
    });
    if (done < size) put(size - done, BITS.passed);
  }

  function putListing({ backOff, entries }: Listing, put: Put) {
    const highestCost = entries.reduce((highest, { cost }) => Math.max(highest, cost), 0);
    const gapBits = BITS.gap(words.length, entries.length);
    put(entries.length - 1, BITS.size);
    put(backOff, BITS.backOff);
    put(highestCost, BITS.highestCost);
    entries.forEach(({ id, cost }, index) => {
      put(index === 0 ? id : id - entries[index - 1].id - 1, gapBits);
      if (entries.length > 1) put(highestCost - cost, BITS.costBelow);
    });
    putLinks(entries, entries.length, put);
  }

  return writeBlocks(words, (block, put) => putLinks(block, WORDS_PER_BLOCK, put));
}

export function encodePack(words: EncodedWords, everyWord: Listing): Uint8Array {
  const costs = Uint8Array.from(everyWord.entries, ({ cost }) => cost);
  return writePackData({
    ...words,
    costs,
    followers: encodeFollowers(everyWord),
    endings: new Uint32Array(),
  });
}

/** Looks for the price of an n-gram at which the pack just fits. */
export function fitToBudget(words: EncodedWords, prunedAt: (price: number) => Listing, budget: number) {
  let [tooLow, highEnough] = [LOWEST_PRICE, 1];
  let price = 0.3 / budget;
  let best: Uint8Array | undefined;
  for (let tries = 0; tries < MOST_TRIES && tooLow < NEAR_ENOUGH * highEnough; tries++) {
    const file = encodePack(words, prunedAt(price));
    if (file.length > budget) tooLow = price;
    else [best, highEnough] = [file, price];
    if (best && best.length >= NEAR_ENOUGH * budget) break;
    // Size falls about as the price to the power of 2/3. Where that guess is off, halve the range.
    const guess = price * (file.length / budget / Math.sqrt(NEAR_ENOUGH)) ** 1.5;
    price = guess > tooLow && guess < highEnough ? guess : Math.sqrt(tooLow * highEnough);
  }
  if (!best) throw new Error(`The words alone take more than ${budget} bytes`);
  return best;
}
