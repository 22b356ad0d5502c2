import { isTypedByReading } from '@/lib/languages';
import { isCapitalised, lowerCase, toHiragana } from '@/lib/text';

import { addLikeliest, probabilityIn } from '../pack/backOff';
import { startingWith, type Search } from './lexicon';
import type { Model } from './model';
import { createShortlist } from './shortlist';
import { type Weigh } from './spelling';

const LEARNED_WEIGHT = 0.35;
const BUNDLED_WEIGHT = 0.65;
const RARE_WORD = 4e-6;
/** A word that just misses both lists may still win on the sum, so each list runs a little longer. */
const EXTRA_CANDIDATES = 3;

export interface Ranked {
  word: string;
  score: number;
  /** What is typed for it in Chinese and Japanese. */
  reading?: string;
}

export interface Ranker {
  /**
   * The best words that a search finds. Words that cannot score above `floor` are passed over.
   */
  best(search: Search, count: number, weigh?: Weigh, floor?: number): Ranked[];
  rank(word: string): Ranked;
}

export const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score;

/** Keeps the first of each word. */
export function distinct<Item extends { word: string }>(items: readonly Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter(({ word }) => !seen.has(word) && seen.add(word));
}

const expectedAfter = ({ lang, learned, now }: Model, sentence: readonly string[], leastUses?: number) =>
  learned.after(
    sentence.slice(-2).map((word) => lowerCase(word, lang)),
    now(),
    leastUses,
  );

/** The word that the user nearly always says next, if there is one. */
export const habitAfter = (model: Model, sentence: readonly string[]): string | undefined =>
  expectedAfter(model, sentence).habit() && rankAfter(model, sentence).best(startingWith(''), 1).at(0)?.word;

/** Ranks the words that may follow the opening words of a sentence, by both models together. */
export function rankAfter(model: Model, sentence: readonly string[], leastUses?: number): Ranker {
  const { lang, pack, learned } = model;
  const chain = pack?.after(sentence) ?? [];
  const own = expectedAfter(model, sentence, leastUses);
  const habit = own.habit();
  const byReading = isTypedByReading(lang);

  /** Of "blue" and "Blue". Titles in the pack's sources make the context alone a poor judge. */
  function likeliestId(word: string): number | undefined {
    const merit = (id: number) => probabilityIn(chain, id) * (byReading ? 1 : pack!.frequencyOf(id));
    return [...(pack?.idsOf(word) ?? [])].sort((a, b) => merit(b) - merit(a)).at(0);
  }

  function spellingOf(lower: string, id: number | undefined): string {
    if (!pack || id === undefined) return learned.spellingOf(lower) ?? lower;
    return pack.spellingAt(pack.spellingAt(id) === lower ? id : (likeliestId(lower) ?? id));
  }

  /** The rarer a word is in the pack, the more a single use of it says. */
  function trustIn(lower: string, id: number | undefined): number {
    const frequency = pack && id !== undefined ? pack.frequencyOf(id) : 0;
    return Math.max(own.confidenceIn(lower), RARE_WORD / (RARE_WORD + frequency));
  }

  function rank(lower: string, id: number | undefined, weight: number): Ranked {
    const bundled = id === undefined ? 0 : probabilityIn(chain, id);
    const blend = LEARNED_WEIGHT * trustIn(lower, id) * own.scoreOf(lower) + BUNDLED_WEIGHT * bundled;
    return {
      word: own.capitalsOf(lower) ?? spellingOf(lower, id),
      // No other word's blend reaches 1.
      score: weight * (lower === habit && weight > 0.1 ? 1 + blend : blend),
      reading: byReading ? readingOf(lower, id) : undefined,
    };
  }

  function readingOf(word: string, id = pack?.idsOf(word).at(0)): string {
    return pack && id !== undefined ? pack.readingAt(id) : toHiragana(word);
  }

  return {
    rank: (word) => rank(lowerCase(word, lang), likeliestId(word), 1),
    best(search, count, weigh = () => 1, floor = 0) {
      const found = new Map<string, Ranked>();
      let learnedFloor = floor;
      if (pack) {
        const bundled = createShortlist<number>(count + EXTRA_CANDIDATES, floor);
        addLikeliest(bundled, chain, search(pack), (id) =>
          weigh(pack.spellingAt(id), byReading ? pack.readingAt(id) : undefined),
        );
        for (const { item: id, weight } of bundled.entries) {
          const lower = lowerCase(pack.spellingAt(id), lang);
          // A forgotten word that is no name only loses what was learned of it.
          if (found.has(lower) || (isCapitalised(pack.spellingAt(id)) && model.isForgotten(lower))) continue;
          found.set(lower, rank(lower, id, weight));
        }
        // Any other word has at most the bar from the pack, and needs the rest of the last place's score from its uses.
        const toBeat = [...found.values()].sort(byScore).at(count - 1)?.score;
        if (toBeat && !habit)
          learnedFloor = Math.max(floor, (toBeat - BUNDLED_WEIGHT * bundled.bar) / LEARNED_WEIGHT);
      }
      const used = createShortlist<string>(count + EXTRA_CANDIDATES, learnedFloor);
      own.addBest(used, search(learned), (word) => weigh(word, byReading ? readingOf(word) : undefined));
      for (const { item: word, weight } of used.entries) {
        if (!found.has(word)) found.set(word, rank(word, likeliestId(word), weight));
      }
      const best: Ranked[] = [];
      for (const [lower, ranked] of [...found].sort((a, b) => byScore(a[1], b[1]))) {
        if (best.length < count && !model.isLikelyTypo(lower)) best.push(ranked);
      }
      return best;
    },
  };
}
