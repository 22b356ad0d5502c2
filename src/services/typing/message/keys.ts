import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { upperCase } from '@/lib/text';

import { addGreek, isDeadAccent, withoutDeadAccent, withSigmas } from '../inputMethods/greek';
import { addJamo, isJamo, jamoOnKey, joinJamo } from '../inputMethods/hangul';
import { addIndic, isVowelSign } from '../inputMethods/indic';
import { addKana, addRomaji, isKanaKey, isKanaModifier } from '../inputMethods/kana';
import { addThai } from '../inputMethods/thai';
import { addVietnamese } from '../inputMethods/vietnamese';
import { startsWithCapital } from './capitals';
import { beforeKey, typeSymbol } from './punctuation';
import { afterCaret, beforeAutoSpace, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { EditOptions, Keystroke, Message } from './types';
import { accept, settle, takeFirstCandidate, withUnfinished } from './unfinished';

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
  if (isKanaModifier(text) && !reading) return withUnfinished(message, addKana(settled, text), '', lang);
  return isKanaKey(text) ? withUnfinished(message, settled, addKana(reading, text), lang) : null;
}

function cased(message: Message, { text, capital }: Keystroke, options: EditOptions): string {
  const { lang, plain } = options;
  // Dutch IJ is one letter.
  const ij = lang === 'nl' && !plain && text === 'j' && /(?<!\p{L})I$/u.test(beforeCaret(message).slice(-2));
  return (capital ?? (ij || startsWithCapital(message, options))) ? upperCase(text, lang) : text;
}

/** Puts the caret after `before` and a key, and spells the word around it as its input method would have. */
export function recompose(
  message: Message,
  before: string,
  key: string,
  { lang, plain }: EditOptions,
): Message {
  const after = afterCaret(message);
  switch (LANGUAGES[lang].inputMethod) {
    case 'vietnamese': {
      const tail = (message.inWord && /^\p{L}{1,7}(?![\p{L}\p{M}])/u.exec(after)?.[0]) || '';
      const text = addVietnamese(before, key, tail);
      const caret = text.length - tail.length;
      const next = rewrite(message, text.slice(0, caret));
      return { ...next, text: text + after.slice(tail.length) };
    }
    case 'greek': {
      const text = addGreek(before, key);
      const settled = withoutDeadAccent(text);
      if (settled !== text) return withUnfinished(message, settled, text.slice(settled.length), lang);
      return rewrite(message, plain ? text : withSigmas(text, after));
    }
    default:
      return rewrite(message, before + key);
  }
}

function typeLetter(message: Message, key: Keystroke, options: EditOptions): Message {
  const letter = cased(message, key, options);
  // A mark after a chip belongs to the chip's word. A vowel sign starts the next one, as its full vowel.
  const attaches = CANNOT_START_A_WORD.test(letter) && !isVowelSign(letter);
  const before = attaches ? beforeAutoSpace(message) : beforeKey(message, letter, options);

  switch (LANGUAGES[options.lang].inputMethod) {
    case 'hangul':
      if (!isJamo(letter)) break;
      return {
        ...rewrite(message, ...joinJamo(addJamo(before, letter), afterCaret(message))),
        justAdded: 'syllable',
      };
    case 'vietnamese':
      if (!attaches || message.justAdded !== 'space') break;
      return withAutoSpace(message, addVietnamese(before, letter));
    case 'indic':
      return rewrite(message, addIndic(before, letter));
    case 'thai':
      return rewrite(message, addThai(before, letter));
  }
  return recompose(message, before, letter, options);
}

export function typeKey(current: Message, key: Keystroke, options: EditOptions): Message {
  const { spaced, inputMethod } = LANGUAGES[options.lang];
  // Where words have no spaces between them, the space bar first accepts what is unfinished.
  if (key.text === ' ' && current.composedIn && !spaced)
    return takeFirstCandidate(current, options) ?? settle(current);

  // ゛ is meant for the kana that the presses show.
  const endPresses = isKanaModifier(key.text) ? settle : accept;
  const message = current.presses.length > 0 ? endPresses(current, options) : current;
  const reading = typeReading(message, key, options);
  if (reading) return reading;
  if (!PART_OF_A_WORD.test(key.text) && !(inputMethod === 'greek' && isDeadAccent(key.text)))
    return typeSymbol(accept(message, options), key.text, options);
  return typeLetter(inputMethod === 'greek' ? message : accept(message, options), key, options);
}

/** A hardware keyboard's Shift cannot take a capital off. Deleting it and typing the letter again does. */
function refusesCapital({ past, caret }: Message, letter: string, { lang }: EditOptions): boolean {
  const [typed, deleted] = past.slice(-2);
  return (
    past.length > 1 &&
    [typed.at, deleted.at].every((at) => at === caret) &&
    typed.added === 1 &&
    deleted.added === 0 &&
    deleted.removed !== letter &&
    deleted.removed === upperCase(letter, lang)
  );
}

const FULL_WIDTH: Record<string, string> = { '.': '。', '?': '？', '!': '！' };

/** A hardware keyboard has Latin keys, which Chinese, Japanese and Korean writers expect to be converted. */
export function typePhysical(message: Message, text: string, options: EditOptions): Message {
  const key: Keystroke = refusesCapital(message, text, options) ? { text, capital: false } : { text };
  const literally = () => typeKey(message, { ...key, latin: 'literal' }, options);
  if (options.plain || options.deviceInput) return literally();
  const { inputMethod } = LANGUAGES[options.lang];
  if (inputMethod === 'hangul') return typeKey(message, { text: jamoOnKey(text) }, options);
  if (!isTypedByReading(options.lang)) return literally();
  // As in their own input methods, a capital starts a Latin word.
  if ((message.justAdded === 'latin' ? /^[a-z]$/i : /^[A-Z]$/).test(text))
    return { ...literally(), justAdded: 'latin' };

  const comma = inputMethod === 'kana' ? '、' : '，';
  const wide = text === ',' ? comma : (FULL_WIDTH[text] ?? text);
  return typeKey(message, { text: /\d$/.test(beforeCaret(message)) ? text : wide, latin: 'romaji' }, options);
}
