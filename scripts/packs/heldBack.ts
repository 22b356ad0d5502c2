import { lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import patterns from './heldBack.json';

/**
 * Swearing and slurs, which a pack leaves out. They can still be typed, spoken and learned. The plain
 * words for the body and its functions are not among them, because care is spoken of in those words.
 */
export function heldBackIn(lang: LanguageTag): (word: string) => boolean {
  const options = `${patterns.any} ${patterns[lang]}`
    .normalize('NFC')
    .replaceAll('*', '.*')
    .replaceAll(' ', '|');
  const listed = new RegExp(`(?:^|')(?:${options})(?:$|')`, 'u');
  return (word) => listed.test(lowerCase(word, lang));
}
