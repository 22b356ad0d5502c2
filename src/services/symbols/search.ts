import { searchFold, searchTermsOf } from '@/lib/text';

import { idsOf, type CataloguePack, type KeywordPack } from './packs';

export interface SymbolEntry {
  id: string;
  name: string;
  /** The core and care words that it stands for. These, and all below, are folded and have a space on both sides. */
  meanings: string[];
  names: string[];
  keywords: string;
}

const padded = (text: string) => searchFold(` ${text} `);

/** Names come from the first language. Searching uses them all. */
export const entriesOf = (catalogue: CataloguePack, languages: readonly KeywordPack[]): SymbolEntry[] =>
  idsOf(catalogue).map((id, index) => ({
    id,
    name: languages[0][index][0],
    meanings: languages.flatMap((pack) => pack[index][2] ?? []).map(padded),
    names: languages.map((pack) => padded(pack[index][0])),
    keywords: padded(languages.flatMap((pack) => pack[index].flat()).join(' ')),
  }));

/** One or two letters of an alphabet are inside hundreds of keywords, so they must be a whole one or begin a name. */
const TOO_SHORT = /^\p{Ll}{1,2}$/u;

/** Best first: the very word, the very name, whole words, then beginnings, so "tea" puts the pot before the teacher. */
export function searchSymbols(entries: readonly SymbolEntry[], query: string): SymbolEntry[] {
  const terms = searchTermsOf(query);
  const whole = padded(query);
  const has = ({ names, keywords }: SymbolEntry, term: string) =>
    TOO_SHORT.test(term)
      ? keywords.includes(` ${term} `) || names.some((name) => name.includes(` ${term}`))
      : keywords.includes(term);
  const rankOf = ({ meanings, names, keywords }: SymbolEntry) =>
    [
      meanings.includes(whole) && names.includes(whole),
      meanings.includes(whole) || names.includes(whole),
      [...names, ...meanings].some((name) => name.includes(whole)),
      terms.every((term) => keywords.includes(` ${term} `)),
      names.some((name) => name.startsWith(whole.trimEnd())),
      terms.every((term) => keywords.includes(` ${term}`)),
      true,
    ].indexOf(true);
  return entries
    .filter((entry) => terms.every((term) => has(entry, term)))
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}
