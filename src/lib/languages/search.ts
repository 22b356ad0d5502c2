import type { LanguageTag } from '@/types/enums';

import { searchFold, searchTermsOf } from '../text/folding';
import inEnglish from './names/en.json';
import { LANGUAGES } from './table';

/** What people also call these, besides Unicode's names. */
const OTHER_NAMES: Partial<Record<LanguageTag, string>> = {
  bn: 'Bengali',
  ca: 'Valencian Valencià',
  es: 'Castilian Castellano',
  fa: 'Farsi Parsi Dari دری',
  id: 'Bahasa',
  ja: 'Nihongo',
  ko: 'Hangul 한글',
  ms: 'Bahasa Malaysian',
  nb: 'Norsk Nynorsk',
  nl: 'Flemish Vlaams',
  pa: 'Panjabi Gurmukhi',
  pt: 'Brazilian Brasileiro',
  ro: 'Moldovan',
  sk: 'Slovakian',
  zh: 'Mandarin Putonghua Zhongwen Cantonese 普通话 汉语 漢語 國語 华语',
};

/** All that a language is searched by. A helper may know only its English name, whatever the menus are in. */
export const searchNamesOf = (lang: LanguageTag, translated: string) =>
  [LANGUAGES[lang].ownName, translated, inEnglish[lang], OTHER_NAMES[lang]].join(' ');

/** The items whose names hold every word of the query. Those in which each begins a word come first. */
export function searchByName<Item>(items: readonly Item[], query: string, namesOf: (item: Item) => string) {
  const terms = searchTermsOf(query);
  if (terms.length === 0) return items;
  const named = items.map((item) => ({ item, names: ` ${searchFold(namesOf(item))}` }));
  const matching = (before: string) =>
    named.filter(({ names }) => terms.every((term) => names.includes(before + term)));
  return [...new Set([...matching(' '), ...matching('')])].map(({ item }) => item);
}
