import { LANGUAGES } from '@/lib/languages';
import { upperCase } from '@/lib/text';

import { addGreek, isDeadAccent } from '../inputMethods/greek';
import { addJamo, isJamo, jamoOnKey } from '../inputMethods/hangul';
import { addIndic, isVowelSign } from '../inputMethods/indic';
import { addKana, addRomaji, isKanaKey, isKanaModifier } from '../inputMethods/kana';
import { addThai } from '../inputMethods/thai';
import { addVietnamese } from '../inputMethods/vietnamese';
import { startsWithCapital } from './capitals';
import { typeSymbol } from './punctuation';
import { beforeAutoSpace, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { EditOptions, Keystroke, Message } from './types';
import { settle, withUnfinished } from './unfinished';

const PART_OF_A_WORD = /^(?:[\p{L}\p{M}]|\u200c|\u200d)/u;
const CANNOT_START_A_WORD = /^(?:\p{M}|\u200c|\u200d)/u;

/** Adds a key to the pinyin or kana that waits to be converted, if it is part of a reading. */
function typeReading(message: Message, { text, capital, latin }: Keystroke, { lang }: EditOptions) {
  if (capital || latin === 'literal') return null;
  const { inputMethod } = LANGUAGES[lang];
  const settled = message.text.slice(0, message.caret - message.composing);
  const reading = message.text.slice(settled.length, message.caret);

  if (inputMethod === 'pinyin' && (/^[a-z]$/.test(text) || (text === "'" && reading))) {
    return withUnfinished(message, settled, reading + text, lang);
  }
  if (inputMethod !== 'kana') return null;
  if (latin === 'romaji' && /^[a-z'-]$/.test(text)) {
    return withUnfinished(message, settled, addRomaji(reading, text), lang);
  }
  if (isKanaModifier(text) && !reading) return rewrite(message, addKana(settled, text));
  return isKanaKey(text) ? withUnfinished(message, settled, addKana(reading, text), lang) : null;
}

function typeLetter(message: Message, { text, capital }: Keystroke, options: EditOptions): Message {
  const { lang } = options;
  const letter = (capital ?? startsWithCapital(message, options)) ? upperCase(text, lang) : text;
  // A mark after a chip belongs to the chip's word. A vowel sign starts the next one, as its full vowel.
  const attaches = CANNOT_START_A_WORD.test(letter) && !isVowelSign(letter);
  const before = attaches ? beforeAutoSpace(message) : beforeCaret(message);

  switch (LANGUAGES[lang].inputMethod) {
    case 'hangul':
      if (!isJamo(letter)) break;
      return { ...rewrite(message, addJamo(before, letter)), justAdded: 'syllable' };
    case 'vietnamese': {
      const keepsSpace = attaches && message.justAdded === 'space';
      return (keepsSpace ? withAutoSpace : rewrite)(message, addVietnamese(before, letter));
    }
    case 'greek':
      return rewrite(message, addGreek(before, letter));
    case 'indic':
      return rewrite(message, addIndic(before, letter));
    case 'thai':
      return rewrite(message, addThai(before, letter));
  }
  return rewrite(message, before + letter);
}

export function typeKey(current: Message, key: Keystroke, options: EditOptions): Message {
  // Where words have no spaces between them, the space bar first accepts what is unfinished.
  if (key.text === ' ' && current.composing > 0 && !LANGUAGES[options.lang].spaced) return settle(current);

  const reading = typeReading(current.presses.length > 0 ? settle(current) : current, key, options);
  if (reading) return reading;
  const isLetter = PART_OF_A_WORD.test(key.text) || isDeadAccent(key.text);
  return isLetter
    ? typeLetter(settle(current), key, options)
    : typeSymbol(settle(current), key.text, options);
}

const FULL_WIDTH: Record<string, string> = { '.': '。', '?': '？', '!': '！' };

/** A hardware keyboard has Latin keys, which Chinese, Japanese and Korean writers expect to be converted. */
export function typePhysical(message: Message, text: string, options: EditOptions): Message {
  if (options.plain) return typeKey(message, { text, latin: 'literal' }, options);
  const { inputMethod } = LANGUAGES[options.lang];
  if (inputMethod === 'hangul') return typeKey(message, { text: jamoOnKey(text) }, options);
  if (inputMethod !== 'pinyin' && inputMethod !== 'kana') return typeKey(message, { text }, options);

  const comma = inputMethod === 'kana' ? '、' : '，';
  const wide = text === ',' ? comma : (FULL_WIDTH[text] ?? text);
  return typeKey(message, { text: /\d$/.test(beforeCaret(message)) ? text : wide, latin: 'romaji' }, options);
}
