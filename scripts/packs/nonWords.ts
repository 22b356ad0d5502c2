import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import type { Corpus } from './corpus';
import type { Usage } from './spellings';

/** A letter that only ends words shows a lost space, and one that begins none shows a stray space. */
const MISPLACED: Partial<Record<LanguageTag, RegExp>> = {
  ar: /[ةى]\p{L}|^[ءةىؤئ]/u,
  el: /ς\p{L}/u,
  he: /[ךםןףץ]\p{L}/u,
  ta: /^[ஙணழளறன]/u,
  ur: /[ےں]\p{L}|^[ےںھئء]/u,
};

/**
 * A rare word is taken for two when they are written apart `timesApart` as often. In Arabic script a lost space
 * hardly shows, so less evidence will do.
 */
const limitsFor = (lang: LanguageTag) =>
  LANGUAGES[lang].script === 'Arab'
    ? { mostUses: 5, shortestPart: 2, timesApart: 2 }
    : { mostUses: 2, shortestPart: 3, timesApart: 10 };

/** Words that were run together, and pieces of words. `usages` has one for each token id. */
export function nonWordsIn({ tokens }: Corpus, usages: Usage[], lang: LanguageTag): Set<Usage> {
  if (!LANGUAGES[lang].spaced) return new Set();
  const { mostUses, shortestPart, timesApart } = limitsFor(lang);
  const rare = new Map(usages.filter(({ count }) => count <= mostUses).map((it) => [it.lower, it]));
  const found = new Set(usages.filter(({ lower }) => MISPLACED[lang]?.test(lower)));
  const apart = new Map<Usage, number>();
  for (let position = 1; position < tokens.length; position++) {
    const [first, second] = [usages[tokens[position - 1]].lower, usages[tokens[position]].lower];
    const joined = Math.min(first.length, second.length) >= shortestPart && rare.get(first + second);
    if (joined) apart.set(joined, (apart.get(joined) ?? 0) + 1);
  }
  for (const [usage, times] of apart) if (times >= timesApart * usage.count) found.add(usage);
  return found;
}
