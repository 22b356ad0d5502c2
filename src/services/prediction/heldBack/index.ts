import { lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import sensitive from './sensitive.json';
import swearing from './swearing.json';

/** Letters that are written as part of the next word: "and", "the", "to", "that". */
const PREFIXES: Partial<Record<LanguageTag, string>> = {
  ar: '[وف]?(?:[بك]?ال|لل|[بلس])?',
  he: 'ו?(?:ש|כש)?[בלה]?',
};

/** Each entry is a regular expression, in which * stands for any letters. */
export const patternOf = (entries: readonly string[]) =>
  `(?:${entries.join('|').normalize('NFC').replaceAll('*', '.*').replaceAll('(', '(?:')})`;

/** Whether a word, or its part beside an apostrophe, is in a list of entries between spaces. `!` marks an exception. */
export function listedIn(list: string, prefix = '') {
  const entries = list.split(' ');
  const exceptions = entries.filter((entry) => entry.startsWith('!')).map((entry) => entry.slice(1));
  const [listed, excepted] = [entries, exceptions].map(
    (some) => new RegExp(`(?:^|')${prefix}${patternOf(some)}(?:$|')`, 'u'),
  );
  return (word: string) => listed.test(word) && !(exceptions.length > 0 && excepted.test(word));
}

/** Swearing and slurs, which a pack leaves out. They can still be typed, spoken and learned. */
export function swearingIn(lang: LanguageTag) {
  const isListed = listedIn(`${swearing.any} ${swearing[lang]}`);
  return (word: string) => isListed(lowerCase(word, lang));
}

/**
 * Swearing, and the sexual, violent and insulting words that a pack keeps because people need them. A missed
 * touch must not say one in the user's name, so none comes as a correction or in the row of next words.
 */
export function heldBackIn(lang: LanguageTag) {
  const isSwearing = swearingIn(lang);
  const isSensitive = listedIn(`${sensitive.any} ${sensitive[lang]}`, PREFIXES[lang]);
  return (word: string) => isSensitive(lowerCase(word, lang)) || isSwearing(word);
}

/** Words that are harmless but for the one before, as in "shut up". The list joins each such pair with `_`. */
export function heldBackAfterIn(lang: LanguageTag) {
  const pairs = sensitive[lang]
    .split(' ')
    .filter((entry) => entry.includes('_'))
    .map((entry) => entry.split('_').map((part) => listedIn(part)));
  return (previous: string) => {
    const lower = lowerCase(previous, lang);
    const begun = pairs.filter(([isFirst]) => isFirst(lower));
    return (word: string) => begun.some(([, isSecond]) => isSecond(word));
  };
}

const FEWEST_LETTERS = 3;

/** Whether so many of a held-back word's letters are typed that it must be the one that is meant. */
export const isMostlyTyped = (typed: number, letters: number) =>
  typed >= Math.min(letters, Math.max(FEWEST_LETTERS, (2 * letters) / 3));
