import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { wordsOf } from '@/lib/text';

import type { Pack } from '../pack';
import { hasWords } from '../ranking/lexicon';
import { beginsAWord, type Model } from '../ranking/model';
import { byScore, distinct, habitAfter } from '../ranking/rank';
import { LONGEST_SEGMENT, splitRun } from '../segment';
import type { Suggestion, WordQuery } from '../types';
import { readCaret, wordsBefore } from './caret';
import { wordsFor, type Lookup } from './match';
import { readingsOf, type Scored } from './spaced';

/** How many of the places where a Thai word may have begun are searched for mistakes too. */
const MOST_CORRECTED_STARTS = 3;
const SHORTEST_CORRECTED = 3;

/** With no spaces, the word being typed may have begun at any of the last letters, or not yet. */
function readUnspaced(model: Model, pack: Pack, context: string[], run: string, lookup: Lookup): Scored[] {
  const { costs, wordsUpTo } = splitRun(pack, run);
  let end = 0;
  const corrected = wordsUpTo(run.length)
    .map((word) => (end += word.length) - word.length)
    .filter((start) => start <= run.length - SHORTEST_CORRECTED)
    .slice(-MOST_CORRECTED_STARTS);
  const from = Math.max(0, run.length - LONGEST_SEGMENT);
  const least = Math.min(...costs.slice(from));
  const found: Scored[] = [];
  for (let start = from; start <= run.length; start++) {
    if (costs[start] === Infinity) continue;
    const typed = run.slice(start);
    const exact = !corrected.includes(start);
    if (exact && !beginsAWord(model, typed)) continue;
    for (const { word, score } of wordsFor(model, [...context, ...wordsUpTo(start)], typed, {
      ...lookup,
      exact,
    })) {
      if (word !== typed)
        found.push({ word, replaces: typed.length, score: score * Math.exp(least - costs[start]) });
    }
  }
  return found.sort(byScore);
}

/** Not at start-up, before anything has loaded. */
const knowsAnyWord = (model?: Model) => model && (model.pack !== null || hasWords(model.learned.all()));

/** The words for the caret, best first. `other` is the user's other language. */
export function scoredWords(model: Model, lookup: Lookup, other?: Model): Scored[] {
  const { lang, pack } = model;
  if (!knowsAnyWord(model) && !knowsAnyWord(other)) return [];
  const { context, typed } = readCaret(model, lookup.before);
  if (LANGUAGES[lang].spaced || /^\p{Script=Latin}/u.test(typed))
    return distinct(readingsOf(model, context, typed, lookup, other));
  if (pack && !isTypedByReading(lang)) return distinct(readUnspaced(model, pack, context, typed, lookup));
  return wordsFor(model, wordsBefore(model, lookup.before), '', lookup).map((it) => ({ ...it, replaces: 0 }));
}

/** A habit is offered before the space is typed, so that "I want" shows "tea". */
function habitAt(model: Model, before: string): Suggestion[] {
  if (!hasWords(model.learned.all())) return [];
  const { context, typed } = readCaret(model, before);
  const ended = typed !== '' && LANGUAGES[model.lang].spaced;
  const word = ended && habitAfter(model, [...context, ...wordsOf(typed, model.lang)]);
  return word ? [{ word, replaces: 0 }] : [];
}

export function predict(model: Model, query: WordQuery, other?: Model): Suggestion[] {
  if (query.count === 0) return [];
  return distinct([...habitAt(model, query.before), ...scoredWords(model, query, other)])
    .slice(0, query.count)
    .map(({ word, replaces, lang }) => ({ word, replaces, ...(lang && { lang }) }));
}
