import { LANGUAGES } from '@/lib/languages';
import { lowerCase, wordsOf } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import type { Pack } from '../pack';
import { startingWith } from '../ranking/lexicon';
import {
  byScore,
  distinct,
  habitAfter,
  rankAfter,
  type Model,
  type Ranked,
  type Ranker,
} from '../ranking/rank';
import { agreementWith, isTypedByReading, keyOf } from '../ranking/spelling';
import { LONGEST_SEGMENT, splitRun } from '../segment';
import type { Suggestion, WordQuery } from '../types';
import { readCaret, wordsBefore } from './caret';
import { oneTypoFrom } from './typos';

/** A chip that repeats what was typed saves nothing, so it takes a slot only when one is spare. */
const ALREADY_TYPED = 1e-6;
const SHORTEST_MENDED = 2;
/** These join an article to any word that starts with a vowel, and no pack can list every pair. */
const ELIDING: readonly LanguageTag[] = ['ca', 'fr', 'it'];

const replacing = (ranked: readonly Ranked[], { length }: string) =>
  ranked.map(({ word, score }) => ({ word, score, replaces: length }));

function complete(ranker: Ranker, typed: string, { lang, count }: WordQuery) {
  const agreement = agreementWith(typed, lang);
  const lower = lowerCase(typed, lang);
  const weigh = (word: string) =>
    word === typed || word === lower ? ALREADY_TYPED : (agreement?.(word) ?? 1);
  return replacing(ranker.best(startingWith(keyOf(typed, lang)), count, weigh), typed);
}

function mend(ranker: Ranker, typed: string, { lang, count, neighbours }: WordQuery) {
  const key = keyOf(typed, lang);
  if (key.length < SHORTEST_MENDED || /\p{N}/u.test(key)) return [];
  const around = neighbours && ((letter: string) => Array.from(neighbours(letter), (it) => keyOf(it, lang)));
  return replacing(ranker.best(oneTypoFrom(key, around), count), typed);
}

function predictSpaced(model: Model, context: string[], typed: string, query: WordQuery): Suggestion[] {
  const ranker = rankAfter(model, context);
  const found = complete(ranker, typed, query);
  if (typed === '') return found;

  const afterArticle = ELIDING.includes(model.lang) && /['’](.+)/.exec(typed)?.[1];
  if (afterArticle && found.length < query.count) {
    const article = typed.slice(0, -afterArticle.length).replace('’', "'");
    const joined = complete(ranker, afterArticle, query).map(({ word, score }) => ({
      word: lowerCase(article, model.lang) + word,
      score,
    }));
    found.push(...replacing(joined, typed));
  }

  const habit = habitAfter(model, [...context, ...wordsOf(typed, model.lang)]);
  if (habit) return [{ word: habit, replaces: 0 }, ...found];
  return found.length > 0 ? found : mend(ranker, typed, query);
}

/** With no spaces, the word being typed may have begun at any of the last letters, or not yet. */
function predictUnspaced(model: Model, pack: Pack, context: string[], run: string, query: WordQuery) {
  const { costs, wordsUpTo } = splitRun(pack, run);
  const found: (Ranked & Suggestion)[] = [];
  for (let start = Math.max(0, run.length - LONGEST_SEGMENT); start <= run.length; start++) {
    if (costs[start] === Infinity) continue;
    const typed = run.slice(start);
    const search = startingWith(keyOf(typed, model.lang));
    if (search(pack).length + search(model.learned).length === 0) continue;
    for (const option of complete(rankAfter(model, [...context, ...wordsUpTo(start)]), typed, query)) {
      if (option.word !== typed) found.push({ ...option, score: Math.log(option.score) - costs[start] });
    }
  }
  return found.sort(byScore);
}

function suggest(model: Model, query: WordQuery): Suggestion[] {
  const { lang, pack } = model;
  const { context, typed } = readCaret(model, query.before);
  if (LANGUAGES[lang].spaced || /^\p{Script=Latin}/u.test(typed)) {
    return predictSpaced(model, context, typed, query);
  }
  if (pack && !isTypedByReading(lang)) return predictUnspaced(model, pack, context, typed, query);
  return complete(rankAfter(model, wordsBefore(model, query.before)), '', query);
}

export function predict(model: Model, query: WordQuery): Suggestion[] {
  return distinct(suggest(model, query))
    .slice(0, query.count)
    .map(({ word, replaces }) => ({ word, replaces }));
}
