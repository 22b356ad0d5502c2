import { millisecondsInWeek } from 'date-fns/constants';

import type { NGram } from '@/types/ngram';

import { seek, type Lexicon, type Span } from '../ranking/lexicon';
import type { Shortlist } from '../ranking/shortlist';
import { largestShare, mostSaid, noTallies, setTally, type Tallies, type Tally } from './tallies';

const TRIGRAM_WEIGHT = 0.6;
const BIGRAM_WEIGHT = 0.3;
const UNIGRAM_WEIGHT = 0.1;
const RECENT_FACTOR = 1.2;
const HABIT_COUNT = 3;
/** One use takes a context's whole share, and is mostly chance. */
const LEAST_CONFIDENCE = 0.06;
const REPEATS_FOR_HALF = 8;
/** Where more words than this match, only the most said after each context are scored. */
const MOST_SCORED = 150;

/** Stands in a context for the start of the sentence. No word can be spelled like it. */
export const OPENING = '^';

/** The contexts of the next word: none, one word and, unless it opens the sentence, two. */
export function contextsAfter(lowerCaseWords: readonly string[]): string[] {
  const last = lowerCaseWords.at(-1);
  return last === undefined ? ['', OPENING] : ['', last, `${lowerCaseWords.at(-2) ?? OPENING} ${last}`];
}

/** What the user's own messages say about the next word. */
interface Expectation {
  /** From 0 to 1: how far a word's score can be relied on, by how often it was said after these words. */
  confidenceIn(word: string): number;
  scoreOf(word: string): number;
  /** The capitals that the user gave the word after these words, if any. */
  capitalsOf(word: string): string | undefined;
  /** A word spoken three or more times after these two words, with over half of their share. */
  habit(): string | undefined;
  addBest(list: Shortlist<string>, spans: readonly Span[], weigh: (word: string) => number): void;
}

export interface Learned extends Lexicon {
  /** Sets a count as it is stored. A count of 0 removes it. */
  set(ngram: NGram): void;
  add(ngram: NGram): void;
  spellingOf(word: string): string | undefined;
  usesOf(word: string): number;
  /** Whether a sentence has begun with the word. */
  hasOpened(word: string): boolean;
  /** Goes up whenever the single words change. */
  revision(): number;
  /** N-grams said fewer than `leastUses` times are left out. */
  after(lowerCaseWords: readonly string[], now: number, leastUses?: number): Expectation;
}

/** One language's learned n-grams, in memory. */
export function createLearned(keyOfWord: (word: string) => string): Learned {
  const none = noTallies();
  const unigrams: Tallies = { ...noTallies(), ranked: [] };
  const contexts = new Map([['', unigrams]]);
  /** The single words, in the order of their keys. */
  const listed: Tally[] = [];
  let revision = 0;
  const lexicon: Lexicon = {
    all: () => ({ prefix: '', start: 0, end: listed.length, weight: 1 }),
    keyAt: (index) => listed[index].key,
    rarityOf(start, end) {
      let most = 0;
      for (let index = start; index < end; index++) most = Math.max(most, listed[index].count);
      return Math.log(unigrams.total / most);
    },
    places: new Map(),
  };

  function relist(tally: Tally, known: Tally | undefined) {
    const first = seek(lexicon, tally.key, 0, listed.length);
    const kept = tally.count > 0 ? [tally] : [];
    if (known) listed.splice(listed.indexOf(known, first), 1, ...kept);
    else listed.splice(first, 0, ...kept);
    lexicon.places.clear();
    revision++;
  }

  function set({ context, word, spelling, count, lastUsed }: NGram) {
    const known = unigrams.byWord.get(word);
    const tally = { word, spelling, count, lastUsed, key: known?.key ?? keyOfWord(word) };
    const tallies = contexts.get(context) ?? noTallies();
    contexts.set(context, tallies);
    setTally(tallies, tally);
    if (tallies === unigrams) relist(tally, known);
  }

  function after(previous: readonly string[], now: number, leastUses = 1): Expectation {
    const [, bigrams = none, trigrams = none] = contextsAfter(previous).map((text) => contexts.get(text));
    const [singles, pairs, triples] = [unigrams.byWord, bigrams.byWord, trigrams.byWord];
    const recentFrom = now - millisecondsInWeek;

    function scoreOf(word: string): number {
      const single = singles.get(word);
      if (!single || single.count < leastUses) return 0;
      const pair = pairs.get(word);
      const triple = pair && triples.get(word);
      const score =
        (triple && triple.count >= leastUses ? (TRIGRAM_WEIGHT * triple.count) / trigrams.total : 0) +
        (pair && pair.count >= leastUses ? (BIGRAM_WEIGHT * pair.count) / bigrams.total : 0) +
        (UNIGRAM_WEIGHT * single.count) / unigrams.total;
      return single.lastUsed >= recentFrom ? score * RECENT_FACTOR : score;
    }

    return {
      confidenceIn(word) {
        const repeats = (triples.get(word)?.count ?? 1) + (pairs.get(word)?.count ?? 1) - 2;
        return LEAST_CONFIDENCE + ((1 - LEAST_CONFIDENCE) * repeats) / (repeats + REPEATS_FOR_HALF);
      },
      scoreOf,
      capitalsOf(word) {
        const spelling = (triples.get(word) ?? pairs.get(word))?.spelling;
        return spelling === word ? undefined : spelling;
      },
      habit() {
        if (previous.length < 2 || leastUses > HABIT_COUNT) return undefined;
        for (const { word, count } of triples.values()) {
          if (count >= HABIT_COUNT && count * 2 > trigrams.total) return word;
        }
      },
      addBest(list, spans, weigh) {
        function offer(word: string, weight: number) {
          const score = scoreOf(word);
          if (score * weight > list.bar) list.add(word, score, weight * weigh(word));
        }
        const highest =
          RECENT_FACTOR *
          (TRIGRAM_WEIGHT * largestShare(trigrams, leastUses) +
            BIGRAM_WEIGHT * largestShare(bigrams, leastUses) +
            UNIGRAM_WEIGHT * largestShare(unigrams, leastUses));
        for (const { prefix, start, end, weight } of spans) {
          if (weight * highest <= list.bar) continue;
          if (end - start > MOST_SCORED) {
            for (const tallies of [trigrams, bigrams, unigrams])
              for (const word of mostSaid(tallies, prefix)) offer(word, weight);
            continue;
          }
          // A word that never followed the last one scores by its count alone.
          const perUse = (weight * UNIGRAM_WEIGHT * RECENT_FACTOR) / unigrams.total;
          for (let index = start; index < end; index++) {
            const { word, count } = listed[index];
            if (count * perUse >= list.bar || pairs.has(word)) offer(word, weight);
          }
        }
      },
    };
  }

  const countOf = ({ context, word }: NGram) => contexts.get(context)?.byWord.get(word)?.count ?? 0;
  return {
    ...lexicon,
    set,
    add: (ngram) => set({ ...ngram, count: countOf(ngram) + ngram.count }),
    after,
    spellingOf: (word) => unigrams.byWord.get(word)?.spelling,
    usesOf: (word) => unigrams.byWord.get(word)?.count ?? 0,
    hasOpened: (word) => contexts.get(OPENING)?.byWord.has(word) ?? false,
    revision: () => revision,
  };
}
