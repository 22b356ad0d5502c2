import { isTypedByReading } from '@/lib/languages';
import { lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { exactly, hasWords, narrowEach, oncePerLexicon, type Search, type Span } from '../ranking/lexicon';
import type { Model } from '../ranking/model';
import { rankAfter } from '../ranking/rank';
import { alternativesOf, keyOf } from '../ranking/spelling';
import type { Presses, Query, Resolution } from '../types';
import { wordsBefore } from './caret';
import { likeliestReading } from './convert';

const BEHIND_ITS_RIVALS = 1e-6;

function beginningOf(word: string, letters: number, lang: LanguageTag): string {
  let end = 0;
  while (end < word.length && keyOf(word.slice(0, end), lang).length < letters) end++;
  return word.slice(0, end);
}

const firstLetters = (presses: Presses) => presses.map(([first]) => first).join('');

/** Another press brings a longer word nearer but never a rival, so rivals are sure of half the chips. */
function chipsFrom(likeliest: string[], rivals: string[], count: number): string[] {
  const assured = rivals.slice(0, Math.floor(count / 2));
  const chosen = [...new Set([...assured, ...likeliest])].slice(0, count);
  return [...new Set([...likeliest, ...assured])].filter((word) => chosen.includes(word));
}

export function resolve(model: Model, { before, presses, count }: Query & { presses: Presses }): Resolution {
  const { lang, pack, learned } = model;
  if (isTypedByReading(lang)) {
    const reading = likeliestReading(model, before, presses);
    return { word: null, shown: reading + firstLetters(presses.slice(reading.length)), others: [] };
  }

  const alternatives = alternativesOf(presses, lang);
  // The words that fit no press, one press and so on, for as long as there are any.
  const trailIn = oncePerLexicon((lexicon) => {
    const trail: Span[][] = [];
    for (let spans = [lexicon.all()]; spans.length > 0;) {
      spans = narrowEach(lexicon, spans, alternatives[trail.push(spans) - 1] ?? []);
    }
    return trail;
  });
  const matched = Math.max(trailIn(learned).length, pack ? trailIn(pack).length : 0) - 1;
  const begun: Search = (lexicon) => trailIn(lexicon)[matched] ?? [];
  const whole: Search = (lexicon) =>
    begun(lexicon)
      .map((span) => exactly(lexicon, span))
      .filter(hasWords);

  const ranker = rankAfter(model, wordsBefore(model, before));
  // Each press stands for several letters, so a held-back word waits for them all.
  function weigh(word: string): number {
    const lower = lowerCase(word, lang);
    if (!model.isHeldBack(lower) || learned.usesOf(lower) > 0) return 1;
    return keyOf(word, lang).length > presses.length ? 0 : BEHIND_ITS_RIVALS;
  }
  const best = (search: Search) => ranker.best(search, count + 1, weigh).map((ranked) => ranked.word);
  const likeliest = best(begun);
  const guess = beginningOf(likeliest.at(0) ?? '', matched, lang) + firstLetters(presses.slice(matched));
  if (matched < presses.length) return { word: null, shown: guess, others: [] };

  const [word = null, ...rivals] = best(whole);
  const longer = likeliest.filter((other) => other !== word);
  return { word, shown: word ?? guess, others: chipsFrom(longer, rivals, count) };
}
