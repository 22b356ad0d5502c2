import { clamp } from '@/lib/clamp';
import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import { ALPHABETS, distinctKeys, FOREIGN_LETTERS, lettersOf, punctuationOf, QWERTY } from '../alphabets';
import type { Keystroke } from '../message/types';
import {
  backspaceKey,
  grid,
  layerKey,
  lettersKey,
  MOST_ROWS,
  numbersKey,
  shiftKey,
  spaceKey,
  textKey,
  textKeys,
} from './keys';
import type { Key, Layer, Layout } from './types';

export const DIGITS = '1234567890';
const COMMON_SYMBOLS = `-/:;()&@"%'`;
/** With the common ones, all of ASCII, so that any password can be typed. */
const RARE_SYMBOLS = '+=*#_£$€¥°[]{}<>\\|~^`–—…«»„“”.,?!¿¡\n';

/** Keys above a bottom row that leads back to the letters. */
function sideLayer(lang: LanguageTag, rows: Layer, ways: Key[] = []): Layer {
  return [...rows, [lettersKey(lang, 1.5), ...ways, spaceKey(7 - 1.5 * ways.length), backspaceKey(1.5)]];
}

/** A layer of letters, which is left as soon as one has been chosen. */
function pickOne(lang: LanguageTag, letters: Iterable<string>): Layer {
  const keys = textKeys(letters, lang, 'home');
  const columns = clamp(Math.ceil(keys.length / 3), 3, 8);
  return sideLayer(lang, grid(keys, columns, MOST_ROWS - 1), LANGUAGES[lang].cased ? [shiftKey(1.5)] : []);
}

/** Latin letters for a language that is written otherwise: names, addresses, passwords and romaji. */
export function latinLayer(lang: LanguageTag, latin: Keystroke['latin'], wide: boolean): Layer {
  const keysOf = (texts: Iterable<string>) =>
    Array.from(texts, (text): Key => ({ ...textKey(text, lang), edit: { type: 'key', text, latin } }));
  const { comma, stop } = punctuationOf(lang);
  const marks = latin === 'romaji' ? comma + stop : '@.';
  const bottom = [numbersKey(1.5), lettersKey(lang, 2, 'letters'), spaceKey(4.5), ...textKeys(marks, lang)];
  if (wide) return [...grid([...keysOf(distinctKeys(QWERTY).sort()), shiftKey(), backspaceKey()], 7), bottom];

  const [top, middle, low] = QWERTY.split(' ').map(keysOf);
  return [top, [...middle, ...keysOf('-')], [shiftKey(1.5), ...low, backspaceKey(1.5)], bottom];
}

function numberRows(lang: LanguageTag, wide: boolean): Layer {
  const { comma, stop, question, exclamation, own } = punctuationOf(lang);
  const ending = stop + question + comma + exclamation;
  const endings = textKeys(ending, lang, 'home');
  const others = distinctKeys(COMMON_SYMBOLS + own)
    .filter((symbol) => !ending.includes(symbol))
    .map((symbol) => textKey(symbol, lang, /['¿¡]/.test(symbol) ? 'home' : undefined));
  const digits = textKeys((ALPHABETS[lang].digits ?? '') + DIGITS, lang);
  // What ends a sentence is wanted most, so a scan meets it first.
  if (wide) return grid([...endings, ...digits, ...others], 7, MOST_ROWS - 1);
  return [...grid(digits, 10), ...grid([...others, ...endings], 10)];
}

/** Every layer but the first. `wide` keeps to fewer, wider keys. */
export function sideLayers(lang: LanguageTag, wide: boolean): Layout {
  const { script, cased } = LANGUAGES[lang];
  const { more } = lettersOf(lang);
  const numbers = numberRows(lang, wide);
  const taken = numbers.flat().map((key) => key.id);
  const rare = [...RARE_SYMBOLS].filter((symbol) => !taken.includes(symbol));
  const ways = [
    layerKey('symbols', '#+=', 'symbols', 1.5),
    script === 'Latn'
      ? layerKey('accents', 'àé', 'moreLetters', 1.5)
      : layerKey('latin', 'ABC', 'latin', 1.5),
    // The scanning order has no room for Shift among its letters.
    ...(wide && cased ? [{ ...shiftKey(1.5), to: 'home' as const }] : []),
  ];

  return {
    numbers: sideLayer(lang, numbers, ways),
    symbols: sideLayer(lang, grid(textKeys(rare, lang), wide ? 8 : 10), [numbersKey(1.5)]),
    ...(script === 'Latn'
      ? { accents: pickOne(lang, FOREIGN_LETTERS) }
      : { latin: latinLayer(lang, 'literal', wide) }),
    ...(more.length > 0 && { more: pickOne(lang, more) }),
  };
}
