import { clamp } from '@/lib/clamp';
import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import { ALPHABETS, lettersOf, punctuationOf } from '../alphabets';
import {
  backspaceKey,
  lettersKey,
  layerKey,
  moreKeys,
  MOST_ROWS,
  numbersKey,
  shiftKey,
  spaceKey,
  textKey,
  textKeys,
} from './keys';
import { latinLayer, sideLayers } from './sideLayers';
import type { Key, Layer, Layout } from './types';

/** `lead` stands between the numbers key and the space bar. Without it, the comma does. */
function bottomRow(lang: LanguageTag, lead: Key[], end: Key[] = [], markWidth = 1): Key[] {
  const { comma, stop, question } = punctuationOf(lang);
  const mark = (text: string) => ({ ...textKey(text, lang), width: markWidth });
  const left = [numbersKey(1.5), ...(lead.length > 0 ? lead : [mark(comma)])];
  const right = [mark(stop), mark(question), ...end];
  const taken = [...left, ...right].reduce((sum, key) => sum + key.width, 0);
  return [...left, spaceKey(10 - taken), ...right];
}

/** Puts Backspace at the end of the last row and `corner` at its start, as wide as the row has room for. */
function withCorners(rows: Layer, corner?: Key): Layer {
  const last = rows[rows.length - 1];
  const spare = Math.max(...rows.map((row) => row.length)) - last.length;
  const width = clamp(spare / (corner ? 2 : 1), last.length < 10 ? 1.2 : 1, 2);
  return [...rows.slice(0, -1), [...(corner ? [{ ...corner, width }] : []), ...last, backspaceKey(width)]];
}

/** The phone keyboard that the language's writers know. */
export function standardLayout(lang: LanguageTag): Layout {
  const { rows, shifted } = ALPHABETS[lang];
  const { cased, inputMethod } = LANGUAGES[lang];
  const rowsOf = (letters: string, to?: Key['to']) =>
    letters.split(' ').map((row) => textKeys(row, lang, to));
  const sides = sideLayers(lang, false);

  if (inputMethod === 'kana') {
    const lead = [{ ...layerKey('romaji', 'aあ', undefined, 1.5), spoken: 'ローマ字' }, textKey('、', lang)];
    const letters = [...rowsOf(rows), bottomRow(lang, lead, [backspaceKey(1.5)])];
    return { ...sides, letters, romaji: latinLayer(lang, 'romaji', false) };
  }
  if (shifted) {
    return {
      ...sides,
      letters: [...withCorners(rowsOf(rows), moreKeys(lang)[0]), bottomRow(lang, [])],
      more: [...withCorners(rowsOf(shifted, 'home'), lettersKey(lang)), bottomRow(lang, [])],
    };
  }
  const top = withCorners(rowsOf(rows), cased || inputMethod === 'pinyin' ? shiftKey() : undefined);
  return { ...sides, letters: [...top, bottomRow(lang, moreKeys(lang, 1.5))] };
}

/** The letters in dictionary order, read in the language's own direction. */
export function alphabeticalLayout(lang: LanguageTag): Layout {
  const { cased, direction } = LANGUAGES[lang];
  const { comma, exclamation } = punctuationOf(lang);
  const letters = textKeys(lettersOf(lang).main, lang);
  const columns = Math.max(7, Math.ceil(letters.length / (MOST_ROWS - 1)));
  const spare = (columns - (letters.length % columns)) % columns;
  const marks = [...`${comma}${exclamation}'-:"/`].filter((mark) => !letters.some((key) => key.id === mark));
  const fillers = textKeys(marks.slice(0, Math.max(0, spare - 1)), lang);

  const rows = Array.from({ length: Math.ceil(letters.length / columns) }, (_, index) => {
    const row = [...letters, ...fillers].slice(index * columns, (index + 1) * columns);
    if (direction === 'rtl') row.reverse();
    return row.length < columns ? [...row, backspaceKey()] : row;
  });
  const lead = [...(cased ? [shiftKey(1.3)] : []), ...moreKeys(lang, 1.3)];
  const bottom = spare > 0 ? bottomRow(lang, lead, [], 1.4) : bottomRow(lang, lead, [backspaceKey(1.4)]);
  return { ...sideLayers(lang, true), letters: [...rows, bottom] };
}
