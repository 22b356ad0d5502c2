import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { remembered } from '@/lib/remembered';
import { isCapitalised, lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import type { TypedLetter } from '../correction/costs';
import { createSearcher } from '../correction/search';
import { createSpeller, type Speller } from '../correction/speller';
import { heldBackAfterIn, heldBackIn } from '../heldBack';
import { createLearned, type Learned } from '../learning/learned';
import type { Pack } from '../pack';
import { startingWith, type Lexicon, type Search } from './lexicon';
import { keyOf } from './spelling';

/** How many guesses a search follows. One among the user's own words is always brief. */
const BEAM = 48;
const BRIEF_BEAM = 8;
/** In nats. */
const NEW_WORD_COST = 7;
const NEW_LETTER_COST = 1.7;

export interface SearchOptions {
  /** The word has ended. */
  whole?: boolean;
  /** The letters are read this way only if a space was missed or stray, which leaves room for few other mistakes. */
  brief?: boolean;
}

/** All that is known of one language. */
export interface Model {
  lang: LanguageTag;
  pack: Pack | null;
  learned: Learned;
  now(): number;
  typedLettersOf: Speller['typedLettersOf'];
  /** The words that these typed letters may begin, or with `whole` may be, in spite of mistakes. */
  near(typedLetters: readonly TypedLetter[], options: SearchOptions): Search;
  // These take a word in lower case.
  keyOf(word: string): string;
  isHeldBack(word: string): boolean;
  heldBackAfter(previous: string): (word: string) => boolean;
  /** The user had it forgotten, and has not used it since. */
  isForgotten(word: string): boolean;
  /** Said once, unknown to the pack and close to a word that it does know. It waits for a second use. */
  isLikelyTypo(word: string): boolean;
}

/** The probability that someone means a word of this length that no model knows. */
export const chanceOfNewWord = ({ length }: string) => Math.exp(-NEW_WORD_COST - NEW_LETTER_COST * length);

export function createModel(
  lang: LanguageTag,
  pack: Pack | null,
  now: () => number,
  wasForgotten: (word: string) => boolean = () => false,
): Model {
  const readings = isTypedByReading(lang) ? pack : null;
  const learned = createLearned((word) => {
    const id = readings?.idsOf(word).at(0);
    return readings && id !== undefined ? readings.keyAt(id) : keyOf(word, lang);
  });

  // Each of these is made when it is first needed, which keeps it out of start-up.
  let speller: Speller | undefined;
  let heldBack: ((word: string) => boolean) | undefined;
  let heldBackAfter: Model['heldBackAfter'] | undefined;
  const searchers = new Map<Lexicon, { revision: number; search: ReturnType<typeof createSearcher> }>();

  function searcherOf(lexicon: Lexicon) {
    const revision = lexicon === learned ? learned.revision() : 0;
    if (searchers.get(lexicon)?.revision !== revision)
      searchers.set(lexicon, {
        revision,
        search: createSearcher(lexicon, (speller ??= createSpeller(lang))),
      });
    return searchers.get(lexicon)!.search;
  }

  const isNearMiss = remembered((word) => {
    const known = model.pack!;
    if (known.idsOf(word).length > 0) return false;
    const spans = model.near(model.typedLettersOf(word), { whole: true })(known);
    const least = chanceOfNewWord(word);
    return spans.some(({ start, end, weight }) => weight * Math.exp(-known.rarityOf(start, end)) > least);
  });
  const isName = (word: string) => isCapitalised(learned.spellingOf(word) ?? '') && !learned.hasOpened(word);

  const model: Model = {
    lang,
    pack,
    learned,
    now,
    typedLettersOf: (typed, pressed) => (speller ??= createSpeller(lang)).typedLettersOf(typed, pressed),
    near:
      (typedLetters, { whole, brief }) =>
      (lexicon) =>
        searcherOf(lexicon)(typedLetters, brief || lexicon === learned ? BRIEF_BEAM : BEAM, whole),
    keyOf: remembered((word) => keyOf(word, lang)),
    isHeldBack: remembered((word) => (heldBack ??= heldBackIn(lang))(word)),
    heldBackAfter: remembered((previous) => (heldBackAfter ??= heldBackAfterIn(lang))(previous)),
    isForgotten: (word) =>
      word.split("'").some((part) => wasForgotten(part) && learned.usesOf(part) === 0) &&
      learned.usesOf(word) === 0,
    isLikelyTypo: (word) =>
      learned.usesOf(word) === 1 &&
      model.pack !== null &&
      LANGUAGES[lang].spaced &&
      !isName(word) &&
      !model.isHeldBack(word) &&
      isNearMiss(word),
  };
  return model;
}

export function beginsAWord({ lang, pack, learned }: Model, typed: string): boolean {
  const search = startingWith(keyOf(typed, lang));
  return (pack !== null && search(pack).length > 0) || search(learned).length > 0;
}

/** Whether the pack has a word, or the user has made it their own. */
export function knows(model: Model, word: string): boolean {
  const lower = lowerCase(word, model.lang);
  if (model.pack?.idsOf(word).length) return true;
  return model.learned.usesOf(lower) > 0 && !model.isLikelyTypo(lower);
}
