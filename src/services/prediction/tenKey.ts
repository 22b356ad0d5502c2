import type { LanguageTag } from '@/types/enums';

import { wordsBefore } from './caret';
import { exactly, hasWords, narrowEach, type Lexicon } from './lexicon';
import { rankAfter, type Model } from './model';
import { keyOf } from './spelling';
import type { Presses, Query, Resolution } from './types';

/** What each press may add to a word's key. */
export const alternativesOf = (presses: Presses | string, lang: LanguageTag): string[][] =>
  Array.from(presses, (letters) => [...new Set(Array.from(letters, (letter) => keyOf(letter, lang)))]);

/** Walks each lexicon once, however many searches use the result. */
export function oncePerLexicon<Result>(walk: (lexicon: Lexicon) => Result): (lexicon: Lexicon) => Result {
  const results = new Map<Lexicon, Result>();
  return (lexicon) => {
    const result = results.get(lexicon) ?? walk(lexicon);
    results.set(lexicon, result);
    return result;
  };
}

function beginningOf(word: string, letters: number, lang: LanguageTag): string {
  let end = 1;
  while (end < word.length && keyOf(word.slice(0, end), lang).length < letters) end++;
  return word.slice(0, end);
}

export function resolve(model: Model, { before, presses, count }: Query & { presses: Presses }): Resolution {
  const ranker = rankAfter(model, wordsBefore(model, before));
  const alternatives = alternativesOf(presses, model.lang);
  const begun = oncePerLexicon((lexicon) =>
    alternatives.reduce((spans, letters) => narrowEach(lexicon, spans, letters), [lexicon.all()]),
  );
  const whole = ranker.best(
    (lexicon) =>
      begun(lexicon)
        .map((span) => exactly(lexicon, span))
        .filter(hasWords),
    count + 1,
  );
  const [word = null, ...rivals] = whole.map((ranked) => ranked.word);
  const likeliest = ranker
    .best(begun, count + 1)
    .map((ranked) => ranked.word)
    .filter((other) => other !== word);

  // Another press brings a longer word nearer but never a rival, so rivals are sure of some slots.
  const assured = rivals.slice(0, Math.floor(count / 2));
  const rest = likeliest.filter((other) => !assured.includes(other)).slice(0, count - assured.length);
  const others = [...new Set([...likeliest, ...assured])].filter(
    (it) => assured.includes(it) || rest.includes(it),
  );

  const longer = likeliest.at(0);
  const guess = longer
    ? beginningOf(longer, presses.length, model.lang)
    : presses.map(([first]) => first).join('');
  return { word, shown: presses.length === 0 ? '' : (word ?? guess), others };
}
