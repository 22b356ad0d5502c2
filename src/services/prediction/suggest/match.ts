import { LANGUAGES } from '@/lib/languages';
import { lowerCase } from '@/lib/text';

import { COSTS } from '../correction/costs';
import { isMostlyTyped } from '../heldBack';
import { startingWith, type Search } from '../ranking/lexicon';
import { beginsAWord, type Model, type SearchOptions } from '../ranking/model';
import { habitAfter, rankAfter, type Ranked } from '../ranking/rank';
import { agreementWith, keyOf } from '../ranking/spelling';
import type { WordQuery } from '../types';

export interface Lookup extends WordQuery, SearchOptions {
  /** Only what the user has said this often counts. */
  leastUses?: number;
  /** Words that cannot score above this are passed over. */
  floor?: number;
  /** The letters are taken as they stand. */
  exact?: boolean;
  /** The word comes with others or with its language: it helps even if typed in full, and must not be held back. */
  joined?: boolean;
}

const LONGEST_CORRECTED = 32;
/** A chip that repeats what was typed saves nothing, so it gives way to any likely word. */
const ALREADY_TYPED = 1e-5;
/** A word that was on show, and that the next letter does not fit, was probably not wanted. */
const PASSED_OVER = 0.04;
/** Someone who types a word to its end may not be looking at the chips. */
const PASSED_OVER_AT_ITS_END = 0.4;
/** An accent or apostrophe that the word lacks. It says more while the word is only begun. */
const STRAY_MARK = Math.exp(-COSTS.soundAlike);
const STRAY_MARK_SO_FAR = STRAY_MARK * Math.exp(-COSTS.extraLetter);
/** So many letters seldom begin a word by accident. They may still hold two slips, but not more. */
const FEWEST_ON_PURPOSE = 4;
const TWO_SLIPS = Math.exp(-10);

function correctionsOf(model: Model, typed: string, lookup: Lookup): Search {
  const near = model.near(model.typedLettersOf(typed, lookup.typedLetters), lookup);
  if (typed.length < FEWEST_ON_PURPOSE || !beginsAWord(model, typed)) return near;
  return (lexicon) => near(lexicon).filter(({ weight }) => weight >= TWO_SLIPS);
}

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
  // A word in another script is equally far from every word, so a search for it would go through them all.
  const foreign = /\p{Script=Latin}/u.test(key) !== (LANGUAGES[lang].script === 'Latn');
  const exact = lookup.exact || foreign || key === '' || key.length > LONGEST_CORRECTED || /\p{N}/u.test(key);
  const endsHeldBackPair = model.heldBackAfter(context.at(-1) ?? '');

  function weigh(word: string): number {
    if (allows?.(word) === false) return 0;
    const lower = lowerCase(word, lang);
    const begun = exact || lower.startsWith(typedLower) || model.keyOf(lower).startsWith(key);
    const alone = model.isHeldBack(lower);
    if (alone || endsHeldBackPair(lower)) {
      const used = alone ? learned.usesOf(lower) > 0 : habitAfter(model, context) === word;
      const asked = used || isMostlyTyped(key.length, model.keyOf(lower).length);
      if (!begun || !asked || lookup.whole || lookup.joined || agreement?.(word) === 0) return 0;
    }
    if (word === typed || word === typedLower) return lookup.joined ? 1 : ALREADY_TYPED;
    if (begun)
      return (
        (agreement?.(word) ?? 1) ||
        (word.length > typed.length || typed.endsWith("'") ? STRAY_MARK_SO_FAR : STRAY_MARK)
      );
    const passed = key.length > 2 && word.length <= key.length + 2 ? PASSED_OVER_AT_ITS_END : PASSED_OVER;
    const strayMark = typed.includes("'") && !word.includes("'") && !lookup.typedLetters?.length;
    return (!lookup.whole && lookup.passedOver?.has(lower) ? passed : 1) * (strayMark ? STRAY_MARK : 1);
  }

  const search = exact ? startingWith(key) : correctionsOf(model, typed, lookup);
  return rankAfter(model, context, lookup.leastUses).best(search, lookup.count, weigh, lookup.floor);
}
