import { LANGUAGES } from '@/lib/languages';
import { fold, searchFold } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { ALPHABETS, distinctKeys, lettersOf, punctuationOf } from '../alphabets';
import { isKanaModifier } from '../inputMethods/kana';
import {
  backspaceKey,
  grid,
  layerKey,
  lettersKey,
  sample,
  shiftKey,
  spaceKey,
  textKey,
  textKeys,
} from './keys';
import { DIGITS, sideLayers } from './sideLayers';
import type { Key, Layer, Layout } from './types';

const COLUMNS = 3;
const ROWS = 4;
const MOST_ON_A_FACE = 5;

interface Group {
  face: string;
  /** Every letter that the key stands for, accented ones too. */
  letters: string[];
  /** The same letters as `fold` gives them, which is how the predictor knows words. */
  folded: string;
}

/** Whether a letter is a press of its own. Tones, accents and joiners come with the word. */
const takesAPress = (letter: string) => /[\p{L}\p{M}]/u.test(searchFold(letter)) && !isKanaModifier(letter);

const plainOf = (letter: string) => searchFold(letter)[0];

function faceOf(listed: string[], lang: LanguageTag): string {
  if (LANGUAGES[lang].inputMethod === 'kana') return listed[0];
  const plain = listed.map((letter) => fold(letter, lang));
  const printed = listed.filter(
    (letter, index) => /\p{L}/u.test(letter) && plain.indexOf(plain[index]) === index,
  );
  return printed.length <= MOST_ON_A_FACE ? sample(printed, lang) : `${printed[0]}–${printed.at(-1)}`;
}

const letterByLetter = (face: string) => face.match(/\p{L}/gu)?.join(', ');

function groupsOf(lang: LanguageTag): Group[] {
  const alphabet = ALPHABETS[lang];
  const all = lettersOf(lang).all.filter(takesAPress);
  return (alphabet.pad ?? alphabet.letters).split(' ').map((group, index) => {
    const listed = [...group].filter(takesAPress);
    const plain = listed.map(plainOf);
    const letters = all.filter((letter) => plain.includes(plainOf(letter)));
    const folded = [...new Set(letters.map((letter) => fold(letter, lang)[0]))].join('');
    return { face: alphabet.padFaces?.[index] ?? faceOf(listed, lang), letters, folded };
  });
}

/** The letters that each key stands for, as `fold` gives them. */
export const tenKeyGroups = (lang: LanguageTag): string[] => groupsOf(lang).map((group) => group.folded);

/** A phone pad. A word takes one press a letter; in `spell`, a key opens its letters and one is chosen. */
export function tenKeyLayout(lang: LanguageTag): Layout {
  const groups = groupsOf(lang);
  const { comma, stop, question, exclamation } = punctuationOf(lang);
  // Japanese fills all ten keys with kana. Elsewhere 1 is punctuation and 0 is the space.
  const full = groups.length === DIGITS.length;
  const digitOf = (index: number) => DIGITS[full ? index : index + 1];
  const shift = LANGUAGES[lang].cased ? [shiftKey()] : [];
  const digitsKey = layerKey('digits', '123', 'digits');

  function pad(spelling: boolean): Layer {
    const keys = groups.map((group, index): Key => {
      const key = {
        id: `group${index}`,
        face: group.face,
        cue: letterByLetter(group.face),
        hint: digitOf(index),
        width: 1,
      };
      if (spelling) return { ...key, kind: 'group', to: `spell${index}` };
      return { ...key, kind: 'group', edit: { type: 'press', letters: group.folded } };
    });
    const marks = layerKey('punctuation', stop + question + exclamation, 'punctuation');
    const spell = { ...layerKey(spelling ? 'letters' : 'spell', '', 'spell'), id: 'spell', active: spelling };
    const space: Key = { ...spaceKey(), to: 'letters', hint: full ? undefined : '0' };
    const top = full
      ? [...keys.slice(0, -1), marks, ...keys.slice(-1), digitsKey]
      : [{ ...marks, hint: '1' }, ...keys];
    return grid([...top, spell, space, backspaceKey()], COLUMNS);
  }

  const spellLayers = groups.map(({ letters }, index): [string, Layer] => [
    `spell${index}`,
    grid(
      [...textKeys([...letters, digitOf(index)], lang, 'home'), ...shift, lettersKey(lang)],
      COLUMNS,
      ROWS,
    ),
  ]);
  const ungrouped = lettersOf(lang).all.filter((letter) => !takesAPress(letter));
  const marks = textKeys(
    distinctKeys(`${stop}${question}${exclamation}${comma}'-${ungrouped.join('')}`),
    lang,
    'home',
  );

  return {
    ...sideLayers(lang, true),
    ...Object.fromEntries(spellLayers),
    letters: pad(false),
    spell: pad(true),
    punctuation: grid(
      [...marks, digitsKey, layerKey('numbers', '#+=', 'symbols'), lettersKey(lang)],
      COLUMNS,
      ROWS,
    ),
    digits: [
      ...grid(textKeys(DIGITS.slice(0, -1), lang), COLUMNS),
      [textKey('.', lang), textKey('0', lang), textKey(':', lang)],
      [lettersKey(lang), spaceKey(), backspaceKey()],
    ],
  };
}
