import { lowerCase } from '@/lib/text';

import { COSTS } from '../correction/costs';
import { startingWith } from '../ranking/lexicon';
import { TUNE, type Model } from '../ranking/model';
import { rankAfter, type Ranked } from '../ranking/rank';
import { agreementWith, keyOf } from '../ranking/spelling';
import type { WordQuery } from '../types';

export interface Lookup extends WordQuery {
  /** Only what the user has said this often counts. */
  leastUses?: number;
  /** Words that cannot score above this are passed over. */
  floor?: number;
  /** The letters are taken as they stand. */
  exact?: boolean;
  /** The word has ended. */
  whole?: boolean;
  /** A word that is already typed in full keeps its rank. */
  keepsTyped?: boolean;
}

const LONGEST_CORRECTED = 32;

/** The likeliest words for what has been typed of one, completions and corrections alike. */
export function wordsFor(
  model: Model,
  context: readonly string[],
  typed: string,
  lookup: Lookup,
  allows?: (word: string) => boolean,
): Ranked[] {
  const { lang, learned } = model;
  const key = keyOf(typed, lang);
  const typedLower = lowerCase(typed, lang);
  const agreement = agreementWith(typed, lang);
  const exact = lookup.exact || key === '' || key.length > LONGEST_CORRECTED || /\p{N}/u.test(key);

  function weigh(word: string): number {
    if (allows?.(word) === false) return 0;
    const lower = lowerCase(word, lang);
    const begun = exact || lower.startsWith(typedLower) || keyOf(word, lang).startsWith(key);
    if (model.isHeldBack(lower)) {
      const asked = learned.usesOf(lower) > 0 || key.length * 2 > keyOf(word, lang).length;
      if (!begun || !asked || lookup.whole || lookup.keepsTyped || agreement?.(word) === 0) return 0;
    }
    if (!begun) return lookup.passedOver?.has(lower) && !lookup.whole ? TUNE.passed : 1;
    if (word === typed || word === typedLower) return lookup.keepsTyped ? 1 : TUNE.typed;
    // An accent or apostrophe that the word lacks is a mistake like any other.
    return (
      (agreement?.(word) ?? 1) ||
      Math.exp(-COSTS.soundAlike - (word.length > typed.length ? COSTS.extraLetter : 0))
    );
  }

  const search = exact ? startingWith(key) : model.near(model.strokesOf(typed, lookup.strokes), lookup.whole);
  return rankAfter(model, context, lookup.leastUses).best(search, lookup.count, weigh, lookup.floor);
}
