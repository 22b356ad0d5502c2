import { join } from 'node:path';

import { swearingIn } from '@/services/prediction/heldBack';
import type { LanguageTag } from '@/types/enums';

import { withCompounds } from './compounds';
import { readLines, tokeniseTexts, type Texts } from './corpus';
import { dictionaryFor } from './dictionary';
import { encodeWords, fitToBudget } from './encode';
import { withEndings } from './endings';
import { estimate } from './estimate';
import { corpusWordsIn, withWholeNames } from './names';
import { pruner } from './prune';
import { splitterFor } from './splitters';
import { tabulate } from './table';
import { withVocabulary } from './vocabulary';

/** Tatoeba's, as English writes them. A folder lists its own language's forms in `stock-names.list`. */
// prettier-ignore
const STOCK_NAMES = [
  'Tom', 'Mary', 'John', 'Alice', 'Linda', 'Sami', 'Layla', 'Fadil', 'Dania', 'Ziri', 'Rima', 'Skura', 'Nuja',
  'Yanni', 'Mennad', 'Baya', 'Boston', 'Tatoeba',
];

export const stockNamesIn = (folder: string) => [
  ...STOCK_NAMES,
  ...readLines(join(folder, 'stock-names.list')),
];

interface Order {
  lang: LanguageTag;
  texts: Texts;
  stockNames: readonly string[];
  /** The most bytes that the words and n-grams may take. */
  budget: number;
}

export async function buildPack({ lang, texts, stockNames, budget }: Order): Promise<Uint8Array> {
  const splitter = await splitterFor(lang);
  const tokenised = tokeniseTexts(withWholeNames(texts, lang), lang, splitter?.segment);
  const corpus = withVocabulary(splitter ? withCompounds(tokenised) : tokenised, {
    lang,
    stockNames: new Set(stockNames),
    isCorpusWord: corpusWordsIn(lang),
    isHeldBack: swearingIn(lang),
    dictionary: await dictionaryFor(lang),
    essentials: splitter?.essentials,
  });
  const table = tabulate(corpus);
  const file = fitToBudget(
    encodeWords(corpus.words.slice(0, -1)),
    pruner(table, estimate(corpus, table)),
    budget,
  );
  return withEndings(file, texts, lang);
}
