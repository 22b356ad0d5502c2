/** The layout of a pack file, shared by the app and the builder. See docs/developers/prediction.md. */

/** "SLP1", read as a little-endian number. */
const SIGNATURE = 0x31504c53;
const ALIGNMENT = 4;

/** Ids that only ever serve as context. */
export const SENTENCE_START = 0;
export const UNKNOWN_WORD = 1;
export const NUMBER = 2;
export const FIRST_WORD = 3;

/** The longest n-gram. */
export const ORDER = 4;
export const WORDS_PER_BLOCK = 32;
/** Stands between a reading and the word that it is for. */
export const AFTER_READING = '\t';
/** Follows each syllable of a pinyin reading. */
export const AFTER_SYLLABLE = ' ';

/** Every number is an exponential Golomb code, which is shortest for values of about this many bits. */
export const BITS = {
  dropped: 1,
  added: 1,
  letter: (alphabetSize: number) => (alphabetSize > 256 ? 4 : 2),
  passed: 0,
  length: 6,
  size: 0,
  backOff: 1,
  highestCost: 4,
  costBelow: 2,
  gap: (words: number, followers: number) => Math.max(0, 30 - Math.clz32(words / followers)),
  endingGap: 6,
  endingPrevious: 15,
  endingLevel: 3,
};

export const COSTS_PER_NAT = 7;
export const costOf = (probability: number) =>
  Math.max(0, Math.min(255, Math.round(-Math.log(probability) * COSTS_PER_NAT)));
export const PROBABILITY_OF_COST = Array.from({ length: 256 }, (_, cost) => Math.exp(-cost / COSTS_PER_NAT));

const HIGHEST_ODDS = 8;
const LEVELS_PER_NAT = 2;
export const levelOfOdds = (odds: number) =>
  Math.max(0, Math.round(Math.log(HIGHEST_ODDS / odds) * LEVELS_PER_NAT));
export const oddsOfLevel = (level: number) => HIGHEST_ODDS * Math.exp(-level / LEVELS_PER_NAT);

/** Coded numbers, and the bit at which those of each block of words start. */
export interface Stream {
  bits: Uint32Array;
  blocks: Uint32Array;
}

export interface PackData {
  /** UTF-16 units, commonest first. */
  alphabet: Uint16Array;
  spellings: Stream;
  /** Of each word with no context. */
  costs: Uint8Array;
  followers: Stream;
  /** Coded numbers that say at which words sentences end. */
  endings: Uint32Array;
}

const padded = (bytes: number) => Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;

/** Each array is written after its length, in the order in which `readPackData` takes them. */
export function writePackData({ alphabet, spellings, costs, followers, endings }: PackData): Uint8Array {
  const arrays = [
    alphabet,
    spellings.bits,
    spellings.blocks,
    costs,
    followers.bits,
    followers.blocks,
    endings,
  ];
  const parts = [
    Uint32Array.of(SIGNATURE),
    ...arrays.flatMap((array) => [Uint32Array.of(array.length), array]),
  ];
  const file = new Uint8Array(parts.reduce((size, part) => size + padded(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    file.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += padded(part.byteLength);
  }
  return file;
}

interface ArrayKind<View> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBufferLike, offset: number, length: number): View;
}

/** Lays views over the bytes and decodes nothing. Throws on a file that is cut short or is no pack. */
export function readPackData(file: Uint8Array): PackData {
  const { buffer } = file.byteLength === file.buffer.byteLength ? file : new Uint8Array(file);
  let offset = 0;
  function take<View>(kind: ArrayKind<View>, length: number): View {
    const view = new kind(buffer, offset, length);
    offset += padded(length * kind.BYTES_PER_ELEMENT);
    return view;
  }
  const longs = (length: number) => take<Uint32Array>(Uint32Array, length);
  const number = () => longs(1)[0];
  const stream = () => ({ bits: longs(number()), blocks: longs(number()) });

  if (number() !== SIGNATURE) throw new Error('This file is not a word pack');
  return {
    alphabet: take<Uint16Array>(Uint16Array, number()),
    spellings: stream(),
    costs: take<Uint8Array>(Uint8Array, number()),
    followers: stream(),
    endings: longs(number()),
  };
}
