import { lowerCase, toHiragana } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { createLearned, type Learned } from '../learning/learned';
import type { Pack } from '../pack';
import { addLikeliest, probabilityIn } from '../pack/backOff';
import { startingWith, type Search } from './lexicon';
import { createShortlist } from './shortlist';
import { isTypedByReading, keyOf, type Weigh } from './spelling';

const LEARNED_WEIGHT = 0.35;
const BUNDLED_WEIGHT = 0.65;
/** A word that just misses both lists may still win on the sum, so each list runs a little longer. */
const EXTRA_CANDIDATES = 3;

/** All that is known of one language. */
export interface Model {
  lang: LanguageTag;
  pack: Pack | null;
  learned: Learned;
  now(): number;
}

export interface Ranked {
  word: string;
  score: number;
  /** What is typed for it in Chinese and Japanese. */
  reading?: string;
}

export interface Ranker {
  /**
   * The best words that a search finds. `weigh` is given a word's reading, or else its spelling. Words
   * that cannot score above `floor` are passed over.
   */
  best(search: Search, count: number, weigh?: Weigh, floor?: number): Ranked[];
}

export function createModel(lang: LanguageTag, pack: Pack | null, now: () => number): Model {
  const readings = isTypedByReading(lang) ? pack : null;
  const learned = createLearned((word) => {
    const id = readings?.idsOf(word).at(0);
    return readings && id !== undefined ? readings.keyAt(id) : keyOf(word, lang);
  });
  return { lang, pack, learned, now };
}

export const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score;

/** Keeps the first of each word. */
export function distinct<Item extends { word: string }>(items: readonly Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter(({ word }) => !seen.has(word) && seen.add(word));
}

const expectedAfter = ({ lang, learned, now }: Model, sentence: readonly string[]) =>
  learned.after(
    sentence.slice(-2).map((word) => lowerCase(word, lang)),
    now(),
  );

/** The word that the user nearly always says next, if there is one. */
export const habitAfter = (model: Model, sentence: readonly string[]): string | undefined =>
  expectedAfter(model, sentence).habit() && rankAfter(model, sentence).best(startingWith(''), 1).at(0)?.word;

/** Ranks the words that may follow the opening words of a sentence, by both models together. */
export function rankAfter(model: Model, sentence: readonly string[]): Ranker {
  const { lang, pack, learned } = model;
  const chain = pack?.after(sentence) ?? [];
  const own = expectedAfter(model, sentence);
  const habit = own.habit();
  const byReading = isTypedByReading(lang);

  function likeliestId(word: string): number | undefined {
    const ids = pack?.idsOf(word) ?? [];
    return [...ids].sort((a, b) => probabilityIn(chain, b) - probabilityIn(chain, a)).at(0);
  }

  function rank(lower: string, id: number | undefined, weight: number): Ranked {
    const listed = pack !== null && id !== undefined;
    const bundled = listed ? probabilityIn(chain, id) : 0;
    const blend = LEARNED_WEIGHT * own.scoreOf(lower) + BUNDLED_WEIGHT * bundled;
    return {
      word: own.capitalsOf(lower) ?? (listed ? pack.spellingAt(id) : learned.spellingOf(lower)) ?? lower,
      // No other word's blend reaches 1.
      score: weight * (lower === habit ? 1 + blend : blend),
      reading: byReading ? readingOf(lower, id) : undefined,
    };
  }

  function readingOf(word: string, id = pack?.idsOf(word).at(0)): string {
    return pack && id !== undefined ? pack.readingAt(id) : toHiragana(word);
  }

  return {
    best(search, count, weigh, floor) {
      const found = new Map<string, Ranked>();
      if (pack) {
        const bundled = createShortlist<number>(count + EXTRA_CANDIDATES, floor);
        addLikeliest(bundled, chain, search(pack), (id) => weigh?.(pack.readingAt(id)) ?? 1);
        for (const { item: id, weight } of bundled.entries) {
          const lower = lowerCase(pack.spellingAt(id), lang);
          if (!found.has(lower)) found.set(lower, rank(lower, id, weight));
        }
      }
      const used = createShortlist<string>(count + EXTRA_CANDIDATES, floor);
      own.addBest(used, search(learned), (word) => weigh?.(byReading ? readingOf(word) : word) ?? 1);
      for (const { item: word, weight } of used.entries) {
        if (!found.has(word)) found.set(word, rank(word, likeliestId(word), weight));
      }
      return [...found.values()].sort(byScore).slice(0, count);
    },
  };
}
