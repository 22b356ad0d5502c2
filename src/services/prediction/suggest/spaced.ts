import { isCapitalised, isLearnable, lowerCase, wordsOf } from '@/lib/text';

import { COSTS } from '../correction/costs';
import { beginsAWord, chanceOfNewWord, knows, type Model } from '../ranking/model';
import { byScore, rankAfter, type Ranked } from '../ranking/rank';
import type { Suggestion } from '../types';
import { readCaret } from './caret';
import { canFollowArticle, splitElision } from './elision';
import { wordsFor, type Lookup } from './match';

export type Scored = Suggestion & Pick<Ranked, 'score'>;

/** How likely a word of the other language is, when the letters begin no word of this one. */
const OTHER_LANGUAGE = 0.2;
const SHORTEST_FOREIGN = 3;
const MOST_SPLITS = 2;
/** An article's word, by its probability without the article. */
const AFTER_ARTICLE = 0.05;
/** A correction is worth a chip even when it is this much less likely than that the word was meant as typed. */
const NEW_WORD_DOUBT = 0.05;
/** After the space, a correction this much less likely than the best gives its place to a next word. */
const WEAKEST_CORRECTION = 0.004;
/** The marks and the space with which a word has just ended. */
const ENDED_WORD = /[\p{L}\p{M}]((?:\u00a0?[.,?!:;…،؛؟۔।"”»)]+)?)( ?)$/u;

const replacing = (ranked: readonly Ranked[], replaces: number, factor = 1): Scored[] =>
  ranked.map(({ word, score }) => ({ word, score: score * factor, replaces }));

/** A word that neither language has. Until the pack has loaded, there is no telling. */
export function isUnknown(model: Model, written: string, other?: Model): boolean {
  const [word = ''] = wordsOf(written, model.lang);
  if (!model.pack || !isLearnable(word) || /\p{N}/u.test(word)) return false;
  if (knows(model, word) || model.isHeldBack(lowerCase(word, model.lang))) return false;
  const stem = splitElision(word, model.lang)?.rest ?? word.replace(/'s$/, '');
  return !knows(model, stem) && !(other && knows(other, word));
}

export function isSpelledAsKnown(model: Model, word: string): boolean {
  const usual = model.pack?.idsOf(word).map(model.pack.spellingAt).at(0) ?? word;
  return !isUnknown(model, word) && (isCapitalised(word) || !isCapitalised(usual));
}

function afterArticle(model: Model, context: string[], typed: string, lookup: Lookup): Scored[] {
  const { article, rest } = splitElision(typed, model.lang) ?? {};
  if (!article || !rest) return [];
  const found = wordsFor(model, context, rest, lookup, (word) => canFollowArticle(article, word, model.lang));
  const joined = found.map(({ word, score }) => ({ word: article + word, score }));
  return replacing(joined, typed.length, AFTER_ARTICLE);
}

/** Two words, with the space left out or a letter hit in its place: "thankyou", "thankbyou". */
function runTogether(model: Model, context: string[], typed: string, lookup: Lookup): Scored[] {
  const found: Scored[] = [];
  for (let cut = typed.length - 1, splits = 0; cut > 0 && splits < MOST_SPLITS; cut--) {
    const head = typed.slice(0, cut);
    if (!knows(model, head) || model.isHeldBack(lowerCase(head, model.lang))) continue;
    const first = rankAfter(model, context, lookup.leastUses).rank(head);
    const forSpace =
      model.typedLettersOf(typed.slice(cut), lookup.typedLetters).at(0)?.missCosts[' '] ?? COSTS.otherLetter;
    const rests = [COSTS.missingSpace, forSpace]
      .map((cost, skipped) => ({ rest: typed.slice(cut + skipped), factor: first.score * Math.exp(-cost) }))
      .filter(({ rest }) => rest !== '' && beginsAWord(model, rest.slice(0, 2)));
    splits += Math.min(1, rests.length);
    for (const { rest, factor } of rests) {
      const floor = (lookup.floor ?? 0) / factor;
      if (floor > 1) continue;
      const seconds = wordsFor(model, [...context, head], rest, {
        ...lookup,
        count: 1,
        floor,
        joined: true,
        brief: true,
      });
      const pairs = seconds.map(({ word, score }) => ({
        word: `${first.word} ${word}`,
        score: word.length > rest.length + 1 ? score * Math.exp(-COSTS.unfinished) : score,
      }));
      found.push(...replacing(pairs, typed.length, factor));
    }
  }
  return found.sort(byScore).slice(0, 1);
}

/** The word before the one under way, if only a space or a mark has come since. */
function wordBefore(model: Model, before: string) {
  const [, mark = '', space = ''] = ENDED_WORD.exec(before.slice(-8)) ?? [];
  const gap = mark + space;
  if (gap === '') return null;
  const { context, typed: word } = readCaret(model, before.slice(0, -gap.length));
  return word ? { context, word, mark, gap } : null;
}

/**
 * What takes the place of the previous word too: its correction straight after the space, and one word that a
 * stray space or mark has cut in two. A known word is left alone, unless the touch that ended it was near a letter.
 */
function reachingBack(model: Model, typed: string, lookup: Lookup, other?: Model): Scored[] {
  const { before, count, typedLetters } = lookup;
  const previous = wordBefore(model, before.slice(0, before.length - typed.length));
  if (!previous) return [];
  const { context, word, mark, gap } = previous;
  const length = word.length + gap.length;
  const unknown = isUnknown(model, word, other);
  const strayed = Object.entries(model.typedLettersOf(gap + typed, typedLetters)[0].missCosts).some(
    ([meant, cost = Infinity]) => cost < COSTS.pressedLate && /\p{L}/u.test(meant),
  );
  if (!unknown && !strayed) return [];

  const asTyped = unknown ? chanceOfNewWord(word) : rankAfter(model, context).rank(word).score;
  const rejoin = { ...lookup, floor: (lookup.floor ?? 0) * asTyped, brief: true };
  const joined = strayed || typed ? wordsFor(model, context, word + gap + typed, rejoin) : [];
  const found = replacing(
    joined.filter((it) => it.word.length > word.length),
    length + typed.length,
    1 / (asTyped || 1),
  );
  if (!unknown || typed) return found;

  const ended = {
    ...lookup,
    typedLetters: typedLetters?.slice(0, -gap.length),
    whole: true,
    floor: asTyped * NEW_WORD_DOUBT,
  };
  const corrections = [
    ...wordsFor(model, context, word, ended),
    ...runTogether(model, context, word, ended),
  ].sort(byScore);
  const likely = corrections
    .filter(({ score }) => score > corrections[0].score * WEAKEST_CORRECTION)
    .map((it) => ({ ...it, word: it.word + mark }));
  return [
    ...found,
    ...replacing(likely.slice(0, Math.max(1, count - 1)), length, 1 / asTyped / NEW_WORD_DOUBT),
  ];
}

/** Every reading of the letters before the caret, in one ranking: the language model times how well it explains them. */
export function readingsOf(model: Model, context: string[], typed: string, lookup: Lookup, other?: Model) {
  const found = replacing(wordsFor(model, context, typed, lookup), typed.length);
  const rest = { ...lookup, floor: found.at(lookup.count - 1)?.score };
  found.push(...afterArticle(model, context, typed, lookup), ...reachingBack(model, typed, rest, other));
  if (typed && !beginsAWord(model, typed)) {
    found.push(...runTogether(model, context, typed, rest));
    if (other && typed.length >= SHORTEST_FOREIGN && beginsAWord(other, typed)) {
      // What was learned in one language stays in it.
      const foreign = wordsFor(other, context, typed, {
        ...lookup,
        leastUses: Infinity,
        count: 2,
        exact: true,
        joined: true,
      });
      found.push(
        ...replacing(foreign, typed.length, OTHER_LANGUAGE).map((it) => ({ ...it, lang: other.lang })),
      );
    }
  }
  return found.sort(byScore);
}
