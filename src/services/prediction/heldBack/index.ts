import { lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import sensitive from './sensitive.json';
import swearing from './swearing.json';

/** Each list has words between spaces, in which * stands for any letters. */
function matcher(lists: Record<LanguageTag | 'any', string>[], lang: LanguageTag) {
  const options = lists
    .flatMap((list) => [list.any, list[lang]])
    .join(' ')
    .normalize('NFC')
    .replaceAll('*', '.*')
    .replaceAll(' ', '|');
  const listed = new RegExp(`(?:^|')(?:${options})(?:$|')`, 'u');
  return (word: string) => listed.test(lowerCase(word, lang));
}

/** Swearing and slurs, which a pack leaves out. They can still be typed, spoken and learned. */
export const swearingIn = (lang: LanguageTag) => matcher([swearing], lang);

/**
 * Swearing, and the sexual, violent and insulting words that a pack keeps because people need them. A missed
 * touch must not say one in the user's name, so none comes as a correction or in the row of next words.
 */
export const heldBackIn = (lang: LanguageTag) => matcher([swearing, sensitive], lang);
