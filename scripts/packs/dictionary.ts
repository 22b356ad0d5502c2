import nspell from 'nspell';

import type { LanguageTag } from '@/types/enums';

export interface Dictionary {
  accepts(word: string): boolean;
  /** Whether it is a headword with these very capitals, as "Monday" is and "Hello" is not. */
  lists(word: string): boolean;
}

/** In the dictionary, but nearly always a contraction that lost its apostrophe, or a stray letter. */
const ENGLISH_TYPOS =
  /^(?:cant|wont|whats|wheres|whens|hows|whos|hes|shes|im|ive|dont|alot|ur|da|pu|[b-hj-z])$/i;
/** Also in it: rare words that are far more often a typo, Roman numerals, and scraps with no vowel. */
const ENGLISH_SCRAPS =
  /^(?:abut|fro|wold|wen|sate|loosing|hep|hap|ope|dun|ans|ea|es|ii+|(?!(?:[cpkm]m|[km]g|ml|mph|hmm|shh)$)[b-df-hj-np-tv-xz]{2,3})$/;

/** Only English has one, American and British together, because most of its text is unedited chat. */
export async function dictionaryFor(lang: LanguageTag): Promise<Dictionary | undefined> {
  if (lang !== 'en') return undefined;
  const modules = await Promise.all([import('dictionary-en'), import('dictionary-en-gb')]);
  const files = modules.map(({ default: { aff, dic } }) => ({
    aff: Buffer.from(aff),
    dic: Buffer.from(dic),
  }));
  const checkers = files.map(({ aff, dic }) => nspell(aff, dic));
  const headwords = new Set(files.flatMap(({ dic }) => dic.toString().match(/^[^/\n]+/gm) ?? []));
  return {
    accepts: (word) =>
      !ENGLISH_TYPOS.test(word) &&
      !ENGLISH_SCRAPS.test(word) &&
      word !== 'i' &&
      checkers.some((it) => it.correct(word)),
    lists: (word) => headwords.has(word),
  };
}
