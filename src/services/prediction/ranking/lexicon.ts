/** Words in the order of their keys, so that those with a prefix in common stand together. */
export interface Lexicon {
  all(): Span;
  keyAt(index: number): string;
  /** How rare the commonest word from `start` up to `end` is, in nats. */
  rarityOf(start: number, end: number): number;
  /** Where long searches have ended, by the key sought. It is emptied when the words change. */
  places: Map<string, number>;
}

/** The words from `start` up to `end`, whose keys all begin with `prefix`. */
export interface Span {
  prefix: string;
  start: number;
  end: number;
  /** From 0 to 1: how well they fit what was typed. */
  weight: number;
}

/** Finds the words that fit some input. The same search runs on the pack's words and on the user's. */
export type Search = (lexicon: Lexicon) => Span[];

const BEFORE_EVERY_LETTER = '\0';
const AFTER_EVERY_LETTER = '\uffff';
const LONG_SEARCH = 16;

export const hasWords = (span: Span) => span.start < span.end;

/** The first index whose key is not before `key`, which must lie from `start` to `end`. */
export function seek(lexicon: Lexicon, key: string, start: number, end: number): number {
  const places = end - start > LONG_SEARCH ? lexicon.places : undefined;
  const known = places?.get(key);
  if (known !== undefined) return known;
  while (start < end) {
    // The roundest index: all searches then read the same few keys, which open their blocks and decode fastest.
    const middle = (end - 1) & (-1 << (31 - Math.clz32((start - 1) ^ (end - 1))));
    if (lexicon.keyAt(middle) < key) start = middle + 1;
    else end = middle;
  }
  places?.set(key, start);
  return start;
}

/** The words of a span that go on with these letters. */
export function narrow(lexicon: Lexicon, span: Span, letters: string): Span {
  if (letters === '') return span;
  const prefix = span.prefix + letters;
  const start = seek(lexicon, prefix, span.start, span.end);
  const found = start < span.end && lexicon.keyAt(start).startsWith(prefix);
  const end = found ? seek(lexicon, prefix + AFTER_EVERY_LETTER, start + 1, span.end) : start;
  return { prefix, start, end, weight: span.weight };
}

/** The words of these spans that go on with any one of the alternatives. */
export function narrowEach(
  lexicon: Lexicon,
  spans: readonly Span[],
  alternatives: readonly string[],
): Span[] {
  const found: Span[] = [];
  for (const span of spans) {
    for (const letters of alternatives) {
      const narrower = narrow(lexicon, span, letters);
      if (hasWords(narrower)) found.push(narrower);
    }
  }
  return found;
}

/** The words of a span whose key is its prefix and no more. */
export function exactly(lexicon: Lexicon, { prefix, start, end, weight }: Span): Span {
  let last = start;
  // Few keys have more than one word, except for readings.
  if (last < end && lexicon.keyAt(last) === prefix) last++;
  if (last > start && last < end && lexicon.keyAt(last) === prefix)
    last = seek(lexicon, prefix + BEFORE_EVERY_LETTER, last + 1, end);
  return { prefix, start, end: last, weight };
}

/** Splits a span by what comes next in its keys: one letter, or all up to and including `until`. */
export function branches(lexicon: Lexicon, span: Span, until?: string): Span[] {
  const found: Span[] = [];
  const depth = span.prefix.length;
  let start = exactly(lexicon, span).end;
  while (start < span.end) {
    const key = lexicon.keyAt(start);
    const last = until ? key.indexOf(until, depth) : depth;
    const prefix = last < 0 ? key : key.slice(0, last + 1);
    const end = seek(lexicon, prefix + AFTER_EVERY_LETTER, start + 1, span.end);
    found.push({ prefix, start, end, weight: span.weight });
    start = end;
  }
  return found;
}

export const startingWith =
  (key: string): Search =>
  (lexicon) =>
    narrowEach(lexicon, [lexicon.all()], [key]);

/** Walks each lexicon once, however many searches use the result. */
export function oncePerLexicon<Result>(walk: (lexicon: Lexicon) => Result): (lexicon: Lexicon) => Result {
  const results = new Map<Lexicon, Result>();
  return (lexicon) => {
    const result = results.get(lexicon) ?? walk(lexicon);
    results.set(lexicon, result);
    return result;
  };
}
