/** The layout of a pack file, shared by the app and the builder. docs/prediction.md describes it. */

/** "SLP1", read as a little-endian number. */
const SIGNATURE = 0x31504c53;
const ALIGNMENT = 4;

/** Ids that only ever serve as context. */
export const SENTENCE_START = 0;
export const UNKNOWN_WORD = 1;
export const NUMBER = 2;
export const FIRST_WORD = 3;
export const MOST_WORDS = 0xffff;

export const WORDS_PER_BLOCK = 16;
/** In the text of the words, a byte below this starts a word and counts the letters kept from the last. */
export const FIRST_LETTER_BYTE = 32;
/** From this byte on, a letter takes two bytes. */
export const FIRST_WIDE_BYTE = 208;
export const NARROW_LETTERS = FIRST_WIDE_BYTE - FIRST_LETTER_BYTE;
/** Stands between a reading and the word that it is for. */
export const AFTER_READING = '\t';
/** Follows each syllable of a pinyin reading. */
export const AFTER_SYLLABLE = ' ';

export const NGRAMS_PER_BLOCK = 32;
const COSTS_PER_NAT = 13;
export const costOf = (probability: number) =>
  Math.max(0, Math.min(255, Math.round(-Math.log(probability) * COSTS_PER_NAT)));
export const PROBABILITY_OF_COST = Array.from({ length: 256 }, (_, cost) => Math.exp(-cost / COSTS_PER_NAT));

export interface WordData {
  /** UTF-16 units, commonest first. */
  alphabet: Uint16Array;
  text: Uint8Array;
  /** Where each block of words starts in `text`. */
  blocks: Uint32Array;
}

/** The n-grams of one length, sorted by context and then by last word. */
export interface Level {
  /** The last word of each. Empty for single words, whose index is their id. */
  words: Uint16Array;
  costs: Uint8Array;
  /** The lowest cost in each block, so that a search can pass over it. */
  floors: Uint8Array;
  /** For each block: a bit for each n-gram that is a context, the contexts before it, and their followers. */
  links: Uint32Array;
  /** For each context, how many followers it has in the next level. */
  sizes: Uint16Array;
  /** For each context, the cost of falling back to a shorter one. */
  backOffs: Uint8Array;
}

export interface PackData {
  words: WordData;
  levels: Level[];
}

const padded = (bytes: number) => Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;

/** Each array is written after its length, in the order in which `readPackData` takes them. */
export function writePackData({ words, levels }: PackData): Uint8Array {
  const arrays = [
    words.alphabet,
    words.text,
    words.blocks,
    ...levels.flatMap((at) => [at.words, at.costs, at.floors, at.links, at.sizes, at.backOffs]),
  ];
  const parts = [
    Uint32Array.of(SIGNATURE, levels.length),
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
  const number = () => take<Uint32Array>(Uint32Array, 1)[0];
  const bytes = () => take<Uint8Array>(Uint8Array, number());
  const shorts = () => take<Uint16Array>(Uint16Array, number());
  const longs = () => take<Uint32Array>(Uint32Array, number());

  if (number() !== SIGNATURE) throw new Error('This file is not a word pack');
  const length = number();
  return {
    words: { alphabet: shorts(), text: bytes(), blocks: longs() },
    levels: Array.from({ length }, () => ({
      words: shorts(),
      costs: bytes(),
      floors: bytes(),
      links: longs(),
      sizes: shorts(),
      backOffs: bytes(),
    })),
  };
}
