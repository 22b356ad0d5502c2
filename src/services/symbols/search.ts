import { searchFold, searchTermsOf } from '@/lib/text';

import { SYMBOL_GROUPS, type CataloguePack, type KeywordPack, type SymbolGroup } from './packs';

export interface SymbolEntry {
  id: string;
  group: SymbolGroup;
  name: string;
  /** Its names in each language, folded, and then all its words. Each has a space on both sides. */
  names: string[];
  words: string;
}

const padded = (text: string) => searchFold(` ${text} `);

/** Names come from the first language. Searching uses them all. */
export const entriesOf = (catalogue: CataloguePack, languages: readonly KeywordPack[]): SymbolEntry[] =>
  SYMBOL_GROUPS.flatMap((group) => catalogue[group].map((id) => ({ id, group }))).map((symbol, index) => ({
    ...symbol,
    name: languages[0][index][0],
    names: languages.map((pack) => padded(pack[index][0])),
    words: padded(languages.flatMap((pack) => pack[index]).join(' ')),
  }));

/** Best first: the very name, then whole words, then beginnings, so "tea" puts the cup before the teacher. */
export function searchSymbols(entries: readonly SymbolEntry[], query: string): SymbolEntry[] {
  const terms = searchTermsOf(query);
  const whole = padded(query);
  const rankOf = ({ names, words }: SymbolEntry) =>
    [
      names.includes(whole),
      names.some((name) => name.includes(whole)),
      terms.every((term) => words.includes(` ${term} `)),
      terms.every((term) => words.includes(` ${term}`)),
      true,
    ].indexOf(true);
  return entries
    .filter(({ words }) => terms.every((term) => words.includes(term)))
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}
