import { LANGUAGES } from '@/lib/languages';
import { listedIn, patternOf } from '@/services/prediction/heldBack';
import { UNKNOWN_WORD } from '@/services/prediction/pack/format';
import { spellingIn } from '@/services/prediction/pack/vocabulary';
import type { LanguageTag } from '@/types/enums';

import { tokensOf, type Corpus, type Texts } from './corpus';
import corpusWords from './corpusWords.json';

/** Real words that Tatoeba's most prolific writers use far more than anyone else. */
const HOBBY_HORSES = /^(?:Algeria|Algiers|Australia$)/;
const KATAKANA = '[ァ-ヺー]';

const lists: Partial<Record<LanguageTag, string>> = corpusWords;

/** The characters, products and pet subjects of the sources. `translated` has the names that came from English. */
export const corpusWordsIn = (lang: LanguageTag) =>
  listedIn([corpusWords.any, lang !== 'en' && corpusWords.translated, lists[lang]].filter(Boolean).join(' '));

/** A splitter would cut a name into harmless-looking pieces, so each is first swapped for one that stays whole. */
export function withWholeNames(texts: Texts, lang: LanguageTag): Texts {
  const list = lists[lang];
  if (LANGUAGES[lang].spaced || !list) return texts;
  const names = new RegExp(`(?<!${KATAKANA})${patternOf(list.split(' '))}(?!${KATAKANA})`, 'gu');
  return new Map(
    Array.from(texts, ([source, lines]) => [source, lines.map((line) => line.replace(names, 'Ziri'))]),
  );
}

export const isStockName = (word: string, names: Set<string>) =>
  names.has(word) || names.has(word.replace(/'.*/, ''));

/** Elsewhere the same letters may be a real word, as "tom" is in Swedish. */
export function maskStockNames(corpus: Corpus, stockNames: Set<string>): Corpus {
  const masked = { ...corpus, tokens: corpus.tokens.slice() };
  const isName = corpus.words
    .map(spellingIn)
    .map((word) => isStockName(word, stockNames) || HOBBY_HORSES.test(word));
  for (const source of corpus.sources.filter(({ name }) => name.startsWith('tatoeba'))) {
    const tokens = tokensOf(masked, source);
    tokens.set(tokens.map((id) => (isName[id] ? UNKNOWN_WORD : id)));
  }
  return masked;
}
