import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import { ALPHABETS, lettersOf } from '../alphabets';
import { fullVowel, isVowelSign } from '../inputMethods/indic';
import type { Key, KeyName, Layer } from './types';

/** Voices pass over these in silence, so each needs a name. */
const NAMED: [KeyName, string][] = [
  ['fullStop', '.。۔।॥'],
  ['comma', ',，、،'],
  ['question', '?？؟¿'],
  ['exclamation', '!！¡'],
  ['apostrophe', "'"],
  ['hyphen', '-'],
  ['dash', '–—〜'],
  ['colon', ':：'],
  ['semicolon', ';；؛'],
  ['ellipsis', '…'],
  ['quote', '"“”„«»'],
  ['openBracket', '([{（「《'],
  ['closeBracket', ')]}）」》'],
  ['slash', '/'],
  ['newLine', '\n'],
  ['separate', '\u200c'],
  ['join', '\u200d'],
];

const INVISIBLE: Record<string, string> = { '\n': '¶', '\u200c': '‹|›', '\u200d': '›|‹' };

const isMark = (text: string) => /^\p{M}/u.test(text);

function namesOf(text: string, lang: LanguageTag): Pick<Key, 'name' | 'spoken'> {
  const { spoken, signName } = ALPHABETS[lang];
  if (spoken?.[text]) return { spoken: spoken[text] };
  if (signName && isVowelSign(text)) return { spoken: signName.replace('$', fullVowel(text)) };
  return { name: isMark(text) ? 'mark' : NAMED.find(([, symbols]) => symbols.includes(text))?.[0] };
}

/** A key that types its text. */
export function textKey(text: string, lang: LanguageTag, to?: Key['to']): Key {
  return {
    id: text,
    kind: /^[\p{L}\p{M}]/u.test(text) ? 'letter' : 'symbol',
    face: isMark(text) ? `◌${text}` : (INVISIBLE[text] ?? text),
    ...namesOf(text, lang),
    width: 1,
    edit: { type: 'key', text },
    to,
  };
}

export const textKeys = (texts: Iterable<string>, lang: LanguageTag, to?: Key['to']): Key[] =>
  Array.from(texts, (text) => textKey(text, lang, to));

const control = (kind: 'space' | 'backspace' | 'shift', width: number): Key => ({
  id: kind,
  kind,
  face: '',
  name: kind,
  width,
});

export const shiftKey = (width = 1): Key => control('shift', width);
export const backspaceKey = (width = 1): Key => ({
  ...control('backspace', width),
  edit: { type: 'backspace' },
});
export const spaceKey = (width = 1): Key => ({
  ...control('space', width),
  edit: { type: 'key', text: ' ' },
  to: 'home',
});

export function layerKey(to: NonNullable<Key['to']>, face: string, name?: KeyName, width = 1): Key {
  return { id: `to-${to}`, kind: 'layer', face, name, width, to };
}

/** Letters side by side. Arabic ones are kept from joining into a word. */
export const sample = (letters: string[], lang: LanguageTag): string =>
  letters.join(LANGUAGES[lang].script === 'Arab' ? ' ' : '');

export const numbersKey = (width = 1) => layerKey('numbers', '123', 'numbers', width);

export function lettersKey(lang: LanguageTag, width = 1, to: Key['to'] = 'home'): Key {
  const { script, ownName } = LANGUAGES[lang];
  const first =
    script === 'Latn'
      ? 'abc'
      : sample(
          lettersOf(lang)
            .main.filter((key) => !isMark(key))
            .slice(0, 3),
          lang,
        );
  return layerKey(to, script === 'Hans' ? ownName : first, 'letters', width);
}

/** The key to the second layer of letters, in a language that has one. */
export function moreKeys(lang: LanguageTag, width = 1): Key[] {
  const { more } = lettersOf(lang);
  if (more.length === 0) return [];
  return [layerKey('more', ALPHABETS[lang].moreFace ?? sample(more.slice(0, 2), lang), 'moreLetters', width)];
}

/** Cuts keys into rows of at most `columns`, as even in length as they can be. */
function evenRows(keys: Key[], columns: number): Layer {
  const count = Math.ceil(keys.length / columns);
  const cut = (row: number) => Math.ceil((row * keys.length) / count);
  return Array.from({ length: count }, (_, row) => keys.slice(cut(row), cut(row + 1)));
}

/** No layer has more rows, so that keys stay tall enough on a small phone. */
export const MOST_ROWS = 6;

/** Rows of `columns` keys, or of more where they would not fit in `rows`. */
export const grid = (keys: Key[], columns: number, rows = MOST_ROWS): Layer =>
  evenRows(keys, Math.max(columns, Math.ceil(keys.length / rows)));
