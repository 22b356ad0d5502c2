import { millisecondsInWeek } from 'date-fns/constants';

import type { SentenceRow } from '@/db/repos/history';
import { fold, searchFold } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

/** A longer message could not be read in its slot before it is chosen. */
const MAX_SUGGESTION = 160;

/** A use counts half after a week, and a third after two. */
const merit = (uses: number, ageMs: number) => uses / (1 + Math.max(0, ageMs) / millisecondsInWeek);

/** Picks the one earlier message or saved phrase that is most likely to be what is being typed. */
export function createSuggester() {
  const phraseFolds = new WeakMap<Phrase, string>();

  function foldOf(phrase: Phrase) {
    let folded = phraseFolds.get(phrase);
    if (folded === undefined) phraseFolds.set(phrase, (folded = searchFold(phrase.text.trim())));
    return folded;
  }

  return (
    typed: string,
    lang: LanguageTag,
    said: readonly SentenceRow[],
    phrases: Iterable<Phrase>,
    now: number,
  ) => {
    const loose = searchFold(typed);
    // The stored fold drops every accent, but in Swedish, say, "a" is no way to start "är".
    const ownFold = (text: string) => fold(text, lang).replace(/\s+/g, ' ');
    const exact = ownFold(typed);
    let best = null as string | null;
    let bestMerit = 0;

    function consider(text: string, folded: string, score: number) {
      if (score <= bestMerit || text.length > MAX_SUGGESTION) return;
      // Adding only a full stop saves nothing.
      if (!/[\p{L}\p{N}]/u.test(folded.slice(loose.length)) || !ownFold(text).startsWith(exact)) return;
      best = text;
      bestMerit = score;
    }

    for (const row of said) {
      if (!row[1].startsWith(loose)) continue;
      const [text, folded, rowLang, uses, lastAt] = row;
      if (rowLang === lang) consider(text, folded, merit(uses, now - lastAt));
    }
    for (const phrase of phrases) {
      if (phrase.deleted || phrase.opensOnly || phrase.lang !== lang || !foldOf(phrase).startsWith(loose))
        continue;
      // A phrase has no time of last use, and was saved so that it would not fade.
      consider(phrase.text.trim(), foldOf(phrase), merit(phrase.useCount + 1, millisecondsInWeek));
    }
    return best;
  };
}
