import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import { lettersOf, punctuationOf } from '../alphabets';
import { backspaceKey, moreKeys, MOST_ROWS, numbersKey, spaceKey, textKey } from './keys';
import { sideLayers } from './sideLayers';
import type { Key, Layout } from './types';

const FEWEST_COLUMNS = 6;
const BACKSPACE_ROW = 2;

/** The keys that the scanning order ranks. */
export const scanLetters = (lang: LanguageTag): string[] => [...lettersOf(lang).main, ' '];

/**
 * The keys that are typed most stand where a row-column scan gets soonest: a key costs its row plus its
 * column. Whatever `order` lacks follows it alphabetically, so every letter is there even without a pack.
 */
export function frequencyLayout(lang: LanguageTag, order: readonly string[]): Layout {
  const letters = scanLetters(lang);
  const { stop, question, comma, exclamation } = punctuationOf(lang);
  const layerKeys = [...moreKeys(lang), numbersKey()];
  const count = letters.length + layerKeys.length + 1;
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(count / MOST_ROWS));

  const rows = Array.from({ length: Math.ceil(count / columns) }, () => new Array<Key>(columns));
  rows[BACKSPACE_ROW][columns - 1] = backspaceKey();
  rows[rows.length - 1].splice(-layerKeys.length, layerKeys.length, ...layerKeys);

  // Punctuation takes whatever cells the letters leave.
  const ranked = order.filter((letter) => letters.includes(letter));
  const queue = [
    ...new Set([...ranked, ...letters, stop, question, comma, exclamation, '-', ':', '"', '/', '%']),
  ];
  for (let cost = 0; cost < rows.length + columns; cost++) {
    rows.forEach((row, index) => {
      const column = cost - index;
      if (column < 0 || column >= columns || row[column]) return;
      const [text] = queue.splice(0, 1);
      row[column] = text === ' ' ? spaceKey() : textKey(text, lang);
    });
  }
  if (LANGUAGES[lang].direction === 'rtl') rows.forEach((row) => row.reverse());
  return { ...sideLayers(lang, true), letters: rows };
}
