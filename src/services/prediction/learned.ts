import { millisecondsInWeek } from 'date-fns/constants';

import type { NGram } from '@/types/ngram';

import { seek, type Lexicon, type Span } from './lexicon';
import { createShortlist, type Shortlist } from './shortlist';

const TRIGRAM_WEIGHT = 0.6;
const BIGRAM_WEIGHT = 0.3;
const UNIGRAM_WEIGHT = 0.1;
const RECENT_FACTOR = 1.2;
const HABIT_COUNT = 3;
const COMMONEST_KEPT = 32;

/** Stands in a context for the start of the sentence. No word can be spelled like it. */
export const OPENING = '^';

/** The contexts of the next word: none, one word and, unless it opens the sentence, two. */
export function contextsAfter(lowerCaseWords: readonly string[]): string[] {
  const last = lowerCaseWords.at(-1);
  return last === undefined ? ['', OPENING] : ['', last, `${lowerCaseWords.at(-2) ?? OPENING} ${last}`];
}

export type Tally = Omit<NGram, 'lang'>;

interface Followers {
  total: number;
  tallies: Map<string, Tally>;
}

/** What the user's own messages say about the next word. */
export interface Expectation {
  scoreOf(word: string): number;
  /** The capitals that the user gave the word after these words, if any. */
  capitalsOf(word: string): string | undefined;
  /** A word spoken three or more times after these two words, with over half of their share. */
  habit(): string | undefined;
  addBest(list: Shortlist<string>, spans: readonly Span[], weigh: (word: string) => number): void;
}

export interface Learned extends Lexicon {
  /** Sets a count as it is stored. A count of 0 removes it. */
  set(tally: Tally): void;
  add(tally: Tally): void;
  spellingOf(word: string): string | undefined;
  after(lowerCaseWords: readonly string[], now: number): Expectation;
}

/** One language's learned n-grams, in memory. */
export function createLearned(keyOfWord: (word: string) => string): Learned {
  const none: Followers = { total: 0, tallies: new Map() };
  const unigrams: Followers = { total: 0, tallies: new Map() };
  const contexts = new Map([['', unigrams]]);
  const keys: string[] = [];
  const words: string[] = [];
  let commonest: string[] | null = null;

  const lexicon: Lexicon = {
    all: () => ({ prefix: '', start: 0, end: keys.length, weight: 1 }),
    keyAt: (index) => keys[index],
  };

  function relist(word: string, listed: boolean) {
    const key = keyOfWord(word);
    const place = seek(lexicon, key, 0, keys.length);
    if (listed) {
      keys.splice(place, 0, key);
      words.splice(place, 0, word);
    } else {
      keys.splice(place, 1);
      words.splice(words.indexOf(word, place), 1);
    }
  }

  function set(tally: Tally) {
    const { context, word, count } = tally;
    const followers = contexts.get(context) ?? { total: 0, tallies: new Map<string, Tally>() };
    const before = followers.tallies.get(word)?.count ?? 0;
    contexts.set(context, followers);
    followers.total += count - before;
    if (count > 0) followers.tallies.set(word, tally);
    else followers.tallies.delete(word);
    if (followers !== unigrams) return;
    if (count > 0 !== before > 0) relist(word, count > 0);
    // Only a count that falls can let in a word from outside the list.
    commonest = commonest && count >= before ? commonestOf([...commonest, word]) : null;
  }

  function commonestOf(among: readonly string[]): string[] {
    const list = createShortlist<string>(COMMONEST_KEPT);
    for (const word of among) {
      const count = unigrams.tallies.get(word)?.count ?? 0;
      if (count > list.bar) list.add(word, count, 1);
    }
    return list.entries.map(({ item }) => item);
  }

  function after(previous: readonly string[], now: number): Expectation {
    const [, bigrams = none, trigrams = none] = contextsAfter(previous).map((text) => contexts.get(text));
    const [singles, pairs, triples] = [unigrams.tallies, bigrams.tallies, trigrams.tallies];
    const recentFrom = now - millisecondsInWeek;

    function scoreOf(word: string): number {
      const single = singles.get(word);
      if (!single) return 0;
      const pair = pairs.get(word);
      const triple = pair && triples.get(word);
      const score =
        (triple ? (TRIGRAM_WEIGHT * triple.count) / trigrams.total : 0) +
        (pair ? (BIGRAM_WEIGHT * pair.count) / bigrams.total : 0) +
        (UNIGRAM_WEIGHT * single.count) / unigrams.total;
      return single.lastUsed >= recentFrom ? score * RECENT_FACTOR : score;
    }

    return {
      scoreOf,
      capitalsOf(word) {
        const spelling = (triples.get(word) ?? pairs.get(word))?.spelling;
        return spelling === word ? undefined : spelling;
      },
      habit() {
        if (previous.length < 2) return undefined;
        for (const { word, count } of triples.values()) {
          if (count >= HABIT_COUNT && count * 2 > trigrams.total) return word;
        }
      },
      addBest(list, spans, weigh) {
        for (const { prefix, start, end, weight } of spans) {
          // With nothing typed, only a word that followed here before or a very common one can win.
          const candidates =
            prefix === ''
              ? [...pairs.keys(), ...(commonest ??= commonestOf(words))]
              : words.slice(start, end);
          for (let index = 0; index < candidates.length; index++) {
            const word = candidates[index];
            const score = scoreOf(word);
            if (score * weight > list.bar) list.add(word, score, weight * weigh(word));
          }
        }
      },
    };
  }

  const countOf = ({ context, word }: Tally) => contexts.get(context)?.tallies.get(word)?.count ?? 0;
  return {
    ...lexicon,
    set,
    add: (tally) => set({ ...tally, count: countOf(tally) + tally.count }),
    after,
    spellingOf: (word) => unigrams.tallies.get(word)?.spelling,
  };
}
