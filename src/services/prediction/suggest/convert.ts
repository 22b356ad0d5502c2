import { LANGUAGES } from '@/lib/languages';
import { toKatakana } from '@/lib/text';

import { isMostlyTyped } from '../heldBack';
import { AFTER_SYLLABLE } from '../pack/format';
import { oncePerLexicon } from '../ranking/lexicon';
import type { Model } from '../ranking/model';
import { byScore, distinct, rankAfter, type Ranked, type Ranker } from '../ranking/rank';
import { agreementWith, alternativesOf, type Weigh } from '../ranking/spelling';
import type { Candidate, Presses, Query } from '../types';
import { wordsBefore } from './caret';
import { walkKana, walkPinyin } from './readings';

/** Of a longer reading, the rest waits until this much has been chosen. */
const LONGEST_READING = 40;
const PHRASES_KEPT = 2;
/** A second way to read a phrase is worth a chip only if it is at least this likely beside the first. */
const RUNNER_UP = 0.05;
/** A phrase is given up once a next word this likely could not make it the runner-up. */
const LIKELIEST_NEXT = 0.3;
/** It is also given up when it is only this likely beside one that has read as far or further. */
const LEFT_BEHIND = 0.01;
const MOST_COMPLETIONS = 8;
/** How much less likely a word is when only its beginning has been typed. */
const COMPLETION = 0.3;

interface Phrase {
  words: string[];
  reading: string;
  score: number;
}

/** The words inside a reading, by the letters at which they start and end. */
interface Lattice {
  length: number;
  /** The farthest first, since a whole phrase rules many shorter words out. */
  endsFrom(start: number): number[];
  wordsBetween(ranker: Ranker, start: number, end: number, count: number, floor?: number): Ranked[];
}

/** The likeliest runs of words that use the whole reading, given the single words that do. */
function phrasesFor(model: Model, context: string[], singles: Ranked[], lattice: Lattice): Ranked[] {
  const { length, endsFrom, wordsBetween } = lattice;
  const endingAt = Array.from({ length: length + 1 }, (): Phrase[] => []);
  const bestAt = (end: number) => endingAt[end].sort(byScore).slice(0, PHRASES_KEPT);
  const leads: boolean[] = [];
  const leadsToTheEnd = (at: number): boolean =>
    (leads[at] ??= at === length || endsFrom(at).some(leadsToTheEnd));
  /** At each letter, the best score of any phrase that has read that far. */
  const leading = new Array<number>(length + 1).fill(0);
  const neededAt = (end: number) =>
    end === length
      ? RUNNER_UP * leading[length]
      : Math.max((RUNNER_UP * leading[length]) / LIKELIEST_NEXT, LEFT_BEHIND * leading[end]);

  endingAt[0].push({ words: [], reading: '', score: 1 });
  for (let start = 0; start < length; start++) {
    for (const { words, reading, score } of bestAt(start)) {
      if (score < neededAt(start)) continue;
      const ranker = rankAfter(model, [...context, ...words]);
      for (const end of endsFrom(start)) {
        const floor = neededAt(end) / score;
        const found =
          end - start === length ? singles : wordsBetween(ranker, start, end, PHRASES_KEPT, floor);
        if (found.length === 0 || !leadsToTheEnd(end)) continue;
        for (let at = start + 1; at <= end; at++) leading[at] = Math.max(leading[at], score * found[0].score);
        for (const next of found) {
          endingAt[end].push({
            words: [...words, next.word],
            reading: reading + next.reading,
            score: score * next.score,
          });
        }
      }
    }
  }
  return bestAt(length)
    .filter(({ score }, _, [best]) => score >= RUNNER_UP * best.score)
    .map(({ words, ...phrase }) => ({ ...phrase, word: words.join('') }));
}

type ReadingQuery = Query & { reading: string | Presses };
type Conversion = Omit<Ranked, 'score'> & { consumes: number };

function conversionsOf(model: Model, query: ReadingQuery): Conversion[] {
  const { lang, pack, learned } = model;
  const { count } = query;
  const reading = query.reading.slice(0, LONGEST_READING);
  const steps = alternativesOf(reading, lang);
  const { length } = steps;
  if (length === 0) return [];

  const isKana = LANGUAGES[lang].inputMethod === 'kana';
  const kana = isKana && typeof reading === 'string' ? reading : '';
  const walk = isKana ? walkKana : walkPinyin;
  const reachFrom = steps.map((_, start) => oncePerLexicon((lexicon) => walk(lexicon, steps.slice(start))));
  function endsFrom(start: number) {
    const ends = new Set<number>();
    for (const lexicon of pack ? [pack, learned] : [learned])
      reachFrom[start](lexicon).whole.forEach((spans, used) => spans.length > 0 && ends.add(start + used));
    return [...ends].sort((a, b) => b - a);
  }
  function weighBetween(start: number, end: number): Weigh {
    const agreement = agreementWith(kana.slice(start, end), lang);
    return (word, read = word) => {
      const waits = model.isHeldBack(word) && learned.usesOf(word) === 0;
      if (waits && !isMostlyTyped(end - start, read.replaceAll(AFTER_SYLLABLE, '').length)) return 0;
      return agreement?.(word, read) ?? 1;
    };
  }
  const wordsBetween: Lattice['wordsBetween'] = (ranker, start, end, most, floor) =>
    ranker.best(
      (lexicon) => reachFrom[start](lexicon).whole[end - start] ?? [],
      most,
      weighBetween(start, end),
      floor,
    );

  const context = wordsBefore(model, query.before);
  const ranker = rankAfter(model, context);
  const singles = wordsBetween(ranker, 0, length, count);
  const needed = (singles.at(count - 1)?.score ?? 0) / COMPLETION;
  const completions = ranker
    .best((lexicon) => reachFrom[0](lexicon).longer(), MOST_COMPLETIONS, weighBetween(0, length), needed)
    .map(({ word, score }) => ({ word, score: score * COMPLETION }));
  const phrases = phrasesFor(model, context, singles, { length, endsFrom, wordsBetween });
  const entire = [...singles, ...phrases, ...completions].sort(byScore);
  // Any word can be written in kana, so a name that no pack knows is never out of reach.
  const plain = kana ? [{ word: kana }, { word: toKatakana(kana) }] : [];

  const found: Conversion[] = [...entire, ...plain].map((option) => ({ ...option, consumes: length }));
  for (let end = length - 1; end > 0 && distinct(found).length < count; end--) {
    found.push(...wordsBetween(ranker, 0, end, count).map((option) => ({ ...option, consumes: end })));
  }
  return distinct(found).slice(0, count);
}

export const convert = (model: Model, query: ReadingQuery): Candidate[] =>
  conversionsOf(model, query).map(({ word, consumes }) => ({ text: word, consumes }));

/** The pinyin or kana that ten-key presses most likely begin with. */
export function likeliestReading(model: Model, before: string, presses: Presses): string {
  const best = conversionsOf(model, { lang: model.lang, before, count: 1, reading: presses }).at(0);
  return best?.reading?.replaceAll(AFTER_SYLLABLE, '').slice(0, best.consumes) ?? '';
}
